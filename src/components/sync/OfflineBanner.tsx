import { formatAgo } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { useOnline } from '@/services/CoreProvider';
import { useFetchedAt } from '@/services/projects';
import { Notice } from '../Notice';

interface OfflineBannerProps {
  /** Whose data to give the age of. Without it, the project list's. */
  projectId?: string;
}

/** Draws nothing while the server can be reached. */
export function OfflineBanner(props: OfflineBannerProps) {
  return useOnline() ? null : <DataAge {...props} />;
}

function DataAge({ projectId }: OfflineBannerProps) {
  const fetchedAt = useFetchedAt(projectId);
  const now = useNow();
  const age = fetchedAt ? ` · data from ${formatAgo(fetchedAt, now)}` : '';
  return <Notice tone="warning" icon="cloud-offline" title={`Offline${age}`} />;
}
