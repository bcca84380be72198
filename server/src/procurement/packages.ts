import type { PageQuery } from '@quoin/contract/common';
import type { Award as AwardReply, PackageSummary } from '@quoin/contract/packages';
import { packageNameField, type QuotationSummary } from '@quoin/contract/quotations';
import { Op, type WhereOptions } from 'sequelize';
import { withUserName } from '../auth/users';
import { readCursor, toPage } from '../http/paging';
import { Award, Package, Quotation } from './models';
import { isSameName } from './names';
import { reviewPresenter } from './reviews';
import type { Scope } from './scope';

export const NOT_WITHDRAWN = { status: { [Op.ne]: 'withdrawn' } };

/** A page ends with the package that takes it past this. */
const PAGE_BYTES = 1024 * 1024;

export function findPackage({ transaction }: Scope, id: string) {
  return Package.findByPk(id, { raw: true, rejectOnEmpty: true, transaction });
}

export async function findPackageNamed({ projectId, transaction }: Scope, name: string) {
  const packages = await Package.findAll({
    attributes: ['id', 'name', 'status', 'takenAlternates'],
    where: { projectId, ...NOT_WITHDRAWN },
    raw: true,
    transaction,
  });
  return packages.find((held) => isSameName(held.name, name));
}

export function findQuotations({ transaction }: Scope, packages: { id: string }[]) {
  return Quotation.findAll({
    where: { packageId: packages.map(({ id }) => id), withdrawn: false },
    order: ['supplierName'],
    raw: true,
    transaction,
  });
}

/** Newest first, and without their records. */
export function findAwards({ transaction }: Scope, where: WhereOptions<Award>) {
  return Award.findAll({
    ...withUserName('decider'),
    attributes: { exclude: ['record'] },
    where,
    order: [['decidedAt', 'DESC']],
    transaction,
  });
}

export function presentAward(award: Award): AwardReply {
  return {
    id: award.id,
    quotationId: award.quotationId,
    supplierName: award.supplierName,
    total: award.total,
    reason: award.reason,
    recommendedQuotationId: award.recommendedQuotationId,
    decidedByName: award.decider.displayName,
    decidedAt: award.decidedAt.toISOString(),
    remeasuredTotal: award.remeasuredTotal,
    reopenedAt: award.reopenedAt?.toISOString() ?? null,
  };
}

/**
 * The figures come from the package's own row, with its version. So a change that lands during the
 * reads below leaves an old version beside old figures, and a decision on those is a conflict.
 */
export async function summarisePackages(scope: Scope, packages: Package[]) {
  const quotationIds = packages.flatMap(({ comparison }) =>
    comparison.quotations.map(({ id }) => id),
  );
  const { transaction } = scope;
  const quotations = await Quotation.findAll({
    where: { id: quotationIds },
    raw: true,
    transaction,
  });
  const byId = new Map(quotations.map((quotation) => [quotation.id, quotation]));
  const awarded = packages.flatMap(({ id, status }) => (status === 'awarded' ? id : []));
  const awards = await findAwards(scope, { packageId: awarded, reopenedAt: null });
  const presentReview = await reviewPresenter(scope, quotations);

  return packages.map((held): PackageSummary => {
    const { id, projectId, name, version, lastChange, status, costCode } = held;
    const { bytes, quotations: ranked, ...figures } = held.comparison;
    const award = awards.find(({ packageId }) => packageId === id);
    return {
      ...{ id, projectId, name, version, lastChange, status, costCode },
      award: award ? presentAward(award) : null,
      liveOrderId: award?.liveOrder?.id ?? null,
      ...figures,
      quotations: ranked.map((own): QuotationSummary => {
        const quotation = byId.get(own.id)!;
        const { supplierName, adjustments, validUntil, leadTime, qualifications } = quotation;
        const { document } = quotation;
        return {
          ...{ projectId, packageId: id, packageName: name, supplierName },
          status: quotation.status,
          ...presentReview(quotation),
          receivedAt: quotation.receivedAt.toISOString(),
          ...{ adjustments, validUntil, leadTime, qualifications },
          document: document && { name: document.name, addedAt: document.addedAt },
          ...own,
        };
      }),
    };
  });
}

export async function listPackages(scope: Scope, { limit, cursor }: PageQuery) {
  const after = readCursor(cursor, packageNameField);
  const packages = await Package.findAll({
    where: {
      projectId: scope.projectId,
      ...NOT_WITHDRAWN,
      ...(after && { name: { [Op.gt]: after } }),
    },
    order: ['name'],
    limit: limit + 1,
    raw: true,
  });
  let bytes = 0;
  const fitting = packages.findIndex(({ comparison }) => (bytes += comparison.bytes) > PAGE_BYTES);
  const page = toPage(
    packages,
    fitting < 0 ? limit : Math.min(limit, fitting + 1),
    ({ name }) => name,
    (found) => found,
  );
  return { ...page, items: await summarisePackages(scope, page.items) };
}

/** Every package of the project, by name. */
export async function readPackages(scope: Scope) {
  const { projectId, transaction } = scope;
  const where = { projectId, ...NOT_WITHDRAWN };
  const packages = await Package.findAll({ where, order: ['name'], raw: true, transaction });
  return summarisePackages(scope, packages);
}

export async function readPackage(scope: Scope, id: string) {
  const [summary] = await summarisePackages(scope, [await findPackage(scope, id)]);
  return summary!;
}
