import type { Area } from '@/sync/workspace';
import { openEditing } from './editing';
import { estimateWrite } from './estimateWrite';
import { storeEstimates } from './records';

export const estimates: Area = {
  lists: [storeEstimates],
  writes: [estimateWrite],
  parts: [openEditing],
};
