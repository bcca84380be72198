import { ignore } from '@/lib/tasks';
import type { KeyValueStore } from '../device/device';

/** Android cannot read back a value over about 2 MB. This is 1.2 MB at most in UTF-8. */
const PART_LENGTH = 400_000;
const PART_KEY = /^(.*)#part-(\d+)-\d+$/s;
const POINTER = /^parts:(\d+):(\d+)$/;

const partKey = (name: string, edition: number, index: number) =>
  `${name}#part-${edition}-${index}`;

function split(text: string) {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    // Half of a surrogate pair would not survive the trip through UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}

export type Documents = Awaited<ReturnType<typeof openDocuments>>;

/**
 * JSON texts of any size, by name. A long one is written in parts and then pointed to, so an app
 * that is killed at any moment finds the old text or the new one, whole.
 */
export async function openDocuments(storage: KeyValueStore) {
  const names = new Set<string>();
  const partKeys = new Map<string, string[]>();
  const busy = new Map<string, Promise<unknown>>();
  let lastEdition = 0;
  let closed = false;

  function notePart(name: string, key: string) {
    partKeys.set(name, [...(partKeys.get(name) ?? []), key]);
  }

  async function removeParts(name: string, kept: string[] = []) {
    const stale = partKeys.get(name)?.filter((key) => !kept.includes(key));
    if (!stale?.length) return;
    await storage.remove(stale).then(() => partKeys.set(name, kept), ignore);
  }

  function inTurn<Result>(name: string, task: () => Promise<Result>) {
    if (closed) return Promise.reject(new Error('The store is closed.'));
    const result = (busy.get(name) ?? Promise.resolve()).then(task);
    const done = result.catch(ignore).then(() => {
      if (busy.get(name) === done) busy.delete(name);
    });
    busy.set(name, done);
    return result;
  }

  async function writeInParts(name: string, text: string) {
    const edition = ++lastEdition;
    const before = partKeys.get(name) ?? [];
    const written: string[] = [];
    try {
      for (const part of split(text)) {
        const key = partKey(name, edition, written.length);
        await storage.set(key, part);
        notePart(name, key);
        written.push(key);
      }
      await storage.set(name, `parts:${edition}:${written.length}`);
      return written;
    } catch (error) {
      await removeParts(name, before);
      throw error;
    }
  }

  for (const key of await storage.keys()) {
    const [, name, edition] = PART_KEY.exec(key) ?? [];
    if (name === undefined) names.add(key);
    else notePart(name, key);
    lastEdition = Math.max(lastEdition, Number(edition ?? 0));
  }
  for (const name of partKeys.keys()) if (!names.has(name)) await removeParts(name);

  return {
    names: (prefix: string) => [...names].filter((name) => name.startsWith(prefix)),

    /** Gives undefined where there is no such document, and rejects where it cannot be read. */
    read: (name: string) =>
      inTurn(name, async (): Promise<unknown> => {
        const text = names.has(name) ? await storage.get(name) : null;
        if (text === null) return undefined;
        const [, edition, count] = POINTER.exec(text) ?? [];
        if (!count) return JSON.parse(text);
        const parts = await Promise.all(
          Array.from({ length: Number(count) }, (_, index) =>
            storage.get(partKey(name, Number(edition), index)),
          ),
        );
        if (parts.includes(null)) throw new Error(`A part of ${name} is missing.`);
        return JSON.parse(parts.join(''));
      }),

    write: (name: string, text: string) =>
      inTurn(name, async () => {
        let parts: string[] = [];
        if (text.length > PART_LENGTH) parts = await writeInParts(name, text);
        else await storage.set(name, text);
        names.add(name);
        await removeParts(name, parts);
      }),

    remove: (name: string) =>
      inTurn(name, async () => {
        await storage.remove([name]);
        names.delete(name);
        await removeParts(name);
      }),

    /** Lets what was begun finish and refuses the rest, so nothing is written after a sign-out. */
    async close() {
      closed = true;
      await Promise.all(busy.values());
    },
  };
}
