import { z } from 'zod';
import { idField, textField, timeSchema } from './common';
import { pageRefSchema } from './documents';
import { distance, pointSchema, type Point, type Size } from './points';

export const MAX_MARK_POINTS = 2000;

export const MARK_KINDS = ['arrow', 'box', 'freehand', 'text'] as const;
export type MarkKind = (typeof MARK_KINDS)[number];

export const INKS = { red: '#D81E2C', blue: '#1560D4', green: '#0B8043', yellow: '#FFC400' };
export type Ink = keyof typeof INKS;

/** What a mark is drawn on. */
export const surfaceSchema = z.union(
  [pageRefSchema, z.object({ attachmentId: idField('The photo id') })],
  'on must have a documentId and a page, or an attachmentId.',
);
export type Surface = z.infer<typeof surfaceSchema>;

/** A photo's marks are placed as if its long edge were 1,000, whatever its pixels. */
export function photoSurface({ width, height }: Size): Size {
  const unit = Math.max(width, height) / 1000;
  return { width: width / unit, height: height / unit };
}

export const markTextField = textField('Text', { max: 200 });

const WEIGHT_MESSAGE = 'weight must be a number above 0, up to 200.';

const shapeSchema = z.object({
  kind: z.enum(MARK_KINDS, 'kind must be arrow, box, freehand or text.'),
  /** An arrow's tail and head, a box's opposite corners, a stroke, or where text's baseline starts. */
  points: z
    .array(pointSchema, 'points must be a list.')
    .max(MAX_MARK_POINTS, `A mark can have at most ${MAX_MARK_POINTS} points.`),
  /** Drawn as one line. */
  text: markTextField.optional(),
  ink: z.enum(Object.keys(INKS) as Ink[], 'ink must be red, blue, green or yellow.').default('red'),
  /** The line's width, in the units of the points. */
  weight: z.number(WEIGHT_MESSAGE).positive(WEIGHT_MESSAGE).max(200, WEIGHT_MESSAGE).default(3),
});
export type MarkShape = z.infer<typeof shapeSchema>;

function shapeProblem({ kind, points, text }: MarkShape) {
  if (kind === 'text') return text && points.length === 1 ? '' : 'Text needs words and one point.';
  if (kind === 'freehand') return points.length > 1 ? '' : 'A stroke needs two points or more.';
  return points.length === 2 ? '' : 'An arrow or a box needs two points.';
}

export const newMarkSchema = shapeSchema
  .extend({ id: idField('The mark id'), on: surfaceSchema })
  .superRefine((mark, context) => {
    const message = shapeProblem(mark);
    if (message) context.addIssue({ code: 'custom', path: ['points'], message });
  });
export type NewMark = z.infer<typeof newMarkSchema>;

export const markSchema = shapeSchema.extend({
  id: z.string(),
  projectId: z.string(),
  on: surfaceSchema,
  authorId: z.string(),
  authorName: z.string(),
  createdAt: timeSchema,
});
export type Mark = z.infer<typeof markSchema>;

export const markFontSize = ({ weight }: Pick<MarkShape, 'weight'>) => weight * 6;

export const pathThrough = (points: Point[]) =>
  points.map(([x, y], index) => `${index ? 'L' : 'M'}${x.toFixed(2)} ${y.toFixed(2)}`).join('');

function arrowHead(tail: Point, head: Point, weight: number) {
  const back = Math.atan2(tail[1] - head[1], tail[0] - head[0]);
  const length = Math.min(weight * 5, distance(tail, head) / 2);
  const barb = (angle: number): Point => [
    head[0] + length * Math.cos(angle),
    head[1] + length * Math.sin(angle),
  ];
  return [barb(back - 0.5), head, barb(back + 0.5)];
}

/** An SVG path, to be stroked with round ends. Text has none. */
export function markPath({ kind, points, weight }: Pick<MarkShape, 'kind' | 'points' | 'weight'>) {
  const [from, to] = points;
  if (!from || !to) return '';
  if (kind === 'arrow') return pathThrough(points) + pathThrough(arrowHead(from, to, weight));
  if (kind === 'box') return `${pathThrough([from, [to[0], from[1]], to, [from[0], to[1]]])}Z`;
  return pathThrough(points);
}
