import type { Sequelize } from 'sequelize';
import { runSql } from '../db/sql';
import { readPackage } from '../procurement/packages';
import type { Scope } from '../procurement/scope';
import { PackageStanding, type BidStanding } from './models';

const REFRESHED_AT_ONCE = 20;

const PACKAGES_WITH_STANDINGS = `packages LEFT JOIN package_standings kept
  ON package_id = id AND kept.version = packages.version WHERE status <> 'withdrawn'`;

export interface Standing {
  id: string;
  name: string;
  bids: BidStanding[];
}

async function levelAndKeep(scope: Scope, packageId: string) {
  const { version, quotations } = await readPackage(scope, packageId);
  const bids = quotations.map(({ supplierName, status, total, levelledTotal, missingRefs }) => ({
    supplierName,
    status,
    total,
    levelledTotal,
    missingLines: missingRefs.length,
  }));
  await PackageStanding.upsert({ packageId, version, bids }, { returning: false });
  return bids;
}

/** Levelling reads every quoted line, so its totals are kept until the package's version moves. */
export async function readStandings(scope: Scope) {
  const packages = await runSql<Omit<Standing, 'bids'> & { bids: BidStanding[] | null }>(
    scope,
    `SELECT id, name, bids FROM ${PACKAGES_WITH_STANDINGS} AND project_id = $1 ORDER BY name`,
    [scope.projectId],
  );
  const standings: Standing[] = [];
  for (const { id, name, bids } of packages) {
    standings.push({ id, name, bids: bids ?? (await levelAndKeep(scope, id)) });
  }
  return standings;
}

/** Levels changed packages ahead of time, so that a question seldom has to. */
export async function refreshStandings(db: Sequelize) {
  const changed = await runSql<{ id: string; projectId: string }>(
    { db },
    `SELECT id, project_id AS "projectId" FROM ${PACKAGES_WITH_STANDINGS} AND bids IS NULL LIMIT $1`,
    [REFRESHED_AT_ONCE],
  );
  for (const { id, projectId } of changed) await levelAndKeep({ db, projectId }, id);
}

export function awaitsDecision({ bids }: Standing) {
  return bids.some(({ status }) => status === 'received');
}
