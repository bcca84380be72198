import { z } from 'zod';
import { blankable, decimalSchema, idField, textField } from './common';
import { decimalField, quantityField, rateField } from './decimals';
import {
  dimensionRequestSchema,
  dimensionRowSchema,
  drawingChangeSchema,
  MAX_DIMENSION_ROWS,
  netQuantity,
  type DimensionRow,
} from './dimensions';

export const MAX_BUILD_UP_PARTS = 100;

export const LINE_KINDS = ['measured', 'lump', 'provisional'] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export const PART_KINDS = ['labour', 'material', 'plant', 'subcontract'] as const;
export type PartKind = (typeof PART_KINDS)[number];

/** The unit of a lump or provisional sum that is given none. */
export const SUM_UNIT = 'sum';

export const lineNoteField = textField('Note', { min: 0, max: 1000 });
export const descriptionField = textField('Description', { max: 10_000 });
export const unitField = textField('Unit', { max: 100 });
/** Below 0 for a credit. */
export const ownRateField = rateField('Rate', 'any');
export const wasteField = decimalField('Waste', { places: 4, digits: 3, sign: 'notNegative' });
/** For one unit of the line, so it can be far smaller than a line's quantity. */
export const partQuantityField = decimalField('Quantity', {
  places: 6,
  digits: 9,
  sign: 'positive',
});

/** What a line, or a part of its build-up, is: an item of a cost book, or the estimator's own. */
const itemChoice = {
  costItemId: blankable(idField('A cost item id')),
  /** The item's `edition` as it was shown. Without it, a new line takes the item as it is today. */
  edition: blankable(z.int32('edition must be the one that the item was read with.')),
  description: blankable(descriptionField),
  /** With a `costItemId`, the unit that the quantity was measured in. */
  unit: blankable(unitField),
  ownRate: blankable(ownRateField),
};
export type ItemChoice = z.infer<z.ZodObject<typeof itemChoice>>;

function refuseAt(context: z.RefinementCtx, field: string, message: string) {
  context.addIssue({ code: 'custom', path: [field], message });
}

function checkOwnItem(item: ItemChoice, context: z.RefinementCtx, hasRate = Boolean(item.ownRate)) {
  if (item.costItemId) return;
  const needs = (what: string) => `An item that is not from the cost book needs ${what}.`;
  if (!item.description) refuseAt(context, 'description', needs('a description'));
  if (!item.unit) refuseAt(context, 'unit', needs('a unit'));
  if (!hasRate) refuseAt(context, 'ownRate', needs('a rate'));
}

export const partRequestSchema = z
  .object(
    {
      kind: z.enum(PART_KINDS, `A part’s kind must be one of ${PART_KINDS.join(', ')}.`),
      quantity: partQuantityField,
      ...itemChoice,
    },
    'A part of a build-up must have a kind and a quantity.',
  )
  .superRefine((part, context) => checkOwnItem(part, context));
export type PartRequest = z.infer<typeof partRequestSchema>;

/** All that a person decides about a line. The server works out the rest. */
export const lineChoiceSchema = z.object(
  {
    id: idField('A line’s id'),
    sectionId: blankable(idField('A line’s section id')),
    kind: blankable(z.enum(LINE_KINDS, `A line’s kind must be one of ${LINE_KINDS.join(', ')}.`)),
    ...itemChoice,
    /** Before waste. Dimensions take its place, and a sum needs none. */
    quantity: blankable(quantityField()),
    dimensions: blankable(
      z
        .array(dimensionRequestSchema, 'dimensions must be a list.')
        .max(
          MAX_DIMENSION_ROWS,
          `A line can have at most ${MAX_DIMENSION_ROWS} rows of dimensions.`,
        ),
    ),
    wastePercent: blankable(wasteField),
    buildUp: blankable(
      z
        .array(partRequestSchema, 'buildUp must be a list.')
        .max(MAX_BUILD_UP_PARTS, `A build-up can have at most ${MAX_BUILD_UP_PARTS} parts.`),
    ),
    note: lineNoteField.nullish(),
  },
  'A line must have an id, an item and a quantity.',
);
export type LineRequest = z.infer<typeof lineChoiceSchema>;

