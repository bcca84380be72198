import type { BoqRow } from '@quoin/contract/boq';
import { feel } from '@/lib/haptics';
import { useReviewPlace } from '@/procurement/reviewPlaces';

/** A tick is for the version that was ticked: a row that changes afterwards loses it. */
export function useRowSelection(projectId: string) {
  const [{ ticks }, change] = useReviewPlace(projectId);
  const setTicks = (next: typeof ticks) => change({ ticks: next });
  const has = ({ id, version }: BoqRow) => ticks?.get(id) === version;
  return {
    isOn: ticks !== undefined,
    has,
    select: (rows: BoqRow[]) => setTicks(new Map(rows.map(({ id, version }) => [id, version]))),
    stop: () => setTicks(undefined),
    toggle(row: BoqRow) {
      const next = new Map(ticks);
      if (has(row)) next.delete(row.id);
      else next.set(row.id, row.version);
      feel('chosen');
      setTicks(next);
    },
  };
}

export type RowSelection = ReturnType<typeof useRowSelection>;
