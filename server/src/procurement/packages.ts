import { setImmediate } from 'node:timers/promises';
import type { PageQuery } from '@quoin/contract/common';
import { newQuotationSchema, type Package as PackageReply } from '@quoin/contract/quotations';
import { Op } from 'sequelize';
import { runSql } from '../db/sql';
import { readCursor, toPage } from '../http/paging';
import { level, type PricedRow } from './levelling';
import { findLiveOrders } from './liveOrders';
import { Package, Quotation } from './models';
import { reviewPresenter } from './reviews';
import type { Scope } from './scope';

export const NOT_WITHDRAWN = { status: { [Op.ne]: 'withdrawn' } };

export function findQuotations({ transaction }: Scope, packages: { id: string }[]) {
  return Quotation.findAll({
    where: { packageId: packages.map(({ id }) => id), withdrawn: false },
    order: ['supplierName'],
    raw: true,
    transaction,
  });
}

async function readRates(scope: Scope, quotationIds: string[]) {
  const quoted = await runSql<{ id: string; rates: [rowId: string, rate: string][] }>(
    scope,
    `SELECT quotation_id AS id, json_agg(ARRAY[row_id::text, rate::text]) AS rates
     FROM quotation_lines WHERE quotation_id = ANY($1) GROUP BY 1`,
    [quotationIds],
  );
  return new Map(quoted.map(({ id, rates }) => [id, new Map(rates)]));
}

/** By package. */
async function readPricedRows(scope: Scope, quotationIds: string[]) {
  const rows = await runSql<PricedRow & { packageId: string }>(
    scope,
    `SELECT package_id AS "packageId", id, ref, section, description, kind, quantity, unit, rate
     FROM boq_rows JOIN (
       SELECT DISTINCT package_id, row_id FROM quotations JOIN quotation_lines ON quotation_id = id
       WHERE quotation_id = ANY($1)
     ) priced ON row_id = id
     WHERE NOT removed ORDER BY position`,
    [quotationIds],
  );
  const byPackage: Record<string, PricedRow[]> = {};
  for (const row of rows) (byPackage[row.packageId] ??= []).push(row);
  return byPackage;
}

/**
 * The packages are read before their contents. A change that lands in between leaves an old version
 * beside new prices, which a decision then trips on; the other order would hide the change.
 */
async function packagePresenter(scope: Scope, packages: Package[]) {
  const quotations = await findQuotations(scope, packages);
  const ids = quotations.map(({ id }) => id);
  const rates = await readRates(scope, ids);
  const rows = await readPricedRows(scope, ids);
  const orders = await findLiveOrders(scope, ids);
  const presentReview = await reviewPresenter(scope, quotations);

  return ({ id, projectId, name, version, lastChange, status }: Package): PackageReply => {
    const own = quotations.filter(({ packageId }) => packageId === id);
    const bids = own.map((quotation) => ({
      id: quotation.id,
      rates: rates.get(quotation.id) ?? new Map<string, string>(),
      quotation,
    }));
    const { lines, ranked } = level(rows[id] ?? [], bids);
    const order = orders.find(({ quotationId }) => bids.some((bid) => bid.id === quotationId));
    return {
      id,
      projectId,
      name,
      version,
      lastChange,
      status,
      liveOrderId: order?.id ?? null,
      lines,
      quotations: ranked.map(({ bid: { quotation }, ...prices }) => ({
        id: quotation.id,
        projectId,
        packageId: id,
        packageName: name,
        supplierName: quotation.supplierName,
        status: quotation.status,
        ...presentReview(quotation),
        receivedAt: quotation.receivedAt.toISOString(),
        ...prices,
      })),
    };
  };
}

export async function levelPackages(scope: Scope, packages: Package[]) {
  const present = await packagePresenter(scope, packages);
  const levelled: PackageReply[] = [];
  for (const found of packages) {
    levelled.push(present(found));
    // Levelling many long packages in one go would hold up every other request.
    await setImmediate();
  }
  return levelled;
}

export async function listPackages(scope: Scope, { limit, cursor }: PageQuery) {
  const after = readCursor(cursor, newQuotationSchema.shape.packageName);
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
  const page = toPage(
    packages,
    limit,
    ({ name }) => name,
    (found) => found,
  );
  return { ...page, items: await levelPackages(scope, page.items) };
}

export async function readPackage(scope: Scope, id: string) {
  const { transaction } = scope;
  const found = await Package.findByPk(id, { raw: true, rejectOnEmpty: true, transaction });
  return (await packagePresenter(scope, [found]))(found);
}

/** Undefined unless the quotation is this project's and has not been withdrawn. */
export async function readQuotation(scope: Scope, id: string) {
  const { projectId, transaction } = scope;
  const found = await Quotation.findOne({ where: { id, projectId }, raw: true, transaction });
  if (!found) return undefined;
  const { quotations } = await readPackage(scope, found.packageId);
  return quotations.find((quotation) => quotation.id === id);
}
