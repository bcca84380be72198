import { attachmentKind } from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';
import { photoChangeWrite } from './changeWrite';
import { deletionWrite } from './deletionWrite';
import { fullImages, openImages, thumbnails } from './images';
import { openIntake } from './intake';
import { unsentFolder } from './photoFiles';
import { photoWrite } from './photoWrite';
import { findablePhotos } from './search';

export const photos: Area = {
  records: [{ kind: attachmentKind }],
  files: [thumbnails, fullImages],
  writes: [photoWrite, photoChangeWrite, deletionWrite],
  parts: [openImages, openIntake],
  onSignOut: (device, userId) => unsentFolder(device, userId).clear(),
  search: { Photos: findablePhotos },
};
