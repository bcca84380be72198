import type { BudgetRequest } from '@quoin/contract/budget';
import { toAmount } from '../money';

type Line = BudgetRequest['lines'][number];

/** What a form keeps of a line, to tell later who has changed it. It is empty for no line. */
export function markOf(line?: Line) {
  return line ? JSON.stringify([line.name, toAmount(line.budget)]) : '';
}

/**
 * Applies the lines that one person changed or added to the budget as it is now. `marks` has each
 * typed line as their form first showed it. A line that someone else changed too is a clash.
 */
export function mergeBudget(current: Line[], typed: Line[], marks: string[]) {
  const lines = new Map(current.map((line) => [line.costCode, line]));
  const clashes: { index: number; theirs?: Line }[] = [];
  typed.forEach((line, index) => {
    const [mine, first] = [markOf(line), marks[index]];
    if (mine === first) return;
    const theirs = lines.get(line.costCode);
    if ([first, mine].includes(markOf(theirs))) lines.set(line.costCode, line);
    else clashes.push({ index, theirs });
  });
  return { lines: [...lines.values()], clashes };
}
