import { passes } from '@quoin/contract/calcChecks';
import type { InputValue, InputValues, Remedy, Solution } from '@quoin/contract/calcTypes';
import { outcomeOn } from './calculate';
import { evaluate, refuse, RefusedInputs } from './evaluate';
import { type CalcType, type Check, Sheet, slotsUsedBy, type Step } from './sheet';
import type { Work } from './work';

/** Two inputs together are each tried at this many of their nearest values. */
const PAIR_REACH = 50;

/** Pairs of places in two lists, the nearest to the start of both first. */
const PAIR_ORDER = Array.from({ length: PAIR_REACH ** 2 }, (_, index) => ({
  first: Math.floor(index / PAIR_REACH),
  second: index % PAIR_REACH,
})).sort((a, b) => a.first ** 2 + a.second ** 2 - (b.first ** 2 + b.second ** 2));

const TRIES_BETWEEN_PAUSES = 32;

/**
 * What must be worked again when the inputs at `slots` change. Each check comes as soon as its steps
 * allow, so that a candidate that fails a cheap check is spared the dear ones.
 */
function planFor(type: CalcType, slots: number[]) {
  const changing = new Set(slots);
  const changes = (each: Step | Check) => slotsUsedBy(each).some((slot) => changing.has(slot));
  for (const step of type.steps) if (step.find || changes(step)) changing.add(step.variable.slot);

  const rest = type.steps.filter(({ variable }) => changing.has(variable.slot));
  const stages = type.checks
    .filter(changes)
    .map((check) => ({ check, needs: Math.max(...slotsUsedBy(check)) }))
    .sort((a, b) => a.needs - b.needs)
    .map(({ check, needs }) => {
      const due = rest.filter(({ variable }) => variable.slot <= needs);
      return { check, steps: rest.splice(0, due.length) };
    });
  return { stages, rest, fixedChecks: type.checks.filter((check) => !changes(check)) };
}

/**
 * The first of `candidates`, each a value for every one of `keys`, at which all checks pass. Passing
 * is not monotonic, since more steel can fail, so each is worked in turn, never bisected.
 */
function* firstThatPasses(
  type: CalcType,
  inputs: InputValues,
  keys: string[],
  candidates: Iterable<InputValue[]>,
): Work<Remedy | undefined> {
  const slots = keys.map((key) => type.inputs.findIndex((input) => input.key === key));
  const sheet = new Sheet(type, inputs);
  const given = { ...sheet.inputs };
  refuse(type.misfits?.(sheet));
  yield* sheet.work(type.steps);
  const beyondReach = type.refusals.filter(({ fields }) => !keys.some((k) => fields.includes(k)));
  refuse(sheet.impossibilities(beyondReach));

  const { stages, rest, fixedChecks } = planFor(type, slots);
  if (!fixedChecks.every((check) => passes(sheet.utilisation(check)))) return undefined;

  function* isSound(): Work<boolean> {
    if (type.misfits?.(sheet)) return false;
    for (const { steps, check } of stages) {
      if (steps.length > 0) yield* sheet.work(steps);
      if (!passes(sheet.utilisation(check))) return false;
    }
    yield* sheet.work(rest);
    return !type.refusals.some(({ when }) => when.holds(sheet.values));
  }

  let tries = 0;
  for (const values of candidates) {
    slots.forEach((slot, index) => sheet.change(slot, values[index]!));
    if (yield* isSound()) {
      return {
        changes: keys.map((key, at) => ({ key, from: given[key] as InputValue, to: values[at]! })),
        ...outcomeOn(yield* evaluate(type, sheet.inputs)),
      };
    }
    if (++tries % TRIES_BETWEEN_PAUSES === 0) yield;
  }
  return undefined;
}

function candidatesFor(type: CalcType, inputs: InputValues, key: string) {
  const input = type.inputs.find((each) => each.key === key);
  const candidates = type.candidates.get(key);
  if (input && candidates) return [...candidates((inputs[key] ?? input.value) as InputValue)];
  const keys = [...type.candidates.keys()].join(', ');
  throw new RefusedInputs({ vary: `vary must be one of this calculation's inputs: ${keys}.` });
}

function varyOne(type: CalcType, inputs: InputValues, key: string) {
  const candidates = candidatesFor(type, inputs, key).map((value) => [value]);
  return firstThatPasses(type, inputs, [key], candidates);
}

/** Undefined too where one of the two would do alone, since that is the simpler remedy. */
function* varyTwo(type: CalcType, inputs: InputValues, keys: [string, string]) {
  const firsts = candidatesFor(type, inputs, keys[0]);
  const seconds = candidatesFor(type, inputs, keys[1]);
  const candidates = PAIR_ORDER.filter(
    ({ first, second }) => first < firsts.length && second < seconds.length,
  ).map(({ first, second }) => [firsts[first]!, seconds[second]!]);
  const remedy = yield* firstThatPasses(type, inputs, keys, candidates);
  return remedy?.changes.every(({ from, to }) => from !== to) ? remedy : undefined;
}

/**
 * The best buildable value of the input `vary` at which every check passes. Where it has none,
 * `together` may give values for it and for an input that the type pairs with it.
 */
export function* solve(type: CalcType, inputs: InputValues, vary: string): Work<Solution> {
  const alone = yield* varyOne(type, inputs, vary);
  if (alone) return { value: alone.changes[0]!.to, results: alone.results, checks: alone.checks };

  const none = { value: null, results: [], checks: [] };
  for (const pair of type.pairs.filter((keys) => keys.includes(vary))) {
    const together = yield* varyTwo(type, inputs, pair);
    if (together) return { ...none, together };
  }
  return none;
}

/**
 * Each change of one design input that makes a failing design pass, the most usual remedy first.
 * Where there is none, each change of two. A design that passes already needs none.
 */
export function* passingChanges(type: CalcType, inputs: InputValues): Work<Remedy[]> {
  const sheet = yield* evaluate(type, inputs);
  if (type.checks.every((check) => passes(sheet.utilisation(check)))) return [];

  const remedies: (Remedy | undefined)[] = [];
  for (const key of type.design) remedies.push(yield* varyOne(type, inputs, key));
  if (!remedies.some(Boolean)) {
    for (const pair of type.pairs) remedies.push(yield* varyTwo(type, inputs, pair));
  }
  return remedies.filter((remedy) => remedy !== undefined);
}
