import type { Estimate } from '@quoin/contract/estimates';
import type { Project } from '@quoin/contract/projects';
import { padRate } from '@quoin/contract/rates';
import Big from 'big.js';
import writeExcelFile, { type CellObject, type Row } from 'write-excel-file/node';
import { COLOURS } from '../../pdf/style';

/** A spreadsheet turns any digit after these into a zero. */
const MOST_DIGITS = 15;

type Style = Omit<CellObject, 'value' | 'type' | 'formula'>;

const TOP = { alignVertical: 'top' } as const;
const BOLD = { fontWeight: 'bold' } as const;

/** The text format keeps `=…` from becoming a formula, and `0010` a number, if it is retyped. */
function text(value: string | null, style?: Style): CellObject | null {
  // Older versions of Excel show a longer cell in that format as ####.
  const format = value && value.length <= 255 ? '@' : undefined;
  return value ? { value, type: String, format, ...TOP, ...style } : null;
}

const placesOf = (decimal: string) => decimal.replace(/^-?\d+/, '').replace(/\d/g, '0');

function number(decimal: string, style?: Style): CellObject | null {
  if (Big(decimal).c.length > MOST_DIGITS) return text(decimal, { align: 'right', ...style });
  const format = `#,##0${placesOf(decimal)}`;
  return { value: Number(decimal), type: Number, format, ...TOP, ...style };
}

function percentage(percent: string) {
  return number(Big(percent).div(100).toFixed(), { format: `0${placesOf(percent)}%` });
}

/** The writer counts days in UTC, which is also how `Date` reads a calendar date. */
function day(date: string): CellObject {
  return { value: new Date(date), type: Date, format: 'd mmm yyyy', ...TOP };
}

function sumRow(label: string, amount: string, percent?: string): Row {
  const style = percent ? undefined : BOLD;
  const rate = percent ? percentage(percent) : null;
  return [null, text(label, style), null, null, rate, number(amount, style)];
}

export function writeWorkbook(estimate: Estimate, { code, name, currency }: Project) {
  const columns = [
    { title: 'Code', width: 16, align: 'left' },
    { title: 'Description', width: 60, align: 'left' },
    { title: 'Quantity', width: 16, align: 'right' },
    { title: 'Unit', width: 8, align: 'left' },
    { title: 'Rate', width: 18, align: 'right' },
    { title: 'Amount', width: 22, align: 'right' },
    { title: 'Rate date', width: 13, align: 'right' },
    { title: 'Note', width: 36, align: 'left' },
  ] as const;
  const saved = `Version ${estimate.serverVersion}, saved by ${estimate.updatedByName}`;
  const head: Row[] = [
    [text(estimate.name, { ...BOLD, fontSize: 16 })],
    [text(`${code} · ${name} · ${saved} · Amounts in ${currency}`)],
    [],
    columns.map(({ title, align }) =>
      text(title, { ...BOLD, align, backgroundColor: COLOURS.band }),
    ),
  ];
  const rows: Row[] = [
    ...head,
    ...estimate.lines.map((line) => [
      text(line.code),
      text(line.description, { wrap: true }),
      number(line.quantity),
      text(line.unit),
      number(padRate(line.rate, currency)),
      number(line.lineTotal),
      day(line.rateDate),
      text(line.note, { wrap: true }),
    ]),
    [],
    sumRow('Subtotal', estimate.subtotal),
    ...estimate.markups.map(({ label, amount, percent }) => sumRow(label, amount, percent)),
    sumRow('Total', estimate.total),
  ];
  return writeExcelFile(rows, {
    sheet: 'Estimate',
    columns: columns.map(({ width }) => ({ width })),
    orientation: 'landscape',
    stickyRowsCount: head.length,
  }).toBuffer();
}
