import type { PageQuery } from '@quoin/contract/common';
import type { Estimate as EstimateReply, EstimateSummary } from '@quoin/contract/estimates';
import { Transaction, type Sequelize } from 'sequelize';
import { withUserName } from '../auth/users';
import { notFound } from '../http/errors';
import { pageBy } from '../http/paging';
import { priceFromBook, readLines } from './lines';
import { Estimate } from './models';

export function summarise(row: Estimate): EstimateSummary {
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
export async function listEstimates(projectId: string, query: PageQuery) {
  const page = pageBy('number', 'DESC', query);
  const rows = await Estimate.findAll({ ...withUserName('updater'), ...page.where({ projectId }) });
  return page.of(rows, summarise);
}

export function findEstimate(id: string, transaction?: Transaction) {
  return Estimate.findByPk(id, { ...withUserName('updater'), transaction });
}

export function findEstimates(id: string[], transaction: Transaction) {
  return Estimate.findAll({ ...withUserName('updater'), where: { id }, transaction });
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
