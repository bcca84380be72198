import type { Mark, NewMark, Surface } from '@quoin/contract/marks';
import type { QueueItem } from '@/sync/queueItem';
import { isOfKind } from '@/sync/writeKind';
import { erasureWrite, markWrite } from './writes';

export type ShownMark = NewMark & Pick<Mark, 'authorId'>;

const keyOf = (on: Surface) =>
  'attachmentId' in on ? on.attachmentId : `${on.documentId}:${on.page}`;

export const queuedOn = (on: Surface, items: QueueItem[]) =>
  items.filter(
    (item) =>
      (isOfKind(item, markWrite) || isOfKind(item, erasureWrite)) &&
      keyOf(item.payload.on) === keyOf(on),
  );

/** A surface's marks, as they will be once the queue has been sent. */
export function shownMarks(on: Surface, stored: Mark[], items: QueueItem[], userId: string) {
  const own = stored.filter((mark) => keyOf(mark.on) === keyOf(on));
  return withQueuedMarks(own, queuedOn(on, items), userId);
}

export function withQueuedMarks(stored: Mark[], items: QueueItem[], userId: string) {
  const marks = new Map<string, ShownMark>(stored.map((mark) => [mark.id, mark]));
  for (const item of items) {
    if (isOfKind(item, markWrite))
      marks.set(item.payload.id, { ...item.payload, authorId: userId });
    else if (isOfKind(item, erasureWrite) && item.state === 'pending')
      marks.delete(item.payload.id);
  }
  return [...marks.values()];
}
