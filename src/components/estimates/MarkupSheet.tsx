import type { MarkupKind, MarkupRequest } from '@quoin/contract/markups';
import { Button, ButtonRow } from '@/components/Button';
import { FieldFrame } from '@/components/FieldFrame';
import { NumberField } from '@/components/NumberField';
import { Segments } from '@/components/Segments';
import { ChoiceField } from '@/components/sheets/ChoiceField';
import { Sheet } from '@/components/sheets/Sheet';
import { TextField } from '@/components/TextField';
import { readMarkupForm } from '@/estimates/forms';
import { useAsOpened, type OpenEstimate } from '@/estimates/useEstimates';
import { formatForTyping } from '@/lib/numbers';
import { useSheetForm } from '@/components/sheets/useSheetForm';
import { MARKUP_KIND_NAMES, optionsOf } from './wording';

interface MarkupSheetProps {
  estimate: OpenEstimate;
  markup: MarkupRequest;
  /** How many of the others come before it. */
  place: number;
  onClose: () => void;
}

const MEANINGS: Record<MarkupKind, string> = {
  markup: 'A share of the cost: 20% on 100 adds 20. A quote hides it in the rates.',
  margin: 'A share of the price: 20% on 100 adds 25. A quote hides it in the rates.',
  discount: 'Always lowers the price. The client sees it.',
  tax: 'Added to the price. The client sees it.',
};

export function MarkupSheet({ estimate, markup, place, onClose }: MarkupSheetProps) {
  const { content, change } = useAsOpened(estimate);
  const others = content.markups.filter((other) => other !== markup);
  const isNew = others.length === content.markups.length;
  const { label, percent } = markup;

  function finish(markups: MarkupRequest[]) {
    onClose();
    change(() => ({ markups }));
  }

  const form = useSheetForm(
    {
      label,
      kind: markup.kind ?? (percent.startsWith('-') ? 'discount' : undefined),
      percent: formatForTyping(percent.replace('-', '')),
      place,
    },
    readMarkupForm,
    (read, { place: index }) => finish([...others.slice(0, index), read, ...others.slice(index)]),
  );
  const { kind } = form.values;
  const places = ['Subtotal', ...others.map((other) => other.label)].map((name, index) => ({
    value: String(index),
    label: name,
  }));
  return (
    <Sheet title={isNew ? 'Add mark-up' : 'Change mark-up'} dirty={form.dirty} onClose={onClose}>
      <TextField label="Name" autoFocus={label === ''} {...form.field('label', 'percent')} />
      <NumberField
        label="Percentage"
        unit="%"
        autoFocus={label !== ''}
        selectTextOnFocus
        {...form.field('percent')}
      />
      <FieldFrame label="Kind" help={kind && MEANINGS[kind]} error={form.errorOf('kind')}>
        <Segments
          label="Kind"
          options={optionsOf(MARKUP_KIND_NAMES)}
          value={kind}
          onChange={(chosen) => form.set({ kind: chosen })}
        />
      </FieldFrame>
      {others.length > 0 && (
        <ChoiceField
          label="Comes after"
          options={places}
          value={String(form.values.place)}
          onChange={(value) => form.set({ place: Number(value) })}
        />
      )}
      <ButtonRow>
        {!isNew && <Button variant="danger" label="Remove" onPress={() => finish(others)} />}
        <Button label={isNew ? 'Add mark-up' : 'Update mark-up'} onPress={form.submit} />
      </ButtonRow>
    </Sheet>
  );
}
