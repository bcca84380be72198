import type { SectionChoice } from '@quoin/contract/calculations';
import { useState } from 'react';
import type { Doubt } from '@/calculations/listing';
import { useSections } from '@/calculations/useEngine';
import type { Worked } from '@/calculations/useWorked';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/sheets/ChoiceField';
import { OptionSheet, type OptionSheetProps } from '@/components/sheets/OptionSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { VerdictBadge } from '../badges';
import { NoAnswer } from '../NoAnswer';
import { quantityText, utilisationText } from '../wording';
import type { FieldState } from './InputField';
import type { Editing } from './useInputsForm';

/** Offers the steel sections under the form's own loads, the lightest that passes first. */
export function SectionField({ field, editing, ...state }: FieldState & { editing: Editing }) {
  const { key, label, help, options = [] } = field;
  return (
    <ChoiceField
      label={label}
      help={help}
      {...state}
      value={editing.form.typed[key]}
      options={options.map((value) => ({ value, label: value }))}
      onChange={(section) => editing.type({ [key]: section })}
      renderPicker={(picker) => <SectionSheet {...picker} editing={editing} />}
    />
  );
}

function toOption({ section, weight, check, ...verdict }: SectionChoice, doubt?: Doubt) {
  const mass = quantityText({ value: Number(weight.toFixed(1)), unit: 'kg/m' });
  return {
    value: section,
    label: section,
    detail: `${mass} · ${check}\u00a0${utilisationText(verdict)}`,
    badge: <VerdictBadge pass={verdict.pass} doubt={doubt} />,
  };
}

function remarkOn({ answer, isTrial, error }: Worked<unknown>) {
  if (answer) return isTrial ? 'Trial on this phone' : 'Lightest that passes first';
  return error ? 'They could not all be tried. The wand tries this family' : undefined;
}

function SectionSheet({ editing, ...picker }: OptionSheetProps<string> & { editing: Editing }) {
  const worked = useSections(editing.subject, editing.problem ? undefined : editing.state.values);
  // Once it shows, a list never changes under the thumb.
  const [shown, setShown] = useState<{ tried?: SectionChoice[]; remark?: string }>();
  if (!shown && (worked.answer || worked.error || worked.needsConnection)) {
    setShown({ tried: worked.answer, remark: remarkOn(worked) });
  }

  if (!shown) {
    return (
      <Sheet title={picker.title} onClose={picker.onClose}>
        <NoAnswer worked={worked} waiting="Trying every section…" />
        <Button variant="secondary" label="Choose without waiting" onPress={() => setShown({})} />
      </Sheet>
    );
  }
  const { tried = [], remark } = shown;
  const untried = picker.options.filter(({ value }) => !tried.some((one) => one.section === value));
  return (
    <OptionSheet
      {...picker}
      subtitle={remark && `Now ${picker.value} · ${remark}`}
      options={[...tried.map((one) => toOption(one, editing.sources.doubt)), ...untried]}
    />
  );
}
