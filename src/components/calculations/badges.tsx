import type { QueuedEdit } from '@/calculations/revisionWrite';
import { Badge } from '@/components/Badge';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { verdictTone } from './wording';

export function VerdictBadge({ pass }: { pass: boolean }) {
  return <Badge tone={verdictTone({ pass })} label={pass ? 'Pass' : 'Fail'} />;
}

// A bare "Failed" could be read as a failing design.
const EDIT_STATES = {
  pending: 'Pending – results not computed',
  failed: 'Failed to sync',
  conflict: 'Conflict',
};

export function EditBadge({ edit: { state } }: { edit: QueuedEdit }) {
  return <SyncBadge state={state} label={EDIT_STATES[state]} />;
}
