import { formatUtilisation } from '@quoin/contract/calcChecks';
import { describeValue } from '@quoin/contract/calcInputs';
import type { CalcInput } from '@quoin/contract/calculations';
import { formatDecimal } from '@/lib/numbers';

/** An input's value with its unit, in the phone's own way of writing numbers. */
export function valueText(input: CalcInput, value = input.value) {
  return describeValue(input, typeof value === 'number' ? formatDecimal(value) : value);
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

export function verdictTone({ pass }: { pass: boolean }) {
  return pass ? 'success' : 'danger';
}
