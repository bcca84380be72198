import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import type { ProjectDocument } from '@quoin/contract/documents';

/** How a JPEG, a PNG, a WebP and a TIFF begin. */
const IMAGE_OPENING = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|II\*\0|MM\0\*)/s;

/** By its first bytes, or else by its name, so that a damaged PDF or image is reported as one. */
export async function formatOf(path: string, name = ''): Promise<ProjectDocument['format']> {
  const opening = (await buffer(createReadStream(path, { end: 11 }))).toString('latin1');
  if (IMAGE_OPENING.test(opening)) return 'image';
  if (opening.startsWith('%PDF-') || /\.pdf$/i.test(name)) return 'pdf';
  return /\.(jpe?g|png|webp|tiff?)$/i.test(name) ? 'image' : 'other';
}
