import { randomUUID } from 'node:crypto';
import type { BillEffect } from '@quoin/contract/boq';
import { Op } from 'sequelize';
import { runSql } from '../db/sql';
import { refused } from '../http/errors';
import { PREVIEW_ROWS } from '../imports/limits';
import { sumAmounts } from '../money';
import { reviseBill, type GivenRow } from './billRevision';
import { findOrderedRows, nameOrder } from './liveOrders';
import { Bill, BoqRow } from './models';
import { isSameName } from './names';
import { findPackagesPricing } from './packageRows';
import { presentItem } from './rows';
import type { Scope } from './scope';

const MOST_DIFFERENCES_SHOWN = 200;

type Revision = ReturnType<typeof reviseBill<BoqRow>>;

const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

/** The other bills that hold half of these rows' work or more, or half of whose work it holds. */
function findOverlaps(given: GivenRow[], bills: Bill[], others: BoqRow[]) {
  const workOf = ({ description, unit }: Pick<BoqRow, 'description' | 'unit'>) =>
    `${description}\n${unit}`.toLowerCase();
  const work = new Set(others.length > 0 ? given.map(workOf) : []);
  return bills.flatMap(({ id: billId, name }) => {
    const own = others.filter((row) => row.billId === billId);
    const shared = own.filter((row) => work.has(workOf(row)));
    if (shared.length * 2 < Math.max(Math.min(own.length, given.length), 1)) return [];
    const amount = sumAmounts(shared.map((row) => row.amount ?? 0));
    return { billId, name, rows: shared.length, amount };
  });
}

async function findQuotedRows(scope: Scope, rowIds: string[]) {
  const rows = await runSql<{ id: string }>(
    scope,
    `SELECT DISTINCT row_id AS id FROM quotation_lines JOIN quotations ON quotation_id = id
     WHERE NOT withdrawn AND row_id = ANY($1)`,
    [rowIds],
  );
  return new Set(idsOf(rows));
}

/** Refuses a file that takes work from under a live order, unless keeping rates would mend that. */
async function guardOrders(scope: Scope, { rows, removed }: Revision) {
  const going = [
    ...removed.map((row) => ({ row, fate: 'would leave the bill', canStay: false })),
    ...rows.flatMap(({ before, after, otherWork }) => {
      if (!before || before.id === after.id) return [];
      const canStay = otherWork === 'description';
      return { row: before, fate: `would change its ${otherWork}`, canStay };
    }),
  ];
  const ordered = await findOrderedRows(scope, idsOf(going.map(({ row }) => row)));
  const faults = going.flatMap(({ row, fate, canStay }) => {
    const order = ordered.get(row.id);
    return order ? { text: `Row ${row.ref} ${fate}, but is on ${nameOrder(order)}.`, canStay } : [];
  });
  const fatal = faults.find(({ canStay }) => !canStay);
  if (fatal) throw refused(`${fatal.text} Check the file, or close or void that order first.`);
  return faults[0] ? `${faults[0].text} Keep its rates, or close or void that order first.` : null;
}

/** What storing these rows under this name would do. It stores nothing. */
export async function planBill(
  scope: Scope,
  name: string,
  given: GivenRow[],
  keepRates: string[] = [],
) {
  const { projectId, transaction } = scope;
  const bills = await Bill.findAll({
    where: { projectId },
    order: ['number'],
    raw: true,
    transaction,
  });
  const replaced = bills.find((bill) => !bill.withdrawn && isSameName(bill.name, name));
  const bill = replaced ?? { id: randomUUID(), name, number: bills.length + 1, version: 0 };

  const held = await BoqRow.findAll({
    where: { billId: bill.id },
    order: ['position'],
    raw: true,
    transaction,
  });
  const others = await BoqRow.findAll({
    attributes: ['billId', 'ref', 'description', 'unit', 'amount'],
    where: { projectId, removed: false, billId: { [Op.ne]: bill.id } },
    raw: true,
    transaction,
  });
  const otherRefs = others.map(({ ref }) => ref);
  const { rows, removed } = reviseBill(given, held, otherRefs, keepRates);

  const revised = rows.filter(({ isNew, isUnchanged }) => !isNew && !isUnchanged);
  const outdated = [...revised.flatMap(({ before }) => before ?? []), ...removed];
  const outdatedIds = idsOf([...revised.map(({ before, after }) => before ?? after), ...removed]);
  const reworked = rows.flatMap(({ before, after, otherWork }) =>
    before && otherWork ? { before, after, otherWork } : [],
  );
  const isChanged = removed.length > 0 || rows.some(({ isUnchanged }) => !isUnchanged);
  const quoted = await findQuotedRows(scope, idsOf(reworked.map(({ before }) => before)));
  return {
    ...{ bill, replaces: Boolean(replaced), rows, removed, outdatedIds },
    undone: outdated.filter(({ status }) => status !== 'imported'),
    reworked: reworked.filter(({ before }) => quoted.has(before.id)),
    packages: await findPackagesPricing(scope, outdatedIds, isChanged ? bill.id : null),
    overlaps: findOverlaps(given, bills, others),
    obstacle: await guardOrders(scope, { rows, removed }),
  };
}

export type BillPlan = Awaited<ReturnType<typeof planBill>>;

export function reportBill(plan: BillPlan): BillEffect {
  const { bill, replaces, rows, removed, packages } = plan;
  const differing = [
    ...rows.filter(({ isUnchanged }) => !isUnchanged),
    ...removed.map((before) => ({ before, after: undefined })),
  ];
  return {
    billId: replaces ? bill.id : null,
    name: bill.name,
    replaces,
    changes: {
      added: differing.filter(({ before }) => !before).length,
      changed: differing.filter(({ before, after }) => before && after).length,
      unchanged: rows.filter(({ isUnchanged }) => isUnchanged).length,
      removed: removed.length,
      decisionsUndone: plan.undone.length,
    },
    affectedPackages: packages.map(({ name, status }) => ({
      name,
      isAwarded: status === 'awarded',
    })),
    reworked: plan.reworked.map(({ before, after, otherWork }) => ({
      before: presentItem(before),
      after: presentItem(after),
      canKeepRates: otherWork === 'description',
      keepsRates: before.id === after.id,
    })),
    overlaps: plan.overlaps,
    obstacle: plan.obstacle,
    firstRows: rows.slice(0, PREVIEW_ROWS).map(({ after }) => presentItem(after)),
    differences: differing
      .slice(0, replaces ? MOST_DIFFERENCES_SHOWN : 0)
      .map(({ before, after }) => ({
        before: before ? presentItem(before) : null,
        after: after ? presentItem(after) : null,
      })),
  };
}

/** All that a person agrees to in confirming a preview. */
export function effectOfBill({ bill, rows, undone, reworked, packages, overlaps }: BillPlan) {
  return [
    [bill.name, bill.version],
    rows.map(({ after: { id, ...content } }) => Object.values(content)),
    undone.map(({ id, version }) => [id, version]),
    reworked.map(({ before }) => before.id),
    packages,
    overlaps,
  ];
}
