import type { PackageChange } from '@quoin/contract/packages';
import { packageKind } from '@quoin/contract/records';
import { refused, refusedField } from '../http/errors';
import { logChange, logDeed } from '../log/notes';
import { recordCorrection } from './corrections';
import { Package, Quotation } from './models';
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

export async function recodePackages(scope: WriteScope, from: string[], costCode: string) {
  const { projectId, transaction } = scope;
  const where = { projectId, costCode: from };
  const [, recoded] = await Package.update({ costCode }, { where, returning: ['id'], transaction });
  const ids = recoded.map(({ id }) => id);
  logChange(scope, packageKind, ids);
}

export async function withdrawPackage(scope: WriteScope, id: string) {
  const { transaction } = scope;
  const { held, isDecided } = await lockPackage(scope, id);
  if (isDecided) {
    throw refused(
      `${held.name} has a decided quotation. Reopen the package before withdrawing it.`,
    );
  }
  if (held.status === 'withdrawn') return readPackage(scope, id);

  await Quotation.update({ withdrawn: true }, { where: { packageId: id }, transaction });
  const subject = `The package ${held.name}`;
  await recordCorrection(scope, { recordId: id, action: 'withdrawn', subject }, null);
  const sentence = 'The office withdrew this package.';
  return revisePackage(scope, id, { sentence, status: 'withdrawn' });
}

/** A package goes with its last quotation. */
export async function withdrawQuotation(scope: WriteScope, id: string) {
  const { held, quotations, quotation } = await lockPackageOf(scope, id);
  if (!quotation) return readPackage(scope, held.id);

  const named = `The quotation from ${quotation.supplierName}`;
  if (quotation.status !== 'received') {
    throw refused(`${named} is ${quotation.status}. Reopen the package before withdrawing it.`);
  }
  await Quotation.update({ withdrawn: true }, { where: { id }, transaction: scope.transaction });
  const subject = `${named} for ${held.name}`;
  await recordCorrection(scope, { recordId: id, action: 'withdrawn', subject });
  const status = quotations.length > 1 ? 'open' : 'withdrawn';
  return revisePackage(scope, held.id, { sentence: `${named} was withdrawn.`, status });
}
