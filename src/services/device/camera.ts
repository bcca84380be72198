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
  openSettings(): Promise<void>;
}
