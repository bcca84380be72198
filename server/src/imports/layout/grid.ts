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
  /** Its cells in the grid's sample rows, empty ones too. */
  sample: Cell[];
  /** The rough number in each of those cells. */
  figures: (number | undefined)[];
}

/** A sheet whose header has been found. */
export interface Grid {
  sheet: Sheet;
  header: Row;
  /** The rows over the header. */
  titles: Row[];
  columns: Column[];
  body: Row[];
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
