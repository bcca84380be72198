import { formatUtilisation } from '@quoin/contract/calcChecks';
import { asGiven } from '@quoin/contract/calcDigits';
import { describeValue, withUnit } from '@quoin/contract/calcInputs';
import { loadLetter } from '@quoin/contract/calcLinks';
import type { CalcField } from '@quoin/contract/calculations';
import { formatDecimal, withPhoneMarks } from '@/lib/numbers';

export const numberText = (value: number) => formatDecimal(asGiven(value));

export function quantityText({ value, unit }: { value: number; unit: string }) {
  return withUnit(numberText(value), unit).replace(' ', '\u00a0');
}

/** An input's value with its unit, in the phone's own way of writing numbers. */
export function valueText(input: CalcField, value = input.value) {
  return describeValue(input, typeof value === 'number' ? numberText(value) : value);
}

/** `At 2 m`, `G 10 kN`: in brief, each of a row's cells that holds a number. */
export function cellTexts(cells: readonly CalcField[]) {
  return cells.flatMap(({ label, value, unit, load }) =>
    typeof value === 'number'
      ? (loadLetter(load) || `${label} `) + quantityText({ value, unit })
      : [],
  );
}

/** Words from the engine, with the phone's marks and no line break between a figure and its unit. */
export function engineText(words: string) {
  return withPhoneMarks(words).replace(/(\d) (?=\p{L})/gu, '$1\u00a0');
}

/** `From Roof + First floor`, or nothing. */
export function sourcesText(links: readonly { title: string }[]) {
  const titles = [...new Set(links.map(({ title }) => title))];
  return titles.length > 0 ? `From ${titles.join(' + ')}` : undefined;
}

export function utilisationText({ utilisation }: { utilisation: number }) {
  return formatDecimal(formatUtilisation(utilisation));
}

/** `0.74 → 1.08`, or the new figure alone where it reads the same or there was none before. */
export function utilisationShift(
  from: { utilisation: number } | undefined,
  to: { utilisation: number },
) {
  return [...new Set([from ?? to, to].map(utilisationText))].join(' → ');
}

/** A pass that is in doubt never looks like one. */
export function verdictTone({ pass }: { pass: boolean }, isDoubted?: unknown) {
  if (!pass) return 'danger';
  return isDoubted ? 'warning' : 'success';
}
