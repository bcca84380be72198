import type { Area } from '@/sync/workspace';
import { boqDecisionWrite } from './boqDecisionWrite';
import { storeBoq } from './boqRecords';
import { quoteDecisionWrite } from './quoteDecisionWrite';
import { storePackages } from './records';

export const procurement: Area = {
  lists: [storeBoq, storePackages],
  writes: [boqDecisionWrite, quoteDecisionWrite],
};
