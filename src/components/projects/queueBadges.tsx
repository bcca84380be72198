import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useQueueCount } from '@/sync/useQueue';
import { SIZE, SPACE } from '@/theme';
import { Icon } from '../Icon';
import { SyncBadge } from '../sync/SyncBadge';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export function PendingBadge({ projectId }: { projectId: string }) {
  const { count, stuck } = useQueueCount(projectId);
  return count > 0 && stuck === 0 && <SyncBadge state="pending" label={`${count} to sync`} />;
}

export function StuckBadge({ projectId }: { projectId: string }) {
  const { stuck } = useQueueCount(projectId);
  return stuck > 0 && <SyncBadge state="failed" label={`${stuck} could not sync`} />;
}

/** Leads to the queue, where what could not sync is settled. */
export function StuckLink({ projectId }: { projectId: string }) {
  if (useQueueCount(projectId).stuck === 0) return null;
  return (
    <Tappable style={styles.link} onPress={() => router.navigate('/settings')}>
      <StuckBadge projectId={projectId} />
      <Text variant="label" tone="accent">
        Review
      </Text>
      <Icon name="chevron-forward" size={16} tone="accent" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    minHeight: SIZE.target,
  },
});
