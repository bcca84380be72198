import type { BoqRow } from '@quoin/contract/boq';

/** The same rows, each replaced by a later version of itself where `changed` has one. */
export function withChanges(rows: BoqRow[], changed: BoqRow[]) {
  if (changed.length === 0) return rows;
  const changes = new Map(changed.map((row) => [row.id, row]));
  return rows.map((row) => {
    const change = changes.get(row.id);
    return change && change.version > row.version ? change : row;
  });
}

/** Every row of either list, once, in its later version. */
export function mergeChanges(held: BoqRow[], arrived: BoqRow[]) {
  const known = new Set(held.map(({ id }) => id));
  return withChanges(held, arrived).concat(arrived.filter(({ id }) => !known.has(id)));
}
