import { idField } from '@quoin/contract/common';
import { getBoqRows } from '../procurement/billRoutes';
import type { PackageRow } from '../procurement/levelling/tender';
import { BoqRow } from '../procurement/models';
import { readPackageRows } from '../procurement/packageRows';
import { scopeOf } from '../procurement/scope';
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
export const amountField = (id: string) => `amount.${id}`;

export interface QuotedRow extends Omit<PackageRow, 'alternate'> {
  alternate?: string | null;
  removed?: boolean;
}

/** The rows for whose rate or amount there is some text. */
export function rowIdsOf(fields: Texts = {}) {
  const ids = Object.entries(fields).flatMap(([name, text]) =>
    text?.trim() ? (/^(?:rate|amount)\.(.+)/.exec(name)?.[1] ?? []) : [],
  );
  return [...new Set(ids)].filter((id) => rowId.safeParse(id).success);
}

/** A package's lines, if there is one, and then the other bill rows among `ids`. */
export async function findRows(visit: ProjectVisit, ids: string[], packageId?: string) {
  const lines: QuotedRow[] = packageId ? await readPackageRows(scopeOf(visit), packageId) : [];
  const known = new Set(lines.map(({ id }) => id));
  const where = { projectId: visit.project.id, id: ids.filter((id) => !known.has(id)) };
  return lines.concat(await BoqRow.findAll({ where, order: ['position', 'id'], raw: true }));
}

interface RowPage {
  rows: QuotedRow[];
  previous?: string;
  next?: string;
}

export function ownPage(own: QuotedRow[], place: string): RowPage {
  const places = own.map(({ id }) => OWN_ROWS + id);
  const start = Math.max(places.indexOf(place), 0);
  return {
    rows: own.slice(start, start + ROWS_AT_A_TIME),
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
  return { rows: items, next: nextCursor ? FOUND_ROWS + nextCursor : undefined };
}
