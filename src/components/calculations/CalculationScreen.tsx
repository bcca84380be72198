import { hasMoved } from '@quoin/contract/calcLinks';
import { hasRole } from '@quoin/contract/projects';
import { latestSignOff } from '@quoin/contract/signOffs';
import { router } from 'expo-router';
import { useState } from 'react';
import { changeWrite } from '@/calculations/changeWrite';
import { calculationsLink, editLink, revisionLink } from '@/calculations/links';
import type { Listed } from '@/calculations/listing';
import { revisionWrite } from '@/calculations/revisionWrite';
import { Badge } from '@/components/Badge';
import type { ButtonProps } from '@/components/Button';
import { Evidence } from '@/components/evidence/Evidence';
import { LinkRow } from '@/components/LinkRow';
import { Notice } from '@/components/Notice';
import { AssistantButton } from '@/components/projects/AssistantButton';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionLabel } from '@/components/SectionLabel';
import { FailedWrite } from '@/components/sync/FailedWrite';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { TabStrip } from '@/components/TabStrip';
import { Text } from '@/components/Text';
import { useQueueItems } from '@/sync/useQueue';
import { useWorkspace } from '@/sync/useWorkspace';
import { EditBadge, SignOffBadge, VerdictBadges } from './badges';
import { CalculationMenu, useChange } from './CalculationMenu';
import { History } from './History';
import { QueuedEdits, QueuedInputs } from './QueuedEdits';
import { ReportBar } from './ReportBar';
import { PARTS } from './RevisionParts';
import { SignOffRow } from './SignOffRow';
import { UpdateNotice } from './UpdateNotice';
import { WithCalculation, type CalculationParams, type OpenCalculation } from './WithCalculation';

const TABS = [...PARTS, { value: 'history', label: 'History' }];

export function CalculationScreen(params: CalculationParams) {
  return <WithCalculation {...params}>{(open) => <Detail {...open} />}</WithCalculation>;
}

function Detail(open: OpenCalculation) {
  const { calculation, revision, role } = open;
  const { projectId, doubt, queuedSignOff } = calculation;
  const { refresh } = useWorkspace();
  const [tab, setTab] = useState('checks');
  const [edit] = calculation.edits;
  const canEdit = hasRole(role, 'editor');
  const isReadOnly = !edit && !canEdit;

  const summary = edit ? (
    <EditBadge edit={edit} />
  ) : (
    revision && (
      <>
        <VerdictBadges checks={revision.checks} doubt={doubt} />
        <Badge label={`Revision ${revision.number}`} />
        <SignOffBadge signOff={latestSignOff(revision.signOffs)} queued={queuedSignOff} />
      </>
    )
  );
  const footer = (
    <>
      {isReadOnly && (
        <Text variant="caption" align="center">
          Viewers cannot edit inputs.
        </Text>
      )}
      <ReportBar
        calculation={calculation}
        number={edit ? undefined : revision?.number}
        mainAction={{ ...nextStep(calculation), disabled: isReadOnly }}
      />
    </>
  );

  return (
    <Screen
      title={calculation.title}
      subtitle={calculation.typeName}
      summary={summary}
      banner={<OfflineBanner projectId={projectId} />}
      back={{ label: 'Calculations', href: calculationsLink(projectId) }}
      actions={
        <>
          {revision && <AssistantButton projectId={projectId} calculationId={calculation.id} />}
          {canEdit && <CalculationMenu calculation={calculation} />}
        </>
      }
      pinned={
        <TabStrip label="Parts of the calculation" options={TABS} value={tab} onChange={setTab} />
      }
    >
      <ScrollBody key={tab} footer={footer} onRefresh={() => refresh(projectId)}>
        <Notices {...open} />
        {(queuedSignOff || (tab === 'checks' && !edit)) && <SignOffRow calculation={calculation} />}
        <TabContent tab={tab} {...open} />
        {tab === 'checks' && (
          <Evidence projectId={projectId} type="calculation" id={calculation.id} />
        )}
      </ScrollBody>
    </Screen>
  );
}

/** An edit that is stuck holds back any later one, so it has to be dealt with first. */
function nextStep({ id, projectId, edits }: Listed): ButtonProps {
  const stuck = edits.find(({ state }) => state !== 'pending');
  const link = stuck ? revisionWrite.route(stuck) : editLink(projectId, id);
  const onPress = () => router.navigate(link);
  return stuck?.state === 'conflict'
    ? { icon: 'git-compare-outline', label: 'Resolve', onPress }
    : { icon: 'create-outline', label: 'Edit inputs', onPress };
}

function whatMoved({ links }: Listed) {
  const titles = new Set(links.filter(hasMoved).map(({ title }) => title));
  const source = [...titles].join(' and ') || 'higher up the load path';
  return `What it takes from ${source} has changed. These results are for the old values.`;
}

function Notices({ calculation, revision, role }: OpenCalculation) {
  const { id, projectId, currentRevision, archived } = calculation;
  const change = useChange(calculation);
  const changes = useQueueItems(changeWrite, { record: id });
  const canEdit = hasRole(role, 'editor');
  const restore = { label: 'Restore', onPress: () => change({ archived: false }, 'Restored') };
  return (
    <>
      <FailedWrite items={changes} />
      {revision && revision.number < currentRevision && (
        <Notice
          tone="warning"
          title={`Superseded by revision ${currentRevision}`}
          message="That revision has not reached this phone yet."
        />
      )}
      {archived ? (
        <Notice
          icon="archive-outline"
          message="This calculation is archived."
          action={canEdit ? restore : undefined}
        />
      ) : (
        <UpdateNotice
          projectId={projectId}
          calculations={[calculation]}
          canEdit={canEdit}
          reason={whatMoved(calculation)}
        />
      )}
    </>
  );
}

function TabContent({ tab, ...open }: OpenCalculation & { tab: string }) {
  const { calculation, revision } = open;
  const { id, projectId, edits, doubt } = calculation;
  const part = PARTS.find(({ value }) => value === tab);
  const isEdited = edits.length > 0;
  if (part && revision && !isEdited) {
    return <part.Part projectId={projectId} revision={revision} doubt={doubt} />;
  }
  if (tab === 'inputs') return <QueuedInputs {...open} />;
  return (
    <>
      {isEdited && <QueuedEdits {...open} />}
      {revision && <SectionLabel>{part ? 'Before your edit' : 'Revisions'}</SectionLabel>}
      {revision && part && (
        <LinkRow
          icon="document-text-outline"
          title={`Revision ${revision.number}`}
          subtitle="Its checks, results and report"
          onPress={() => router.navigate(revisionLink(projectId, id, revision.number))}
        />
      )}
      {revision && !part && <History projectId={projectId} newest={revision} doubt={doubt} />}
    </>
  );
}
