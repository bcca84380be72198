import type { NumberMarks } from '@quoin/contract/assistant';
import type { InputChange } from '@quoin/contract/calcChanges';
import { formatUtilisation, governingCheck, governingFirst } from '@quoin/contract/calcChecks';
import { asGiven } from '@quoin/contract/calcDigits';
import { describeValue } from '@quoin/contract/calcInputs';
import type { CalcInput, CheckSummary as Check } from '@quoin/contract/calculations';
import { writeDecimal, writeMoney, type Decimal } from '@quoin/contract/decimalText';
import { numberLocale } from '@quoin/contract/numberLocale';

const ENGLISH = numberLocale('en-GB');
const LIST = new Intl.ListFormat(ENGLISH.tag);

export const listed = (words: string[]) => LIST.format(words);

/** A label as it reads inside a sentence: `Bearing, C2` becomes `bearing (C2)`. */
export function midSentence(label: string) {
  return label
    .replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase())
    .replace(/, (.+)/, ' ($1)');
}

/** Every phrase that holds a figure. The sentences are English, and the marks are the reader's. */
export function wordingWith(marks?: NumberMarks) {
  const locale = { ...ENGLISH, ...marks };
  const decimal = (value: Decimal) => writeDecimal(value, locale);
  const utilisation = (check: Check) => decimal(formatUtilisation(check.utilisation));

  const value = (input: CalcInput, given = input.value) =>
    describeValue(input, typeof given === 'number' ? decimal(asGiven(given)) : given);

  /** `bending at 0.91` */
  const checkAt = (check: Check) => `${midSentence(check.label)} at ${utilisation(check)}`;

  return {
    locale,
    decimal,
    utilisation,
    value,
    checkAt,

    moneyIn: (currency: string) => (amount: string) => writeMoney(amount, currency, locale),

    /** `1 row awaits`, `1,200 rows await`. */
    counted: (count: number, one: string, many: string) =>
      `${decimal(count)} ${count === 1 ? one : many}`,

    /** Completes "It …". */
    verdictOn(checks: Check[]) {
      const governing = governingCheck(checks);
      if (!governing) return 'has no checks';
      const failing = governingFirst(checks).filter(({ pass }) => !pass);
      return failing.length > 0
        ? `fails on ${listed(failing.map(checkAt))}`
        : `passes every check, governed by ${checkAt(governing)}`;
    },

    /** `span from 6 m to 7 m` */
    changes: (changes: InputChange[]) =>
      listed(
        changes.map(
          ({ input, from, to }) =>
            `${midSentence(input.label)} from ${value(input, from)} to ${value(input, to)}`,
        ),
      ),
  };
}

export type Wording = ReturnType<typeof wordingWith>;
