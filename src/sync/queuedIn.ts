import type { Queue } from './queue';
import { isOfKind, type WriteKind } from './writeKind';

/** A project's queued items of one kind, oldest first. */
export function queuedIn<Payload, Current>(
  queue: Queue,
  kind: WriteKind<Payload, unknown, Current>,
  projectId: string,
) {
  const { items } = queue.store.getState();
  return items
    .filter((item) => isOfKind(item, kind))
    .filter((item) => item.projectId === projectId);
}
