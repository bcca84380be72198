import type { InputChange } from '@quoin/contract/calcChanges';
import { formatUtilisation, governingCheck, governingFirst } from '@quoin/contract/calcChecks';
import { describeValue } from '@quoin/contract/calcInputs';
import type { Calculation } from '@quoin/contract/calculations';
import { writeDecimal, writeMoney } from '@quoin/contract/decimalText';
import { numberLocale } from '@quoin/contract/numberLocale';

type Check = Calculation['governing'];

/** Replies are English sentences, so their figures are written the English way. */
const LOCALE = numberLocale('en-GB');
const LIST = new Intl.ListFormat(LOCALE.tag);

export const listed = (words: string[]) => LIST.format(words);

export type Money = (amount: string) => string;

export function moneyIn(currency: string): Money {
  return (amount) => writeMoney(amount, currency, LOCALE);
}

/** `1 row awaits`, `1,200 rows await`. */
export function counted(count: number, one: string, many: string) {
  return `${writeDecimal(count, LOCALE)} ${count === 1 ? one : many}`;
}

export function clipped(text: string, length: number) {
  const characters = [...text];
  return characters.length > length ? `${characters.slice(0, length - 1).join('')}…` : text;
}

/** A label as it reads inside a sentence: `Bearing, C2` becomes `bearing (C2)`. */
export function midSentence(label: string) {
  return label
    .replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase())
    .replace(/, (.+)/, ' ($1)');
}

/** `bending at 0.91` */
export function checkAt({ label, utilisation }: Check) {
  return `${midSentence(label)} at ${formatUtilisation(utilisation)}`;
}

/** Completes "It …". */
export function verdictOn(checks: Check[]) {
  const governing = governingCheck(checks);
  if (!governing) return 'has no checks';
  const failing = governingFirst(checks).filter(({ pass }) => !pass);
  return failing.length > 0
    ? `fails on ${listed(failing.map(checkAt))}`
    : `passes every check, governed by ${checkAt(governing)}`;
}

/** `6 m to 7 m` */
export function shiftOf({ input, from, to }: InputChange) {
  return `${describeValue(input, from)} to ${describeValue(input, to)}`;
}

/** `span from 6 m to 7 m` */
export function changesText(changes: InputChange[]) {
  return listed(changes.map((each) => `${midSentence(each.input.label)} from ${shiftOf(each)}`));
}
