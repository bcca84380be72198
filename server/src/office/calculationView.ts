import { formatUtilisation, governingFirst } from '@quoin/contract/calcChecks';
import { asGiven } from '@quoin/contract/calcDigits';
import { LABEL_SIZE, PENS } from '@quoin/contract/calcFigure';
import {
  describeValue,
  inputGroups,
  inputValues,
  isShown,
  withUnit,
} from '@quoin/contract/calcInputs';
import { fieldsOf, rowFields, rowTitle } from '@quoin/contract/calcTables';
import { calculationSheet, splitSubscripts } from '@quoin/contract/calcTrace';
import { DISCLAIMER, type CalcInput, type InputValue } from '@quoin/contract/calculations';
import { writeForTyping } from '@quoin/contract/decimalText';
import type { NumberLocale } from '@quoin/contract/numberLocale';
import { withReadersMarks } from '@quoin/contract/readersMarks';
import { describeSignOff, SIGN_OFF_WORDS, type SignOff } from '@quoin/contract/signOffs';

/** What a template needs to show a calculation, with numbers as its reader writes them. */
export function calculationView(locale: NumberLocale) {
  const local = (text: string) => withReadersMarks(text, locale);
  return {
    DISCLAIMER,
    LABEL_SIZE,
    PENS,
    calculationSheet,
    describeSignOff,
    fieldsOf,
    governingFirst,
    local,
    rowFields,
    rowTitle,
    splitSubscripts,
    value: (input: CalcInput, value = input.value) =>
      (typeof value === 'number' ? local : String)(describeValue(input, value)),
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
