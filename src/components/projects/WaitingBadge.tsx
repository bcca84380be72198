import { useQueueCount } from '@/sync/useQueue';
import { SyncBadge } from '../sync/SyncBadge';

export function WaitingBadge({ projectId }: { projectId: string }) {
  const count = useQueueCount(projectId);
  return count > 0 && <SyncBadge state="pending" label={`${count} to sync`} />;
}
