import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { Typed } from '@/calculations/inputsForm';
import { useLeaveGuard } from '@/components/dialogs/useLeaveGuard';
import { DRAFT_PAUSE_MS, type useDraft } from '@/sync/useDraft';

export type TypingDraft = ReturnType<typeof useDraft<Typed>>;

/**
 * Keeps what has been typed through a restart, and asks before it is left behind. Gives the
 * function to call once it is saved.
 */
export function useKeptTyping(typing: Typed, draft: TypingDraft, onDiscard?: () => void) {
  const isDirty = Object.keys(typing).length > 0;
  const [isDropped, setDropped] = useState(false);
  const keep = useDebouncedCallback(
    () => (isDirty && !isDropped ? draft.save(typing) : draft.clear()),
    DRAFT_PAUSE_MS,
  );

  const content = JSON.stringify(typing);
  useEffect(() => void keep(), [keep, content]);

  function drop() {
    setDropped(true);
    keep.cancel();
    void draft.clear();
  }

  const allowLeaving = useLeaveGuard(isDirty, () => {
    drop();
    onDiscard?.();
  });

  return function release() {
    drop();
    allowLeaving();
  };
}
