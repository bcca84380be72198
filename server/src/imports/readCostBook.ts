import Big from 'big.js';

import { toAmount } from '../money';
import { leeway } from './account/books';
import { balanceOf } from './difference';
import { isNumber, isPercentage } from './cells/numbers';
import { isErrorText } from './cells/text';
import { isTotalName, saysTotal } from './cells/words';
import { type Row, UNCALCULATED } from './files/sheet';
import { Findings } from './findings';
import { chooseGrids, narrowed } from './layout/chooseGrids';
import { hasFigures } from './layout/contents';
import { costColumns } from './layout/costColumns';
import { columnsFor, type Grid } from './layout/grid';
import { SKIPPED } from './reasons';
import { quoted, spotName } from './refusals';
import { findDecimalMark } from './rows/decimalMark';
import { Outline } from './rows/outline';
import { RateDates } from './rows/rateDates';
import { singleUnit, unitsPerRate } from './rows/ratePer';
import { withRepeatMark } from './rows/refs';
import { Table } from './rows/table';
import type { CostBookFile, FileCostItem, ReadOptions } from './types';

function costBookGrids(grids: Grid[]) {
  return narrowed(grids, (grid) => columnsFor(grid, 'rate').some(hasFigures));
}

/** Words in place of a rate mean that there is none. A mistyped number is a fault. */
function whyNoRate(table: Table, row: Row): string {
  const text = table.text(row, 'rate');
  if (text === '') return SKIPPED.noRate;
  const isWords = !/\d/.test(text) || /(^| )\p{L}{2,}( |$)|%$/u.test(text);
  if (text === UNCALCULATED || !(isWords || isErrorText(text)))
    throw table.notANumber(row, table.fields.rate);
  return `It has no rate: the cell holds ${quoted(text)}.`;
}

/** The price of one unit, unless that would lose digits: then the unit says how many the rate buys. */
function pricePerUnit(table: Table, row: Row, rate: string) {
  const columns = { rate: table.fields.rate };
  const count = unitsPerRate(table, row, columns);
  if (count === 1) return { rate, unit: table.text(row, 'unit') };
  const unit = singleUnit(table, row, [columns]);
  const each = Big(rate).div(count);
  if (!each.round(4).eq(each)) return { rate, unit: `${count} ${unit || 'nr'}` };
  table.findings.note(`A rate per ${count} was turned into a rate for one`, table.place(row));
  return { rate: each.toFixed(), unit };
}

/** What the tables of one file have given so far. */
interface Gathered extends Pick<CostBookFile, 'unpriced' | 'otherCodes'> {
  byCode: Map<string, FileCostItem>;
  dates: RateDates;
  /** Of the rates as the file prints them. */
  total: Big;
}

