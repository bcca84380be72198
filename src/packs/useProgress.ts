import { getPackProgress } from '@quoin/contract/endpoints/packs';
import type { Pack } from '@quoin/contract/packs';
import { useEffect } from 'react';
import { useLive } from '@/sync/useStored';
import { useWorkspace } from '@/sync/useWorkspace';

const ASK_EVERY_MS = 700;

/** From 0 to 1, for a pack whose file is being made. Its record is fetched as soon as that ends. */
export function useProgress({ id, projectId }: Pack) {
  const { feed } = useWorkspace();
  const { data } = useLive(
    [projectId, 'pack progress', id],
    (api, signal) => api.call(getPackProgress, { params: { id }, signal }),
    { refetchInterval: ASK_EVERY_MS },
  );
  const hasEnded = data && data.state !== 'preparing';
  useEffect(() => {
    if (hasEnded) feed.catchUpIfHeld(projectId);
  }, [hasEnded, feed, projectId]);
  return data?.progress ?? 0;
}
