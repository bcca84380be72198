import { isNumber } from '../cells/numbers';
import { cellText } from '../cells/text';
import { isMeasure, saysSummary } from '../cells/words';
import type { Row, Sheet } from '../files/sheet';
import type { Fields } from './columnPicker';
import { hasFigures, highest, wordiness } from './contents';
import { type Column, columnsFor, type Grid } from './grid';
import { findGrid, headerlessGrid } from './header';
import { headerScore, meaningsOf, NAMED } from './headings';

const LONGEST_SUMMARY = 300;
const TITLE_ROWS = 8;

/** Whether a sheet's name, or a title at its top, calls it a summary. */
export function isSummarySheet({ name, rows }: Sheet): boolean {
  const titles = rows.slice(0, TITLE_ROWS).map(({ cells }) => cellText(cells.find(Boolean)));
  return (
    rows.length <= LONGEST_SUMMARY &&
    (/\bsum\b/i.test(name ?? '') ||
      [name ?? '', ...titles].some((text) => saysSummary(text) && !/\bto\b/i.test(text)))
  );
}

const largest = ({ figures }: Column) => Math.max(0, ...figures.map((figure) => figure ?? 0));

/** The rows at the end of a bill that stand under a header with its amounts in another column. */
export function closingSummary({ body }: Grid, { amount, rate }: Fields): Row[] {
  const lastMeasured = body.findLastIndex(({ cells }) =>
    cells.some((cell) => isMeasure(cellText(cell))),
  );
  const tail = body.slice(Math.max(lastMeasured + 1, body.length - LONGEST_SUMMARY));
  const start = tail.findIndex((row) => {
    const column = row.cells.findLastIndex((cell) => meaningsOf(cellText(cell)).amount === NAMED);
    return (
      column > 0 &&
      column !== (amount ?? rate)?.index &&
      !row.cells.some(isNumber) &&
      headerScore(row.cells) > 1 &&
      headerScore(row.cells) < 4
    );
  });
  return lastMeasured < 0 || start < 0 ? [] : tail.slice(start);
}

/** Those of these tables that could be summaries, with their columns, the most general last. */
export function summariesIn(tables: Sheet[]): { grid: Grid; fields: Fields }[] {
  return tables
    .flatMap((sheet) => {
      const grid = findGrid(sheet, []) ?? headerlessGrid(sheet);
      if (!grid) return [];
      const headed = columnsFor(grid, 'amount').filter(hasFigures);
      const amount = highest(headed.length > 0 ? headed : grid.columns.filter(hasFigures), largest);
      const description = highest(grid.columns, wordiness);
      const ref = grid.columns.findLast(({ index }) => index < (description?.index ?? 0));
      return amount && description
        ? { grid, fields: { ...(ref && { ref }), description, amount } }
        : [];
    })
    .sort((a, b) => largest(a.fields.amount) - largest(b.fields.amount));
}
