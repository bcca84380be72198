import Big from 'big.js';
import { z } from 'zod';
import { blankable, decimalSchema, idField, textField } from './common';
import { decimalField } from './decimals';
import { measuredUnitSchema } from './measurements';

export const MAX_DIMENSION_ROWS = 1000;

export const DIMENSIONS = ['count', 'length', 'width', 'depth'] as const;
export type Dimension = (typeof DIMENSIONS)[number];

/** All that a row multiplies together. */
const FACTORS = ['measured', ...DIMENSIONS] as const;

export function dimensionField(label: string) {
  return decimalField(label, { places: 4, digits: 9, sign: 'positive' });
}

export const dimensionLabelField = textField('Label', { min: 0, max: 200 });

const wholeNumberAsText = (value: unknown) => (Number.isSafeInteger(value) ? String(value) : value);

export const dimensionRequestSchema = z
  .object(
    {
      label: blankable(dimensionLabelField),
      measurementId: blankable(idField('measurementId')),
      /** The measurement's quantity as it was seen. Left out, the line keeps the one that it took. */
      measured: blankable(decimalField('measured', { places: 3, digits: 12, sign: 'notNegative' })),
      measuredUnit: blankable(measuredUnitSchema),
      count: blankable(z.preprocess(wholeNumberAsText, dimensionField('Count'))),
      length: blankable(dimensionField('Length')),
      width: blankable(dimensionField('Width')),
      depth: blankable(dimensionField('Depth')),
      deduct: blankable(z.boolean('deduct must be true or false.')),
    },
    'A row of dimensions must be an object.',
  )
  .refine(
    (row) => row.measurementId || DIMENSIONS.some((name) => row[name]),
    'Give each row of dimensions a count, a length, a width or a depth.',
  )
  .refine((row) => row.measurementId || !row.measured, 'measured needs its measurementId.');
export type DimensionRequest = z.infer<typeof dimensionRequestSchema>;

export const dimensionRowSchema = z.object({
  label: z.string().optional(),
  measurementId: z.string().optional(),
  /** What was taken from that measurement, which stays until the estimator takes another figure. */
  measured: decimalSchema.optional(),
  measuredUnit: measuredUnitSchema.optional(),
  count: decimalSchema.optional(),
  length: decimalSchema.optional(),
  width: decimalSchema.optional(),
  depth: decimalSchema.optional(),
  deduct: z.boolean().optional(),
});
export type DimensionRow = z.infer<typeof dimensionRowSchema>;

/** How a drawing differs today from what a row took. Save `quantity` as its `measured` to take it. */
export const drawingChangeSchema = z.object({
  measurementId: z.string(),
  cause: z.enum(['changed', 'removed', 'superseded']),
  quantity: decimalSchema.nullable(),
});
export type DrawingChange = z.infer<typeof drawingChangeSchema>;

const toQuantity = (exact: Big) => exact.round(3, Big.roundHalfUp).toFixed();

/** The exact product of a row's figures, below 0 for a deduction. */
export function rowQuantity(row: DimensionRow) {
  return FACTORS.reduce((size, name) => size.times(row[name] ?? 1), Big(row.deduct ? -1 : 1));
}

/** Rounded once, at the end. It can be 0 or less, which no line may have. */
export function netQuantity(rows: DimensionRow[]) {
  return toQuantity(rows.reduce((sum, row) => sum.plus(rowQuantity(row)), Big(0)));
}

export function withWaste(quantity: string, wastePercent?: string | null) {
  return toQuantity(
    Big(wastePercent ?? 0)
      .plus(100)
      .times(quantity)
      .times('0.01'),
  );
}
