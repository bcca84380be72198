import { confirm } from '@/components/dialogs/dialogs';
import { toast } from '@/components/Toast';
import { useWorkspace } from '@/services/CoreProvider';
import type { OpenEstimate } from '@/services/useEstimates';

/** Asks first, and says whether the changes are gone. */
export function useDiscardChanges({ estimateId, content }: OpenEstimate) {
  const { editing } = useWorkspace();

  return async function discard() {
    const isSure = await confirm({
      title: 'Discard your changes?',
      message: `What you have not saved of “${content.name}” cannot be brought back.`,
      confirmLabel: 'Discard',
      danger: true,
    });
    if (!isSure) return false;
    const [{ status }] = await Promise.allSettled([editing.discard(estimateId)]);
    if (status === 'rejected') toast('They could not be discarded. Try again.', 'danger');
    return status === 'fulfilled';
  };
}
