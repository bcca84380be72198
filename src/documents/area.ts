import { documentKind } from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';
import { documentChangeWrite } from './changeWrite';
import { openDocumentFiles } from './documentFiles';
import { documentWrite } from './documentWrite';
import { documentFolders } from './folders';
import { openDocumentIntake } from './intake';
import { openKeeper } from './keeper';
import { findableDocuments } from './search';

export const documents: Area = {
  records: [{ kind: documentKind }],
  writes: [documentWrite, documentChangeWrite],
  search: { Documents: findableDocuments },
  parts: [openDocumentIntake, openDocumentFiles, openKeeper],
  onSignOut: (device, userId) =>
    Promise.all(Object.values(documentFolders(device, userId)).map((folder) => folder.clear())),
};
