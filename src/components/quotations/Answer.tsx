import { explainRecommendation } from '@quoin/contract/awardWords';
import { recommendedOf, winnerOf, type Bid } from '@/procurement/award';
import { NEVER_WEIGHED } from '@/procurement/oldPackages';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { DecisionStatus } from '../decisions/DecisionStatus';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import type { Comparing } from './useBidDecisions';

function Awarded({ tender, write, winner }: Comparing & { winner: Bid }) {
  const remeasured = tender.award?.remeasuredTotal;
  const recommended = tender.quotations.find(({ id }) => id === tender.recommendedQuotationId);
  return (
    <Card label="The award">
      <Column gap="none">
        <Text variant="heading">{`${winner.isPending ? 'To be awarded' : 'Awarded'} to ${winner.supplierName}`}</Text>
        <Text variant="figureLarge">{write.money(winner.total)}</Text>
      </Column>
      <DecisionStatus record={winner} />
      {recommended && recommended !== winner && (
        <Text variant="caption">{`${recommended.supplierName} was recommended, at ${write.money(recommended.total)}.`}</Text>
      )}
      {remeasured ? (
        <Notice
          tone="warning"
          title={`Remeasured: ${write.money(remeasured)}`}
          message="That is these prices on the bill as it is now. The award and its comparison stay as they were."
        />
      ) : null}
    </Card>
  );
}

export function Answer(comparing: Comparing) {
  const { tender, write } = comparing;
  const winner = winnerOf(tender);
  if (winner) return <Awarded winner={winner} {...comparing} />;
  if (tender.marksDigest === NEVER_WEIGHED) {
    return <Notice message="Connect once to see which quotation is recommended." />;
  }

  const why = explainRecommendation(tender, write);
  if (!tender.recommendedQuotationId) {
    return <Notice tone="warning" title="No quotation can be recommended yet" message={why} />;
  }
  const recommended = recommendedOf(tender);
  if (!recommended) return null;
  return (
    <Card label="The recommendation">
      <Badge tone="success" icon="ribbon" label="Recommended" />
      <Column gap="none">
        <Text variant="heading">{recommended.supplierName}</Text>
        <Text variant="figureLarge">{write.money(recommended.total)}</Text>
        {recommended.levelledTotal !== recommended.total && (
          <Text variant="caption">{`As quoted, and ${write.money(recommended.levelledTotal)} levelled`}</Text>
        )}
      </Column>
      <Text>{why}</Text>
    </Card>
  );
}
