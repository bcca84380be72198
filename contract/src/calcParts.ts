import { checkChanges, inputChanges, sameValue, type InputChange } from './calcChanges';
import { inputValues } from './calcInputs';
import { linkKey, sameFigure, type CalcLink } from './calcLinks';
import { fieldsOf } from './calcTables';
import type { CalcInput, InputValue, InputValues, TableRow } from './calcTypes';
import { summariseCheck, type CalcRevision, type ChangesSince } from './calculations';

/** All that a person sets in a calculation. */
export interface CalcState {
  values: InputValues;
  links: CalcLink[];
}

interface LinkedInputs {
  inputs: CalcInput[];
  links: CalcLink[];
}

export function stateOf({ inputs, links }: LinkedInputs): CalcState {
  return { values: inputValues(inputs), links };
}

/** What two people can change without meeting: a plain input or a table's row, with its links. */
export interface CalcPart {
  value: InputValue | TableRow;
  links: CalcLink[];
}

/** By an input's key, or by `loads.<row id>`. */
export function partsOf({ values, links }: CalcState) {
  const entry = (key: string, value: CalcPart['value']): [string, CalcPart] => [
    key,
    { value, links: links.filter(({ input }) => `${input}.`.startsWith(`${key}.`)) },
  ];
  return new Map(
    Object.entries(values).flatMap(([key, value]) =>
      Array.isArray(value)
        ? value.map((row) => entry(`${key}.${row.id}`, row))
        : [entry(key, value)],
    ),
  );
}

/** Puts parts together again. `like` names the tables, since an empty one has no part. */
export function stateFrom(parts: Iterable<[string, CalcPart]>, like: InputValues): CalcState {
  const tables = Object.keys(like).filter((key) => Array.isArray(like[key]));
  const rows: Record<string, TableRow[]> = Object.fromEntries(tables.map((key) => [key, []]));
  const plain: InputValues = {};
  const links: CalcLink[] = [];
  for (const [key, part] of parts) {
    if (typeof part.value === 'object') (rows[key.split('.')[0]!] ??= []).push(part.value);
    else plain[key] = part.value;
    links.push(...part.links);
  }
  return { values: { ...plain, ...rows }, links };
}

/** The same results at the same figures, in any order and from whichever revisions. */
export function sameLinks(a: readonly CalcLink[], b: readonly CalcLink[]) {
  const isInB = (link: CalcLink) =>
    b.some((other) => linkKey(other) === linkKey(link) && sameFigure(other.value, link.value));
  return a.length === b.length && a.every(isInB);
}

export function samePart(a: CalcPart | undefined, b: CalcPart | undefined) {
  if (!a || !b) return a === b;
  const whole = ({ value }: CalcPart) => (typeof value === 'object' ? [value] : value);
  return sameValue(whole(a), whole(b)) && sameLinks(a.links, b.links);
}

/** The keys of the parts that came, went or changed. */
export function changedParts(before: CalcState, after: CalcState) {
  const [was, is] = [partsOf(before), partsOf(after)];
  const keys = new Set([...is.keys(), ...was.keys()]);
  return [...keys].filter((key) => !samePart(was.get(key), is.get(key)));
}

/** The values that differ, and then each input that has been linked, unlinked or linked elsewhere. */
export function changesWithLinks(before: LinkedInputs, after: LinkedInputs): InputChange[] {
  const relinked = fieldsOf(after.inputs).flatMap(({ key, label, group }) => {
    const own = ({ links }: LinkedInputs) => links.filter(({ input }) => input === key);
    const keys = (side: LinkedInputs) => own(side).map(linkKey).sort().join();
    if (keys(before) === keys(after)) return [];

    const titles = (side: LinkedInputs) =>
      own(side)
        .map(({ title }) => title)
        .join(' + ') || 'None';
    const input = {
      key: `${key} link`,
      label: `${label}: Link`,
      value: titles(after),
      unit: '',
      group,
    };
    return { input, from: titles(before), to: titles(after) };
  });
  return [...inputChanges(before.inputs, after.inputs), ...relinked];
}

type Compared = Pick<CalcRevision, 'inputs' | 'links' | 'checks'>;

export function changesSince(before: Compared & { number: number }, after: Compared): ChangesSince {
  return {
    number: before.number,
    inputs: changesWithLinks(before, after),
    checks: checkChanges(before.checks, after.checks).map(({ from, to }) => ({
      from: summariseCheck(from),
      to: summariseCheck(to),
    })),
  };
}
