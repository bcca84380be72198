import type { Package as PackageReply, Quotation } from '@quoin/contract/quotations';
import type { Sequelize } from 'sequelize';
import { runSql } from '../db/sql';
import { Package } from './models';
import { levelPackages, readPackage } from './packages';
import type { Scope } from './scope';

const REFRESHED_AT_ONCE = 20;

const PACKAGES_WITH_STANDINGS = `packages LEFT JOIN package_standings kept
  ON package_id = id AND kept.version = packages.version WHERE status <> 'withdrawn'`;

export interface BidStanding extends Pick<
  Quotation,
  'supplierName' | 'status' | 'total' | 'levelledTotal'
> {
  missingLines: number;
}

export interface Standing {
  id: string;
  name: string;
  /** By rank. */
  bids: BidStanding[];
}

/** Levelling reads every quoted line, so its totals are kept until the package's version moves. */
export async function keepStanding(scope: Scope, { id, version, quotations }: PackageReply) {
  const bids = quotations.map(({ supplierName, status, total, levelledTotal, missingRefs }) => ({
    supplierName,
    status,
    total,
    levelledTotal,
    missingLines: missingRefs.length,
  }));
  // The package is locked before its standing, as a write does, so that the two cannot deadlock.
  await runSql(
    scope,
    `INSERT INTO package_standings (package_id, version, bids)
     SELECT id, version, $3 FROM packages WHERE id = $1 AND version = $2 FOR KEY SHARE SKIP LOCKED
     ON CONFLICT (package_id) DO UPDATE SET version = excluded.version, bids = excluded.bids`,
    [id, version, JSON.stringify(bids)],
  );
  return bids;
}

async function levelAndKeep(scope: Scope, packageIds: string[]) {
  const bids = new Map<string, BidStanding[]>();
  if (packageIds.length === 0) return bids;
  const packages = await Package.findAll({ where: { id: packageIds }, raw: true });
  for (const levelled of await levelPackages(scope, packages)) {
    bids.set(levelled.id, await keepStanding(scope, levelled));
  }
  return bids;
}

export async function readStandings(scope: Scope): Promise<Standing[]> {
  const packages = await runSql<Omit<Standing, 'bids'> & { bids: BidStanding[] | null }>(
    scope,
    `SELECT id, name, bids FROM ${PACKAGES_WITH_STANDINGS} AND project_id = $1 ORDER BY name`,
    [scope.projectId],
  );
  const changed = packages.flatMap(({ id, bids }) => (bids ? [] : id));
  const renewed = await levelAndKeep(scope, changed);
  return packages.map(({ id, name, bids }) => ({ id, name, bids: bids ?? renewed.get(id) ?? [] }));
}

/** Levels changed packages ahead of time, so that a reader seldom has to. */
export async function refreshStandings(db: Sequelize) {
  const changed = await runSql<{ id: string; projectId: string }>(
    { db },
    `SELECT id, project_id AS "projectId" FROM ${PACKAGES_WITH_STANDINGS} AND bids IS NULL LIMIT $1`,
    [REFRESHED_AT_ONCE],
  );
  for (const { id, projectId } of changed) {
    const scope = { db, projectId };
    await keepStanding(scope, await readPackage(scope, id));
  }
}

export function awaitsDecision({ bids }: Standing) {
  return bids.some(({ status }) => status === 'received');
}
