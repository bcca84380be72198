import assert from 'node:assert/strict';
import type { QueueItem } from '@/sync/queueItem';
import { sharesRecordWith } from '@/sync/queueRules';

/** A queue item under one key, as the simulation has watched it. */
export interface Watched {
  item: QueueItem;
  /** The user discarded it or saved something in its place, so it need not have arrived. */
  isGivenUp?: boolean;
  check?(reply: unknown): unknown;
}

/** `watched` holds one phone's writes, and `stored` the server's first replies, in order, by key. */
export async function judge(watched: Map<string, Watched>, stored: Map<string, unknown>) {
  for (const [key, { item, isGivenUp, check }] of watched) {
    assert.ok(stored.has(key) || isGivenUp, `a ${item.kind} was lost`);
    if (stored.has(key)) await check?.(stored.get(key));
  }

  const made = [...watched.values()].map(({ item }) => item.id);
  const arrived = [...stored.keys()]
    .flatMap((key) => watched.get(key) ?? [])
    .filter(({ isGivenUp }) => !isGivenUp)
    .map(({ item }) => item);
  arrived.forEach((item, index) => {
    for (const later of arrived.slice(index + 1).filter(sharesRecordWith(item))) {
      assert.ok(
        made.indexOf(later.id) > made.indexOf(item.id),
        `a ${item.kind} overtook a ${later.kind}`,
      );
    }
  });
}
