import type { MarkupRequest } from '@quoin/contract/markups';
import { Button, ButtonRow } from '@/components/Button';
import { NumberField } from '@/components/NumberField';
import { Sheet } from '@/components/sheets/Sheet';
import { TextField } from '@/components/TextField';
import { readMarkupForm } from '@/estimates/forms';
import { formatForTyping, PHONE_LOCALE } from '@/lib/numbers';
import { ChoiceField } from '../sheets/ChoiceField';
import { useSheetForm } from './useSheetForm';

interface MarkupSheetProps {
  markup: MarkupRequest;
  others: MarkupRequest[];
  /** How many of the others come before it. */
  place: number;
  isNew: boolean;
  onDone: (all: MarkupRequest[]) => void;
  onClose: () => void;
}

export function MarkupSheet({
  markup: { label, percent },
  others,
  place,
  isNew,
  onDone,
  onClose,
}: MarkupSheetProps) {
  const form = useSheetForm(
    { label, percent: formatForTyping(percent), place: String(place) },
    (values) => readMarkupForm(values, PHONE_LOCALE),
    (markup, values) => {
      const index = Number(values.place);
      onDone([...others.slice(0, index), markup, ...others.slice(index)]);
    },
  );
  const places = ['Subtotal', ...others.map((other) => other.label)].map((name, index) => ({
    value: String(index),
    label: name,
  }));
  return (
    <Sheet title={isNew ? 'Add mark-up' : 'Change mark-up'} dirty={form.dirty} onClose={onClose}>
      <TextField label="Name" autoFocus={label === ''} {...form.field('label')} />
      <NumberField
        label="Percentage"
        unit="%"
        signed
        help="Below 0 for a discount."
        autoFocus={label !== ''}
        selectTextOnFocus={!isNew}
        {...form.field('percent')}
      />
      {others.length > 0 && (
        <ChoiceField
          label="Comes after"
          options={places}
          value={form.values.place}
          onChange={(value) => form.set('place', value)}
        />
      )}
      <ButtonRow>
        {!isNew && <Button variant="danger" label="Remove" onPress={() => onDone(others)} />}
        <Button label={isNew ? 'Add mark-up' : 'Update mark-up'} onPress={form.submit} />
      </ButtonRow>
    </Sheet>
  );
}
