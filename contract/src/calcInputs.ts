import type { CalcInput, InputValue, InputValues } from './calculations';
import { textField, type FieldMessages } from './common';

/** A longer list would bury the message. */
const MOST_OPTIONS_NAMED = 10;
const TEXT_LENGTH = { min: 0, max: 200 };

export function inputValues(inputs: readonly CalcInput[]): InputValues {
  return Object.fromEntries(inputs.map(({ key, value }) => [key, value]));
}

/** The same inputs, holding `values` where it has their key. */
export function withValues(inputs: readonly CalcInput[], values: InputValues): CalcInput[] {
  return inputs.map((input) => ({ ...input, value: values[input.key] ?? input.value }));
}

/** The inputs under their headings, in the order that the type gives them. */
export function inputGroups(inputs: readonly CalcInput[]) {
  const titles = new Set(inputs.map(({ group }) => group));
  return [...titles].map((title) => ({
    title,
    inputs: inputs.filter(({ group }) => group === title),
  }));
}

/** `6 m`, `32°` or a bare `0.85`. */
export function withUnit(figure: InputValue, unit: string) {
  return unit === '' || unit === '°' ? `${figure}${unit}` : `${figure} ${unit}`;
}

/** A value as a person reads it: an option's words, or a number with its unit. */
export function describeValue(input: CalcInput, value = input.value) {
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
export function inputProblem(input: CalcInput, value: unknown): string | undefined {
  const { label, unit, min, max, whole, options } = input;
  if (options) return optionProblem(label, options, value);
  if (typeof input.value === 'string') {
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

/** A message for each sent value that its input refuses, and for each key that is no input. */
export function inputProblems(
  inputs: readonly CalcInput[],
  sent: Record<string, unknown>,
): FieldMessages {
  return Object.fromEntries(
    Object.entries(sent).flatMap(([key, value]) => {
      const input = inputs.find((candidate) => candidate.key === key);
      const problem = input
        ? inputProblem(input, value)
        : `This calculation has no input called "${key.slice(0, 60)}".`;
      return problem ? [[key, problem]] : [];
    }),
  );
}
