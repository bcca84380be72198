import { z } from 'zod';
import { boqItemSchema } from './boq';
import { blankable, decimalSchema, idField, textField, timeSchema } from './common';
import { rateField } from './decimals';
import { reviewSchema } from './decisions';
import { importOptionsSchema, importReportSchema } from './imports';

export const OTHER_ACCEPTED_REASON = 'Other quotation accepted';

export const MAX_QUOTATION_LINES = 20_000;

export const quotationSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  packageId: z.string(),
  packageName: z.string(),
  supplierName: z.string(),
  status: z.enum(['received', 'accepted', 'rejected']),
  ...reviewSchema.shape,
  /** When its latest prices came in. */
  receivedAt: timeSchema,
  /** The lines that it prices. `amount` is null for one that is not summed. */
  lines: z.array(
    z.object({ boqRef: z.string(), rate: decimalSchema, amount: decimalSchema.nullable() }),
  ),
  missingRefs: z.array(z.string()),
  total: decimalSchema,
  /** What levelling adds to the total for the missing lines. */
  allowance: decimalSchema,
  levelledTotal: decimalSchema,
  /** 1 is the lowest levelled total. Equals share a rank. */
  rank: z.int(),
  /** The levelled total less the package's lowest. */
  aboveLowest: decimalSchema,
});
export type Quotation = z.infer<typeof quotationSchema>;

const packageLineSchema = z.object({
  boqRef: z.string(),
  ...boqItemSchema.pick({ section: true, description: true, unit: true, quantity: true }).shape,
  /** How a rate becomes an amount: times the quantity, counted once, or not at all. */
  basis: z.enum(['quantity', 'lumpSum', 'rateOnly']),
  billRate: decimalSchema.nullable(),
  /** The rate that stands in for a supplier who left this line out. */
  levellingRate: decimalSchema,
  lowestQuotationIds: z.array(z.string()),
});
export type PackageLine = z.infer<typeof packageLineSchema>;

export const packageSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  name: z.string(),
  version: z.int(),
  /** A sentence on what raised the version last. */
  lastChange: z.string(),
  /** A withdrawn package is in no list. */
  status: z.enum(['open', 'awarded', 'withdrawn']),
  /** The open purchase order for the accepted quotation. */
  liveOrderId: z.string().nullable(),
  lines: z.array(packageLineSchema),
  /** By rank. */
  quotations: z.array(quotationSchema),
});
export type Package = z.infer<typeof packageSchema>;

const packageNameField = textField('Package name', { max: 200 });
export const supplierNameField = textField('Supplier name', { max: 200 });

const LINES_MESSAGE = `lines must list 1–${MAX_QUOTATION_LINES} lines, each as {boqRef, rate}.`;

const quotedLineSchema = z.object(
  {
    boqRef: textField('A line’s ref', { max: 200 }),
    /** Blank is "not priced". */
    rate: blankable(rateField('Rate', 'any')),
  },
  LINES_MESSAGE,
);

export const newQuotationSchema = z.object({
  packageName: packageNameField,
  supplierName: supplierNameField,
  lines: z
    .array(quotedLineSchema, LINES_MESSAGE)
    .min(1, LINES_MESSAGE)
    .max(MAX_QUOTATION_LINES, LINES_MESSAGE),
});
export type NewQuotation = z.infer<typeof newQuotationSchema>;

/** As `bill`, imports the file's own rows as a new bill, named after the package. */
export const NEW_BILL = 'new';

export const quotationImportSchema = importOptionsSchema.extend({
  packageName: packageNameField,
  /** For one supplier's priced bill. */
  supplierName: textField('Supplier name', { min: 0, max: 200 }).optional(),
  /** The bill that the file prices. Left blank, it is the one that fits best. */
  bill: z
    .union(
      [z.literal(['', NEW_BILL]), idField('bill')],
      `bill must be a bill’s id or "${NEW_BILL}".`,
    )
    .optional(),
  /** Leaves out priced rows that the bill lacks, which otherwise refuse the file. */
  skipUnmatched: z.stringbool('skipUnmatched must be true or false.').optional(),
});
export type QuotationImport = z.infer<typeof quotationImportSchema>;

const fileRowSchema = z.object({
  sheet: z.string().nullable(),
  row: z.int(),
  ref: z.string(),
  description: z.string(),
});

export const quotationImportReportSchema = importReportSchema.extend({
  /** Null in a dry run of a new package. */
  packageId: z.string().nullable(),
  /** Null where the file prices rows of several bills. */
  billName: z.string().nullable(),
  createsBill: z.boolean(),
  /** Every column that could be a supplier's rates. */
  candidates: z.array(
    z.object({
      column: z.string(),
      name: z.string().nullable(),
      isEstimate: z.boolean(),
      chosen: z.boolean(),
    }),
  ),
  suppliers: z.array(
    z.object({
      name: z.string(),
      pricedRows: z.int(),
      /** At the bill's quantities. */
      total: decimalSchema,
      /** At the file's quantities. */
      fileTotal: decimalSchema,
      revises: z.boolean(),
    }),
  ),
  firstRows: z.array(
    fileRowSchema.extend({
      unit: z.string(),
      quantity: decimalSchema.nullable(),
      /** In the order of `suppliers`. */
      rates: z.array(decimalSchema.nullable()),
    }),
  ),
  /** Rows that match the bill but do not say the same. */
  differing: z.array(
    fileRowSchema.extend({
      boqRef: z.string(),
      differences: z.array(
        z.object({
          field: z.enum(['ref', 'description', 'unit', 'quantity']),
          file: z.string().nullable(),
          bill: z.string().nullable(),
        }),
      ),
    }),
  ),
  /** Priced rows that the bill lacks. */
  unmatched: z.array(fileRowSchema),
});
export type QuotationImportReport = z.infer<typeof quotationImportReportSchema>;
