import { useState } from 'react';
import { NumberField } from '@/components/NumberField';
import { Segments } from '@/components/Segments';
import { TextField } from '@/components/TextField';
import type { LineForm } from '@/estimates/lineForm';
import { FieldPair } from '@/components/FieldPair';
import type { SheetForm } from '@/components/sheets/useSheetForm';
import { optionsOf } from '../wording';
import type { Drawings } from './DimensionList';
import { DimensionRows } from './DimensionRows';
import { netQuantity } from '@quoin/contract/dimensions';
import { formatForTyping } from '@/lib/numbers';

const METHODS = optionsOf({ quantity: 'Quantity', dimensions: 'Dimensions' });

interface MeasureFieldsProps {
  form: SheetForm<LineForm>;
  drawings: Drawings;
  autoFocus: boolean;
}

export function MeasureFields({ form, drawings, autoFocus }: MeasureFieldsProps) {
  const { costItemId, unit, measuredBy, dimensions, pricedBy } = form.values;
  const [hadRows] = useState(dimensions.length > 0);
  const rateField = pricedBy === 'ownRate' ? 'ownRate' : undefined;

  function choose(method: LineForm['measuredBy']) {
    const quantity = dimensions.length > 0 && formatForTyping(netQuantity(dimensions));
    form.set({ measuredBy: method, ...(quantity && { quantity }) });
  }

  const quantityField = measuredBy === 'quantity' && (
    <NumberField
      label="Quantity"
      unit={costItemId ? unit : undefined}
      help={hadRows ? 'It takes the place of the dimensions.' : undefined}
      autoFocus={autoFocus}
      selectTextOnFocus
      {...form.field('quantity', costItemId ? rateField : 'unit')}
    />
  );
  const unitField = !costItemId && (
    <TextField
      label="Unit"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      {...form.field('unit', rateField)}
    />
  );

  return (
    <>
      <Segments label="Measure by" options={METHODS} value={measuredBy} onChange={choose} />
      {(quantityField || unitField) && (
        <FieldPair>
          {quantityField}
          {unitField}
        </FieldPair>
      )}
      {measuredBy === 'dimensions' && (
        <DimensionRows
          rows={dimensions}
          unit={unit}
          drawings={drawings}
          error={form.errorOf('dimensions')}
          onChange={(rows) => form.set({ dimensions: rows })}
        />
      )}
    </>
  );
}
