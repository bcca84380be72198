import { router } from 'expo-router';
import { plural } from '@/lib/plural';
import { useQueueCount } from '@/sync/useQueue';
import { LinkRow } from '../LinkRow';

/** How much work has yet to reach the server, and the way to it. */
export function QueueLink() {
  const { count, stuck } = useQueueCount();
  if (count === 0) return null;
  return (
    <LinkRow
      title={`${count} waiting to sync`}
      subtitle={
        stuck > 0 ? `${plural(stuck, 'needs', 'need')} your attention` : 'Saved on this phone'
      }
      icon={stuck > 0 ? 'alert-circle' : 'time'}
      tone={stuck > 0 ? 'danger' : 'warning'}
      onPress={() => router.navigate('/settings')}
    />
  );
}
