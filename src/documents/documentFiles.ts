import { fileName } from '@/lib/fileTypes';
import type { Workspace } from '@/sync/workspace';
import { documentFolders } from './folders';
import type { ShownDocument } from './listing';
import { splitFileName } from './naming';
import type { TileSource } from './pageTiles';
import { createShelf, type ProjectPage } from './shelf';

/** More than the largest document. */
const SEEN_BUDGET_BYTES = 300 * 2 ** 20;

/** Gives a document's tiles and its file: from the phone if it has them, or else from the server. */
export function openDocumentFiles({ device, user, api, http, files }: Workspace) {
  const folders = documentFolders(device, user.id);
  const kept = createShelf(folders.kept, Infinity, api);
  const seen = createShelf(folders.seen, SEEN_BUDGET_BYTES, api);
  files.onRemoved((isUnwanted) => seen.removeWhere(isUnwanted));

  return {
    kept,

    tilesOf: (page: ProjectPage): TileSource => ({
      async read(numbers) {
        const tiles = await kept.readTiles(page, numbers);
        const rest = numbers.filter((number) => !tiles.some((tile) => tile.number === number));
        return [...tiles, ...(await seen.readTiles(page, rest))];
      },
      async fetch(numbers) {
        http.connection.requireOnline();
        return (await seen.fetchTiles(page, numbers)).tiles;
      },
    }),

    /** Opens the share sheet on the file as it was sent. */
    async share(document: ShownDocument, signal: AbortSignal) {
      const uri =
        (await folders.unsent.uri(document.id)) ??
        (await kept.originalUri(document)) ??
        (await seen.originalUri(document)) ??
        (await seen.fetchOriginal(document, signal));
      const { stem, extension = 'bin' } = splitFileName(document.fileName);
      await device.files.shareCopy(uri, fileName(stem, extension));
    },

    bytesOf: async (projectId: string) =>
      (await kept.bytesOf(projectId)) + (await seen.bytesOf(projectId)),

    async close() {
      await Promise.all([kept.close(), seen.close()]);
    },
  };
}
