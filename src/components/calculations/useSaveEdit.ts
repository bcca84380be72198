import { router } from 'expo-router';
import { calculationLink, queuedEditLink } from '@/calculations/links';
import { revisionWrite, type RevisionEdit } from '@/calculations/revisionWrite';
import { toast } from '@/components/Toast';
import type { Write } from '@/sync/queueItem';
import { useSubmit } from '@/sync/useQueue';

/**
 * The one way that an edit is saved, whether typed, merged or proposed. It gives the refusal to
 * show, or else calls `leave` and tells the user what became of the edit.
 */
export function useSaveEdit(reopened?: string) {
  const submit = useSubmit(revisionWrite, reopened);

  return async function save(write: Write<RevisionEdit>, leave: () => void) {
    const result = await submit(write);
    if (result.status === 'failed' || result.status === 'notStored') return result;

    leave();
    if (result.status === 'conflict') {
      const calculation = calculationLink(write.projectId, write.payload.calculationId);
      router.navigate(queuedEditLink(calculation, { id: result.itemId, state: 'conflict' }));
    } else {
      toast(
        result.status === 'synced'
          ? `Revision ${result.reply.number} saved`
          : 'Saved on this phone',
      );
    }
    return undefined;
  };
}
