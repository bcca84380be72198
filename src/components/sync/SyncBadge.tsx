import type { QueueItem } from '@/sync/queueItem';
import { Badge, type BadgeProps } from '../Badge';
import { useInPlaceOfToast } from '../Toast';

export type SyncState = QueueItem['state'] | 'sending' | 'synced';

const BADGES: Record<SyncState, BadgeProps> = {
  pending: { label: 'Pending', tone: 'warning', icon: 'time' },
  sending: { label: 'Sending', tone: 'accent', icon: 'cloud-upload' },
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-done' },
  failed: { label: 'Failed', tone: 'danger' },
  conflict: { label: 'Conflict', tone: 'danger', icon: 'git-compare' },
};

export function SyncBadge({ state, label }: { state: SyncState; label?: string }) {
  useInPlaceOfToast(state === 'pending' || state === 'sending');
  return <Badge {...BADGES[state]} label={label ?? BADGES[state].label} />;
}
