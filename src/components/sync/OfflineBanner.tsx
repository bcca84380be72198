import { formatAgo } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { useOnline } from '@/services/useServices';
import { useFetchedAt, useRefreshFailed } from '@/sync/useFreshness';
import { Notice } from '../Notice';

interface OfflineBannerProps {
  /** Whose data to give the age of. Without it, the project list's. */
  projectId?: string;
}

/** Says how old the data is whenever it cannot be brought up to date, and else draws nothing. */
export function OfflineBanner({ projectId }: OfflineBannerProps) {
  const online = useOnline();
  const refreshFailed = useRefreshFailed(projectId);
  if (online && !refreshFailed) return null;
  return <DataAge projectId={projectId} cause={online ? 'Could not refresh' : 'Offline'} />;
}

function DataAge({ projectId, cause }: OfflineBannerProps & { cause: string }) {
  const fetchedAt = useFetchedAt(projectId);
  const now = useNow();
  const age = fetchedAt ? ` · data from ${formatAgo(fetchedAt, now)}` : '';
  return <Notice tone="warning" icon="cloud-offline" title={cause + age} />;
}
