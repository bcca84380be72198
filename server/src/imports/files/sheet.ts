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
