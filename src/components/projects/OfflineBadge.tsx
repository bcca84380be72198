import { withKeptDocuments } from '@/documents/offlineState';
import { useKept } from '@/documents/useKeeping';
import { plural } from '@/lib/plural';
import { useOfflineState } from '@/projects/useOfflineState';
import { useTextScale } from '@/theme';
import { Badge } from '../Badge';
import { usePaneWidth } from '../pageSize';

const BADGES = {
  ready: { label: 'Ready offline', tone: 'success' },
  storing: { label: 'Storing', tone: 'accent', icon: 'cloud-download' },
  storingFiles: { label: 'Storing images', tone: 'accent', icon: 'cloud-download' },
  noRoom: { label: 'No room to store', tone: 'warning' },
  notReady: { label: 'Not ready offline', tone: 'warning' },
} as const;

/** In a narrower top bar, the count of files would take a second line. */
const ROOM_FOR_EXCEPTION = 380;

interface OfflineBadgeProps {
  projectId: string;
  /** For a list, where a project that was never opened needs no warning. */
  onlyWhenReady?: boolean;
}

export function OfflineBadge({ projectId, onlyWhenReady }: OfflineBadgeProps) {
  const stored = useOfflineState(projectId);
  const kept = useKept(projectId);
  const isNarrow = usePaneWidth() < ROOM_FOR_EXCEPTION * useTextScale();
  const state = stored && kept.isCounted && withKeptDocuments(stored, kept);
  if (!state || (onlyWhenReady && state.is !== 'ready')) return null;
  const badge = BADGES[state.is];
  if (state.is === 'ready' && kept.unkept.length > 0) {
    const exception = `${badge.label}, except ${plural(kept.unkept.length, 'file')}`;
    return <Badge {...badge} label={isNarrow ? 'Partly ready offline' : exception} />;
  }
  return (
    <Badge {...badge} label={state.percent ? `${badge.label} ${state.percent}%` : badge.label} />
  );
}
