import { NO_COLUMN } from '@quoin/contract/imports';
import Big from 'big.js';

import { cellText, oneOf } from './cells/text';
import { Findings } from './findings';
import { pickWork, WORK_FIELDS } from './layout/billColumns';
import { chooseGrids, narrowed } from './layout/chooseGrids';
import { ColumnPicker } from './layout/columnPicker';
import { hasFigures, isEmpty, isNumeric } from './layout/contents';
import { columnsFor, type Grid } from './layout/grid';
import { findOffers } from './layout/offers';
import { chooseSuppliers } from './layout/supplierColumns';
import { SUPPLIER_HEADINGS } from './layout/vocabulary';
import { eachPaced } from './pacing';
import { readBill } from './readBill';
import { quotedList } from './refusals';
import { findDecimalMark } from './rows/decimalMark';
import { cellIn, Table } from './rows/table';
import { lowestTotal, tabulate, type QuotedList } from './rows/tabulate';
import { type Price, readWorkRows, type WorkRow } from './rows/workRows';
import type { QuotationFile, QuotationOptions, SupplierColumn } from './types';

const headsSuppliers = oneOf(SUPPLIER_HEADINGS);

function quotationGrids(grids: Grid[]) {
  return narrowed(
    grids,
    (grid) => columnsFor(grid, 'quantity').length > 0,
    (grid) => columnsFor(grid, 'rate').some(hasFigures),
    (grid) => grid.columns.some(({ owner }) => owner),
  );
}

function openTable(grid: Grid, options: QuotationOptions, findings: Findings) {
  const picker = new ColumnPicker(grid, options.columns, []);
  picker.obey(WORK_FIELDS);
  pickWork(picker);
  const { fields } = picker;
  if (!fields.ref && !fields.description) {
    throw picker.question('description', 'no column was found for the ref or the description.');
  }
  const offers = findOffers(picker);
  // Some tabulations give each bid a row of its own, with the bidder's name in a column.
  const names =
    offers.some(({ rate }) => rate.owner) || !offers.some(({ name }) => name === null)
      ? undefined
      : picker
          .free()
          .find(
            (column) => headsSuppliers(column.heading) && !isNumeric(column) && !isEmpty(column),
          );
  const chosen = chooseSuppliers(picker, offers, {
    ...options,
    supplierName: options.supplierName ?? names?.label,
  });
  const candidates = offers.map(({ rate, name, isEstimate }): SupplierColumn => {
    const supplier = chosen.find((offer) => offer.rate === rate);
    return { column: rate.label, name: supplier?.name ?? name, isEstimate, chosen: !!supplier };
  });
  const bidders = chosen.length === 1 && !options.supplierName ? names : undefined;
  const accountedFor = [
    ...Object.values(fields),
    ...chosen.flatMap(({ rate, amount }) => [rate, amount]),
    ...offers.filter(({ rate }) => rate.owner).map(({ amount }) => amount),
    bidders,
  ];
  return {
    grid,
    table: new Table(grid, fields, findings),
    chosen,
    candidates,
    unread: grid.columns.filter((column) => !accountedFor.includes(column)),
    names: bidders,
    numbers: [fields.quantity, ...chosen.flatMap(({ rate, amount }) => [rate, amount])],
  };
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

/** A table's rows: one list, or one for each bidder where a column names them. */
async function readLists({
  table,
  chosen,
  names,
}: ReturnType<typeof openTable>): Promise<QuotedList[]> {
  const lists = new Map<string, QuotedList>();
  let bidder = '';
  await eachPaced(await readWorkRows(table, chosen), (row) => {
    bidder = cellText(cellIn(row.source, names)).slice(0, 200) || bidder;
    if (names && !bidder) throw table.refusal(row.source, names, 'the supplier is not named.');
    const rates = new Map<string, string | null>();
    chosen.forEach(({ name }, index) => {
      const price = row.prices[index];
      rates.set(bidder || name, price ? quotedRate(table, row, price) : null);
    });
    const list = lists.get(bidder) ?? {
      columns: new Map(chosen.map(({ name, rate }) => [bidder || name, rate.label])),
      rows: [],
    };
    lists.set(bidder, list);
    const kinds = row.prices.map(({ kind }) => kind);
    const isSummed =
      !kinds.includes('rateOnly') && (row.item.quantity !== null || kinds.includes('lumpSum'));
    list.rows.push({ rates, isSummed, ...row.item });
  });
  return [...lists.values()];
}

export async function readQuotations(
  path: string,
  options: QuotationOptions,
): Promise<QuotationFile> {
  const findings = new Findings();
  const grids = await chooseGrids(path, options, findings, quotationGrids);
  const tables = grids.map((grid) => openTable(grid, options, findings));
  findings.decimal = options.decimal ?? (await findDecimalMark(tables));

  const lists: QuotedList[] = [];
  for (const table of tables) lists.push(...(await readLists(table)));
  if (tables.length > 1)
    for (const row of lists.flatMap(({ rows }) => rows)) row.section ??= row.sheet;
  const { rows, suppliers } = await tabulate(lists);

  const byColumn = new Map(
    tables.flatMap((table) => table.candidates).map((each) => [each.column, each]),
  );
  const left = new Set(tables.flatMap(({ unread }) => unread.map(({ label }) => label)));
  if (left.size > 0) findings.note(`Columns not read as suppliers: ${quotedList([...left])}`);
  const candidates = [...byColumn.values()];
  const estimate = candidates.find(({ isEstimate, chosen }) => isEstimate && !chosen);
  const prices = estimate ? { rate: estimate.column } : { rate: NO_COLUMN, amount: NO_COLUMN };
  const columns = { ...options.columns, ...prices };
  return {
    candidates,
    alternates: [],
    asBill: options.withBill ? await readBill(path, { ...options, columns }) : null,
    suppliers,
    rows,
    report: findings.report(rows.length, lowestTotal(suppliers)),
  };
}
