import { inputProblems } from '@quoin/contract/calcInputs';
import type { CalcInput, InputValue, InputValues } from '@quoin/contract/calcTypes';
import type { FieldMessages } from '@quoin/contract/common';
import type { CalcType, Case, Check, Step } from './defineType';
import { findRoot } from './findRoot';
import { DEGREE, type Values } from './notation/expression';

/** Inputs that are out of range, unknown or impossible together, with a message for each. */
export class RefusedInputs extends Error {
  constructor(readonly fields: FieldMessages) {
    super([...new Set(Object.values(fields))].slice(0, 3).join(' '));
  }
}

/** A checked value for every input: the one sent, or else the one in `base`, or else its default. */
export function resolveInputs(
  type: CalcType,
  sent: Record<string, unknown>,
  base: InputValues = {},
): InputValues {
  const kept = Object.fromEntries(type.inputs.map(({ key, value }) => [key, base[key] ?? value]));
  const merged = { ...kept, ...sent };
  const problems = inputProblems(type.inputs, merged);
  if (Object.keys(problems).length > 0) throw new RefusedInputs(problems);
  return merged as InputValues;
}

export function slotValue({ options }: CalcInput, value: InputValue) {
  return options ? options.indexOf(String(value)) : Number(value);
}

export function caseThatApplies(cases: Case[], values: Values) {
  for (const each of cases) if (!each.condition || each.condition.holds(values)) return each;
  return undefined;
}

export function caseOfStep({ onlyIf, cases }: Step, values: Values) {
  return !onlyIf || onlyIf.holds(values) ? caseThatApplies(cases, values) : undefined;
}

/** A step that is left out is NaN, so that nothing can be built on it unnoticed. */
function valueOfStep(step: Step, values: Values) {
  const { variable, between } = step;
  const formula = caseOfStep(step, values)?.formula;
  if (!formula) return NaN;
  if (between && formula.uses.includes(variable)) {
    return findRoot((guess) => {
      values[variable.slot] = guess;
      return formula.evaluate(values) - guess;
    }, between);
  }
  return formula.evaluate(values) / (step.unit === '°' ? DEGREE : 1);
}

export function workSteps(steps: Step[], values: Values) {
  for (const step of steps) values[step.variable.slot] = valueOfStep(step, values);
}

export function utilisationOf({ cases }: Check, values: Values) {
  return caseThatApplies(cases, values)?.formula.evaluate(values) ?? NaN;
}

/** Works every step of a type, for inputs that `resolveInputs` has checked. */
export function evaluate(type: CalcType, inputs: InputValues): Values {
  const values = type.inputs.map((input) => slotValue(input, inputs[input.key] ?? input.value));
  workSteps(type.steps, values);
  return values;
}

export function refuseImpossible(refusals: CalcType['refusals'], values: Values) {
  const messages = refusals
    .filter(({ when }) => when.holds(values))
    .flatMap(({ fields, message }) => fields.map((field) => [field, message] as const));
  if (messages.length > 0) throw new RefusedInputs(Object.fromEntries(messages));
}
