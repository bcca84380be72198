import { tooLarge } from '../../http/errors';
import { toAmount } from '../../money';
import { cellText, isErrorText, startsLowerCase } from '../cells/text';
import {
  isLumpSumUnit,
  isRemark,
  namesPart,
  saysIncluded,
  saysRateOnly,
  standsForEmpty,
} from '../cells/words';
import { type Row, UNCALCULATED } from '../files/sheet';
import { SKIPPED } from '../findings';
import type { Column } from '../layout/grid';
import { IMPORT_LIMITS } from '../limits';
import { eachPaced } from '../pacing';
import type { BillRowKind, Place, WorkItem } from '../types';
import { type Line, type PriceColumns, readLines } from './lines';
import { Outline } from './outline';
import { Roles } from './roles';
import { cellIn, type NumberField, type Table } from './table';
import { joinWrapped } from './wrapped';

export interface Price {
  kind: BillRowKind;
  rate: string | null;
  amount: string | null;
}

export interface WorkRow {
  source: Row;
  item: WorkItem & Place;
  /** One for each party's columns. */
  prices: Price[];
}

function figure(table: Table, row: Row, field: NumberField, column: Column | undefined) {
  const value = table.number(row, field, column);
  if (value !== undefined) return value;
  const text = cellText(cellIn(row, column));
  if (standsForEmpty(text)) return null;
  if (!isRemark(text)) throw table.notANumber(row, column);
  table.findings.note(`Words in place of the ${field} were read as empty`, table.place(row));
  return null;
}

function readPrice(
  table: Table,
  row: Row,
  columns: PriceColumns,
  { description, unit, quantity }: WorkItem,
): Price {
  const rate = figure(table, row, 'rate', columns.rate);
  const amountText = cellText(cellIn(row, columns.amount));
  const words = [
    table.text(row, 'quantity'),
    cellText(cellIn(row, columns.rate)),
    amountText,
  ].filter((text) => text !== '' && !/^\W*\d/.test(text));
  const isDescribedRateOnly = !amountText && /\brate only\W*$/i.test(description);
  const said = words.some(saysIncluded)
    ? 'included'
    : words.some(saysRateOnly) || isDescribedRateOnly
      ? 'rateOnly'
      : undefined;
  // An amount's formula fails on a rate of "Incl", and says nothing that quantity and rate do not.
  const canDoWithout =
    said !== undefined ||
    (rate !== null && quantity !== null) ||
    (amountText === UNCALCULATED && quantity !== null);
  const isBroken = canDoWithout && isErrorText(amountText);
  const amount = isBroken ? null : figure(table, row, 'amount', columns.amount);

  const isOne = quantity === null || quantity === '1';
  const isOneSum = amount === null ? unit === '' && rate !== null : (rate ?? amount) === amount;
  const isLumpSum = (isOne && isLumpSumUnit(unit)) || (quantity === null && isOneSum);
  return { kind: said ?? (isLumpSum ? 'lumpSum' : 'measured'), rate, amount };
}

function readItem(
  table: Table,
  line: Line,
  outline: Outline,
  ownSection: string,
): WorkItem & Place {
  const { row } = line;
  const { ref, description, section } = outline.addItem(
    line.ref,
    line.description || (line.form === 'sum' ? line.label : ''),
  );
  if (!description && table.fields.description)
    throw table.refusal(row, table.fields.description, 'the item has no description.');
  const quantityText = table.text(row, 'quantity');
  const sections = section?.includes(ownSection) ? [section] : [ownSection, section];
  return {
    sheet: table.grid.sheet.name,
    row: row.number,
    ref: table.checked(row, 'ref', ref),
    section: table.checked(row, 'section', sections.filter(Boolean).join(' › ')) || null,
    description: table.checked(row, 'description', description),
    unit: table.checked(
      row,
      'unit',
      table.text(row, 'unit') || (isLumpSumUnit(quantityText) ? quantityText : ''),
    ),
    quantity: figure(table, row, 'quantity', table.fields.quantity),
  };
}

/** Whether the line is the rest of a description that was typed over several rows. */
function runsOn(line: Line, above: WorkRow | undefined, aboveEndsAt: number): above is WorkRow {
  const isNext = !line.ref && line.row.number === aboveEndsAt + 1;
  return (
    !!above && isNext && startsLowerCase(line.description) && /\p{Lu}/u.test(above.item.description)
  );
}

/** The first bill's title stands over the header, where those of later bills stand under it. */
function firstPart({ grid }: Table, lines: Line[]) {
  if (!lines.some(({ form, label }) => form === 'text' && namesPart(label))) return undefined;
  return grid.titles
    .map(({ number, cells }) => ({
      row: number,
      ref: '',
      text: cells.map(cellText).filter(Boolean).join(' '),
    }))
    .findLast(({ text }) => namesPart(text));
}

/** The items of a bill or tabulation, with each party's prices. Other rows go to the report. */
export async function readWorkRows(table: Table, prices: PriceColumns[]): Promise<WorkRow[]> {
  const { findings, grid } = table;
  if (grid.body.length > IMPORT_LIMITS.billRows) {
    throw tooLarge(`A bill can have at most ${IMPORT_LIMITS.billRows.toLocaleString('en')} rows.`);
  }
  const lines = joinWrapped(await readLines(table, prices));
  const roles = new Roles(lines);
  const outline = new Outline('bill', ({ row }) =>
    findings.skip({ sheet: grid.sheet.name, row }, SKIPPED.text),
  );
  const title = firstPart(table, lines);
  if (title) outline.addText(title);

  const rows: WorkRow[] = [];
  let section = '';
  let itemEndsAt = 0;
  await eachPaced(lines, (line, index) => {
    const { row, ref, label } = line;
    const role = roles.of(line, index);
    const above = rows.at(-1);
    const ownSection = role === 'total' ? '' : table.text(row, 'section');
    if (ownSection && ownSection !== section) {
      if (section) outline.end();
      section = ownSection;
    }
    if (role === 'item') {
      const item = readItem(table, line, outline, section);
      rows.push({
        source: row,
        item,
        prices: prices.map((columns) => readPrice(table, row, columns, item)),
      });
      itemEndsAt = row.number;
    } else if (role === 'text' && runsOn(line, above, itemEndsAt)) {
      above.item.description = table.checked(
        row,
        'description',
        `${above.item.description} ${label}`,
      );
      itemEndsAt = row.number;
    } else {
      if (role !== 'text' || !label) findings.skip(table.place(row), SKIPPED[role]);
      if (label && (role === 'text' || role === 'sectionTotal'))
        outline.addText({ row: row.number, ref, text: label });
    }
  });
  outline.end();

  const wrong = roles.wrongTotal();
  if (wrong)
    findings.note(
      `The file states a total of ${toAmount(wrong.worth)}, which is not the sum of its items`,
      table.place(wrong.row),
    );
  return rows;
}
