import type { BudgetFigures, ForecastFigures } from '@quoin/contract/budget';
import { hasForecast, isForecastOver } from '@quoin/contract/forecast';
import type { ReactNode } from 'react';
import { signOf } from '@/lib/decimalSign';
import { formatMoney } from '@/lib/numbers';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../sheets/Sheet';

interface WorkingProps<Figures> {
  figures: Figures;
  currency: string;
}

interface WorkingSheetProps extends WorkingProps<BudgetFigures> {
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

export function WorkingSheet({ title, figures, currency, onClose, children }: WorkingSheetProps) {
  return (
    <Sheet title={title} subtitle="How the figures are made up" onClose={onClose}>
      {children}
      {hasForecast(figures) && <ForecastWorking figures={figures} currency={currency} />}
      <VarianceWorking figures={figures} currency={currency} />
    </Sheet>
  );
}

function basisOf(figures: ForecastFigures) {
  if (!('typedToComplete' in figures)) return 'Managers’ figures, or else unspent budget';
  return figures.typedToComplete ? 'From the manager’s figure' : 'The unspent budget';
}

function ForecastWorking({ figures, currency }: WorkingProps<ForecastFigures>) {
  const money = (name: keyof ForecastFigures) => formatMoney(figures[name], currency);
  const tone = isForecastOver(figures) ? 'danger' : 'accent';
  return (
    <>
      <SectionLabel>At the end of the job</SectionLabel>
      <Card rows>
        <ListRow title="Used" subtitle="Committed or spent" figure={money('used')} />
        <ListRow title="Pending variations" figure={money('pendingVariations')} />
        <ListRow title="Awarded, not ordered" figure={money('awardedNotOrdered')} />
        <ListRow title="Out to tender" figure={money('tendered')} />
        <ListRow title="To complete" subtitle={basisOf(figures)} figure={money('toComplete')} />
      </Card>
      <Card rows tone={tone}>
        <ListRow title="Forecast" figure={money('forecast')} figureTone={tone} />
      </Card>
      {signOf(figures.metByOtherCodes) !== 0 && (
        <Notice
          message={`Packages with no cost code use up ${money('metByOtherCodes')} of the other codes’ unspent budget.`}
        />
      )}
    </>
  );
}

function VarianceWorking({ figures, currency }: WorkingProps<BudgetFigures>) {
  const money = (name: keyof BudgetFigures) => formatMoney(figures[name], currency);
  const isOver = signOf(figures.variance) < 0;
  const tone = isOver ? 'danger' : 'accent';
  return (
    <>
      <SectionLabel>Today</SectionLabel>
      <Card rows>
        <ListRow title="Budget" figure={money('budget')} />
        <ListRow
          title="Less commitments"
          subtitle="Purchase orders, as varied"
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
          subtitle={isOver ? 'Over budget' : 'Not yet committed'}
          figure={money('variance')}
          figureTone={tone}
        />
      </Card>
      {signOf(figures.committedActuals) !== 0 && (
        <Notice
          message={`Of ${money('actuals')} in actuals, ${money('committedActuals')} is covered by orders. The commitments already count it, so it is not taken off twice.`}
        />
      )}
    </>
  );
}
