import type { ImportOptions, ImportReport } from '@quoin/contract/imports';
import Big from 'big.js';

import { ApiError } from '../http/errors';

/** Nothing is stored at another figure than the file's own total, until the user accepts that. */
export function refuseUnacceptedDifference(report: ImportReport, options: ImportOptions): void {
  const { mismatch, statedTotal, total, difference } = report;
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
      choices: [{ value: difference, label: `Accept the difference of ${difference}` }],
    },
  });
}
