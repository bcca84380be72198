import Big from 'big.js';
import { z } from 'zod';
import { decimalSchema, idField, textField, timeSchema } from './common';
import type { PageRef } from './documents';
import { crossesItself, distance, enclosedArea, pathLength, pointSchema } from './points';

export const MAX_MEASURED_POINTS = 1000;

/** The size of a point on paper. */
const POINT_IN_METRES = 0.0254 / 72;

/** Left out, the write replaces whatever is there. 0 says that the caller saw none. */
const baseVersionField = z.int('baseVersion must be a whole number.').min(0).optional();

const METRES_MESSAGE = 'The known length must be a number from 0.001 to 100,000 metres.';
const RATIO_MESSAGE = 'The ratio must be a number from 0.01 to 100,000, such as 50 for 1:50.';

export const metresField = z
  .number(METRES_MESSAGE)
  .min(0.001, METRES_MESSAGE)
  .max(1e5, METRES_MESSAGE);
export const ratioField = z.number(RATIO_MESSAGE).min(0.01, RATIO_MESSAGE).max(1e5, RATIO_MESSAGE);

/** Two points and the length between them, or a `ratio`, which only a PDF's page can take. */
const scaleBasisSchema = z.object({
  from: pointSchema.optional(),
  to: pointSchema.optional(),
  metres: metresField.optional(),
  ratio: ratioField.optional(),
});
export type ScaleBasis = z.infer<typeof scaleBasisSchema>;

export function scaleProblem({ from, to, metres, ratio }: ScaleBasis) {
  if (ratio) return from || to || metres ? 'Give a ratio or a known length, not both.' : undefined;
  if (!from || !to || !metres) return 'Give from, to and metres, or a ratio.';
  return distance(from, to) < 1 ? 'The two points are too close to set a scale.' : undefined;
}

export const scaleRequestSchema = scaleBasisSchema
  .extend({ baseVersion: baseVersionField })
  .superRefine((basis, context) => {
    const message = scaleProblem(basis);
    if (message) context.addIssue({ code: 'custom', message });
  });
export type ScaleRequest = z.infer<typeof scaleRequestSchema>;

/** Of a basis that has no `scaleProblem`. */
export function metresPerPointOf({ from, to, metres, ratio }: ScaleBasis) {
  return ratio ? ratio * POINT_IN_METRES : metres! / distance(from!, to!);
}

/** The 50 of 1:50, to check against what a PDF's page has printed on it. */
export const ratioOf = (metresPerPoint: number) => metresPerPoint / POINT_IN_METRES;

export const scaleId = ({ documentId, page }: PageRef) => `${documentId}:${page}`;

export const scaleSchema = scaleBasisSchema.extend({
  id: z.string(),
  projectId: z.string(),
  documentId: z.string(),
  page: z.int(),
  metresPerPoint: z.number(),
  version: z.int(),
  setByName: z.string(),
  setAt: timeSchema,
});
export type Scale = z.infer<typeof scaleSchema>;

export const MEASURED_UNITS = { length: 'm', area: 'm2', count: 'nr' } as const;
export type MeasurementKind = keyof typeof MEASURED_UNITS;
export const measuredUnitSchema = z.enum(MEASURED_UNITS);

const tracingSchema = z.object({
  kind: z.enum(['length', 'area', 'count'], 'kind must be length, area or count.'),
  /** A run of straight lengths, an outline's corners, or one point for each thing counted. */
  points: z.array(pointSchema, 'points must be a list.').max(MAX_MEASURED_POINTS, {
    error: `A measurement can have at most ${MAX_MEASURED_POINTS} points.`,
    abort: true,
  }),
});
export type Tracing = z.infer<typeof tracingSchema>;

export function tracingProblem({ kind, points }: Tracing) {
  if (kind === 'count') return points.length > 0 ? undefined : 'A count needs a point or more.';
  if (kind === 'length') {
    return pathLength(points) > 0 ? undefined : 'A length needs two different points or more.';
  }
  if (crossesItself(points)) return 'The outline crosses itself. Move or take back a corner.';
  return enclosedArea(points) > 1e-6 ? undefined : 'An area needs three corners not in a line.';
}

/** To 3 decimals, or null for a length or an area on a page with no scale. */
export function quantityOf({ kind, points }: Tracing, metresPerPoint: number | undefined) {
  if (kind === 'count') return String(points.length);
  if (!metresPerPoint) return null;
  const exact =
    kind === 'length'
      ? pathLength(points) * metresPerPoint
      : enclosedArea(points) * metresPerPoint * metresPerPoint;
  return Big(exact).round(3, Big.roundHalfUp).toFixed();
}

export const measurementLabelField = textField('Label', { min: 0, max: 200 });

export const measurementRequestSchema = tracingSchema
  .extend({
    /** One that the page already has is changed, or brought back if it was deleted. */
    id: idField('The measurement id').optional(),
    /** Left out, it stays as it was. */
    label: measurementLabelField.optional(),
    baseVersion: baseVersionField,
  })
  .superRefine((tracing, context) => {
    const message = tracingProblem(tracing);
    if (message) context.addIssue({ code: 'custom', path: ['points'], message });
  });
export type MeasurementRequest = z.infer<typeof measurementRequestSchema>;

export const measurementSchema = tracingSchema.extend({
  id: z.string(),
  projectId: z.string(),
  documentId: z.string(),
  page: z.int(),
  label: z.string(),
  /** At the page's scale as it is now. A new scale changes this, and not `version`. */
  quantity: decimalSchema,
  unit: measuredUnitSchema,
  version: z.int(),
  /** Whoever last saved it. */
  authorId: z.string(),
  authorName: z.string(),
  savedAt: timeSchema,
});
export type Measurement = z.infer<typeof measurementSchema>;
