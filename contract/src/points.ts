import { z } from 'zod';

/** `[x, y]` from the top left of a page or photo as it is shown. */
export type Point = [x: number, y: number];

export interface Size {
  width: number;
  height: number;
}

const POINT_MESSAGE = 'A point must be two numbers, [x, y].';
const coordinate = z.number(POINT_MESSAGE).min(-1e6, POINT_MESSAGE).max(1e6, POINT_MESSAGE);

export const pointSchema = z.tuple([coordinate, coordinate], POINT_MESSAGE);

export const distance = ([ax, ay]: Point, [bx, by]: Point) => Math.hypot(bx - ax, by - ay);

export const isOn = ({ width, height }: Size, [x, y]: Point) =>
  x >= 0 && y >= 0 && x <= width && y <= height;

export function pathLength(points: Point[]) {
  return points.slice(1).reduce((sum, point, before) => sum + distance(points[before]!, point), 0);
}

/** Twice the area of a triangle. Its sign tells which way round the corners go. */
const turn = ([ax, ay]: Point, [bx, by]: Point, [cx, cy]: Point) =>
  (bx - ax) * (cy - ay) - (by - ay) * (cx - ax);

/** A corner given twice running, as a double tap or a closed outline gives it, makes no side. */
function sidesOf(outline: Point[]) {
  return outline
    .map((from, index): [Point, Point] => [from, outline[(index + 1) % outline.length]!])
    .filter(([from, to]) => distance(from, to) > 0);
}

export function enclosedArea(outline: Point[]) {
  const twice = sidesOf(outline).reduce((sum, side) => sum + turn(outline[0]!, ...side), 0);
  return Math.abs(twice) / 2;
}

function sidesMeet([a, b]: [Point, Point], [c, d]: [Point, Point]) {
  const overlap = (axis: 0 | 1) =>
    Math.max(a[axis], b[axis]) >= Math.min(c[axis], d[axis]) &&
    Math.max(c[axis], d[axis]) >= Math.min(a[axis], b[axis]);
  return (
    overlap(0) &&
    overlap(1) &&
    turn(a, b, c) * turn(a, b, d) <= 0 &&
    turn(c, d, a) * turn(c, d, b) <= 0
  );
}

/** Touching counts, since an outline can pass through itself at a corner. */
export function crossesItself(outline: Point[]) {
  const sides = sidesOf(outline);
  return sides.some((side, index) =>
    sides.slice(index + 2, index === 0 ? -1 : undefined).some((other) => sidesMeet(side, other)),
  );
}
