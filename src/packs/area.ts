import { packKind } from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';
import { findablePacks } from './search';
import { issueWrite, withdrawalWrite } from './writes';

export const packs: Area = {
  records: [{ kind: packKind }],
  writes: [issueWrite, withdrawalWrite],
  search: { Packs: findablePacks },
};
