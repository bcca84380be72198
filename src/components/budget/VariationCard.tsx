import { DECIDED_STATUS } from '@quoin/contract/decisions';
import { hasRole, type Project } from '@quoin/contract/projects';
import { purchaseOrderKind } from '@quoin/contract/records';
import { choicesFor, type HeldVariation } from '@/budget/variations';
import { formatDate } from '@/lib/dates';
import { useRecord } from '@/sync/useRecords';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { DecisionButtons } from '../decisions/DecisionButtons';
import { DecisionStatus } from '../decisions/DecisionStatus';
import { StuckDecision } from '../decisions/StuckDecision';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { describeChange, type VariationDecisions } from './useVariationDecisions';

interface VariationCardProps {
  project: Project;
  variation: HeldVariation;
  decisions: VariationDecisions;
}

export function VariationCard({ project, variation, decisions }: VariationCardProps) {
  const { number, status, queued } = variation;
  const order = useRecord(purchaseOrderKind, project.id, variation.purchaseOrderId).data;
  const choices = choicesFor(variation, order);
  const mayDecide = hasRole(project.myRole, 'approver');
  const decide = {
    accept: () => decisions.accept(variation, order),
    reject: () => decisions.reject(variation),
  };
  const facts = <Facts variation={variation} currency={project.currency} />;

  if (queued && queued.state !== 'pending') {
    const { decision } = queued.payload;
    const again = { label: 'Decide again', onPress: decide[decision] };
    return (
      <StuckDecision item={queued} again={mayDecide && choices[decision] ? again : undefined}>
        {facts}
      </StuckDecision>
    );
  }
  const said = queued && {
    status: DECIDED_STATUS[queued.payload.decision],
    reason: queued.payload.reason ?? null,
  };
  return (
    <Card label={`Variation ${number}`}>
      {facts}
      <DecisionStatus record={{ ...variation, ...said, isPending: Boolean(queued) }} />
      {status === 'withdrawn' && (
        <Row>
          <Badge label="Withdrawn" />
        </Row>
      )}
      {!queued && (
        <DecisionButtons
          subject={`variation ${number}`}
          choices={choices}
          disabled={!mayDecide}
          onAccept={decide.accept}
          onReject={decide.reject}
        />
      )}
    </Card>
  );
}

function Facts({ variation, currency }: { variation: HeldVariation; currency: string }) {
  const { number, description, purchaseOrderNumber, supplierName, createdByName, createdAt } =
    variation;
  return (
    <Column gap="xs">
      <Text
        variant="label"
        tone="neutral"
      >{`Variation ${number} · Order ${purchaseOrderNumber}, ${supplierName}`}</Text>
      <Text variant="strong">{description}</Text>
      <Text variant="figure">{describeChange(variation, currency)}</Text>
      <Text variant="caption">{`Raised by ${createdByName} · ${formatDate(createdAt)}`}</Text>
    </Column>
  );
}
