import axios, { type AxiosAdapter } from 'axios';
import { isFileOfType } from '@/lib/fileTypes';
import type { PickedImage } from '@/services/device/camera';
import type { OpenFolder } from '@/services/device/folder';

/** A phone's files by path. `home` begins every address, and changes when iOS updates the app. */
export function createMemoryDisk(adapter?: AxiosAdapter) {
  const files = new Map<string, { bytes: Uint8Array<ArrayBuffer>; modifiedAt: number }>();
  let serial = 0;

  const pathOf = (uri: string) => uri.replace(disk.home, '');

  function open(path: string) {
    if (!files.has(path)) throw new Error(`${path} does not exist`);
    return files.get(path)!;
  }

  function write(path: string, bytes: Uint8Array<ArrayBuffer>) {
    if (disk.usedBytes() + bytes.length > disk.capacityBytes) throw new Error('No space left');
    files.set(path, { bytes, modifiedAt: ++serial });
  }

  const openFolder: OpenFolder = (place, folderName) => {
    const at = `${place}/${folderName}/`;
    return {
      names: async () => disk.paths(at).map((path) => path.slice(at.length)),
      uri: async (name) => (files.has(at + name) ? disk.home + at + name : undefined),
      async facts(name) {
        const file = files.get(at + name);
        return file && { ...file, bytes: file.bytes.length };
      },
      read: async (name) => open(at + name).bytes,
      write: async (name, bytes) => write(at + name, bytes),
      async moveIn(uri, name) {
        files.set(at + name, open(pathOf(uri)));
        files.delete(pathOf(uri));
      },
      async download(name, { url, headers, signal, onProgress, type }) {
        const { origin: baseURL, pathname, search } = new URL(url);
        const request = { baseURL, adapter, headers, signal, onDownloadProgress: onProgress };
        const reply = await axios
          .get(pathname + search, { ...request, responseType: 'arraybuffer', validateStatus: null })
          .catch(() => undefined);
        if (reply?.status !== 200) return reply?.status ?? 'cut';
        const bytes = new Uint8Array(reply.data);
        if (!isFileOfType(bytes, type)) return 'wrongType';
        if (disk.usedBytes() + bytes.length > disk.capacityBytes) return 'noRoom';
        write(at + name, bytes);
        return 'stored';
      },
      attach: async (name, form) => form.append('file', new Blob([open(at + name).bytes]), name),
      remove: async (name) => void files.delete(at + name),
      clear: async () => disk.paths(at).forEach((path) => files.delete(path)),
    };
  };

  const disk = {
    home: 'file:///first-home/',
    capacityBytes: Infinity,
    openFolder,
    paths: (start = '') => [...files.keys()].filter((path) => path.startsWith(start)),
    usedBytes: () => [...files.values()].reduce((sum, { bytes }) => sum + bytes.length, 0),
    bytesAt: (uri: string) => open(pathOf(uri)).bytes,

    temporary(bytes: Uint8Array<ArrayBuffer>) {
      const path = `temporary/${++serial}`;
      write(path, bytes);
      return disk.home + path;
    },
  };
  return disk;
}

/** A camera that a test commands. It takes whatever begins as a JPEG does for an image. */
export function createMemoryCamera(disk: ReturnType<typeof createMemoryDisk>) {
  const camera = {
    /** What Android holds for an app that it killed while the camera was open. */
    pending: [] as PickedImage[],
    pick: async (): Promise<PickedImage[] | 'denied'> => [],
    recover: async () => camera.pending.splice(0),
    async shrink(uri: string) {
      const bytes = disk.bytesAt(uri);
      return bytes[0] === 0xff ? disk.temporary(bytes) : undefined;
    },
    openSettings: async () => {},
  };
  return camera;
}
