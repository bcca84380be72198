import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { FILE_TYPES, isFileOfType, type FileType } from '@/lib/fileTypes';
import type { Downloaded, OpenFolder } from './folder';

/** Writing is synchronous, so one name serves every file on its way in. */
const UNFINISHED = '.unfinished';

const NEARLY_FULL_BYTES = 10 * 2 ** 20;

/** Counts from 0 in each run, so that what a killed run left is written over. */
let downloadCount = 0;

function startsAs(type: FileType, file: File) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return isFileOfType(handle.readBytes(FILE_TYPES[type].signature.length), type);
  } finally {
    handle.close();
  }
}

/** The library gives a refusal's status only in its message. */
function causeOf(error: unknown): Downloaded {
  const [, status] = /status:? (\d{3})/.exec(String(error)) ?? [];
  if (status) return Number(status);
  return Paths.availableDiskSpace < NEARLY_FULL_BYTES ? 'noRoom' : 'cut';
}

export const openExpoFolder: OpenFolder = (place, folderName) => {
  const folder = () => new Directory(place === 'cache' ? Paths.cache : Paths.document, folderName);

  function existing(name: string) {
    const file = new File(folder(), name);
    return file.exists ? file : undefined;
  }

  function destination(name: string) {
    folder().create({ idempotent: true, intermediates: true });
    return new File(folder(), name);
  }

  return {
    async names() {
      const entries = folder().exists ? folder().list() : [];
      return entries.map(({ name }) => name).filter((name) => name !== UNFINISHED);
    },

    uri: async (name) => existing(name)?.uri,

    async facts(name) {
      const file = existing(name);
      return file && { bytes: file.size, modifiedAt: file.lastModified ?? 0 };
    },

    read: async (name) => new File(folder(), name).bytes(),

    async write(name, bytes) {
      const file = destination(UNFINISHED);
      file.create({ overwrite: true });
      file.write(bytes);
      file.moveSync(destination(name), { overwrite: true });
    },

    moveIn: async (uri, name) => new File(uri).moveSync(destination(name), { overwrite: true }),

    async download(name, { url, type, ...options }) {
      const file = new File(Paths.cache, `download-${downloadCount++}`);
      let isStored = false;
      try {
        await File.downloadFileAsync(url, file, { ...options, idempotent: true });
        if (!startsAs(type, file)) return 'wrongType';
        file.moveSync(destination(name), { overwrite: true });
        isStored = true;
        return 'stored';
      } catch (error) {
        return causeOf(error);
      } finally {
        if (!isStored && file.exists) file.delete();
      }
    },

    async attach(name, form, type) {
      const part = { uri: new File(folder(), name).uri, name, type: FILE_TYPES[type].mimeType };
      // React Native's FormData takes a file by its address, which the web's types do not know.
      form.append('file', part as unknown as Blob);
    },

    remove: async (name) => existing(name)?.delete(),

    async clear() {
      if (folder().exists) folder().delete();
    },
  };
};
