import type { Update } from '@quoin/contract/calculations';
import { router } from 'expo-router';
import { useState } from 'react';
import { calculationLink, calculationsLink } from '@/calculations/links';
import type { Listed } from '@/calculations/listing';
import { updateWrite } from '@/calculations/updateWrite';
import { useCalculations } from '@/calculations/useCalculations';
import { useUpdatePreview } from '@/calculations/useEngine';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useLeaveGuard } from '@/components/dialogs/useLeaveGuard';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { announceSave } from '@/components/sync/announceSave';
import { QueryContent } from '@/components/sync/QueryContent';
import { useDiscardItem } from '@/components/sync/useDiscardItem';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useLeave } from '@/components/useLeave';
import { plural } from '@/lib/plural';
import { useQueueItems, useSubmit } from '@/sync/useQueue';
import { TrialBadge } from './badges';
import { InputChangeRows } from './Changes';
import { KeyChecks } from './KeyChecks';
import { NoAnswer } from './NoAnswer';
import { useRevisionNote } from './useRevisionNote';

const USUAL_NOTE = 'Updated to the loads from above.';

export function UpdateScreen({ projectId }: { projectId: string }) {
  return (
    <Screen
      title="Update all"
      subtitle="Top down, old beside new"
      back={{ label: 'Calculations', href: calculationsLink(projectId) }}
    >
      <QueryContent query={useCalculations(projectId)} what="the calculations">
        {(calculations) => <Preview projectId={projectId} calculations={calculations} />}
      </QueryContent>
    </Screen>
  );
}

function Preview({ projectId, calculations }: { projectId: string; calculations: Listed[] }) {
  const preview = useUpdatePreview(projectId, calculations);
  const [queued] = useQueueItems(updateWrite, { projectId });
  const submit = useSubmit(updateWrite, queued?.id);
  const discard = useDiscardItem();
  const leave = useLeave(calculationsLink(projectId));
  const { note, isChanged, field } = useRevisionNote(USUAL_NOTE);
  const [isSaving, setSaving] = useState(false);
  const allowLeaving = useLeaveGuard(isChanged);
  const { answer: update } = preview;

  async function save() {
    if (!update || !note) return;
    setSaving(true);
    const payload = { note, basis: update.basis };
    const result = await submit({ projectId, baseVersion: 0, payload });
    setSaving(false);
    announceSave(result, ({ items }) => `${plural(items.length, 'calculation')} updated`);
    if (result.status !== 'synced' && result.status !== 'queued') return;
    allowLeaving();
    leave();
  }

  const stuck = queued && queued.state !== 'pending' && (
    <Notice
      tone="danger"
      message={queued.lastError}
      action={{ label: 'Discard that update', onPress: () => discard(queued) }}
    />
  );
  if (!update?.items.length) {
    const blocked = calculations.find(({ id }) => preview.error?.fields?.[id]);
    return (
      <ScrollBody>
        {stuck}
        {update ? (
          <EmptyState
            icon="checkmark-circle-outline"
            title="All up to date"
            message="Every calculation has the latest of the values that it draws on."
          />
        ) : (
          <NoAnswer worked={preview} />
        )}
        {blocked && (
          <Button
            label={`Open ${blocked.title}`}
            onPress={() => router.navigate(calculationLink(projectId, blocked.id))}
          />
        )}
      </ScrollBody>
    );
  }

  const mustWait = preview.hasWaitingEdits || (queued?.state === 'pending' && !isSaving);
  const footer = (
    <Button
      label={`Save ${plural(update.items.length, 'revision')}`}
      busy={isSaving}
      disabled={!note}
      disabledReason={mustWait ? 'Your waiting changes must sync first.' : undefined}
      onPress={save}
    />
  );
  return (
    <ScrollBody footer={footer}>
      {stuck}
      {preview.isTrial && <TrialBadge />}
      <Verdict items={update.items} />
      {update.items.map((item) => (
        <Card key={item.calculationId} label={item.title} tone={fails(item) ? 'danger' : undefined}>
          <Text variant="strong">{item.title}</Text>
          <Column gap="none">
            <InputChangeRows changes={item.changes} />
          </Column>
          <KeyChecks checks={item.checks} before={item.checksBefore} />
        </Card>
      ))}
      <TextField {...field} />
    </ScrollBody>
  );
}

const fails = ({ checks }: Update['items'][number]) => checks.some(({ pass }) => !pass);

function Verdict({ items }: Pick<Update, 'items'>) {
  const failing = items.filter(fails).map(({ title }) => title);
  if (failing.length === 0) return <Notice tone="success" message="None would fail." />;
  const title = `${failing.length} of ${items.length} would fail`;
  return <Notice tone="danger" title={title} message={failing.join(' · ')} />;
}
