import { useStore } from 'zustand';
import { formatAgo } from '@/lib/dates';
import { joined } from '@/lib/joined';
import { useNow } from '@/lib/useNow';
import { useOnline } from '@/services/useServices';
import { useFeed } from '@/sync/useRecords';
import { useWorkspace } from '@/sync/useWorkspace';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Notice } from '../Notice';
import { usePane } from '../pane';
import { Text } from '../Text';

/**
 * Says how old a project's data is whenever it cannot be brought up to date. That is usual on a
 * site, so it is one quiet line, and a detail leaves it to the list beside it.
 */
export function OfflineBanner({ projectId }: { projectId: string }) {
  const { error } = useFeed(projectId);
  const { list } = usePane();
  const stored = useStore(useWorkspace().stored, (projects) => projects[projectId]);
  const { checkedAt } = stored?.feed ?? {};
  const isPart = !checkedAt && !!stored?.length;
  const age = useDataAge({ error, fetchedAt: checkedAt, isPart });
  if (!age || !(checkedAt || isPart) || (list && !list.isHidden)) return null;
  return (
    <Row>
      <Icon name="cloud-offline" size={16} tone="warning" />
      <Text variant="caption">{age}</Text>
    </Row>
  );
}

interface DataAgeProps {
  error: Error | null;
  fetchedAt: number | undefined;
  isPart?: boolean;
}

export function DataAge(props: DataAgeProps) {
  const age = useDataAge(props);
  return age ? <Notice tone="warning" icon="cloud-offline" title={age} /> : null;
}

/** Nothing while the data can be brought up to date. */
function useDataAge({ error, fetchedAt, isPart }: DataAgeProps) {
  const online = useOnline();
  const now = useNow();
  if (online && !error) return undefined;
  const facts = [
    online ? 'Could not refresh' : 'Offline',
    fetchedAt && `data from ${formatAgo(fetchedAt, now)}`,
    isPart && 'only part is on this phone',
  ];
  return joined(facts);
}
