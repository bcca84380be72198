import { inputProblem, inputValues, isShown, withValues } from './calcInputs';
import { applyLinks, calcLinkSchema } from './calcLinks';
import {
  cellKey,
  fieldsOf,
  isTable,
  newRow,
  rowFields,
  tableProblems,
  type TableInput,
} from './calcTables';
import {
  noteField,
  titleField,
  type CalcInput,
  type InputValue,
  type InputValues,
  type TableRow,
} from './calculations';
import { fieldMessages, type FieldMessages } from './common';
import { writeForTyping } from './decimalText';
import type { NumberLocale } from './numberLocale';
import { readTypedNumber } from './typedNumber';
import { z } from 'zod';

/**
 * The text of each input by its key and of each cell by its address, beside `note` and `title`. A
 * table's own entry lists the ids of its rows.
 */
export const typedSchema = z.record(z.string(), z.string());
export type Typed = z.infer<typeof typedSchema>;

export const formSchema = z.object({ typed: typedSchema, links: z.array(calcLinkSchema) });
export type Form = z.infer<typeof formSchema>;

const WORDS = {
  revise: z.object({ note: noteField }),
  create: z.object({ title: titleField, note: noteField }),
};
export type Purpose = keyof typeof WORDS;

export const rowIdsOf = (typed: Typed, table: string) => typed[table]?.match(/\S+/g) ?? [];

export const typedRowIds = (table: string, ids: string[]): Typed => ({ [table]: ids.join(' ') });

export function typedCells(table: string, { id, ...cells }: TableRow, locale: NumberLocale) {
  const entries = Object.entries(cells).map(([key, cell]) => [cellKey(table, id, key), cell]);
  return typedValues(Object.fromEntries(entries), locale);
}

export function typedValues(values: InputValues, locale: NumberLocale): Typed {
  const parts = Object.entries(values).flatMap(([key, value]) => {
    if (!Array.isArray(value)) {
      return { [key]: typeof value === 'number' ? writeForTyping(value, locale) : value };
    }
    const ids = value.map(({ id }) => id);
    return [typedRowIds(key, ids), ...value.map((row) => typedCells(key, row, locale))];
  });
  return Object.assign({}, ...parts);
}

function readText(field: CalcInput, text: string, locale: NumberLocale) {
  if (typeof field.value === 'string') return { value: text, error: inputProblem(field, text) };
  const typed = readTypedNumber(text, locale);
  const value = Number(typed.value);
  // An empty field is better told its range than how to write a number.
  return { value, error: (text.trim() && typed.error) || inputProblem(field, value) };
}

/**
 * Judges the form by the server's own rules. `start` holds the values that it opened with, which
 * stand in for any that cannot be read. The `state` is whole only where there is no `problem`.
 */
export function readForm(
  purpose: Purpose,
  start: readonly CalcInput[],
  { typed, links: held }: Form,
  locale: NumberLocale,
) {
  const faults: FieldMessages = {};

  function read(field: CalcInput): InputValue {
    const { value, error } = readText(field, typed[field.key] ?? '', locale);
    const isTypedIn = isShown(field, typed) && !held.some(({ input }) => input === field.key);
    if (error && isTypedIn) faults[field.key] = error;
    return error ? field.value : value;
  }

  function readRow(input: TableInput, id: string) {
    const row = { ...newRow(input.table), ...input.rows.find((one) => one.id === id), id };
    const readCells = (isWanted: (cell: CalcInput) => unknown) => {
      for (const cell of rowFields(input, row).filter(isWanted)) {
        Object.assign(row, { [cell.key.split('.')[2]!]: read(cell) });
      }
    };
    // A row's options say which of its other cells count.
    readCells(({ options }) => options);
    readCells(({ options }) => !options);
    return row;
  }

  function readTable(input: TableInput) {
    const rows = rowIdsOf(typed, input.key).map((id) => readRow(input, id));
    const problem = tableProblems(input, rows)[input.key];
    if (problem) faults[input.key] = problem;
    return rows;
  }

  const entries = start.map((one) => [one.key, isTable(one) ? readTable(one) : read(one)] as const);
  const unlinked = withValues(start, Object.fromEntries(entries));
  // A link goes with its row, and comes back with it.
  const addresses = new Set(fieldsOf(unlinked).map(({ key }) => key));
  const links = held.filter(({ input }) => addresses.has(input));
  const { values, problems } = applyLinks(unlinked, links);
  const inputs = withValues(unlinked, values);

  const inputErrors = { ...problems, ...faults };
  const words = WORDS[purpose].safeParse(typed);
  return {
    inputs,
    state: { values: inputValues(inputs), links },
    errors: { ...(words.error && fieldMessages(words.error)), ...inputErrors },
    /** What stops the inputs from being computed. */
    problem: Object.values(inputErrors)[0],
  };
}
