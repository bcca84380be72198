import type {
  Estimate as EstimateReply,
  EstimatePreviewRequest,
  EstimateRequest,
} from '@quoin/contract/estimates';
import { estimateKind } from '@quoin/contract/records';
import type { Sequelize, Transaction } from 'sequelize';
import { readUser } from '../auth/users';
import { lockName } from '../db/sql';
import { conflict, notFound } from '../http/errors';
import { logChange, logDeed } from '../log/notes';
import { findEstimate, withLines } from './estimates';
import { priceFromBook, readLines, replaceLines } from './lines';
import { Estimate } from './models';

/** The caller was admitted to `projectId`, which says nothing about an id from another project. */
async function findInProject({ id, projectId }: EstimatePreviewRequest, transaction?: Transaction) {
  const stored = await findEstimate(id, transaction);
  if (stored && stored.projectId !== projectId) throw notFound();
  return stored;
}

async function compose(
  userId: string,
  request: EstimatePreviewRequest,
  stored: Estimate | null,
  transaction?: Transaction,
): Promise<EstimateReply> {
  const { id, projectId, name } = request;
  const saved = stored ? await readLines(id, transaction) : [];
  return {
    id,
    projectId,
    name,
    lineCount: request.lines.length,
    ...(await priceFromBook(request, saved, transaction)),
    serverVersion: stored?.serverVersion ?? 0,
    syncState: 'synced',
    updatedAt: new Date().toISOString(),
    updatedByName: (await readUser(userId, transaction)).displayName,
  };
}

export async function previewEstimate(userId: string, request: EstimatePreviewRequest) {
  return compose(userId, request, await findInProject(request));
}

export async function saveEstimate(
  db: Sequelize,
  userId: string,
  request: EstimateRequest,
  transaction: Transaction,
): Promise<EstimateReply> {
  // A row lock could not make two creates of one id take turns: there is no row yet.
  await lockName({ db, transaction }, `estimate ${request.id}`);
  const stored = await findInProject(request, transaction);
  if (!stored && request.baseVersion > 0) throw notFound();
  if (stored && stored.serverVersion !== request.baseVersion) {
    throw conflict(
      `${stored.updater.displayName} saved version ${stored.serverVersion} of this estimate first.`,
      await withLines(stored, transaction),
    );
  }

  const estimate = {
    ...(await compose(userId, request, stored, transaction)),
    serverVersion: request.baseVersion + 1,
  };
  const row = { ...estimate, updatedBy: userId, updatedAt: new Date(estimate.updatedAt) };
  if (stored) await Estimate.update(row, { where: { id: row.id }, transaction });
  else await Estimate.create(row, { transaction });
  await replaceLines(db, estimate.id, estimate.lines, transaction);

  const write = { projectId: estimate.projectId, transaction };
  logDeed(write, `saved version ${estimate.serverVersion} of the estimate ${estimate.name}`);
  logChange(write, estimateKind, [estimate.id]);
  return estimate;
}
