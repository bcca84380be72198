import type { NumberLocale } from '@quoin/contract/numberLocale';
import { allowanceField, settlementNoteField } from '@quoin/contract/packages';
import { readTypedNumber } from '@quoin/contract/typedNumber';

export function readSettlementForm(
  typed: { allowance: string; note: string },
  locale: NumberLocale,
) {
  const sum = typed.allowance.trim() ? readTypedNumber(typed.allowance, locale) : undefined;
  const note = settlementNoteField.safeParse(typed.note);
  const errors = {
    allowance: sum && (sum.error ?? allowanceField.safeParse(sum.value).error?.issues[0]?.message),
    note: note.error?.issues[0]?.message,
  };
  const isValid = note.success && !errors.allowance;
  return { value: isValid ? { allowance: sum?.value, note: note.data } : undefined, errors };
}
