/** A formula as it is written by hand. Text may hold subscripts: see `splitSubscripts`. */
export type Part =
  | string
  /** Side by side. Only a row that `wraps` should continue on another line. */
  | { kind: 'row'; parts: Part[]; wraps: boolean }
  /** `line` is the same with a slash, for where the bar would not fit. */
  | { kind: 'fraction'; over: Part; under: Part; line: Part }
  | { kind: 'root'; of: Part }
  /** Brackets as tall as the fraction inside them. */
  | { kind: 'brackets'; of: Part }
  | { kind: 'power'; text: string };

const SIGNS = '·/()|√^−';
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const TOKEN = new RegExp(` [+−×/] |, |(?:[^ ,${SIGNS}${SUPERSCRIPTS}]|,(?! ))+|.`, 'g');

/** Tokens, with whatever is in brackets or between bars gathered into one. */
type Token = string | { open: string; inside: Token[] };

function gather(tokens: string[], close?: string): Token[] {
  const gathered: Token[] = [];
  for (let token = tokens.shift(); token && token !== close; token = tokens.shift()) {
    const opens = token === '(' || token === '|';
    gathered.push(opens ? { open: token, inside: gather(tokens, closing(token)) } : token);
  }
  return gathered;
}

const closing = (open: string) => (open === '(' ? ')' : open);

const written = (token: Token): string =>
  typeof token === 'string'
    ? token
    : token.open + token.inside.map(written).join('') + closing(token.open);

/** Each run starts at a token that `starts` one. */
function runsOf(tokens: Token[], starts: (sign: string, run: Token[]) => boolean) {
  const runs: Token[][] = [[]];
  for (const token of tokens) {
    const run = runs[runs.length - 1]!;
    if (typeof token === 'string' && run.length > 0 && starts(token, run)) runs.push([token]);
    else run.push(token);
  }
  return runs;
}

const isSum = (token?: Token) => token === ' + ' || token === ' − ' || token === ', ';
const isTimes = (token?: Token) => token === '·' || token === ' × ';
const isOver = (token?: Token) => token === '/' || token === ' / ';

/** A bar or a root sign does the work of the brackets around all that it covers. */
function unbracketed(tokens: Token[]) {
  const [only, ...others] = tokens;
  return typeof only === 'object' && only.open === '(' && others.length === 0
    ? only.inside
    : tokens;
}

function isTall(part: Part): boolean {
  if (typeof part === 'string' || part.kind === 'power') return false;
  if (part.kind === 'row') return part.parts.some(isTall);
  return part.kind === 'fraction' || isTall(part.of);
}

function row(members: Part[], wraps = false): Part {
  const parts: Part[] = [];
  for (const part of members) {
    const last = parts[parts.length - 1];
    if (!wraps && typeof last === 'string' && typeof part === 'string')
      parts[parts.length - 1] = last + part;
    else if (part !== '') parts.push(part);
  }
  return parts.length > 1 ? { kind: 'row', parts, wraps } : (parts[0] ?? '');
}

/** Sets tokens in their order. `stacks` lets a fraction inside a bracket or root have a bar. */
function setInLine(tokens: Token[], stacks: boolean): Part {
  const within = (inside: Token[]) => (stacks ? setSum(inside) : setInLine(inside, false));
  const parts = tokens.map((token, index): Part => {
    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    if (token === '√' || token === '^') return '';
    if (before === '√') return { kind: 'root', of: within(unbracketed([token])) };
    if (before === '^')
      return {
        kind: 'power',
        text: unbracketed([token]).map(written).join('').replace(' / ', '/'),
      };
    if (typeof token === 'string') {
      const digit = SUPERSCRIPTS.indexOf(token);
      if (digit >= 0 && typeof before === 'object' && isTall(within(before.inside)))
        return { kind: 'power', text: String(digit) };
      // A line may end before a sign, but not after it.
      return token === ', ' ? token : token.replace(/ $/, '\u00a0');
    }
    const of = within(token.inside);
    if (!isTall(of) || token.open === '|')
      return row([token.open, setInLine(token.inside, false), closing(token.open)]);
    const standsAlone = [before, after].every((sign) => !sign || isTimes(sign) || isSum(sign));
    return standsAlone && typeof of === 'object' && of.kind === 'fraction'
      ? of
      : { kind: 'brackets', of };
  });
  return row(parts);
}

/** The factors of one term. Those before a division, and all that divide them, make one fraction. */
function setTerm(tokens: Token[]): Part {
  const factors = runsOf(tokens, (sign, run) => isTimes(sign) && run.some(isOver)).flatMap(
    (run) => {
      if (!run.some(isOver)) return runsOf(run, isTimes).map((factor) => setInLine(factor, true));
      const sign = isSum(run[0]) || isTimes(run[0]) || run[0] === '−' ? run.splice(0, 1) : [];
      const [over = [], ...divisors] = runsOf(run, isOver);
      const under = divisors
        .flatMap(([slash, ...divisor]) => [slash === '/' ? '·' : ' × ', ...divisor])
        .slice(1);
      const fraction = {
        over: setInLine(unbracketed(over), false),
        under: setInLine(unbracketed(under), false),
      };
      return row([
        setInLine(sign, false),
        { kind: 'fraction', ...fraction, line: setInLine(run, false) },
      ]);
    },
  );
  return row(factors, true);
}

const setSum = (tokens: Token[]) => row(runsOf(tokens, isSum).map(setTerm), true);

/** Reads a trace's formula or substitution. A fraction within a fraction keeps its slash. */
export function setFormula(text: string): Part {
  return setSum(gather(text.match(TOKEN) ?? []));
}
