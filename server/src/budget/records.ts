import type { Budget } from '@quoin/contract/budget';
import { summariseBudget } from '@quoin/contract/forecast';
import {
  budgetLineKind,
  budgetTotalsKind,
  forecastWeekKind,
  packageKind,
  purchaseOrderKind,
  variationKind,
} from '@quoin/contract/records';
import {
  computedRecords,
  selectIds,
  storedRecords,
  theProject,
  type ProjectScope,
} from '../log/sources';
import { namesTopic } from '../projects/topics';
import { readBudget } from './budget';
import { readOrders } from './orders';
import { noteOverruns } from './overruns';
import { readVariations } from './variations';
import { noteWeek, readWeeks } from './weeks';

const budgets = new WeakMap<ProjectScope, Budget>();

/** A scope is the end of one write, or one page of the feed, so its budget is worked out once. */
async function budgetIn(scope: ProjectScope) {
  const budget = budgets.get(scope) ?? (await readBudget(scope));
  budgets.set(scope, budget);
  return budget;
}

async function noteForecast(scope: ProjectScope) {
  const budget = await budgetIn(scope);
  await noteOverruns(scope, budget);
  return noteWeek(scope, budget.totals);
}

const byNumber = <Shape extends { id: string; number: number }>(record: Shape) => ({
  id: record.id,
  record,
  order: record.number,
});

const ordersNaming = selectIds(
  `SELECT id FROM purchase_orders WHERE project_id = $projectId AND (created_by = ANY($ids)
     OR id IN (SELECT record_id FROM corrections WHERE project_id = $projectId AND user_id = ANY($ids)))`,
);

const variationsNaming = selectIds(
  `SELECT id FROM variations
   WHERE project_id = $projectId AND (created_by = ANY($ids) OR reviewed_by = ANY($ids))`,
);

export const records = [
  computedRecords(budgetLineKind, {
    follows: [packageKind],
    async compute(scope) {
      const { lines } = await budgetIn(scope);
      return lines.map((record, order) => ({ id: record.costCode, record, order }));
    },
  }),

  storedRecords(budgetTotalsKind, {
    list: theProject,
    follows: [[budgetLineKind, theProject]],
    read: async (scope) => [
      { id: scope.projectId, record: summariseBudget(await budgetIn(scope)) },
    ],
  }),

  storedRecords(forecastWeekKind, {
    list: async (scope) => (await readWeeks(scope)).map(({ week }, order) => ({ id: week, order })),
    // Every write that can move the forecast ends here, under the log's lock.
    follows: [[budgetLineKind, noteForecast]],
    read: async (scope, ids) =>
      (await readWeeks(scope))
        .map((record, order) => ({ id: record.week, record, order }))
        .filter(({ id }) => ids.includes(id)),
  }),

  storedRecords(variationKind, {
    list: selectIds('SELECT id, number AS order FROM variations WHERE project_id = $projectId'),
    follows: [[namesTopic, variationsNaming]],
    read: async (scope, ids) => (await readVariations(scope, ids)).map(byNumber),
  }),

  storedRecords(purchaseOrderKind, {
    list: selectIds(
      'SELECT id, number AS order FROM purchase_orders WHERE project_id = $projectId',
    ),
    follows: [[namesTopic, ordersNaming]],
    read: async (scope, ids) => (await readOrders(scope, ids)).map(byNumber),
  }),
];
