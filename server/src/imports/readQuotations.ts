import { sumAmounts } from '../money';
import { balanceOf } from './difference';
import { oneOf } from './cells/text';
import { Findings } from './findings';
import { pickWork, WORK_FIELDS } from './layout/billColumns';
import { chooseGrids, narrowed, type OpenedFile } from './layout/chooseGrids';
import { ColumnPicker } from './layout/columnPicker';
import { hasFigures, isEmpty, isNumeric } from './layout/contents';
import { columnsFor, type Grid } from './layout/grid';
import { findOffers } from './layout/offers';
import { chooseSuppliers } from './layout/supplierColumns';
import { SUPPLIER_HEADINGS } from './layout/vocabulary';
import { IMPORT_LIMITS } from './limits';
import { quotedList } from './refusals';
import { findDecimalMark } from './rows/decimalMark';
import { readQuotedLists } from './work/quotedLists';
import { Table } from './rows/table';
import { tabulate } from './work/tabulate';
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

function openTable(grid: Grid, options: QuotationOptions, findings: Findings, asAmounts: boolean) {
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
    chosen: chosen.map(({ name, rate, amount, hasOnlyAmounts }) => ({
      name,
      column: rate.label,
      ...(hasOnlyAmounts || (asAmounts && !amount && !rate.meanings.rate)
        ? { rate: undefined, amount: rate }
        : { rate, amount }),
    })),
    estimate: options.withBill
      ? offers.find(({ isEstimate }, at) => isEstimate && !candidates[at]?.chosen)
      : undefined,
    candidates,
    unread: grid.columns.filter((column) => !accountedFor.includes(column)),
    names: bidders,
    numbers: [fields.quantity, ...chosen.flatMap(({ rate, amount }) => [rate, amount])],
  };
}

/** `asAmounts` takes a column under a bare name for the supplier's amounts, and not their rates. */
function readTables(opened: OpenedFile, options: QuotationOptions, asAmounts: boolean) {
  const findings = new Findings(options, opened, IMPORT_LIMITS.billCharacters);
  const tables = opened.grids.map((grid) => openTable(grid, options, findings, asAmounts));
  findings.decimal = options.decimal ?? findDecimalMark(tables);
  findings.tablesRead(tables.map(({ table }) => table));

  const lists = readQuotedLists(tables);
  if (tables.length > 1) {
    for (const row of lists.flatMap(({ rows, alternates }) => [...rows, ...alternates]))
      row.section ??= row.sheet;
  }
  return { findings, tables, ...tabulate(lists) };
}

function readingThatAddsUp(opened: OpenedFile, options: QuotationOptions) {
  const asRates = readTables(opened, options, false);
  const hasBareName = asRates.tables.some(({ chosen }) =>
    chosen.some(({ rate, amount }) => !amount && !rate?.meanings.rate),
  );
  if (!asRates.balance.mismatch || !hasBareName) return asRates;
  const asAmounts = readTables(opened, options, true);
  if (asAmounts.balance.mismatch || asAmounts.balance.statedTotal === null) return asRates;
  asAmounts.findings.note(
    "The suppliers' columns were read as amounts, since those add up to their totals",
  );
  return asAmounts;
}

export async function readQuotations(
  path: string,
  options: QuotationOptions,
): Promise<QuotationFile> {
  const opened = await chooseGrids(path, options, quotationGrids);
  const { findings, tables, billRows, balance, ...file } = readingThatAddsUp(opened, options);

  const byColumn = new Map(
    tables.flatMap((table) => table.candidates).map((each) => [each.column, each]),
  );
  const left = new Set(tables.flatMap(({ unread }) => unread.map(({ label }) => label)));
  if (left.size > 0) findings.note(`Columns not read as suppliers: ${quotedList([...left])}`);
  const report = findings.report(file.rows.length, balance);
  const billBalance = () => balanceOf(sumAmounts(billRows.map(({ amount }) => amount ?? 0)));
  return {
    ...file,
    candidates: [...byColumn.values()],
    asBill: options.withBill ? { rows: billRows, report: { ...report, ...billBalance() } } : null,
    report,
  };
}
