import type { PageQuery } from '@quoin/contract/common';
import type { Estimate as EstimateReply, EstimateSummary } from '@quoin/contract/estimates';
import { Op, Transaction, type Sequelize } from 'sequelize';
import { z } from 'zod';
import { notFound } from '../http/errors';
import { readCursor, toPage } from '../http/paging';
import { priceFromBook, readLines } from './lines';
import { Estimate } from './models';

const withUpdater = () => ({
  include: { association: 'updater', attributes: ['displayName'] },
  raw: true,
  nest: true,
});

function summarise(row: Estimate): EstimateSummary {
  const { id, projectId, name, lineCount, subtotal, markups, total, serverVersion } = row;
  return {
    id,
    projectId,
    name,
    lineCount,
    subtotal,
    markups,
    total,
    serverVersion,
    syncState: 'synced',
    updatedAt: row.updatedAt.toISOString(),
    updatedByName: row.updater.displayName,
  };
}

/** Newest first by creation, which never changes, so that no estimate slips between two pages. */
export async function listEstimates(projectId: string, { limit, cursor }: PageQuery) {
  const before = readCursor(cursor, z.int32().positive());
  const rows = await Estimate.findAll({
    ...withUpdater(),
    where: { projectId, ...(before && { number: { [Op.lt]: before } }) },
    order: [['number', 'DESC']],
    limit: limit + 1,
  });
  return toPage(rows, limit, (row) => row.number, summarise);
}

export function findEstimate(id: string, transaction?: Transaction) {
  return Estimate.findByPk(id, { ...withUpdater(), transaction });
}

export async function withLines(row: Estimate, transaction: Transaction): Promise<EstimateReply> {
  const summary = summarise(row);
  const lines = await readLines(row.id, transaction);
  return { ...summary, ...(await priceFromBook({ ...summary, lines }, lines, transaction)) };
}

/** Reads one snapshot, so that a save under way cannot put its lines under an older version. */
export function readEstimate(db: Sequelize, id: string) {
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  return db.transaction({ isolationLevel }, async (transaction) => {
    const row = await findEstimate(id, transaction);
    if (!row) throw notFound();
    return withLines(row, transaction);
  });
}
