import { z } from 'zod';
import {
  blankable,
  decimalSchema,
  idField,
  pageQuerySchema,
  textField,
  timeSchema,
} from './common';
import { baseVersionField, correctionSchema, reviewSchema } from './decisions';
import { importOptionsSchema, importReportSchema } from './imports';
import { parseJson } from './parseJson';

export const MAX_ACCEPTED_ROWS = 10_000;

export const BOQ_STATUSES = ['imported', 'accepted', 'rejected'] as const;
const boqStatusSchema = z.enum(BOQ_STATUSES, 'status must be imported, accepted or rejected.');
export type BoqStatus = z.infer<typeof boqStatusSchema>;

/** What a bill says of one piece of work. */
export const boqItemSchema = z.object({
  /** Unique among the project's bills. */
  ref: z.string(),
  section: z.string().nullable(),
  description: z.string(),
  kind: z.enum(['measured', 'lumpSum', 'rateOnly', 'included']),
  quantity: decimalSchema.nullable(),
  unit: z.string(),
  rate: decimalSchema.nullable(),
  /** The file's own amount. */
  amount: decimalSchema.nullable(),
  flag: z.enum(['unpriced', 'amountDiffers']).nullable(),
  /** Quantity × rate, where the amount differs from it. */
  expectedAmount: decimalSchema.nullable(),
});
export type BoqItem = z.infer<typeof boqItemSchema>;

export const boqRowSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  billId: z.string(),
  ...boqItemSchema.shape,
  status: boqStatusSchema,
  ...reviewSchema.shape,
  version: z.int(),
  /** Only a 409's `current` can hold a row that has left its bill. */
  removed: z.boolean(),
});
export type BoqRow = z.infer<typeof boqRowSchema>;

export const boqQuerySchema = pageQuerySchema.extend({
  status: blankable(boqStatusSchema),
  billId: idField('billId').optional(),
  section: textField('The section', { max: 10_000 }).optional(),
  /** Rows with this ref come first, then those with this phrase, then those with its words. */
  q: textField('The search', { min: 0, max: 200 }).optional(),
  /** A summary's `asOf`: leaves only the rows decided or reopened since then. */
  changedSince: z.iso.datetime('changedSince must be an ISO 8601 time in UTC.').optional(),
});
export type BoqQuery = z.infer<typeof boqQuerySchema>;

const ROWS_MESSAGE = `rows must list 1–${MAX_ACCEPTED_ROWS} rows, each as {id, baseVersion}.`;

export const acceptanceSchema = z.object({
  rows: z
    .array(
      z.object({ id: idField('A row id'), baseVersion: baseVersionField }, ROWS_MESSAGE),
      ROWS_MESSAGE,
    )
    .min(1, ROWS_MESSAGE)
    .max(MAX_ACCEPTED_ROWS, ROWS_MESSAGE)
    .refine(
      (rows) => new Set(rows.map(({ id }) => id)).size === rows.length,
      'rows must list each row once.',
    ),
});
export type Acceptance = z.infer<typeof acceptanceSchema>;

const tallySchema = z.object({ count: z.int(), amount: decimalSchema });

const talliesSchema = z.object({
  all: tallySchema,
  imported: tallySchema,
  accepted: tallySchema,
  rejected: tallySchema,
  flagged: tallySchema,
});
export type BoqTallies = z.infer<typeof talliesSchema>;

export const boqSummarySchema = z.object({
  /** Rises when a bill is imported, withdrawn or restored. Until then, only decisions change. */
  edition: z.int(),
  /** What to send as `changedSince` next time, to miss no decision. */
  asOf: timeSchema,
  bills: z.array(z.object({ id: z.string(), name: z.string() })),
  tallies: talliesSchema,
});
export type BoqSummary = z.infer<typeof boqSummarySchema>;

export const billSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  name: z.string(),
  importedByName: z.string(),
  importedAt: timeSchema,
  tallies: talliesSchema,
  withdrawal: correctionSchema.nullable(),
});
export type Bill = z.infer<typeof billSchema>;

export const billNameField = textField('The bill’s name', { max: 255 });

export const billChangeSchema = z.object({ name: billNameField });

/** What an enquiry says besides the bill's rows. */
export const enquirySchema = z.object({
  /** Left out, the whole bill is asked for. */
  section: blankable(boqQuerySchema.shape.section.unwrap()),
  returnBy: blankable(z.iso.date('The return date must be a date such as 2027-03-31.')),
  notes: blankable(textField('Notes', { min: 0, max: 1000 })),
});
export type Enquiry = z.infer<typeof enquirySchema>;

const KEEP_MESSAGE = 'keepRates must be a JSON list of refs, such as ["K"].';

export const billImportSchema = importOptionsSchema.extend({
  name: textField('The bill’s name', { min: 0, max: 255 }).optional(),
  /** Reworded rows that are still the same work, by their refs before the import. */
  keepRates: blankable(z.preprocess(parseJson, z.array(z.string(KEEP_MESSAGE), KEEP_MESSAGE))),
});

/** What a new bill, or a new issue of one, does to the project. */
export const billEffectSchema = z.object({
  /** Null in a dry run of a new bill. */
  billId: z.string().nullable(),
  name: z.string(),
  replaces: z.boolean(),
  changes: z.object({
    added: z.int(),
    changed: z.int(),
    unchanged: z.int(),
    removed: z.int(),
    /** Decided rows among the changed and the removed. */
    decisionsUndone: z.int(),
  }),
  /** The packages that price a changed or removed row. */
  affectedPackages: z.array(z.object({ name: z.string(), isAwarded: z.boolean() })),
  /** Quoted rows with a new unit or description. Each is not priced unless it keeps its rates. */
  reworked: z.array(
    z.object({
      before: boqItemSchema,
      after: boqItemSchema,
      canKeepRates: z.boolean(),
      keepsRates: z.boolean(),
    }),
  ),
  /** Other bills that hold much of the same work, which the import would count twice. */
  overlaps: z.array(
    z.object({ billId: z.string(), name: z.string(), rows: z.int(), amount: decimalSchema }),
  ),
  /** In a dry run, why the import would be refused until a row's rates are kept. */
  obstacle: z.string().nullable(),
  firstRows: z.array(boqItemSchema),
  /** The first rows that differ from the bill being replaced. */
  differences: z.array(
    z.object({ before: boqItemSchema.nullable(), after: boqItemSchema.nullable() }),
  ),
});
export type BillEffect = z.infer<typeof billEffectSchema>;

export const billImportReportSchema = importReportSchema.extend(billEffectSchema.shape);
export type BillImportReport = z.infer<typeof billImportReportSchema>;
