import type { BudgetFigures } from '@quoin/contract/budget';
import { useState } from 'react';
import { headlineOf, outlookOf } from '@/budget/outlook';
import { signOf } from '@/lib/decimalSign';
import { formatMoney } from '@/lib/numbers';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { BudgetBars } from './BudgetBars';
import { marginOf } from './MarginBadge';
import { SeriesFigures } from './SeriesFigures';
import { WorkingSheet } from './WorkingSheet';

interface BudgetHeadlineProps {
  /** The cost code whose figures these are. */
  subject: string;
  figures: BudgetFigures;
  currency: string;
}

export function BudgetHeadline({ subject, figures, currency }: BudgetHeadlineProps) {
  const [showsWorking, setShowsWorking] = useState(false);
  const outlook = outlookOf(figures);
  const margin = marginOf(figures, currency);
  const tone = outlook.tone === 'danger' ? outlook.tone : undefined;
  const { label, amount } = headlineOf(figures);
  return (
    <>
      <Card tone={tone} onPress={() => setShowsWorking(true)}>
        <Column gap="none">
          <Row spread>
            <Text variant="label" tone="neutral">
              {label}
            </Text>
            <Icon name="chevron-forward" />
          </Row>
          <Text variant="figureLarge" tone={tone}>
            {formatMoney(amount, currency)}
          </Text>
        </Column>
        <Row wrap>
          <Badge {...outlook} />
          {margin && (
            <Text variant="label" tone={margin.tone}>
              {margin.label}
            </Text>
          )}
        </Row>
        <BudgetBars figures={figures} thickness={18} />
        <SeriesFigures figures={figures} currency={currency} />
        <Row spread wrap>
          <Text variant="label">Variance today</Text>
          <Text variant="figure" tone={signOf(figures.variance) < 0 ? 'danger' : undefined}>
            {formatMoney(figures.variance, currency)}
          </Text>
        </Row>
      </Card>
      {showsWorking && (
        <WorkingSheet
          title={subject}
          figures={figures}
          currency={currency}
          onClose={() => setShowsWorking(false)}
        />
      )}
    </>
  );
}
