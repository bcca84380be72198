import type { CalcRevision, Calculation } from '@quoin/contract/calculations';
import { inReadingOrder } from '@quoin/contract/packRules';
import { hasRole, type Role } from '@quoin/contract/projects';
import { isToAskAbout, isToCheck, signOffObstacle } from '@quoin/contract/signOffs';
import { router } from 'expo-router';
import { useState } from 'react';
import { calculationLink } from '@/calculations/links';
import type { Listed } from '@/calculations/listing';
import { signOffWrite, type QueuedSignOff } from '@/calculations/signOffWrite';
import { useCalculations } from '@/calculations/useCalculations';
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

const mayChange = ({ edits, doubt }: Listed) => edits.length > 0 || doubt === 'editAbove';

interface SignOffActionsProps {
  calculation: Listed;
  revision: CalcRevision;
  role: Role;
}

/** What the user can do next about the check of a revision, or why there is nothing. */
export function SignOffActions({ calculation, revision, role }: SignOffActionsProps) {
  const { id: calculationId, projectId, title, signOff, queuedSignOff } = calculation;
  const { user } = useWorkspace();
  const submit = useSubmit(signOffWrite);
  const discard = useDiscardItem();
  const others = (useCalculations(projectId).data ?? []).filter(
    (one) => one.id !== calculationId && !one.queuedSignOff && !mayChange(one),
  );
  const unasked = others.filter((one) => isToAskAbout(one, user.id));
  const next = inReadingOrder(others).find((one) => isToCheck(one, user.id));
  // A step keeps the revision that it was begun on, whatever the feed brings while its sheet is open.
  const [step, setStep] = useState<Step>();
  const begin = (action: Step['action']) => () => setStep({ action, revision });

  async function take(
    {
      action,
      revision: { number, signOffs },
    }: Pick<Step, 'revision'> & Pick<QueuedSignOff, 'action'>,
    words: Pick<QueuedSignOff, 'reason' | 'checkerId'>,
    also: Calculation[] = [],
  ) {
    const concerned = [
      { calculationId, title, number, seen: signOffs.length },
      ...also.map((one) => ({
        calculationId: one.id,
        title: one.title,
        number: one.currentRevision,
        seen: 0,
      })),
    ];
    const results = await Promise.all(
      concerned.map((one) =>
        submit({ projectId, baseVersion: one.number, payload: { ...one, action, ...words } }),
      ),
    );
    announceSave(
      results.find(({ status }) => status !== 'synced') ?? results[0]!,
      () => DONE[action],
    );
    return results[0]!.status !== 'notStored';
  }

  const own = signOff?.byId === user.id && OWN_STEPS[signOff.state];
  const hasDecided = queuedSignOff
    ? ['accept', 'reject'].includes(queuedSignOff.payload.action)
    : own && signOff.state !== 'asked';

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

    const obstacle =
      signOffObstacle(calculation, revision.number) ??
      (mayChange(calculation) ? 'Your waiting edits must sync first.' : undefined);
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
      {next && hasDecided && (
        <Button
          label="Next to check"
          onPress={() => router.dismissTo(calculationLink(projectId, next.id))}
        />
      )}
      {step && (
        <StepSheet
          {...step}
          calculation={calculation}
          unasked={unasked}
          onTake={(words, also) => take(step, words, also)}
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
