import { asGiven } from './calcDigits';
import type { CalcField, InputValue } from './calcTypes';
import { textField } from './common';

/** A longer list would bury the message. */
const MOST_OPTIONS_NAMED = 10;
const TEXT_LENGTH = { min: 0, max: 200 };
/** Building a schema is slow, so one that names the field is built only to refuse. */
const anyText = textField('', TEXT_LENGTH);

/** Whether a field counts, given the values beside it: the other inputs, or the rest of its row. */
export function isShown({ shownIf }: CalcField, beside: Record<string, unknown>) {
  return !shownIf || shownIf.is.some((option) => option === beside[shownIf.key]);
}

/** `6 m`, `32°` or a bare `0.85`. */
export function withUnit(value: InputValue, unit: string) {
  const figure = typeof value === 'number' ? asGiven(value) : value;
  return unit === '' || unit === '°' ? `${figure}${unit}` : `${figure} ${unit}`;
}

/** A value as a person reads it: an option's words, or a number with its unit. */
export function describeValue(input: CalcField, value = input.value) {
  if (!input.options) return withUnit(value, input.unit);
  return input.optionLabels?.[value] ?? String(value);
}

function optionProblem(label: string, options: string[], value: unknown) {
  if (typeof value === 'string' && options.includes(value)) return undefined;
  if (options.length > MOST_OPTIONS_NAMED) {
    return `${label} must be one of the ${options.length} listed, such as "${options[0]}".`;
  }
  const quoted = options.map((option) => `"${option}"`);
  return `${label} must be ${quoted.slice(0, -1).join(', ')} or ${quoted.at(-1)}.`;
}

/** Why `value` cannot be this input's value. The form and the server both ask here. */
export function inputProblem(input: CalcField, value: unknown): string | undefined {
  const { label, unit, min, max, whole, options } = input;
  if (options) return optionProblem(label, options, value);
  if (typeof input.value === 'string') {
    if (anyText.safeParse(value).success) return undefined;
    return textField(label, TEXT_LENGTH).safeParse(value).error?.issues[0]?.message;
  }

  const range =
    min === undefined || max === undefined ? '' : ` from ${min} to ${withUnit(max, unit)}`;
  if (typeof value !== 'number' || !Number.isFinite(value) || (whole && value % 1 !== 0)) {
    return `${label} must be a ${whole ? 'whole ' : ''}number${range}.`;
  }
  if (min !== undefined && value < min) return `${label} must be at least ${withUnit(min, unit)}.`;
  if (max !== undefined && value > max) return `${label} must be at most ${withUnit(max, unit)}.`;
  return undefined;
}
