import { fieldMessages } from '@quoin/contract/common';
import {
  asChosen,
  chosenAtFirst,
  earlierIssue,
  groupWarnings,
  inReadingOrder,
  packName,
  reissueChanges,
  USUAL_PURPOSES,
} from '@quoin/contract/packRules';
import { newPackSchema, type Pack } from '@quoin/contract/packs';
import { packKind } from '@quoin/contract/records';
import { router, useNavigation } from 'expo-router';
import { useFormik } from 'formik';
import { useState } from 'react';
import type { Listed } from '@/calculations/listing';
import { useCalculations } from '@/calculations/useCalculations';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { confirm } from '@/components/dialogs/dialogs';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { announceSave } from '@/components/sync/announceSave';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryContent } from '@/components/sync/QueryContent';
import { useKeptTyping, type TypingDraft } from '@/components/sync/useKeptTyping';
import { TextField } from '@/components/TextField';
import { toast } from '@/components/Toast';
import { ToggleRow } from '@/components/ToggleRow';
import { plural } from '@/lib/plural';
import { packDraftName, packDraftSchema, type PackDraft, type TypedPack } from '@/packs/draft';
import { packLink, packsLink } from '@/packs/links';
import { issueWrite } from '@/packs/writes';
import { useDevice } from '@/services/useServices';
import { useDraft } from '@/sync/useDraft';
import { useQueueItems, useSubmit } from '@/sync/useQueue';
import { useRecords } from '@/sync/useRecords';
import { Choices } from './Choices';
import { ReissueChanges } from './ReissueChanges';

export type IssueParams = { projectId: string; reissues?: string; item?: string };

