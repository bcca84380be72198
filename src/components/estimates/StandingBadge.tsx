import { Badge } from '@/components/Badge';
import { SyncBadge } from '@/components/sync/SyncBadge';
import type { Standing } from '@/estimates/unsynced';

export function StandingBadge({ standing }: { standing: Standing }) {
  return standing === 'draft' ? (
    <Badge tone="accent" icon="pencil" label="Unsaved draft" />
  ) : (
    <SyncBadge state={standing} />
  );
}
