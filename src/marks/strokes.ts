import { markFontSize, MAX_MARK_POINTS, type MarkShape } from '@quoin/contract/marks';
import type { Point } from '@quoin/contract/points';
import { distanceToPath } from '@/lib/nearness';

const SCREEN_WEIGHT = 3;
const HEAVIEST = 200;

/** A letter's width, on average, as a share of its height. */
const LETTER_WIDTH = 0.58;

/** The points of the mark that a finger's stroke makes. */
export function pointsOf(kind: MarkShape['kind'], stroke: Point[]) {
  if (kind !== 'freehand') return [stroke[0]!, stroke.at(-1)!];
  const step = Math.ceil(stroke.length / MAX_MARK_POINTS);
  return stroke.filter((_, index) => index % step === 0);
}

/** A mark looks as thick at whatever scale it is drawn. */
export const weightAt = (scale: number) =>
  Math.min(Number((SCREEN_WEIGHT / scale).toPrecision(3)), HEAVIEST);

function lineOf(mark: MarkShape): Point[] {
  const [from = [0, 0], to = from] = mark.points;
  if (mark.kind === 'box') return [from, [to[0], from[1]], to, [from[0], to[1]], from];
  if (mark.kind !== 'text') return mark.points;
  const size = markFontSize(mark);
  const middle = from[1] - size / 3;
  return [
    [from[0], middle],
    [from[0] + (mark.text?.length ?? 0) * size * LETTER_WIDTH, middle],
  ];
}

export const distanceToMark = (point: Point, mark: MarkShape) =>
  distanceToPath(point, lineOf(mark));
