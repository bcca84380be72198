import { hash } from 'node:crypto';
import { inboxItemSchema, type InboxPage, type InboxQuery } from '@quoin/contract/inbox';
import { awaits, dueAt, mostPressingFirst, type InboxReader } from '@quoin/contract/inboxRules';
import type { Project } from '@quoin/contract/projects';
import { runSql, type Connection } from '../db/sql';
import { readCursor, toPage } from '../http/paging';
import type { LogEnd } from '../log/end';
import { readOpenItems } from './openItems';

type OwnProject = Pick<Project, 'id' | 'code' | 'name' | 'currency' | 'myRole' | 'archivedAt'> &
  LogEnd;

const placeSchema = inboxItemSchema.pick({
  kind: true,
  validUntil: true,
  projectCode: true,
  title: true,
  id: true,
});

/** Those of a user's projects that are in use: all, or the one that is named. */
export function readOwnProjects(connection: Connection, userId: string, projectId?: string) {
  return runSql<OwnProject>(
    connection,
    `SELECT id, code, name, currency, role AS "myRole", archived_at AS "archivedAt", position, stamp
     FROM memberships JOIN log_ends USING (project_id) JOIN projects ON id = project_id
     WHERE user_id = $1 AND archived_at IS NULL AND id = coalesce($2, id) ORDER BY id`,
    [userId, projectId ?? null],
  );
}

async function readersIn(connection: Connection, id: string, projects: OwnProject[]) {
  const teams = await runSql<{ projectId: string; editorIds: string[] }>(
    connection,
    `SELECT project_id AS "projectId", json_agg(user_id) AS "editorIds" FROM memberships
     WHERE project_id = ANY($1) AND role <> 'viewer' GROUP BY 1`,
    [projects.map((project) => project.id)],
  );
  const editors = new Map(teams.map(({ projectId, editorIds }) => [projectId, editorIds]));
  return new Map(
    projects.map((project): [string, InboxReader] => {
      const editorIds = new Set(editors.get(project.id));
      return [project.id, { id, project, mayEdit: (userId) => editorIds.has(userId) }];
    }),
  );
}

/** All that awaits a user in these projects of theirs, the most pressing first. */
export async function readInbox(
  connection: Connection,
  userId: string,
  projects: OwnProject[],
  isDue = dueAt(Date.now()),
) {
  const readers = await readersIn(connection, userId, projects);
  const open = await readOpenItems(connection, projects);
  return open
    .filter((item) => isDue(item) && awaits(item, readers.get(item.projectId)!))
    .sort(mostPressingFirst);
}

/** The logs' ends are read first, so the items are never older than the positions and the digest say. */
export async function listInbox(
  connection: Connection,
  userId: string,
  { projectId, noticeDays, unless, limit, cursor }: InboxQuery,
): Promise<InboxPage> {
  const after = readCursor(cursor, placeSchema);
  const now = new Date();
  const projects = await readOwnProjects(connection, userId, projectId);
  const basis = [userId, now.toISOString().slice(0, 10), noticeDays, projects];
  const digest = hash('sha1', JSON.stringify(basis), 'base64url');
  if (digest === unless) return { items: [], nextCursor: null, digest, positions: {} };

  const items = await readInbox(connection, userId, projects, dueAt(now.getTime(), noticeDays));
  const page = toPage(
    after ? items.filter((item) => mostPressingFirst(after, item) < 0) : items,
    limit,
    (item) => placeSchema.parse(item),
    (item) => item,
  );
  const positions = Object.fromEntries(projects.map(({ id, position }) => [id, position]));
  return { ...page, digest, positions };
}
