import { z } from 'zod';
import { blankable } from './common';

/**
 * On a reply about a project: how far the project's log had got, as a page's `position` tells it.
 * Of two copies of a record, keep the one with the higher position, and the feed's if they tie.
 */
export const POSITION_HEADER = 'Quoin-Position';

export const DEFAULT_CHANGES_BYTES = 2_000_000;
export const MAX_CHANGES_BYTES = 8_000_000;

const BYTES_MESSAGE = `maxBytes must be a whole number from 1 to ${MAX_CHANGES_BYTES}.`;

export const changesQuerySchema = z.object({
  /** The `cursor` of the page before. Left out, the feed starts with the whole project. */
  after: blankable(z.string('after must be given once.')),
  /** A page holds this much JSON, or one record that is longer. Ask for less on a weak link. */
  maxBytes: z.coerce
    .number(BYTES_MESSAGE)
    .int(BYTES_MESSAGE)
    .min(1, BYTES_MESSAGE)
    .max(MAX_CHANGES_BYTES, BYTES_MESSAGE)
    .default(DEFAULT_CHANGES_BYTES),
});
export type ChangesQuery = z.infer<typeof changesQuerySchema>;

export const changeSchema = z.object({
  /** A kind of record. One that the reader does not know is to be passed over. */
  type: z.string(),
  id: z.string(),
  /** The record as it is now, in its kind's schema, or null if it is gone. */
  record: z.unknown(),
  /** Sorts the records of a kind whose fields do not tell their order, lowest first. */
  order: z.number().optional(),
});
export type Change = z.infer<typeof changeSchema>;

export const changesPageSchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.string(),
  more: z.boolean(),
  /** How many records are still to come after this page. */
  remaining: z.int(),
  /** Their types. */
  toCome: z.array(z.string()),
  /** How many writes the project's log held when these records were read. */
  position: z.int(),
});
export type ChangesPage = z.infer<typeof changesPageSchema>;
