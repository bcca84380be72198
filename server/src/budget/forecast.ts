import {
  isUncoded,
  type Budget,
  type BudgetLine,
  type ForecastFigures,
} from '@quoin/contract/budget';
import Big from 'big.js';
import { sumAmounts, toAmount } from '../money';
import { figuresOf, type Spending } from './variance';

/** A manager's cost to complete. Both are null where there is none. */
export interface TypedFigure {
  typedToComplete: string | null;
  expectedWhenTyped: string | null;
}

/** All that is known of one cost code. A sum that is left out is 0. */
export interface CodeCosts extends Partial<TypedFigure> {
  costCode: string;
  name: string;
  /** Left out for a code that is not in the budget. */
  budget?: string;
  spending?: Spending[];
  pendingVariations?: string;
  awardedNotOrdered?: string;
  tendered?: string;
}

const NOTHING = '0.00';

const notBelowZero = (amount: Big) => (amount.lt(0) ? Big(0) : amount);

function toCompleteOf({ budget, typedToComplete, expectedWhenTyped }: CodeCosts, expected: Big) {
  if (!typedToComplete) return notBelowZero(Big(budget ?? 0).minus(expected));
  const growth = notBelowZero(expected.minus(expectedWhenTyped ?? 0));
  return notBelowZero(Big(typedToComplete).minus(growth));
}

function lineOf(projectId: string, code: CodeCosts): BudgetLine {
  const { pendingVariations = NOTHING, awardedNotOrdered = NOTHING, tendered = NOTHING } = code;
  const figures = figuresOf(code.budget ?? NOTHING, code.spending ?? []);
  const expected = Big(figures.used).plus(pendingVariations).plus(awardedNotOrdered).plus(tendered);
  const toComplete = toCompleteOf(code, expected);
  const forecast = expected.plus(toComplete);
  return {
    projectId,
    costCode: code.costCode,
    name: code.name,
    isBudgeted: code.budget !== undefined,
    ...figures,
    pendingVariations,
    awardedNotOrdered,
    tendered,
    expected: toAmount(expected),
    toComplete: toAmount(toComplete),
    forecast: toAmount(forecast),
    metByOtherCodes: NOTHING,
    forecastVariance: toAmount(Big(figures.budget).minus(forecast)),
    typedToComplete: code.typedToComplete ?? null,
  };
}

/**
 * The budget for a package with no cost code is somewhere in the other codes, and would count twice
 * if the package were simply added. A manager's figure is for that code's own work, so it meets none.
 */
function meetFromUnspent(uncoded: BudgetLine, lines: BudgetLine[]): BudgetLine {
  const unspent = sumAmounts(lines.map((line) => (line.typedToComplete ? 0 : line.toComplete)));
  const cost = Big(uncoded.forecast);
  const met = cost.lt(unspent) ? cost : Big(unspent);
  return {
    ...uncoded,
    metByOtherCodes: toAmount(met),
    forecastVariance: toAmount(met.minus(cost)),
  };
}

export function forecastOf(projectId: string, codes: CodeCosts[]): Budget {
  const lines = codes
    .map((code) => lineOf(projectId, code))
    .map((line, _place, all) => (isUncoded(line) ? meetFromUnspent(line, all) : line));
  const sum = (name: keyof ForecastFigures) =>
    sumAmounts(lines.map((line) => line[name]).filter((amount) => amount !== NOTHING));
  const metByOtherCodes = sum('metByOtherCodes');
  const totals = {
    budget: sum('budget'),
    commitments: sum('commitments'),
    actuals: sum('actuals'),
    committedActuals: sum('committedActuals'),
    directActuals: sum('directActuals'),
    excessActuals: sum('excessActuals'),
    uncommittedActuals: sum('uncommittedActuals'),
    used: sum('used'),
    variance: sum('variance'),
    pendingVariations: sum('pendingVariations'),
    awardedNotOrdered: sum('awardedNotOrdered'),
    tendered: sum('tendered'),
    expected: sum('expected'),
    toComplete: toAmount(Big(sum('toComplete')).minus(metByOtherCodes)),
    forecast: toAmount(Big(sum('forecast')).minus(metByOtherCodes)),
    metByOtherCodes,
    forecastVariance: sum('forecastVariance'),
  };
  return { lines, totals };
}
