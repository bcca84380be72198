import { inputProblem } from '@quoin/contract/calcInputs';
import {
  noteField,
  titleField,
  type CalcInput,
  type InputValues,
} from '@quoin/contract/calculations';
import { fieldMessages, type FieldMessages } from '@quoin/contract/common';
import { z } from 'zod';
import { writeForTyping } from '@quoin/contract/decimalText';
import type { NumberLocale } from '@quoin/contract/numberLocale';
import { readTypedNumber } from '@quoin/contract/typedNumber';

/** What the form holds: the text of each input by its key, beside `note` and `title`. */
export const typedSchema = z.record(z.string(), z.string());
export type Typed = z.infer<typeof typedSchema>;

const WORDS = {
  revise: z.object({ note: noteField }),
  create: z.object({ title: titleField, note: noteField }),
};
export type Purpose = keyof typeof WORDS;

export function typedInputs(inputs: readonly CalcInput[], locale: NumberLocale): Typed {
  return Object.fromEntries(
    inputs.map(({ key, value }) => [
      key,
      typeof value === 'number' ? writeForTyping(value, locale) : value,
    ]),
  );
}

function readInput(input: CalcInput, text: string, locale: NumberLocale) {
  if (typeof input.value === 'string') return { value: text, error: inputProblem(input, text) };
  const typed = readTypedNumber(text, locale);
  const value = Number(typed.value);
  // An empty field is better told its range than how to write a number.
  return { value, error: (text.trim() && typed.error) || inputProblem(input, value) };
}

/** Judges the form by the server's own rules. `values` holds the inputs that can be read. */
export function readForm(
  purpose: Purpose,
  inputs: readonly CalcInput[],
  typed: Typed,
  locale: NumberLocale,
) {
  const words = WORDS[purpose].safeParse(typed);
  const errors: FieldMessages = words.error ? fieldMessages(words.error) : {};
  const values: InputValues = {};
  for (const input of inputs) {
    const { value, error } = readInput(input, typed[input.key] ?? '', locale);
    if (error) errors[input.key] = error;
    else values[input.key] = value;
  }
  return { values, errors, isComplete: inputs.every(({ key }) => key in values) };
}

/** The entries of `after` that `before` does not hold. */
export function changedEntries<Value>(before: Record<string, Value>, after: Record<string, Value>) {
  return Object.fromEntries(Object.entries(after).filter(([key, value]) => before[key] !== value));
}
