import { idField } from '@quoin/contract/common';
import { Op } from 'sequelize';
import { getBoqRows } from '../procurement/billRoutes';
import { BoqRow } from '../procurement/models';
import type { ProjectVisit } from './audiences';
import type { Texts } from './forms';
import { filtersOf } from './paging';

// A quotation is typed a page of rows at a time. A place names that page: the quotation's own rows
// from the id that follows, or the rows that a search of the bills finds after a cursor.
export const OWN_ROWS = 'own:';
export const FOUND_ROWS = 'found:';

const ROWS_AT_A_TIME = 100;
const rowId = idField();

export const rateField = (id: string) => `rate.${id}`;

/** The rows for whose rate there is some text. */
export function rowIdsOf(fields: Texts = {}) {
  return Object.keys(fields)
    .map((name) => name.slice(rateField('').length))
    .filter((id) => fields[rateField(id)]?.trim() && rowId.safeParse(id).success);
}

export function findRows({ project }: ProjectVisit, ids: string[], refs: string[] = []) {
  const where = { projectId: project.id, [Op.or]: [{ id: ids }, { ref: refs, removed: false }] };
  return BoqRow.findAll({ where, order: ['position', 'id'], raw: true });
}

interface RowPage {
  ids: string[];
  previous?: string;
  next?: string;
}

export function ownPage(own: BoqRow[], place: string): RowPage {
  const places = own.map(({ id }) => OWN_ROWS + id);
  const start = Math.max(places.indexOf(place), 0);
  return {
    ids: own.slice(start, start + ROWS_AT_A_TIME).map(({ id }) => id),
    previous: start > 0 ? (places[start - ROWS_AT_A_TIME] ?? OWN_ROWS) : undefined,
    next: places[start + ROWS_AT_A_TIME],
  };
}

export async function foundPage(
  { call, project }: ProjectVisit,
  { q, billId }: Texts,
  place: string,
): Promise<RowPage> {
  const search = filtersOf({ q, billId, cursor: place.slice(FOUND_ROWS.length) });
  const query = { ...search, limit: ROWS_AT_A_TIME };
  const { items, nextCursor } = await call(getBoqRows, project.id, { query });
  return { ids: items.map(({ id }) => id), next: nextCursor ? FOUND_ROWS + nextCursor : undefined };
}
