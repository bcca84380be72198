/** A format that bears on what a number means. A `code` may show zeros, as in 0010. */
export type NumberFormat =
  | { kind: 'date' | 'code' | 'percent' | 'hours'; pattern: string }
  | { kind: 'money'; sign: string };

export interface FormattedNumber {
  value: number;
  format: NumberFormat;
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
  /** The columns whose cells are struck through. */
  struck?: number[];
  /** Whether it had cells past the last column that is read. */
  isCut?: boolean;
}

export interface Sheet {
  name: string | null;
  /** Only the rows that hold something. */
  rows: Row[];
  hiddenRows?: number[];
  /** Rows with bytes that stand for no character. */
  garbledRows?: number[];
}

export interface SheetsOfFile {
  sheets: Sheet[];
  /** Every sheet of a workbook, read or not. */
  names: string[];
  /** The encoding of a CSV file that is not Unicode, which its bytes can only suggest. */
  codePage?: string;
  /** What the user should know of how this kind of file is read. */
  note?: string;
}
