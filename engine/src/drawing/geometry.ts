/** In the figure's own units, with y downwards. */
export type Point = readonly [x: number, y: number];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const WIDTH = 320;
export const MIDDLE = WIDTH / 2;

/** The one scale, for both directions, at which something of this size just fits the room. */
export function scaleToFit([width, height]: Point, [roomAcross, roomUp]: Point) {
  return Math.min(roomAcross / width, roomUp / height);
}

export function boxAt(centre: number, top: number, width: number, height: number): Box {
  return { left: centre - width / 2, top, right: centre + width / 2, bottom: top + height };
}

export function inset({ left, top, right, bottom }: Box, by: number): Box {
  return { left: left + by, top: top + by, right: right - by, bottom: bottom - by };
}

export function overlap(a: Box, b: Box) {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export function crosses(from: Point, to: Point, box: Box) {
  if (Math.max(from[0], to[0]) <= box.left || Math.min(from[0], to[0]) >= box.right) return false;
  if (Math.max(from[1], to[1]) <= box.top || Math.min(from[1], to[1]) >= box.bottom) return false;
  const side = (x: number, y: number) =>
    Math.sign((to[0] - from[0]) * (y - from[1]) - (to[1] - from[1]) * (x - from[0]));
  const { left, top, right, bottom } = box;
  return (
    Math.abs(side(left, top) + side(right, top) + side(left, bottom) + side(right, bottom)) < 4
  );
}

/** `count` values from `from` to `to`, both included. */
export function evenly(from: number, to: number, count: number) {
  const values = [];
  for (let index = 0; index < count; index++)
    values.push(from + ((to - from) * index) / (count - 1));
  return values;
}

/** Angles are in radians, clockwise from the right. */
export function arc([x, y]: Point, radius: number, from: number, to: number): Point[] {
  return evenly(from, to, 2 + Math.ceil(1.5 * Math.sqrt(radius) * Math.abs(to - from))).map(
    (angle) => [x + radius * Math.cos(angle), y + radius * Math.sin(angle)],
  );
}

export function roundedCorners(box: Box, radius: number): Point[] {
  const { left, top, right, bottom } = inset(box, radius);
  const corners: Point[] = [
    [right, bottom],
    [left, bottom],
    [left, top],
    [right, top],
  ];
  return corners.flatMap((corner, turn) =>
    arc(corner, radius, (turn * Math.PI) / 2, ((turn + 1) * Math.PI) / 2),
  );
}

/** Leaves out points that lie on the line between their neighbours, as near as the eye can tell. */
export function thinned(points: readonly Point[]) {
  const kept = points.slice(0, 1);
  for (let index = 1; index < points.length; index++) {
    const last = kept[kept.length - 1]!;
    const point = points[index]!;
    const next = points[index + 1];
    if (next) {
      const ax = point[0] - last[0];
      const ay = point[1] - last[1];
      const bx = next[0] - point[0];
      const by = next[1] - point[1];
      const isStraight = (ax * by - ay * bx) ** 2 <= 0.04 ** 2 * ((ax + bx) ** 2 + (ay + by) ** 2);
      if (isStraight && ax * bx + ay * by >= 0) continue;
    }
    kept.push(point);
  }
  return kept;
}
