import { budgetLineRequestSchema, budgetRequestSchema } from '@quoin/contract/budget';
import { endpoint } from '@quoin/contract/endpoint';
import { z } from 'zod';
import { readBudget, setBudget } from '../budget/budget';
import { ApiError, conflict, notFound, parse } from '../http/errors';
import { route } from '../http/route';
import { storeAlone, type Scope } from '../procurement/scope';
import { member } from '../projects/access';
import { mergeBudget } from './budgetMerge';

// The HTTP interface replaces a whole budget. A form may have been open for hours, so it changes
// only its own lines, under the project's lock. Only the office calls these routes.

async function budgetedLines(scope: Scope) {
  return (await readBudget(scope)).lines.filter(({ isBudgeted }) => isBudgeted);
}

const patchBudget = endpoint({
  method: 'patch',
  path: '/projects/:id/budget',
  summary: 'Add or change budget lines, unless someone else has changed the same ones',
  body: budgetRequestSchema.extend({ marks: z.array(z.string()) }),
});

export const changeBudgetLines = route(patchBudget, {
  access: member('approver'),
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

const deleteBudgetLine = endpoint({
  method: 'delete',
  path: '/projects/:id/budget',
  summary: 'Remove one budget line',
  body: z.object({ costCode: z.string() }),
});

export const removeBudgetLine = route(deleteBudgetLine, {
  access: member('approver'),
  handle: (call) =>
    storeAlone(call, async (scope) => {
      const current = await budgetedLines(scope);
      const lines = current.filter(({ costCode }) => costCode !== call.body.costCode);
      await setBudget(scope, { lines }, `took cost code ${call.body.costCode} out of the budget`);
    }),
});

const putToComplete = endpoint({
  method: 'put',
  path: '/projects/:id/budget/to-complete',
  summary: 'Set one line’s cost to complete, unless someone else has set it since `seen`',
  body: budgetLineRequestSchema
    .pick({ costCode: true, toComplete: true, expected: true })
    .extend({ seen: z.string() }),
});

export const setToComplete = route(putToComplete, {
  access: member('approver'),
  handle: (call) =>
    storeAlone(call, async (scope) => {
      const { seen, ...typed } = call.body;
      const current = await budgetedLines(scope);
      const held = current.find(({ costCode }) => costCode === typed.costCode);
      if (!held) throw notFound('The budget has no such line.');
      if ((held.typedToComplete ?? '') !== seen) {
        const message =
          'Someone else changed this cost to complete while the page was open, so nothing was saved. ' +
          'The figures now show theirs. Save again to replace it with yours.';
        throw conflict(message, held);
      }
      const changed = { name: held.name, budget: held.budget, ...typed };
      const lines = current.map((line) => (line === held ? changed : line));
      const verb = typed.toComplete === null ? 'removed' : 'set';
      await setBudget(
        scope,
        { lines },
        `${verb} the cost to complete of cost code ${held.costCode}`,
      );
    }),
});
