import Big from 'big.js';
import type { CellObject } from 'write-excel-file/node';

/** In points. Excel allows no taller row. */
const LINE_HEIGHT = 13;
const TALLEST_ROW = 409;

/** A spreadsheet turns any digit after these into a zero. */
const MOST_DIGITS = 15;

type Style = Omit<CellObject, 'value' | 'type' | 'formula'>;

const TOP = { alignVertical: 'top' } as const;
export const BOLD = { fontWeight: 'bold' } as const;
/** Keeps text clear of a figure in the column before it. */
export const INDENTED = { align: 'left', indent: 1 } as const;

/** The text format keeps `=…` from becoming a formula, and `0010` a number, if it is retyped. */
export function text(value: string | null, style?: Style): CellObject | null {
  // Older versions of Excel show a longer cell in that format as ####.
  const format = value && value.length <= 255 ? '@' : undefined;
  return value ? { value, type: String, format, ...TOP, ...style } : null;
}

export const title = (value: string) =>
  text(value, { ...BOLD, fontSize: 16, height: 2 * LINE_HEIGHT });

/** A little more than a line takes up, in digits, to allow for where its words break. */
function widthOf(line: string) {
  const count = (letters: RegExp) => line.match(letters)?.length ?? 0;
  return line.length + 0.35 * count(/\p{Lu}/gu) + count(/[\u2e80-\ud7af\uff00-\uff60]/g);
}

/** LibreOffice and the previews in mail programs do not fit a row to its text, so this does. */
export function wrapped(value: string | null, columnWidth: number, style?: Style) {
  const lines = (value ?? '')
    .split('\n')
    .reduce((sum, line) => sum + (Math.ceil(widthOf(line) / columnWidth) || 1), 0);
  const height = lines > 1 ? Math.min(lines * LINE_HEIGHT, TALLEST_ROW) : undefined;
  return text(value, { wrap: true, height, ...style });
}

const placesOf = (decimal: string) => decimal.replace(/^-?\d+/, '').replace(/\d/g, '0');

export function number(decimal: string, style?: Style): CellObject | null {
  if (Big(decimal).c.length > MOST_DIGITS) return text(decimal, { align: 'right', ...style });
  const format = `#,##0${placesOf(decimal)}`;
  return { value: Number(decimal), type: Number, format, ...TOP, ...style };
}

export function percentage(percent: string) {
  return number(Big(percent).div(100).toFixed(), { format: `0${placesOf(percent)}%` });
}

/** The writer counts days in UTC, which is also how `Date` reads a calendar date. */
export function day(date: string): CellObject {
  return { value: new Date(date), type: Date, format: 'd mmm yyyy', ...TOP };
}
