import type { ImportOptions, ImportReport } from '@quoin/contract/imports';
import Big from 'big.js';

import { ApiError } from '../http/errors';
import { toAmount } from '../money';

/** A party's total before tax, as the file gives it. */
export interface StatedTotal {
  amount: number;
  /** How far rounding alone could put it from the sum of its rows. */
  leeway: number;
}

export type Balance = Pick<ImportReport, 'total' | 'statedTotal' | 'difference' | 'mismatch'>;

const grouped = (amount: string) => amount.replace(/\B(?=(\d{3})+\.)/g, ',');

/** What is counted, beside the file's own total for it. `supplier` says whose, in a tabulation. */
export function balanceOf(total: string, stated?: StatedTotal | null, supplier?: string): Balance {
  if (!stated) return { total, statedTotal: null, difference: null, mismatch: null };
  const statedTotal = toAmount(stated.amount);
  const gap = Big(statedTotal).minus(total);
  const mismatch =
    `The file's own total${supplier ? ` for ${supplier}` : ''} is ${grouped(statedTotal)}, and the rows counted ` +
    `come to ${grouped(total)}, which is ${grouped(toAmount(gap.abs()))} ${gap.gt(0) ? 'less' : 'more'}.`;
  return {
    total,
    statedTotal,
    difference: toAmount(gap),
    mismatch: gap.abs().gt(stated.leeway) ? mismatch : null,
  };
}

/** Nothing is stored at another figure than the file's own total, until the user accepts that. */
export function refuseUnacceptedDifference(balance: Balance, options: ImportOptions): void {
  const { mismatch, statedTotal, total, difference } = balance;
  const { dryRun, acceptDifference: accepted } = options;
  if (mismatch === null || difference === null || dryRun || accepted === true) return;
  if (accepted && Big(accepted).abs().eq(Big(difference).abs())) return;

  const message = `${mismatch} Count or leave out rows, or accept the difference.`;
  throw new ApiError(422, 'total_differs', message, {
    fields: { acceptDifference: message },
    statedTotal,
    total,
    difference,
    question: {
      option: 'acceptDifference',
      prompt: 'Import it with this difference?',
      choices: [{ value: difference, label: `Accept the difference of ${grouped(difference)}` }],
    },
  });
}
