import type { Budget, BudgetRequest } from '@quoin/contract/budget';
import { budgetLineKind } from '@quoin/contract/records';
import { runSql } from '../db/sql';
import { logChange, logDeed } from '../log/notes';
import { sumAmounts } from '../money';
import type { Scope, WriteScope } from '../procurement/scope';
import { adoptSpellings } from './costCodes';
import { BudgetLine } from './models';
import { figuresOf, type Spending } from './variance';

/** One statement, so that orders and their expenses are seen at the same moment. */
async function readSpending(scope: Scope) {
  const codes = await runSql<{ costCode: string; spending: Spending[] }>(
    scope,
    `WITH invoiced AS (
       SELECT purchase_order_id, cost_code, sum(amount) AS spent FROM expenses
       WHERE project_id = $1 AND status <> 'void' GROUP BY 1, 2
     ), orders AS (SELECT * FROM purchase_orders WHERE project_id = $1 AND status <> 'void')
     SELECT coalesce(orders.cost_code, invoiced.cost_code) AS "costCode",
       json_agg(json_build_object(
         'kind', coalesce(status, 'direct'), 'ordered', amount::text, 'spent', coalesce(spent, 0)::text
       )) AS spending
     FROM orders FULL JOIN invoiced ON purchase_order_id = orders.id GROUP BY 1 ORDER BY 1`,
    [scope.projectId],
  );
  return new Map(codes.map(({ costCode, spending }) => [costCode, spending]));
}

/** The budget's lines in their own order, and then the codes that have spending but no budget. */
export async function readBudget(scope: Scope): Promise<Budget> {
  const { projectId, transaction } = scope;
  const where = { projectId };
  const set = await BudgetLine.findAll({ where, order: ['position'], raw: true, transaction });
  const budgeted = new Map(set.map((line) => [line.costCode, line]));
  const spending = await readSpending(scope);

  const lines = [...new Set([...budgeted.keys(), ...spending.keys()])].map((costCode) => {
    const { name, budget } = budgeted.get(costCode) ?? { name: '', budget: '0' };
    const figures = figuresOf(budget, spending.get(costCode) ?? []);
    return { projectId, costCode, name, isBudgeted: budgeted.has(costCode), ...figures };
  });
  const total = sumAmounts(set.map(({ budget }) => budget));
  return { lines, totals: figuresOf(total, [...spending.values()].flat()) };
}

/** A longer budget is worked out on a worker thread. */
const MOST_LINES_IN_PLACE = 1000;

export async function isLongBudget({ projectId, transaction }: Scope) {
  return (await BudgetLine.count({ where: { projectId }, transaction })) > MOST_LINES_IN_PLACE;
}

export async function setBudget(scope: WriteScope, { lines }: BudgetRequest) {
  const { projectId, transaction } = scope;
  await adoptSpellings(scope, lines);
  await BudgetLine.destroy({ where: { projectId }, transaction });
  await BudgetLine.bulkCreate(
    lines.map((line, position) => ({ ...line, projectId, position })),
    { returning: false, transaction },
  );
  logDeed(scope, 'changed the budget');
  logChange(scope, budgetLineKind);
  return readBudget(scope);
}
