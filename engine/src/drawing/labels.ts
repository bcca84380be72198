import { type Ink, LABEL_SIZE, LETTER_WIDTH } from '@quoin/contract/calcFigure';
import { type Box, crosses, inset, overlap, type Point, WIDTH } from './geometry';

export type Side = 'above' | 'below' | 'left' | 'right';

export interface Label {
  /** May have several lines. */
  text: string;
  at: Point;
  side: Side;
  ink: Ink;
  /** Left out, and not moved away, where there is no room by its point. */
  optional?: boolean;
}

export const LINE_HEIGHT = LABEL_SIZE + 2;
const GAP = 3;
const STRIDE = 6;
/** Further than this many strides from its point, a label needs a line to it. */
const NEAR = 2;
const OUTWARD: Record<Side, Point> = {
  above: [0, -1],
  below: [0, 1],
  left: [-1, 0],
  right: [1, 0],
};

/** What the fixed-width face lacks comes from another, so it is given twice the room. */
export const widthOf = (line: string) =>
  (line.length + (line.match(/[^ -ɏ−]/g)?.length ?? 0)) * LETTER_WIDTH;

/** Moves outwards and sideways, in strides, that together come to `distance`. */
function movesOf(distance: number) {
  const moves: Point[] = [[distance, 0]];
  for (let aside = 1; aside <= distance; aside++)
    moves.push([distance - aside, aside], [distance - aside, -aside]);
  return moves;
}

/** The nearest place that is clear. A figure grows up or down as needed, so there always is one. */
function clearPlace({ text, at, side, optional }: Label, taken: Box[], strokes: [Point, Point][]) {
  const lines = text.split('\n');
  const width = Math.max(...lines.map(widthOf));
  const height = lines.length * LINE_HEIGHT;
  const [dx, dy] = OUTWARD[side];

  for (let distance = 0; !optional || distance <= NEAR; distance++) {
    for (const [out, aside] of movesOf(distance)) {
      const x = at[0] + dx * (GAP + width / 2 + out * STRIDE) + dy * aside * STRIDE;
      const y = at[1] + dy * (GAP + height / 2 + out * STRIDE) + dx * aside * STRIDE;
      const left = Math.max(1, Math.min(x - width / 2, WIDTH - 1 - width));
      const box = { left, right: left + width, top: y - height / 2, bottom: y + height / 2 };
      const spaced = { ...box, left: left - LETTER_WIDTH, right: box.right + LETTER_WIDTH };
      const padded = inset(box, -1);
      if (taken.some((other) => overlap(spaced, other))) continue;
      if (!strokes.some((stroke) => crosses(stroke[0], stroke[1], padded)))
        return { box, isFar: distance > NEAR };
    }
  }
  return undefined;
}

/** Sets each label in turn clear of the strokes and of the labels before it. */
export function placeLabels(labels: Label[], strokes: [Point, Point][]) {
  const taken: Box[] = [];
  return labels.flatMap((label) => {
    const place = clearPlace(label, taken, strokes);
    if (place) taken.push(place.box);
    return place ? [{ ...label, ...place }] : [];
  });
}
