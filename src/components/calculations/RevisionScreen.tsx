import type { CalcRevision, Calculation } from '@quoin/contract/calculations';
import { useState } from 'react';
import { calculationLink } from '@/calculations/links';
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
import { VerdictBadge } from './badges';
import { Changes } from './Changes';
import { ReportBar } from './ReportBar';
import { PARTS } from './RevisionParts';
import { WithCalculation, type CalculationParams } from './WithCalculation';

const TABS = [{ value: 'changes', label: 'Changes' }, ...PARTS];

export function RevisionScreen({ number, ...params }: CalculationParams & { number: number }) {
  return (
    <WithCalculation {...params}>
      {({ calculation }) => <Revision calculation={calculation} number={number} />}
    </WithCalculation>
  );
}

function Revision({ calculation, number }: { calculation: Calculation; number: number }) {
  const { id, projectId, title, currentRevision } = calculation;
  const query = useRevision(calculation, number);
  const [tab, setTab] = useState('changes');
  const part = PARTS.find(({ value }) => value === tab);

  const summary = query.data && (
    <>
      <VerdictBadge pass={query.data.checks.every(({ pass }) => pass)} />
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
          {(revision) =>
            part ? (
              <part.Part revision={revision} />
            ) : (
              <Account projectId={projectId} revision={revision} />
            )
          }
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

/** Who saved the revision and why, and what it changed. */
function Account({ projectId, revision }: { projectId: string; revision: CalcRevision }) {
  const { calculationId, number, note, authorName, createdAt } = revision;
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
      {hasEarlier && (
        <QueryContent query={earlier} what="the revision before it">
          {(before) => <Changes before={before} after={revision} />}
        </QueryContent>
      )}
    </>
  );
}
