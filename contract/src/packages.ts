import { z } from 'zod';
import { boqItemSchema } from './boq';
import { costCodeField } from './budget';
import { blankable, decimalSchema, idField, textField, timeSchema } from './common';
import { amountField } from './decimals';
import { baseVersionField, REASON_LENGTH } from './decisions';
import { alternateNameField, quotationSchema, quotationSummarySchema } from './quotations';

/** A quotation is recommended only while less than this share of it is unsettled. */
export const UNSETTLED_LIMIT_PERCENT = 5;

export const MAX_PACKAGE_QUOTATIONS = 100;

const packageLineSchema = z.object({
  id: z.string(),
  boqRef: z.string(),
  ...boqItemSchema.pick({ section: true, description: true, unit: true, quantity: true }).shape,
  /** How a rate becomes an amount: times the quantity, counted once, or not at all. */
  basis: z.enum(['quantity', 'lumpSum', 'rateOnly']),
  billRate: decimalSchema.nullable(),
  billAmount: decimalSchema.nullable(),
  /** The name of the alternate that it is part of. */
  alternate: z.string().nullable(),
});
export type PackageLine = z.infer<typeof packageLineSchema>;

function linesSchema<Line extends z.ZodType>(line: Line) {
  return z.object({
    /** The lines that are counted. */
    lines: z.array(line),
    /** The lines of the alternates that are left out. */
    alternateLines: z.array(line),
  });
}

export const packageLinesSchema = linesSchema(packageLineSchema);
export type PackageLines = z.infer<typeof packageLinesSchema>;

const comparedLinesSchema = linesSchema(
  packageLineSchema.extend({
    /** The rate that stands in for a supplier who left this line out. */
    levellingRate: decimalSchema,
    lowestQuotationIds: z.array(z.string()),
  }),
);
export type ComparedLines = z.infer<typeof comparedLinesSchema>;

/** Where the two leading quotations differ. Each figure is the rival's less the leader's. */
const contestSchema = z.object({
  leaderId: z.string(),
  rivalId: z.string(),
  /** The lines that differ most, levelled. With the next two they add up to `difference`. */
  lines: z.array(
    z.object({ boqRef: z.string(), description: z.string(), difference: decimalSchema }),
  ),
  adjustments: decimalSchema,
  otherLines: decimalSchema,
  difference: decimalSchema,
});
export type Contest = z.infer<typeof contestSchema>;

/** What levelling makes of a package. */
const packageFiguresSchema = z.object({
  /** The sound quotation with the lowest levelled total. */
  recommendedQuotationId: z.string().nullable(),
  contest: contestSchema.nullable(),
  lineCount: z.int(),
  alternates: z.array(z.object({ name: z.string(), isTaken: z.boolean(), lineCount: z.int() })),
  /** Changes whenever its lines do. */
  linesDigest: z.string(),
  /** Changes whenever its lines, their levelling rates or their lowest marks do. */
  marksDigest: z.string(),
});
export type PackageFigures = z.infer<typeof packageFiguresSchema>;

export const awardSchema = z.object({
  id: z.string(),
  quotationId: z.string(),
  supplierName: z.string(),
  /** As it was accepted. It never changes. */
  total: decimalSchema,
  reason: z.string().nullable(),
  recommendedQuotationId: z.string().nullable(),
  decidedByName: z.string(),
  decidedAt: timeSchema,
  /** The same prices on the bill as it is now, where that comes to another figure. */
  remeasuredTotal: decimalSchema.nullable(),
  reopenedAt: timeSchema.nullable(),
});
export type Award = z.infer<typeof awardSchema>;

/** A package without its lines and rates. Once it is awarded, its figures stay as they stood. */
export const packageSummarySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  name: z.string(),
  version: z.int(),
  /** A sentence on what raised the version last. */
  lastChange: z.string(),
  /** A withdrawn package is in no list. */
  status: z.enum(['open', 'awarded', 'withdrawn']),
  costCode: z.string().nullable(),
  award: awardSchema.nullable(),
  /** The open purchase order for the accepted quotation. */
  liveOrderId: z.string().nullable(),
  ...packageFiguresSchema.shape,
  /** From the lowest levelled total up. */
  quotations: z.array(quotationSummarySchema),
});
export type PackageSummary = z.infer<typeof packageSummarySchema>;

export const packageSchema = packageSummarySchema.extend({
  ...comparedLinesSchema.shape,
  quotations: z.array(quotationSchema),
});
export type Package = z.infer<typeof packageSchema>;

export const packageChangeSchema = z.object({
  name: textField('Package name', { max: 200 }).optional(),
  /** Null or blank takes the code away. */
  costCode: z
    .preprocess((code) => (code === '' ? null : code), costCodeField.nullable())
    .optional(),
});
export type PackageChange = z.infer<typeof packageChangeSchema>;

export const allowanceField = amountField('The allowance');
export const settlementNoteField = textField('The note', REASON_LENGTH);

const settledLine = { lineId: idField('lineId'), baseVersion: baseVersionField };

export const lineSettlementSchema = z.discriminatedUnion(
  'isSettled',
  [
    z.object({
      ...settledLine,
      isSettled: z.literal(true),
      /** Left out, the line is confirmed as it stands. */
      allowance: blankable(allowanceField),
      note: settlementNoteField,
    }),
    z.object({ ...settledLine, isSettled: z.literal(false) }),
  ],
  'isSettled must be true or false.',
);
export type LineSettlement = z.infer<typeof lineSettlementSchema>;

export const alternateChoiceSchema = z.object({
  name: alternateNameField,
  isTaken: z.boolean('isTaken must be true or false.'),
  baseVersion: baseVersionField,
});
export type AlternateChoice = z.infer<typeof alternateChoiceSchema>;