/** Reads a table's items, and gives the sum of its rates if it ends with that and no other total. */
function readItems(table: Table, gathered: Gathered) {
  const { byCode, dates, unpriced, otherCodes } = gathered;
  const { findings, fields, grid } = table;
  const sheet = grid.sheet.name;
  const outline = new Outline('costBook', ({ row, ref, text }) => {
    findings.skip({ sheet, row }, SKIPPED.noRate, text);
    if (ref) unpriced.push({ code: ref, description: text, unit: '' });
  });
  const totals: { figure: number; items: number }[] = [];

  // Sub-items with no code of their own share their parent's, and are told apart as refs are.
  const uses = new Map<string, number>();
  function subItemCode(code: string) {
    const use = (uses.get(code) ?? 0) + 1;
    uses.set(code, use);
    return use > 1 ? withRepeatMark(code, use) : code;
  }

  table.requireCurrency([{ rate: fields.rate }]);
  table.eachRow((row) => {
    const written = table.identifier(row, 'code');
    const text = table.text(row, 'description');
    const unit = table.text(row, 'unit');
    const place = table.place(row);
    const choice = findings.choices.of(place);
    // "10%" is an extra on other items, and has no price of its own.
    const cell = table.cell(row, fields.rate);
    const skip = (reason: string, code = '') => {
      const figure = isPercentage(cell) ? undefined : table.rough(cell);
      findings.skip(place, reason, text || written, figure === undefined ? [] : [figure]);
      if (code) otherCodes.push(code);
    };
    if (choice === 'skip' && written) return skip(SKIPPED.chosen, written);
    const rate = isPercentage(cell) ? undefined : table.number(row, 'rate', fields.rate);

    if ((!unit && choice !== 'keep') || !(written || text)) {
      const words = row.cells.filter(
        (each): each is string => typeof each === 'string' && !isNumber(each),
      );
      const isTotal =
        written && text ? isTotalName(text) || isTotalName(written) : words.some(saysTotal);
      if (isTotal || (rate && !written && !text)) {
        if (rate) totals.push({ figure: Number(rate), items: byCode.size });
        return skip(SKIPPED.total);
      }
      if (cell === undefined || !(written || text)) {
        const isLoneCode = !text && !/\p{L}{3}/u.test(words.join(' '));
        if (isLoneCode) return skip(SKIPPED.noRate, written);
        return outline.addText({
          row: row.number,
          ref: text && written,
          text: text || words.join(' '),
        });
      }
    }
    const { ref, description, section } = outline.addItem(written, text);
    if (rate === undefined) {
      if (written) unpriced.push({ code: ref, description, unit });
      return skip(whyNoRate(table, row));
    }
    if (!ref) return skip(SKIPPED.noCode);
    if (!description) return skip(SKIPPED.noDescription, ref);
    const code = table.checked(row, 'code', ref === written ? ref : subItemCode(ref));
    const isStruck =
      row.struck &&
      [fields.description, fields.rate].some(
        (column) => column && row.struck?.includes(column.index),
      );
    if (choice === 'skip') return skip(SKIPPED.chosen, code);
    if (isStruck && choice !== 'keep') return skip(SKIPPED.struck, code);
    const first = byCode.get(code);
    if (first)
      return skip(`Its code ${quoted(code)} repeats that of ${spotName(first)}, which was kept.`);

    gathered.total = gathered.total.plus(rate);
    findings.count(place, description, () => [rate]);
    const price = pricePerUnit(table, row, rate);
    byCode.set(code, {
      sheet,
      row: row.number,
      code,
      description: table.checked(row, 'description', description),
      unit: table.checked(row, 'unit', price.unit),
      category:
        table.checked(row, 'category', table.text(row, 'category') || (section ?? '')) || null,
      rate: price.rate,
      rateDate: fields.rateDate ? dates.collect(table, row) : null,
    });
  });
  outline.end();
  const [total, ...others] = totals;
  return total?.items === byCode.size && others.length === 0 ? total.figure : undefined;
}

export async function readCostBook(path: string, options: ReadOptions): Promise<CostBookFile> {
  const opened = await chooseGrids(path, options, costBookGrids);
  const { grids } = opened;
  const findings = new Findings(options, opened);
  const tables = grids.map((grid) => new Table(grid, costColumns(grid, options.columns), findings));
  findings.decimal =
    options.decimal ??
    findDecimalMark(tables.map(({ grid, fields }) => ({ grid, numbers: [fields.rate] })));
  findings.tablesRead(tables);

  const gathered: Gathered = {
    byCode: new Map(),
    dates: new RateDates(),
    unpriced: [],
    otherCodes: [],
    total: Big(0),
  };
  const [stated, ...others] = tables.map((table) => readItems(table, gathered));
  const { byCode, dates, unpriced, otherCodes, total } = gathered;

  const items = [...byCode.values()];
  const days = dates.resolve(options.dateOrder);
  for (const item of items) {
    item.rateDate &&= days.get(item.rateDate) ?? null;
    if (tables.length > 1) item.category ??= item.sheet;
  }
  const own = stated && others.length === 0 ? { amount: stated, leeway: leeway(stated, 0) } : null;
  return {
    items,
    unpriced: unpriced.filter(({ code }) => !byCode.has(code)),
    otherCodes: otherCodes.filter((code) => !byCode.has(code)),
    report: findings.report(items.length, balanceOf(toAmount(total), own)),
  };
}
