import type { PageRef, ProjectDocument } from '@quoin/contract/documents';
import { getDocumentFile, getTiles } from '@quoin/contract/endpoints/documents';
import { readBundle, readTileNumbers, writeTileNumbers, type Tile } from '@quoin/contract/tiles';
import { ignore } from '@/lib/tasks';
import type { Folder } from '@/services/device/folder';
import { boundedFolder } from '@/services/files/boundedFolder';
import { NoRoomError } from '@/services/files/fileStore';
import type { Api } from '@/services/http/api';
import { ApiError } from '@/services/http/apiError';

export interface ProjectPage extends PageRef {
  projectId: string;
}

/** Small enough to arrive on a weak signal, and to lose little when it is cut. */
const BUNDLE_BYTES = 250_000;

// These names are part of the stored format. A name says all that its file holds, so no list of
// what is stored can fall out of step with the disk.
const stemOf = ({ projectId, documentId, page }: ProjectPage) =>
  `${projectId}_${documentId}_${page}`;
const bundleName = (page: ProjectPage, numbers: number[]) =>
  `${stemOf(page)}_${writeTileNumbers(numbers)}.tiles`;
const BUNDLE_NAME = /^(.+)_([\d,-]+)\.tiles$/;
const originalName = ({ projectId, id }: ProjectDocument) => `${projectId}_${id}_original`;

export type Shelf = ReturnType<typeof createShelf>;

/** Documents' files in one folder. Tiles stay in the bundles that they came in: a set has thousands. */
export function createShelf(disk: Folder, budgetBytes: number, api: Api) {
  const folder = boundedFolder(disk, budgetBytes);
  /** For each page, the names of its bundles and the tiles in each. */
  let index: Promise<Map<string, Map<string, number[]>>> | undefined;

  async function readIndex() {
    const pages = new Map<string, Map<string, number[]>>();
    for (const name of await folder.names().catch(() => [])) {
      const [, stem, numbers] = BUNDLE_NAME.exec(name) ?? [];
      if (!stem) continue;
      pages.set(stem, (pages.get(stem) ?? new Map()).set(name, readTileNumbers(numbers, Infinity)));
    }
    return pages;
  }

  async function bundlesOf(page: ProjectPage) {
    const pages = await (index ??= readIndex());
    const bundles = pages.get(stemOf(page)) ?? new Map<string, number[]>();
    pages.set(stemOf(page), bundles);
    return bundles;
  }

  /** Any bytes can be a document, so only their number tells it from a Wi-Fi login page. */
  async function originalUri(document: ProjectDocument) {
    const name = originalName(document);
    return (await disk.facts(name))?.bytes === document.fileBytes ? folder.uri(name) : undefined;
  }

  return {
    heldNumbers: async (page: ProjectPage) => new Set([...(await bundlesOf(page)).values()].flat()),

    /** Those of these tiles that it holds. */
    async readTiles(page: ProjectPage, numbers: number[]) {
      const wanted = new Set(numbers);
      const bundles = await bundlesOf(page);
      const tiles: Tile[] = [];
      for (const [name, held] of bundles) {
        if (!held.some((number) => wanted.has(number))) continue;
        const bundle = await folder.read(name).catch(ignore);
        if (bundle) tiles.push(...readBundle(bundle).filter(({ number }) => wanted.delete(number)));
        else bundles.delete(name);
      }
      return tiles;
    },

    /** Fetches one bundle: as many of these tiles, from the first on, as it has room for. */
    async fetchTiles(page: ProjectPage, wanted: number[], signal?: AbortSignal) {
      const params = { id: page.documentId, page: page.page };
      const query = { numbers: writeTileNumbers(wanted), maxBytes: BUNDLE_BYTES };
      const bundle = await api.report(getTiles, { params, query, signal }, 'tiles');
      const tiles = readBundle(bundle);
      const numbers = tiles.map(({ number }) => number);
      if (!numbers.some((number) => wanted.includes(number))) throw new ApiError('fault');

      const name = bundleName(page, numbers);
      await folder.write(name, bundle).catch(ignore);
      const isStored = (await disk.facts(name)) !== undefined;
      if (isStored) (await bundlesOf(page)).set(name, numbers);
      return { tiles, isStored };
    },

    originalUri,

    async fetchOriginal(document: ProjectDocument, signal?: AbortSignal) {
      const name = originalName(document);
      const call = { params: { id: document.id }, signal };
      await api.downloadWith((asked) => folder.download(name, asked), {
        endpoint: getDocumentFile,
        call,
        type: 'bin',
      });
      const uri = await originalUri(document);
      if (uri) return uri;
      throw (await disk.facts(name)) ? new ApiError('unreachable') : new NoRoomError();
    },

    bytesOf: (projectId: string) => folder.bytesWhere((name) => name.startsWith(`${projectId}_`)),

    async removeWhere(isUnwanted: (projectId: string, documentId: string) => boolean) {
      await folder.removeWhere((name) => {
        const [projectId = '', documentId = ''] = name.split('_');
        return isUnwanted(projectId, documentId);
      });
      index = undefined;
    },

    close: folder.close,
  };
}
