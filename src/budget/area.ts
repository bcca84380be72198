import { budgetLineKind, budgetTotalsKind } from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';

export const budget: Area = {
  records: [{ kind: budgetTotalsKind }, { kind: budgetLineKind }],
};
