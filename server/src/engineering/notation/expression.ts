import { SUBSCRIPT } from '@quoin/contract/calcTrace';

/** The value of every input and step of one calculation, each at its own slot. */
export type Values = number[];

export interface Variable {
  slot: number;
  unit: string;
  /** An input, which is never rounded. */
  given: boolean;
}

export type Variables = ReadonlyMap<string, Variable>;

type Evaluate = (values: Values) => number;

/** One text gives both the number and the printed line, so the two cannot disagree. */
export interface Expression {
  text: string;
  uses: Variable[];
  evaluate: Evaluate;
  /** The text with each symbol replaced by its figure. */
  substitute: (figureOf: (variable: Variable) => string) => string;
}

export const DEGREE = Math.PI / 180;

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const TOKEN = new RegExp(`log₁₀|\\p{L}+′?(?:${SUBSCRIPT.source})?|\\d+(?:\\.\\d+)?|.`, 'gu');
const SPELT_OUT: Record<string, string> = { '·': ' × ', '/': ' / ' };

const FUNCTIONS = new Map([
  ['exp', Math.exp],
  ['ln', Math.log],
  ['log₁₀', Math.log10],
  ['sin', Math.sin],
  ['cos', Math.cos],
  ['tan', Math.tan],
  ['atan', Math.atan],
]);

const OPERATORS = {
  '+': (a, b) => (values) => a(values) + b(values),
  '−': (a, b) => (values) => a(values) - b(values),
  '·': (a, b) => (values) => a(values) * b(values),
  '/': (a, b) => (values) => a(values) / b(values),
  '^': (a, b) => (values) => a(values) ** b(values),
  min: (a, b) => (values) => Math.min(a(values), b(values)),
  max: (a, b) => (values) => Math.max(a(values), b(values)),
} satisfies Record<string, (a: Evaluate, b: Evaluate) => Evaluate>;

function constant(value: number): Evaluate {
  return () => value;
}

function applied(operation: (value: number) => number, operand: Evaluate): Evaluate {
  return (values) => operation(operand(values));
}

function read({ slot, unit }: Variable): Evaluate {
  const scale = unit === '°' ? DEGREE : 1;
  return (values) => values[slot]! * scale;
}

function parse(text: string, tokens: string[], variables: Variables) {
  let position = 0;

  function fail(): never {
    throw new Error(`Cannot read "${tokens[position] ?? 'the end'}" in the formula ${text}`);
  }

  function take<Token extends string>(...wanted: Token[]) {
    const token = wanted.find((candidate) => candidate === tokens[position]);
    if (token) position += 1;
    return token;
  }

  function closedBy(token: string, inner: Evaluate) {
    return take(token) ? inner : fail();
  }

  function chain(operand: () => Evaluate, ...signs: (keyof typeof OPERATORS)[]) {
    let left = operand();
    for (let sign = take(...signs); sign; sign = take(...signs)) {
      left = OPERATORS[sign](left, operand());
    }
    return left;
  }

  const sum = () => chain(product, '+', '−');
  const product = () => chain(power, '·', '/');

  function power(): Evaluate {
    if (take('−')) return OPERATORS['−'](constant(0), power());
    const base = atom();
    if (take('^')) return OPERATORS['^'](base, atom());
    const raised = take(...SUPERSCRIPTS);
    return raised ? OPERATORS['^'](base, constant(SUPERSCRIPTS.indexOf(raised))) : base;
  }

  function atom(): Evaluate {
    if (take('(')) return closedBy(')', sum());
    if (take('|')) return applied(Math.abs, closedBy('|', sum()));
    if (take('√')) return applied(Math.sqrt, atom());
    if (take('π')) return constant(Math.PI);

    const extreme = take('min', 'max');
    if (extreme) {
      const operands = take('(') ? [sum()] : fail();
      while (take(',')) operands.push(sum());
      return closedBy(')', operands.reduce(OPERATORS[extreme]));
    }

    const token = tokens[position] ?? fail();
    const variable = variables.get(token);
    const operation = FUNCTIONS.get(token);
    if (!variable && !operation && !/^\d/.test(token)) fail();
    position += 1;
    if (variable) return read(variable);
    if (operation) return applied(operation, atom());
    return constant(Number(token) * (take('°') ? DEGREE : 1));
  }

  const evaluate = sum();
  return position === tokens.length ? evaluate : fail();
}

function operandText(figure: string, { unit }: Variable) {
  const text = unit === '°' ? `${figure}°` : figure;
  return text.startsWith('-') ? `(−${text.slice(1)})` : text;
}

/** Reads arithmetic as a standard prints it: `0.035·k^1.5·√f_ck`, `w_Ed·L²/8`, `tan(45° + φ/2)`. */
export function compileExpression(text: string, variables: Variables): Expression {
  const tokens = text.match(TOKEN) ?? [];
  const parts = tokens.map((token) => variables.get(token) ?? SPELT_OUT[token] ?? token);
  const significant = tokens.filter((token) => token !== ' ');
  return {
    text,
    uses: [...new Set(parts.filter((part) => typeof part !== 'string'))],
    evaluate: parse(text, significant, variables),
    substitute: (figureOf) =>
      parts
        .map((part) => (typeof part === 'string' ? part : operandText(figureOf(part), part)))
        .join(''),
  };
}
