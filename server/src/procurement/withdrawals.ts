import { MAX_PACKAGE_QUOTATIONS } from '@quoin/contract/packages';
import { runSql } from '../db/sql';
import { refused } from '../http/errors';
import { latestCorrections, recordCorrection } from './corrections';
import { Quotation } from './models';
import { isSameName } from './names';
import { findPackageNamed, readPackage } from './packages';
import { lockPackage, lockPackageOf, revisePackage } from './packageVersions';
import type { WriteScope } from './scope';

type Locked = Awaited<ReturnType<typeof lockPackage>>;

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

/** A withdrawn package's quotations, but for those that were withdrawn on their own. */
async function findWithdrawnWith(scope: WriteScope, packageId: string) {
  const { transaction } = scope;
  const all = await Quotation.findAll({ where: { packageId }, raw: true, transaction });
  const corrections = await latestCorrections(scope, all);
  return all.filter(({ id }) => corrections.get(id)?.action !== 'withdrawn');
}

async function findLastWithdrawn(scope: WriteScope, packageId: string) {
  const [last] = await runSql<{ id: string }>(
    scope,
    `SELECT record_id AS id FROM corrections JOIN quotations ON quotations.id = record_id
     WHERE package_id = $1 ORDER BY corrections.id DESC LIMIT 1`,
    [packageId],
  );
  return last!.id;
}

async function bringBack(scope: WriteScope, { held, quotations }: Locked, returning: Quotation[]) {
  if (held.status === 'awarded') {
    throw refused(`${held.name} is awarded. Reopen it to restore a quotation.`);
  }
  if (held.status === 'withdrawn' && (await findPackageNamed(scope, held.name))) {
    throw refused(`Another package is now named ${held.name}. Rename or withdraw that one first.`);
  }
  const newer = quotations.find(({ supplierName }) =>
    returning.some((quotation) => isSameName(quotation.supplierName, supplierName)),
  );
  if (newer) {
    throw refused(`${newer.supplierName} has quoted again since. Withdraw that quotation first.`);
  }
  if (quotations.length >= MAX_PACKAGE_QUOTATIONS) {
    throw refused(`A package can have at most ${MAX_PACKAGE_QUOTATIONS} quotations.`);
  }
  const id = returning.map((quotation) => quotation.id);
  const [gone] = await runSql<{ name: string }>(
    scope,
    `SELECT name FROM bills WHERE withdrawn AND id IN (
       SELECT bill_id FROM quotation_lines JOIN boq_rows ON id = row_id WHERE quotation_id = ANY($1)
       UNION SELECT $2
     ) LIMIT 1`,
    [id, held.billId],
  );
  if (gone) {
    throw refused(
      `These prices are for the bill ${gone.name}, which is withdrawn. Restore that first.`,
    );
  }
  await Quotation.update({ withdrawn: false }, { where: { id }, transaction: scope.transaction });
}

export async function restoreQuotation(scope: WriteScope, id: string) {
  const { transaction } = scope;
  const locked = await lockPackageOf(scope, id);
  const { held } = locked;
  if (locked.quotation) return readPackage(scope, held.id);

  const quotation = await Quotation.findByPk(id, { raw: true, rejectOnEmpty: true, transaction });
  const others = held.status === 'withdrawn' ? await findWithdrawnWith(scope, held.id) : [];
  await bringBack(scope, locked, [quotation, ...others]);
  const named = `The quotation from ${quotation.supplierName}`;
  const subject = `${named} for ${held.name}`;
  await recordCorrection(scope, { recordId: id, action: 'restored', subject });
  return revisePackage(scope, held.id, { sentence: `${named} was restored.`, status: 'open' });
}

/** One that went with its last quotation comes back with that. */
export async function restorePackage(scope: WriteScope, id: string) {
  const locked = await lockPackage(scope, id);
  if (locked.held.status !== 'withdrawn') return readPackage(scope, id);

  const returning = await findWithdrawnWith(scope, id);
  if (returning.length === 0) return restoreQuotation(scope, await findLastWithdrawn(scope, id));
  await bringBack(scope, locked, returning);
  const subject = `The package ${locked.held.name}`;
  await recordCorrection(scope, { recordId: id, action: 'restored', subject });
  const sentence = 'The office restored this package.';
  return revisePackage(scope, id, { sentence, status: 'open' });
}
