import { IMPORT_LIMITS } from '../limits';
import type { Row } from './sheet';

interface Merge {
  column: number;
  top: number;
  bottom: number;
}

/**
 * Gives a function to call with each merged range of these rows. Text merged down over several
 * priced rows, such as a category, belongs to each of them. A row with no figure of its own is only
 * the second line of a tall item, and gets nothing.
 */
export function mergeSpreader(rows: Row[]): (merge: Merge) => void {
  const byNumber: (Row | undefined)[] = [];
  for (const row of rows) byNumber[row.number] = row;
  let cellsCovered = 0;

  return ({ column, top, bottom }) => {
    const text = byNumber[top]?.cells[column];
    if (typeof text !== 'string') return;
    for (const row of byNumber.slice(top + 1, bottom + 1)) {
      if (++cellsCovered > IMPORT_LIMITS.cells) throw new Error('Merged cells overlap.');
      if (row?.cells.some((cell) => cell !== undefined && typeof cell !== 'string')) {
        row.cells[column] = text;
      }
    }
  };
}
