import { packageSchema, packageSummarySchema, type Package } from '@quoin/contract/packages';
import type { Quotation } from '@quoin/contract/quotations';
import { packageKind, packageLinesKind, quotationPricesKind } from '@quoin/contract/records';
import { put } from '@/sync/keptKind';

/** Format 1 holds no recommendation, and the phone makes none of its own. */
export const NEVER_WEIGHED = '';

/** What format 1 lacks. All that it knew to doubt were gaps. */
function quotationDefaults({ lines, missingRefs, allowance }: Quotation) {
  const count = missingRefs.length;
  const gaps = {
    doubt: 'gap',
    count,
    refs: missingRefs.slice(0, 5),
    worth: allowance,
    unvalued: 0,
  };
  return {
    ...{ adjustments: [], validUntil: null, leadTime: null, qualifications: null, document: null },
    ...{ alternates: [], alternateLines: [], excludedRefs: [], settlements: [] },
    ...{ isSetAside: false, hasLapsed: false, isSound: count === 0, pricesDigest: NEVER_WEIGHED },
    pricedCount: lines.length,
    missingCount: count,
    unsettled: count > 0 ? [gaps] : [],
    unsettledWorth: allowance,
  };
}

/** Earlier formats hold a package, its lines and every rate as one record. */
export function splitPackage({ record }: { record: unknown }) {
  const old = record as Package;
  const whole = packageSchema.parse({
    ...{ costCode: null, award: null, recommendedQuotationId: null, contest: null },
    ...{ alternates: [], alternateLines: [], lineCount: old.lines.length },
    ...{ linesDigest: NEVER_WEIGHED, marksDigest: NEVER_WEIGHED },
    ...old,
    lines: old.lines.map((line) => ({
      ...{ id: line.boqRef, billAmount: null, alternate: null },
      ...line,
    })),
    quotations: old.quotations.map((each) => ({ ...quotationDefaults(each), ...each })),
  });
  return [
    put(packageKind, whole.id, packageSummarySchema.parse(whole)),
    put(
      packageLinesKind,
      whole.id,
      packageLinesKind.schema.parse({ ...whole, digest: whole.linesDigest }),
    ),
    ...whole.quotations.map((each) =>
      put(
        quotationPricesKind,
        each.id,
        quotationPricesKind.schema.parse({ ...each, digest: each.pricesDigest }),
      ),
    ),
  ];
}
