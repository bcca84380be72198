import { following, idsAbove, idsOutOfDate, type SourceChange } from '@quoin/contract/loadPath';
import { calculationKind } from '@quoin/contract/records';
import { literal, Op } from 'sequelize';
import { lockName } from '../db/sql';
import { logChange } from '../log/notes';
import type { ProjectScope } from '../log/sources';
import { Calculation } from './models';

/**
 * Makes a project's calculations change one at a time. Otherwise two saves could close a circle
 * between them, or one could link to a value while the other moved it.
 */
export function lockLoadPath(scope: ProjectScope) {
  return lockName(scope, `calculations/${scope.projectId}`);
}

/** The project's calculations that draw on others. */
export function findLinked({ projectId, transaction }: ProjectScope) {
  return Calculation.findAll({
    attributes: ['id', 'title', 'links', 'outOfDate', 'archived'],
    where: { projectId, [Op.and]: literal('json_array_length(links) > 0') },
    order: ['position'],
    transaction,
  });
}

/** Tells all that stand under some calculations of their changes. Gives the ids that are now out of date. */
export async function passDown(scope: ProjectScope, changes: SourceChange[]) {
  const linked = await findLinked(scope);
  for (const row of linked) row.links = changes.reduce(following, row.links);

  const outOfDate = idsOutOfDate(linked);
  for (const row of linked) {
    row.outOfDate = outOfDate.has(row.id);
    if (row.changed()) logChange(scope, calculationKind, [row.id]);
    await row.save({ returning: false, transaction: scope.transaction });
  }
  return outOfDate;
}

/** Nothing that is in use may draw on a calculation that is out of sight. */
export async function restoreSources(scope: ProjectScope, id: string) {
  const above = [...idsAbove(await findLinked(scope), [id])];
  const [, restored] = await Calculation.update(
    { archived: false },
    { where: { id: above, archived: true }, returning: ['id'], transaction: scope.transaction },
  );
  for (const row of restored) logChange(scope, calculationKind, [row.id]);
}
