import type { CalcRevision } from '@quoin/contract/calculations';
import type { Page, PageQuery } from '@quoin/contract/common';
import { Op, type InferAttributes, type Transaction } from 'sequelize';
import { z } from 'zod';
import { notFound } from '../http/errors';
import { readCursor, toPage } from '../http/paging';
import { listCalculations } from './calculations';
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

/** The current revision of each calculation on a page of the project's list, in the same order. */
export async function listCurrentRevisions(
  projectId: string,
  query: PageQuery,
): Promise<Page<CalcRevision>> {
  const { items, nextCursor } = await listCalculations(projectId, query);
  const wanted = items.map(({ id, currentRevision }) => ({
    calculationId: id,
    number: currentRevision,
  }));
  const rows = await Revision.findAll({ where: { [Op.or]: wanted }, raw: true });
  const byCalculation = new Map(rows.map((row) => [row.calculationId, presentRevision(row)]));
  return { items: items.flatMap(({ id }) => byCalculation.get(id) ?? []), nextCursor };
}
