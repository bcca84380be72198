import { isUncoded } from '@quoin/contract/budget';
import { col, fn } from 'sequelize';
import { getBudget } from '../budget/routes';
import { Bill, BoqRow, Package } from '../procurement/models';
import { isSameName, workOfBill } from '../procurement/names';
import type { ProjectVisit } from './audiences';

// What a project's forms offer in their lists. The routes that list bills and packages would add
// up every row, only for the names.

const NAMES = { attributes: ['id', 'name'], raw: true };

export function billChoices({ project }: ProjectVisit) {
  const where = { projectId: project.id, withdrawn: false };
  return Bill.findAll({ ...NAMES, where, order: ['number'] });
}

/** A package that has a bill's name is the tender of that whole bill. */
export async function findBillOfPackage(visit: ProjectVisit, packageName = '') {
  return (await billChoices(visit)).find((bill) => isSameName(workOfBill(bill), packageName));
}

export async function sectionChoices({ project }: ProjectVisit, billId?: string) {
  const rows = await BoqRow.findAll({
    attributes: ['section'],
    where: { projectId: project.id, removed: false, ...(billId && { billId }) },
    group: ['section'],
    order: [fn('min', col('position'))],
    raw: true,
  });
  return rows.flatMap(({ section }) => section ?? []);
}

export function openPackageChoices({ project }: ProjectVisit) {
  const where = { projectId: project.id, status: 'open' };
  return Package.findAll({ ...NAMES, where, order: ['name'] });
}

export async function costCodeChoices({ call, project }: ProjectVisit) {
  const { lines } = await call(getBudget, project.id);
  return lines.filter((line) => !isUncoded(line)).map(({ costCode, name }) => [costCode, name]);
}
