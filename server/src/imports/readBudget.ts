import { MAX_BUDGET_LINES, MAX_LINE_NAME } from '@quoin/contract/budget';

import { tooLarge } from '../http/errors';
import { sumAmounts, toAmount } from '../money';
import { leeway } from './account/books';
import { isNumber, isPercentage } from './cells/numbers';
import { cellText, isErrorText } from './cells/text';
import { isOnlyTax, namesTax, saysWithTax, wordsOf } from './cells/wording';
import { isTotalName, saysTotal } from './cells/words';
import { balanceOf } from './difference';
import type { Row } from './files/sheet';
import { Findings } from './findings';
import { budgetColumns, headsBudget } from './layout/budgetColumns';
import { chooseGrids, narrowed } from './layout/chooseGrids';
import { columnsFor, type Grid } from './layout/grid';
import { SKIPPED } from './reasons';
import { shortened } from './refusals';
import { headingsAmong } from './rows/codeHeadings';
import { findDecimalMark } from './rows/decimalMark';
import { Table } from './rows/table';
import type { BudgetFile, ReadOptions } from './types';

/** A row with money. It is counted unless there is a `reason` to leave it out. */
type Entry = BudgetFile['lines'][number] & { reason?: string };

const HALF_A_CENT = 0.005;

function budgetGrids(grids: Grid[]) {
  return narrowed(
    grids,
    (grid) => columnsFor(grid, 'code').length > 0,
    ({ columns }) => columns.some(headsBudget),
  );
}

function whyLeftOut(table: Table, row: Row, { costCode, name }: Entry) {
  const choice = table.findings.choices.of(table.place(row));
  if (choice === 'skip') return SKIPPED.chosen;
  if (choice === 'keep' && costCode) return undefined;
  // "Total" is as often written in the column of codes as beside it.
  const label = /\d/.test(costCode) && !/\p{L}{3}/u.test(costCode) ? '' : costCode || name;
  const words = wordsOf(label);
  if (saysWithTax(words) || (namesTax(words) && isOnlyTax(words))) return SKIPPED.tax;
  if (saysTotal(label) || isTotalName(name) || !(costCode || name)) return SKIPPED.total;
  if (!costCode) return SKIPPED.noCode;
  return row.struck?.includes(table.fields.amount?.index ?? -1) ? SKIPPED.struck : undefined;
}

function readEntries(table: Table) {
  const { fields, findings } = table;
  const entries: Entry[] = [];
  table.requireCurrency([{ amount: fields.amount }]);
  table.eachRow((row) => {
    const place = table.place(row);
    const costCode = table.checked(row, 'code', table.identifier(row, 'code'));
    const words = () =>
      row.cells
        .filter((cell) => cell && !isNumber(cell))
        .map(cellText)
        .join(' ');
    const name = shortened(
      table.text(row, 'description') || (costCode ? '' : words()),
      MAX_LINE_NAME,
    );
    const cell = table.cell(row, fields.amount);
    const amount = isPercentage(cell) ? undefined : table.number(row, 'amount', fields.amount);
    if (amount === undefined) {
      const isMistyped = /\d/.test(cellText(cell)) || isErrorText(cellText(cell));
      if (costCode && isMistyped) throw table.notANumber(row, fields.amount);
      return findings.skip(place, SKIPPED.noAmount, `${costCode} ${name}`.trim());
    }
    const entry = { ...place, costCode, name, budget: toAmount(amount) };
    if (entries.push({ ...entry, reason: whyLeftOut(table, row, entry) }) > 4 * MAX_BUDGET_LINES) {
      throw tooLarge(`A budget can have at most ${MAX_BUDGET_LINES} lines.`);
    }
  });
  return entries;
}

const sumOf = (entries: Entry[]) => sumAmounts(entries.map(({ budget }) => budget));
const counted = (entries: Entry[]) => entries.filter(({ reason }) => !reason);

/** The last total under the lines and above any tax, or all the subtotals if it is only one of them. */
function statedIn(entries: Entry[]) {
  const isTotal = ({ reason }: Entry) => reason === SKIPPED.total;
  const closing = entries.slice(entries.findLastIndex(({ reason }) => !reason) + 1);
  const tax = closing.findIndex(({ reason }) => reason === SKIPPED.tax);
  const last = (tax < 0 ? closing : closing.slice(0, tax)).findLast(isTotal);
  if (!last) return undefined;
  const above = entries.slice(0, entries.indexOf(last));
  const own = counted(above.slice(above.findLastIndex(isTotal) + 1));
  return sumOf(own) === last.budget ? sumOf([...above.filter(isTotal), last]) : last.budget;
}

function readTable(table: Table) {
  const { findings } = table;
  const entries = readEntries(table);
  const stated = statedIn(entries);
  if (stated !== sumOf(counted(entries))) {
    for (const heading of headingsAmong(counted(entries))) {
      if (findings.choices.of(heading) !== 'keep') heading.reason = SKIPPED.sectionTotal;
    }
  }
  for (const entry of entries) {
    const text = `${entry.costCode} ${entry.name}`.trim();
    if (entry.reason) findings.skip(entry, entry.reason, text, [entry.budget]);
    else findings.count(entry, text, () => [entry.budget]);
  }
  return { lines: counted(entries), stated };
}

export async function readBudget(path: string, options: ReadOptions): Promise<BudgetFile> {
  const opened = await chooseGrids(path, options, budgetGrids);
  const findings = new Findings(options, opened);
  const tables = opened.grids.map(
    (grid) => new Table(grid, budgetColumns(grid, options.columns), findings),
  );
  findings.decimal =
    options.decimal ??
    findDecimalMark(tables.map(({ grid, fields }) => ({ grid, numbers: [fields.amount] })));
  findings.tablesRead(tables);

  const read = tables.map(readTable);
  const lines = read.flatMap((table) => table.lines);
  const amount = Number(sumAmounts(read.map(({ stated }) => stated ?? 0)));
  const own = read.every(({ stated }) => stated)
    ? { amount, leeway: leeway(amount, HALF_A_CENT * lines.length) }
    : null;
  return { lines, report: findings.report(lines.length, balanceOf(sumOf(lines), own)) };
}
