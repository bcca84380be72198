import { describeValue } from '@quoin/contract/calcInputs';
import type { CalcInput } from '@quoin/contract/calcTypes';
import { compileExpression, type Values, type Variables } from './expression';
import { figuresFor } from './substitution';

/** What a formula may mention. An input's slot is its index; an option is held as its index. */
export interface Vocabulary {
  inputs: readonly CalcInput[];
  variables: Variables;
  /** Conditions that go by a name, which is also how they are printed. */
  situations: Record<string, string>;
}

export interface Condition {
  slots: number[];
  /** Where it asks only whether one input has one option: that option's index. */
  option?: number;
  holds: (values: Values) => boolean;
  explain: (values: Values) => string;
}

/** Sides that differ only by floating-point noise are equal, so that a limit itself is inside. */
const noise = (limit: number) => 1e-12 * Math.abs(limit);

const COMPARISONS: Record<string, (a: number, b: number) => boolean> = {
  '≤': (a, b) => a - b <= noise(b),
  '>': (a, b) => a - b > noise(b),
  '≥': (a, b) => b - a <= noise(b),
  '<': (a, b) => b - a > noise(b),
};

function compileComparison(text: string, { variables }: Vocabulary): Condition {
  const [, leftText = '', sign = '', rightText = ''] = /^(.+) ([≤>≥<]) (.+)$/.exec(text) ?? [];
  const compare = COMPARISONS[sign];
  if (!compare) throw new Error(`Cannot read the condition ${text}`);
  const left = compileExpression(leftText, variables);
  const right = compileExpression(rightText, variables);
  const uses = [...left.uses, ...right.uses];
  const holds = (values: Values) => compare(left.evaluate(values), right.evaluate(values));
  return {
    slots: uses.map(({ slot }) => slot),
    holds,
    explain(values) {
      const figureOf = figuresFor(uses, values, holds);
      return `${text} (${left.substitute(figureOf)} ${sign} ${right.substitute(figureOf)})`;
    },
  };
}

function compileOptionTest(text: string, { inputs }: Vocabulary): Condition {
  const [key, names = ''] = text.split(' is ');
  const slot = inputs.findIndex((candidate) => candidate.key === key);
  const input = inputs[slot];
  if (input?.table && names === 'empty') {
    return {
      slots: [slot],
      holds: (values) => values[slot] === 0,
      explain: () => `${input.label}: None`,
    };
  }
  const options = input?.options ?? [];
  const accepted = names.split(' or ').map((name) => options.indexOf(name));
  if (!input || accepted.includes(-1)) throw new Error(`Cannot read the condition ${text}`);
  return {
    slots: [slot],
    holds: (values) => accepted.includes(values[slot]!),
    option: accepted.length === 1 ? accepted[0] : undefined,
    explain: (values) => `${input.label}: ${describeValue(input, options[values[slot]!])}`,
  };
}

function compileTest(text: string, vocabulary: Vocabulary): Condition {
  const name = text.replace(/^not /, '');
  const situation = vocabulary.situations[name];
  if (!situation)
    return (text.includes(' is ') ? compileOptionTest : compileComparison)(text, vocabulary);
  const { slots, holds } = compileCondition(situation, vocabulary);
  return { slots, holds: name === text ? holds : (values) => !holds(values), explain: () => text };
}

/**
 * Reads `f_ck ≤ 50`, `serviceClass is 1 or 2`, `loads is empty`, a situation's name with or without
 * `not`, or several such tests joined by `and`.
 */
export function compileCondition(text: string, vocabulary: Vocabulary): Condition {
  return text
    .split(' and ')
    .map((test) => compileTest(test, vocabulary))
    .reduce((first, second) => ({
      slots: [...first.slots, ...second.slots],
      holds: (values) => first.holds(values) && second.holds(values),
      explain: (values) => `${first.explain(values)}; ${second.explain(values)}`,
    }));
}
