import { z } from 'zod';
import { blankable, decimalSchema, idField, pageQuerySchema, pageSchema } from './common';
import { recordRefSchema } from './recordRef';

/** A quotation is about to lapse once its last day is at most this far off. */
export const LAPSE_NOTICE_DAYS = 7;

/** The most pressing first. */
export const INBOX_KINDS = [
  'quotationLapsing',
  'calculationToCheck',
  'calculationReturned',
  'calculationOutOfDate',
  'variationToDecide',
  'packageToDecide',
  'billRowsToDecide',
  'costCodeOver',
  'openDefect',
] as const;
export type InboxKind = (typeof INBOX_KINDS)[number];

/** Something in a project that awaits somebody. */
export const inboxItemSchema = z.object({
  kind: z.enum(INBOX_KINDS),
  projectId: z.string(),
  projectCode: z.string(),
  /** Of the calculation, quotation, variation, package or photo; a cost code; or, for the bill, the project's. */
  id: z.string(),
  title: z.string(),
  /** Where it is dealt with. */
  record: recordRefSchema,
  /** The checker who was asked, or the author to whom a revision was returned. */
  assigneeId: z.string().optional(),
  /** Who saved a revision that is to be checked. */
  authorId: z.string().optional(),
  /** Who asked for a check or returned a revision, and what they said. */
  byName: z.string().optional(),
  remark: z.string().optional(),
  /** How many of a bill's rows, or of a package's quotations, are undecided. */
  count: z.int().optional(),
  /** What the rows or the variation come to, or how far a cost code is over. */
  amount: decimalSchema.optional(),
  validUntil: z.iso.date().optional(),
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

const NOTICE_MESSAGE = 'noticeDays must be a whole number from 0 to 365.';

export const inboxQuerySchema = pageQuerySchema.extend({
  projectId: blankable(idField('projectId')),
  /** How many days before its last a quotation is listed as about to lapse. */
  noticeDays: z.coerce
    .number(NOTICE_MESSAGE)
    .int(NOTICE_MESSAGE)
    .min(0, NOTICE_MESSAGE)
    .max(365, NOTICE_MESSAGE)
    .default(LAPSE_NOTICE_DAYS),
  /** The `digest` of a list that the caller holds. If the reply has the same, it lists nothing. */
  unless: blankable(z.string('unless must be given once.')),
});
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

export const inboxPageSchema = pageSchema(inboxItemSchema).extend({
  /** Changes whenever the list may have. */
  digest: z.string(),
  /** By project, how far its log had got. */
  positions: z.record(z.string(), z.int()),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;
