import {
  boqRowKind,
  boqSummaryKind,
  packageKind,
  packageLinesKind,
  quotationPricesKind,
} from '@quoin/contract/records';
import type { Area } from '@/sync/workspace';
import { boqDecisionWrite } from './boqDecisionWrite';
import { splitPackage } from './oldPackages';
import { quoteDecisionWrite } from './quoteDecisionWrite';
import { openReviewPlaces } from './reviewPlaces';
import { findablePackages, findableRows } from './search';

export const procurement: Area = {
  records: [
    { kind: boqSummaryKind },
    { kind: boqRowKind },
    { kind: packageKind, upgrade: splitPackage },
    { kind: packageLinesKind, apart: true },
    { kind: quotationPricesKind, apart: true },
  ],
  writes: [boqDecisionWrite, quoteDecisionWrite],
  parts: [openReviewPlaces],
  search: { BOQ: findableRows, Quotations: findablePackages },
};
