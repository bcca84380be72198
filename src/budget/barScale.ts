import type { BudgetFigures } from '@quoin/contract/budget';

/** A sum that is not nothing must not look like nothing. */
const SLIVER = 0.01;

/**
 * Gives each sum's length as a share of the chart's width. These floats only place bars: every
 * figure that is printed is the server's.
 */
export function barScale({ budget, commitments, actuals, used }: BudgetFigures) {
  const longest = Math.max(...[budget, commitments, actuals, used].map(Number));
  return (amount: string) => (Number(amount) > 0 ? Math.max(Number(amount) / longest, SLIVER) : 0);
}
