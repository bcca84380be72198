import { asGiven } from '@quoin/contract/calcDigits';
import type { CalcInput, InputValue, InputValues, TableRow } from '@quoin/contract/calcTypes';
import type { FieldMessages } from '@quoin/contract/common';
import type { Finding } from './declareSteps';
import type { CalcType, Case, Check, Step } from './defineType';
import { findRoot } from './findRoot';
import { DEGREE, type Values } from './notation/expression';
import { finish, type Work } from './work';

/** Numerical work that several steps read. It is done once for a sheet, from the steps before. */
export type Analysis<Result> = (sheet: Sheet) => Work<Result>;

/** An option is held as its index, and a table as its number of rows. */
function slotValue({ options }: CalcInput, value: InputValues[string]) {
  if (Array.isArray(value)) return value.length;
  return options ? options.indexOf(String(value)) : Number(value);
}

export function caseThatApplies(cases: Case[], values: Values) {
  for (const each of cases) if (!each.condition || each.condition.holds(values)) return each;
  return undefined;
}

const applies = ({ onlyIf }: Step | Check, values: Values) => !onlyIf || onlyIf.holds(values);

export function caseOf(step: Step | Check, values: Values) {
  return applies(step, values) ? caseThatApplies(step.cases, values) : undefined;
}

/** A step that is left out is NaN, so that nothing can be built on it unnoticed. */
function valueByFormula(step: Step, used: Case | undefined, values: Values) {
  const { variable, between } = step;
  if (!used) return NaN;
  if (between && used.formula.uses.includes(variable)) {
    return findRoot((guess) => {
      values[variable.slot] = guess;
      return used.formula.evaluate(values) - guess;
    }, between);
  }
  return used.formula.evaluate(values) / (step.unit === '°' ? DEGREE : 1);
}

/** One calculation as it is worked: its inputs, and the value of each step so far. */
export class Sheet {
  readonly inputs: InputValues = {};
  readonly values: Values = [];
  readonly findings = new Map<Step, Finding>();
  private readonly analyses = new Map<Analysis<unknown>, unknown>();

  constructor(
    readonly type: CalcType,
    inputs: InputValues,
  ) {
    for (const input of type.inputs) {
      const value = inputs[input.key] ?? input.rows ?? input.value;
      this.inputs[input.key] = value;
      this.values.push(slotValue(input, value));
    }
  }

  /** The steps that it reaches must then be worked again. */
  change(slot: number, value: InputValue) {
    const input = this.type.inputs[slot]!;
    this.inputs[input.key] = value;
    this.values[slot] = slotValue(input, value);
    if (this.analyses.size > 0) this.analyses.clear();
  }

  *work(steps: readonly Step[]): Work<void> {
    const { values } = this;
    for (const step of steps) {
      const used = caseOf(step, values);
      const found = !used && step.find && applies(step, values) && (yield* step.find(this));
      if (found) this.findings.set(step, found);
      values[step.variable.slot] = found ? found.value : valueByFormula(step, used, values);
    }
  }

  *run<Result>(analysis: Analysis<Result>): Work<Result> {
    if (!this.analyses.has(analysis)) this.analyses.set(analysis, yield* analysis(this));
    return this.analyses.get(analysis) as Result;
  }

  /** Of an analysis that is quick, or that a step has run already. */
  resultOf<Result>(analysis: Analysis<Result>) {
    return finish(this.run(analysis));
  }

  private slotOf(symbol: string) {
    const variable = this.type.variables.get(symbol);
    if (!variable) throw new Error(`${this.type.type} has no symbol ${symbol}`);
    return variable.slot;
  }

  /** NaN for a step that is left out. */
  value(symbol: string) {
    return this.values[this.slotOf(symbol)] ?? NaN;
  }

  /** The values of several symbols, in their order. */
  read<const Symbols extends string[]>(...symbols: Symbols) {
    return symbols.map((symbol) => this.value(symbol)) as { [Index in keyof Symbols]: number };
  }

  option(key: string) {
    return String(this.inputs[key]);
  }

  rows(key: string) {
    return this.inputs[key] as TableRow[];
  }

  /** Fills each `{symbol}` with its number, and each `{key}` of a choice with its option. */
  text(template: string) {
    return template.replace(/\{(.+?)\}/g, (_, name: string) =>
      typeof this.inputs[name] === 'string' ? this.option(name) : asGiven(this.value(name)),
    );
  }

  /**
   * The step `target` as a function of the earlier steps `given`, by the formulas between them. So
   * a search for the worst case uses the very formulas that the trace then prints.
   */
  formulaFor(target: string, ...given: string[]) {
    const [last, slots] = [this.slotOf(target), given.map((symbol) => this.slotOf(symbol))];
    const first = Math.min(...slots);
    const between = this.type.steps.filter(
      ({ variable: { slot } }) => slot > first && slot <= last && !slots.includes(slot),
    );
    const values = Array.from({ length: last + 1 }, (_, slot) => this.values[slot] ?? NaN);
    return (...numbers: number[]) => {
      slots.forEach((slot, index) => (values[slot] = numbers[index]!));
      for (const step of between) {
        values[step.variable.slot] = valueByFormula(step, caseOf(step, values), values);
      }
      return values[last]!;
    };
  }

  /** A check that does not apply is 0. */
  utilisation(check: Check) {
    if (!applies(check, this.values)) return 0;
    return caseThatApplies(check.cases, this.values)?.formula.evaluate(this.values) ?? NaN;
  }

  /** The checks that apply. */
  checks() {
    return this.type.checks.filter((check) => applies(check, this.values));
  }

  /** Inputs that are each in range but impossible together. */
  impossibilities(refusals = this.type.refusals): FieldMessages {
    return Object.fromEntries(
      refusals
        .filter(({ when }) => when.holds(this.values))
        .flatMap(({ fields, message }) => fields.map((field) => [field, message])),
    );
  }
}
