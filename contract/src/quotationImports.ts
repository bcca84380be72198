import { z } from 'zod';
import { decimalSchema, idField, textField } from './common';
import { importOptionsSchema, importReportSchema } from './imports';
import { adjustmentSchema, packageNameField } from './quotations';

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
      adjustments: z.array(adjustmentSchema),
      /** The refs of its lines whose amount is not quantity × rate. */
      flaggedRefs: z.array(z.string()),
      /** At the bill's quantities, with the adjustments. */
      total: decimalSchema,
      /** At the file's quantities. */
      fileTotal: decimalSchema,
      /** What the file gives as its total, before tax. */
      statedTotal: decimalSchema.nullable(),
      revises: z.boolean(),
    }),
  ),
  firstRows: z.array(
    fileRowSchema.extend({
      unit: z.string(),
      quantity: decimalSchema.nullable(),
      /** In the order of `suppliers`. */
      rates: z.array(decimalSchema.nullable()),
      amounts: z.array(decimalSchema.nullable()),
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
  /** Options and alternates, which are kept apart and are in no total. */
  alternates: z.array(fileRowSchema.extend({ alternate: z.string() })),
  /** Priced rows that the bill lacks. */
  unmatched: z.array(fileRowSchema),
});
export type QuotationImportReport = z.infer<typeof quotationImportReportSchema>;
