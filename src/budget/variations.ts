import type { PurchaseOrder } from '@quoin/contract/budget';
import { variationKind } from '@quoin/contract/records';
import { searchRows, searchTextOf } from '@quoin/contract/rowSearch';
import type { Variation } from '@quoin/contract/variations';
import { useMemo } from 'react';
import { useQueueItems } from '@/sync/useQueue';
import { useRecords } from '@/sync/useRecords';
import { variationDecisionWrite, type QueuedVariationDecision } from './variationDecisionWrite';

export interface HeldVariation extends Variation {
  /** This user's decision, until the server has taken it. */
  queued?: QueuedVariationDecision;
}

const isPending = ({ status }: Variation) => status === 'pending';

/** Those that are pending come first, and then the newest. */
export function useVariations(projectId: string) {
  const { data: variations, ...held } = useRecords(variationKind, projectId);
  const queue = useQueueItems(variationDecisionWrite, { projectId });
  const data = useMemo(
    () =>
      variations
        ?.map((one): HeldVariation => ({
          ...one,
          queued: queue.find(({ payload }) => payload.id === one.id),
        }))
        .sort((a, b) => Number(isPending(b)) - Number(isPending(a)) || b.number - a.number),
    [variations, queue],
  );
  return { ...held, data };
}

export function needsDeciding({ status, queued }: HeldVariation) {
  return queued ? queued.state !== 'pending' : status === 'pending';
}

/** What the server would allow. One that was rejected can still be accepted. */
export function choicesFor({ status }: Variation, order: PurchaseOrder | undefined) {
  const reject = status === 'pending';
  return { reject, accept: reject || (status === 'rejected' && order?.status === 'open') };
}

/** Where some have the very phrase, such as "Variation 1", those alone. */
export function searchVariations(variations: HeldVariation[], search: string) {
  const { exact, loose } = searchRows(variations, search, ({ number, supplierName, description }) =>
    searchTextOf({ ref: `Variation ${number}`, section: supplierName, description }),
  );
  return exact.length > 0 ? exact : loose;
}
