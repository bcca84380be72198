import { createHash } from 'node:crypto';
import {
  groupBySection,
  type BudgetFromEstimate,
  type BudgetPreview,
  type Estimate,
} from '@quoin/contract/estimates';
import { readBudget, setBudget } from '../budget/budget';
import { conflict, notFound, refusedField } from '../http/errors';
import { sumAmounts } from '../money';
import { foldName } from '../procurement/names';
import type { Scope, WriteScope } from '../procurement/scope';
import { findVersion, summarise, withLines } from './estimates';
import { findInProject } from './preview';
import { sumLines } from './totals';

const UNCODED = { costCode: 'Uncoded', name: 'Work with no cost code' };

/** Sections that share a code are added together, under the name of the first. */
function netCostByCode(estimate: Estimate) {
  const codes = new Map<string, { costCode: string; name: string; budget: string }>();
  for (const { section, lines } of groupBySection(estimate)) {
    if (lines.length === 0) continue;
    const own = section?.costCode ? { costCode: section.costCode, name: section.name } : UNCODED;
    const known = codes.get(foldName(own.costCode)) ?? { ...own, budget: '0' };
    codes.set(foldName(own.costCode), {
      ...known,
      budget: sumAmounts([known.budget, sumLines(lines)]),
    });
  }
  return codes;
}

export async function previewBudget(
  scope: Scope,
  { estimateId: id, version: number }: BudgetFromEstimate,
): Promise<BudgetPreview> {
  const newest = await findInProject(scope, { id, projectId: scope.projectId });
  if (!newest) throw notFound();
  const { status, sentVersion } = newest.estimate;
  const version = await findVersion(
    scope,
    id,
    number ?? (status === 'won' ? sentVersion! : undefined),
  );
  const costs = netCostByCode(await withLines(scope, version));

  const before = await readBudget(scope);
  const lines: BudgetPreview['lines'] = before.lines
    .filter(({ isBudgeted }) => isBudgeted)
    .map(({ costCode, name, budget: was }) => {
      const cost = costs.get(foldName(costCode));
      costs.delete(foldName(costCode));
      return { costCode, name: name || (cost?.name ?? ''), was, budget: cost?.budget ?? null };
    });
  lines.push(...[...costs.values()].map((cost) => ({ ...cost, was: null })));
  const confirm = createHash('sha256').update(JSON.stringify(lines)).digest('base64url');
  return { estimate: summarise(version), lines, totalBefore: before.totals.budget, confirm };
}

export async function makeBudget(scope: WriteScope, request: BudgetFromEstimate) {
  const preview = await previewBudget(scope, request);
  if (request.confirm && request.confirm !== preview.confirm) {
    throw conflict(
      'The budget or the estimate has changed since the preview. Check it again.',
      preview,
    );
  }
  const lines = preview.lines.flatMap(({ costCode, name, budget }) =>
    budget ? { costCode, name, budget } : [],
  );
  if (lines.length === 0) throw refusedField('estimateId', 'This estimate has no lines.');
  const credit = lines.find(({ budget }) => budget.startsWith('-'));
  if (credit) {
    throw refusedField(
      'estimateId',
      `The net cost of ${credit.costCode} is below 0, which no budget can be.`,
    );
  }
  return setBudget(scope, { lines });
}
