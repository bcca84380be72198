import { dueAt } from '@quoin/contract/inboxRules';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useNow } from '@/lib/useNow';
import { useProjects } from '@/projects/useProjects';
import { useOnline } from '@/services/useServices';
import { useQueueState } from '@/sync/useQueue';
import { useWorkspace } from '@/sync/useWorkspace';
import { answerQuery } from './answer';
import { gatherInbox } from './gather';
import { stuckLines } from './lines';

const ASK_EVERY_MS = 60_000;

export type Inbox = ReturnType<typeof useInbox>;

/** What awaits the user in all their projects. It rests while another screen covers its own. */
export function useInbox(isInSight: boolean) {
  const workspace = useWorkspace();
  const { cache, stored } = workspace;
  const { data: listed } = useProjects();
  const projects = listed ?? [];
  const answer = useQuery(
    {
      ...cache.options(answerQuery(cache)),
      enabled: isInSight,
      refetchInterval: useOnline() && ASK_EVERY_MS,
    },
    cache.client,
  );

  const queue = useQueueState(({ items }) => items);
  const positions = useStore(
    stored,
    useShallow((held) => projects.map(({ id }) => held[id]?.feed.position)),
  );
  const { data: items } = useQuery(
    {
      queryKey: [
        'inbox',
        answer.data?.digest,
        projects,
        positions,
        queue.map(({ id, state }) => id + state),
      ],
      queryFn: () => gatherInbox(workspace, projects, answer.data),
      enabled: isInSight && listed !== undefined && (answer.isFetched || answer.data !== undefined),
      placeholderData: keepPreviousData,
      staleTime: Infinity,
      gcTime: 0,
    },
    cache.client,
  );

  const isDue = dueAt(useNow());
  const due = items?.filter(isDue);
  return {
    /** The most pressing first. Undefined until the phone has looked. */
    lines: due && [...stuckLines(queue), ...due],
    itemsIn: (id: string) => due?.filter(({ projectId }) => projectId === id) ?? [],
    projects,
    /** False until the server has answered once. Only stored projects are counted until then. */
    isWhole: answer.data !== undefined,
    error: answer.error,
    fetchedAt: answer.dataUpdatedAt,
    refetch: answer.refetch,
  };
}
