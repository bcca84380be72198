import type { Documents } from './documents';

export const STORAGE_FULL_MESSAGE =
  'This could not be saved because the phone’s storage is full. Free some space and try again.';

/**
 * iOS keeps values up to 1,024 characters in one shared file, and deletes a value's own file before
 * moving it there. Padding keeps each in its own file, where replacing it cannot lose it.
 */
const SHORTEST_TEXT = 1025;

/** The same documents, for what the server cannot give back: the cache makes room for them. */
export function withPriority(documents: Documents, makeRoom: () => Promise<boolean>): Documents {
  const latest = new Map<string, string>();
  return {
    ...documents,

    async write(name, text) {
      latest.set(name, text);
      try {
        // A write that had to wait for room must not undo a later one, or a removal.
        while (latest.get(name) === text) {
          try {
            return await documents.write(name, text.padEnd(SHORTEST_TEXT));
          } catch (cause) {
            if (!(await makeRoom())) throw new Error(STORAGE_FULL_MESSAGE, { cause });
          }
        }
      } finally {
        if (latest.get(name) === text) latest.delete(name);
      }
    },

    remove(name) {
      latest.delete(name);
      return documents.remove(name);
    },
  };
}
