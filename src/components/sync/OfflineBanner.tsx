import { useStore } from 'zustand';
import { formatAgo } from '@/lib/dates';
import { useNow } from '@/lib/useNow';
import { useOnline } from '@/services/useServices';
import { useFeed } from '@/sync/useRecords';
import { useWorkspace } from '@/sync/useWorkspace';
import { Notice } from '../Notice';

/** Says how old a project's data is whenever it cannot be brought up to date. */
export function OfflineBanner({ projectId }: { projectId: string }) {
  const { error } = useFeed(projectId);
  const stored = useStore(useWorkspace().stored, (projects) => projects[projectId]);
  const { checkedAt } = stored?.feed ?? {};
  return <DataAge error={error} fetchedAt={checkedAt} isPart={!checkedAt && !!stored?.length} />;
}

interface DataAgeProps {
  error: Error | null;
  fetchedAt: number | undefined;
  isPart?: boolean;
}

/** Draws nothing while the data can be brought up to date. */
export function DataAge({ error, fetchedAt, isPart }: DataAgeProps) {
  const online = useOnline();
  const now = useNow();
  if (online && !error) return null;
  const facts = [
    online ? 'Could not refresh' : 'Offline',
    fetchedAt && `data from ${formatAgo(fetchedAt, now)}`,
    isPart && 'only part is on this phone',
  ];
  return <Notice tone="warning" icon="cloud-offline" title={facts.filter(Boolean).join(' · ')} />;
}
