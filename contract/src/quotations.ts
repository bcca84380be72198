import { z } from 'zod';
import { blankable, decimalSchema, textField, timeSchema } from './common';
import { amountField, decimalField } from './decimals';
import { reviewSchema } from './decisions';

export const OTHER_ACCEPTED_REASON = 'Other quotation accepted';

export const MAX_QUOTATION_LINES = 20_000;
export const MAX_ADJUSTMENTS = 50;
export const MAX_QUOTATION_DOCUMENT_BYTES = 25 * 1024 * 1024;

/** The types that a supplier's document can have, by how its name ends. */
export function documentTypeOf(name: string) {
  const ending = name.toLowerCase().replace(/\.jpeg$/, '.jpg');
  return (['pdf', 'xlsx', 'jpg'] as const).find((type) => ending.endsWith(`.${type}`));
}

/** A sum beside the measured work: preliminaries, delivery or, below 0, a discount. */
export const adjustmentSchema = z.object({ label: z.string(), amount: decimalSchema });
export type Adjustment = z.infer<typeof adjustmentSchema>;

/** What a supplier asks for one line. */
const priceSchema = z.object({
  boqRef: z.string(),
  rate: decimalSchema,
  /** Null for a line that is not summed. */
  amount: decimalSchema.nullable(),
  /** The supplier says that its other prices cover this line. A bare 0 does not say so. */
  isIncluded: z.literal(true).optional(),
  /** The amount is the supplier's own. Where it gave no rate, `rate` is worked out and rounded. */
  ownAmount: z.enum(['withRate', 'alone']).optional(),
  flag: z.literal('amountDiffers').optional(),
  /** Quantity × rate, on a flagged line. */
  expectedAmount: decimalSchema.optional(),
});
export type Price = z.infer<typeof priceSchema>;

/** An approver's word on a gap, a zero or a flagged line. */
const settlementSchema = z.object({
  boqRef: z.string(),
  /** Replaces what levelling would add for the line. Null confirms the line as it stands. */
  allowance: decimalSchema.nullable(),
  note: z.string(),
  byName: z.string(),
  at: timeSchema,
});
export type Settlement = z.infer<typeof settlementSchema>;

/** The long part of a quotation. */
export const quotationPricesSchema = z.object({
  /** The counted lines that it prices. */
  lines: z.array(priceSchema),
  /** Its prices for the alternates that are left out. */
  alternateLines: z.array(priceSchema),
  /** The counted lines that it does not price. */
  missingRefs: z.array(z.string()),
  /** The lines that the supplier says it leaves out. */
  excludedRefs: z.array(z.string()),
  settlements: z.array(settlementSchema),
});
export type QuotationPrices = z.infer<typeof quotationPricesSchema>;

export const DOUBTS = ['gap', 'zero', 'amountDiffers', 'farBelow'] as const;
export type Doubt = (typeof DOUBTS)[number];

const unsettledSchema = z.object({
  doubt: z.enum(DOUBTS),
  count: z.int(),
  /** The few that are worth most. */
  refs: z.array(z.string()),
  /** What these lines could add to the quoted total. */
  worth: decimalSchema,
  /** How many of them neither a supplier nor the bill puts a price on. */
  unvalued: z.int(),
});
export type Unsettled = z.infer<typeof unsettledSchema>;

/** What levelling makes of a quotation. */
const quotationFiguresSchema = z.object({
  /** Its lines and its adjustments: what an award of it comes to. */
  total: decimalSchema,
  /** What levelling adds to the total. */
  allowance: decimalSchema,
  levelledTotal: decimalSchema,
  /** 1 is the lowest levelled total. Equals share a rank, and those set aside come last. */
  rank: z.int(),
  /** The levelled total less that of rank 1. */
  aboveLowest: decimalSchema,
  /** It was rejected on its own, so it holds no lowest mark and fills no rival's gap. */
  isSetAside: z.boolean(),
  /** Its `validUntil` has passed. */
  hasLapsed: z.boolean(),
  pricedCount: z.int(),
  missingCount: z.int(),
  unsettled: z.array(unsettledSchema),
  unsettledWorth: decimalSchema,
  /** It is valid, and too little is unsettled to keep it from being recommended. */
  isSound: z.boolean(),
  /** What it asks for each alternate. Null where it prices none of that one's lines. */
  alternates: z.array(
    z.object({ name: z.string(), total: decimalSchema.nullable(), missingCount: z.int() }),
  ),
  /** Changes whenever its long part does. */
  pricesDigest: z.string(),
});
export type QuotationFigures = z.infer<typeof quotationFiguresSchema>;

