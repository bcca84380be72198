import { z } from 'zod';
import { ignore } from '@/lib/tasks';
import type { Documents } from '@/services/storage/documents';
import { queuePrefix } from '@/services/storage/keys';
import type { QueueItem } from './queueItem';
import { sharesRecordWith } from './queueRules';
import { createQueueStore } from './queueStore';
import type { WriteKind } from './writeKind';

const QUEUE_FORMAT = 1;

const storedItemSchema = z.object({
  format: z.literal(QUEUE_FORMAT),
  id: z.string(),
  kind: z.string(),
  projectId: z.string(),
  position: z.number(),
  idempotencyKey: z.string(),
  baseVersion: z.number(),
  payload: z.unknown(),
  state: z.enum(['pending', 'failed', 'conflict']),
  attempts: z.number(),
  lastError: z.string().optional(),
  isOutcomeUnknown: z.boolean().optional(),
  fields: z.record(z.string(), z.string()).optional(),
  current: z.unknown().optional(),
  createdAt: z.string(),
});

export type StoredQueue = Awaited<ReturnType<typeof openStoredQueue>>;

/** One user's queue items, in memory and on disk, one document an item. */
export async function openStoredQueue(documents: Documents, userId: string, kinds: WriteKind[]) {
  const prefix = queuePrefix(userId);
  const unwritten = new Set<string>();
  /** Accepted items that are still on disk, newest first. */
  let retained: QueueItem[] = [];

  function kindOf({ kind: name }: { kind: string }) {
    const kind = kinds.find((candidate) => candidate.name === name);
    if (!kind) throw new Error(`The kind ${name} is not registered.`);
    return kind;
  }

  async function read(name: string): Promise<QueueItem> {
    const { format: _format, ...stored } = storedItemSchema.parse(await documents.read(name));
    const kind = kindOf(stored);
    const payload = kind.payload.parse(stored.payload);
    const current = kind.current?.safeParse(stored.current).data;
    return { ...stored, payload, current, records: kind.records(payload) };
  }

  async function write({ records: _records, ...item }: QueueItem) {
    await documents.write(prefix + item.id, JSON.stringify({ format: QUEUE_FORMAT, ...item }));
    unwritten.delete(item.id);
  }

  const found = await Promise.allSettled(documents.names(prefix).map(read));
  const readable = found.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  readable.sort((a, b) => a.position - b.position);
  const store = createQueueStore(readable, found.length - readable.length);

  const items = () => store.getState().items;
  const find = (id: string | undefined) =>
    id === undefined ? undefined : items().find((item) => item.id === id);

  const unwrittenItems = () => items().filter(({ id }) => unwritten.has(id));

  function show(item: QueueItem) {
    store.setState({ items: items().map((other) => (other.id === item.id ? item : other)) });
  }

  return {
    store,
    kindOf,
    items,
    find,

    /** `add` and `replace` hold the user's own work: they reject, changing nothing, unless it is stored. */
    async add(item: QueueItem) {
      await write(item).catch(async (error) => {
        // iOS keeps a refused value in memory and stores it with the next write that succeeds.
        await documents.remove(prefix + item.id).catch(ignore);
        throw error;
      });
      store.setState({ items: items().concat(item) });
    },

    async replace(item: QueueItem) {
      await write(item);
      show(item);
    },

    /** Records how sending went. A full store must not stop the queue, which is what empties it. */
    async note(item: QueueItem) {
      await write(item).catch(() => unwritten.add(item.id));
      show(item);
    },

    hide(id: string) {
      store.setState({ items: items().filter((item) => item.id !== id) });
    },

    erase: (id: string) => documents.remove(prefix + id),

    /**
     * Erases an accepted item, and gives all that it could erase. Where a full store has kept a
     * later item from noting its new version, the accepted one stays on disk: sending it again
     * after a restart moves the later one on just as before.
     */
    async retire(accepted: QueueItem) {
      for (const item of unwrittenItems()) await write(item).catch(ignore);
      const dependants = unwrittenItems();
      const kept: QueueItem[] = [];
      const erased: QueueItem[] = [];
      for (const item of [accepted, ...retained]) {
        const isNeeded = [...dependants, ...kept].some(sharesRecordWith(item));
        if (isNeeded) kept.push(item);
        else {
          await documents.remove(prefix + item.id).then(
            () => erased.push(item),
            () => kept.push(item),
          );
        }
      }
      retained = kept;
      return erased;
    },
  };
}
