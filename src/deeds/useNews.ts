import { tellDeeds, type Deed } from '@quoin/contract/deeds';
import { postDeedsSeen } from '@quoin/contract/endpoints/deeds';
import { deedKind } from '@quoin/contract/records';
import { useEffect, useRef, useState } from 'react';
import { ignore } from '@/lib/tasks';
import { useOnline } from '@/services/useServices';
import { useDraft } from '@/sync/useDraft';
import { useHeldRecords } from '@/sync/useRecords';
import { useWorkspace } from '@/sync/useWorkspace';
import { lastLookName, lastLookSchema } from './lastLook';

export type News = ReturnType<typeof newsIn>;

function newsIn(deeds: Deed[], id: string, seen: number) {
  const lines = tellDeeds(deeds, { id, seen });
  const count = lines.filter(({ isNew }) => isNew).length;
  return { lines, count, mayBeMore: (deeds.at(-1)?.number ?? 1) - 1 > seen };
}

/**
 * Notes that the user has seen a project's deeds up to `newest`, and gives how far they had got
 * before this screen opened: on this phone or, where the server can say, anywhere.
 */
function useLastLook(projectId: string, newest: number | undefined) {
  const { api } = useWorkspace();
  const {
    isLoaded,
    initial: onPhone = 0,
    save,
  } = useDraft(lastLookName(projectId), lastLookSchema);
  const [elsewhere, setElsewhere] = useState(0);
  const hasTold = useRef(false);
  const online = useOnline();
  const number = isLoaded ? newest : undefined;

  useEffect(() => {
    if (number === undefined) return;
    void save(number);
    if (!online) return;
    // Any later answer would only give back what this screen has told the server.
    const isFirst = !hasTold.current;
    hasTold.current = true;
    api
      .call(postDeedsSeen, { params: { id: projectId }, body: { number } })
      .then(({ seenBefore }) => isFirst && setElsewhere(seenBefore), ignore);
  }, [api, projectId, number, online, save]);

  return isLoaded ? Math.max(onPhone, elsewhere) : undefined;
}

/** For the screen that shows these deeds, after which they are no longer new. */
export function useReadNews(projectId: string, deeds: Deed[] | undefined, isInSight: boolean) {
  const { user } = useWorkspace();
  const seen = useLastLook(projectId, isInSight ? deeds?.[0]?.number : undefined);
  return deeds && seen !== undefined ? newsIn(deeds, user.id, seen) : undefined;
}

/** For a link to that screen. Undefined until the user has looked once on this phone. */
export function useUnreadNews(projectId: string) {
  const { user } = useWorkspace();
  const deeds = useHeldRecords(deedKind, projectId);
  const { initial: seen } = useDraft(lastLookName(projectId), lastLookSchema);
  return deeds?.length && seen !== undefined ? newsIn(deeds, user.id, seen) : undefined;
}
