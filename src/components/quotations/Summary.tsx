import { RECOMMENDATION_RULE } from '@quoin/contract/awardWords';
import type { LineFilter } from '@quoin/contract/lineComparison';
import { plural } from '@/lib/plural';
import { choicesFor, recommendedOf } from '@/procurement/award';
import { SPACE, useLargeText } from '@/theme';
import { Button } from '../Button';
import { RoleNotice } from '../decisions/RoleNotice';
import { Column } from '../Layout';
import { ScrollBody } from '../ScrollBody';
import { SectionLabel } from '../SectionLabel';
import { OfflineBanner } from '../sync/OfflineBanner';
import { Text } from '../Text';
import { Alternates } from './Alternates';
import { Answer } from './Answer';
import { BidCard } from './BidCard';
import { Differences } from './Differences';
import { StuckAward } from './StuckAward';
import type { Comparing } from './useBidDecisions';
import { WaitingNotice } from './WaitingNotice';

interface SummaryProps {
  comparing: Comparing;
  onShowLines: (filter: Partial<LineFilter>) => void;
  onRefresh: () => Promise<unknown>;
}

/** The answer, the lines that make it so, and then every quotation. */
export function Summary({ comparing, onShowLines, onRefresh }: SummaryProps) {
  const { project, tender, isApprover, accept } = comparing;
  const largeText = useLargeText();
  const recommended = recommendedOf(tender);
  const mayAccept = recommended && isApprover && choicesFor(tender, recommended).accept;
  return (
    <ScrollBody
      footer={
        mayAccept && (
          <Button
            label={largeText ? 'Accept' : 'Accept recommended'}
            spokenLabel="Accept recommended"
            onPress={() => accept(recommended)}
          />
        )
      }
      onRefresh={onRefresh}
    >
      <Column style={{ marginTop: SPACE.sm }}>
        <OfflineBanner projectId={project.id} />
        <StuckAward {...comparing} />
        {tender.status === 'open' && <RoleNotice role={project.myRole} />}
        <WaitingNotice tender={tender} />
        <Answer {...comparing} />
      </Column>
      <Differences {...comparing} onShowLine={(search) => onShowLines({ search })} />
      <Alternates {...comparing} />
      <SectionLabel>{`${plural(tender.quotations.length, 'quotation')}, levelled`}</SectionLabel>
      {tender.quotations.map((bid) => (
        <BidCard key={bid.id} bid={bid} {...comparing} onShowLines={onShowLines} />
      ))}
      <Text variant="caption">
        {`A line that a supplier left out counts at the highest rival rate. ${RECOMMENDATION_RULE}`}
      </Text>
    </ScrollBody>
  );
}
