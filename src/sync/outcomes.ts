import type { FieldMessages } from '@quoin/contract/common';
import { sendable } from './queueRules';
import type { SenderParts } from './sender';
import type { StoredQueue } from './storedQueue';

/** How long a form waits for its reply before it leaves the item to the queue. */
const REPLY_WAIT_MS = 2500;

export type Submitted<Reply> =
  | { status: 'synced'; reply: Reply }
  | { status: 'queued' | 'conflict'; itemId: string }
  | { status: 'failed'; itemId: string; message: string; fields: FieldMessages }
  | { status: 'notStored'; message: string };

/** Tells a waiting form what became of its write, so that a refusal can show at its fields. */
export function createOutcomes(stored: StoredQueue, { connection, clock }: SenderParts) {
  const { store } = stored;
  const replyListeners = new Map<string, (reply: unknown) => void>();

  /** What a form can be told now, or undefined while a reply may be a moment away. */
  function outcomeOf(itemId: string): Submitted<never> | undefined {
    const queued = { status: 'queued', itemId } as const;
    if (!connection.isOnline() || store.getState().backoff) return queued;
    const item = stored.find(itemId);
    if (item?.state === 'conflict') return { status: 'conflict', itemId };
    if (item?.state === 'failed') {
      return { status: 'failed', itemId, message: item.lastError ?? '', fields: item.fields ?? {} };
    }
    return item && [...sendable(stored.items())].includes(item) ? undefined : queued;
  }

  function awaitOutcome<Reply>(itemId: string) {
    return new Promise<Submitted<Reply>>((resolve) => {
      const look = () => tell(outcomeOf(itemId));
      const stops = [
        store.subscribe(look),
        connection.store.subscribe(look),
        clock.after(REPLY_WAIT_MS, () => tell({ status: 'queued', itemId })),
        () => replyListeners.delete(itemId),
      ];
      replyListeners.set(itemId, (reply) => tell({ status: 'synced', reply: reply as Reply }));

      function tell(outcome: Submitted<Reply> | undefined) {
        if (!outcome) return;
        for (const stop of stops) stop();
        resolve(outcome);
      }
    });
  }

  return {
    waitFor: async <Reply>(itemId: string) => outcomeOf(itemId) ?? awaitOutcome<Reply>(itemId),
    noteReply: (itemId: string, reply: unknown) => replyListeners.get(itemId)?.(reply),
  };
}
