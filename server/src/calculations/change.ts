import type { CalculationChange } from '@quoin/contract/calculations';
import { sourceIds } from '@quoin/contract/loadPath';
import { calculationKind } from '@quoin/contract/records';
import { refusedField } from '../http/errors';
import { logChange, logDeed } from '../log/notes';
import type { ProjectScope } from '../log/sources';
import { presentCalculation } from './calculations';
import { findLinked, lockLoadPath, passDown, restoreSources } from './loadPath';
import { Calculation } from './models';

async function refuseIfDrawnOn(scope: ProjectScope, id: string) {
  const linked = await findLinked(scope);
  const carrier = linked.find((row) => !row.archived && sourceIds(row).includes(id));
  if (!carrier) return;
  const advice = 'Remove that link, or archive it first.';
  throw refusedField('archived', `${carrier.title} draws on this calculation. ${advice}`);
}

/** Renames, archives or restores. No revision changes. */
export async function changeCalculation(
  scope: ProjectScope,
  id: string,
  change: CalculationChange,
) {
  const { transaction } = scope;
  await lockLoadPath(scope);
  if (change.archived) await refuseIfDrawnOn(scope, id);

  const calculation = await Calculation.findByPk(id, { rejectOnEmpty: true, transaction });
  const before = { ...calculation.get() };
  const { title, archived } = await calculation.update(change, { transaction });
  logChange(scope, calculationKind, [id]);

  if (title !== before.title) {
    await passDown(scope, [{ calculationId: id, title }]);
    logDeed(scope, `renamed the calculation ${before.title} to ${title}`);
  }
  if (archived !== before.archived) {
    if (!archived) await restoreSources(scope, id);
    logDeed(scope, `${archived ? 'archived' : 'restored'} the calculation ${title}`);
  }
  return presentCalculation(calculation);
}
