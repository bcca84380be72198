import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { PageRef } from '@quoin/contract/documents';
import {
  MEASURED_UNITS,
  quantityOf,
  type Measurement as MeasurementReply,
  type MeasurementRequest,
} from '@quoin/contract/measurements';
import { measurementKind } from '@quoin/contract/records';
import type { Transaction } from 'sequelize';
import { withUserName } from '../auth/users';
import { logDeedOnPage } from '../documents/pageDeeds';
import { requireOnPage } from '../documents/pages';
import { conflict, notFound, refused, refusedField } from '../http/errors';
import { logChange } from '../log/notes';
import type { Found, ProjectScope } from '../log/sources';
import { Measurement } from './models';
import { lockScale } from './scales';

export async function readMeasurements(
  which: { id: string[] } | PageRef,
  transaction?: Transaction,
) {
  const rows = await Measurement.findAll({
    ...withUserName('author'),
    where: { ...which, deleted: false },
    order: ['position'],
    transaction,
  });
  return rows.map((row): Found<MeasurementReply> => {
    const { id, projectId, documentId, page, kind, points, label, quantity, version, authorId } =
      row;
    const saved = {
      version,
      authorId,
      authorName: row.author.displayName,
      savedAt: row.savedAt.toISOString(),
    };
    const measured = { kind, points, label, quantity, unit: MEASURED_UNITS[kind] };
    return {
      id,
      order: row.position,
      record: { id, projectId, documentId, page, ...measured, ...saved },
    };
  });
}

export async function readMeasurement(id: string, transaction?: Transaction) {
  const [found] = await readMeasurements({ id: [id] }, transaction);
  if (!found) throw notFound('This measurement has been deleted.');
  return found.record;
}

const nameOf = (label: string) => (label ? `the measurement ${label}` : 'a measurement');

export async function saveMeasurement(
  scope: ProjectScope,
  ref: PageRef,
  { id = randomUUID(), kind, points, baseVersion, ...request }: MeasurementRequest,
  authorId: string,
) {
  const { projectId, transaction } = scope;
  await requireOnPage(scope, ref, points);
  const scale = await lockScale(scope, ref);
  const quantity = quantityOf({ kind, points }, scale?.metresPerPoint);
  if (quantity === null) throw refused('This page has no scale. Set one, and then measure.');

  const held = await Measurement.findByPk(id, { lock: true, transaction });
  if (held && (held.documentId !== ref.documentId || held.page !== ref.page)) {
    throw refusedField('id', 'This id cannot be used. Give the measurement a new one.');
  }
  if (held && held.kind !== kind) {
    throw refusedField('kind', 'A measurement keeps its kind. Take a new one.');
  }
  const label = request.label ?? held?.label ?? '';
  if (held && !held.deleted) {
    const current = await readMeasurement(id, transaction);
    if (label === held.label && isDeepStrictEqual(points, held.points)) return current;
    if (baseVersion !== undefined && baseVersion !== held.version) {
      throw conflict(`${current.authorName} has changed this measurement.`, current);
    }
  }

  const version = (held?.version ?? 0) + 1;
  const saved = { points, label, quantity, version, authorId, savedAt: new Date(), deleted: false };
  if (held) await held.update(saved, { transaction });
  else await Measurement.create({ id, projectId, ...ref, kind, ...saved }, { transaction });
  logChange(scope, measurementKind, [id]);
  const verb = held ? 'changed' : 'took';
  await logDeedOnPage(scope, ref, `${verb} ${nameOf(label)} on`);
  return readMeasurement(id, transaction);
}

export async function removeMeasurement(scope: ProjectScope, id: string) {
  const [, [removed]] = await Measurement.update(
    { deleted: true },
    { where: { id, deleted: false }, returning: true, transaction: scope.transaction },
  );
  if (!removed) return;
  logChange(scope, measurementKind, [id]);
  await logDeedOnPage(scope, removed, `deleted ${nameOf(removed.label)} from`);
}
