import type { BudgetFigures } from '@quoin/contract/budget';
import Big from 'big.js';
import { sumAmounts, toAmount } from '../money';

/** An order with the sum of its expenses, or expenses that have no order. */
export type Spending =
  { kind: 'open' | 'closed'; ordered: string; spent: string } | { kind: 'direct'; spent: string };

function partsOf(spending: Spending) {
  const spent = Big(spending.spent);
  if (spending.kind === 'direct') return { commitment: 0, covered: 0, excess: 0, direct: spent };

  const covered = spent.gt(spending.ordered) ? Big(spending.ordered) : spent;
  const keptOnClosing = covered.gt(0) ? covered : 0;
  return {
    commitment: spending.kind === 'open' ? spending.ordered : keptOnClosing,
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
