import { boqRowKind, boqSummaryKind, packageKind } from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';
import { boqDecisionWrite } from './boqDecisionWrite';
import { quoteDecisionWrite } from './quoteDecisionWrite';

export const procurement: Area = {
  records: [{ kind: boqSummaryKind }, { kind: boqRowKind }, { kind: packageKind }],
  writes: [boqDecisionWrite, quoteDecisionWrite],
};
