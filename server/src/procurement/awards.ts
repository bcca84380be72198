import type { Decision } from '@quoin/contract/decisions';
import { OTHER_ACCEPTED_REASON } from '@quoin/contract/quotations';
import { readUser } from '../auth/users';
import { refused } from '../http/errors';
import { logDeed, logRemark } from '../log/notes';
import { compare } from './comparisons';
import { recordCorrection } from './corrections';
import { refuseUnderLiveOrder } from './liveOrders';
import { Award, Quotation, type Package } from './models';
import { readPackage } from './packages';
import {
  lockPackage,
  lockPackageOf,
  raiseVersion,
  requireOpenAsSeen,
  revisePackage,
} from './packageVersions';
import { NO_REVIEW, reviewOf } from './reviews';
import type { LevellingScope, WriteScope } from './scope';
import { digestsOf, keepSheetsForGood } from './sheets';

const awardOf = ({ transaction }: LevellingScope, packageId: string) => ({
  where: { packageId, reopenedAt: null },
  transaction,
});

/** Gives the award its own copy of the package as it stands. Nothing is levelled again for it. */
export async function sealAward(scope: LevellingScope, packageId: string) {
  const record = { ...(await readPackage(scope, packageId)), award: null };
  const total = record.quotations.find(({ status }) => status === 'accepted')?.total;
  const { recommendedQuotationId } = record;
  await Award.update({ total, recommendedQuotationId, record }, awardOf(scope, packageId));
  await keepSheetsForGood(scope, digestsOf(record));
}

async function award(
  scope: WriteScope,
  { id: packageId, comparison }: Package,
  { id: quotationId, supplierName }: Quotation,
  review: ReturnType<typeof reviewOf>,
) {
  const { projectId, transaction } = scope;
  if (!comparison.quotations.find(({ id }) => id === quotationId)?.pricedCount) {
    throw refused(
      `${supplierName} prices no line of the bill as it is now, so there is nothing to award.`,
    );
  }
  await Quotation.update(
    { ...review, status: 'rejected', reason: OTHER_ACCEPTED_REASON },
    { where: { packageId, status: 'received', withdrawn: false }, transaction },
  );
  const { reason, reviewedBy: decidedBy, reviewedAt: decidedAt } = review;
  await Award.create(
    { projectId, packageId, quotationId, supplierName, reason, decidedBy, decidedAt },
    { transaction },
  );
}

export async function decideQuotation(scope: WriteScope, id: string, decision: Decision) {
  const { userId, transaction } = scope;
  const locked = await lockPackageOf(scope, id);
  await requireOpenAsSeen(scope, locked, decision.baseVersion);
  const { held, quotation } = locked;
  if (!quotation) throw refused('That quotation has been withdrawn.');
  const review = reviewOf(scope, decision);
  const subject = `The quotation from ${quotation.supplierName}`;
  if (quotation.status === review.status) throw refused(`${subject} is already rejected.`);

  await Quotation.update(review, { where: { id }, transaction });
  const { displayName } = await readUser(userId, transaction);
  const change = {
    sentence: `${subject} was ${review.status} by ${displayName}.`,
    decidedBy: userId,
  };
  logRemark(scope, review.reason);
  if (review.status === 'rejected') {
    logDeed(scope, `rejected the quotation from ${quotation.supplierName} for ${held.name}`);
    return revisePackage(scope, held.id, change);
  }

  logDeed(scope, `awarded ${held.name} to ${quotation.supplierName}`);
  await award(scope, held, quotation, review);
  await raiseVersion(scope, held.id, { ...change, status: 'awarded' });
  await sealAward(scope, held.id);
  return readPackage(scope, held.id);
}

/** Sets beside an award what its prices come to on the bill as it is now. */
export async function remeasureAward(scope: WriteScope, packageId: string) {
  const { held, winner } = await lockPackage(scope, packageId);
  const { comparison } = await compare(scope, held, winner ? [winner] : []);
  const totalIn = ({ quotations }: typeof comparison) =>
    quotations.find(({ id }) => id === winner?.id)?.total;
  const total = totalIn(comparison);
  const remeasuredTotal = total === totalIn(held.comparison) ? null : total;
  await Award.update({ remeasuredTotal }, awardOf(scope, packageId));
}

export async function reopenPackage(scope: WriteScope, id: string) {
  const { held, winner, isDecided } = await lockPackage(scope, id);
  if (!isDecided) return readPackage(scope, id);

  if (winner) await refuseUnderLiveOrder(scope, held.name, [winner.id]);
  await Quotation.update(
    { status: 'received', ...NO_REVIEW },
    { where: { packageId: id }, transaction: scope.transaction },
  );
  await Award.update({ reopenedAt: new Date(), remeasuredTotal: null }, awardOf(scope, id));
  const subject = winner
    ? `The award of ${held.name} to ${winner.supplierName}`
    : `The package ${held.name}`;
  await recordCorrection(scope, { recordId: id, action: 'reopened', subject });
  return revisePackage(scope, id, {
    sentence: 'The office reopened this package.',
    status: 'open',
  });
}
