import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { IMAGE_SIZES, type ImageSize } from '@quoin/contract/attachments';

const folderOf = (mediaDir: string, blobKey: string) => join(mediaDir, blobKey.slice(0, 2));

export function imagePath(mediaDir: string, blobKey: string, size: ImageSize) {
  return join(folderOf(mediaDir, blobKey), `${blobKey}.${size}.jpg`);
}

async function flushFolder(path: string) {
  // Windows cannot flush a folder, and journals its entries by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Resolves once the files, and their names, would outlast a power cut. */
export async function writeImages(
  mediaDir: string,
  blobKey: string,
  images: Record<ImageSize, Buffer>,
) {
  const folder = folderOf(mediaDir, blobKey);
  await mkdir(folder, { recursive: true });
  for (const size of IMAGE_SIZES) {
    await writeFile(imagePath(mediaDir, blobKey, size), images[size], { flush: true });
  }
  await Promise.all([folder, mediaDir].map(flushFolder));
}

export async function removeImages(mediaDir: string, blobKey: string) {
  for (const size of IMAGE_SIZES) await rm(imagePath(mediaDir, blobKey, size), { force: true });
}
