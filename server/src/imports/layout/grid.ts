import type { ImportField } from '@quoin/contract/imports';

import type { Cell, Row, Sheet } from '../files/sheet';
import type { Meanings } from './headings';

export interface Column {
  index: number;
  /** Its heading, from both rows where the header has two. Empty where it has none. */
  heading: string;
  /** Its heading's cells, from the top. */
  parts: string[];
  /** The bidder whose name stands over it. */
  owner?: string;
  /** A name that no other column of the table has. */
  label: string;
  meanings: Meanings;
  /** Where it stands for the sum of several columns, those. */
  addends?: Column[];
  /** Its cells in the grid's sample rows, empty ones too. */
  sample: Cell[];
  /** The rough number in each of those cells. */
  figures: (number | undefined)[];
}

/** A sheet whose header has been found. */
export interface Grid {
  sheet: Sheet;
  /** Row 0, with no cells, where the table has none. */
  header: Row;
  /** The rows over the header. */
  titles: Row[];
  columns: Column[];
  /** Columns that hold only a part of a price, and are read only if the user chooses them. */
  parts: Column[];
  body: Row[];
}

/** Where a table starts, for a question about its columns. */
export function topOf({ sheet, header, body }: Grid) {
  return { sheet: sheet.name, row: header.number || body[0]?.number };
}

/** The columns whose headings could mean any of these fields. */
export function columnsFor({ columns }: Grid, ...fields: ImportField[]): Column[] {
  return columns.filter(({ meanings }) => fields.some((field) => meanings[field]));
}

export const isUnknown = ({ meanings }: Column) => Object.keys(meanings).length === 0;

/** A for 0, AB for 27. */
export function columnLetter(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetter(Math.floor(index / 26) - 1) + last;
}
