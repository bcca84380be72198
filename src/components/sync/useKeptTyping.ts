import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { useLeaveGuard } from '@/components/dialogs/useLeaveGuard';
import { DRAFT_PAUSE_MS, type useDraft } from '@/sync/useDraft';

export type TypingDraft<Value> = ReturnType<typeof useDraft<Value>>;

/**
 * Keeps a form that has been typed in through a restart, and asks before it is left behind. Gives
 * the function to call once it is saved.
 */
export function useKeptTyping<Value>(
  kept: Value | undefined,
  draft: TypingDraft<Value>,
  onDiscard?: () => void,
) {
  const [isDropped, setDropped] = useState(false);
  const keep = useDebouncedCallback(
    () => (kept && !isDropped ? draft.save(kept) : draft.clear()),
    DRAFT_PAUSE_MS,
  );

  const written = JSON.stringify(kept);
  useEffect(() => void keep(), [keep, written]);

  function drop() {
    setDropped(true);
    keep.cancel();
    void draft.clear();
  }

  const allowLeaving = useLeaveGuard(kept !== undefined, () => {
    drop();
    onDiscard?.();
  });

  return function release() {
    drop();
    allowLeaving();
  };
}
