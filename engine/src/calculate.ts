import type { CalcRevision } from '@quoin/contract/calculations';
import { formatUtilisation, passes } from '@quoin/contract/calcChecks';
import { withValues } from '@quoin/contract/calcInputs';
import type {
  CalcCheck,
  Derivation,
  InputValues,
  Outcome,
  TraceLine,
  WorkedStep,
} from '@quoin/contract/calcTypes';
import type { CalcType, Case, Check } from './defineType';
import { caseOfStep, caseThatApplies, evaluate, refuseImpossible } from './evaluate';
import type { Values } from './notation/expression';
import { figure, figureRoundedUp } from './notation/figures';
import { figuresFor } from './notation/substitution';

/** How closely a line's printed figures must give its value on a calculator. */
const REPRODUCED_WITHIN = 3e-4;

function isClose(reworked: number, exact: number) {
  return Math.abs(reworked - exact) <= REPRODUCED_WITHIN * Math.abs(exact);
}

function readsTheSame(reworked: number, exact: number) {
  return formatUtilisation(reworked) === formatUtilisation(exact);
}

function derive({ formula, condition, source }: Case, values: Values, agree = isClose): Derivation {
  const exact = formula.evaluate(values);
  const figureOf = figuresFor(formula.uses, values, (rounded) =>
    agree(formula.evaluate(rounded), exact),
  );
  return {
    formula: formula.text,
    substitution: formula.substitute(figureOf),
    condition: condition?.explain(values),
    source,
  };
}

function finite(value: number, label: string) {
  if (!Number.isFinite(value)) throw new Error(`${label} came to ${value}`);
  return value;
}

function judge({ key, label, cases }: Check, values: Values): CalcCheck {
  const used = caseThatApplies(cases, values);
  if (!used) throw new Error(`No case of the check ${key} applies`);
  const utilisation = finite(used.formula.evaluate(values), label);
  const derivation = derive(used, values, readsTheSame);
  return { key, label, utilisation, pass: passes(utilisation), ...derivation };
}

function work(type: CalcType, inputs: InputValues) {
  const values = evaluate(type, inputs);
  refuseImpossible(type.refusals, values);

  const lines = type.steps.flatMap((step) => {
    const used = caseOfStep(step, values);
    if (!used) return [];
    const value = finite(values[step.variable.slot]!, step.label);
    const { roundUp } = step;
    const display = roundUp === undefined ? figure(value) : figureRoundedUp(value, roundUp);
    return [{ step, used, value, display }];
  });
  const outcome: Outcome = {
    results: lines.flatMap(({ step: { key, label, symbol, unit }, value, display }) =>
      key ? [{ key, label, symbol, value, display, unit }] : [],
    ),
    checks: type.checks.map((check) => judge(check, values)),
  };
  return { values, lines, outcome };
}

/** Results and checks alone. Throws `RefusedInputs` where inputs are impossible together. */
export function outcomeOf(type: CalcType, inputs: InputValues): Outcome {
  return work(type, inputs).outcome;
}

export type Calculated = Pick<
  CalcRevision,
  'typeVersion' | 'scope' | 'inputs' | 'results' | 'checks' | 'trace'
>;

/** All that a revision keeps. Throws `RefusedInputs` where inputs are impossible together. */
export function calculate(type: CalcType, inputs: InputValues): Calculated {
  const { values, lines, outcome } = work(type, inputs);
  const trace: TraceLine[] = [];
  const working: WorkedStep[] = [];
  for (const { step, used, display } of lines) {
    const { key, section, label, symbol, unit } = step;
    const derivation = derive(used, values);
    if (key) trace.push({ resultKey: key, section, ...derivation, working: working.splice(0) });
    else working.push({ section, label, symbol, ...derivation, display, unit });
  }
  const { version: typeVersion, scope } = type;
  return { typeVersion, scope, inputs: withValues(type.inputs, inputs), ...outcome, trace };
}
