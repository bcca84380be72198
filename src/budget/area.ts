import {
  budgetLineKind,
  budgetTotalsKind,
  forecastWeekKind,
  purchaseOrderKind,
  variationKind,
} from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';
import { variationDecisionWrite } from './variationDecisionWrite';
import { findableCostCodes, findableOrders, findableVariations } from './search';

export const budget: Area = {
  records: [
    { kind: budgetTotalsKind },
    { kind: budgetLineKind },
    { kind: forecastWeekKind },
    { kind: purchaseOrderKind },
    { kind: variationKind },
  ],
  writes: [variationDecisionWrite],
  search: {
    'Cost codes': findableCostCodes,
    'Purchase orders': findableOrders,
    Variations: findableVariations,
  },
};
