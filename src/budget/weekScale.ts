import type { ForecastWeek } from '@quoin/contract/budget';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
/** Keeps the highest and lowest lines off the chart's edges. */
const MARGIN = 8;

/**
 * Gives a figure's path through a chart of 100 by 100. It moves in steps, because a week that is not
 * listed ended as the one before it did.
 */
export function weekScale(oldestFirst: ForecastWeek[]) {
  const times = oldestFirst.map(({ week }) => Date.parse(week));
  const sums = oldestFirst.flatMap(({ budget, forecast }) => [Number(budget), Number(forecast)]);
  const [start, end] = [Math.min(...times), Math.max(...times) + WEEK_MS];
  const [least, most] = [Math.min(...sums), Math.max(...sums)];
  const x = (week: string) => (100 * (Date.parse(week) - start)) / (end - start);
  const y = (sum: string) =>
    most === least ? 50 : MARGIN + ((100 - 2 * MARGIN) * (most - Number(sum))) / (most - least);

  return (name: 'budget' | 'forecast') => {
    const steps = oldestFirst.map(
      (one, place) => `${place === 0 ? 'M0 ' : `H${x(one.week)} V`}${y(one[name])}`,
    );
    return `${steps.join(' ')} H100`;
  };
}
