import { calculationKind, currentRevisionKind } from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';
import { revisionWrite } from './revisionWrite';

export const calculations: Area = {
  records: [{ kind: calculationKind }, { kind: currentRevisionKind, apart: true }],
  writes: [revisionWrite],
};
