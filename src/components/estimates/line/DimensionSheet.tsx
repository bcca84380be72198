import { rowQuantity, type DimensionRow } from '@quoin/contract/dimensions';
import { Button, ButtonRow } from '@/components/Button';
import { NumberField } from '@/components/NumberField';
import { Segments } from '@/components/Segments';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { dimensionFields, lackingField } from '@/estimates/dimensions';
import { readRowForm, toRowForm } from '@/estimates/lineForm';
import { PHONE_LOCALE } from '@/lib/numbers';
import { FieldPair } from '@/components/FieldPair';
import { useSheetForm } from '@/components/sheets/useSheetForm';
import { optionsOf, quantityText, rowText } from '../wording';
import { TakeMeasurement } from './TakeMeasurement';
import type { EntrySheetProps } from './useListEntry';

const SIGNS = optionsOf({ add: 'Add', deduct: 'Deduct' });

interface DimensionSheetProps extends EntrySheetProps<DimensionRow> {
  unit: string;
  projectId: string;
  /** Starts this new row again from a measurement. */
  onTake: (row: DimensionRow) => void;
}

export function DimensionSheet({
  entry,
  unit,
  projectId,
  onTake,
  onDone,
  onRemove,
  onClose,
}: DimensionSheetProps) {
  const fields = dimensionFields(unit, entry);
  const form = useSheetForm(
    toRowForm(entry, PHONE_LOCALE),
    (values, locale) => readRowForm(values, fields, locale),
    onDone,
  );
  const quantity = form.value && rowQuantity(form.value).toFixed();

  function take(row: DimensionRow) {
    const { label, deduct } = form.values;
    onTake({ ...row, ...(label && { label }), ...(deduct && { deduct }) });
  }

  return (
    <Sheet
      title="Row of dimensions"
      subtitle={
        form.values.taken && `${rowText(form.values.taken)} from the drawing, times these figures`
      }
      dirty={form.dirty}
      onClose={onClose}
    >
      <Segments
        label="Add or deduct"
        options={SIGNS}
        value={form.values.deduct ? 'deduct' : 'add'}
        onChange={(sign) => form.set({ deduct: sign === 'deduct' })}
      />
      {!onRemove && !entry.measurementId && <TakeMeasurement projectId={projectId} onTake={take} />}
      <TextField
        label="Label (optional)"
        autoFocus={!onRemove && !entry.measurementId}
        {...form.field('label', 'count')}
      />
      <FieldPair>
        {fields.map(({ key, isNeeded, ...words }, index) => (
          <NumberField
            key={key}
            {...words}
            placeholder={
              key === 'count' && (fields.length > 1 || entry.measured) && !isNeeded
                ? '1'
                : undefined
            }
            autoFocus={key === lackingField(unit, entry)?.key}
            selectTextOnFocus
            {...form.field(key, fields[index + 1]?.key)}
          />
        ))}
      </FieldPair>
      <Text variant="label" tone={quantity ? 'accent' : 'neutral'} aria-live="polite">
        {quantity
          ? `This row: ${quantityText({ quantity, unit })}`
          : 'The figures that you fill in are multiplied.'}
      </Text>
      <ButtonRow>
        {onRemove && <Button variant="danger" label="Remove row" onPress={onRemove} />}
        <Button label="Done" onPress={form.submit} />
      </ButtonRow>
    </Sheet>
  );
}
