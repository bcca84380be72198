import { createStore } from 'zustand/vanilla';
import type { QueueItem } from './queueItem';

export interface QueueState {
  /** Oldest first. */
  items: QueueItem[];
  /** The item on its way, with the share of its upload that has gone. */
  sending: { id: string; progress: number } | undefined;
  /** The item that is waiting out a failed attempt, and until when. */
  backoff: { id: string; until: number } | undefined;
  /** How many stored items this release cannot read. They are left as they are. */
  unreadable: number;
}

export function createQueueStore(items: QueueItem[], unreadable: number) {
  return createStore<QueueState>(() => ({
    items,
    sending: undefined,
    backoff: undefined,
    unreadable,
  }));
}
