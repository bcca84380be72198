/**
 * Steps are written in the notation that the report prints, one case a line:
 *
 *     symbol = formula   if condition   ; remark
 *
 * The first case whose condition holds is used. A step with no such case is left out.
 */

import type { CheckKind } from '@quoin/contract/calcTypes';
import { asGiven } from '@quoin/contract/calcDigits';
import type { InputDeclaration } from './declareInputs';
import { compileExpression } from './notation/expression';
import type { Analysis, StepOptions } from './sheet';

interface CaseDeclaration {
  formula: string;
  condition?: string;
  remark?: string;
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
  kind: CheckKind;
  onlyIf?: string;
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

/** What an analysis found for one step, with the governing case in a checker's words. */
export type Reading = { value: number; says: () => string } | undefined;

/** A step's `find`: reads the outcome of an analysis, and names the method in the trace. */
export function foundBy<Result>(
  method: string,
  analysis: Analysis<Result>,
  read: (result: Result) => Reading,
): StepDeclaration['find'] {
  return function* find(sheet) {
    const reading = read(yield* sheet.run(analysis));
    if (!reading) return undefined;
    const derive = () => ({ formula: method, substitution: reading.says(), numerical: true });
    return { value: reading.value, derive };
  };
}

/** A step that has no formula, and is always found. */
export function found(
  label: string,
  symbol: string,
  unit: string,
  source: string,
  find: StepDeclaration['find'],
): StepDeclaration {
  return { label, symbol, unit, source, cases: [], find };
}

/** The sum of `term` over the rows of the table `key`. The term is written in its columns' symbols. */
export function summedOver(
  key: string,
  { table }: InputDeclaration,
  term: string,
): StepDeclaration['find'] {
  const columns = table!.columns.filter(({ symbol }) => symbol);
  const variables = columns.map(
    ({ symbol, unit }, slot) => [symbol!, { slot, unit, given: true }] as const,
  );
  const expression = compileExpression(term, new Map(variables));
  return function* find(sheet) {
    const rows = sheet.rows(key).map((row) => columns.map((column) => Number(row[column.key])));
    return {
      value: rows.reduce((sum, cells) => sum + expression.evaluate(cells), 0),
      derive: () => ({
        formula: `Σ(${term})`,
        substitution: rows
          .map((cells) => expression.substitute(({ slot }) => asGiven(cells[slot]!)))
          .join(' + '),
      }),
    };
  };
}

function checkOfKind(kind: CheckKind) {
  return (key: string, label: string, source: string) =>
    (...template: Template): CheckDeclaration => {
      return { key, label, kind, source, cases: readCases(...template).cases };
    };
}

/** A utilisation in strength or stability. Its cases have no symbol. */
export const check = checkOfKind('strength');
/** A limit in use, such as on deflection. */
export const serviceCheck = checkOfKind('service');
/** A rule of proportion or layout. It is the headline only when it fails. */
export const detailingCheck = checkOfKind('detailing');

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

/** Steps or checks that are left out together unless `condition` holds. */
export function onlyIf<Part extends { onlyIf?: string }>(condition: string, parts: Part[]) {
  return parts.map((each): Part => ({
    ...each,
    onlyIf: each.onlyIf ? `${condition} and ${each.onlyIf}` : condition,
  }));
}

/** The cases of `demand/resistance`, where no resistance fails even under no load. */
export function against(demand: string, resistance: string) {
  return `99 if ${resistance} ≤ 0 ; There is no resistance\n${demand}/${resistance}`;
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
