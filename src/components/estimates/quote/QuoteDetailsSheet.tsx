import type { QuoteDetails } from '@quoin/contract/quotes';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { NumberField } from '@/components/NumberField';
import { Sheet } from '@/components/sheets/Sheet';
import { TextField } from '@/components/TextField';
import { readQuoteForm, toQuoteForm } from '@/estimates/forms';
import { formatDate } from '@/lib/dates';
import { FieldPair } from '@/components/FieldPair';
import { useSheetForm } from '@/components/sheets/useSheetForm';

interface QuoteDetailsSheetProps {
  details: QuoteDetails;
  onDone: (details: QuoteDetails) => void;
  onClose: () => void;
}

const SEVERAL_LINES = { multiline: true, numberOfLines: 4 };

export function QuoteDetailsSheet({ details, onDone, onClose }: QuoteDetailsSheetProps) {
  const [now] = useState(Date.now);
  const form = useSheetForm(
    toQuoteForm(details, now),
    (values, locale) => readQuoteForm(values, now, locale),
    (typed) => {
      onClose();
      onDone(typed);
    },
  );
  const until = form.value?.validUntil;

  return (
    <Sheet
      title="Quote details"
      subtitle="They are saved as a new version."
      dirty={form.dirty}
      onClose={onClose}
    >
      <TextField
        label="Client"
        help="A name, with the address under it."
        {...SEVERAL_LINES}
        {...form.field('client')}
      />
      <FieldPair>
        <TextField
          label="Reference"
          autoCorrect={false}
          {...form.field('reference', 'validDays')}
        />
        <NumberField
          label="Valid for"
          unit="days"
          inputMode="numeric"
          help={until && `Until ${formatDate(until)}`}
          selectTextOnFocus
          {...form.field('validDays', 'exclusions')}
        />
      </FieldPair>
      <TextField
        label="Exclusions"
        help="One on each line."
        {...SEVERAL_LINES}
        {...form.field('exclusions')}
      />
      <TextField label="Terms" {...SEVERAL_LINES} {...form.field('terms')} />
      <Button label="Save details" onPress={form.submit} />
    </Sheet>
  );
}
