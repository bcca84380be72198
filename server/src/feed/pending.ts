import { runSql } from '../db/sql';
import type { Listed, ReaderScope, Source } from '../log/sources';
import type { Pass } from './cursor';

/** The records of one kind that a reader has still to be sent, in order. */
export interface Pending {
  source: Source;
  listed: Listed[];
}

function compare(a: Listed, b: Listed) {
  return (a.order ?? 0) - (b.order ?? 0) || Number(a.id > b.id) - Number(a.id < b.id);
}

async function changedLister(scope: ReaderScope, since: number, until: number) {
  const kinds = await runSql<{ type: string; ids: string[] }>(
    scope,
    `SELECT type, json_agg(record_id) AS ids FROM log_changes
     WHERE project_id = $1 AND position > $2 AND position <= $3 GROUP BY type`,
    [scope.projectId, since, until],
  );
  return ({ kind }: Source) =>
    kinds.find(({ type }) => type === kind.type)?.ids.map((id) => ({ id })) ?? [];
}

/**
 * A record that changes during a pass may be missed by it. That is safe: the change is logged after
 * `until`, and so the next pass brings it.
 */
export async function listPending(scope: ReaderScope, sources: Source[], pass: Pass) {
  const { since, until, after } = pass;
  const list =
    since === null
      ? (source: Source) => source.list(scope)
      : await changedLister(scope, since, until);

  const inOrder = [
    ...sources.filter(({ isLong }) => !isLong),
    ...sources.filter(({ isLong }) => isLong),
  ];
  const start = after ? inOrder.findIndex(({ kind }) => kind.type === after.type) : 0;

  const pending: Pending[] = [];
  for (const source of inOrder.slice(start)) {
    const isSent = (one: Listed) => source.kind.type === after?.type && compare(one, after) <= 0;
    const listed = (await list(source)).filter((one) => !isSent(one)).sort(compare);
    if (listed.length > 0) pending.push({ source, listed });
  }
  return pending;
}
