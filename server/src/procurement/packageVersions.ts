import { packageKind, packageLinesKind } from '@quoin/contract/records';
import { runSql } from '../db/sql';
import { conflict, refused } from '../http/errors';
import { logChange } from '../log/notes';
import { relevel } from './comparisons';
import { Package, Quotation } from './models';
import { findQuotations, readPackage } from './packages';
import type { LevellingScope, WriteScope } from './scope';
import { wholePackage } from './sheets';

interface Change {
  /** What an approver is told whose decision was made before it. */
  sentence: string;
  status?: Package['status'];
  /** For a decision, which is no news to the approver who made it. */
  decidedBy?: string;
}

export async function raiseVersion(scope: LevellingScope, id: string, change: Change) {
  const { sentence, status = null, decidedBy = null } = change;
  await runSql(
    scope,
    `WITH raised AS (
       UPDATE packages SET version = version + 1, last_change = $2, status = coalesce($3, status)
       WHERE id = $1 RETURNING version
     ) INSERT INTO package_changes SELECT $1, version, $2, $4 FROM raised`,
    [id, sentence, status, decidedBy],
  );
  logChange(scope, packageKind, [id]);
  if (status === 'withdrawn') logChange(scope, packageLinesKind, [id]);
}

/** Ends a change that can move a package's figures, and gives the package. */
export async function revisePackage(scope: LevellingScope, id: string, change: Change) {
  await raiseVersion(scope, id, change);
  await relevel(scope, id);
  return readPackage(scope, id);
}

/** The lock on the package makes decisions on its quotations take turns. */
export async function lockPackage(scope: LevellingScope, id: string) {
  const { transaction } = scope;
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  const held = await Package.findByPk(id, { lock, raw: true, rejectOnEmpty: true, transaction });
  const quotations = await findQuotations(scope, [held]);
  return {
    held,
    quotations,
    winner: quotations.find(({ status }) => status === 'accepted'),
    isDecided: quotations.some(({ status }) => status !== 'received'),
  };
}

export async function lockPackageOf(scope: WriteScope, quotationId: string) {
  const { transaction } = scope;
  const { packageId } = await Quotation.findByPk(quotationId, { rejectOnEmpty: true, transaction });
  const locked = await lockPackage(scope, packageId);
  return { ...locked, quotation: locked.quotations.find(({ id }) => id === quotationId) };
}

/** Every change that others made. Only where there is none are the user's own to blame. */
async function describeChangesSince(scope: WriteScope, id: string, version: number) {
  const changes = await runSql<{ sentence: string; decidedBy: string | null }>(
    scope,
    `SELECT sentence, decided_by AS "decidedBy" FROM package_changes
     WHERE package_id = $1 AND version > $2::bigint ORDER BY version`,
    [id, version],
  );
  const others = changes.filter(({ decidedBy }) => decidedBy !== scope.userId);
  const told = others.length > 0 ? others : changes;
  return [...new Set(told.map(({ sentence }) => sentence))].join(' ');
}

/** A decision is made only on the version that its approver saw, and only until the award. */
export async function requireOpenAsSeen(
  scope: WriteScope,
  { held, winner }: Awaited<ReturnType<typeof lockPackage>>,
  baseVersion: number,
) {
  if (held.version !== baseVersion) {
    const changes = await describeChangesSince(scope, held.id, baseVersion);
    const current = await readPackage(scope, held.id).then(wholePackage(scope));
    throw conflict(changes || held.lastChange, current);
  }
  if (winner) {
    throw refused(
      `${held.name} is already awarded to ${winner.supplierName}, and can be reopened only on the web.`,
    );
  }
}
