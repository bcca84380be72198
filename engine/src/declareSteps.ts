/**
 * Steps are written in the notation that the report prints, one case a line:
 *
 *     symbol = formula   if condition   ; remark
 *
 * The first case whose condition holds is used. A step with no such case is left out.
 */

interface CaseDeclaration {
  formula: string;
  condition?: string;
  remark?: string;
}

interface StepOptions {
  /** For a formula that mentions its own symbol: where to search for the value that fits. */
  between?: readonly [number, number];
  /** Shows the value rounded up, to this many decimals. */
  roundUp?: number;
}

export interface StepDeclaration extends StepOptions {
  /** Only a result has one. */
  key?: string;
  label: string;
  symbol: string;
  unit: string;
  source: string;
  cases: CaseDeclaration[];
  onlyIf?: string;
}

export interface CheckDeclaration {
  key: string;
  label: string;
  source: string;
  cases: CaseDeclaration[];
}

type Template = [text: TemplateStringsArray, ...insertions: (string | number)[]];

const CASE = /^(?:(\S+) = )?(.+?)(?: +if (.+?))?(?: *; (.+))?$/;

function readCases(...template: Template) {
  const text = String.raw(...template).trim();
  // A condition or a remark may continue on the next line.
  const lines = text.replace(/\n\s*(?=;|if )/g, ' ').split(/\s*\n\s*/);
  const cases = lines.map((line) => {
    const [, symbol = '', formula = '', condition, remark] = CASE.exec(line) ?? [];
    return { symbol, formula, condition, remark };
  });
  const [symbol = '', ...others] = new Set(cases.map((each) => each.symbol));
  if (others.length > 0) throw new Error(`One step gives several symbols: ${text}`);
  return { symbol, cases };
}

/** An intermediate value. It appears in the trace, ahead of the next result. */
export function step(label: string, unit: string, source: string, options?: StepOptions) {
  return (...template: Template): StepDeclaration => ({
    label,
    unit,
    source,
    ...options,
    ...readCases(...template),
  });
}

/** A step that is reported under a key. */
export function result(key: string, ...description: Parameters<typeof step>) {
  return (...template: Template): StepDeclaration => ({
    key,
    ...step(...description)(...template),
  });
}

/** A utilisation. Its cases have no symbol. */
export function check(key: string, label: string, source: string) {
  return (...template: Template): CheckDeclaration => {
    return { key, label, source, cases: readCases(...template).cases };
  };
}

/** The cases of a table that has one row for each option of the input `key`. */
export function tabulated<Column extends string>(
  symbol: Column,
  key: string,
  rows: Record<string, Record<NoInfer<Column>, number>>,
) {
  return Object.entries(rows)
    .map(([option, row]) => `${symbol} = ${row[symbol]} if ${key} is ${option}`)
    .join('\n');
}

/** Steps that are left out together unless `condition` holds. */
export function onlyIf(condition: string, steps: StepDeclaration[]) {
  return steps.map((each): StepDeclaration => ({ ...each, onlyIf: condition }));
}

/** Holds each utilisation to 99, for types whose resistance can dwindle to nothing. */
export function cappedAt99(checks: CheckDeclaration[]) {
  return checks.map((each): CheckDeclaration => {
    const cases = each.cases.flatMap((usual) => {
      if (usual.condition) return [usual];
      const condition = `${usual.formula} > 99`;
      return [{ formula: '99', condition, remark: 'Utilisation is capped at 99' }, usual];
    });
    return { ...each, cases };
  });
}

/** Cites an equation as `EN 1990 (6.10)`, and a clause as `EN 1990 §6.4`. */
export function clausesOf(standard: string) {
  return (clause: string) => `${standard} ${clause.replace(/(?<=^|, )(?=\d)/g, '§')}`;
}
