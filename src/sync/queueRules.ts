import { ALREADY_SAVED, KEY_REUSED } from '@quoin/contract/common';
import { ApiError } from '@/services/http/apiError';
import type { QueueItem } from './queueItem';
import type { WriteKind } from './writeKind';

const BACKOFF_MS = [5000, 30_000, 120_000, 600_000];

export const MAX_ATTEMPTS = BACKOFF_MS.length + 1;

const UNKNOWN = ' It is not yet known whether it was saved. Quoin will ask the server.';
const NOT_SAVED = ' The server has since said that it was not saved.';

export const UNTRIED = {
  state: 'pending',
  attempts: 0,
  lastError: undefined,
  isOutcomeUnknown: undefined,
  fields: undefined,
  current: undefined,
} satisfies Partial<QueueItem>;

export function backoffMs(attempts: number) {
  return BACKOFF_MS[attempts - 1] ?? 0;
}

type Touching = Pick<QueueItem, 'records'>;

export function sharesRecordWith(item: Touching) {
  const records = new Set(item.records);
  return (other: Touching) => other.records.some((id) => records.has(id));
}

/**
 * The items that can go, in order. One that is failed or in conflict holds back later items of its
 * records, and those in turn hold back the later items of theirs.
 */
export function* sendable(items: QueueItem[]) {
  const held = new Set<string>();
  for (const item of items) {
    if (item.state === 'pending' && !item.records.some((id) => held.has(id))) yield item;
    else for (const id of item.records) held.add(id);
  }
}

/**
 * A key is only ever sent with one item. So where the server knows it with other content, it has
 * stored this very item, as an earlier release worded or read it.
 */
export function isSavedAlready(error: unknown) {
  return error instanceof ApiError && (error.code === ALREADY_SAVED || error.code === KEY_REUSED);
}

/** The item after an attempt that failed although the server could be reached. */
export function afterFailure(item: QueueItem, kind: WriteKind, error: unknown): QueueItem {
  const attempts = item.attempts + 1;
  const lastError = error instanceof Error ? error.message : String(error);
  const tried = { ...item, attempts, lastError };
  if (!(error instanceof ApiError)) return { ...tried, state: 'failed' };
  if (error.kind === 'refused') return { ...tried, state: 'failed', fields: error.fields };
  if (error.kind === 'conflict') {
    return { ...tried, state: 'conflict', current: kind.current?.safeParse(error.current).data };
  }
  if (attempts < MAX_ATTEMPTS) return tried;
  return { ...tried, state: 'failed', isOutcomeUnknown: true, lastError: lastError + UNKNOWN };
}

/** The item once the server has said whether it holds it. If it does, sending gets the first reply. */
export function afterAsking(item: QueueItem, isStored: boolean): QueueItem {
  if (isStored) return { ...item, ...UNTRIED };
  const lastError = item.lastError?.replace(UNKNOWN, NOT_SAVED);
  return { ...item, isOutcomeUnknown: undefined, lastError };
}

/**
 * `next` in the place of `old`. A failed item that is saved again unchanged keeps its key, as it may
 * have failed only because every reply was lost.
 */
export function resubmitted(old: QueueItem, next: QueueItem): QueueItem {
  const isUnchanged = JSON.stringify(old.payload) === JSON.stringify(next.payload);
  if (old.state === 'failed' && isUnchanged) return { ...old, ...UNTRIED };
  return { ...next, id: old.id, position: old.position };
}
