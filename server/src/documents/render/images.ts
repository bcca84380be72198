import type { Size } from '@quoin/contract/points';
import sharp from 'sharp';
import { refused } from '../../apiError';
import { formatOf } from '../formats';

// Most images are decoded a strip at a time, but a progressive one is held whole.
const MAX_MEGAPIXELS = { inStrips: 200, whole: 50 };

export function refuseDamagedImage(): never {
  throw refused(
    'This image is damaged, or is not a JPEG, PNG, WebP or TIFF. Save it again, and add that.',
  );
}

const headerOf = (path: string, page: number) =>
  sharp(path, { page: page - 1, limitInputPixels: false })
    .metadata()
    .catch(refuseDamagedImage);

/** A TIFF can have many pages. Only the four formats ever reach one of sharp's parsers. */
export async function countImagePages(path: string) {
  if ((await formatOf(path)) !== 'image') refuseDamagedImage();
  const { format, pages = 1 } = await headerOf(path, 1);
  return format === 'tiff' ? pages : 1;
}

export async function imageSize(path: string, page: number): Promise<Size> {
  const { autoOrient: size, isProgressive, format } = await headerOf(path, page);
  const limit = MAX_MEGAPIXELS[isProgressive || format === 'webp' ? 'whole' : 'inStrips'];
  if (size.width * size.height <= limit * 1e6) return size;
  throw refused(
    `This image is ${size.width} × ${size.height} pixels, over the limit of ${limit} megapixels for its kind.`,
  );
}

/** Upright, on white, and at this size. */
export const openImage = (path: string, page: number, { width, height }: Size) =>
  sharp(path, { page: page - 1, autoOrient: true, failOn: 'error' })
    .resize(width, height, { fit: 'fill' })
    .flatten({ background: 'white' })
    .toColourspace('srgb');
