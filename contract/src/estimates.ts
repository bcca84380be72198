import { z } from 'zod';
import { decimalSchema, distinct, idField, textField, timeSchema } from './common';
import { decimalField, quantityField } from './decimals';

export const MAX_ESTIMATE_LINES = 10_000;
export const MAX_MARKUPS = 50;

export const EXPORT_TYPES = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;
export type ExportFormat = keyof typeof EXPORT_TYPES;

export const estimateNameField = textField('Estimate name', { max: 200 });
export const lineNoteField = textField('Note', { min: 0, max: 1000 });

const lineRequestSchema = z.object(
  {
    id: idField('A line’s id'),
    costItemId: idField('A line’s cost item id'),
    quantity: quantityField(),
    note: lineNoteField.nullish(),
  },
  'A line must have an id, a costItemId and a quantity.',
);

export const markupRequestSchema = z.object(
  {
    label: textField('Mark-up name', { max: 120 }),
    /** Below 0 for a discount. */
    percent: decimalField('Percentage', { places: 4, digits: 4, sign: 'any' }).refine(
      (percent) => !(Number(percent) < -100),
      'A discount cannot be more than 100%.',
    ),
  },
  'A mark-up must have a label and a percent.',
);
export type MarkupRequest = z.infer<typeof markupRequestSchema>;

const linesField = z
  .array(lineRequestSchema, 'lines must be a list.')
  .max(MAX_ESTIMATE_LINES, `An estimate can have at most ${MAX_ESTIMATE_LINES} lines.`)
  .superRefine(
    distinct('id', (_id, index) => `Line ${index + 1} has the same id as an earlier line.`),
  );

/** Holds no rate or total: any that a client sends is dropped here. */
export const estimatePreviewSchema = z.object({
  id: idField('The estimate id'),
  projectId: idField('The project id'),
  name: estimateNameField,
  lines: linesField,
  markups: z
    .array(markupRequestSchema, 'markups must be a list.')
    .max(MAX_MARKUPS, `An estimate can have at most ${MAX_MARKUPS} mark-ups.`)
    .nullish(),
  reprice: z.boolean('reprice must be true or false.').nullish(),
});
export type EstimatePreviewRequest = z.infer<typeof estimatePreviewSchema>;

const BASE_VERSION_MESSAGE = 'baseVersion must be the serverVersion last read, or 0 to create.';

export const estimateRequestSchema = estimatePreviewSchema.extend({
  baseVersion: z.int(BASE_VERSION_MESSAGE).min(0, BASE_VERSION_MESSAGE),
});
export type EstimateRequest = z.infer<typeof estimateRequestSchema>;

/** How the project's cost book differs from a line today. Repricing follows only `rate`. */
const bookChangeSchema = z.union([
  z.object({
    kind: z.enum(['rate', 'unit']),
    unit: z.string(),
    rate: decimalSchema,
    rateDate: z.iso.date(),
  }),
  z.object({ kind: z.literal('missing') }),
]);
export type BookChange = z.infer<typeof bookChangeSchema>;

const estimateLineSchema = z.object({
  id: z.string(),
  estimateId: z.string(),
  costItemId: z.string(),
  code: z.string(),
  description: z.string(),
  unit: z.string(),
  quantity: decimalSchema,
  rate: decimalSchema,
  rateDate: z.iso.date(),
  lineTotal: decimalSchema,
  note: z.string().nullable(),
  bookChange: bookChangeSchema.nullable(),
});
export type EstimateLine = z.infer<typeof estimateLineSchema>;

const markupSchema = z.object({ label: z.string(), percent: decimalSchema, amount: decimalSchema });
export type Markup = z.infer<typeof markupSchema>;

/** An estimate as a list gives it: everything but its lines. */
export const estimateSummarySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  name: z.string(),
  lineCount: z.int(),
  subtotal: decimalSchema,
  markups: z.array(markupSchema),
  total: decimalSchema,
  serverVersion: z.int(),
  syncState: z.literal('synced'),
  updatedAt: timeSchema,
  updatedByName: z.string(),
});
export type EstimateSummary = z.infer<typeof estimateSummarySchema>;

export const estimateSchema = estimateSummarySchema.extend({ lines: z.array(estimateLineSchema) });
export type Estimate = z.infer<typeof estimateSchema>;
