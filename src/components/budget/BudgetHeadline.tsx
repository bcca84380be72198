import type { Budget } from '@quoin/contract/budget';
import { signOf } from '@/lib/decimalSign';
import { formatMoney } from '@/lib/numbers';
import { plural } from '@/lib/plural';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { BudgetBars } from './BudgetBars';
import { SeriesFigures } from './SeriesFigures';

interface BudgetHeadlineProps {
  budget: Budget;
  currency: string;
  onPress: () => void;
}

export function BudgetHeadline({
  budget: { lines, totals },
  currency,
  onPress,
}: BudgetHeadlineProps) {
  const isOver = signOf(totals.variance) < 0;
  const overruns = lines.filter(({ variance }) => signOf(variance) < 0).length;
  const tone = isOver ? 'danger' : 'success';
  return (
    <Card tone={isOver ? tone : undefined} onPress={onPress}>
      <Column gap="none">
        <Row spread>
          <Text variant="label" tone="neutral">
            Project variance
          </Text>
          <Icon name="chevron-forward" />
        </Row>
        <Text variant="figureLarge" tone={tone}>
          {formatMoney(totals.variance, currency)}
        </Text>
      </Column>
      <Row wrap>
        <Badge tone={tone} label={isOver ? 'Over budget' : 'Within budget'} />
        {overruns > 0 && <Badge tone="danger" label={`${plural(overruns, 'cost code')} over`} />}
      </Row>
      <BudgetBars figures={totals} thickness={16} />
      <SeriesFigures figures={totals} currency={currency} />
    </Card>
  );
}
