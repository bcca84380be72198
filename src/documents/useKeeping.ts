import { documentKind } from '@quoin/contract/records';
import { useStore } from 'zustand';
import { useHeldRecords } from '@/sync/useRecords';
import { useLive } from '@/sync/useStored';
import { useWorkspace } from '@/sync/useWorkspace';
import { openDocumentFiles } from './documentFiles';
import { openKeeper } from './keeper';
import { ALL_CURRENT, KEEPING_NOTHING, progressOf, wishedDocuments } from './wishes';

export function useKeeper() {
  return useWorkspace().part(openKeeper);
}

export function useKeeping(projectId: string) {
  return useStore(useKeeper().store, (projects) => projects[projectId] ?? KEEPING_NOTHING);
}

/** What a project has been asked to keep, how far it has got, and what still needs a signal. */
export function useKept(projectId: string) {
  const keeping = useKeeping(projectId);
  const held = useHeldRecords(documentKind, projectId);
  const wished = wishedDocuments(held ?? [], keeping.wishes);
  const current = wishedDocuments(held ?? [], [ALL_CURRENT]);
  return {
    ...keeping,
    ...progressOf(wished, keeping),
    isCounted: keeping.wishes.length === 0 || Boolean(held && keeping.heldBytes),
    wished,
    current,
    unkept: current.filter((document) => !wished.includes(document)),
  };
}

/** What a project's documents take on the phone, kept or only looked at. */
export function useDocumentBytes(projectId: string) {
  const files = useWorkspace().part(openDocumentFiles);
  const { isFetching } = useKeeping(projectId);
  const { data } = useLive(
    [projectId, 'document bytes', isFetching],
    () => files.bytesOf(projectId),
    {
      placeholderData: (before) => before,
      gcTime: 0,
    },
  );
  return data ?? 0;
}
