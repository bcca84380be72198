import type { BudgetFigures } from '@quoin/contract/budget';
import { hasForecast } from '@quoin/contract/forecast';
import { signOf } from '@/lib/decimalSign';
import { formatMoney } from '@/lib/numbers';
import { Badge } from '../Badge';

export const formatSize = (amount: string, currency: string) =>
  formatMoney(amount.replace('-', ''), currency);

/** How far the forecast is from the budget. Nothing where they agree, or there is no forecast. */
export function marginOf(figures: BudgetFigures, currency: string) {
  if (!hasForecast(figures) || signOf(figures.forecastVariance) === 0) return null;
  const size = formatSize(figures.forecastVariance, currency);
  return signOf(figures.forecastVariance) < 0
    ? ({ tone: 'danger', icon: 'trending-up', label: `${size} over` } as const)
    : ({ tone: 'success', icon: 'trending-down', label: `${size} under` } as const);
}

export function MarginBadge({ figures, currency }: { figures: BudgetFigures; currency: string }) {
  const margin = marginOf(figures, currency);
  return margin && <Badge {...margin} />;
}
