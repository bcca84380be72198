import type { Area } from '@/sync/workspace';
import { storeCalculations } from './records';
import { revisionWrite } from './revisionWrite';

export const calculations: Area = {
  lists: [storeCalculations],
  writes: [revisionWrite],
};
