import {
  groupBySection,
  type BudgetFromEstimate,
  type BudgetPreview,
  type Estimate,
} from '@quoin/contract/estimates';
import { readBudget, setBudget } from '../budget/budget';
import { requireAsPreviewed, toPreview } from '../http/confirmation';
import { refusedField } from '../http/errors';
import { sumAmounts } from '../money';
import { foldName } from '../procurement/names';
import type { Scope, WriteScope } from '../procurement/scope';
import { findVersionToBuild, summarise, withLines } from './estimates';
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
  request: BudgetFromEstimate,
): Promise<BudgetPreview> {
  const version = await findVersionToBuild(scope, request.estimateId, request.version);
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
  return toPreview(
    { estimate: summarise(version), lines, totalBefore: before.totals.budget },
    lines,
  );
}

export async function makeBudget(scope: WriteScope, request: BudgetFromEstimate) {
  const preview = await previewBudget(scope, request);
  requireAsPreviewed(
    request.confirm,
    () => preview,
    'The budget or the estimate has changed since the preview. Check it again.',
  );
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
  return setBudget(scope, { lines }, `set the budget from the estimate ${preview.estimate.name}`);
}