export const quotationSummarySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  packageId: z.string(),
  packageName: z.string(),
  supplierName: z.string(),
  status: z.enum(['received', 'accepted', 'rejected']),
  ...reviewSchema.shape,
  /** When its latest prices came in. */
  receivedAt: timeSchema,
  adjustments: z.array(adjustmentSchema),
  validUntil: z.iso.date().nullable(),
  leadTime: z.string().nullable(),
  qualifications: z.string().nullable(),
  /** The supplier's own file. */
  document: z.object({ name: z.string(), addedAt: timeSchema }).nullable(),
  ...quotationFiguresSchema.shape,
});
export type QuotationSummary = z.infer<typeof quotationSummarySchema>;

export const quotationSchema = quotationSummarySchema.extend(quotationPricesSchema.shape);
export type Quotation = z.infer<typeof quotationSchema>;

export const packageNameField = textField('Package name', { max: 200 });
export const supplierNameField = textField('Supplier name', { max: 200 });
export const alternateNameField = textField('An alternate’s name', { max: 200 });

export const quotationChangeSchema = z.object({ supplierName: supplierNameField });

export const LINE_STATUSES = ['priced', 'included', 'excluded'] as const;

const LINES_MESSAGE = `lines must list 1–${MAX_QUOTATION_LINES} lines, each as {boqRef, rate}.`;

/** A line with no rate, amount or status is not priced. */
const quotedLineSchema = z.object(
  {
    boqRef: textField('A line’s ref', { max: 200 }),
    // A rate per thousand has three more decimals as a rate for one.
    rate: blankable(decimalField('Rate', { places: 7, digits: 14, sign: 'any' })),
    /** The supplier's own amount, for the bill's quantity. */
    amount: blankable(amountField()),
    status: blankable(z.enum(LINE_STATUSES, 'status must be priced, included or excluded.')),
    /** Makes the line part of this alternate, for every supplier in the package. */
    alternate: blankable(alternateNameField),
  },
  LINES_MESSAGE,
);

const ADJUSTMENTS_MESSAGE = `adjustments must list at most ${MAX_ADJUSTMENTS} sums, each as {label, amount}.`;

const newAdjustmentSchema = z.object(
  { label: textField('An adjustment’s name', { max: 200 }), amount: amountField() },
  ADJUSTMENTS_MESSAGE,
);

const oneToALine = (value: unknown) =>
  Array.isArray(value) && value.every((each) => typeof each === 'string')
    ? value.join('\n')
    : value;

export const newQuotationSchema = z.object({
  packageName: packageNameField,
  supplierName: supplierNameField,
  lines: z
    .array(quotedLineSchema, LINES_MESSAGE)
    .min(1, LINES_MESSAGE)
    .max(MAX_QUOTATION_LINES, LINES_MESSAGE),
  adjustments: blankable(
    z.array(newAdjustmentSchema, ADJUSTMENTS_MESSAGE).max(MAX_ADJUSTMENTS, ADJUSTMENTS_MESSAGE),
  ),
  /** The last day on which it holds, in UTC. */
  validUntil: blankable(z.iso.date('The validity date must be a date such as 2027-03-31.')),
  leadTime: blankable(textField('Lead time', { min: 0, max: 100 })),
  /** Text, or a list of sentences. */
  qualifications: blankable(
    z.preprocess(oneToALine, textField('Qualifications', { min: 0, max: 2000 })),
  ),
});
export type NewQuotation = z.infer<typeof newQuotationSchema>;
