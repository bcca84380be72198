import { asGiven } from '@quoin/contract/calcDigits';
import type { Figure } from '@quoin/contract/calcFigure';
import type {
  CalcInput,
  CalcScope,
  CheckKind,
  Derivation,
  InputValue,
  InputValues,
  LoadKind,
  TableRow,
} from '@quoin/contract/calcTypes';
import type { FieldMessages } from '@quoin/contract/common';
import { findRoot } from './findRoot';
import type { Condition } from './notation/condition';
import {
  DEGREE,
  type Expression,
  type Values,
  type Variable,
  type Variables,
} from './notation/expression';
import { finish, type Work } from './work';

export interface StepOptions {
  /** For a formula that mentions its own symbol: where to search for the value that fits. */
  between?: readonly [number, number];
  /** Shows the value rounded up, to this many decimals. */
  roundUp?: number;
  /** Marks a result as a load to hand down. */
  load?: LoadKind;
  /** Marks a result that a reader needs beside the verdict, such as a lap length. */
  isAnswer?: boolean;
  /** Used where no case holds. If it finds nothing, the step is left out. */
  find?: (sheet: Sheet) => Work<Finding | undefined>;
}

/** A value that no single formula gives. Its words are put together only for a trace. */
export interface Finding {
  value: number;
  derive: () => Omit<Derivation, 'source'>;
}

export interface Case {
  formula: Expression;
  condition: Condition | undefined;
  source: string;
}

interface Worked {
  label: string;
  onlyIf: Condition | undefined;
  cases: Case[];
  /** The slot of the input whose options its cases follow one for one, so that none need be tried. */
  tabulatedBy?: number;
}

export interface Step extends Worked, StepOptions {
  key?: string;
  symbol: string;
  unit: string;
  source: string;
  section: string;
  variable: Variable;
}

export interface Check extends Worked {
  key: string;
  kind: CheckKind;
}

/** What a type declares that needs no compiling. */
export interface TypeFacts {
  type: string;
  /** Raise it whenever the same inputs would give another result. */
  version: number;
  discipline: string;
  summary: string;
  /** The inputs that a designer chooses, with the most usual remedy first. */
  design: string[];
  /** Names the member for a list, from its inputs alone: `IPE360, 6 m span`. */
  member: (sheet: Sheet) => string;
  figures: (sheet: Sheet) => Figure[];
  /** Inputs that fit together so badly that no step may be worked. Undefined if there are none. */
  misfits?: (sheet: Sheet) => FieldMessages | undefined;
  /** The heading whose steps only describe the section or material. A report lists them briefly. */
  properties?: string;
}

export interface CalcType extends TypeFacts {
  scope: CalcScope;
  /** Holding their defaults. */
  inputs: CalcInput[];
  candidates: Map<string, (given: InputValue) => Iterable<InputValue>>;
  /** Design inputs that the solver may change together, where neither will do alone. */
  pairs: [string, string][];
  refusals: { when: Condition; fields: string[]; message: string }[];
  variables: Variables;
  steps: Step[];
  checks: Check[];
}

/** Numerical work that several steps read. It is done once for a sheet, from the steps before. */
export type Analysis<Result> = (sheet: Sheet) => Work<Result>;

/** An option is held as its index, and a table as its number of rows. */
function slotValue({ options }: CalcInput, value: InputValues[string]) {
  if (Array.isArray(value)) return value.length;
  return options ? options.indexOf(String(value)) : Number(value);
}

function caseThatApplies({ cases, tabulatedBy }: Step | Check, values: Values) {
  if (tabulatedBy !== undefined) return cases[values[tabulatedBy]!];
  for (const each of cases) if (!each.condition || each.condition.holds(values)) return each;
  return undefined;
}

const applies = ({ onlyIf }: Step | Check, values: Values) => !onlyIf || onlyIf.holds(values);

export function caseOf(step: Step | Check, values: Values) {
  return applies(step, values) ? caseThatApplies(step, values) : undefined;
}

export function slotsUsedBy({ onlyIf, cases }: Step | Check) {
  return cases
    .flatMap(({ formula, condition }) => [
      ...formula.uses.map(({ slot }) => slot),
      ...(condition?.slots ?? []),
    ])
    .concat(onlyIf?.slots ?? []);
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

  /** Gives a function that puts numbers in for the steps `given`, and works on to the slot `last`. */
  private reworker(given: string[], last: number) {
    const slots = given.map((symbol) => this.slotOf(symbol));
    const first = Math.min(...slots);
    const between = this.type.steps.filter(
      ({ variable: { slot } }) => slot > first && slot <= last && !slots.includes(slot),
    );
    const values = this.values.slice();
    while (values.length <= last) values.push(NaN);
    return (numbers: number[]) => {
      slots.forEach((slot, index) => (values[slot] = numbers[index]!));
      for (const step of between) {
        values[step.variable.slot] = valueByFormula(step, caseOf(step, values), values);
      }
      return values;
    };
  }

  /** A step as a function of earlier ones, so that a search uses the formulas that the trace prints. */
  stepFrom(symbol: string, ...given: string[]) {
    const slot = this.slotOf(symbol);
    const rework = this.reworker(given, slot);
    return (...numbers: number[]) => rework(numbers)[slot]!;
  }

  /** Likewise the utilisation of a check. */
  checkFrom(key: string, ...given: string[]) {
    const check = this.type.checks.find((each) => each.key === key)!;
    const rework = this.reworker(given, Math.max(...slotsUsedBy(check)));
    return (...numbers: number[]) => this.utilisation(check, rework(numbers));
  }

  /** A check that does not apply is 0. */
  utilisation(check: Check, values = this.values) {
    if (!applies(check, values)) return 0;
    return caseThatApplies(check, values)?.formula.evaluate(values) ?? NaN;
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
