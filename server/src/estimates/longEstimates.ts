import { runSql, type Connection } from '../db/sql';
import type { Scope } from '../procurement/scope';

/** Reading more would hold up other requests noticeably. */
const MOST_LINES_IN_PLACE = 2500;

export async function isAnyLong(connection: Connection, ids: string[]) {
  const long = await runSql(
    connection,
    `SELECT id FROM estimates
     JOIN estimate_versions version ON estimate_id = id AND version.number = server_version
     WHERE id = ANY($1) AND line_count > $2`,
    [ids, MOST_LINES_IN_PLACE],
  );
  return long.length > 0;
}

/** Moves the request to a worker thread, where the connection is a request's scope. */
export function moveIfLong(
  { moveToThread }: Omit<Scope, 'projectId'>,
  version: { lineCount: number },
) {
  if (version.lineCount > MOST_LINES_IN_PLACE) moveToThread?.();
}
