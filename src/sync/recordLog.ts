import type { z } from 'zod';
import { lengthOf, type Batch } from './batches';

/** A record as the project's log had it at `position`. A null `record` says that it is gone. */
export interface Entry<Shape = unknown> {
  id: string;
  position: number;
  order?: number;
  record: Shape | null;
}

/** The latest entry of each record in a group, by id. */
export type Entries<Shape = unknown> = ReadonlyMap<string, Entry<Shape>>;

const MOST_LOOSE_BATCHES = 16;
const SMALL_LENGTH = 64 * 1024;

type StoredEntry = [id: string, position: number, order: number | null, record: unknown];

/** A tuple schema would take a third of the time that a long bill needs to open. */
const isStoredEntry = (entry: unknown): entry is StoredEntry =>
  Array.isArray(entry) && typeof entry[0] === 'string' && Number.isInteger(entry[1]);

export const toStored = (entries: Entry[]) =>
  entries.map(({ id, position, order = null, record }) => [id, position, order, record]);

export function fromStored(content: unknown): Entry[] | undefined {
  if (!Array.isArray(content) || !content.every(isStoredEntry)) return undefined;
  return content.map(([id, position, order, record]) => ({
    id,
    position,
    order: order ?? undefined,
    record,
  }));
}

export function withEntries(held: Entries | undefined, later: Entry[]): Entries {
  const entries = new Map(held);
  for (const entry of later) entries.set(entry.id, entry);
  return entries;
}

/** A record that cannot be read counts as gone, or an older copy would show in its place. */
export function checked(entries: Entry[], schema: z.ZodType) {
  let isReadable = true;
  const readable = entries.map((entry) => {
    if (entry.record === null) return entry;
    const { success, data = null } = schema.safeParse(entry.record);
    isReadable &&= success;
    return { ...entry, record: data };
  });
  return { entries: readable, isReadable };
}

/** The records in their order. One that has none yet goes last. */
export function listOf<Shape>(entries: Entries<Shape>) {
  const orderOf = ({ order = Number.MAX_SAFE_INTEGER }: Entry) => order;
  return [...entries.values()]
    .sort((a, b) => orderOf(a) - orderOf(b))
    .flatMap(({ record }) => (record === null ? [] : [record]));
}

/**
 * Which of a list's batches to write again as one. Changes are merged among themselves once they
 * are many, so that deciding a row never rewrites a long bill, and into the rest once they are large.
 */
export function dueForMerging(batches: Batch[]) {
  const changes = batches.slice(batches.findLastIndex(({ isBase }) => isBase) + 1);
  if (lengthOf(changes) > Math.max(lengthOf(batches) / 3, SMALL_LENGTH)) return batches;
  return changes.length > MOST_LOOSE_BATCHES ? changes : [];
}
