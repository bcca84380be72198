import type { Change } from '@quoin/contract/changes';
import type { ReplyWriter } from '../http/earlyReply';
import { MoveToThread } from '../http/moveToThread';
import type { ReaderScope, Source } from '../log/sources';
import type { Place } from './cursor';
import type { Pending } from './pending';

// A record can be 300 bytes or 3 MB, so each read is sized by what the ones before it weighed.
const FIRST_BATCH = 8;
const BATCH_GROWTH = 8;
/** Other requests are served between batches. */
const BATCH_BYTES = 192 * 1024;

/** Gives nothing if they need a worker thread and it is too late to move. The next page will. */
async function readBatch(scope: ReaderScope, source: Source, ids: string[], reply: ReplyWriter) {
  try {
    if (await source.isHeavy?.(scope, ids)) scope.moveToThread();
    return new Map((await source.read(scope, ids)).map((one) => [one.id, one]));
  } catch (error) {
    if (error instanceof MoveToThread && reply.hasStarted()) return undefined;
    throw error;
  }
}

/** Writes changes until they reach `maxBytes`. What is `left` comes after the place `last`. */
export async function fillPage(
  scope: ReaderScope,
  pending: Pending[],
  maxBytes: number,
  reply: ReplyWriter,
) {
  let last: Place | undefined;
  let room = maxBytes;

  for (const [index, { source, listed }] of pending.entries()) {
    const { type } = source.kind;
    const endAfter = (sent: number) => ({
      last,
      left: [{ source, listed: listed.slice(sent) }, ...pending.slice(index + 1)],
    });

    for (let sent = 0, size = source.isHeavy ? 1 : FIRST_BATCH; sent < listed.length;) {
      const batch = listed.slice(sent, sent + size);
      const ids = batch.map(({ id }) => id);
      const found = await readBatch(scope, source, ids, reply);
      if (!found) return endAfter(sent);

      const roomBefore = room;
      for (const { id, order } of batch) {
        const change: Change = { type, id, record: null, ...found.get(id) };
        const json = Buffer.from((last ? ',' : '') + JSON.stringify(change));
        room -= json.length;
        if (room < 0 && last) return endAfter(sent);
        reply.add(json);
        last = { type, id, order };
        sent++;
      }
      const fitting = Math.ceil((Math.min(room, BATCH_BYTES) * batch.length) / (roomBefore - room));
      size = Math.max(1, Math.min(fitting, size * BATCH_GROWTH));
    }
  }
  return { last, left: [] };
}
