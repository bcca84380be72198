import { withValues } from '@quoin/contract/calcInputs';
import { changesWithLinks, type CalcState } from '@quoin/contract/calcParts';
import { sourceIds } from '@quoin/contract/loadPath';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { madeBy, shownTo, startAfter } from '@/calculations/edits';
import { updateLink } from '@/calculations/links';
import { useCalculations } from '@/calculations/useCalculations';
import { usePreview, useSubject } from '@/calculations/useEngine';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/sheets/Sheet';
import { FailedWrite } from '@/components/sync/FailedWrite';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/lib/dates';
import type { QueueItem } from '@/sync/queueItem';
import { InputChanges } from './Changes';
import { InputList } from './InputList';
import { WholePreview } from './WholePreview';
import type { OpenCalculation } from './WithCalculation';

function SyncNotice({ item }: { item: QueueItem }) {
  if (item.state === 'failed') return <FailedWrite items={[item]} />;
  if (item.state === 'pending') return null;
  return <Notice tone="danger" title="A newer revision was saved first" message={item.lastError} />;
}

/** The user's edits that have not synced, newest first, each with what it changes. */
export function QueuedEdits(open: OpenCalculation) {
  const { calculation, revision } = open;
  const { edits } = calculation;
  const { inputs = [], engine } = useSubject(calculation, revision);
  const [isTrying, setTrying] = useState(false);
  const asInputs = ({ values, links }: CalcState) => ({
    inputs: withValues(inputs, values),
    links,
  });
  return (
    <>
      {edits[0] && <SyncNotice item={edits[0]} />}
      {engine && edits.every(({ state }) => state === 'pending') && (
        <Button
          variant="secondary"
          icon="phone-portrait-outline"
          label="Try it now"
          onPress={() => setTrying(true)}
        />
      )}
      {[...edits].reverse().map(({ id, createdAt, payload }) => (
        <Fragment key={id}>
          <SectionLabel trailing={<Text variant="caption">{formatDateTime(createdAt)}</Text>}>
            Your edit
          </SectionLabel>
          <Text>{payload.note}</Text>
          {(revision || id !== edits[0]?.id) && (
            <InputChanges
              changes={changesWithLinks(asInputs(shownTo(payload)), asInputs(madeBy(payload)))}
            />
          )}
        </Fragment>
      ))}
      {isTrying && <TrialSheet {...open} onClose={() => setTrying(false)} />}
    </>
  );
}

function TrialSheet({ calculation, revision, onClose }: OpenCalculation & { onClose: () => void }) {
  const { values } = startAfter(revision, calculation.edits).shown;
  const preview = usePreview(useSubject(calculation, revision), values);
  const all = useCalculations(calculation.projectId).data ?? [];
  const isCarried = all.some((one) => !one.archived && sourceIds(one).includes(calculation.id));

  function followDown() {
    onClose();
    router.navigate(updateLink(calculation.projectId));
  }

  return (
    <Sheet title="Preview" subtitle="Of your edit, which has not synced" onClose={onClose}>
      {isCarried && (
        <Button
          variant="secondary"
          icon="git-merge-outline"
          label="Follow it down the load path"
          onPress={followDown}
        />
      )}
      <WholePreview preview={preview} saved={revision?.checks} doubt={calculation.doubt} />
    </Sheet>
  );
}

/** The inputs as they will be once the waiting edits have synced. */
export function QueuedInputs({ calculation, revision }: OpenCalculation) {
  const { inputs = [] } = useSubject(calculation, revision);
  const { values, links } = startAfter(revision, calculation.edits).shown;
  return (
    <InputList
      projectId={calculation.projectId}
      inputs={withValues(inputs, values)}
      links={links}
      saved={revision?.inputs}
    />
  );
}
