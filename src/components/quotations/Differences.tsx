import { signOf } from '@/lib/decimalSign';
import { Card } from '../Card';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import type { Comparing } from './useBidDecisions';

/** Where the two leading quotations part. Its rows add up to the sum in its first sentence. */
export function Differences({
  tender,
  write,
  onShowLine,
}: Comparing & { onShowLine: (ref: string) => void }) {
  const { contest, quotations } = tender;
  if (!contest) return null;
  const rest = [
    { title: 'Adjustments', amount: contest.adjustments },
    { title: 'All other lines', amount: contest.otherLines },
  ].filter(({ amount }) => signOf(amount) !== 0);
  if (contest.lines.length + rest.length === 0) return null;

  const nameOf = (id: string) => quotations.find((bid) => bid.id === id)?.supplierName;
  const sizeOf = (amount: string) => write.money(amount.replace('-', ''));
  const sideOf = (amount: string) => (signOf(amount) < 0 ? 'less' : 'more');
  const figures = (amount: string) => ({ figure: sizeOf(amount), figureNote: sideOf(amount) });
  const { rivalId, leaderId, difference } = contest;
  return (
    <Column gap="sm">
      <SectionLabel>What makes the difference</SectionLabel>
      <Text variant="caption">
        {`Levelled, ${nameOf(rivalId)} costs ${sizeOf(difference)} ${sideOf(difference)} than ${nameOf(leaderId)}:`}
      </Text>
      <Card rows>
        {contest.lines.map((line) => (
          <ListRow
            key={line.boqRef}
            code={line.boqRef}
            title={line.description}
            {...figures(line.difference)}
            onPress={() => onShowLine(line.boqRef)}
          />
        ))}
        {rest.map(({ title, amount }) => (
          <ListRow key={title} title={title} {...figures(amount)} />
        ))}
      </Card>
    </Column>
  );
}
