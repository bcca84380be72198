import type { MeasurementKind, Tracing } from '@quoin/contract/measurements';
import { distance, type Point } from '@quoin/contract/points';
import { distanceToPath } from '@/lib/nearness';

/** A second tap on one spot counts nothing twice. Only a run may come back to where it has been. */
export function withoutRepeats(kind: MeasurementKind, points: Point[]) {
  return points.filter((point, index) =>
    points
      .slice(kind === 'length' ? Math.max(index - 1, 0) : 0, index)
      .every((earlier) => distance(earlier, point) > 0),
  );
}

export const outlineOf = ({ kind, points }: Tracing) =>
  kind === 'area' ? [...points, ...points.slice(0, 1)] : points;

const meanOf = (points: Point[]): Point => [
  points.reduce((sum, [x]) => sum + x, 0) / points.length,
  points.reduce((sum, [, y]) => sum + y, 0) / points.length,
];

/** Where its figure is written. */
export function anchorOf({ kind, points }: Tracing) {
  if (kind === 'area') return meanOf(points);
  const middle = Math.floor((points.length - 1) / 2);
  return meanOf(kind === 'length' ? points.slice(middle, middle + 2) : points.slice(-1));
}

export function distanceToTracing(point: Point, tracing: Tracing) {
  const spots = [anchorOf(tracing), ...tracing.points].map((spot) => distance(point, spot));
  const line = tracing.kind === 'count' ? Infinity : distanceToPath(point, outlineOf(tracing));
  return Math.min(line, ...spots);
}
