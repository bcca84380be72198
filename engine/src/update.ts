import { inputChanges } from '@quoin/contract/calcChanges';
import { inputValues, withValues } from '@quoin/contract/calcInputs';
import { applyLinks, linkTo, type CalcLink } from '@quoin/contract/calcLinks';
import { summariseCheck, type CalcRevision, type Update } from '@quoin/contract/calculations';
import { levelsOf, sourceIds } from '@quoin/contract/loadPath';
import { calculating, type Calculated } from './calculate';
import { refuse, RefusedInputs } from './evaluate';
import { calcType } from './library';
import type { Work } from './work';

/** A calculation at its current revision. */
export interface PathMember extends Pick<
  CalcRevision,
  'number' | 'inputs' | 'links' | 'results' | 'checks'
> {
  id: string;
  title: string;
  type: string;
}

export type Reworked = Calculated & Pick<PathMember, 'links'>;

type Members = Map<string, PathMember>;

function redraw({ input, calculationId, resultKey, label }: CalcLink, members: Members) {
  const { title, number, results } = members.get(calculationId)!;
  const result = results.find(({ key }) => key === resultKey);
  if (result) return linkTo(input, { calculationId, title, revision: number }, result);
  throw new RefusedInputs({ [input]: `${title} no longer gives “${label}”.` });
}

function* rework(member: PathMember, members: Members): Work<Reworked> {
  try {
    const type = calcType(member.type);
    const links = member.links.map((link) => redraw(link, members));
    const inputs = withValues(type.inputs, inputValues(member.inputs));
    const { values, problems } = applyLinks(inputs, links);
    refuse(problems);
    return { ...(yield* calculating(type, values)), links };
  } catch (error) {
    if (!(error instanceof RefusedInputs)) throw error;
    throw new RefusedInputs({ [member.id]: `${member.title} cannot be updated. ${error.message}` });
  }
}

/**
 * Works those that are out of date again, top down, each on the new results of those above it.
 * `members` holds them and their sources. One that cannot be worked is refused at its id.
 */
export function* workUpdate(
  members: readonly PathMember[],
  outOfDate: ReadonlySet<string>,
): Work<{ update: Update; reworked: Map<string, Reworked> }> {
  const saved: Members = new Map(members.map((member) => [member.id, member]));
  const latest = new Map(saved);
  const update: Update = { items: [], basis: {} };
  const reworked = new Map<string, Reworked>();

  for (const before of levelsOf(members.filter(({ id }) => outOfDate.has(id))).flat()) {
    const after = yield* rework(before, latest);
    const number = before.number + 1;
    reworked.set(before.id, after);
    latest.set(before.id, { ...before, ...after, number });
    for (const id of [before.id, ...sourceIds(before)]) update.basis[id] = saved.get(id)!.number;
    update.items.push({
      calculationId: before.id,
      title: before.title,
      number,
      changes: inputChanges(before.inputs, after.inputs),
      checksBefore: before.checks.map(summariseCheck),
      checks: after.checks.map(summariseCheck),
    });
    yield;
  }
  return { update, reworked };
}
