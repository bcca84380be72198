import { summariseRows } from '@quoin/contract/calcTables';
import type { CalcInput, InputValue, RowPreset, TableRow } from '@quoin/contract/calcTypes';

export interface InputDeclaration extends Omit<CalcInput, 'key' | 'group' | 'design'> {
  /** The values that the solver may offer in place of `given`, best first. */
  candidates?: (given: InputValue) => Iterable<InputValue>;
}

type Range = readonly [min: number, max: number];

/** What can be built: multiples of a step, or the sizes that are made. */
type Buildable = { step: number } | { sizes: readonly number[] };

/** Multiples of `step`. A wide range takes larger round steps, each within 1% of the value. */
function multiples([min, max]: Range, step: number) {
  const values: number[] = [];
  let stride = 1;
  for (
    let count = Math.min(0, Math.ceil(min / step));
    count * step <= max + step / 1e6;
    count += stride
  ) {
    const value = Number((count * step).toPrecision(12));
    if (value >= min) values.push(value);
    const wider = stride * (String(stride).startsWith('1') ? 5 : 2);
    if (count >= 100 * wider) stride = wider;
  }
  return values;
}

/** Walks outwards from `given`. Of two equally near, the smaller comes first. */
function* nearestFirst(ascending: readonly number[], given: number) {
  let below = ascending.filter((value) => value <= given).length - 1;
  let above = below + 1;
  while (below >= 0 || above < ascending.length) {
    const lower = ascending[below] ?? -Infinity;
    const upper = ascending[above] ?? Infinity;
    const takeLower = given - lower <= upper - given;
    if (takeLower) below -= 1;
    else above += 1;
    yield takeLower ? lower : upper;
  }
}

/** A number, with its default. */
export function quantity(
  label: string,
  symbol: string,
  value: number,
  unit: string,
  rule: Buildable & { range: Range; whole?: boolean; help?: string },
): InputDeclaration {
  const { range, whole, help } = rule;
  const [min, max] = range;
  const buildable =
    'sizes' in rule
      ? rule.sizes.filter((size) => size >= min && size <= max)
      : multiples(range, rule.step);

  function* candidates(given: InputValue) {
    // Any dimension can be set out, but a bar or a cable comes only in its sizes.
    if ('step' in rule) yield given;
    yield* nearestFirst(buildable, Number(given));
  }
  return { label, symbol, value, unit, min, max, whole, help, candidates };
}

/** One of several options, with its default. List them in order: neighbours are tried first. */
export function choice(
  label: string,
  value: string,
  optionLabels: Record<string, string>,
  help?: string,
): InputDeclaration {
  const options = Object.keys(optionLabels);
  const candidates = (given: InputValue) =>
    Array.from(
      nearestFirst([...options.keys()], options.indexOf(String(given))),
      (index) => options[index]!,
    );
  return { label, value, unit: '', options, optionLabels, help, candidates };
}

/** Options that are shown by their own names. */
export function named(options: readonly string[]) {
  return Object.fromEntries(options.map((option) => [option, option]));
}

export const YES_OR_NO = { yes: 'Yes', no: 'No' };

export function text(label: string): InputDeclaration {
  return { label, value: '', unit: '' };
}

interface TableRule {
  rowName: string;
  /** How many rows it may have. */
  range: Range;
  columns: [key: string, column: InputDeclaration][];
  /** Its default. */
  rows?: TableRow[];
  presets?: RowPreset[];
  help?: string;
}

export function table(label: string, rule: TableRule): InputDeclaration {
  const {
    rowName,
    range: [minRows, maxRows],
    rows = [],
    presets,
    help,
  } = rule;
  const columns = rule.columns.map(([key, { candidates: _, ...column }]) => ({ key, ...column }));
  const definition = { rowName, columns, minRows, maxRows, presets };
  return { label, value: summariseRows(definition, rows), unit: '', help, table: definition, rows };
}

/** An input whose starting value follows the project's national choices. */
export function national(
  input: InputDeclaration,
  recommended: InputValue,
  UK: InputValue,
): InputDeclaration {
  return { ...input, national: { recommended, UK } };
}

/** An input or column that counts only while the choice `key` is `option`. */
export function shownIf(key: string, option: string, input: InputDeclaration): InputDeclaration {
  return { ...input, shownIf: { key, is: [option] } };
}

/** The same for several inputs. */
export function allShownIf(key: string, option: string, inputs: Record<string, InputDeclaration>) {
  return Object.fromEntries(
    Object.entries(inputs).map(([name, input]) => [name, shownIf(key, option, input)]),
  );
}
