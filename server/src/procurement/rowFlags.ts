import type { BoqItem } from '@quoin/contract/boq';
import Big from 'big.js';

/** Spreadsheets round or cut an amount to the penny in different ways, and all of them are right. */
const ONE_PENNY = '0.01';

/** Why a row deserves a look, if it does. */
export function flagOf({
  kind,
  quantity,
  rate,
  amount,
}: Pick<BoqItem, 'kind' | 'quantity' | 'rate' | 'amount'>): BoqItem['flag'] {
  if (kind === 'included') return null;
  if (kind === 'rateOnly') return rate === null ? 'unpriced' : null;
  if (amount === null) return 'unpriced';
  // A blank tender's formulas give an amount of 0 beside each empty rate.
  if (rate === null) return Big(amount).eq(0) ? 'unpriced' : null;

  const gap = Big(quantity ?? 1)
    .times(rate)
    .minus(amount);
  return gap.abs().gte(ONE_PENNY) ? 'amountDiffers' : null;
}
