import type { ChangesPage } from '@quoin/contract/changes';
import { z } from 'zod';

/** How far the phone has followed one project's feed. */
export const feedStateSchema = z.object({
  /** Absent where the project must be downloaded from its start. */
  cursor: z.string().optional(),
  /** The phone holds every change up to this position in the project's log. */
  position: z.int(),
  /** A download that is under way. Batches numbered below `from` are dropped when it ends. */
  download: z.object({ from: z.int(), received: z.int(), remaining: z.int() }).optional(),
  /** The last page said that there was more, so the records may be of different times. */
  isPartWay: z.boolean().optional(),
  /** The kinds of which the phone has been given every record. */
  wholeTypes: z.array(z.string()),
  /** The kinds of which it has met a record that it cannot read. */
  unreadableTypes: z.array(z.string()),
  /** When the server last had nothing more to send, in ms. */
  checkedAt: z.number().optional(),
});
export type FeedState = z.infer<typeof feedStateSchema>;

export const NOT_FOLLOWED: FeedState = { position: -1, wholeTypes: [], unreadableTypes: [] };

/** What is held stays on show until the new download replaces it. */
export function startedAgain(state: FeedState): FeedState {
  return { ...state, cursor: undefined, download: undefined, position: NOT_FOLLOWED.position };
}

export function downloading(state: FeedState, from: number): FeedState {
  return { ...state, download: { from, received: 0, remaining: 0 }, unreadableTypes: [] };
}

export const withTypes = (held: string[], more: string[]) => [...new Set([...held, ...more])];

export function afterPage(
  { download, ...state }: FeedState,
  page: ChangesPage,
  { types, now }: { types: string[]; now: number },
): FeedState {
  const { cursor, remaining, position, more } = page;
  const wholeTypes = types.filter((type) => !page.toCome.includes(type));
  const next = { ...state, cursor, wholeTypes, isPartWay: more };
  if (!more) return { ...next, position, checkedAt: now };
  const received = (download?.received ?? 0) + page.changes.length;
  return { ...next, download: download && { ...download, received, remaining } };
}

export function holdsEverything({ cursor, download, isPartWay, unreadableTypes }: FeedState) {
  return cursor !== undefined && !download && !isPartWay && unreadableTypes.length === 0;
}

export function holdsAllOf(type: string, { wholeTypes, unreadableTypes }: FeedState) {
  return wholeTypes.includes(type) && !unreadableTypes.includes(type);
}
