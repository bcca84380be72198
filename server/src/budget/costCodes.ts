import type { BudgetRequest, CostCodeMerge } from '@quoin/contract/budget';
import { budgetLineKind, purchaseOrderKind } from '@quoin/contract/records';
import { lockName, runSql } from '../db/sql';
import { refusedField } from '../http/errors';
import { logChange } from '../log/notes';
import { sumAmounts } from '../money';
import { recordCorrection } from '../procurement/corrections';
import { foldName, isSameName } from '../procurement/names';
import { recodePackages } from '../procurement/packageChanges';
import type { Scope, WriteScope } from '../procurement/scope';
import { readCodeCosts } from './codeCosts';
import { forecastOf, type TypedFigure } from './forecast';
import { BudgetLine, Expense, PurchaseOrder } from './models';
import { typedAfterMerge } from './toComplete';

// A cost code in other letter case or spacing is the same code. It is stored in one spelling, so
// that everything else can compare codes exactly.

/** The budget's own come first. */
async function readCostCodes(scope: Scope) {
  const rows = await runSql<{ code: string }>(
    scope,
    `SELECT cost_code AS code FROM (
       SELECT cost_code, position FROM budget_lines WHERE project_id = $1
       UNION ALL SELECT cost_code, NULL FROM purchase_orders WHERE project_id = $1
       UNION ALL SELECT cost_code, NULL FROM expenses WHERE project_id = $1
       UNION ALL SELECT cost_code, NULL FROM packages WHERE project_id = $1 AND cost_code IS NOT NULL
       UNION ALL SELECT cost_code, NULL FROM bills WHERE project_id = $1 AND cost_code IS NOT NULL
     ) named GROUP BY 1 ORDER BY min(position), 1`,
    [scope.projectId],
  );
  return rows.map(({ code }) => code);
}

/** The spelling that the project already has for this code, or else the one given. */
export async function spellCostCode(scope: WriteScope, costCode: string) {
  const { projectId, transaction } = scope;
  if (await BudgetLine.count({ where: { projectId, costCode }, transaction })) return costCode;
  await lockName(scope, `cost code ${projectId} ${foldName(costCode)}`);
  return (await readCostCodes(scope)).find((code) => isSameName(code, costCode)) ?? costCode;
}

async function recode(scope: WriteScope, from: string[], costCode: string) {
  const { projectId, transaction } = scope;
  const options = { where: { projectId, costCode: from }, transaction };
  const [, orders] = await PurchaseOrder.update({ costCode }, { ...options, returning: ['id'] });
  const orderIds = orders.map(({ id }) => id);
  logChange(scope, purchaseOrderKind, orderIds);
  await Expense.update({ costCode }, options);
  await recodePackages(scope, from, costCode);
}

/** Gives what is already under each of these lines' codes the budget's spelling of it. */
export async function adoptSpellings(scope: WriteScope, lines: BudgetRequest['lines']) {
  const held = new Map<string, string[]>();
  for (const code of await readCostCodes(scope)) {
    held.set(foldName(code), [...(held.get(foldName(code)) ?? []), code]);
  }
  const listed = new Map<string, string>();
  for (const [index, { costCode }] of lines.entries()) {
    const spellings = held.get(foldName(costCode)) ?? [];
    const twin = listed.get(foldName(costCode));
    // Twins that are stored already stay until they are merged.
    if (twin && ![twin, costCode].every((code) => spellings.includes(code))) {
      const message = `Cost code ${costCode} is listed twice, once as ${twin}.`;
      throw refusedField(`lines.${index}.costCode`, message);
    }
    listed.set(foldName(costCode), costCode);
    if (spellings.length > 0 && !spellings.includes(costCode)) {
      await recode(scope, spellings, costCode);
    }
  }
}

async function mergeLines(
  { projectId, transaction }: WriteScope,
  { from, into }: CostCodeMerge,
  typed: TypedFigure,
) {
  const find = (costCode: string) =>
    BudgetLine.findOne({ where: { projectId, costCode }, raw: true, transaction });
  const [going, staying] = [await find(from), await find(into)];
  if (!going) return;
  await BudgetLine.destroy({ where: { projectId, costCode: [from, into] }, transaction });
  await BudgetLine.create(
    {
      ...(staying ?? going),
      ...typed,
      costCode: into,
      name: staying?.name || going.name,
      budget: sumAmounts([going.budget, staying?.budget ?? 0]),
    },
    { transaction },
  );
}

export async function mergeCostCodes(scope: WriteScope, merge: CostCodeMerge) {
  const { from, into } = merge;
  const codes = await readCostCodes(scope);
  for (const [field, code] of Object.entries(merge)) {
    if (!codes.includes(code)) throw refusedField(field, `This project has no cost code ${code}.`);
  }
  if (from === into || !isSameName(from, into)) {
    throw refusedField('into', 'Only two spellings of one cost code can be merged.');
  }
  const twins = (await readCodeCosts(scope)).filter((code) => [from, into].includes(code.costCode));
  await recode(scope, [from], into);
  await mergeLines(scope, merge, typedAfterMerge(forecastOf(scope.projectId, twins).lines));
  logChange(scope, budgetLineKind);
  const subject = `Cost code ${from}, into ${into}`;
  const merged = { type: budgetLineKind.type, id: into };
  await recordCorrection(scope, { recordId: scope.projectId, action: 'merged', subject }, merged);
}
