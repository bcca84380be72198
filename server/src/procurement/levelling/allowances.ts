import {
  dearerAmount,
  type ComparedLine,
  type ComparedOffer,
} from '@quoin/contract/lineComparison';
import type { PackageLine } from '@quoin/contract/packages';
import { DOUBTS, type Doubt, type Unsettled } from '@quoin/contract/quotations';
import { fromCents, largest, magnitude, sumCents, toCents } from './cents';

const MOST_REFS_NAMED = 5;

/** Keen bids do price a line at a third of the usual. Under a fifth, it looks like a slip. */
const SLIP_FACTOR = 5n;

/** What levelling adds to one supplier's total for one line. */
export function allowanceFor({ price, settlement }: ComparedOffer, { filler }: ComparedLine) {
  if (price?.flag) return toCents(dearerAmount(price)) - toCents(price.amount);
  if (settlement?.allowance) return toCents(settlement.allowance);
  return price ? 0n : toCents(filler.amount);
}

/** What the work may cost, by the best evidence that there is. Undefined where there is none. */
function likelyCost(line: PackageLine, { filler, offers }: ComparedLine) {
  const evidence = [filler.amount, line.billAmount, ...offers.map(({ price }) => price?.amount)];
  const amount = evidence.find(Number) ?? evidence.find(Boolean);
  return amount ? toCents(amount) : undefined;
}

/** The middle one of the amounts that the other suppliers ask. */
function usualCost(own: ComparedOffer, { offers }: ComparedLine) {
  const amounts = offers
    .filter((offer) => offer !== own && !offer.isSetAside && !offer.price?.flag)
    .map(({ price }) => toCents(price?.amount))
    .filter(Boolean)
    .sort((a, b) => Number(a - b));
  return amounts[Math.floor((amounts.length - 1) / 2)];
}

export interface LineInDoubt {
  doubt: Doubt;
  boqRef: string;
  /** Undefined where nothing says what the line may cost. */
  worth: bigint | undefined;
}

/** Undefined unless the offer has a doubt that nobody has settled. */
export function doubtOn(
  line: PackageLine,
  offer: ComparedOffer,
  compared: ComparedLine,
): LineInDoubt | undefined {
  const { doubt, price, settlement } = offer;
  if (!doubt || doubt === 'farAbove' || settlement) return undefined;

  let cost: bigint | undefined;
  if (doubt === 'amountDiffers') cost = toCents(price?.expectedAmount);
  else cost = (price && usualCost(offer, compared)) ?? likelyCost(line, compared);
  const quoted = toCents(price?.amount);
  if (doubt === 'farBelow' && magnitude(quoted) * SLIP_FACTOR >= magnitude(cost ?? 0n))
    return undefined;
  const worth = cost === undefined ? undefined : magnitude(cost - quoted);
  return { doubt, boqRef: line.boqRef, worth };
}

export function summariseDoubts(all: LineInDoubt[]): Unsettled[] {
  const worthOf = ({ worth }: LineInDoubt) => worth ?? 0n;
  return DOUBTS.flatMap((doubt) => {
    const lines = all.filter((line) => line.doubt === doubt);
    if (lines.length === 0) return [];
    return {
      doubt,
      count: lines.length,
      refs: largest(lines, MOST_REFS_NAMED, worthOf).map(({ boqRef }) => boqRef),
      worth: fromCents(sumCents(lines.map(worthOf))),
      unvalued: lines.filter(({ worth }) => worth === undefined).length,
    };
  });
}
