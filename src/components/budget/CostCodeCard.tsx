import type { BudgetLine } from '@quoin/contract/budget';
import { signOf } from '@/lib/decimalSign';
import { formatMoney } from '@/lib/numbers';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { BudgetBars } from './BudgetBars';
import { SeriesFigures } from './SeriesFigures';

interface CostCodeCardProps {
  line: BudgetLine;
  currency: string;
  onPress: () => void;
}

export function CostCodeCard({ line, currency, onPress }: CostCodeCardProps) {
  const name = line.isBudgeted ? line.name : 'No budget set';
  const isOver = signOf(line.variance) < 0;
  const size = formatMoney(line.variance.replace('-', ''), currency);
  return (
    <Card tone={isOver ? 'danger' : undefined} onPress={onPress}>
      <Row spread wrap>
        <Column gap="none">
          <Text variant="code" tone="accent">
            {line.costCode}
          </Text>
          {name ? <Text variant="strong">{name}</Text> : null}
        </Column>
        <Badge tone={isOver ? 'danger' : 'success'} label={`${size} ${isOver ? 'over' : 'left'}`} />
      </Row>
      <BudgetBars figures={line} />
      <SeriesFigures figures={line} currency={currency} />
    </Card>
  );
}
