import type { BudgetLine, BudgetRequest } from '@quoin/contract/budget';
import Big from 'big.js';
import { sumAmounts, toAmount } from '../money';
import type { TypedFigure } from './forecast';

const NOT_TYPED: TypedFigure = { typedToComplete: null, expectedWhenTyped: null };

type Before = Partial<TypedFigure & Pick<BudgetLine, 'expected'>>;

/**
 * The manager's figure once a line is saved. Only a figure that was typed for this save replaces it:
 * one that is merely sent again would count for a second time all that has been ordered since.
 */
export function typedAfterSave(sent: BudgetRequest['lines'][number], before: Before = {}) {
  const { toComplete, expected, forecast } = sent;
  const { typedToComplete = null, expectedWhenTyped = null } = before;
  if (toComplete === null) return NOT_TYPED;

  const kept: TypedFigure = { typedToComplete, expectedWhenTyped };
  if (toComplete === undefined) return kept;
  const isAsRead = expected && forecast && Big(expected).plus(toComplete).eq(forecast);
  const isAsLastSent = !expected && typedToComplete && Big(typedToComplete).eq(toComplete);
  if (isAsRead || isAsLastSent) return kept;
  return {
    typedToComplete: toAmount(toComplete),
    expectedWhenTyped: toAmount(expected ?? before.expected ?? 0),
  };
}

/** Where a manager had a figure for any of these lines, together they keep their forecast. */
export function typedAfterMerge(lines: BudgetLine[]): TypedFigure {
  if (!lines.some(({ typedToComplete }) => typedToComplete)) return NOT_TYPED;
  return {
    typedToComplete: sumAmounts(lines.map(({ toComplete }) => toComplete)),
    expectedWhenTyped: sumAmounts(lines.map(({ expected }) => expected)),
  };
}
