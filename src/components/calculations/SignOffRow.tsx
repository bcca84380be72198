import { describeSignOff } from '@quoin/contract/signOffs';
import { router } from 'expo-router';
import { signOffLink } from '@/calculations/links';
import type { Listed } from '@/calculations/listing';
import { LinkRow } from '@/components/LinkRow';

/** Where the check of the current revision stands, and the way to its sign-off. */
export function SignOffRow({ calculation }: { calculation: Listed }) {
  const { id, projectId, signOff, queuedSignOff } = calculation;
  const isStuck = queuedSignOff && queuedSignOff.state !== 'pending';
  const saved = signOff
    ? [describeSignOff(signOff), signOff.reason].filter(Boolean).join(': ')
    : 'Nobody has checked this revision';
  return (
    <LinkRow
      icon="shield-checkmark-outline"
      tone={isStuck || signOff?.state === 'returned' ? 'danger' : undefined}
      title="Sign-off"
      subtitle={queuedSignOff ? 'Your last step has not synced' : saved}
      onPress={() => router.navigate(signOffLink(projectId, id))}
    />
  );
}
