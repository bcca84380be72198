import type { BoqItem } from '@quoin/contract/boq';
import type { PackageLine } from '@quoin/contract/packages';
import type { Adjustment, LINE_STATUSES, Price } from '@quoin/contract/quotations';
import Big from 'big.js';
import { isLumpSumUnit } from '../../imports/cells/words';
import { lineTotal, toAmount, toPlainDecimal } from '../../money';

const WORKED_RATE_PLACES = 4;

type Measure = Pick<BoqItem, 'ref' | 'kind' | 'quantity' | 'unit'>;

/** What a supplier wrote against a line, in a file or a form. */
export interface Entry {
  status?: (typeof LINE_STATUSES)[number] | null;
  rate?: string | null;
  amount?: string | null;
}

/** An entry as it is stored. Most hold a rate and nothing else. */
export interface Quoted {
  status?: 'included' | 'excluded';
  rate?: string;
  /** The supplier's own amount, where quantity × rate would not give it. */
  amount?: string;
  /** The quantity that `amount` is for. */
  quantity?: string;
  /** The amount is not quantity × rate, beyond the rate's rounding. */
  amountDiffers?: true;
}

export function basisOf({ kind, quantity, unit }: Omit<Measure, 'ref'>): PackageLine['basis'] {
  if (kind === 'rateOnly') return 'rateOnly';
  if (quantity !== null) return 'quantity';
  // Measured work whose quantity is blank is not one unit of it.
  return kind === 'lumpSum' || unit === '' || isLumpSumUnit(unit) ? 'lumpSum' : 'rateOnly';
}

/** A rate is taken to be printed to the penny, or to as many decimals as it has. */
function isBeyondRounding(quantity: string, rate: string, amount: string) {
  const places = Math.max(rate.split('.')[1]?.length ?? 0, 2);
  const slack = Big(quantity).abs().times(`0.5e-${places}`).plus('0.01');
  return Big(quantity).times(rate).minus(amount).abs().gt(slack);
}

/** `quantity` is the one that the supplier priced. Undefined where the entry holds no price. */
export function toQuoted(entry: Entry, quantity: string): Quoted | undefined {
  if (entry.status && entry.status !== 'priced') return { status: entry.status };
  const rate = entry.rate ? toPlainDecimal(entry.rate) : undefined;
  const amount = entry.amount ? toAmount(entry.amount) : undefined;
  if (!rate) return amount ? { amount, quantity } : undefined;
  if (!amount || amount === lineTotal(quantity, rate)) return { rate };
  const amountDiffers = isBeyondRounding(quantity, rate, amount) || undefined;
  return { rate, amount, quantity, amountDiffers };
}

export function toAdjustment({ label, amount }: Adjustment): Adjustment {
  return { label, amount: toAmount(amount) };
}

/** A stray minus would make its supplier the cheapest. */
export function signProblem(
  row: Pick<BoqItem, 'ref' | 'rate'>,
  { rate, amount, quantity }: Quoted,
) {
  const forOne = Number(rate ?? Number(amount) / Number(quantity));
  if (!(forOne < 0 && Number(row.rate) > 0)) return undefined;
  return `The rate for ${row.ref} is below 0, but the bill’s row is not a credit.`;
}

/** A line's price at the row's quantity. Undefined for one that is excluded. */
export function priceOf(row: Measure, quoted: Quoted): Price | undefined {
  if (quoted.status === 'excluded') return undefined;
  const boqRef = row.ref;
  const quantity = row.quantity ?? '1';
  const isSummed = basisOf(row) !== 'rateOnly';
  const atRate = (rate: string) => ({
    boqRef,
    rate,
    amount: isSummed ? lineTotal(quantity, rate) : null,
  });
  if (quoted.status === 'included') return { ...atRate('0'), isIncluded: true };
  if (quoted.amount === undefined) return atRate(quoted.rate ?? '0');

  const pricedQuantity = Big(quoted.quantity ?? 1);
  const isSameQuantity = pricedQuantity.eq(quantity);
  const forOne = Big(quoted.amount).div(pricedQuantity.eq(0) ? 1 : pricedQuantity);
  const rate = quoted.rate ?? forOne.round(WORKED_RATE_PLACES).toFixed();
  if (!isSummed) return atRate(rate);

  const amount = isSameQuantity ? quoted.amount : lineTotal(quantity, forOne);
  if (!quoted.rate) return { boqRef, rate, amount, ownAmount: 'alone' };
  const own = { boqRef, rate, amount, ownAmount: 'withRate' } as const;
  if (quoted.amountDiffers) {
    return { ...own, flag: 'amountDiffers', expectedAmount: lineTotal(quantity, rate) };
  }
  return isSameQuantity ? own : atRate(rate);
}
