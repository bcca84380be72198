export interface Size {
  width: number;
  height: number;
}

/** Measured from the middle of the frame. */
interface Point {
  x: number;
  y: number;
}

/** How far a photo is enlarged, and where its middle then lies. */
export type Zoom = { scale: number; x: number; y: number };

export const UNZOOMED: Zoom = { scale: 1, x: 0, y: 0 };

/** Enough for small print: one of a photo's pixels then covers about a point of the screen. */
export const MAX_SCALE = 6;

/** The size at which a whole photo fits a frame. */
export function fitted(photo: Size, frame: Size): Size {
  const ratio = Math.min(frame.width / photo.width, frame.height / photo.height);
  return { width: photo.width * ratio, height: photo.height * ratio };
}

/** Changes the scale so that what lies under `focus` stays there. */
export function scaledAround(zoom: Zoom, focus: Point, wanted: number): Zoom {
  'worklet';
  const scale = Math.min(Math.max(wanted, 1), MAX_SCALE);
  const growth = scale / zoom.scale;
  return {
    scale,
    x: focus.x + (zoom.x - focus.x) * growth,
    y: focus.y + (zoom.y - focus.y) * growth,
  };
}

/** Moves a photo back until it leaves no gap that it could fill. */
export function keptInFrame({ scale, x, y }: Zoom, shown: Size, frame: Size): Zoom {
  'worklet';
  const slackX = Math.max(0, shown.width * scale - frame.width) / 2;
  const slackY = Math.max(0, shown.height * scale - frame.height) / 2;
  return {
    scale,
    x: Math.min(Math.max(x, -slackX), slackX),
    y: Math.min(Math.max(y, -slackY), slackY),
  };
}
