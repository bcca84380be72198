import type { BudgetFigures } from '@quoin/contract/budget';
import { hasForecast, isForecastOver } from '@quoin/contract/forecast';
import { signOf } from '@/lib/decimalSign';

/** Only a forecast can show that a job is within its budget, so with none there may be nothing to say. */
export function outlookOf(figures: BudgetFigures) {
  if (signOf(figures.variance) < 0) return { label: 'Over budget', tone: 'danger' } as const;
  if (!hasForecast(figures))
    return { label: 'No forecast on this phone yet', tone: 'neutral' } as const;
  return isForecastOver(figures)
    ? ({ label: 'Forecast over budget', tone: 'danger' } as const)
    : ({ label: 'Within budget', tone: 'success' } as const);
}

export const headlineOf = (figures: BudgetFigures) =>
  hasForecast(figures)
    ? { label: 'Forecast final cost', amount: figures.forecast }
    : { label: 'Used so far', amount: figures.used };
