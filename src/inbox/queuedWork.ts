import type { InboxItem } from '@quoin/contract/inbox';
import { openItems } from '@quoin/contract/inboxRules';
import type { Project } from '@quoin/contract/projects';
import { attachmentKind, boqRowKind } from '@quoin/contract/records';
import Big from 'big.js';
import { variationDecisionWrite } from '@/budget/variationDecisionWrite';
import { changeWrite } from '@/calculations/changeWrite';
import { revisionWrite } from '@/calculations/revisionWrite';
import { signOffWrite } from '@/calculations/signOffWrite';
import { updateWrite } from '@/calculations/updateWrite';
import { photoChangeWrite } from '@/photos/changeWrite';
import { deletionWrite } from '@/photos/deletionWrite';
import { mergePhotos, withChanges } from '@/photos/gallery';
import { photoWrite } from '@/photos/photoWrite';
import { sumOfRows } from '@/procurement/billReview';
import { boqDecisionWrite } from '@/procurement/boqDecisionWrite';
import { quoteDecisionWrite } from '@/procurement/quoteDecisionWrite';
import type { QueueItem } from '@/sync/queueItem';
import type { Workspace } from '@/sync/workspace';
import { isOfKind, type WriteKind } from '@/sync/writeKind';

const payloadsOf = <Payload>(queued: QueueItem[], kind: WriteKind<Payload>) =>
  queued.filter((item) => isOfKind(item, kind)).map(({ payload }) => payload);

function settles({ kind, id, record }: InboxItem, queued: QueueItem[]) {
  const own = queued.filter(({ records }) => records.includes(record.id));
  const has = <Payload>(write: WriteKind<Payload>, fits = (_payload: Payload) => true) =>
    payloadsOf(own, write).some(fits);

  if (has(changeWrite, ({ change }) => change.archived === true)) return true;
  switch (kind) {
    case 'calculationToCheck':
    case 'calculationReturned':
      return has(signOffWrite) || has(revisionWrite, ({ calculationId }) => calculationId === id);
    case 'calculationOutOfDate':
      return has(updateWrite);
    case 'variationToDecide':
      return has(variationDecisionWrite);
    case 'packageToDecide':
    case 'quotationLapsing':
      return has(
        quoteDecisionWrite,
        (made) =>
          made.decision === 'accept' || (made.decision === 'reject' && made.quotationId === id),
      );
    case 'openDefect':
      return (
        has(deletionWrite) || has(photoChangeWrite, ({ change }) => change.defect !== undefined)
      );
    default:
      return false;
  }
}

/** What is left of a bill or a package once some of it has been decided. */
async function restOf(item: InboxItem, queued: QueueItem[], { records }: Workspace) {
  const { kind, id, projectId, count = 0, amount = 0 } = item;
  if (kind === 'packageToDecide') {
    const rejected = payloadsOf(queued, quoteDecisionWrite).filter(
      ({ decision, packageId }) => decision === 'reject' && packageId === id,
    );
    return { ...item, count: count - rejected.length };
  }
  if (kind !== 'billRowsToDecide') return item;
  const ids = new Set(payloadsOf(queued, boqDecisionWrite).flatMap(boqDecisionWrite.records));
  const rows = ids.size > 0 ? await records.list(boqRowKind, projectId) : [];
  const decided = rows.filter((row) => ids.has(row.id) && row.status === 'imported');
  const left = Big(amount).minus(sumOfRows(decided)).toFixed(2);
  return { ...item, count: count - decided.length, amount: left };
}

async function photosFlagged(queued: QueueItem[], { records, user }: Workspace, projectId: string) {
  const changes = queued.filter((item) => isOfKind(item, photoChangeWrite));
  const ids = new Set(changes.flatMap(({ payload }) => (payload.change.defect ? payload.id : [])));
  for (const { id } of payloadsOf(queued, deletionWrite)) ids.delete(id);
  if (ids.size === 0) return [];
  const uploads = queued.filter((item) => isOfKind(item, photoWrite));
  return mergePhotos(await records.list(attachmentKind, projectId), uploads, user)
    .filter(({ id }) => ids.has(id))
    .map((photo) => withChanges(photo, changes));
}

/** A project's items as they will be once the queue has been sent. A write that is stuck settles nothing. */
export async function withQueuedWork(workspace: Workspace, project: Project, items: InboxItem[]) {
  const queued = workspace.queue.store
    .getState()
    .items.filter(({ projectId, state }) => projectId === project.id && state === 'pending');
  if (queued.length === 0) return items;

  const unsettled = items.filter((item) => !settles(item, queued));
  const rests = await Promise.all(unsettled.map((item) => restOf(item, queued, workspace)));
  return [
    ...rests.filter(({ count = 1 }) => count > 0),
    ...openItems(project, { photos: await photosFlagged(queued, workspace, project.id) }),
  ];
}
