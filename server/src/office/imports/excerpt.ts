import { cellText } from '../../imports/cells/text';
import { readSheets } from '../../imports/files/readSheets';
import { columnLetter } from '../../imports/layout/grid';
import type { Spot } from '../../imports/refusals';

const ROWS_BEFORE = 2;
const ROWS_AFTER = 3;
const MOST_COLUMNS = 40;

/** The rows around the one that a refusal names, as the file has them. */
export async function readExcerpt(path: string, { sheet, row }: Spot) {
  if (!row) return undefined;
  // A file can be refused at a row because it cannot be split into rows at all.
  const file = await readSheets(path, { sheet: sheet ?? undefined }).catch(() => undefined);
  const all = file?.sheets[0]?.rows ?? [];
  const at = all.findIndex(({ number }) => number === row);
  if (at < 0) return undefined;

  const rows = all.slice(Math.max(at - ROWS_BEFORE, 0), at + ROWS_AFTER + 1);
  const width = Math.min(Math.max(...rows.map(({ cells }) => cells.length)), MOST_COLUMNS);
  const columns = Array.from({ length: width }, (_, index) => index);
  return {
    letters: columns.map(columnLetter),
    rows: rows.map(({ number, cells }) => ({
      number,
      isConcerned: number === row,
      cells: columns.map((index) => cellText(cells[index])),
    })),
  };
}
