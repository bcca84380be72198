import { createTurns, ignore } from '@/lib/tasks';
import type { Download, Folder } from '../device/folder';

/** A folder that stays within a budget by dropping the files that were used longest ago. */
export function boundedFolder(folder: Folder, budgetBytes: number) {
  const inTurn = createTurns();
  /** Sizes by name, least recently used first. Measuring waits until something is written. */
  let sizes: Map<string, number> | undefined;
  let closed = false;

  const whileOpen = (task: () => Promise<void>) =>
    inTurn(async () => (closed ? undefined : task()));

  async function measure() {
    const files = [];
    for (const name of await folder.names()) {
      const facts = await folder.facts(name);
      if (facts) files.push({ name, ...facts });
    }
    files.sort((a, b) => a.modifiedAt - b.modifiedAt);
    return new Map(files.map(({ name, bytes }) => [name, bytes]));
  }

  function noteUse(name: string, bytes = sizes?.get(name)) {
    sizes?.delete(name);
    if (bytes !== undefined) sizes?.set(name, bytes);
  }

  async function remove(name: string) {
    await folder.remove(name);
    sizes?.delete(name);
  }

  async function makeRoomFor(bytes: number) {
    sizes ??= await measure();
    let excess = [...sizes.values()].reduce((a, b) => a + b, bytes - budgetBytes);
    for (const [oldest, size] of sizes) {
      if (excess <= 0) break;
      await remove(oldest);
      excess -= size;
    }
  }

  return {
    uri(name: string) {
      noteUse(name);
      return folder.uri(name);
    },

    names: folder.names,
    read: folder.read,

    bytesWhere: (isCounted: (name: string) => boolean) =>
      inTurn(async () => {
        sizes ??= await measure();
        return [...sizes].reduce((sum, [name, bytes]) => sum + (isCounted(name) ? bytes : 0), 0);
      }),

    async download(name: string, download: Download) {
      const result = await folder.download(name, download);
      await inTurn(async () => {
        if (closed) return remove(name);
        noteUse(name, (await folder.facts(name))?.bytes);
        return makeRoomFor(0);
      });
      return result;
    },

    write: (name: string, bytes: Uint8Array<ArrayBuffer>) =>
      whileOpen(async () => {
        await makeRoomFor(bytes.length);
        await folder.write(name, bytes);
        noteUse(name, bytes.length);
      }),

    removeWhere: (isUnwanted: (name: string) => boolean) =>
      whileOpen(async () => {
        for (const name of (await folder.names()).filter(isUnwanted)) await remove(name);
      }).catch(ignore),

    /** Lets what was begun finish and drops the rest, so nothing is written after a sign-out. */
    close() {
      closed = true;
      return inTurn(async () => {});
    },
  };
}
