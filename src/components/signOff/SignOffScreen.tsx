import { DISCLAIMER, type CalcRevision } from '@quoin/contract/calculations';
import { describeSignOff, latestSignOff } from '@quoin/contract/signOffs';
import { calculationLink } from '@/calculations/links';
import { Badge } from '@/components/Badge';
import { SignOffBadge, VerdictBadges } from '@/components/calculations/badges';
import { ChangesSince } from '@/components/calculations/Changes';
import {
  WithCalculation,
  type CalculationParams,
  type OpenCalculation,
} from '@/components/calculations/WithCalculation';
import { Card } from '@/components/Card';
import { StuckDecision } from '@/components/decisions/StuckDecision';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionLabel } from '@/components/SectionLabel';
import { OfflineBanner } from '@/components/sync/OfflineBanner';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/lib/dates';
import { SignOffActions } from './SignOffActions';

export function SignOffScreen(params: CalculationParams) {
  return <WithCalculation {...params}>{(open) => <SignOff {...open} />}</WithCalculation>;
}

function SignOff({ calculation, revision, role }: OpenCalculation) {
  const { id, projectId, title, doubt, queuedSignOff } = calculation;
  const summary = revision && (
    <>
      <VerdictBadges checks={revision.checks} doubt={doubt} />
      <Badge label={`Revision ${revision.number}`} />
      <SignOffBadge signOff={latestSignOff(revision.signOffs)} queued={queuedSignOff} />
    </>
  );
  const footer = (
    <Column gap="sm">
      {revision && <SignOffActions calculation={calculation} revision={revision} role={role} />}
      <Text variant="tag" tone="neutral" align="center">
        {DISCLAIMER}
      </Text>
    </Column>
  );

  return (
    <Screen
      title="Sign-off"
      subtitle={title}
      summary={summary}
      banner={<OfflineBanner projectId={projectId} />}
      back={{ label: 'Calculation', href: calculationLink(projectId, id) }}
    >
      <ScrollBody footer={footer}>
        {queuedSignOff && queuedSignOff.state !== 'pending' && (
          <StuckDecision item={queuedSignOff} />
        )}
        {revision && <Steps revision={revision} />}
        {revision?.sinceChecked ? (
          <>
            <Notice
              message={`Revision ${revision.sinceChecked.number} was the last to be checked before this one.`}
            />
            <ChangesSince {...revision.sinceChecked} doubt={doubt} />
          </>
        ) : (
          <Notice message="No earlier revision has been checked, so a check covers all of this one." />
        )}
      </ScrollBody>
    </Screen>
  );
}

function Steps({ revision }: { revision: CalcRevision }) {
  const { authorName, createdAt, note, signOffs } = revision;
  return (
    <>
      <SectionLabel>So far</SectionLabel>
      <Card rows>
        <ListRow title={`Prepared by ${authorName}`} subtitle={formatDateTime(createdAt)}>
          <Text>{note}</Text>
        </ListRow>
        {signOffs.map((step, index) => (
          <ListRow key={index} title={describeSignOff(step)} subtitle={formatDateTime(step.at)}>
            {step.reason && <Text>{step.reason}</Text>}
            {step.withdrawnAt && (
              <Text variant="caption" tone="warning">
                {`Withdrawn ${formatDateTime(step.withdrawnAt)}`}
              </Text>
            )}
          </ListRow>
        ))}
      </Card>
    </>
  );
}
