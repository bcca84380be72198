import type { ReactNode } from 'react';
import { Button, ButtonRow } from '@/components/Button';
import { confirm } from '@/components/dialogs/dialogs';
import { Column, Row } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { NumberField } from '@/components/NumberField';
import { Segments } from '@/components/Segments';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import type { Line } from '@/estimates/content';
import { DIMENSIONS } from '@/estimates/dimensions';
import { readLineForm, toLineForm, type LineForm } from '@/estimates/forms';
import { formatDate } from '@/lib/dates';
import { formatForTyping, PHONE_LOCALE } from '@/lib/numbers';
import { useLargeText } from '@/theme';
import { useSheetForm } from './useSheetForm';
import { quantityText, rateText } from './wording';

interface LineSheetProps {
  line: Line;
  currency: string;
  onDone: (line: Line) => void;
  /** Given for a line that is already in the estimate. */
  onRemove?: () => void;
  onClose: () => void;
  /** A notice about the item. */
  children?: ReactNode;
}

const METHODS = [
  { value: 'quantity', label: 'Quantity' },
  { value: 'dimensions', label: 'Dimensions' },
] as const;

export function LineSheet({ line, currency, onDone, onRemove, onClose, children }: LineSheetProps) {
  const cell = { flexGrow: 1, flexBasis: useLargeText() ? '100%' : '40%' } as const;
  const form = useSheetForm(
    toLineForm(line, PHONE_LOCALE),
    (values) => readLineForm(values, PHONE_LOCALE),
    (measure) => {
      onClose();
      onDone({ ...line, ...measure });
    },
  );
  const productError = form.errorOf('product');

  function chooseMethod(method: LineForm['method']) {
    if (form.value) form.set('quantity', formatForTyping(form.value.quantity));
    form.set('method', method);
  }

  async function remove() {
    const message = `${quantityText(line)} of ${line.code}`;
    if (
      await confirm({ title: 'Remove this line?', message, confirmLabel: 'Remove', danger: true })
    ) {
      onClose();
      onRemove?.();
    }
  }

  return (
    <Sheet
      title={onRemove ? 'Change line' : 'Add to estimate'}
      dirty={form.dirty}
      onClose={onClose}
    >
      <Column gap="none">
        {/* The row behind the sheet has it whole; here it must leave room for the keyboard. */}
        <Text numberOfLines={3}>{line.description}</Text>
        <Text variant="caption">
          {`${line.code} · ${rateText(line.rate, currency, line.unit)} · ${formatDate(line.rateDate!)}`}
        </Text>
      </Column>
      {children}
      <Segments
        label="Measure by"
        options={METHODS}
        value={form.values.method}
        onChange={chooseMethod}
      />
      {form.values.method === 'quantity' ? (
        <NumberField
          label="Quantity"
          unit={line.unit}
          autoFocus
          selectTextOnFocus={line.quantity !== ''}
          {...form.field('quantity')}
        />
      ) : (
        <>
          <Row wrap gap="md" align="flex-start">
            {DIMENSIONS.map(({ key, label }) => (
              <Column key={key} style={cell}>
                <NumberField label={label} autoFocus={key === 'length'} {...form.field(key)} />
              </Column>
            ))}
          </Row>
          <Column aria-live="polite">
            <Notice
              tone={productError ? 'danger' : 'accent'}
              icon="calculator-outline"
              title={form.value && `Quantity: ${quantityText({ ...line, ...form.value })}`}
              message={
                form.value ? undefined : (productError ?? 'Fill in the figures to multiply.')
              }
            />
          </Column>
        </>
      )}
      <TextField label="Note (optional)" {...form.field('remark')} />
      <ButtonRow>
        {onRemove && <Button variant="danger" label="Remove" onPress={remove} />}
        <Button label={onRemove ? 'Update line' : 'Add to estimate'} onPress={form.submit} />
      </ButtonRow>
    </Sheet>
  );
}