export function IssueScreen(params: IssueParams) {
  const { projectId, reissues, item } = params;
  const draft = useDraft(packDraftName(projectId, item ?? reissues), packDraftSchema);
  const calculations = useCalculations(projectId);
  return (
    <Screen
      title={reissues ? 'Reissue' : 'New pack'}
      banner={<OfflineBanner projectId={projectId} />}
      back={{ label: 'Packs', href: packsLink(projectId) }}
    >
      <QueryContent query={useRecords(packKind, projectId)} what="the packs">
        {(packs) => (
          <QueryContent query={calculations} what="the calculations">
            {(all) =>
              draft.isLoaded && <IssueForm {...params} packs={packs} all={all} draft={draft} />
            }
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}

interface IssueFormProps extends IssueParams {
  packs: Pack[];
  all: Listed[];
  draft: TypingDraft<PackDraft>;
}

function IssueForm({ projectId, reissues, item, packs, all, draft }: IssueFormProps) {
  const { ids } = useDevice();
  const navigation = useNavigation();
  const queued = useQueueItems(issueWrite, { projectId });
  const reopened = queued.find((one) => one.id === item)?.payload;
  const [restored] = useState(() => {
    // The app can be killed between queuing a pack and dropping its draft.
    const sent = [...packs, ...queued.map(({ payload }) => payload)];
    const isSpent = sent.some((one) => one.id === draft.initial?.id && one !== reopened);
    return isSpent ? undefined : draft.initial;
  });
  const [id] = useState(() => (reopened ?? restored)?.id ?? ids.uuid());
  const stuck = queued.find(({ payload, state }) => payload.id === id && state !== 'pending');
  const submit = useSubmit(issueWrite, stuck?.id);

  const offered = inReadingOrder(all.filter((one) => !one.archived && one.currentRevision > 0));
  const start = reopened ?? packs.find((one) => one.id === reissues);
  const [fresh] = useState<TypedPack>({
    title: start?.title ?? 'Calculations',
    issuedTo: start?.issuedTo ?? '',
    purpose: start?.purpose ?? '',
    withPhotos: start?.withPhotos ?? true,
    order:
      start?.revisions.map((one) => one.calculationId) ??
      chosenAtFirst(offered).map((one) => one.id),
  });
  const form = useFormik({ initialValues: restored?.typed ?? fresh, onSubmit: issue });
  const isDirty = JSON.stringify(form.values) !== JSON.stringify(fresh);
  const release = useKeptTyping(isDirty ? { id, typed: form.values } : undefined, draft);

  const chosen = form.values.order.flatMap((each) => offered.find((one) => one.id === each) ?? []);
  const pack = { ...form.values, revisions: chosen.map(asChosen) };
  const { data: content, error } = newPackSchema.safeParse(pack);
  const errors = error && form.submitCount > 0 ? fieldMessages(error) : {};
  const standing = packs.filter((one) => !one.supersededBy && !one.withdrawnAt);
  const named = packs.find((one) => one.id === (reopened?.supersedes ?? reissues));
  const earlier = named
    ? (standing.find(({ number }) => number === named.number) ?? named)
    : earlierIssue(standing, pack);

  async function issue(): Promise<void> {
    if (!content) return;
    const hasWarnings = groupWarnings(pack.revisions).length > 0;
    const isConfirmed = await confirm({
      title: `Issue ${plural(chosen.length, 'calculation')}${hasWarnings ? ' with warnings' : ''}?`,
      message: `To ${content.issuedTo}${earlier ? `, in place of ${packName(earlier)}` : ''}. Once issued, a pack never changes.`,
      content: <Warnings chosen={chosen} />,
      confirmLabel: 'Issue',
    });
    if (!isConfirmed) return;
    const payload = { ...content, id, supersedes: earlier?.id ?? null };
    const result = await submit({ projectId, baseVersion: 0, payload });
    announceSave(result, () => 'Issued');
    if (result.status === 'conflict') toast('Not issued: something has changed', 'danger');
    if (result.status !== 'synced' && result.status !== 'queued') return;
    release();
    // A slow reply must not close whatever has been opened since.
    if (!navigation.isFocused()) return;
    if (result.status === 'synced') router.replace(packLink(projectId, id));
    else router.dismissTo(packsLink(projectId));
  }

  if (offered.length === 0) {
    const message = 'A calculation can be issued once it is saved and has synced.';
    return (
      <ScrollBody>
        <EmptyState icon="calculator-outline" title="Nothing to issue" message={message} />
      </ScrollBody>
    );
  }

  const field = (name: 'title' | 'issuedTo' | 'purpose') => ({
    value: form.values[name],
    error: errors[name],
    onChangeText: form.handleChange(name),
  });
  const footer = (
    <Button
      label="Review and issue"
      busy={form.isSubmitting}
      disabledReason={Object.values(errors)[0]}
      onPress={form.submitForm}
    />
  );
  const header = (
    <>
      {stuck && <Notice tone="danger" message={stuck.lastError} />}
      {restored && <Notice tone="accent" message="Your unsaved changes have been restored." />}
      {draft.problem && <Notice tone="danger" message={draft.problem} />}
      <TextField label="Title" {...field('title')} />
      <TextField label="Recipient" {...field('issuedTo')} />
      <TextField label="Purpose" {...field('purpose')} />
      <Row wrap>
        {USUAL_PURPOSES.map((purpose) => (
          <Chip
            key={purpose}
            label={purpose}
            onPress={() => form.setFieldValue('purpose', purpose)}
          />
        ))}
      </Row>
      <ToggleRow
        title="Include linked photos"
        value={form.values.withPhotos}
        onChange={(value) => form.setFieldValue('withPhotos', value)}
      />
    </>
  );
  return (
    <Choices
      chosen={chosen}
      others={offered.filter((one) => !chosen.includes(one))}
      onChange={(next) =>
        form.setFieldValue(
          'order',
          next.map((one) => one.id),
        )
      }
      header={header}
      summary={
        earlier && (
          <ReissueChanges
            since={earlier.issue}
            changes={reissueChanges(earlier.revisions, pack.revisions)}
          />
        )
      }
      footer={footer}
    />
  );
}

function Warnings({ chosen }: { chosen: Listed[] }) {
  const titles = (some: { title: string }[]) => some.map(({ title }) => title).join(' · ');
  const groups = groupWarnings(chosen.map(asChosen));
  const edited = chosen.filter(({ edits }) => edits.length > 0);
  return (
    <Column gap="sm">
      {groups.map(({ warning, label, concerned }) => (
        <Notice
          key={warning}
          tone={warning === 'failing' ? 'danger' : 'warning'}
          title={label}
          message={titles(concerned)}
        />
      ))}
      {edited.length > 0 && (
        <Notice tone="warning" title="Your unsynced edits are not in it" message={titles(edited)} />
      )}
      {groups.length === 0 && (
        <Notice tone="success" message="Each is checked, and none fails or is out of date." />
      )}
    </Column>
  );
}
