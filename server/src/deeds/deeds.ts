import type { Deed, DeedsQuery } from '@quoin/contract/deeds';
import { attachmentKind } from '@quoin/contract/records';
import { z } from 'zod';
import { runSql, type Connection } from '../db/sql';
import { readCursor, toPage } from '../http/paging';
import type { ProjectScope } from '../log/sources';
import { MEMBER } from '../projects/teamLog';

const MOST_TEAM_DEEDS = 20;

type Scope = Connection & { projectId: string };

/** It is looked up and never logged, since it must go when its photo is deleted. */
const CAPTION = `CASE WHEN record_type = '${attachmentKind.type}' THEN
  (SELECT nullif(caption, '') FROM attachments WHERE id = record_id::uuid) END`;

/** The newest of a project's deeds that meet the SQL condition `where`. */
export async function readDeeds(
  scope: Scope,
  where: string,
  bind: { limit: number; [name: string]: unknown },
) {
  const rows = await runSql<Omit<Deed, 'at'> & { at: Date }>(
    scope,
    `SELECT deed_number AS number, at, user_id AS "byId", deed AS text,
       coalesce(remark, ${CAPTION}) AS remark,
       (SELECT display_name FROM users WHERE id = user_id) AS "byName",
       CASE WHEN record_type IS NOT NULL THEN json_build_object('type', record_type, 'id', record_id)
       END AS record
     FROM log_entries WHERE project_id = $projectId AND ${where}
     ORDER BY deed_number DESC LIMIT $limit`,
    { ...bind, projectId: scope.projectId },
  );
  return rows.map((row): Deed => ({ ...row, at: row.at.toISOString() }));
}

export async function listDeeds(scope: Scope, { limit, cursor, before }: DeedsQuery) {
  const deeds = await readDeeds(scope, 'deed_number < $before::bigint', {
    before: readCursor(cursor, z.int()) ?? before ?? Number.MAX_SAFE_INTEGER,
    limit: limit + 1,
  });
  return toPage(
    deeds,
    limit,
    ({ number }) => number,
    (deed) => deed,
  );
}

/** The latest changes to who is in a project. */
export function readTeamDeeds(scope: Scope) {
  return readDeeds(scope, 'record_type = $type', { type: MEMBER, limit: MOST_TEAM_DEEDS });
}

/** The mark never moves back, so a phone that reports late makes nothing new again. */
export async function noteDeedsSeen(scope: ProjectScope, userId: string, number: number) {
  const [noted] = await runSql<{ seenBefore: number }>(
    scope,
    `WITH noted AS (
       UPDATE memberships SET deeds_seen = least($3, deed_count) FROM log_ends
       WHERE log_ends.project_id = $1 AND memberships.project_id = $1 AND user_id = $2
         AND deeds_seen < $3
     )
     SELECT deeds_seen AS "seenBefore" FROM memberships WHERE project_id = $1 AND user_id = $2`,
    [scope.projectId, userId, number],
  );
  return noted ?? { seenBefore: 0 };
}
