import { markKind } from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';
import { findableMarks } from './search';
import { erasureWrite, markWrite } from './writes';

export const marks: Area = {
  records: [{ kind: markKind }],
  writes: [markWrite, erasureWrite],
  search: { Marks: findableMarks },
};
