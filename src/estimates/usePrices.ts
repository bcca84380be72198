import { postEstimatePreview } from '@quoin/contract/endpoints/estimates';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useOnline } from '@/services/useServices';
import { useLive } from '@/sync/useStored';
import { toRequest, type Content } from './content';
import type { Target } from './editing';
import { figuresFrom, lineProblems } from './pricedLines';
import { isUnsaved, stuckSave } from './unsynced';
import type { KnownEstimate } from './useEstimates';

const editions = new WeakMap<Content, number>();
let lastEdition = 0;

/** Each change makes a new object. Numbering those spares hashing every line on each render. */
function editionOf(content: Content) {
  if (!editions.has(content)) editions.set(content, ++lastEdition);
  return editions.get(content);
}

/** The server's prices for unsaved content. `reply` is only ever the answer to this very content. */
export function usePreview({ projectId, estimateId, saved }: Target, content: Content | undefined) {
  const online = useOnline();
  const { data, error, isPlaceholderData, refetch } = useLive(
    [
      projectId,
      'estimate preview',
      estimateId,
      saved?.serverVersion,
      content && editionOf(content),
    ],
    async (api, signal) => {
      const request = toRequest(projectId, estimateId, content!);
      const reply = await api.call(postEstimatePreview, { body: request, signal });
      return { reply, reprice: request.reprice };
    },
    {
      enabled: online && content !== undefined,
      placeholderData: keepPreviousData,
      retry: (failures, { kind }) => failures < 2 && kind !== 'refused',
      staleTime: Infinity,
      gcTime: 0,
      structuralSharing: false,
    },
  );
  const hasSameRates =
    data !== undefined &&
    data.reprice === content?.reprice &&
    data.reply.serverVersion >= (saved?.serverVersion ?? 0);
  return {
    reply: isPlaceholderData ? undefined : data?.reply,
    /** This reply or the one before, which still holds for the lines that have not changed. */
    lastReply: hasSameRates ? data.reply : undefined,
    error,
    retry: refetch,
  };
}

export type Prices = ReturnType<typeof usePrices>;

/** Every figure that the editor shows. `totals` is undefined from a change until its own reply. */
export function usePrices(estimate: KnownEstimate) {
  const { content, saved, saveState, unsynced } = estimate;
  // A queued save is priced by its own reply.
  const needsPreview = isUnsaved(saveState);
  const { reply, lastReply, error, retry } = usePreview(
    estimate,
    needsPreview ? content : undefined,
  );
  const asSaved = content?.reprice ? undefined : saved;
  const figuresOf = useMemo(
    () => figuresFrom([asSaved, lastReply].filter((known) => known !== undefined)),
    [asSaved, lastReply],
  );

  const refused = reply ? undefined : stuckSave(unsynced);
  const problems = new Map([
    ...lineProblems(refused?.payload.content.lines ?? [], refused?.fields),
    ...lineProblems(content?.lines ?? [], error?.fields),
  ]);
  return { totals: saveState === 'synced' ? saved : reply, figuresOf, problems, error, retry };
}
