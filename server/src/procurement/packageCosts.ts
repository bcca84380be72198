import { runSql } from '../db/sql';
import type { Comparison } from './levelling/comparison';
import type { Scope } from './scope';

export interface PackageCost {
  id: string;
  name: string;
  costCode: string | null;
  award: { id: string; total: string } | null;
  /** While it is open: the recommended levelled total, or else the lowest that is not rejected. */
  tendered: string | null;
}

function tenderedIn({ quotations, recommendedQuotationId }: Comparison) {
  const running = quotations.filter(({ isSetAside }) => !isSetAside);
  const leader = running.find(({ id }) => id === recommendedQuotationId) ?? running[0];
  return leader?.levelledTotal ?? null;
}

/** What each package is expected to cost, by name. It is one statement, and reads no rate. */
export async function readPackageCosts(scope: Scope): Promise<PackageCost[]> {
  const packages = await runSql<Omit<PackageCost, 'tendered'> & { comparison: Comparison | null }>(
    scope,
    `SELECT id, name, cost_code AS "costCode", CASE WHEN status = 'open' THEN comparison END AS comparison, (
       SELECT json_build_object('id', id, 'total', total::text) FROM awards
       WHERE project_id = $1 AND package_id = packages.id AND reopened_at IS NULL
     ) AS award
     FROM packages WHERE project_id = $1 AND status <> 'withdrawn' ORDER BY name`,
    [scope.projectId],
  );
  return packages.map(({ comparison, ...cost }) => ({
    ...cost,
    tendered: comparison && tenderedIn(comparison),
  }));
}
