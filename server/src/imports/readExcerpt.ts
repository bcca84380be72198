import { cellText } from './cells/text';
import { readSheets } from './files/readSheets';
import { columnLetter } from './layout/grid';
import { shortened, type Spot } from './refusals';

const ROWS_BEFORE = 2;
const ROWS_AFTER = 3;
const MOST_COLUMNS = 40;
const LONGEST_CELL = 200;

/** The rows around the one that a refusal names, as the file has them. */
export async function readExcerpt(
  path: string,
  { sheet, row, encoding }: Spot & { encoding?: string },
) {
  // A file can be refused at a row because it cannot be split into rows at all.
  const file = await readSheets(path, { sheet: sheet ?? undefined, encoding }).catch(
    () => undefined,
  );
  const all = file?.sheets[0]?.rows ?? [];
  const at = all.findIndex(({ number }) => number === row);
  if (at < 0) return null;

  const rows = all.slice(Math.max(at - ROWS_BEFORE, 0), at + ROWS_AFTER + 1);
  const width = Math.min(Math.max(...rows.map(({ cells }) => cells.length)), MOST_COLUMNS);
  const columns = Array.from({ length: width }, (_, index) => index);
  return {
    letters: columns.map(columnLetter),
    rows: rows.map(({ number, cells }) => ({
      number,
      isConcerned: number === row,
      cells: columns.map((index) => shortened(cellText(cells[index]), LONGEST_CELL)),
    })),
  };
}
