import type { BoqItem, BoqQuery, BoqRow as BoqRowReply } from '@quoin/contract/boq';
import { readSearch } from '@quoin/contract/rowSearch';
import { Op } from 'sequelize';
import { z } from 'zod';
import { runSql } from '../db/sql';
import { pageBy, readCursor, toPage } from '../http/paging';
import { lineTotal } from '../money';
import { BoqRow } from './models';
import { reviewPresenter } from './reviews';
import type { Scope } from './scope';

/** A request that reads more rows of a bill is answered on a worker thread. */
export const MOST_ROWS_IN_PLACE = 5000;

/** For work that may read every row of the project. */
export async function moveIfManyRows({ projectId, transaction, moveToThread }: Scope) {
  const count = await BoqRow.count({ where: { projectId }, transaction });
  if (count > MOST_ROWS_IN_PLACE) moveToThread?.();
}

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

const foundPlaceSchema = z.tuple([z.int().min(0).max(2), z.int()]);

async function searchRows(scope: Scope, search: string, query: BoqQuery) {
  const wanted = readSearch(search);
  if (!wanted) return { items: [], nextCursor: null };
  const { status = null, billId = null, section = null, changedSince = null, limit } = query;
  const [tier, position] = readCursor(query.cursor, foundPlaceSchema) ?? [0, -1];
  const { projectId } = scope;
  const found = await runSql<{ id: string; tier: number; position: string }>(
    scope,
    `SELECT id, tier, position FROM boq_rows, LATERAL (
       SELECT CASE WHEN starts_with(search_text, $ref) THEN 0
         WHEN strpos(search_text, $phrase) > 0 THEN 1 ELSE 2 END AS tier,
         replace(search_text, ' ', '') AS unspaced
     ) matched
     WHERE project_id = $projectId AND NOT removed AND (tier, position) > ($tier, $position)
       AND NOT EXISTS (SELECT FROM unnest($words::text[]) word WHERE strpos(unspaced, word) = 0)
       AND status = coalesce($status, status) AND bill_id = coalesce($billId, bill_id)
       AND ($section::text IS NULL OR section = $section)
       AND ($changedSince::timestamptz IS NULL OR status_changed_at >= $changedSince)
     ORDER BY tier, position LIMIT $limit::integer + 1`,
    { ...wanted, projectId, tier, position, status, billId, section, changedSince, limit },
  );
  const page = toPage(
    found,
    limit,
    (place) => [place.tier, Number(place.position)],
    ({ id }) => id,
  );
  const rows = await BoqRow.findAll({ where: { id: page.items }, raw: true });
  const places = new Map(page.items.map((id, place) => [id, place]));
  rows.sort((a, b) => places.get(a.id)! - places.get(b.id)!);
  return { ...page, items: rows.map(await rowPresenter(scope, rows)) };
}

export async function listRows(scope: Scope, query: BoqQuery) {
  const { status, billId, section, q, changedSince } = query;
  if (q) return searchRows(scope, q, query);
  const page = pageBy('position', 'ASC', query);
  const rows = await BoqRow.findAll(
    page.where({
      projectId: scope.projectId,
      removed: false,
      ...(status && { status }),
      ...(billId && { billId }),
      ...(section && { section }),
      ...(changedSince && { statusChangedAt: { [Op.gte]: changedSince } }),
    }),
  );
  return page.of(rows, await rowPresenter(scope, rows));
}
