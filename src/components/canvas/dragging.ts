import { distance, type Point, type Size } from '@quoin/contract/points';
import { nearest } from '@/lib/nearness';
import { keptOn, toSurface, type Placing } from '@/lib/viewport';
import type { Drag } from './tool';

export const MAGNIFICATION = 3;

/** For this far, a point moves as it seems to in the magnifier. After that it keeps up. */
const FINE_TRAVEL = 90;
const SNAP = 12;
const SHORTEST_STEP = 2;

/** A finger on the screen. */
export interface Touch {
  from: Point;
  to: Point;
  placing: Placing;
  /** Which of the tool's points it holds. One past the last is a new one. */
  index: number;
}

export function aimed(surface: Size, points: Point[], { from, to, placing, index }: Touch): Drag {
  const [x, y] = points[index] ?? toSurface(placing, from);
  const fineShare = Math.min(FINE_TRAVEL / distance(from, to), 1);
  const gear = (1 - fineShare + fineShare / MAGNIFICATION) / placing.scale;
  const aim = keptOn(surface, [x + (to[0] - from[0]) * gear, y + (to[1] - from[1]) * gear]);
  return { aim, points: [...points.slice(0, index), aim, ...points.slice(index + 1)] };
}

export function drawn(surface: Size, before: Drag | undefined, { from, to, placing }: Touch): Drag {
  const points = before?.points ?? [keptOn(surface, toSurface(placing, from))];
  const next = keptOn(surface, toSurface(placing, to));
  const hasMoved = distance(points.at(-1)!, next) * placing.scale >= SHORTEST_STEP;
  return { points: hasMoved ? [...points, next] : points };
}

/** A tap on a point means that very point, so that a run can end where it began. */
export const snapped = (point: Point, points: Point[], scale: number) =>
  nearest(points, (other) => distance(point, other), SNAP / scale) ?? point;
