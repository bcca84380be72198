import { PHOTO_LONG_EDGE_PX } from '@quoin/contract/attachments';

export type PhotoSource = 'camera' | 'library';

/** A temporary file, which the system may remove at any time. */
export interface PickedImage {
  uri: string;
  exif?: Record<string, unknown> | null;
}

export interface Camera {
  /** Asks for permission on first use. Gives no images if the user backs out. */
  pick(source: PhotoSource): Promise<PickedImage[] | 'denied'>;
  /** What `pick` would have given, had Android not killed the app meanwhile. It is given once. */
  recover(): Promise<PickedImage[]>;
  /**
   * The address of a temporary JPEG that is upright and of the size to upload, or undefined if the
   * file is no image. Rejects when the JPEG cannot be written.
   */
  shrink(uri: string): Promise<string | undefined>;
  /** As `shrink`, but gives a PNG, which keeps what is transparent. */
  toPng(uri: string, longEdge: number): Promise<string | undefined>;
  openSettings(): Promise<void>;
}

/** The size to shrink an image to, or undefined if it is small enough. */
export function uploadSize(
  { width, height }: { width: number; height: number },
  longEdge = PHOTO_LONG_EDGE_PX,
) {
  const ratio = longEdge / Math.max(width, height);
  const shrink = (side: number) => Math.max(1, Math.round(side * ratio));
  return ratio < 1 ? { width: shrink(width), height: shrink(height) } : undefined;
}
