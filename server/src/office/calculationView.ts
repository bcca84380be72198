import type { InputChange } from '@quoin/contract/calcChanges';
import { formatUtilisation, governingFirst } from '@quoin/contract/calcChecks';
import { asGiven } from '@quoin/contract/calcDigits';
import { LABEL_SIZE, PENS } from '@quoin/contract/calcFigure';
import { setFormula } from '@quoin/contract/calcFormula';
import {
  describeValue,
  inputGroups,
  inputValues,
  isShown,
  withUnit,
} from '@quoin/contract/calcInputs';
import { fieldsOf, rowFields, rowTitle } from '@quoin/contract/calcTables';
import { calculationSheet, intermediateForms, splitSubscripts } from '@quoin/contract/calcTrace';
import { DISCLAIMER, type CalcInput, type InputValue } from '@quoin/contract/calculations';
import { writeForTyping } from '@quoin/contract/decimalText';
import type { NumberLocale } from '@quoin/contract/numberLocale';
import { withReadersMarks } from '@quoin/contract/readersMarks';
import { describeSignOff, SIGN_OFF_WORDS, type SignOff } from '@quoin/contract/signOffs';

/** What a template needs to show a calculation, with numbers as its reader writes them. */
export function calculationView(locale: NumberLocale) {
  const local = (text: string) => withReadersMarks(text, locale);
  const value = (input: CalcInput, shown = input.value) =>
    (typeof shown === 'number' ? local : String)(describeValue(input, shown));
  return {
    DISCLAIMER,
    LABEL_SIZE,
    PENS,
    calculationSheet,
    describeSignOff,
    fieldsOf,
    governingFirst,
    intermediateForms,
    local,
    rowFields,
    rowTitle,
    setFormula,
    splitSubscripts,
    value,
    changes: (changes: InputChange[]) =>
      changes
        .map(({ input, from, to }) => `${input.label} ${value(input, from)} → ${value(input, to)}`)
        .join('; '),
    typed: (value: number) => writeForTyping(Number(asGiven(value)), locale),
    quantity: (value: InputValue, unit: string) => local(withUnit(value, unit)),
    utilisation: (check: { utilisation: number }) => local(formatUtilisation(check.utilisation)),
    /** What passed on values that have since changed shows no pass. */
    verdict({ pass }: { pass: boolean }, isOutOfDate: boolean) {
      if (!pass) return 'fail';
      return isOutOfDate ? 'out of date' : 'pass';
    },
    signOff: (signOff: SignOff | null) =>
      SIGN_OFF_WORDS[signOff?.state ?? 'unchecked'].toLowerCase(),
    groups(inputs: CalcInput[]) {
      const values = inputValues(inputs);
      return inputGroups(inputs.filter((input) => isShown(input, values)));
    },
  };
}
