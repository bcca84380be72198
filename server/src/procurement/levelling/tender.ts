import type { BoqItem } from '@quoin/contract/boq';
import type { PackageLine, PackageLines } from '@quoin/contract/packages';
import type { Adjustment, Price, QuotationPrices, Settlement } from '@quoin/contract/quotations';
import { lineTotal, toAmount } from '../../money';
import { basisOf, priceOf, type Quoted } from './prices';

/** A package's line: a bill's row, or an alternate that the bill does not have. */
export interface PackageRow extends Omit<BoqItem, 'flag' | 'expectedAmount'> {
  id: string;
  alternate: string | null;
}

export interface Bid {
  id: string;
  isSetAside: boolean;
  hasLapsed: boolean;
  adjustments: Adjustment[];
  /** By row id. A row that the supplier left blank has no entry. */
  quoted: Record<string, Quoted>;
  /** By row id. */
  settlements: Record<string, Omit<Settlement, 'boqRef'> & { seen: string }>;
}

/** All that a package's figures follow from. */
export interface Tender {
  rows: PackageRow[];
  takenAlternates: string[];
  bids: Iterable<Bid>;
}

function listFor({ alternate }: PackageRow, { takenAlternates }: Tender) {
  return alternate === null || takenAlternates.includes(alternate) ? 'lines' : 'alternateLines';
}

function billAmountOf(row: PackageRow) {
  if (basisOf(row) === 'rateOnly') return null;
  if (row.rate !== null) return lineTotal(row.quantity ?? 1, row.rate);
  // A blank tender's formulas give an amount of 0 beside each empty rate.
  return Number(row.amount) === 0 ? null : toAmount(row.amount ?? 0);
}

function lineOf(row: PackageRow): PackageLine {
  const { id, ref: boqRef, section, description, unit, quantity, rate: billRate, alternate } = row;
  const [basis, billAmount] = [basisOf(row), billAmountOf(row)];
  return {
    id,
    boqRef,
    section,
    description,
    unit,
    quantity,
    basis,
    billRate,
    billAmount,
    alternate,
  };
}

export function linesOf(tender: Tender) {
  const all: PackageLines = { lines: [], alternateLines: [] };
  for (const row of tender.rows) all[listFor(row, tender)].push(lineOf(row));
  return all;
}

/** A settlement holds only while its line has the quantity and the price that the approver saw. */
export function asSeen({ quantity }: Pick<PackageRow, 'quantity'>, price: Price | undefined) {
  return [quantity, price?.rate, price?.amount, price?.isIncluded].join(' ');
}

export function pricesOf(bid: Bid, tender: Tender) {
  const prices: QuotationPrices = {
    lines: [],
    alternateLines: [],
    missingRefs: [],
    excludedRefs: [],
    settlements: [],
  };
  for (const row of tender.rows) {
    const quoted = bid.quoted[row.id];
    const settlement = bid.settlements[row.id];
    const price = quoted && priceOf(row, quoted);
    const list = listFor(row, tender);
    if (price) prices[list].push(price);
    else if (list === 'lines') prices.missingRefs.push(row.ref);
    if (quoted && !price) prices.excludedRefs.push(row.ref);
    if (settlement && settlement.seen === asSeen(row, price)) {
      const { seen, at, ...said } = settlement;
      prices.settlements.push({ boqRef: row.ref, ...said, at: new Date(at).toISOString() });
    }
  }
  return prices;
}
