import { budgetRequestSchema } from '@quoin/contract/budget';
import { z } from 'zod';
import { readBudget, setBudget } from '../budget/budget';
import { ApiError, parse } from '../http/errors';
import { route } from '../http/route';
import { storeAlone, type Scope } from '../procurement/scope';
import { member } from '../projects/access';
import { mergeBudget } from './budgetMerge';

// The HTTP interface replaces a whole budget. A form may have been open for hours, so it changes
// only its own lines, under the project's lock. Only the office calls these two routes.

async function budgetedLines(scope: Scope) {
  return (await readBudget(scope)).lines.filter(({ isBudgeted }) => isBudgeted);
}

export const changeBudgetLines = route({
  method: 'patch',
  path: '/projects/:id/budget',
  summary: 'Add or change budget lines, unless someone else has changed the same ones',
  access: member('approver'),
  body: budgetRequestSchema.extend({ marks: z.array(z.string()) }),
  handle: (call) =>
    storeAlone(call, async (scope) => {
      const current = await budgetedLines(scope);
      const { lines, clashes } = mergeBudget(current, call.body.lines, call.body.marks);
      if (clashes.length > 0) {
        const message =
          'Someone else changed the same lines while this page was open, so nothing was saved. ' +
          'Check the marked lines, then save again to keep what you see.';
        throw new ApiError(409, 'conflict', message, { clashes });
      }
      await setBudget(scope, parse(budgetRequestSchema, { lines }));
    }),
});

export const removeBudgetLine = route({
  method: 'delete',
  path: '/projects/:id/budget',
  summary: 'Remove one budget line',
  access: member('approver'),
  body: z.object({ costCode: z.string() }),
  handle: (call) =>
    storeAlone(call, async (scope) => {
      const current = await budgetedLines(scope);
      const lines = current.filter(({ costCode }) => costCode !== call.body.costCode);
      await setBudget(scope, { lines });
    }),
});
