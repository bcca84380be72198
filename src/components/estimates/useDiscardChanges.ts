import { discardAfterAsking } from '@/components/sync/discardAfterAsking';
import type { OpenEstimate } from '@/estimates/useEstimates';
import { useEditing } from '@/estimates/useEstimates';

/** Asks first, and says whether the changes are gone. */
export function useDiscardChanges({ estimateId, content }: OpenEstimate) {
  const editing = useEditing();

  const message = `What you have not saved of “${content.name}” cannot be brought back.`;
  return () =>
    discardAfterAsking({ title: 'Discard your changes?', message }, () =>
      editing.discard(estimateId),
    );
}
