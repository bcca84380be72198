import type { Href } from 'expo-router';
import type { RevisionEdit } from '@/calculations/edits';
import { conflictLink } from '@/calculations/links';
import { revisionWrite } from '@/calculations/revisionWrite';
import { announceSave } from '@/components/sync/announceSave';
import type { Write } from '@/sync/queueItem';
import { useSubmit } from '@/sync/useQueue';

/**
 * The one way that an edit is saved, whether typed, merged or proposed. It gives the refusal to
 * show, or else calls `leave`, with the conflict's link if the edit has met one.
 */
export function useSaveEdit(reopened?: string) {
  const submit = useSubmit(revisionWrite, reopened);

  return async function save(write: Write<RevisionEdit>, leave: (conflict?: Href) => void) {
    const result = await submit(write);
    if (result.status === 'failed' || result.status === 'notStored') return result;

    if (result.status === 'conflict') {
      leave(conflictLink(write.projectId, write.payload.calculationId, result.itemId));
    } else {
      leave();
      announceSave(result, ({ number }) => `Revision ${number} saved`);
    }
    return undefined;
  };
}
