import { inputChanges } from '@quoin/contract/calcChanges';
import { withValues } from '@quoin/contract/calcInputs';
import { Fragment } from 'react';
import type { QueuedEdit } from '@/calculations/revisionWrite';
import { Button, ButtonRow } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/SectionLabel';
import { useDiscardItem } from '@/components/sync/useDiscardItem';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/lib/dates';
import { useWorkspace } from '@/sync/useWorkspace';
import { InputChanges } from './Changes';
import type { OpenCalculation } from './WithCalculation';

function SyncNotice({ edit }: { edit: QueuedEdit }) {
  const { id, state, lastError } = edit;
  const { queue } = useWorkspace();
  const discard = useDiscardItem();
  if (state === 'pending') {
    return (
      <Notice
        tone="warning"
        icon="time"
        title="Saved on this phone"
        message="It is sent as soon as the server can be reached, and the results are computed then."
      />
    );
  }
  if (state === 'conflict') {
    return <Notice tone="danger" title="A newer revision was saved first" message={lastError} />;
  }
  return (
    <Notice tone="danger" title="The server did not take it" message={lastError}>
      <ButtonRow compact>
        <Button variant="secondary" label="Discard" onPress={() => discard(edit)} />
        <Button variant="secondary" label="Retry" onPress={() => queue.retry(id)} />
      </ButtonRow>
    </Notice>
  );
}

/** The user's edits that have not synced, newest first, each with what it changes. */
export function QueuedEdits({ revision, edits }: Pick<OpenCalculation, 'revision' | 'edits'>) {
  return (
    <>
      {edits[0] && <SyncNotice edit={edits[0]} />}
      {[...edits].reverse().map(({ id, createdAt, payload }) => {
        const base = withValues(revision.inputs, payload.base);
        return (
          <Fragment key={id}>
            <SectionLabel trailing={<Text variant="caption">{formatDateTime(createdAt)}</Text>}>
              Your edit
            </SectionLabel>
            <Text>{payload.note}</Text>
            <InputChanges changes={inputChanges(base, withValues(base, payload.changes))} />
          </Fragment>
        );
      })}
    </>
  );
}
