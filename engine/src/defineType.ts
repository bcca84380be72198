import type { CalcInput, CalcScope } from '@quoin/contract/calcTypes';
import type { InputDeclaration } from './declareInputs';
import type { CheckDeclaration, StepDeclaration } from './declareSteps';
import { compileCondition, type Vocabulary } from './notation/condition';
import { compileExpression, type Variable } from './notation/expression';
import type { CalcType, Case, Step, TypeFacts } from './sheet';

export type { CalcType };

interface TypeDeclaration extends TypeFacts, CalcScope {
  /** By group, then by key. */
  inputs: Record<string, Record<string, InputDeclaration>>;
  pairs?: CalcType['pairs'];
  /** Conditions by name, for steps to mention. */
  situations?: Record<string, string>;
  /** Inputs that are each in range but impossible together. */
  refuse?: { when: string; fields: string[]; message: string }[];
  /** By heading, in the order in which they are worked. */
  steps: Record<string, StepDeclaration[]>;
  checks: CheckDeclaration[];
}

function compileCases({ cases, source }: StepDeclaration | CheckDeclaration, words: Vocabulary) {
  return cases.map(({ formula, condition, remark }): Case => ({
    formula: compileExpression(formula, words.variables),
    condition: condition ? compileCondition(condition, words) : undefined,
    source: remark ? `${source}. ${remark}.` : source,
  }));
}

function tabulatedBy(cases: Case[]) {
  const slot = cases[0]?.condition?.slots[0];
  const isTable = cases.every(
    ({ condition }, index) => condition?.option === index && condition.slots[0] === slot,
  );
  return isTable ? slot : undefined;
}

/** Compiles a declaration. A formula that cannot be read stops the server as it starts. */
export function defineType(declaration: TypeDeclaration): CalcType {
  const { type, version, discipline, summary, design, pairs = [], refuse = [] } = declaration;
  const { member, figures, misfits, properties, situations = {} } = declaration;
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
      const { key, label, symbol, unit, source, between, roundUp, load, isAnswer, find } = step;
      const variable = { slot: inputs.length + steps.length, unit, given: false };
      const onlyIf = guardOf(step);
      // Only a step that is searched for may mention itself.
      if (between) introduce(symbol, variable);
      const cases = compileCases(step, words);
      if (!between) introduce(symbol, variable);
      // Every step has every field, since the solver is much slower on objects of mixed shapes.
      steps.push({
        key,
        label,
        symbol,
        unit,
        source,
        between,
        roundUp,
        load,
        isAnswer,
        find,
        section,
        variable,
        onlyIf,
        cases,
        tabulatedBy: tabulatedBy(cases),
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
    properties,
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
