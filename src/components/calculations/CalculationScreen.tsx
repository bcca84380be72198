import { hasRole } from '@quoin/contract/projects';
import { router } from 'expo-router';
import { useState } from 'react';
import { calculationsLink, editLink, revisionLink } from '@/calculations/links';
import { inputsAfter, revisionWrite } from '@/calculations/revisionWrite';
import { Badge } from '@/components/Badge';
import type { ButtonProps } from '@/components/Button';
import { LinkRow } from '@/components/LinkRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionLabel } from '@/components/SectionLabel';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { TabStrip } from '@/components/TabStrip';
import { Text } from '@/components/Text';
import { useWorkspace } from '@/sync/useWorkspace';
import { AssistantButton } from '../projects/AssistantButton';
import { EditBadge, VerdictBadge } from './badges';
import { History } from './History';
import { QueuedEdits } from './QueuedEdits';
import { ReportBar } from './ReportBar';
import { Inputs, PARTS } from './RevisionParts';
import { WithCalculation, type CalculationParams, type OpenCalculation } from './WithCalculation';

const TABS = [...PARTS, { value: 'history', label: 'History' }];

export function CalculationScreen(params: CalculationParams) {
  return <WithCalculation {...params}>{(open) => <Detail {...open} />}</WithCalculation>;
}

function Detail(open: OpenCalculation) {
  const { calculation, revision, edits, role } = open;
  const { projectId } = calculation;
  const { refresh } = useWorkspace();
  const [tab, setTab] = useState('checks');
  const [edit] = edits;
  const isReadOnly = !edit && !hasRole(role, 'editor');

  const summary = edit ? (
    <EditBadge edit={edit} />
  ) : (
    <>
      <VerdictBadge pass={revision.checks.every(({ pass }) => pass)} />
      <Badge label={`Revision ${revision.number}`} />
    </>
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
        number={edit ? undefined : revision.number}
        mainAction={{ ...nextStep(open), disabled: isReadOnly }}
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
      actions={<AssistantButton projectId={projectId} calculationId={calculation.id} />}
      pinned={
        <TabStrip label="Parts of the calculation" options={TABS} value={tab} onChange={setTab} />
      }
    >
      <ScrollBody key={tab} footer={footer} onRefresh={() => refresh(projectId)}>
        {revision.number < calculation.currentRevision && (
          <Notice
            tone="warning"
            title={`Superseded by revision ${calculation.currentRevision}`}
            message="That revision has not reached this phone yet."
          />
        )}
        <TabContent tab={tab} {...open} />
      </ScrollBody>
    </Screen>
  );
}

/** An edit that is stuck holds back any later one, so it has to be dealt with first. */
function nextStep({ calculation, edits }: OpenCalculation): ButtonProps {
  const stuck = edits.find(({ state }) => state !== 'pending');
  const link = stuck ? revisionWrite.route(stuck) : editLink(calculation.projectId, calculation.id);
  const onPress = () => router.navigate(link);
  return stuck?.state === 'conflict'
    ? { icon: 'git-compare-outline', label: 'Resolve', onPress }
    : { icon: 'create-outline', label: 'Edit inputs', onPress };
}

function TabContent({ tab, calculation, revision, edits }: OpenCalculation & { tab: string }) {
  const { id, projectId } = calculation;
  const part = PARTS.find(({ value }) => value === tab);
  if (part && edits.length === 0) return <part.Part revision={revision} />;
  if (tab === 'inputs') return <Inputs revision={revision} edited={inputsAfter(revision, edits)} />;
  return (
    <>
      <QueuedEdits revision={revision} edits={edits} />
      <SectionLabel>{part ? 'Before your edit' : 'Revisions'}</SectionLabel>
      {part ? (
        <LinkRow
          icon="document-text-outline"
          title={`Revision ${revision.number}`}
          subtitle="Its checks, results and report"
          onPress={() => router.navigate(revisionLink(projectId, id, revision.number))}
        />
      ) : (
        <History projectId={projectId} newest={revision} />
      )}
    </>
  );
}