const netQuantityField = quantityField('The net quantity of the dimensions');

/** A row that only names a measurement cannot be judged until the server has given it its figure. */
export function netQuantityProblem(rows: DimensionRow[]) {
  if (rows.some((row) => row.measurementId && !row.measured)) return undefined;
  return netQuantityField.safeParse(netQuantity(rows)).error?.issues[0]?.message;
}

export const lineRequestSchema = lineChoiceSchema.superRefine((line, context) => {
  // A figure that has been refused cannot be multiplied.
  if (context.issues.length > 0) return;
  const isSum = (line.kind ?? 'measured') !== 'measured';
  const isBuiltUp = Boolean(line.buildUp?.length);
  const unit = line.unit ?? (isSum ? SUM_UNIT : undefined);
  checkOwnItem({ ...line, unit }, context, isBuiltUp || Boolean(line.ownRate));
  if (isBuiltUp && line.ownRate) {
    refuseAt(context, 'ownRate', 'A line takes its own rate or a build-up, but not both.');
  }
  if (line.dimensions?.length) {
    const problem = netQuantityProblem(line.dimensions);
    if (problem) refuseAt(context, 'dimensions', problem);
  } else if (!line.quantity && !isSum) {
    refuseAt(context, 'quantity', 'Quantity must be given, or measured in dimensions.');
  }
});

/**
 * How the project's cost book differs from an item today. To take a new `rate` as it was shown,
 * save the line with this `costItemId` and `edition`.
 */
const bookChangeSchema = z.union([
  z.object({
    kind: z.enum(['rate', 'unit']),
    costItemId: z.string(),
    edition: z.int(),
    unit: z.string(),
    rate: decimalSchema,
    rateDate: z.iso.date(),
  }),
  /** The book does not hold the item, or no longer prices it. */
  z.object({ kind: z.literal('missing') }),
]);
export type BookChange = z.infer<typeof bookChangeSchema>;

/** An own item has null for all that comes from a book, and an empty code. */
const pricedItemSchema = z.object({
  costItemId: z.string().nullable(),
  edition: z.int().nullable(),
  code: z.string(),
  description: z.string(),
  unit: z.string(),
  /** The rate that is charged. */
  rate: decimalSchema,
  ownRate: decimalSchema.nullable(),
  /** The book's rate in that edition, and its date. */
  bookRate: decimalSchema.nullable(),
  rateDate: z.iso.date().nullable(),
  /** Only where the book's rate is the one that is charged. */
  bookChange: bookChangeSchema.nullable(),
});
export type PricedItem = z.infer<typeof pricedItemSchema>;

const partSchema = pricedItemSchema.extend({ kind: z.enum(PART_KINDS), quantity: decimalSchema });
export type BuildUpPart = z.infer<typeof partSchema>;

export const estimateLineSchema = pricedItemSchema.extend({
  id: z.string(),
  estimateId: z.string(),
  sectionId: z.string().nullable(),
  kind: z.enum(LINE_KINDS),
  /** Before waste. */
  quantity: decimalSchema,
  dimensions: z.array(dimensionRowSchema),
  drawingChanges: z.array(drawingChangeSchema).optional(),
  wastePercent: decimalSchema.nullable(),
  /** With waste: the quantity that is charged. */
  grossQuantity: decimalSchema,
  buildUp: z.array(partSchema),
  lineTotal: decimalSchema,
  note: z.string().nullable(),
});
export type EstimateLine = z.infer<typeof estimateLineSchema>;

/** The items of a line that are charged at a book's rate: the line itself, or parts of it. */
export function bookPricedItems(line: EstimateLine): PricedItem[] {
  const items = line.buildUp.length > 0 ? line.buildUp : [line];
  return items.filter(({ ownRate }) => ownRate === null);
}
