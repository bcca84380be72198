import type { CalcInput, CalcScope } from '@quoin/contract/calcTypes';
import type { InputDeclaration } from './declareInputs';
import type { CheckDeclaration, StepDeclaration } from './declareSteps';
import { compileCondition, type Condition, type Vocabulary } from './notation/condition';
import { compileExpression, type Expression, type Variable } from './notation/expression';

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

export interface Step extends Omit<StepDeclaration, 'cases' | 'onlyIf' | 'source'> {
  section: string;
  variable: Variable;
  onlyIf: Condition | undefined;
  cases: Case[];
}

export interface Check {
  key: string;
  label: string;
  cases: Case[];
}

export interface CalcType extends Pick<
  TypeDeclaration,
  'type' | 'version' | 'discipline' | 'summary' | 'design'
> {
  scope: CalcScope;
  /** Holding their defaults. */
  inputs: CalcInput[];
  candidates: Map<string, InputDeclaration['candidates']>;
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
  const { type, version, discipline, summary, design, refuse = [] } = declaration;
  const { name, standard, assumptions, notChecked } = declaration;
  const inputs: CalcInput[] = [];
  const steps: Step[] = [];
  const candidates: CalcType['candidates'] = new Map();
  const variables = new Map<string, Variable>();
  const words = { inputs, variables };

  function introduce(symbol: string, variable: Variable) {
    if (variables.has(symbol)) throw new Error(`${type} gives the symbol ${symbol} twice`);
    variables.set(symbol, variable);
  }

  for (const [group, members] of Object.entries(declaration.inputs)) {
    for (const [key, { candidates: offered, ...input }] of Object.entries(members)) {
      const { symbol, unit } = input;
      if (symbol) introduce(symbol, { slot: inputs.length, unit, given: true });
      inputs.push({ key, ...input, group, design: design.includes(key) });
      candidates.set(key, offered);
    }
  }

  for (const [section, members] of Object.entries(declaration.steps)) {
    for (const step of members) {
      const { key, label, symbol, unit, between, roundUp } = step;
      const variable = { slot: inputs.length + steps.length, unit, given: false };
      const onlyIf = step.onlyIf ? compileCondition(step.onlyIf, words) : undefined;
      // Only a step that is searched for may mention itself.
      if (between) introduce(symbol, variable);
      const cases = compileCases(step, words);
      if (!between) introduce(symbol, variable);
      steps.push({ key, label, symbol, unit, between, roundUp, section, variable, onlyIf, cases });
    }
  }

  return {
    type,
    version,
    discipline,
    summary,
    design,
    scope: { name, standard, assumptions, notChecked },
    inputs,
    candidates,
    refusals: refuse.map((each) => ({ ...each, when: compileCondition(each.when, words) })),
    steps,
    checks: declaration.checks.map((each) => ({ ...each, cases: compileCases(each, words) })),
  };
}
