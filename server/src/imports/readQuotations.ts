import Big from 'big.js';

import { lineTotal, sumAmounts } from '../money';
import { Findings } from './findings';
import { pickWork, workColumns } from './layout/billColumns';
import { chooseGrids, columnsFor, narrowed } from './layout/chooseGrids';
import { hasFigures } from './layout/contents';
import type { Grid } from './layout/grid';
import { chooseSuppliers, findOffers, type QuotationOptions } from './layout/supplierColumns';
import { eachPaced } from './pacing';
import { quoted } from './refusals';
import { findDecimalMark } from './rows/decimalMark';
import { makeRefsUnique } from './rows/refs';
import { Table } from './rows/table';
import { type Price, readWorkRows, type WorkRow } from './rows/workRows';
import type { FileQuotationRow, FileSupplier, QuotationFile, SupplierColumn } from './types';

function quotationGrids(grids: Grid[]) {
  return narrowed(
    grids,
    (grid) => columnsFor(grid, 'quantity').length > 0,
    (grid) => columnsFor(grid, 'rate').some(hasFigures),
  );
}

function openTable(grid: Grid, options: QuotationOptions, findings: Findings) {
  const picker = workColumns(grid, options.columns);
  pickWork(picker);
  const fields = picker.finish();
  const offers = findOffers(picker);
  const chosen = chooseSuppliers(grid, offers, options);
  const candidates = offers.map(({ rate, name, isEstimate }): SupplierColumn => {
    const supplier = chosen.find((offer) => offer.rate === rate);
    return { column: rate.label, name: supplier?.name ?? name, isEstimate, chosen: !!supplier };
  });
  const numbers = [fields.quantity, ...chosen.flatMap(({ rate, amount }) => [rate, amount])];
  return { grid, table: new Table(grid, fields, findings), chosen, candidates, numbers };
}

/** Suppliers often price a lump sum in the amount column alone. */
function quotedRate(
  table: Table,
  { source, item }: WorkRow,
  { kind, rate, amount }: Price,
): string | null {
  if (kind === 'included') return '0';
  const quantity = item.quantity ?? '1';
  if (rate !== null || amount === null || amount === '0' || quantity === '0') return rate;
  if (quantity !== '1')
    table.findings.note('A missing rate was worked out as amount ÷ quantity', item);
  return table.bounded(source, 'rate', undefined, Big(amount).div(quantity).toFixed());
}

/** A supplier who leaves lines out must not look cheapest. */
function lowestTotal(suppliers: FileSupplier[]): string {
  const [lowest] = suppliers.toSorted(
    (a, b) => b.pricedRows - a.pricedRows || Big(a.total).cmp(b.total),
  );
  return lowest?.total ?? '0.00';
}

export async function readQuotations(
  path: string,
  options: QuotationOptions,
): Promise<QuotationFile> {
  const findings = new Findings();
  const grids = await chooseGrids(path, options, findings, quotationGrids);
  const sheets = grids.map((grid) => openTable(grid, options, findings));
  findings.decimal = options.decimal ?? (await findDecimalMark(sheets));

  const bids = new Map(
    sheets
      .flatMap(({ chosen }) => chosen)
      .map(({ name, rate }) => [
        name,
        { column: rate.label, pricedRows: 0, lines: [] as string[] },
      ]),
  );
  const rows: FileQuotationRow[] = [];
  for (const { table, chosen } of sheets) {
    const positions = new Map(chosen.map(({ name }, index) => [name, index]));
    await eachPaced(await readWorkRows(table, chosen), (row) => {
      const rates = [...bids].map(([name, bid]) => {
        const price = row.prices[positions.get(name) ?? -1];
        const rate = price ? quotedRate(table, row, price) : null;
        if (rate === null) return null;
        bid.pricedRows++;
        if (price?.kind !== 'rateOnly') bid.lines.push(lineTotal(row.item.quantity ?? 1, rate));
        return rate;
      });
      const section = row.item.section ?? (sheets.length > 1 ? row.item.sheet : null);
      rows.push({ ...row.item, section, rates });
    });
  }
  makeRefsUnique(rows);

  const suppliers = [...bids].map(([name, { lines, ...bid }]) => ({
    ...bid,
    name,
    total: sumAmounts(lines),
  }));
  const candidates = new Map(
    sheets.flatMap((sheet) => sheet.candidates).map((each) => [each.column, each]),
  );
  const left = [...candidates.values()]
    .filter(({ chosen }) => !chosen)
    .map(({ column }) => quoted(column));
  if (left.length > 0) findings.note(`Columns not read as suppliers: ${left.join(', ')}`);
  return {
    candidates: [...candidates.values()],
    suppliers,
    rows,
    report: findings.report(rows.length, lowestTotal(suppliers)),
  };
}
