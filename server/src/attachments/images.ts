import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { PHOTO_LONG_EDGE_PX, PHOTO_QUALITY, type ImageSize } from '@quoin/contract/attachments';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { refusedField } from '../http/errors';

const THUMB_LONG_EDGE_PX = 480;
const PRINTED_LONG_EDGE_PX = 1000;
const THUMB_QUALITY = 0.7;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

// A baseline JPEG is decoded a strip at a time, but a progressive one is held whole.
const BASELINE = { name: 'a JPEG', maxMegapixels: 64 };
const PROGRESSIVE = { name: 'a progressive JPEG', maxMegapixels: 25 };

// Taking turns bounds memory and leaves threads free for files. A phone's photo, already resized,
// never waits behind another system's large one.
const smallInTurn = pLimit(2);
const largeInTurn = pLimit(1);

// No image is read twice, so sharp's cache would only hold memory and deleted files.
sharp.cache(false);

export interface PreparedPhoto {
  images: Record<ImageSize, Buffer>;
  width: number;
  height: number;
}

export const imageName = (size: ImageSize) => `${size}.jpg`;

function refuseDamaged(): never {
  throw refusedField('file', 'The JPEG is cut short or damaged. Send the whole file again.');
}

/** sharp writes no metadata unless asked, so location, camera and comments all stay behind. */
function encode(source: string | Buffer, longEdge: number, quality: number) {
  return sharp(source, { autoOrient: true, failOn: 'warning' })
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: quality * 100 })
    .toBuffer({ resolveWithObject: true });
}

/** A stored image as a JPEG that is sharp across half a printed page. */
export async function printedCopy(path: string) {
  return (await smallInTurn(() => encode(path, PRINTED_LONG_EDGE_PX, THUMB_QUALITY))).data;
}

/** Checks that an upload is a whole JPEG, and makes the upright images that are kept of it. */
export async function preparePhoto(path: string): Promise<PreparedPhoto> {
  // Checked first, so that no other format ever reaches one of sharp's parsers.
  const start = await buffer(createReadStream(path, { end: JPEG_SIGNATURE.length - 1 }));
  if (!start.equals(JPEG_SIGNATURE)) {
    throw refusedField('file', 'The file is not a JPEG image. Save it as JPEG and send it again.');
  }

  const header = await sharp(path, { limitInputPixels: false }).metadata().catch(refuseDamaged);
  const { name, maxMegapixels } = header.isProgressive ? PROGRESSIVE : BASELINE;
  if (header.width * header.height > maxMegapixels * 1e6) {
    throw refusedField(
      'file',
      `The image is ${header.width} × ${header.height} pixels, over the limit of ${maxMegapixels} megapixels for ${name}.`,
    );
  }

  const isLarge = Math.max(header.width, header.height) > PHOTO_LONG_EDGE_PX;
  return (isLarge ? largeInTurn : smallInTurn)(async () => {
    const full = await encode(path, PHOTO_LONG_EDGE_PX, PHOTO_QUALITY).catch(refuseDamaged);
    const thumb = await encode(full.data, THUMB_LONG_EDGE_PX, THUMB_QUALITY);
    const { width, height } = full.info;
    return { images: { full: full.data, thumb: thumb.data }, width, height };
  });
}
