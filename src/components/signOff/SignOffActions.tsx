import type { CalcRevision } from '@quoin/contract/calculations';
import { hasRole, type Role } from '@quoin/contract/projects';
import { signOffObstacle } from '@quoin/contract/signOffs';
import { useState } from 'react';
import type { Listed } from '@/calculations/listing';
import { signOffWrite, type QueuedSignOff } from '@/calculations/signOffWrite';
import { Button, ButtonRow } from '@/components/Button';
import { confirm } from '@/components/dialogs/dialogs';
import { announceSave } from '@/components/sync/announceSave';
import { useDiscardItem } from '@/components/sync/useDiscardItem';
import { Text } from '@/components/Text';
import { useSubmit } from '@/sync/useQueue';
import { useWorkspace } from '@/sync/useWorkspace';
import { StepSheet, type Step } from './StepSheet';

const DONE = {
  ask: 'Check asked for',
  accept: 'Signed as checked',
  reject: 'Returned',
  withdraw: 'Withdrawn',
};

const OWN_STEPS = { asked: 'request', checked: 'sign-off', returned: 'return' };

interface SignOffActionsProps {
  calculation: Listed;
  revision: CalcRevision;
  role: Role;
}

/** What the user can do next about the check of a revision, or why there is nothing. */
export function SignOffActions({ calculation, revision, role }: SignOffActionsProps) {
  const { id: calculationId, projectId, title, signOff, queuedSignOff, edits } = calculation;
  const { user } = useWorkspace();
  const submit = useSubmit(signOffWrite);
  const discard = useDiscardItem();
  // A step keeps the revision that it was begun on, whatever the feed brings while its sheet is open.
  const [step, setStep] = useState<Step>();
  const begin = (action: Step['action']) => () => setStep({ action, revision });

  async function take(
    {
      action,
      revision: { number, signOffs },
    }: Pick<Step, 'revision'> & Pick<QueuedSignOff, 'action'>,
    words: Pick<QueuedSignOff, 'reason' | 'checkerId'>,
  ) {
    const payload = { calculationId, title, number, action, seen: signOffs.length, ...words };
    const result = await submit({ projectId, baseVersion: number, payload });
    announceSave(result, () => DONE[action]);
    return result.status !== 'notStored';
  }

  const own = signOff?.byId === user.id && OWN_STEPS[signOff.state];
  async function withdraw() {
    const message = 'It stays in the record, marked as withdrawn. No issued pack changes.';
    if (await confirm({ title: `Withdraw your ${own}?`, message, confirmLabel: 'Withdraw' })) {
      await take({ action: 'withdraw', revision }, { reason: '' });
    }
  }

  function choices() {
    if (!hasRole(role, 'editor')) return <Why text="Viewers cannot check calculations." />;
    if (queuedSignOff) {
      return (
        queuedSignOff.state === 'pending' && (
          <>
            <Why text="Your step counts once it has synced." />
            <Button variant="secondary" label="Discard" onPress={() => discard(queuedSignOff)} />
          </>
        )
      );
    }

    const mayChange = edits.length > 0 || calculation.doubt === 'editAbove';
    const obstacle =
      signOffObstacle(calculation, revision.number) ??
      (mayChange ? 'Your waiting edits must sync first.' : undefined);
    const isAuthor = revision.authorId === user.id;
    return (
      <>
        {obstacle && signOff?.state !== 'checked' && <Why text={obstacle} />}
        {own && <Button variant="secondary" label={`Withdraw my ${own}`} onPress={withdraw} />}
        {!obstacle && isAuthor && signOff?.state !== 'asked' && (
          <Button label="Ask for a check" onPress={begin('ask')} />
        )}
        {!obstacle && !isAuthor && (
          <ButtonRow>
            <Button variant="secondary" label="Return" onPress={begin('reject')} />
            <Button label="Accept" onPress={begin('accept')} />
          </ButtonRow>
        )}
      </>
    );
  }

  return (
    <>
      {choices()}
      {step && (
        <StepSheet
          {...step}
          calculation={calculation}
          onTake={(words) => take(step, words)}
          onClose={() => setStep(undefined)}
        />
      )}
    </>
  );
}

function Why({ text }: { text: string }) {
  return (
    <Text variant="caption" align="center">
      {text}
    </Text>
  );
}
