import { createStore, del, get, keys, set } from 'idb-keyval';
import { isFileOfType } from '@/lib/fileTypes';
import type { OpenFolder } from '@/services/device/folder';
import { STORAGE_FULL_KEY } from './settings';

const store = createStore('quoin-files', 'files');
const addresses = new Map<string, string>();

function revokeAddress(path: string) {
  URL.revokeObjectURL(addresses.get(path) ?? '');
  addresses.delete(path);
}

/** IndexedDB stands in for the phone's disk, so that files outlast a reload. */
export const openBrowserFolder: OpenFolder = (place, folderName) => {
  const prefix = `${place}/${folderName}/`;
  const find = (name: string) => get<File>(prefix + name, store);

  async function open(name: string) {
    const file = await find(name);
    if (!file) throw new Error(`${name} does not exist`);
    return file;
  }

  async function write(name: string, content: BlobPart) {
    if (localStorage.getItem(STORAGE_FULL_KEY)) throw new Error('No space left on device');
    await set(prefix + name, new File([content], name, { type: 'image/jpeg' }), store);
    revokeAddress(prefix + name);
  }

  async function names() {
    const paths = await keys<string>(store);
    return paths.filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
  }

  async function remove(name: string) {
    await del(prefix + name, store);
    revokeAddress(prefix + name);
  }

  return {
    names,
    write,
    remove,

    async uri(name) {
      const path = prefix + name;
      const file = await find(name);
      if (file && !addresses.has(path)) addresses.set(path, URL.createObjectURL(file));
      return file && addresses.get(path);
    },

    async facts(name) {
      const file = await find(name);
      return file && { bytes: file.size, modifiedAt: file.lastModified };
    },

    read: async (name) => new Uint8Array(await (await open(name)).arrayBuffer()),

    async moveIn(uri, name) {
      await write(name, await (await fetch(uri)).arrayBuffer());
      URL.revokeObjectURL(uri);
    },

    async download(name, { url, headers, signal, onProgress, type }) {
      let bytes: Uint8Array<ArrayBuffer>;
      try {
        const response = await fetch(url, { headers, signal });
        if (!response.ok) return response.status;
        const watch = new TransformStream({
          transform(chunk, output) {
            onProgress();
            output.enqueue(chunk);
          },
        });
        bytes = new Uint8Array(await new Response(response.body?.pipeThrough(watch)).arrayBuffer());
      } catch {
        return 'cut';
      }
      if (!isFileOfType(bytes, type)) return 'wrongType';
      return write(name, bytes).then(
        () => 'stored' as const,
        () => 'noRoom' as const,
      );
    },

    attach: async (name, form) => form.append('file', await open(name)),

    async clear() {
      await Promise.all((await names()).map(remove));
    },
  };
};
