import { passes } from '@quoin/contract/calcChecks';
import type { InputValue, InputValues, Outcome, Solution } from '@quoin/contract/calcTypes';
import { outcomeOf } from './calculate';
import type { CalcType, Case } from './defineType';
import {
  evaluate,
  RefusedInputs,
  refuseImpossible,
  slotValue,
  utilisationOf,
  workSteps,
} from './evaluate';
import type { Condition } from './notation/condition';

const NO_SOLUTION: Solution = { value: null, results: [], checks: [] };

/** The steps that the input at `slot` can change, and the checks that it cannot. */
function reachOf(type: CalcType, slot: number) {
  const changing = new Set([slot]);
  const turns = (condition?: Condition) => condition?.slots.some((used) => changing.has(used));
  const changes = ({ formula, condition }: Case) =>
    turns(condition) || formula.uses.some((used) => changing.has(used.slot));

  for (const { onlyIf, cases, variable } of type.steps) {
    if (turns(onlyIf) || cases.some(changes)) changing.add(variable.slot);
  }
  return {
    steps: type.steps.filter(({ variable }) => changing.has(variable.slot)),
    fixedChecks: type.checks.filter(({ cases }) => !cases.some(changes)),
  };
}

/**
 * The best buildable value of the input `vary` at which every check passes. Passing is not
 * monotonic, since more steel can fail, so each candidate is worked in turn, never bisected.
 */
export function solve(type: CalcType, inputs: InputValues, vary: string): Solution {
  const slot = type.inputs.findIndex(({ key }) => key === vary);
  const input = type.inputs[slot];
  const candidates = type.candidates.get(vary);
  if (!input || !candidates) {
    const keys = type.inputs.map(({ key }) => key).join(', ');
    throw new RefusedInputs({ vary: `vary must be one of this calculation's inputs: ${keys}.` });
  }

  const values = evaluate(type, inputs);
  const beyondItsReach = type.refusals.filter(({ fields }) => !fields.includes(vary));
  refuseImpossible(beyondItsReach, values);

  const allPass = (checks: CalcType['checks']) =>
    checks.every((check) => passes(utilisationOf(check, values)));
  const { steps, fixedChecks } = reachOf(type, slot);
  if (!allPass(fixedChecks)) return NO_SOLUTION;

  for (const value of candidates(inputs[vary] ?? input.value)) {
    values[slot] = slotValue(input, value);
    workSteps(steps, values);
    if (allPass(type.checks) && !type.refusals.some(({ when }) => when.holds(values))) {
      return { value, ...outcomeOf(type, { ...inputs, [vary]: value }) };
    }
  }
  return NO_SOLUTION;
}

export interface PassingChange extends Outcome {
  key: string;
  from: InputValue;
  to: InputValue;
}

/**
 * Each change of one design input that makes a failing design pass, the most usual remedy first.
 * A design that passes already needs none.
 */
export function passingChanges(type: CalcType, inputs: InputValues): PassingChange[] {
  if (outcomeOf(type, inputs).checks.every(({ pass }) => pass)) return [];
  return type.design.flatMap((key) => {
    const from = inputs[key];
    const { value: to, ...outcome } = solve(type, inputs, key);
    return from === undefined || to === null ? [] : [{ key, from, to, ...outcome }];
  });
}
