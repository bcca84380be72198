import type { SaveState } from '@/estimates/unsynced';
import { Badge } from '../Badge';
import { SyncBadge } from '../sync/SyncBadge';

export function SaveStateBadge({ saveState }: { saveState: SaveState }) {
  return saveState === 'draft' ? (
    <Badge tone="accent" icon="pencil" label="Unsaved draft" />
  ) : (
    <SyncBadge state={saveState} />
  );
}
