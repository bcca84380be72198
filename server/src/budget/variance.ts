import type { BudgetFigures } from '@quoin/contract/budget';
import Big from 'big.js';
import { sumAmounts, toAmount } from '../money';

/** An order with the sum of its expenses, or expenses that have no order. */
export type Spending =
  { kind: 'open' | 'closed'; ordered: string; spent: string } | { kind: 'direct'; spent: string };

function partsOf(spending: Spending) {
  const spent = Big(spending.spent);
  if (spending.kind === 'direct') return { commitment: 0, covered: 0, excess: 0, direct: spent };

  const invoiced = spent.gt(spending.ordered) ? Big(spending.ordered) : spent;
  // A closed order commits nothing more, so a credit that is left on it goes back to the budget.
  const covered = spending.kind === 'closed' && invoiced.lt(0) ? Big(0) : invoiced;
  return {
    commitment: spending.kind === 'open' ? spending.ordered : covered,
    covered,
    excess: spent.minus(covered),
    direct: 0,
  };
}

/** An invoice against an order is in both commitments and actuals, and the variance counts it once. */
export function figuresOf(budget: string, spending: Spending[]): BudgetFigures {
  const parts = spending.map(partsOf);
  const sum = (name: keyof (typeof parts)[number]) => sumAmounts(parts.map((part) => part[name]));

  const commitments = sum('commitment');
  const committedActuals = sum('covered');
  const directActuals = sum('direct');
  const excessActuals = sum('excess');
  const uncommittedActuals = sumAmounts([directActuals, excessActuals]);
  const used = sumAmounts([commitments, uncommittedActuals]);
  return {
    budget: toAmount(budget),
    commitments,
    actuals: sumAmounts([committedActuals, uncommittedActuals]),
    committedActuals,
    directActuals,
    excessActuals,
    uncommittedActuals,
    used,
    variance: toAmount(Big(budget).minus(used)),
  };
}
