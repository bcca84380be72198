import type { EstimateChange } from '@quoin/contract/estimates';
import { announceSave } from '@/components/sync/announceSave';
import { markWrite } from '@/estimates/markWrite';
import type { OpenEstimate } from '@/estimates/useEstimates';
import { useSubmit } from '@/sync/useQueue';

/** Sets an estimate's status, or archives or restores it, and says what became of that. */
export function useMarking({ projectId, estimateId, content: { name } }: OpenEstimate) {
  const submit = useSubmit(markWrite);
  return async function mark(change: EstimateChange) {
    const payload = { estimateId, name, change };
    const result = await submit({ projectId, baseVersion: 0, payload });
    announceSave(result, () => markWrite.describe(payload).detail);
  };
}
