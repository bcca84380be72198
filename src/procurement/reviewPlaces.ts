import type { BoqRow } from '@quoin/contract/boq';
import { createStore, useStore } from 'zustand';
import { useWorkspace } from '@/sync/useWorkspace';
import type { Workspace } from '@/sync/workspace';
import { NO_FILTER, type RowFilter } from './billReview';

/** How far a review of a project's bill has got. It outlasts the tab, and ends with the session. */
interface ReviewPlace {
  filter: RowFilter;
  /** The version of each ticked row, by its id. Undefined unless rows are being selected. */
  ticks?: ReadonlyMap<string, number>;
}

const UNSTARTED: ReviewPlace = { filter: NO_FILTER };

export async function openReviewPlaces() {
  const store = createStore<Record<string, ReviewPlace>>(() => ({}));
  return { store, close: async () => store.setState({}, true) };
}

/** Sets what a project's bill is to show when it next opens. */
export function narrowBill(workspace: Workspace, projectId: string, to: Partial<RowFilter>) {
  const { store } = workspace.part(openReviewPlaces);
  const filter = { ...NO_FILTER, ...to };
  store.setState((places) => ({ [projectId]: { ...places[projectId], filter } }));
}

export const filterFor = ({ ref, section, description }: BoqRow) => ({
  section: section ?? '',
  search: ref || description,
});

export function useReviewPlace(projectId: string) {
  const { store } = useWorkspace().part(openReviewPlaces);
  const place = useStore(store, (places) => places[projectId] ?? UNSTARTED);
  const change = (changed: Partial<ReviewPlace>) =>
    store.setState((places) => ({
      [projectId]: { ...UNSTARTED, ...places[projectId], ...changed },
    }));
  return [place, change] as const;
}
