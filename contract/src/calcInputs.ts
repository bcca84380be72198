import { inputProblem } from './calcFields';
import { isTable, summariseRows, tableProblems } from './calcTables';
import type { CalcInput, InputValues, NationalChoices } from './calcTypes';
import type { FieldMessages } from './common';

export * from './calcFields';

export function inputValues(inputs: readonly CalcInput[]): InputValues {
  return Object.fromEntries(inputs.map(({ key, value, rows }) => [key, rows ?? value]));
}

/** The same inputs, holding `values` where it has their key. */
export function withValues(inputs: readonly CalcInput[], values: InputValues): CalcInput[] {
  return inputs.map((input) => {
    const value = values[input.key] ?? input.value;
    if (!Array.isArray(value)) return input.table ? input : { ...input, value };
    return input.table
      ? { ...input, value: summariseRows(input.table, value), rows: value }
      : input;
  });
}

/** What a project's national choices set, to lay over a type's defaults. */
export function startingValues(
  inputs: readonly CalcInput[],
  choices: NationalChoices,
): InputValues {
  return Object.fromEntries(
    inputs.flatMap(({ key, national }) => (national ? [[key, national[choices]]] : [])),
  );
}

/** The inputs under their headings, in the order that the type gives them. */
export function inputGroups(inputs: readonly CalcInput[]) {
  const titles = new Set(inputs.map(({ group }) => group));
  return [...titles].map((title) => ({
    title,
    inputs: inputs.filter(({ group }) => group === title),
  }));
}

/** A message for each sent value that its input refuses, and for each key that is no input. */
export function inputProblems(
  inputs: readonly CalcInput[],
  sent: Record<string, unknown>,
): FieldMessages {
  return Object.fromEntries(
    Object.entries(sent).flatMap(([key, value]) => {
      const input = inputs.find((candidate) => candidate.key === key);
      if (input && isTable(input)) return Object.entries(tableProblems(input, value));
      const problem = input
        ? inputProblem(input, value)
        : `This calculation has no input called "${key.slice(0, 60)}".`;
      return problem ? [[key, problem]] : [];
    }),
  );
}
