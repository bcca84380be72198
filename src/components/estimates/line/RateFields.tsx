import type { Project } from '@quoin/contract/projects';
import { NumberField } from '@/components/NumberField';
import { Segments } from '@/components/Segments';
import type { LineForm } from '@/estimates/lineForm';
import type { SheetForm } from '@/components/sheets/useSheetForm';
import { optionsOf, rateText } from '../wording';
import { BuildUp } from './BuildUp';

interface RateFieldsProps {
  form: SheetForm<LineForm>;
  project: Project;
  isSum: boolean;
}

const METHODS = optionsOf({ book: 'Book rate', ownRate: 'Own rate', buildUp: 'Build-up' });

export function RateFields({ form, project, isSum }: RateFieldsProps) {
  const { currency } = project;
  const { rate, unit, kind, pricedBy, buildUp, costItemId, ownRate } = form.values;
  const methods = METHODS.filter(({ value }) => value !== 'book' || rate !== null);

  function help() {
    if (rate !== null)
      return `The book has ${rateText(rate, currency)}. Reprice leaves yours alone.`;
    return kind === 'provisional' ? 'A quote shows it at this amount, with no mark-up.' : undefined;
  }

  return (
    <>
      {(!isSum || buildUp.length > 0 || pricedBy === 'buildUp') && (
        <Segments
          label="Price by"
          options={methods}
          value={pricedBy}
          onChange={(method) => form.set({ pricedBy: method })}
        />
      )}
      {pricedBy === 'ownRate' && (
        <NumberField
          label={isSum ? 'Amount' : 'Rate'}
          unit={isSum || !unit ? currency : `${currency}/${unit}`}
          signed
          help={help()}
          autoFocus={costItemId !== null && rate !== null && ownRate === ''}
          selectTextOnFocus
          {...form.field('ownRate')}
        />
      )}
      {pricedBy === 'buildUp' && (
        <BuildUp
          parts={buildUp}
          project={project}
          lineUnit={isSum ? '' : unit}
          error={form.errorOf('buildUp')}
          onChange={(parts) => form.set({ buildUp: parts })}
        />
      )}
    </>
  );
}
