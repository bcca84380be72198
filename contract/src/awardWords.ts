import type { ComparedLine, ComparedOffer } from './lineComparison';
import { UNSETTLED_LIMIT_PERCENT, type PackageSummary } from './packages';
import type { Doubt, QuotationSummary, Unsettled } from './quotations';

// A comparison in words, so that the phone, the office and an award's report say the same.

export interface MoneyWriter {
  money(amount: string): string;
  rate(rate: string): string;
}

const DOUBT_NAMES: Record<Doubt, [one: string, several: string]> = {
  gap: ['line not priced', 'lines not priced'],
  zero: ['line priced at 0', 'lines priced at 0'],
  amountDiffers: ['amount that is not quantity × rate', 'amounts that are not quantity × rate'],
  farBelow: ['rate far below the others', 'rates far below the others'],
};

/** `2 lines not priced (B, C), worth £6,400.00` */
export function describeUnsettled(unsettled: Unsettled, { money }: MoneyWriter) {
  const { doubt, count, refs, worth, unvalued } = unsettled;
  const more = count > refs.length ? ` and ${count - refs.length} more` : '';
  const known = `worth ${unvalued > 0 ? 'at least ' : ''}${money(worth)}`;
  const lines = `${count} ${DOUBT_NAMES[doubt][count === 1 ? 0 : 1]} (${refs.join(', ')}${more})`;
  return `${lines}, ${unvalued === count ? 'of unknown worth' : known}`;
}

function whyUnsound(quotation: QuotationSummary, { money }: MoneyWriter) {
  const { hasLapsed, pricedCount, unsettled, unsettledWorth } = quotation;
  if (hasLapsed) return 'it has lapsed';
  if (pricedCount === 0) return 'it prices no line of the bill as it is now';
  if (unsettled.some(({ unvalued }) => unvalued > 0)) return 'it leaves out work of unknown worth';
  return `${money(unsettledWorth)} of it is unsettled`;
}

/** Why the recommended quotation is the one, or why there is none. */
export function explainRecommendation(summary: PackageSummary, write: MoneyWriter) {
  const running = summary.quotations.filter(({ isSetAside }) => !isSetAside);
  const [lowest, next] = running;
  if (!lowest) return 'Every quotation has been rejected.';
  if (lowest.id !== summary.recommendedQuotationId) {
    const place = next ? 'is lowest' : 'is the only one in the running';
    return `The quotation from ${lowest.supplierName} ${place}, but ${whyUnsound(lowest, write)}.`;
  }
  if (!next) return 'It is the only quotation in the running.';
  if (Number(next.aboveLowest) === 0) return `Levelled, it equals ${next.supplierName}.`;
  return `Levelled, it is ${write.money(next.aboveLowest)} below ${next.supplierName}.`;
}

export const RECOMMENDATION_RULE =
  'A quotation is recommended only while it is valid, and its gaps, zeros and flagged lines are ' +
  `settled or come to under ${UNSETTLED_LIMIT_PERCENT}% of its levelled total.`;

function warningOn({ doubt, price }: ComparedOffer, { money }: MoneyWriter) {
  if (price?.expectedAmount) return `Quantity × rate is ${money(price.expectedAmount)}`;
  if (doubt === 'zero') return 'Priced at 0';
  if (doubt === 'farBelow') return 'Far below the others';
  return doubt === 'farAbove' ? 'Far above the others' : undefined;
}

function stateOf({ price, isExcluded }: ComparedOffer) {
  if (price) return price.isIncluded && 'Included';
  return isExcluded ? 'Excluded' : 'Not priced';
}

/** What to show for one supplier on one line. */
export function describeOffer(offer: ComparedOffer, { filler }: ComparedLine, write: MoneyWriter) {
  const { price, settlement } = offer;
  const state = stateOf(offer);
  const allowance = settlement?.allowance ?? (price ? null : filler.amount);
  return {
    /** In place of a rate. */
    state,
    rate: price && !state ? write.rate(price.rate) : undefined,
    amount: price?.amount && !state ? write.money(price.amount) : undefined,
    allowance: allowance ? write.money(allowance) : undefined,
    warning: warningOn(offer, write),
    needsLook: Boolean(offer.doubt) && !settlement,
  };
}
