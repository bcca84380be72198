import { SUBSCRIPT } from '@quoin/contract/calcTrace';

/** The value of every input and step of one calculation, each at its own slot. */
export type Values = number[];

export interface Variable {
  slot: number;
  unit: string;
  /** An input, which is printed as it was typed. */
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
const TOKEN = new RegExp(`log₁₀|[A-Za-zΑ-ω]+′?(?:${SUBSCRIPT.source})?|\\d+(?:\\.\\d+)?|.`, 'g');
const SPELT_OUT: Record<string, string> = { '·': ' × ', '/': ' / ' };

const FUNCTIONS = new Map([
  ['√', 'sqrt'],
  ['ln', 'log'],
  ['log₁₀', 'log10'],
  ...['exp', 'sin', 'cos', 'tan', 'atan'].map((name) => [name, name] as const),
]);

const OPERATORS = { '+': '+', '−': '-', '·': '*', '/': '/' };

/** The same arithmetic in JavaScript. Only digits pass through: all else is looked up or refused. */
function translate(text: string, tokens: string[], variables: Variables) {
  let position = 0;

  function fail(): never {
    throw new Error(`Cannot read "${tokens[position] ?? 'the end'}" in the formula ${text}`);
  }

  function take<Token extends string>(...wanted: Token[]) {
    const token = wanted.find((candidate) => candidate === tokens[position]);
    if (token) position += 1;
    return token;
  }

  function closedBy(token: string, inner: string) {
    return take(token) ? `(${inner})` : fail();
  }

  function chain(operand: () => string, ...signs: (keyof typeof OPERATORS)[]) {
    let code = operand();
    for (let sign = take(...signs); sign; sign = take(...signs)) {
      code += ` ${OPERATORS[sign]} ${operand()}`;
    }
    return code;
  }

  const sum = () => chain(product, '+', '−');
  const product = () => chain(power, '·', '/');

  function power(): string {
    if (take('−')) return `(0 - ${power()})`;
    const base = atom();
    if (take('^')) return `${base} ** ${atom()}`;
    const raised = take(...SUPERSCRIPTS);
    return raised ? `${base} ** ${SUPERSCRIPTS.indexOf(raised)}` : base;
  }

  function atom(): string {
    if (take('(')) return closedBy(')', sum());
    if (take('|')) return `Math.abs${closedBy('|', sum())}`;
    if (take('π')) return 'Math.PI';

    const extreme = take('min', 'max');
    if (extreme) {
      const operands = take('(') ? [sum()] : fail();
      while (take(',')) operands.push(sum());
      return `Math.${extreme}${closedBy(')', operands.join(', '))}`;
    }

    const token = tokens[position] ?? fail();
    const variable = variables.get(token);
    const name = FUNCTIONS.get(token);
    if (!variable && !name && !/^\d/.test(token)) fail();
    position += 1;
    if (name) return `Math.${name}(${atom()})`;
    const value = variable ? `values[${variable.slot}]` : token;
    return variable?.unit === '°' || take('°') ? `(${value} * ${DEGREE})` : value;
  }

  const code = sum();
  return position === tokens.length ? code : fail();
}

function operandText(figure: string, { unit }: Variable) {
  const text = unit === '°' ? `${figure}°` : figure;
  return text.startsWith('-') ? `(−${text.slice(1)})` : text;
}

/** Reads arithmetic as a standard prints it: `0.035·k^1.5·√f_ck`, `w_Ed·L²/8`, `tan(45° + φ/2)`. */
export function compileExpression(text: string, variables: Variables): Expression {
  const constant = Number(text);
  if (/^\d+(\.\d+)?$/.test(text))
    return { text, uses: [], evaluate: () => constant, substitute: () => text };

  const tokens = text.match(TOKEN) ?? [];
  const parts = tokens.map((token) => variables.get(token) ?? SPELT_OUT[token] ?? token);
  const significant = tokens.filter((token) => token !== ' ');
  const code = translate(text, significant, variables);
  const expression: Expression = {
    text,
    uses: [...new Set(parts.filter((part) => typeof part !== 'string'))],
    // The solver works a formula thousands of times, and a tree of closures takes twice as long.
    // Formulas come only from the types' own files, never from a request. Each is compiled when it
    // is first worked, since a phone needs few of them.
    evaluate(values) {
      expression.evaluate = new Function('values', `return ${code}`) as Evaluate;
      return expression.evaluate(values);
    },
    substitute: (figureOf) =>
      parts
        .map((part) => (typeof part === 'string' ? part : operandText(figureOf(part), part)))
        .join(''),
  };
  return expression;
}
