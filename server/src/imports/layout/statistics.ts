import { anyPhrase, folded } from '../cells/text';
import type { Column } from './grid';
import { SIDE_FIGURES, STATISTIC_WORDS } from './vocabulary';

type Statistic = keyof typeof STATISTIC_WORDS;

/** A real table has the odd row that was typed over, or that is a total. */
const SHARE_THAT_MUST_AGREE = 0.9;

const mean = (rates: number[]) => rates.reduce((sum, rate) => sum + rate, 0) / rates.length;

const FORMULAS: Record<Statistic, (rates: number[]) => number> = {
  lowest: (rates) => Math.min(...rates),
  highest: (rates) => Math.max(...rates),
  mean,
  median: (rates) =>
    mean(rates.toSorted((a, b) => a - b).slice((rates.length - 1) / 2, rates.length / 2 + 1)),
};

export const STATISTICS = Object.keys(FORMULAS) as Statistic[];

/** The statistics that a heading claims to be. "Variance to lowest" claims none. */
export function statisticsNamed(name: string): Statistic[] {
  const says = (words: string) => anyPhrase(words).test(folded(name));
  return says(SIDE_FIGURES) ? [] : STATISTICS.filter((each) => says(STATISTIC_WORDS[each]));
}

/** Whether a column holds this statistic of those rates, or that times the quantity. */
export function holdsStatistic(
  { figures }: Column,
  statistic: Statistic,
  rates: Column[],
  quantity: Column | undefined,
): boolean {
  const isAverage = statistic === 'mean' || statistic === 'median';
  const isWhole = figures.every((figure) => Number.isInteger(figure ?? 0));
  const rounding = isAverage && isWhole ? 0.501 : 0.00501;

  const verdicts = figures.flatMap((figure, row) => {
    const count = quantity ? quantity.figures[row] : 1;
    const all = rates.flatMap((column) => column.figures[row] ?? []);
    if (!figure || !count) return [];
    // Some formulas count a rate of 0, and some take it for no bid.
    return [all, all.filter(Boolean)]
      .map(FORMULAS[statistic])
      .flatMap((rate) => [rate, rate * count])
      .some((result) => Math.abs(result - figure) < rounding);
  });
  return verdicts.filter(Boolean).length / verdicts.length >= SHARE_THAT_MUST_AGREE;
}
