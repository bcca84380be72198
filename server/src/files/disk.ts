import { createReadStream } from 'node:fs';
import { mkdir, open, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Settings } from '../settings';

type Media = Pick<Settings, 'mediaDir'>;

/**
 * Bytes, or a file to copy, by name: `full.jpg`, or `tiles/2-3.webp` for one of many. The server
 * chooses the names, and they never hold a user's text.
 */
export type Files = Record<string, Uint8Array | { path: string }>;

const folderOf = ({ mediaDir }: Media, key: string) => join(mediaDir, key.slice(0, 2));

export function filePath(media: Media, key: string, name: string) {
  return join(folderOf(media, key), `${key}.${name}`);
}

async function flushFolder(path: string) {
  // Windows cannot flush a folder, and journals its entries by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Resolves once the files, and their names, would outlast a power cut. */
export async function writeFiles(media: Media, key: string, files: Files) {
  const folders = new Set([media.mediaDir, folderOf(media, key)]);
  for (const [name, content] of Object.entries(files)) {
    const path = filePath(media, key, name);
    await mkdir(dirname(path), { recursive: true });
    const bytes = 'path' in content ? createReadStream(content.path) : content;
    await writeFile(path, bytes, { flush: true });
    folders.add(dirname(path));
  }
  await Promise.all([...folders].map(flushFolder));
}

export async function removeFiles(media: Media, key: string) {
  const folder = folderOf(media, key);
  const names = await readdir(folder).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return [];
    throw error;
  });
  for (const name of names.filter((each) => each.startsWith(`${key}.`))) {
    await rm(join(folder, name), { recursive: true, force: true });
  }
}
