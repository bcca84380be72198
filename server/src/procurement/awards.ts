import type { Decision } from '@quoin/contract/decisions';
import { OTHER_ACCEPTED_REASON } from '@quoin/contract/quotations';
import { readUser } from '../auth/users';
import { conflict, refused } from '../http/errors';
import { logDeed } from '../log/notes';
import { recordCorrection } from './corrections';
import { refuseUnderLiveOrder } from './liveOrders';
import { Package, Quotation } from './models';
import { findQuotations, readPackage } from './packages';
import { raiseVersions } from './packageVersions';
import { NO_REVIEW, reviewOf } from './reviews';
import type { WriteScope } from './scope';

/** The lock on the package makes decisions on its quotations take turns. */
async function lockPackage(scope: WriteScope, id: string) {
  const { transaction } = scope;
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  const held = await Package.findByPk(id, { lock, raw: true, rejectOnEmpty: true, transaction });
  const quotations = await findQuotations(scope, [held]);
  return {
    held,
    quotations,
    winner: quotations.find(({ status }) => status === 'accepted'),
    isDecided: quotations.some(({ status }) => status !== 'received'),
  };
}

async function lockPackageOf(scope: WriteScope, quotationId: string) {
  const { transaction } = scope;
  const { packageId } = await Quotation.findByPk(quotationId, { rejectOnEmpty: true, transaction });
  const locked = await lockPackage(scope, packageId);
  return { ...locked, quotation: locked.quotations.find(({ id }) => id === quotationId) };
}

export async function decideQuotation(scope: WriteScope, id: string, decision: Decision) {
  const { userId, transaction } = scope;
  const { held, quotation, winner } = await lockPackageOf(scope, id);
  if (held.version !== decision.baseVersion) {
    throw conflict(held.lastChange, await readPackage(scope, held.id));
  }
  if (!quotation) throw refused('That quotation has been withdrawn.');
  if (winner) {
    throw refused(
      `${held.name} is already awarded to ${winner.supplierName}, and can be reopened only on the web.`,
    );
  }
  const review = reviewOf(scope, decision);
  const subject = `The quotation from ${quotation.supplierName}`;
  if (quotation.status === review.status) throw refused(`${subject} is already rejected.`);

  await Quotation.update(review, { where: { id }, transaction });
  const isAward = review.status === 'accepted';
  if (isAward) {
    await Quotation.update(
      { ...review, status: 'rejected', reason: OTHER_ACCEPTED_REASON },
      { where: { packageId: held.id, status: 'received', withdrawn: false }, transaction },
    );
  }
  const { displayName } = await readUser(userId, transaction);
  const change = `${subject} was ${review.status} by ${displayName}.`;
  await raiseVersions(scope, [held], change, isAward ? 'awarded' : 'open');
  logDeed(scope, `${review.status} the quotation from ${quotation.supplierName} for ${held.name}`);
  return readPackage(scope, held.id);
}

export async function reopenPackage(scope: WriteScope, id: string) {
  const { held, winner, isDecided } = await lockPackage(scope, id);
  if (isDecided) {
    if (winner) await refuseUnderLiveOrder(scope, held.name, [winner.id]);
    await Quotation.update(
      { status: 'received', ...NO_REVIEW },
      { where: { packageId: id }, transaction: scope.transaction },
    );
    await raiseVersions(scope, [held], 'The office reopened this package.', 'open');
    const subject = winner
      ? `The award of ${held.name} to ${winner.supplierName}`
      : `The package ${held.name}`;
    await recordCorrection(scope, { recordId: id, action: 'reopened', subject });
  }
  return readPackage(scope, id);
}

export async function withdrawPackage(scope: WriteScope, id: string) {
  const { transaction } = scope;
  const { held, isDecided } = await lockPackage(scope, id);
  if (isDecided) {
    throw refused(
      `${held.name} has a decided quotation. Reopen the package before withdrawing it.`,
    );
  }
  if (held.status !== 'withdrawn') {
    await Quotation.update({ withdrawn: true }, { where: { packageId: id }, transaction });
    await raiseVersions(scope, [held], 'The office withdrew this package.', 'withdrawn');
    const subject = `The package ${held.name}`;
    await recordCorrection(scope, { recordId: id, action: 'withdrawn', subject });
  }
  return readPackage(scope, id);
}

/** A package goes with its last quotation. */
export async function withdrawQuotation(scope: WriteScope, id: string) {
  const { held, quotations, quotation } = await lockPackageOf(scope, id);
  if (quotation) {
    const named = `The quotation from ${quotation.supplierName}`;
    if (quotation.status !== 'received') {
      throw refused(`${named} is ${quotation.status}. Reopen the package before withdrawing it.`);
    }
    await Quotation.update({ withdrawn: true }, { where: { id }, transaction: scope.transaction });
    const status = quotations.length > 1 ? 'open' : 'withdrawn';
    await raiseVersions(scope, [held], `${named} was withdrawn.`, status);
    const subject = `${named} for ${held.name}`;
    await recordCorrection(scope, { recordId: id, action: 'withdrawn', subject });
  }
  return readPackage(scope, held.id);
}
