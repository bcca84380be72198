import type { PageQuery } from '@quoin/contract/common';
import type { Correction as CorrectionReply } from '@quoin/contract/decisions';
import { Op } from 'sequelize';
import { z } from 'zod';
import { readCursor, toPage } from '../http/paging';
import { Correction } from './models';
import type { Scope, WriteScope } from './scope';

const WITH_USER = { include: 'user', raw: true, nest: true };

function present({ recordId, action, subject, user, at }: Correction): CorrectionReply {
  return { recordId, action, subject, byName: user.displayName, at: at.toISOString() };
}

export async function recordCorrection(
  { projectId, userId, transaction }: WriteScope,
  correction: Pick<Correction, 'recordId' | 'action' | 'subject'>,
) {
  await Correction.create({ ...correction, projectId, userId }, { transaction });
}

/** The latest correction of each of these records that has one, by the record's id. */
export async function latestCorrections({ transaction }: Scope, records: { id: string }[]) {
  const rows = await Correction.findAll({
    ...WITH_USER,
    where: { recordId: records.map(({ id }) => id) },
    order: ['id'],
    transaction,
  });
  return new Map(rows.map((row) => [row.recordId, present(row)]));
}

export async function listCorrections({ projectId }: Scope, { limit, cursor }: PageQuery) {
  const before = readCursor(cursor, z.int());
  const rows = await Correction.findAll({
    ...WITH_USER,
    where: { projectId, ...(before && { id: { [Op.lt]: before } }) },
    order: [['id', 'DESC']],
    limit: limit + 1,
  });
  return toPage(rows, limit, ({ id }) => id, present);
}
