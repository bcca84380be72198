import type { BudgetFigures } from '@quoin/contract/budget';
import { signOf } from '@/lib/decimalSign';
import { formatMoney } from '@/lib/numbers';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Sheet } from '../sheets/Sheet';

interface VarianceSheetProps {
  title: string;
  figures: BudgetFigures;
  currency: string;
  onClose: () => void;
}

export function VarianceSheet({ title, figures, currency, onClose }: VarianceSheetProps) {
  const money = (name: keyof BudgetFigures) => formatMoney(figures[name], currency);
  const isOver = signOf(figures.variance) < 0;
  const tone = isOver ? 'danger' : 'success';
  return (
    <Sheet title={title} subtitle="How the variance is made up" onClose={onClose}>
      <Card rows>
        <ListRow title="Budget" figure={money('budget')} />
        <ListRow
          title="Less commitments"
          subtitle="Purchase orders"
          figure={money('commitments')}
        />
        <ListRow
          title="Less direct costs"
          subtitle="Actuals with no order"
          figure={money('directActuals')}
        />
        <ListRow
          title="Less excess invoiced"
          subtitle="Actuals above their order"
          figure={money('excessActuals')}
        />
      </Card>
      <Card rows tone={tone}>
        <ListRow
          title="Variance"
          subtitle={isOver ? 'Over budget' : 'Left to spend'}
          figure={money('variance')}
          figureTone={tone}
        />
      </Card>
      {signOf(figures.committedActuals) !== 0 && (
        <Notice
          message={`Of ${money('actuals')} in actuals, ${money('committedActuals')} is covered by orders. The commitments already count it, so it is not taken off twice.`}
        />
      )}
    </Sheet>
  );
}
