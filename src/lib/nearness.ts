import { distance, type Point } from '@quoin/contract/points';

/** How far, on the screen, a gloved finger may land from what it means. */
export const REACH = 24;

function distanceToSide(point: Point, from: Point, to: Point) {
  const [across, down] = [to[0] - from[0], to[1] - from[1]];
  const along = (point[0] - from[0]) * across + (point[1] - from[1]) * down;
  const share = Math.min(Math.max(along / (across ** 2 + down ** 2) || 0, 0), 1);
  return distance(point, [from[0] + share * across, from[1] + share * down]);
}

export const distanceToPath = (point: Point, path: Point[]) =>
  Math.min(...path.map((from, index) => distanceToSide(point, from, path[index + 1] ?? from)));

/** The nearest of these that is within `reach`. Of two as near, the later lies on top. */
export function nearest<Item>(items: Item[], distanceOf: (item: Item) => number, reach: number) {
  let found: Item | undefined;
  let least = reach;
  for (const item of items) {
    const away = distanceOf(item);
    if (away <= least) [found, least] = [item, away];
  }
  return found;
}
