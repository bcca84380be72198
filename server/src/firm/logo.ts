import sharp from 'sharp';
import { refusedField } from '../http/errors';

/** Over 400 dpi at the size that it is printed. */
const LARGEST_PX = { width: 1000, height: 340 };
const MAX_MEGAPIXELS = 25;

function refuse(): never {
  throw refusedField('file', `Choose a PNG or a JPEG of at most ${MAX_MEGAPIXELS} megapixels.`);
}

/** The logo as it is printed: upright, on white, and with none of the file's metadata. */
export async function prepareLogo(path: string) {
  const image = sharp(path, { autoOrient: true, limitInputPixels: MAX_MEGAPIXELS * 1e6 });
  const { format } = await image.metadata().catch(refuse);
  if (format !== 'png' && format !== 'jpeg') refuse();
  return image
    .resize({ ...LARGEST_PX, fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .png()
    .toBuffer()
    .catch(refuse);
}
