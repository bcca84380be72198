import type { BoqItem, BoqQuery, BoqRow as BoqRowReply } from '@quoin/contract/boq';
import { Op } from 'sequelize';
import { pageBy } from '../http/paging';
import { lineTotal } from '../money';
import { BoqRow } from './models';
import { reviewPresenter } from './reviews';
import type { Scope } from './scope';

export function presentItem(row: Omit<BoqItem, 'expectedAmount'>): BoqItem {
  const { ref, section, description, kind, quantity, unit, rate, amount, flag } = row;
  const expectedAmount = flag === 'amountDiffers' && rate ? lineTotal(quantity ?? 1, rate) : null;
  return { ref, section, description, kind, quantity, unit, rate, amount, flag, expectedAmount };
}

export async function rowPresenter(scope: Scope, rows: BoqRow[]) {
  const presentReview = await reviewPresenter(scope, rows);
  return (row: BoqRow): BoqRowReply => ({
    id: row.id,
    projectId: row.projectId,
    billId: row.billId,
    ...presentItem(row),
    status: row.status,
    ...presentReview(row),
    version: row.version,
    removed: row.removed,
  });
}

function holding(text: string) {
  const like = { [Op.iLike]: `%${text.replace(/[\\%_]/g, '\\$&')}%` };
  return { [Op.or]: [{ ref: like }, { description: like }, { section: like }] };
}

export async function listRows(scope: Scope, query: BoqQuery) {
  const { status, billId, q, changedSince } = query;
  const page = pageBy('position', 'ASC', query);
  const rows = await BoqRow.findAll(
    page.where({
      projectId: scope.projectId,
      removed: false,
      ...(status && { status }),
      ...(billId && { billId }),
      ...(q && holding(q)),
      ...(changedSince && { statusChangedAt: { [Op.gte]: changedSince } }),
    }),
  );
  return page.of(rows, await rowPresenter(scope, rows));
}
