import type { PageQuery } from '@quoin/contract/common';
import { packName } from '@quoin/contract/packRules';
import type { Pack as PackReply } from '@quoin/contract/packs';
import { packKind } from '@quoin/contract/records';
import type { InferAttributes, Transaction } from 'sequelize';
import { readUser } from '../auth/users';
import { lockLoadPath } from '../calculations/loadPath';
import { Calculation } from '../calculations/models';
import { notFound } from '../http/errors';
import { pageBy } from '../http/paging';
import { logChange, logDeed } from '../log/notes';
import type { ProjectScope } from '../log/sources';
import { Pack } from './models';

type Row = InferAttributes<Pack>;

export function stateOf({
  blobKey,
  problem,
}: Pick<Row, 'blobKey' | 'problem'>): PackReply['state'] {
  if (blobKey) return 'ready';
  return problem ? 'failed' : 'preparing';
}

/** Looks up what has become of these packs' calculations, and gives the way to present each. */
export async function presenterOf(rows: Row[], transaction?: Transaction) {
  const calculations = await Calculation.findAll({
    attributes: ['id', 'currentRevision'],
    where: { id: [...new Set(rows.flatMap(({ calculationIds }) => calculationIds))] },
    raw: true,
    transaction,
  });
  const current = new Map(calculations.map(({ id, currentRevision }) => [id, currentRevision]));
  return (row: Row): PackReply => ({
    id: row.id,
    projectId: row.projectId,
    number: row.number,
    issue: row.issue,
    title: row.title,
    issuedTo: row.issuedTo,
    purpose: row.purpose,
    issuedBy: row.issuedBy,
    issuedByName: row.issuedByName,
    issuedAt: row.issuedAt.toISOString(),
    revisions: row.revisions.map((issued) => ({
      ...issued,
      currentRevision: current.get(issued.calculationId)!,
    })),
    withPhotos: row.withPhotos,
    supersedes: row.supersedes,
    changes: row.changes,
    supersededBy: row.supersededBy,
    withdrawnAt: row.withdrawnAt?.toISOString() ?? null,
    withdrawnByName: row.withdrawnByName,
    state: stateOf(row),
    problem: row.problem,
  });
}

export async function readPack(id: string, transaction?: Transaction) {
  const row = await Pack.findByPk(id, { raw: true, rejectOnEmpty: notFound(), transaction });
  return (await presenterOf([row], transaction))(row);
}

export async function listPacks(projectId: string, query: PageQuery) {
  const page = pageBy('position', 'DESC', query);
  const rows = await Pack.findAll(page.where({ projectId }));
  return page.of(rows, await presenterOf(rows));
}

/** Points each issue of a pack at the next that stands. */
export async function relinkIssues(scope: ProjectScope, number: number) {
  const { projectId, transaction } = scope;
  const issues = await Pack.findAll({
    attributes: ['id', 'supersededBy', 'withdrawnAt'],
    where: { projectId, number },
    order: [['issue', 'DESC']],
    transaction,
  });
  let next: string | null = null;
  for (const issue of issues) {
    if (issue.supersededBy !== next) logChange(scope, packKind, [issue.id]);
    await issue.update({ supersededBy: next }, { transaction });
    if (!issue.withdrawnAt) next = issue.id;
  }
}

/** Changes the register alone: the file stays as it was issued. */
export async function setWithdrawn(
  scope: ProjectScope & { userId: string },
  id: string,
  isWithdrawn: boolean,
) {
  const { transaction } = scope;
  await lockLoadPath(scope);
  const pack = await Pack.findByPk(id, { rejectOnEmpty: true, transaction });
  if (isWithdrawn !== Boolean(pack.withdrawnAt)) {
    pack.withdrawnAt = isWithdrawn ? new Date() : null;
    pack.withdrawnByName = isWithdrawn
      ? (await readUser(scope.userId, transaction)).displayName
      : null;
    await pack.save({ transaction });
    logChange(scope, packKind, [id]);
    await relinkIssues(scope, pack.number);
    logDeed(scope, `${isWithdrawn ? 'withdrew' : 'restored'} ${pack.title} (${packName(pack)})`);
  }
  return readPack(id, transaction);
}
