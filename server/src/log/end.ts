import { runSql } from '../db/sql';
import type { ProjectScope } from './sources';

/** The newest entry of a project's log. */
export interface LogEnd {
  position: number;
  stamp: string | null;
}

/** SQL for the `LogEnd` of the project that the expression `projectId` names. */
export function logEndSql(projectId: string) {
  return `coalesce((
    SELECT json_build_object('position', position, 'stamp', stamp)
    FROM log_ends WHERE log_ends.project_id = ${projectId}
  ), '{"position": 0, "stamp": null}')`;
}

export async function readLogEnd(scope: ProjectScope) {
  const [row] = await runSql<{ end: LogEnd }>(scope, `SELECT ${logEndSql('$1')} AS end`, [
    scope.projectId,
  ]);
  return row!.end;
}
