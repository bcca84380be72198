import { DEEDS_IN_FEED } from '@quoin/contract/deeds';
import { deedKind, projectKind } from '@quoin/contract/records';
import { runSql, type Connection } from '../db/sql';
import { findChangedRecords, type ChangedRecord } from './changedRecords';
import { takeNotes, type Note } from './notes';
import type { ProjectScope, Source } from './sources';

// A write locks the end of its project's log as its last step, and holds it until it commits. So
// positions become visible in order, and no reader can pass one that commits later. What follows
// from a change is looked up under the same lock, where every earlier write can be seen.

interface Writer extends Required<Connection> {
  sources: Source[];
  /** Left out for the server's own work. */
  userId?: string;
  moveToThread?(): void;
}

function lockEnd(scope: ProjectScope) {
  // A row that exists is locked by this, and not written.
  return runSql(
    scope,
    `INSERT INTO log_ends (project_id) VALUES ($1)
     ON CONFLICT (project_id) DO UPDATE SET position = 0 WHERE false`,
    [scope.projectId],
  );
}

/** Unless its deed says, a write is about the first record that it named, other than the project. */
function subjectOf({ subject, changed }: Note, sources: Source[]) {
  if (subject !== undefined) return subject;
  for (const [type, [id]] of changed) {
    const isRecord = sources.some(({ kind }) => kind.type === type);
    if (isRecord && type !== projectKind.type) return { type, id };
  }
  return null;
}

function entryOf(note: Note, { sources, userId }: Pick<Writer, 'sources' | 'userId'>) {
  const { deed = null, remark = null } = note;
  const { type = null, id = null } = subjectOf(note, sources) ?? {};
  return { userId: userId ?? null, deed, remark, recordType: type, recordId: id };
}

async function appendEntry(scope: ProjectScope, entry: object, changes: ChangedRecord[]) {
  const [end] = await runSql<{ position: number }>(
    scope,
    `WITH new_end AS (
       UPDATE log_ends SET position = position + 1, stamp = gen_random_uuid(),
         deed_count = deed_count + num_nonnulls($deed::text)
       WHERE project_id = $projectId
       RETURNING project_id, position, stamp, CASE WHEN $deed::text IS NOT NULL THEN deed_count END AS deed_number
     ), entry AS (
       INSERT INTO log_entries
         (project_id, position, stamp, deed_number, user_id, at, deed, remark, record_type, record_id)
       SELECT *, $userId::uuid, clock_timestamp(), $deed::text, $remark::text, $recordType::text, $recordId::text
       FROM new_end
     ), changes AS (
       INSERT INTO log_changes (project_id, position, type, record_id, digest)
       SELECT project_id, position, changed.*
       FROM new_end, unnest($types::text[], $ids::text[], $digests::text[]) changed
       UNION
       SELECT project_id, position, '${deedKind.type}', (deed_number % ${DEEDS_IN_FEED})::text, NULL
       FROM new_end WHERE deed_number IS NOT NULL
       ON CONFLICT (project_id, type, record_id)
       DO UPDATE SET position = excluded.position, digest = excluded.digest
     ), dated AS (
       -- A write to the project's own row has dated it, and whoever else holds the row will.
       UPDATE projects SET updated_at = clock_timestamp()
       WHERE $isActivity::boolean AND xmin <> pg_current_xact_id()::xid
         AND id = (SELECT id FROM projects WHERE id = $projectId FOR NO KEY UPDATE SKIP LOCKED)
     )
     SELECT position FROM new_end`,
    {
      ...entry,
      projectId: scope.projectId,
      isActivity: changes.some(({ type }) => type === projectKind.type),
      types: changes.map(({ type }) => type),
      ids: changes.map(({ id }) => id),
      digests: changes.map(({ digest }) => digest),
    },
  );
  return end!.position;
}

/**
 * Runs `work`, and adds what it logs to each project's log, as one entry. A route's `store` does
 * this. Let the transaction end straight afterwards: other writes wait for it.
 */
export async function withLog<Result>(
  { db, transaction, sources, userId, moveToThread }: Writer,
  work: () => Promise<Result>,
) {
  const { result, notes } = await takeNotes(transaction, work);
  const positions = new Map<string, number>();

  // Writes to several projects would deadlock unless all locked in the same order.
  for (const [projectId, note] of [...notes].sort(([a], [b]) => (a < b ? -1 : 1))) {
    const scope = { db, transaction, projectId, moveToThread };
    const entry = entryOf(note, { sources, userId });
    await lockEnd(scope);
    const changes = await findChangedRecords(scope, sources, note);
    if (changes.length > 0) positions.set(projectId, await appendEntry(scope, entry, changes));
  }
  return { result, positions };
}
