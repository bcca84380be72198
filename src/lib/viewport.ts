import type { Point, Size } from '@quoin/contract/points';

/** Where a page or photo lies on the screen: how much it is enlarged, and where its corner is. */
export type Placing = { scale: number; x: number; y: number };

/** A frame on the screen, and what it shows. */
export type Viewport = Placing & Size;

/** A page or photo in its frame. */
export interface Stage {
  surface: Size;
  frame: Size;
  maxScale: number;
}

const FIT_MARGIN = 8;

export function toSurface({ scale, x, y }: Placing, point: Point): Point {
  'worklet';
  return [(point[0] - x) / scale, (point[1] - y) / scale];
}

export function toScreen({ scale, x, y }: Placing, point: Point): Point {
  'worklet';
  return [point[0] * scale + x, point[1] * scale + y];
}

function within(value: number, least: number, most: number) {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

/** The nearest point that is on the surface, to a hundredth. */
export const keptOn = ({ width, height }: Size, [x, y]: Point): Point => [
  within(Math.round(x * 100) / 100, 0, width),
  within(Math.round(y * 100) / 100, 0, height),
];

export function fittingScale({ surface, frame }: Stage) {
  'worklet';
  const across = Math.max(frame.width - 2 * FIT_MARGIN, 1) / surface.width;
  return Math.min(across, Math.max(frame.height - 2 * FIT_MARGIN, 1) / surface.height);
}

function allowedScale(stage: Stage, wanted: number) {
  'worklet';
  return Math.max(Math.min(wanted, stage.maxScale), fittingScale(stage));
}

/**
 * A whole surface is centred. It may move by as much as it has grown, so that a pinch holds what is
 * under it, until an edge reaches the middle of the frame, clear of any button.
 */
export function keptInFrame(stage: Stage, { scale, x, y }: Placing): Placing {
  'worklet';
  const { surface, frame } = stage;
  const play = within(scale - fittingScale(stage), 0, scale / 2);
  const kept = (offset: number, length: number, room: number) => {
    const centred = (room - length * scale) / 2;
    return within(offset, centred - length * play, centred + length * play);
  };
  return {
    scale,
    x: kept(x, surface.width, frame.width),
    y: kept(y, surface.height, frame.height),
  };
}

/** Changes the scale so that what lies under `focus`, on the screen, stays there. */
export function zoomedAt(stage: Stage, placing: Placing, focus: Point, wanted: number) {
  'worklet';
  const scale = allowedScale(stage, wanted);
  const held = toSurface(placing, focus);
  return keptInFrame(stage, {
    scale,
    x: focus[0] - held[0] * scale,
    y: focus[1] - held[1] * scale,
  });
}

export const middleOf = ({ width, height }: Size): Point => [width / 2, height / 2];

export const centredOn = ({ width, height }: Size, [x, y]: Point, scale: number): Viewport => ({
  width,
  height,
  scale,
  x: width / 2 - x * scale,
  y: height / 2 - y * scale,
});

export const lookingAt = (stage: Stage, point: Point, scale: number) =>
  keptInFrame(stage, centredOn(stage.frame, point, allowedScale(stage, scale)));

/** Shows these points with their surroundings, or the whole surface if there are none. */
export function showing(stage: Stage, points: Point[]) {
  if (points.length === 0) return lookingAt(stage, middleOf(stage.surface), 0);
  const [xs, ys] = [points.map(([x]) => x), points.map(([, y]) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
  const filling = Math.min(stage.frame.width / width, stage.frame.height / height);
  const scale = Math.min(filling * 0.6, stage.maxScale / 4);
  return lookingAt(stage, [left + width / 2, top + height / 2], scale);
}
