import type { Change } from '@quoin/contract/changes';
import type { ReaderScope } from '../log/sources';
import type { Place } from './cursor';
import type { Pending } from './pending';

// A record can be 300 bytes or 3 MB, so each read is sized by what the ones before it weighed.
const FIRST_BATCH = 8;
const BATCH_GROWTH = 8;
/** Other requests are served between batches. */
const BATCH_BYTES = 192 * 1024;

/** Writes changes as JSON until they reach `maxBytes`. What is `left` comes after the place `last`. */
export async function fillPage(scope: ReaderScope, pending: Pending[], maxBytes: number) {
  /** Each but the first starts with its comma. */
  const changes: Buffer[] = [];
  let last: Place | undefined;
  let room = maxBytes;

  for (const [index, { source, listed }] of pending.entries()) {
    const { type } = source.kind;
    for (let sent = 0, size = source.isHeavy ? 1 : FIRST_BATCH; sent < listed.length;) {
      const batch = listed.slice(sent, sent + size);
      const ids = batch.map(({ id }) => id);
      if (await source.isHeavy?.(scope, ids)) scope.moveToThread();
      const found = new Map((await source.read(scope, ids)).map((one) => [one.id, one]));

      const roomBefore = room;
      for (const { id, order } of batch) {
        const change: Change = { type, id, record: null, ...found.get(id) };
        const written = Buffer.from((last ? ',' : '') + JSON.stringify(change));
        room -= written.length;
        if (room < 0 && last) {
          const left = [{ source, listed: listed.slice(sent) }, ...pending.slice(index + 1)];
          return { changes, last, left };
        }
        changes.push(written);
        last = { type, id, order };
        sent++;
      }
      const fitting = Math.ceil((Math.min(room, BATCH_BYTES) * batch.length) / (roomBefore - room));
      size = Math.max(1, Math.min(fitting, size * BATCH_GROWTH));
    }
  }
  return { changes, last, left: [] };
}
