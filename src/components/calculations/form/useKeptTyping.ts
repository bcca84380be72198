import { useEffect, useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { Draft, Opening } from '@/calculations/drafts';
import { useLeaveGuard } from '@/components/dialogs/useLeaveGuard';
import { DRAFT_PAUSE_MS, type useDraft } from '@/sync/useDraft';

export type TypingDraft = ReturnType<typeof useDraft<Draft>>;

/**
 * Keeps a form that has been typed in through a restart, and asks before it is left behind. Gives
 * the function to call once it is saved.
 */
export function useKeptTyping(
  kept: Opening | undefined,
  draft: TypingDraft,
  onDiscard: () => void,
) {
  const [isDropped, setDropped] = useState(false);
  const keep = useDebouncedCallback(
    () => (kept && !isDropped ? draft.save({ kept }) : draft.clear()),
    DRAFT_PAUSE_MS,
  );

  const form = kept?.form;
  useEffect(() => void keep(), [keep, form]);

  function drop() {
    setDropped(true);
    keep.cancel();
    void draft.clear();
  }

  const allowLeaving = useLeaveGuard(kept !== undefined, () => {
    drop();
    onDiscard();
  });

  return function release() {
    drop();
    allowLeaving();
  };
}
