import type { CheckSummary } from '@quoin/contract/calculations';
import { SIGN_OFF_WORDS, type SignOff } from '@quoin/contract/signOffs';
import type { QueuedEdit } from '@/calculations/edits';
import type { Doubt, Listed } from '@/calculations/listing';
import { SIGN_OFF_ACTIONS } from '@/calculations/signOffWrite';
import { Badge, type BadgeProps } from '@/components/Badge';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { verdictTone } from './wording';

const DOUBTS: Record<Doubt, BadgeProps> = {
  outOfDate: { label: 'Out of date', icon: 'refresh-circle' },
  editAbove: { label: 'May change', icon: 'time' },
};

export function DoubtBadge({ doubt }: { doubt: Doubt }) {
  return <Badge tone="warning" {...DOUBTS[doubt]} />;
}

export function VerdictBadge({ pass, doubt }: { pass: boolean; doubt?: Doubt }) {
  if (pass && doubt) return <DoubtBadge doubt={doubt} />;
  return <Badge tone={verdictTone({ pass })} label={pass ? 'Pass' : 'Fail'} />;
}

/** A whole revision's verdict. One that checks nothing has none. */
export function VerdictBadges({ checks, doubt }: { checks: CheckSummary[]; doubt?: Doubt }) {
  const pass = checks.every((check) => check.pass);
  return (
    <>
      {doubt && <DoubtBadge doubt={doubt} />}
      {checks.length > 0 && !(pass && doubt) && <VerdictBadge pass={pass} />}
    </>
  );
}

export function TrialBadge() {
  return <Badge tone="accent" icon="phone-portrait-outline" label="Trial on this phone" />;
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

const SIGN_OFF_LOOKS = {
  unchecked: { icon: 'shield-outline' },
  asked: { tone: 'accent', icon: 'hourglass-outline' },
  checked: { tone: 'success', icon: 'shield-checkmark' },
  returned: { tone: 'danger', icon: 'arrow-undo' },
} as const;

interface SignOffBadgeProps {
  signOff: SignOff | null;
  queued?: Listed['queuedSignOff'];
}

/** A revision never reads as checked until the server has the signature. */
export function SignOffBadge({ signOff, queued }: SignOffBadgeProps) {
  if (queued) {
    const fate = queued.state === 'pending' ? 'pending' : 'not synced';
    return (
      <SyncBadge
        state={queued.state}
        label={`${SIGN_OFF_ACTIONS[queued.payload.action]} ${fate}`}
      />
    );
  }
  const state = signOff?.state ?? 'unchecked';
  return <Badge label={SIGN_OFF_WORDS[state]} {...SIGN_OFF_LOOKS[state]} />;
}
