import { lineTotal, sumAmounts, toPlainDecimal } from '../money';
import { saysSummary } from './cells/words';
import { refuseUnacceptedDifference } from './difference';
import { Findings } from './findings';
import { billColumns } from './layout/billColumns';
import { chooseGrids, narrowed } from './layout/chooseGrids';
import { columnsFor, type Grid } from './layout/grid';
import { eachPaced } from './pacing';
import { findDecimalMark } from './rows/decimalMark';
import { makeRefsUnique } from './rows/refs';
import { Table } from './rows/table';
import { readWorkRows, type WorkRow } from './rows/workRows';
import type { BillFile, FileBillRow, ReadOptions } from './types';

const priceCount = (grid: Grid) =>
  columnsFor(grid, 'rate', 'amount').flatMap(({ figures }) => figures.filter(Boolean)).length;
const descriptions = (grid: Grid) =>
  columnsFor(grid, 'description').flatMap(({ sample }) => sample.filter(Boolean));

/** The form that a priced sheet was filled in from. It may fix a price or two itself. */
function isBlankForm(grid: Grid, rivals: Grid[]): boolean {
  const prices = priceCount(grid);
  const priced = new Set(
    rivals.filter((rival) => priceCount(rival) > 5 * prices).flatMap(descriptions),
  );
  const own = descriptions(grid);
  return own.filter((text) => priced.has(text)).length > 0.8 * own.length;
}

function billGrids(grids: Grid[]) {
  return narrowed(
    grids,
    (grid) => !saysSummary(grid.sheet.name ?? '') || columnsFor(grid, 'unit').length > 0,
    (grid) => columnsFor(grid, 'rate', 'amount').length > 0,
    (grid, rivals) => !isBlankForm(grid, rivals),
  );
}

function billRows(table: Table, { source, item, prices }: WorkRow): FileBillRow[] {
  return prices.map(({ kind, rate, amount }) => {
    const quantity = item.quantity ?? (kind === 'lumpSum' ? '1' : null);
    const isSummed = kind === 'measured' || kind === 'lumpSum';
    if (amount !== null || rate === null || quantity === null || !isSummed)
      return { kind, rate, amount, ...item };
    if (table.fields.amount)
      table.findings.note('A missing amount was worked out as quantity × rate', item);
    return {
      kind,
      rate,
      amount: table.bounded(source, 'amount', undefined, toPlainDecimal(lineTotal(quantity, rate))),
      ...item,
    };
  });
}

export async function readBill(path: string, options: ReadOptions): Promise<BillFile> {
  const findings = new Findings();
  const grids = await chooseGrids(path, options, findings, billGrids);
  const tables = grids.map((grid) => new Table(grid, billColumns(grid, options.columns), findings));
  findings.decimal =
    options.decimal ??
    (await findDecimalMark(
      tables.map(({ grid, fields }) => ({
        grid,
        numbers: [fields.quantity, fields.rate, fields.amount],
      })),
    ));

  const rows: FileBillRow[] = [];
  for (const table of tables) {
    const { rate, amount } = table.fields;
    if (!rate && !amount) findings.note('No column was read as the rate, so the bill is unpriced');
    const workRows = await readWorkRows(table, [{ rate, amount }]);
    await eachPaced(workRows, (row) => rows.push(...billRows(table, row)));
  }
  if (tables.length > 1) for (const row of rows) row.section ??= row.sheet;
  makeRefsUnique(rows);
  const report = findings.report(rows.length, sumAmounts(rows.map(({ amount }) => amount ?? 0)));
  refuseUnacceptedDifference(report, options);
  return { rows, report };
}
