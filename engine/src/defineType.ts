import type { Figure } from '@quoin/contract/calcFigure';
import type { CalcInput, CalcScope } from '@quoin/contract/calcTypes';
import type { FieldMessages } from '@quoin/contract/common';
import type { InputDeclaration } from './declareInputs';
import type { CheckDeclaration, StepDeclaration } from './declareSteps';
import { compileCondition, type Condition, type Vocabulary } from './notation/condition';
import {
  compileExpression,
  type Expression,
  type Variable,
  type Variables,
} from './notation/expression';
import type { Sheet } from './sheet';

interface TypeDeclaration extends CalcScope {
  type: string;
  /** Raise it whenever the same inputs would give another result. */
  version: number;
  discipline: string;
  summary: string;
  /** By group, then by key. */
  inputs: Record<string, Record<string, InputDeclaration>>;
  /** The inputs that a designer chooses, with the most usual remedy first. */
  design: string[];
  /** Design inputs that the solver may change together, where neither will do alone. */
  pairs?: [string, string][];
  /** Names the member for a list, from its inputs alone: `IPE360, 6 m span`. */
  member: (sheet: Sheet) => string;
  figures?: (sheet: Sheet) => Figure[];
  /** Conditions by name, for steps to mention. */
  situations?: Record<string, string>;
  /** Inputs that do not fit together so badly that no step may be worked. Undefined if none. */
  misfits?: (sheet: Sheet) => FieldMessages | undefined;
  /** Inputs that are each in range but impossible together. */
  refuse?: { when: string; fields: string[]; message: string }[];
  /** By heading, in the order in which they are worked. */
  steps: Record<string, StepDeclaration[]>;
  checks: CheckDeclaration[];
}

export interface Case {
  formula: Expression;
  condition: Condition | undefined;
  source: string;
}

export interface Step extends Omit<StepDeclaration, 'cases' | 'onlyIf'> {
  section: string;
  variable: Variable;
  onlyIf: Condition | undefined;
  cases: Case[];
}

export interface Check extends Pick<CheckDeclaration, 'key' | 'label' | 'kind'> {
  onlyIf: Condition | undefined;
  cases: Case[];
}

export interface CalcType extends Pick<
  TypeDeclaration,
  'type' | 'version' | 'discipline' | 'summary' | 'design' | 'member' | 'figures' | 'misfits'
> {
  pairs: [string, string][];
  variables: Variables;
  scope: CalcScope;
  /** Holding their defaults. */
  inputs: CalcInput[];
  candidates: Map<string, NonNullable<InputDeclaration['candidates']>>;
  refusals: { when: Condition; fields: string[]; message: string }[];
  steps: Step[];
  checks: Check[];
}

function compileCases({ cases, source }: StepDeclaration | CheckDeclaration, words: Vocabulary) {
  return cases.map(({ formula, condition, remark }): Case => ({
    formula: compileExpression(formula, words.variables),
    condition: condition ? compileCondition(condition, words) : undefined,
    source: remark ? `${source}. ${remark}.` : source,
  }));
}

/** Compiles a declaration. A formula that cannot be read stops the server as it starts. */
export function defineType(declaration: TypeDeclaration): CalcType {
  const { type, version, discipline, summary, design, pairs = [], refuse = [] } = declaration;
  const { member, figures, misfits, situations = {} } = declaration;
  const { name, standard, assumptions, notChecked } = declaration;
  const inputs: CalcInput[] = [];
  const steps: Step[] = [];
  const candidates: CalcType['candidates'] = new Map();
  const variables = new Map<string, Variable>();
  const words = { inputs, variables, situations };
  const guardOf = ({ onlyIf }: { onlyIf?: string }) =>
    onlyIf ? compileCondition(onlyIf, words) : undefined;

  function introduce(symbol: string, variable: Variable) {
    if (variables.has(symbol)) throw new Error(`${type} gives the symbol ${symbol} twice`);
    variables.set(symbol, variable);
  }

  for (const [group, members] of Object.entries(declaration.inputs)) {
    for (const [key, { candidates: offered, ...input }] of Object.entries(members)) {
      const { symbol, unit } = input;
      if (symbol) introduce(symbol, { slot: inputs.length, unit, given: true });
      inputs.push({ key, ...input, group, design: design.includes(key) });
      if (offered) candidates.set(key, offered);
    }
  }

  for (const [section, members] of Object.entries(declaration.steps)) {
    for (const step of members) {
      const { key, label, symbol, unit, between, roundUp, load, find, source } = step;
      const variable = { slot: inputs.length + steps.length, unit, given: false };
      const onlyIf = guardOf(step);
      // Only a step that is searched for may mention itself.
      if (between) introduce(symbol, variable);
      const cases = compileCases(step, words);
      if (!between) introduce(symbol, variable);
      steps.push({
        key,
        label,
        symbol,
        unit,
        between,
        roundUp,
        load,
        find,
        source,
        section,
        variable,
        onlyIf,
        cases,
      });
    }
  }

  return {
    type,
    version,
    discipline,
    summary,
    design,
    pairs,
    member,
    figures,
    misfits,
    variables,
    scope: { name, standard, assumptions, notChecked },
    inputs,
    candidates,
    refusals: refuse.map((each) => ({ ...each, when: compileCondition(each.when, words) })),
    steps,
    checks: declaration.checks.map((each) => ({
      ...each,
      onlyIf: guardOf(each),
      cases: compileCases(each, words),
    })),
  };
}
