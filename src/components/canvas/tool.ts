import type { Point } from '@quoin/contract/points';

/** What one finger does on a canvas. Two always move and zoom it. Points are the surface's. */
export type CanvasTool =
  | { does: 'tap'; onTap(point: Point, scale: number): void }
  | { does: 'draw'; onDone(stroke: Point[], scale: number): unknown }
  /** A tap adds a point. Holding aims one through the magnifier, and so does dragging one. */
  | { does: 'place'; points: Point[]; onDone(points: Point[]): unknown };

/** What the tool would be given if the finger left the screen now. */
export interface Drag {
  points: Point[];
  /** The one being placed. */
  aim?: Point;
}
