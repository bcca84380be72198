import { withValues } from '@quoin/contract/calcInputs';
import type { CalcRevision, CalculationType, InputValues } from '@quoin/contract/calculations';
import { sourceIds } from '@quoin/contract/loadPath';
import { previewOf } from '@quoin/engine/calculate';
import type { CalcType } from '@quoin/engine/defineType';
import { resolveInputs } from '@quoin/engine/evaluate';
import { CALC_TYPES } from '@quoin/engine/library';
import { workUpdate, type PathMember } from '@quoin/engine/update';
import type { Work } from '@quoin/engine/work';
import { NOT_SYNCED, startAfter } from './edits';
import type { Listed } from './listing';

// A trial runs the server's engine on the phone. Nothing that it gives is ever saved.

export type TypeWork<Result> = (type: CalcType, inputs: InputValues) => Work<Result>;

/**
 * The app's own copy of a type, unless the server has named another version of it: in its list of
 * types, or in a revision saved since that was fetched.
 */
export function engineFor(
  type: string,
  named: readonly CalculationType[] | undefined,
  revision?: Pick<CalcRevision, 'typeVersion'>,
) {
  const own = CALC_TYPES.find((one) => one.type === type);
  const listed = named?.find((one) => one.type === type);
  const version = Math.max(listed?.version ?? 0, revision?.typeVersion ?? 0);
  return version === own?.version ? own : undefined;
}

export function* tryInputs<Result>(type: CalcType, inputs: InputValues, work: TypeWork<Result>) {
  return yield* work(type, resolveInputs(type, inputs));
}

/** What the phone holds of a project. */
export interface Holdings {
  types: readonly CalculationType[] | undefined;
  revisions: Map<string, CalcRevision | undefined>;
}

const cannotTry = ({ title }: Listed) =>
  new Error(`${title} cannot be worked on this phone, so this needs a connection.`);

/** A calculation with the results of its revision, or of a trial where an edit of it waits. */
export function* asItStands(calculation: Listed, { types, revisions }: Holdings): Work<PathMember> {
  const { id, title, type, edits } = calculation;
  const revision = revisions.get(id);
  if (revision && edits.length === 0) return { ...revision, id, title, type };

  const engine = engineFor(type, types, revision);
  const lacksRevision = !revision && calculation.currentRevision > 0;
  if (!engine || lacksRevision) throw cannotTry(calculation);
  const { values, links } = startAfter(revision, edits).shown;
  const outcome = yield* tryInputs(engine, values, previewOf);
  const inputs = withValues(engine.inputs, values);
  return { id, title, type, number: NOT_SYNCED, inputs, links, ...outcome };
}

/** Those that an update would work again, and all that it would read. */
export function concernedByUpdate(calculations: readonly Listed[]) {
  const doubted = calculations.filter(({ doubt, archived }) => doubt && !archived);
  const ids = new Set(doubted.flatMap((one) => [one.id, ...sourceIds(one)]));
  return { doubted, read: calculations.filter(({ id }) => ids.has(id)) };
}

/** The server's preview of an update, but with the waiting edits in it. */
export function* tryUpdate(calculations: readonly Listed[], holdings: Holdings) {
  const { doubted, read } = concernedByUpdate(calculations);
  for (const one of doubted) {
    if (!engineFor(one.type, holdings.types, holdings.revisions.get(one.id))) throw cannotTry(one);
  }
  const members: PathMember[] = [];
  for (const one of read) members.push(yield* asItStands(one, holdings));
  return (yield* workUpdate(members, new Set(doubted.map(({ id }) => id)))).update;
}
