import { runSql, type Connection } from '../db/sql';
import { logDeed, type Write } from '../log/notes';

const MEMBER = 'member';
const MOST_SHOWN = 20;

export function logTeamDeed(write: Write, userId: string, deed: string) {
  logDeed(write, deed, { type: MEMBER, id: userId });
}

/** The latest changes to who is in a project, newest first. */
export async function readTeamDeeds(connection: Connection, projectId: string) {
  const entries = await runSql<{ byName: string; deed: string; at: Date }>(
    connection,
    `SELECT display_name AS "byName", deed, at FROM log_entries JOIN users ON users.id = user_id
     WHERE project_id = $1 AND record_type = $2 ORDER BY position DESC LIMIT $3`,
    [projectId, MEMBER, MOST_SHOWN],
  );
  return entries.map((entry) => ({ ...entry, at: entry.at.toISOString() }));
}
