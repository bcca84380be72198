import { MAX_IMPORT_BYTES } from '@quoin/contract/imports';

export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  bytes: MAX_IMPORT_BYTES,
  unpackedBytes: 600 * MEGABYTE,
  rows: 600_000,
  columns: 500,
  cells: 6_500_000,
  sheets: 500,
  characters: 120_000_000,
  /** Items of one bill or tabulation. */
  billRows: 100_000,
  /** In all the rows of a bill or tabulation as stored, where each repeats its headings. */
  billCharacters: 40_000_000,
} as const;

/** The most characters of each text field. */
export const TEXT_LIMITS = {
  code: 100,
  ref: 100,
  unit: 100,
  category: 300,
  section: 1000,
  description: 10_000,
} as const;

/** How many of a file's first rows its report shows. */
export const PREVIEW_ROWS = 20;

/** How many of the rows counted its report lists, for the user to leave any out. */
export const COUNTED_ROWS_LISTED = 1000;
