import { estimateKind, estimateSummaryKind } from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';
import { openEditing } from './editing';
import { estimateWrite } from './estimateWrite';

export const estimates: Area = {
  records: [{ kind: estimateSummaryKind }, { kind: estimateKind, apart: true }],
  writes: [estimateWrite],
  parts: [openEditing],
};
