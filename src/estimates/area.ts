import { estimateKind, estimateSummaryKind } from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';
import { openEditing } from './editing';
import { estimateWrite } from './estimateWrite';
import { upgradeEstimate, upgradeSummary } from './firstFormat';
import { markWrite } from './markWrite';
import { findableEstimates } from './search';

export const estimates: Area = {
  records: [
    { kind: estimateSummaryKind, upgrade: upgradeSummary },
    { kind: estimateKind, apart: true, upgrade: upgradeEstimate },
  ],
  writes: [estimateWrite, markWrite],
  parts: [openEditing],
  search: { Estimates: findableEstimates },
};
