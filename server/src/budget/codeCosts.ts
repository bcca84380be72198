import { NO_COST_CODE } from '@quoin/contract/budget';
import { runSql } from '../db/sql';
import { sumAmounts } from '../money';
import { readPackageCosts } from '../procurement/packageCosts';
import type { Scope } from '../procurement/scope';
import type { CodeCosts } from './forecast';
import { BudgetLine } from './models';
import { inOneSnapshot } from './snapshot';

/** A request that works out a longer budget is answered on a worker thread. */
export const MOST_LINES_IN_PLACE = 500;

function readSpending(scope: Scope) {
  return runSql<Pick<CodeCosts, 'costCode' | 'spending' | 'pendingVariations'>>(
    scope,
    `WITH invoiced AS (
       SELECT purchase_order_id, cost_code, sum(amount) AS spent FROM expenses
       WHERE project_id = $1 AND status <> 'void' GROUP BY 1, 2
     ), varied AS (
       SELECT purchase_order_id AS id, sum(amount) FILTER (WHERE status = 'accepted') AS accepted,
         sum(amount) FILTER (WHERE status = 'pending') AS pending
       FROM variations WHERE project_id = $1 GROUP BY 1
     ), orders AS (
       SELECT id, cost_code, status, amount + coalesce(accepted, 0) AS revised, pending
       FROM purchase_orders LEFT JOIN varied USING (id) WHERE project_id = $1 AND status <> 'void'
     )
     SELECT coalesce(orders.cost_code, invoiced.cost_code) AS "costCode",
       round(coalesce(sum(pending), 0), 2) AS "pendingVariations",
       json_agg(json_build_object(
         'kind', coalesce(status, 'direct'), 'ordered', revised::text, 'spent', coalesce(spent, 0)::text
       )) AS spending
     FROM orders FULL JOIN invoiced ON purchase_order_id = orders.id GROUP BY 1 ORDER BY 1`,
    [scope.projectId],
  );
}

/** A package counts until its award has an order that is not void. From then on the order does. */
async function readUnorderedPackages(scope: Scope) {
  const orders = await runSql<{ id: string }>(
    scope,
    `SELECT award_id AS id FROM purchase_orders
     WHERE project_id = $1 AND award_id IS NOT NULL AND status <> 'void'`,
    [scope.projectId],
  );
  const ordered = new Set(orders.map(({ id }) => id));
  const codes = new Map<string | null, { awardedNotOrdered: string; tendered: string }>();
  for (const { costCode, award, tendered } of await readPackageCosts(scope)) {
    if (award ? ordered.has(award.id) : !tendered) continue;
    const sums = codes.get(costCode);
    codes.set(costCode, {
      awardedNotOrdered: sumAmounts([sums?.awardedNotOrdered ?? 0, award?.total ?? 0]),
      tendered: sumAmounts([sums?.tendered ?? 0, tendered ?? 0]),
    });
  }
  return [...codes]
    .sort(([one], [other]) => Number(one === null) - Number(other === null))
    .map(([costCode, sums]) => ({ ...(costCode === null ? NO_COST_CODE : { costCode }), ...sums }));
}

/** The budget's codes in their own order, then those that have costs but no budget. */
export async function readCodeCosts(scope: Scope): Promise<CodeCosts[]> {
  const { projectId, transaction, moveToThread } = scope;
  const where = { projectId };
  if (moveToThread && (await BudgetLine.count({ where, transaction })) > MOST_LINES_IN_PLACE) {
    moveToThread();
  }
  // Otherwise a package that is ordered meanwhile could count twice, or not at all.
  const parts = await inOneSnapshot(scope, async (now) => [
    ...(await BudgetLine.findAll({
      where,
      order: ['position'],
      raw: true,
      transaction: now.transaction,
    })),
    ...(await readSpending(now)),
    ...(await readUnorderedPackages(now)),
  ]);
  const codes = new Map<string, CodeCosts>();
  for (const part of parts) {
    codes.set(part.costCode, { name: '', ...codes.get(part.costCode), ...part });
  }
  return [...codes.values()];
}
