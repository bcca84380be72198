import { hasMoved, linkKey, type CalcLink } from '@quoin/contract/calcLinks';
import { idsUnder } from '@quoin/contract/loadPath';
import { NOT_SYNCED } from '@/calculations/edits';
import type { Doubt } from '@/calculations/listing';
import { useCalculations } from '@/calculations/useCalculations';

/** What a form can draw on, and how its links stand. */
export function useSources(projectId: string, calculationId: string, links: CalcLink[]) {
  const all = useCalculations(projectId).data ?? [];
  const find = (id: string) => all.find((one) => one.id === id);
  const under = idsUnder(all, [calculationId]);

  /** The link as it would be drawn now, where that differs: null if its result has gone. */
  function renewed(link: CalcLink): CalcLink | null | undefined {
    const source = find(link.calculationId);
    const live = find(calculationId)?.links.find((one) => linkKey(one) === linkKey(link));
    if (!source || live?.revision !== link.revision || !hasMoved(live)) return undefined;
    if (live.latest === null) return null;
    return { ...link, value: live.latest, revision: source.currentRevision };
  }

  function doubtOver(link: CalcLink): Doubt | undefined {
    const source = find(link.calculationId);
    if (renewed(link) !== undefined) return 'outOfDate';
    return source?.edits.length && link.revision !== NOT_SYNCED ? 'editAbove' : source?.doubt;
  }

  return {
    offered: all.filter(({ id, archived }) => !archived && id !== calculationId && !under.has(id)),
    renewed,
    doubt: links.map(doubtOver).find(Boolean),
  };
}

export type Sources = ReturnType<typeof useSources>;
