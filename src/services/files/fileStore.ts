import type { Folder } from '../device/folder';
import type { Api, ServerFile } from '../http/api';
import { boundedFolder } from './boundedFolder';

/** A file that the server keeps and never changes. `name` is unique within its project. */
export interface StoredFile extends ServerFile {
  projectId: string;
  name: string;
}

export class NoRoomError extends Error {
  constructor() {
    super('The phone’s storage is full. Free some space to see this.');
  }
}

// Part of the stored format.
const nameOf = ({ projectId, name, type }: StoredFile) => `${projectId}_${name}.${type}`;
const projectOf = (name: string) => name.slice(0, name.indexOf('_'));

export type FileStore = ReturnType<typeof createFileStore>;

/** Copies of the server's files, within a budget. Showing one needs no token and no signal. */
export function createFileStore(disk: Folder, budgetBytes: number, api: Api) {
  const folder = boundedFolder(disk, budgetBytes);
  const heldUri = (file: StoredFile) => folder.uri(nameOf(file));

  async function download(file: StoredFile, signal?: AbortSignal) {
    const request = { ...file, call: { ...file.call, signal } };
    await api.downloadWith((asked) => folder.download(nameOf(file), asked), request);
    const found = await heldUri(file);
    if (!found) throw new NoRoomError();
    return found;
  }

  const uri = async (file: StoredFile, signal?: AbortSignal) =>
    (await heldUri(file)) ?? download(file, signal);

  return {
    /** The file's address on the phone, once it has been downloaded if need be. */
    uri,
    heldUri,

    async bytes(file: StoredFile) {
      await uri(file);
      return folder.read(nameOf(file));
    },

    /** Saves downloading a file of which the phone has the bytes. */
    keep: (file: StoredFile, bytes: Uint8Array<ArrayBuffer>) => folder.write(nameOf(file), bytes),

    async missing(files: StoredFile[]) {
      const held = new Set(files.length > 0 ? await folder.names() : []);
      return files.filter((file) => !held.has(nameOf(file)));
    },

    bytesOf: (projectId: string) => folder.bytesWhere((name) => projectOf(name) === projectId),

    /** Removes all of a project's files but these. */
    keepOnly(projectId: string, files: StoredFile[]) {
      const kept = new Set(files.map(nameOf));
      return folder.removeWhere((name) => projectOf(name) === projectId && !kept.has(name));
    },

    removeProjects: (isUnwanted: (projectId: string) => boolean) =>
      folder.removeWhere((name) => isUnwanted(projectOf(name))),

    close: folder.close,
  };
}
