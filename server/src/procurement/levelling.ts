import type { BoqItem } from '@quoin/contract/boq';
import type { PackageLine, Quotation } from '@quoin/contract/quotations';
import Big from 'big.js';
import { isLumpSumUnit } from '../imports/cells/words';
import { lineTotal, sumAmounts, toAmount } from '../money';

const ZERO = Big(0);

type Measure = Pick<BoqItem, 'kind' | 'quantity' | 'unit'>;

export interface PricedRow extends Omit<BoqItem, 'amount' | 'flag' | 'expectedAmount'> {
  id: string;
}

export interface Bid {
  id: string;
  /** By row id. A row that the supplier left blank has no entry. */
  rates: ReadonlyMap<string, string>;
}

function basisOf({ kind, quantity, unit }: Measure): PackageLine['basis'] {
  if (kind === 'rateOnly') return 'rateOnly';
  if (quantity !== null) return 'quantity';
  // Measured work whose quantity is blank is not one unit of it.
  return kind === 'lumpSum' || unit === '' || isLumpSumUnit(unit) ? 'lumpSum' : 'rateOnly';
}

/** What a row costs at this rate, or null for a row that is shown and not summed. */
export function amountAt(row: Measure, rate: Big.BigSource) {
  return basisOf(row) === 'rateOnly' ? null : lineTotal(row.quantity ?? 1, rate);
}

function offerOn(row: PricedRow, { id, rates }: Bid) {
  const rate = rates.get(row.id);
  if (rate === undefined) return undefined;
  const value = Big(rate);
  return { id, rate, value, amount: amountAt(row, value) };
}

function compareRates(row: PricedRow, bids: Bid[]) {
  const byBid = bids.map((bid) => offerOn(row, bid));
  const offers = byBid.filter((offer) => offer !== undefined).sort((a, b) => a.value.cmp(b.value));
  // On an omission, whose quantity is below 0, the highest rate would be the kindest.
  const dearest = offers.at(row.quantity?.startsWith('-') ? 0 : -1);
  if (!dearest) return undefined;

  const lowest = offers.find(({ value }) => !value.eq(ZERO));
  const line: PackageLine = {
    boqRef: row.ref,
    section: row.section,
    description: row.description,
    unit: row.unit,
    quantity: row.quantity,
    basis: basisOf(row),
    billRate: row.rate,
    levellingRate: dearest.rate,
    lowestQuotationIds: offers.filter(({ value }) => lowest?.value.eq(value)).map(({ id }) => id),
  };
  return { line, byBid, dearest };
}

type Compared = NonNullable<ReturnType<typeof compareRates>>;

function price(compared: Compared[], place: number) {
  const lines: Quotation['lines'] = [];
  const missing: Compared[] = [];
  for (const row of compared) {
    const offer = row.byBid[place];
    if (offer) lines.push({ boqRef: row.line.boqRef, rate: offer.rate, amount: offer.amount });
    else missing.push(row);
  }
  const total = sumAmounts(lines.map(({ amount }) => amount ?? 0));
  const allowance = sumAmounts(missing.map(({ dearest }) => dearest.amount ?? 0));
  return {
    lines,
    missingRefs: missing.map(({ line }) => line.boqRef),
    total,
    allowance,
    levelledTotal: sumAmounts([total, allowance]),
  };
}

type Prices = ReturnType<typeof price>;

/** Between equal totals, the one that rests less on rivals' rates comes first. */
function byStanding(a: Prices, b: Prices) {
  return Big(a.levelledTotal).cmp(b.levelledTotal) || a.missingRefs.length - b.missingRefs.length;
}

/**
 * Puts a package's bids on the same footing. Its lines are those of `rows` that any bid prices, and
 * a bid that leaves one out is charged its dearest rival's rate for it. Bids come back by rank.
 */
export function level<Offer extends Bid>(rows: PricedRow[], bids: Offer[]) {
  const compared = rows.flatMap((row) => compareRates(row, bids) ?? []);
  const priced = bids.map((bid, place) => ({ bid, ...price(compared, place) })).sort(byStanding);
  const lowestTotal = priced[0]?.levelledTotal ?? 0;
  return {
    lines: compared.map(({ line }) => line),
    ranked: priced.map((prices) => ({
      ...prices,
      rank: priced.findIndex((rival) => byStanding(rival, prices) === 0) + 1,
      aboveLowest: toAmount(Big(prices.levelledTotal).minus(lowestTotal)),
    })),
  };
}
