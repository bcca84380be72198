import { changesSince } from '@quoin/contract/calcParts';
import { describeSignOff, latestSignOff } from '@quoin/contract/signOffs';
import { useState } from 'react';
import { calculationLink } from '@/calculations/links';
import type { Listed } from '@/calculations/listing';
import { revisionQuery } from '@/calculations/records';
import { useRevision } from '@/calculations/useCalculations';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionLabel } from '@/components/SectionLabel';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { QueryContent } from '@/components/sync/QueryContent';
import { TabStrip } from '@/components/TabStrip';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/lib/dates';
import { useStored } from '@/sync/useStored';
import { SignOffBadge, VerdictBadges } from './badges';
import { ChangesSince } from './Changes';
import { ReportBar } from './ReportBar';
import { PARTS, type PartProps } from './RevisionParts';
import { WithCalculation, type CalculationParams } from './WithCalculation';

const TABS = [{ value: 'changes', label: 'Changes' }, ...PARTS];

export function RevisionScreen({ number, ...params }: CalculationParams & { number: number }) {
  return (
    <WithCalculation {...params}>
      {({ calculation }) => <Revision calculation={calculation} number={number} />}
    </WithCalculation>
  );
}

function Revision({ calculation, number }: { calculation: Listed; number: number }) {
  const { id, projectId, title, currentRevision } = calculation;
  const query = useRevision(calculation, number);
  const [tab, setTab] = useState('changes');
  const Part = PARTS.find(({ value }) => value === tab)?.Part ?? Account;
  const doubt = number === currentRevision ? calculation.doubt : undefined;

  const summary = query.data && (
    <>
      <VerdictBadges checks={query.data.checks} doubt={doubt} />
      <SignOffBadge signOff={latestSignOff(query.data.signOffs)} />
      {number < currentRevision ? (
        <Badge tone="warning" label={`Superseded by revision ${currentRevision}`} />
      ) : (
        <Badge label="Current" />
      )}
    </>
  );

  return (
    <Screen
      title={`Revision ${number}`}
      subtitle={title}
      summary={summary}
      banner={<OfflineBanner projectId={projectId} />}
      back={{ label: 'Calculation', href: calculationLink(projectId, id) }}
      pinned={
        <TabStrip label="Parts of the revision" options={TABS} value={tab} onChange={setTab} />
      }
    >
      <ScrollBody
        key={tab}
        footer={<ReportBar calculation={calculation} number={query.data?.number} />}
      >
        <QueryContent query={query} what="this revision">
          {(revision) => <Part projectId={projectId} revision={revision} doubt={doubt} />}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

/** Who saved the revision and why, and what it changed. */
function Account({ projectId, revision, doubt }: PartProps) {
  const { calculationId, number, note, authorName, createdAt } = revision;
  const signOff = latestSignOff(revision.signOffs);
  const hasEarlier = number > 1;
  const earlier = useStored(revisionQuery(projectId, calculationId, number - 1), {
    enabled: hasEarlier,
  });
  return (
    <>
      <SectionLabel>Note</SectionLabel>
      <Card>
        <Text>{note}</Text>
        <Text variant="caption">{`${authorName} · ${formatDateTime(createdAt)}`}</Text>
      </Card>
      {signOff && (
        <Card>
          {signOff.reason && <Text>{signOff.reason}</Text>}
          <Text variant="caption">{`${describeSignOff(signOff)} · ${formatDateTime(signOff.at)}`}</Text>
        </Card>
      )}
      {hasEarlier && (
        <QueryContent query={earlier} what="the revision before it">
          {(before) => <ChangesSince {...changesSince(before, revision)} doubt={doubt} />}
        </QueryContent>
      )}
    </>
  );
}
