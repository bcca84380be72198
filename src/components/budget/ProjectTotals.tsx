import type { BudgetFigures } from '@quoin/contract/budget';
import { useState } from 'react';
import { headlineOf, outlookOf } from '@/budget/outlook';
import { signOf } from '@/lib/decimalSign';
import { formatMoney } from '@/lib/numbers';
import { defineStyles, SPACE } from '@/theme';
import { Badge, BareBadgesContext } from '../Badge';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { BudgetBars } from './BudgetBars';
import { marginOf } from './MarginBadge';
import { SeriesFigures } from './SeriesFigures';
import { Sums, useSums, type Sum } from './Sums';
import { WorkingSheet } from './WorkingSheet';

/** The whole project, briefly enough to leave the screen to its cost codes. A tap gives the rest. */
export function ProjectTotals({ figures, currency }: { figures: BudgetFigures; currency: string }) {
  const styles = useStyles();
  const [showsWorking, setShowsWorking] = useState(false);
  const outlook = outlookOf(figures);
  const { label, amount } = headlineOf(figures);
  const tone = outlook.tone === 'danger' ? outlook.tone : undefined;
  const { sums, fitAcross } = useSums(figures, currency);
  const variance: Sum = {
    label: 'Variance today',
    money: formatMoney(figures.variance, currency),
    tone: signOf(figures.variance) < 0 ? 'danger' : 'text',
  };
  return (
    <>
      <Tappable style={styles.totals} onPress={() => setShowsWorking(true)}>
        <Row wrap gap="xs">
          <Text variant="label" tone="neutral" style={styles.label}>
            {label}
          </Text>
          <BareBadgesContext value>
            <Badge {...(marginOf(figures, currency) ?? outlook)} />
          </BareBadgesContext>
          <Icon name="chevron-forward" size={16} />
        </Row>
        <Row spread wrap gap="xs">
          <Text variant="figureLarge" tone={tone}>
            {formatMoney(amount, currency)}
          </Text>
          {fitAcross && <Sums fitAcross sums={[variance]} />}
        </Row>
        <Sums fitAcross={fitAcross} sums={fitAcross ? sums : [...sums, variance]} />
      </Tappable>
      {showsWorking && (
        <WorkingSheet
          title="Whole project"
          figures={figures}
          currency={currency}
          onClose={() => setShowsWorking(false)}
        >
          <Badge {...outlook} />
          <BudgetBars figures={figures} thickness={18} />
          <SeriesFigures figures={figures} currency={currency} />
        </WorkingSheet>
      )}
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  totals: {
    gap: SPACE.xs,
    marginHorizontal: -SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    backgroundColor: palette.inset,
  },
  label: { flexGrow: 1 },
}));
