import type { Row } from '../files/sheet';
import type { PriceColumns, Table } from './table';

/** A row of a bill at first sight: enough to tell items from headings and totals. */
export interface Line {
  table: Table;
  row: Row;
  ref: string;
  description: string;
  /** The description, or else the words that stand elsewhere in the row. */
  label: string;
  /** `work` is measured or marked as work; `sum` has only a sum of money; `text` has neither. */
  form: 'work' | 'sum' | 'text';
  /** In a table without units, a quantity and a rate stand for one. */
  hasUnit: boolean;
  /** In metres, tonnes, hours or the like. */
  isMeasured: boolean;
  /** One sum of money, or a percentage, and not so many units at a rate. */
  isOneSum: boolean;
  saysTotal: boolean;
  /** Roughly what the row comes to, for each party. */
  worths: number[];
  /** How far rounding may have moved those. */
  rounding: number;
  /** How many units each party's rate is for, where any is for more than one. */
  unitsPerRate?: number[];
  /** Each party's percentage, where any gives one in place of money. */
  percents?: number[];
  /** A percentage that the row shows anywhere. */
  share?: number;
  /** It has a rate and no amount, in a table of amounts. */
  lacksAmount: boolean;
  hasWordsForAmount: boolean;
  /** An error stands where its only figure should. */
  isBroken: boolean;
  /** Any words in its last cell. */
  remarks: string;
  isStruck: boolean;
  isHidden: boolean;
  isFarOff: boolean;
}

/** A table's lines, and the columns of each party whose worths they have. */
export interface PricedTable {
  table: Table;
  prices: PriceColumns[];
  lines: Line[];
}

export const hasMoney = ({ worths, percents, isBroken }: Line) =>
  worths.some(Boolean) || !!percents || isBroken;
