import type { CalcRevision } from '@quoin/contract/calculations';
import type { PageQuery } from '@quoin/contract/common';
import { latestSignOff } from '@quoin/contract/signOffs';
import type { InferAttributes, Transaction } from 'sequelize';
import { notFound } from '../http/errors';
import { pageBy } from '../http/paging';
import { Revision } from './models';

export function presentRevision(row: InferAttributes<Revision>): CalcRevision {
  const signOff = latestSignOff(row.signOffs);
  const checked = signOff?.state === 'checked' ? signOff : undefined;
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    checkedBy: checked?.byId ?? null,
    checkedByName: checked?.byName ?? null,
    checkedAt: checked?.at ?? null,
    syncState: 'synced',
  };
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

export async function listRevisions(calculationId: string, query: PageQuery) {
  const page = pageBy('number', 'DESC', query);
  const rows = await Revision.findAll(page.where({ calculationId }));
  return page.of(rows, presentRevision);
}

/** Newest first, without their working. */
export async function readHistory(calculationId: string) {
  const rows = await Revision.findAll({
    attributes: ['number', 'note', 'authorName', 'createdAt', 'signOffs'],
    where: { calculationId },
    order: [['number', 'DESC']],
    raw: true,
  });
  return rows.map(({ number, note, authorName, createdAt, signOffs }) => ({
    number,
    note,
    authorName,
    createdAt: createdAt.toISOString(),
    signOff: latestSignOff(signOffs),
  }));
}
