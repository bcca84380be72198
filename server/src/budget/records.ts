import { budgetLineKind, budgetTotalsKind } from '@quoin/contract/records';
import { computedRecords, storedRecords, theProject } from '../log/sources';
import { isLongBudget, readBudget } from './budget';

export const records = [
  computedRecords(budgetLineKind, {
    follows: [],
    areMany: isLongBudget,
    async compute(scope) {
      const { lines } = await readBudget(scope);
      return lines.map((record, order) => ({ id: record.costCode, record, order }));
    },
  }),

  storedRecords(budgetTotalsKind, {
    list: theProject,
    follows: [[budgetLineKind, theProject]],
    read: async (scope) => [{ id: scope.projectId, record: (await readBudget(scope)).totals }],
  }),
];
