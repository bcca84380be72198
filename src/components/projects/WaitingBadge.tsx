import { useQueueCount } from '@/sync/useQueue';
import { SyncBadge } from '../sync/SyncBadge';

export function WaitingBadge({ projectId }: { projectId: string }) {
  const { count, stuck } = useQueueCount(projectId);
  if (stuck > 0) return <SyncBadge state="failed" label={`${stuck} could not sync`} />;
  return count > 0 && <SyncBadge state="pending" label={`${count} to sync`} />;
}
