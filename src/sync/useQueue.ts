import { useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Write } from './queueItem';
import type { QueueState } from './queueStore';
import { useWorkspace } from './useWorkspace';
import { isOfKind, type WriteKind } from './writeKind';

export function useQueueState<Slice>(select: (state: QueueState) => Slice) {
  return useStore(useWorkspace().queue.store, useShallow(select));
}

/** How many items are waiting, and how many of them are failed or in conflict. */
export function useQueueCount(projectId?: string) {
  return useQueueState(({ items }) => {
    const own = projectId ? items.filter((item) => item.projectId === projectId) : items;
    return { count: own.length, stuck: own.filter(({ state }) => state !== 'pending').length };
  });
}

/** The items of a kind, oldest first. */
export function useQueueItems<Payload, Current>(
  kind: WriteKind<Payload, unknown, Current>,
  { projectId, record }: { projectId?: string; record?: string } = {},
) {
  return useQueueState(({ items }) =>
    items
      .filter((item) => isOfKind(item, kind))
      .filter((item) => projectId === undefined || item.projectId === projectId)
      .filter((item) => record === undefined || item.records.includes(record)),
  );
}

/** From 0 to 1 while the item is being sent, and undefined while it is not. */
export function useSendProgress(itemId: string | undefined) {
  return useQueueState(({ sending }) => (sending?.id === itemId ? sending?.progress : undefined));
}

/**
 * A form's way to save. A double tap saves once, and saving the same records again after a refusal
 * takes the refused item's place. `reopened` is the failed or conflicting item that the form shows.
 */
export function useSubmit<Payload, Reply>(kind: WriteKind<Payload, Reply>, reopened?: string) {
  const { queue } = useWorkspace();
  const refused = useRef(new Map<string, string>());

  return async function submit(write: Write<Payload>) {
    const records = kind.records(write.payload).join();
    const result = await queue.submit(kind, write, refused.current.get(records) ?? reopened);
    if (result.status === 'failed') refused.current.set(records, result.itemId);
    return result;
  };
}
