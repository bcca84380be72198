import { postChangesPreview } from '@quoin/contract/endpoints/estimates';
import type { EstimatePrices } from '@quoin/contract/estimates';
import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDevice, useOnline } from '@/services/useServices';
import { useLive } from '@/sync/useStored';
import { contentOf, NO_CONTENT, type Content } from './content';
import type { Target } from './editing';
import { newLine, toLineRequest, type Part } from './line';
import {
  changedLines,
  lineProblems,
  pricedAsSaved,
  pricedFrom,
  type PricedOf,
} from './pricedLines';
import { isUnsaved, stuckSave } from './unsynced';
import type { KnownEstimate } from './useEstimates';

const serials = new WeakMap<object, number>();
let lastSerial = 0;

/** Each change makes a new object. Numbering those spares hashing every line on each render. */
function serialOf(whole: object | undefined) {
  if (whole && !serials.has(whole)) serials.set(whole, ++lastSerial);
  return whole && serials.get(whole);
}

export type Totals = Omit<EstimatePrices, 'lines'>;

const NOTHING_PRICED = { asked: [], lines: [] };

/**
 * The server's prices for unsaved content. Only the lines that differ from `saved` travel, and
 * `totals` is only ever the answer to this very content.
 */
export function usePreview({ projectId, estimateId, saved }: Target, content: Content | undefined) {
  const online = useOnline();
  const base = saved ? contentOf(saved) : NO_CONTENT;
  const asked = content ?? base;
  const { changed, removed } = useMemo(() => changedLines(base, asked), [base, asked]);
  const { data, error, isPlaceholderData, refetch } = useLive(
    [projectId, 'estimate preview', estimateId, serialOf(saved), serialOf(content)],
    async (api, signal) => {
      const body = {
        id: estimateId,
        projectId,
        baseVersion: saved?.serverVersion ?? 0,
        sections: asked.sections,
        markups: asked.markups,
        lines: changed.map(toLineRequest),
        removed,
      };
      return { ...(await api.call(postChangesPreview, { body, signal })), asked: changed };
    },
    {
      enabled: online && content !== undefined,
      placeholderData: keepPreviousData,
      staleTime: Infinity,
      gcTime: 0,
      structuralSharing: false,
    },
  );

  const asSaved = useMemo(() => pricedAsSaved(saved), [saved]);
  // The reply before this one still holds for the lines that have not changed since.
  const asPreviewed = useMemo(() => pricedFrom(data ?? NOTHING_PRICED), [data]);
  const pricedOf: PricedOf = (line) => asSaved(line) ?? asPreviewed(line);
  const totals: Totals | undefined = isPlaceholderData ? undefined : data;
  const problems = lineProblems(changed, error?.fields);
  return { totals, pricedOf, problems, error, retry: refetch };
}

/** The server's rate for a build-up that is still being put together. */
export function useBuiltUpRate(projectId: string, buildUp: Part[]) {
  const [id] = useState(useDevice().ids.uuid);
  const content = useMemo(() => {
    const line = newLine(id, { kind: 'lump', description: 'Build-up', buildUp });
    return buildUp.length > 0 ? { ...NO_CONTENT, lines: [line] } : undefined;
  }, [id, buildUp]);
  const { pricedOf } = usePreview({ projectId, estimateId: id }, content);
  return content && pricedOf(content.lines[0]!)?.rate;
}

export type Prices = ReturnType<typeof usePrices>;

/** Every figure that the editor shows. `totals` is undefined from a change until its own reply. */
export function usePrices(estimate: KnownEstimate) {
  const { content, saved, saveState, unsynced } = estimate;
  // A queued save is priced by its own reply.
  const preview = usePreview(estimate, isUnsaved(saveState) ? content : undefined);
  const refused = preview.totals ? undefined : stuckSave(unsynced);
  return {
    ...preview,
    totals: saveState === 'synced' ? saved : preview.totals,
    problems: new Map([
      ...lineProblems(refused?.payload.content.lines ?? [], refused?.fields),
      ...preview.problems,
    ]),
  };
}
