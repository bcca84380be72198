import Big from 'big.js';
import type { Budget, BudgetFigures, BudgetSummary, ForecastFigures, ForecastWeek } from './budget';

const WORST_LINES = 8;

/** What a phone stored under release 1.1 or before has none. */
export const hasForecast = (figures: BudgetFigures): figures is ForecastFigures =>
  'forecast' in figures;

export const isForecastOver = ({ forecastVariance }: ForecastFigures) =>
  forecastVariance.startsWith('-');

/** How far a cost code is forecast to end over its budget. */
export interface Overrun {
  costCode: string;
  name: string;
  amount: string;
}

/** Until a project has a budget, nothing is over it. */
export function overrunsOf({ lines, totals }: Budget): Overrun[] {
  if (Big(totals.budget).eq(0)) return [];
  return lines.filter(isForecastOver).map(({ costCode, name, forecastVariance }) => ({
    costCode,
    name,
    amount: forecastVariance.slice(1),
  }));
}

/** The largest overrun comes first. Among lines that are not over, the fullest does. */
export function worstFirst<Line extends BudgetFigures>(lines: Line[]) {
  return lines
    .map((line) => {
      const [left, taken] = hasForecast(line)
        ? [line.forecastVariance, line.expected]
        : [line.variance, line.used];
      const fullness = Math.min(Number(taken) / Number(line.budget), 1) || 0;
      return { line, overrun: Math.max(-Number(left), 0), fullness };
    })
    .sort((a, b) => b.overrun - a.overrun || b.fullness - a.fullness)
    .map(({ line }) => line);
}

export function summariseBudget({ lines, totals }: Budget): BudgetSummary {
  return {
    ...totals,
    lineCount: lines.length,
    overCount: lines.filter(isForecastOver).length,
    worstLines: worstFirst(lines).slice(0, WORST_LINES),
  };
}

/** Newest first, each with how far its forecast moved from the week before it. The first has no move. */
export function withMoves(oldestFirst: ForecastWeek[]) {
  return oldestFirst
    .map((week, place) => {
      const before = oldestFirst[place - 1];
      return { ...week, move: before && Big(week.forecast).minus(before.forecast).toFixed(2) };
    })
    .reverse();
}
