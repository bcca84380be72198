import type { PageRef } from '@quoin/contract/documents';
import {
  metresPerPointOf,
  quantityOf,
  scaleId,
  type Scale as ScaleReply,
  type ScaleRequest,
} from '@quoin/contract/measurements';
import { measurementKind, scaleKind } from '@quoin/contract/records';
import type { Transaction } from 'sequelize';
import { withUserName } from '../auth/users';
import { lockName, runSql, toColumns } from '../db/sql';
import { logDeedOnPage } from '../documents/pageDeeds';
import { requireOnPage } from '../documents/pages';
import { conflict, refusedField } from '../http/errors';
import { logChange } from '../log/notes';
import type { ProjectScope } from '../log/sources';
import { Measurement, Scale } from './models';

export async function readScales(id: string[], transaction?: Transaction) {
  const rows = await Scale.findAll({ ...withUserName('setter'), where: { id }, transaction });
  return rows.map(
    ({ id, projectId, documentId, page, basis, version, setter, setAt }): ScaleReply => ({
      id,
      projectId,
      documentId,
      page,
      ...basis,
      metresPerPoint: metresPerPointOf(basis),
      version,
      setByName: setter.displayName,
      setAt: setAt.toISOString(),
    }),
  );
}

/** Gives a page's scale, if it has one, and keeps others from the page until the write ends. */
export async function lockScale(scope: ProjectScope, ref: PageRef) {
  await lockName(scope, `scale ${scaleId(ref)}`);
  const [scale] = await readScales([scaleId(ref)], scope.transaction);
  return scale;
}

async function measureAgain(scope: ProjectScope, ref: PageRef, metresPerPoint: number) {
  const where = { ...ref, deleted: false };
  const rows = await Measurement.findAll({ where, raw: true, transaction: scope.transaction });
  if (rows.length === 0) return;
  await runSql(
    scope,
    `UPDATE measurements SET quantity = again.quantity
     FROM unnest($id::uuid[], $quantity::numeric[]) again (id, quantity)
     WHERE measurements.id = again.id`,
    toColumns(rows.map((row) => ({ id: row.id, quantity: quantityOf(row, metresPerPoint) }))),
  );
  logChange(
    scope,
    measurementKind,
    rows.map(({ id }) => id),
  );
}

export async function setScale(
  scope: ProjectScope,
  ref: PageRef,
  request: ScaleRequest,
  setBy: string,
) {
  const { baseVersion, ...basis } = request;
  const { projectId, transaction } = scope;
  const { format } = await requireOnPage(
    scope,
    ref,
    basis.from && basis.to ? [basis.from, basis.to] : [],
  );
  if (basis.ratio && format !== 'pdf') {
    throw refusedField('ratio', 'An image has no paper size. Set its scale from a known length.');
  }

  const current = await lockScale(scope, ref);
  const metresPerPoint = metresPerPointOf(basis);
  if (current && baseVersion !== undefined && baseVersion !== current.version) {
    if (current.metresPerPoint === metresPerPoint) return current;
    throw conflict(`${current.setByName} has set another scale for this page.`, current);
  }

  const [id, version] = [scaleId(ref), (current?.version ?? 0) + 1];
  await Scale.upsert(
    { id, projectId, ...ref, basis, version, setBy, setAt: new Date() },
    { transaction },
  );
  logChange(scope, scaleKind, [id]);
  await logDeedOnPage(scope, ref, 'set the scale of');
  await measureAgain(scope, ref, metresPerPoint);
  return (await readScales([id], transaction))[0]!;
}
