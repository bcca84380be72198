import type { BudgetFigures } from '@quoin/contract/budget';
import { hasForecast } from '@quoin/contract/forecast';

/** What a chart draws. Its first lane is thick, and holds three sums, each over the one before. */
export function seriesOf(figures: BudgetFigures) {
  const { budget, used, commitments, actuals } = figures;
  const ahead = hasForecast(figures) ? [figures.forecast] : [];
  return [
    { label: 'Budget', amount: budget, lane: 0, ink: 'hairline', opacity: 1 },
    ...ahead.map(
      (amount) => ({ label: 'Forecast', amount, lane: 0, ink: 'accent', opacity: 0.3 }) as const,
    ),
    { label: 'Used', amount: used, lane: 0, ink: 'accent', opacity: 1 },
    { label: 'Commitments', amount: commitments, lane: 1, ink: 'outline', opacity: 1 },
    { label: 'Actuals', amount: actuals, lane: 2, ink: 'text', opacity: 1 },
  ] as const;
}
