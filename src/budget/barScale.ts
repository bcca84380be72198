import type { BudgetFigures } from '@quoin/contract/budget';
import { hasForecast } from '@quoin/contract/forecast';

/** A sum that is not nothing must not look like nothing. */
const SLIVER = 0.01;

/**
 * Gives each sum's length as a share of the chart's width. These floats only place bars: every
 * figure that is printed is the server's.
 */
export function barScale(figures: BudgetFigures) {
  const { budget, commitments, actuals, used } = figures;
  const forecast = hasForecast(figures) ? figures.forecast : used;
  const longest = Math.max(...[budget, commitments, actuals, used, forecast].map(Number));
  return (amount: string) => (Number(amount) > 0 ? Math.max(Number(amount) / longest, SLIVER) : 0);
}
