import type { Budget, BudgetRequest } from '@quoin/contract/budget';
import { budgetLineKind, budgetTotalsKind } from '@quoin/contract/records';
import { logChange, logDeed } from '../log/notes';
import { foldName } from '../procurement/names';
import type { Scope, WriteScope } from '../procurement/scope';
import { MOST_LINES_IN_PLACE, readCodeCosts } from './codeCosts';
import { adoptSpellings } from './costCodes';
import { forecastOf } from './forecast';
import { BudgetLine } from './models';
import { typedAfterSave } from './toComplete';

export async function readBudget(scope: Scope): Promise<Budget> {
  return forecastOf(scope.projectId, await readCodeCosts(scope));
}

/** Gives a function that finds a code as it stands now, in any spelling. */
async function codeFinder(scope: Scope) {
  const codes = await readCodeCosts(scope);
  const { lines } = forecastOf(scope.projectId, codes);
  const known = codes.map((code, place) => ({ ...code, expected: lines[place]?.expected }));
  const exact = new Map(known.map((code) => [code.costCode, code]));
  const folded = new Map(known.map((code) => [foldName(code.costCode), code]));
  return (costCode: string) => exact.get(costCode) ?? folded.get(foldName(costCode));
}

export async function setBudget(
  scope: WriteScope,
  { lines }: BudgetRequest,
  deed = 'changed the budget',
) {
  const { projectId, transaction } = scope;
  if (lines.length > MOST_LINES_IN_PLACE) scope.moveToThread?.();
  const before = await codeFinder(scope);
  await adoptSpellings(scope, lines);
  await BudgetLine.destroy({ where: { projectId }, transaction });
  await BudgetLine.bulkCreate(
    lines.map((line, position) => {
      const { costCode, name, budget } = line;
      const typed = typedAfterSave(line, before(costCode));
      return { projectId, position, costCode, name, budget, ...typed };
    }),
    { returning: false, transaction },
  );
  logDeed(scope, deed, { type: budgetTotalsKind.type, id: projectId });
  logChange(scope, budgetLineKind);
  return readBudget(scope);
}
