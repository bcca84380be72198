import { sumAmounts } from '../money';
import { balanceOf } from './difference';
import { type Account, reconcile } from './account/reconcile';
import { cellText } from './cells/text';
import { isMeasure } from './cells/words';
import { Findings } from './findings';
import { billColumns } from './layout/billColumns';
import { chooseGrids, narrowed } from './layout/chooseGrids';
import { columnsFor, type Grid } from './layout/grid';
import { earlierTable } from './layout/header';
import { closingSummary, isSummarySheet, summariesIn } from './layout/summaries';
import { IMPORT_LIMITS } from './limits';
import { billRow } from './work/billRows';
import { findDecimalMark } from './rows/decimalMark';
import type { PricedTable } from './rows/line';
import { readLines } from './rows/readLines';
import { makeRefsUnique } from './rows/refs';
import { Table } from './rows/table';
import { readWorkRows } from './work/workRows';
import type { BillFile, ReadOptions } from './types';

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
  return (
    prices < own.length / 2 && own.filter((text) => priced.has(text)).length > 0.8 * own.length
  );
}

const measuresWork = (grid: Grid) =>
  columnsFor(grid, 'unit').some(({ sample }) => sample.some((cell) => isMeasure(cellText(cell))));

function billGrids(grids: Grid[]) {
  return narrowed(
    grids,
    (grid) => !isSummarySheet(grid.sheet) || measuresWork(grid),
    (grid) => columnsFor(grid, 'rate', 'amount').length > 0,
    (grid, rivals) => !isBlankForm(grid, rivals),
  );
}

function pricedTable(table: Table): PricedTable {
  const { rate, amount } = table.fields;
  if (!rate && !amount)
    table.findings.note('No column was read as the rate, so the bill is unpriced');
  return readLines(table, [{ rate, amount }]);
}

/** A summary elsewhere belongs to these bills only if it repeats some figure of theirs. */
function sumsUp({ lines }: PricedTable, { verdicts }: Account): boolean {
  return lines.some((line) => {
    const verdict = verdicts.get(line);
    return verdict?.role === 'summary' || verdict?.copies;
  });
}

const follows = (grid: Grid, bill: Grid) =>
  grid.sheet.name === bill.sheet.name && grid.header.number > bill.header.number;

function reconcileWithSummaries(bills: PricedTable[], summaries: PricedTable[]) {
  const accountOf = (tables: PricedTable[]) =>
    reconcile(
      tables.flatMap(({ lines }) => lines),
      1,
    );
  const account = accountOf([...bills, ...summaries]);
  const related = summaries.filter(
    (summary) =>
      sumsUp(summary, account) ||
      bills.some((bill) => follows(summary.table.grid, bill.table.grid)),
  );
  const tables = [...bills, ...related];
  return { tables, account: related.length < summaries.length ? accountOf(tables) : account };
}

export async function readBill(path: string, options: ReadOptions): Promise<BillFile> {
  const opened = await chooseGrids(path, options, billGrids);
  const { grids, sheets } = opened;
  const findings = new Findings(options, opened, IMPORT_LIMITS.billCharacters);
  const others = sheets.filter(
    (sheet) => isSummarySheet(sheet) && !grids.some((grid) => grid.sheet === sheet),
  );
  const bills = grids.map((grid) => {
    const fields = billColumns(grid, options.columns);
    const closing = closingSummary(grid, fields);
    others.push(...[earlierTable(grid), closing].map((rows) => ({ name: grid.sheet.name, rows })));
    return new Table(
      { ...grid, body: grid.body.slice(0, grid.body.length - closing.length) },
      fields,
      findings,
    );
  });
  findings.decimal =
    options.decimal ??
    findDecimalMark(
      bills.map(({ grid, fields }) => ({
        grid,
        numbers: [fields.quantity, fields.rate, fields.amount],
      })),
    );
  const summaries = summariesIn(others).map(
    ({ grid, fields }) => new Table(grid, fields, findings, true),
  );
  const { tables, account } = reconcileWithSummaries(
    bills.map(pricedTable),
    summaries.map(pricedTable),
  );

  findings.tablesRead(tables.map(({ table }) => table));
  const rows = tables
    .flatMap((table) => readWorkRows(table, account))
    .flatMap((row) => (row.isOption ? [] : row.prices.map((price) => billRow(row, price))));
  if (bills.length > 1) for (const row of rows) row.section ??= row.sheet;
  makeRefsUnique(rows);
  for (const row of rows)
    findings.count(row, row.description, () => (row.amount ? [row.amount] : []));
  const total = sumAmounts(rows.map(({ amount }) => amount ?? 0));
  return { rows, report: findings.report(rows.length, balanceOf(total, account.stated[0])) };
}
