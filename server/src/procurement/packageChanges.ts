import type { PackageChange } from '@quoin/contract/packages';
import { packageKind } from '@quoin/contract/records';
import { refused, refusedField } from '../http/errors';
import { logChange, logDeed } from '../log/notes';
import { Bill, Package, Quotation } from './models';
import { isSameName } from './names';
import { findPackageNamed, readPackage } from './packages';
import { lockPackage, lockPackageOf, revisePackage } from './packageVersions';
import type { WriteScope } from './scope';

/** Neither a name nor a cost code bears on a decision, so the version stays. */
export async function changePackage(scope: WriteScope, id: string, change: PackageChange) {
  const { held } = await lockPackage(scope, id);
  if (held.status === 'withdrawn') throw refused(`${held.name} has been withdrawn.`);
  const { name = held.name, costCode = held.costCode } = change;
  const namesake = await findPackageNamed(scope, name);
  if (namesake && namesake.id !== id) {
    throw refusedField('name', `Another package is already named ${namesake.name}.`);
  }
  await Package.update({ name, costCode }, { where: { id }, transaction: scope.transaction });
  logChange(scope, packageKind, [id]);
  const deeds = [];
  if (name !== held.name) deeds.push(`renamed the package ${held.name} to ${name}`);
  if (costCode !== held.costCode)
    deeds.push(
      `put the package ${name} under ${costCode ? `cost code ${costCode}` : 'no cost code'}`,
    );
  if (deeds.length > 0) logDeed(scope, deeds.join(', and '));
  return readPackage(scope, id);
}

/** And the bills, whose codes new packages take. */
export async function recodePackages(scope: WriteScope, from: string[], costCode: string) {
  const { projectId, transaction } = scope;
  const where = { projectId, costCode: from };
  await Bill.update({ costCode }, { where, transaction });
  const [, recoded] = await Package.update({ costCode }, { where, returning: ['id'], transaction });
  const ids = recoded.map(({ id }) => id);
  logChange(scope, packageKind, ids);
}

/** An approver decides by the name, so this is a new version. */
export async function renameSupplier(scope: WriteScope, id: string, supplierName: string) {
  const { held, quotations, quotation, winner } = await lockPackageOf(scope, id);
  if (!quotation) throw refused('That quotation has been withdrawn.');
  if (supplierName === quotation.supplierName) return readPackage(scope, held.id);
  if (winner) throw refused(`${held.name} is awarded. Reopen it to rename a supplier.`);
  if (quotations.some((other) => other.id !== id && isSameName(other.supplierName, supplierName))) {
    throw refusedField('supplierName', `${supplierName} already has a quotation in this package.`);
  }
  await Quotation.update({ supplierName }, { where: { id }, transaction: scope.transaction });
  const renamed = `renamed the supplier ${quotation.supplierName} to ${supplierName}`;
  logDeed(scope, `${renamed}, in ${held.name}`);
  return revisePackage(scope, held.id, { sentence: `The office ${renamed}.` });
}
