import type { Estimate } from '@quoin/contract/estimates';
import type { Project } from '@quoin/contract/projects';
import { padRate } from '@quoin/contract/rates';
import Big from 'big.js';
import { printedPageHeaderFooter } from 'write-excel-file/features';
import writeExcelFile, { type CellObject, type Row } from 'write-excel-file/node';
import { COLOURS } from '../../pdf/style';
import { printSetup } from './printSetup';

const SHEET = 'Estimate';

/** In digits. */
const DESCRIPTION_WIDTH = 60;
const NOTE_WIDTH = 30;

/** In points. Excel allows no taller row. */
const LINE_HEIGHT = 13;
const TALLEST_ROW = 409;

/** A spreadsheet turns any digit after these into a zero. */
const MOST_DIGITS = 15;

type Style = Omit<CellObject, 'value' | 'type' | 'formula'>;

const TOP = { alignVertical: 'top' } as const;
const BOLD = { fontWeight: 'bold' } as const;
/** Keeps text clear of a figure in the column before it. */
const INDENTED = { align: 'left', indent: 1 } as const;

/** The text format keeps `=…` from becoming a formula, and `0010` a number, if it is retyped. */
function text(value: string | null, style?: Style): CellObject | null {
  // Older versions of Excel show a longer cell in that format as ####.
  const format = value && value.length <= 255 ? '@' : undefined;
  return value ? { value, type: String, format, ...TOP, ...style } : null;
}

/** A little more than a line takes up, in digits, to allow for where its words break. */
function widthOf(line: string) {
  const count = (letters: RegExp) => line.match(letters)?.length ?? 0;
  return line.length + 0.35 * count(/\p{Lu}/gu) + count(/[\u2e80-\ud7af\uff00-\uff60]/g);
}

/** LibreOffice and the previews in mail programs do not fit a row to its text, so this does. */
function wrapped(value: string | null, columnWidth: number, style?: Style) {
  const lines = (value ?? '')
    .split('\n')
    .reduce((sum, line) => sum + (Math.ceil(widthOf(line) / columnWidth) || 1), 0);
  const height = lines > 1 ? Math.min(lines * LINE_HEIGHT, TALLEST_ROW) : undefined;
  return text(value, { wrap: true, height, ...style });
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

export function writeWorkbook({
  estimate,
  project,
}: {
  estimate: Estimate;
  project: Project;
}): Promise<Uint8Array> {
  const { code, name, currency } = project;
  const columns = [
    { title: 'Code', width: 16, align: 'left' },
    { title: 'Description', width: DESCRIPTION_WIDTH, align: 'left' },
    { title: 'Quantity', width: 16, align: 'right' },
    { title: 'Unit', width: 10, ...INDENTED },
    { title: 'Rate', width: 18, align: 'right' },
    { title: 'Amount', width: 22, align: 'right' },
    { title: 'Rate date', width: 13, align: 'right' },
    { title: 'Note', width: NOTE_WIDTH, ...INDENTED },
  ] as const;
  const saved = `Version ${estimate.serverVersion}, saved by ${estimate.updatedByName}`;
  const head: Row[] = [
    [text(estimate.name, { ...BOLD, fontSize: 16, height: 2 * LINE_HEIGHT })],
    [text(`${code} · ${name} · ${saved} · Amounts in ${currency}`)],
    [],
    columns.map(({ title, width, ...style }) =>
      text(title, { ...BOLD, ...style, backgroundColor: COLOURS.band }),
    ),
  ];
  const rows: Row[] = [
    ...head,
    ...estimate.lines.map((line) => [
      text(line.code),
      wrapped(line.description, DESCRIPTION_WIDTH),
      number(line.quantity),
      text(line.unit, INDENTED),
      number(padRate(line.rate, currency)),
      number(line.lineTotal),
      day(line.rateDate),
      wrapped(line.note, NOTE_WIDTH, INDENTED),
    ]),
    [],
    sumRow('Subtotal', estimate.subtotal),
    ...estimate.markups.map(({ label, amount, percent }) => sumRow(label, amount, percent)),
    sumRow('Total', estimate.total),
  ];
  return writeExcelFile(
    rows,
    {
      sheet: SHEET,
      columns: columns.map(({ width }) => ({ width })),
      orientation: 'landscape',
      stickyRowsCount: head.length,
      printedPageFooter: { right: 'Page &P of &N' },
    },
    {
      fontFamily: 'Arial',
      fontSize: 10,
      features: [printedPageHeaderFooter, printSetup(SHEET, head.length)],
    },
  ).toBuffer();
}
