import Big from 'big.js';

import { toAmount } from '../money';
import { isNumber } from './cells/numbers';
import { isErrorText } from './cells/text';
import { isTotalName, saysTotal } from './cells/words';
import { type Row, UNCALCULATED } from './files/sheet';
import { Findings, SKIPPED } from './findings';
import { chooseGrids, narrowed } from './layout/chooseGrids';
import { hasFigures } from './layout/contents';
import { costColumns } from './layout/costColumns';
import { columnsFor, type Grid } from './layout/grid';
import { eachPaced } from './pacing';
import { quoted, spotName } from './refusals';
import { findDecimalMark } from './rows/decimalMark';
import { Outline } from './rows/outline';
import { RateDates } from './rows/rateDates';
import { withRepeatMark } from './rows/refs';
import { cellIn, Table } from './rows/table';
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

async function readItems(
  table: Table,
  dates: RateDates,
  add: (item: FileCostItem) => void,
  unpriced: CostBookFile['unpriced'],
) {
  const { findings, fields, grid } = table;
  const sheet = grid.sheet.name;
  const skip = (row: number, reason: string) => findings.skip({ sheet, row }, reason);
  const outline = new Outline('costBook', ({ row }) => skip(row, SKIPPED.noRate));

  // Sub-items with no code of their own share their parent's, and are told apart as refs are.
  const uses = new Map<string, number>();
  function subItemCode(code: string) {
    const use = (uses.get(code) ?? 0) + 1;
    uses.set(code, use);
    return use > 1 ? withRepeatMark(code, use) : code;
  }

  await table.eachRow((row) => {
    const code = table.identifier(row, 'code');
    const text = table.text(row, 'description');
    const unit = table.text(row, 'unit');
    // "10%" is an extra on other items, and has no price of its own.
    const cell = cellIn(row, fields.rate);
    const isPercentage = typeof cell === 'string' && cell.endsWith('%');
    const rate = isPercentage ? undefined : table.number(row, 'rate', fields.rate);
    if (!unit || !(code || text)) {
      const words = row.cells.filter(
        (cell): cell is string => typeof cell === 'string' && !isNumber(cell),
      );
      const isTotal = code && text ? isTotalName(text) || isTotalName(code) : words.some(saysTotal);
      if (isTotal || (rate && !code && !text)) return skip(row.number, SKIPPED.total);
      if (!table.text(row, 'rate') || !(code || text)) {
        const isLoneCode = !text && !/\p{L}{3}/u.test(words.join(' '));
        if (isLoneCode) return skip(row.number, SKIPPED.noRate);
        return outline.addText({
          row: row.number,
          ref: text && code,
          text: text || words.join(' '),
        });
      }
    }
    const placed = outline.addItem(code, text);
    if (rate === undefined && code) unpriced.push({ code, description: placed.description, unit });
    if (rate === undefined) return skip(row.number, whyNoRate(table, row));
    if (!placed.ref) return skip(row.number, SKIPPED.noCode);
    if (!placed.description) return skip(row.number, SKIPPED.noDescription);
    add({
      sheet,
      row: row.number,
      code: table.checked(row, 'code', placed.ref === code ? code : subItemCode(placed.ref)),
      description: table.checked(row, 'description', placed.description),
      unit: table.checked(row, 'unit', unit),
      category: table.checked(row, 'category', table.text(row, 'category')) || placed.section,
      rate,
      rateDate: fields.rateDate ? dates.collect(table, row) : null,
    });
  });
  outline.end();
}

export async function readCostBook(path: string, options: ReadOptions): Promise<CostBookFile> {
  const findings = new Findings();
  const grids = await chooseGrids(path, options, findings, costBookGrids);
  const tables = grids.map((grid) => new Table(grid, costColumns(grid, options.columns), findings));
  findings.decimal =
    options.decimal ??
    (await findDecimalMark(tables.map(({ grid, fields }) => ({ grid, numbers: [fields.rate] }))));

  const dates = new RateDates();
  const unpriced: CostBookFile['unpriced'] = [];
  const byCode = new Map<string, FileCostItem>();
  for (const table of tables) {
    await readItems(
      table,
      dates,
      (item) => {
        const first = byCode.get(item.code);
        if (first)
          findings.skip(
            item,
            `Its code ${quoted(item.code)} repeats that of ${spotName(first)}, which was kept.`,
          );
        else byCode.set(item.code, item);
      },
      unpriced,
    );
  }

  const items = [...byCode.values()];
  const days = await dates.resolve(options.dateOrder);
  let total = Big(0);
  await eachPaced(items, (item) => {
    item.rateDate &&= days.get(item.rateDate) ?? null;
    if (tables.length > 1) item.category ??= item.sheet;
    total = total.plus(item.rate);
  });
  return {
    items,
    unpriced: unpriced.filter(({ code }) => !byCode.has(code)),
    otherCodes: [],
    report: findings.report(items.length, toAmount(total)),
  };
}
