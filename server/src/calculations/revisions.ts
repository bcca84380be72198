import type { CalcRevision } from '@quoin/contract/calculations';
import type { PageQuery } from '@quoin/contract/common';
import { Op, type InferAttributes, type Transaction } from 'sequelize';
import { z } from 'zod';
import { notFound } from '../http/errors';
import { readCursor, toPage } from '../http/paging';
import { Revision } from './models';

export function presentRevision(row: InferAttributes<Revision>): CalcRevision {
  return { ...row, createdAt: row.createdAt.toISOString(), syncState: 'synced' };
}

export async function readRevision(
  calculationId: string,
  number: number,
  transaction?: Transaction,
) {
  const row = await Revision.findOne({ where: { calculationId, number }, raw: true, transaction });
  if (!row) throw notFound(`This calculation has no revision ${number}.`);
  return presentRevision(row);
}

export async function listRevisions(calculationId: string, { limit, cursor }: PageQuery) {
  const before = readCursor(cursor, z.int32());
  const rows = await Revision.findAll({
    where: { calculationId, ...(before !== undefined && { number: { [Op.lt]: before } }) },
    order: [['number', 'DESC']],
    limit: limit + 1,
    raw: true,
  });
  return toPage(rows, limit, ({ number }) => number, presentRevision);
}
