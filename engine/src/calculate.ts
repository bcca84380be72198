import { formatUtilisation, passes } from '@quoin/contract/calcChecks';
import { roundedUp, toDigits } from '@quoin/contract/calcDigits';
import { withValues } from '@quoin/contract/calcInputs';
import type {
  CalcCheck,
  CalcInput,
  CalcScope,
  Derivation,
  InputValues,
  Outcome,
  Preview,
  TraceLine,
  WorkedStep,
} from '@quoin/contract/calcTypes';
import { evaluate } from './evaluate';
import type { Values } from './notation/expression';
import { figuresFor } from './notation/substitution';
import { type CalcType, type Case, caseOf, type Check, type Sheet } from './sheet';
import { finish, type Work } from './work';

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

function judge(check: Check, values: Values): CalcCheck {
  const { key, label, kind } = check;
  const used = caseOf(check, values);
  if (!used) throw new Error(`No case of the check ${key} applies`);
  const utilisation = finite(used.formula.evaluate(values), label);
  const derivation = derive(used, values, readsTheSame);
  return { key, label, kind, utilisation, pass: passes(utilisation), ...derivation };
}

/** The steps that were not left out. */
function linesOf({ type, values, findings }: Sheet) {
  return type.steps.flatMap((step) => {
    const used = caseOf(step, values);
    const finding = findings.get(step);
    if (!used && !finding) return [];
    const value = finite(values[step.variable.slot]!, step.label);
    const { roundUp, source } = step;
    const display = roundUp === undefined ? toDigits(value) : roundedUp(value, roundUp);
    const explain = () => (used ? derive(used, values) : { ...finding!.derive(), source });
    return [{ step, value, display, explain }];
  });
}

export function outcomeOn(sheet: Sheet, lines = linesOf(sheet)): Outcome {
  return {
    results: lines.flatMap(
      ({ step: { key, label, symbol, unit, load, isAnswer }, value, display }) =>
        key
          ? [
              {
                key,
                label,
                symbol,
                value,
                display,
                unit,
                ...(load && { load }),
                ...(isAnswer && { isAnswer }),
              },
            ]
          : [],
    ),
    checks: sheet.checks().map((check) => judge(check, sheet.values)),
  };
}

/** Results and checks alone. Throws `RefusedInputs` where inputs are impossible together. */
export function outcomeOf(type: CalcType, inputs: InputValues): Outcome {
  return outcomeOn(finish(evaluate(type, inputs)));
}

/** What a form shows as it is filled in. Throws as `outcomeOf` does. */
export function* previewOf(type: CalcType, inputs: InputValues): Work<Preview> {
  const sheet = yield* evaluate(type, inputs);
  yield;
  return { ...outcomeOn(sheet), figures: type.figures(sheet) };
}

export interface Calculated extends Preview {
  typeVersion: number;
  scope: CalcScope;
  inputs: CalcInput[];
  trace: TraceLine[];
}

/** All that a revision keeps. Throws as `outcomeOf` does. */
export function* calculating(type: CalcType, inputs: InputValues): Work<Calculated> {
  const sheet = yield* evaluate(type, inputs);
  const lines = linesOf(sheet);
  const trace: TraceLine[] = [];
  const working: WorkedStep[] = [];
  for (const { step, display, explain } of lines) {
    const { key, section, label, symbol, unit } = step;
    const line = {
      section,
      ...(section === type.properties && { isProperty: true }),
      ...explain(),
    };
    if (key) trace.push({ resultKey: key, ...line, working: working.splice(0) });
    else working.push({ ...line, label, symbol, display, unit });
  }
  return {
    typeVersion: type.version,
    scope: type.scope,
    inputs: withValues(type.inputs, inputs),
    ...outcomeOn(sheet, lines),
    trace,
    figures: type.figures(sheet),
  };
}

export const calculate = (type: CalcType, inputs: InputValues) => finish(calculating(type, inputs));
