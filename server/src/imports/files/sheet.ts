import { tooLarge } from '../../http/errors';
import { IMPORT_LIMITS } from '../limits';

/** A number whose format matters: it may be a date, or a code with zeros such as 0010. */
export interface FormattedNumber {
  value: number;
  format: { pattern: string; isDate: boolean };
}

/** Text is trimmed and never empty. An error is its text, such as #REF!, as in a CSV file. */
export type Cell = string | number | FormattedNumber | undefined;

/** Stands for a formula that was saved without its result. */
export const UNCALCULATED = '#FORMULA!';

export interface Row {
  number: number;
  cells: Cell[];
  /** In a CSV file, how many fields the line has, empty ones too. */
  fields?: number;
}

export interface Sheet {
  name: string | null;
  /** Only the rows that hold something. */
  rows: Row[];
  hiddenRows?: number[];
  /** Rows with bytes that stand for no character. */
  garbledRows?: number[];
  /** The encoding of a CSV file that is not Unicode, which its bytes can only suggest. */
  codePage?: string;
}

export interface SheetsOfFile {
  sheets: Sheet[];
  /** Every sheet of a workbook, read or not. */
  names: string[];
}

function pastLimit(limit: number, things: string) {
  return tooLarge(
    `The file has more than ${limit.toLocaleString('en')} ${things}. Split it, or remove what is not needed.`,
  );
}

/** Gives a function to call with each row of a file, which stops the reading at a limit. */
export function rowCounter(): (width: number) => void {
  let rows = 0;
  let cells = 0;
  return (width) => {
    if (width > IMPORT_LIMITS.columns) throw pastLimit(IMPORT_LIMITS.columns, 'columns');
    if (++rows > IMPORT_LIMITS.rows) throw pastLimit(IMPORT_LIMITS.rows, 'rows');
    if ((cells += width) > IMPORT_LIMITS.cells) throw pastLimit(IMPORT_LIMITS.cells, 'cells');
  };
}

/** Most cells are plain words with single spaces, and are spared the work of tidying. */
const MAY_NEED_TIDYING = /^ | $| {2}|[^ -~¡-¬®-ɏ‐-‧€]/;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff\p{Surrogate}]/gu;

/** A cell's text on one line, without padding or characters that cannot be seen or stored. */
export function textCell(raw: string): string | undefined {
  if (!MAY_NEED_TIDYING.test(raw)) return raw || undefined;
  const text = raw
    .replace(INVISIBLE, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return text.normalize() || undefined;
}
