import { useOfflineState } from '@/projects/useProjects';
import { Badge } from '../Badge';

const BADGES = {
  ready: { label: 'Ready offline', tone: 'success' },
  storing: { label: 'Storing…', tone: 'accent', icon: 'cloud-download' },
  notStored: { label: 'Not ready offline', tone: 'warning' },
} as const;

interface OfflineBadgeProps {
  projectId: string;
  /** For a list, where a project that was never opened needs no warning. */
  onlyWhenReady?: boolean;
}

export function OfflineBadge({ projectId, onlyWhenReady }: OfflineBadgeProps) {
  const state = useOfflineState(projectId);
  return onlyWhenReady && state !== 'ready' ? null : <Badge {...BADGES[state]} />;
}
