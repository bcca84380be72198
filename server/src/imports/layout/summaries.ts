import { cellText } from '../cells/text';
import { saysSummary } from '../cells/words';
import type { Sheet } from '../files/sheet';
import type { Fields } from './columnPicker';
import { hasFigures, highest, wordiness } from './contents';
import { type Column, columnsFor, type Grid } from './grid';
import { earlierTable, findGrid, headerlessGrid } from './header';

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

/** The summaries that stand beside or over the bill's own tables, the most general last. */
export function summariesOf(sheets: Sheet[], bills: Grid[]): { grid: Grid; fields: Fields }[] {
  const beside = sheets.filter(
    (sheet) => isSummarySheet(sheet) && !bills.some((bill) => bill.sheet === sheet),
  );
  const over = bills.map((bill) => ({ name: bill.sheet.name, rows: earlierTable(bill) }));
  return [...over, ...beside]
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
