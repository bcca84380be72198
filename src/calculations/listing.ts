import type { Calculation } from '@quoin/contract/calculations';
import { idsUnder } from '@quoin/contract/loadPath';
import type { QueueItem } from '@/sync/queueItem';
import type { QueuedChange } from './changeWrite';
import { madeBy, type QueuedEdit } from './edits';
import type { QueuedSignOff } from './signOffWrite';

/** Why a saved verdict may no longer hold: a linked value has moved, or a waiting edit may move it. */
export type Doubt = 'outOfDate' | 'editAbove';

/** A calculation as this phone's user has left it. */
export interface Listed extends Calculation {
  /** The user's edits that have not synced, oldest first. */
  edits: QueuedEdit[];
  /** The user's step in its check, while that has not synced. */
  queuedSignOff?: QueueItem<QueuedSignOff>;
  doubt?: Doubt;
}

function toBeCreated({ projectId, createdAt, payload }: QueuedEdit): Calculation {
  return {
    id: payload.calculationId,
    projectId,
    title: payload.title,
    ...payload.creates!,
    member: '',
    currentRevision: 0,
    status: 'pending',
    governing: null,
    links: [],
    outOfDate: false,
    archived: false,
    authorId: '',
    signOff: null,
    updatedAt: createdAt,
  };
}

function withEdit(listed: Listed, edit: QueuedEdit): Listed {
  const { payload } = edit;
  const links =
    payload.links || listed.currentRevision === 0
      ? madeBy(payload).links.map((link) => ({ ...link, latest: link.value }))
      : listed.links;
  return { ...listed, status: 'pending', links, archived: false, edits: [...listed.edits, edit] };
}

/** The saved calculations under all that waits in the queue, with those that it has yet to create. */
export function listCalculations(
  saved: readonly Calculation[],
  edits: readonly QueuedEdit[],
  changes: readonly QueueItem<QueuedChange>[],
  signOffs: readonly QueueItem<QueuedSignOff>[] = [],
): Listed[] {
  const byId = new Map<string, Listed>(saved.map((one) => [one.id, { ...one, edits: [] }]));
  for (const edit of edits) {
    const { calculationId: id, creates } = edit.payload;
    const listed = byId.get(id) ?? (creates && { ...toBeCreated(edit), edits: [] });
    if (listed) byId.set(id, withEdit(listed, edit));
  }
  for (const { state, payload } of changes) {
    const listed = byId.get(payload.calculationId);
    if (listed && state === 'pending') byId.set(listed.id, { ...listed, ...payload.change });
  }
  for (const queuedSignOff of signOffs) {
    const listed = byId.get(queuedSignOff.payload.calculationId);
    if (listed) byId.set(listed.id, { queuedSignOff, ...listed });
  }

  const all = [...byId.values()];
  const edited = edits.map(({ payload }) => payload.calculationId);
  const underEdits = idsUnder(all, edited);
  return all.map((one) => {
    if (one.outOfDate) return { ...one, doubt: 'outOfDate' };
    return underEdits.has(one.id) ? { ...one, doubt: 'editAbove' } : one;
  });
}
