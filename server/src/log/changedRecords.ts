import { hash } from 'node:crypto';
import { runSql } from '../db/sql';
import { addChanged, type Note } from './notes';
import type { Found, ProjectScope, Source } from './sources';

export interface ChangedRecord {
  type: string;
  id: string;
  /** Of a computed record, to tell next time whether it has moved. */
  digest: string | null;
}

const GONE = 'gone';

async function findMoved(scope: ProjectScope, type: string, found: Found[]) {
  const logged = await runSql<Omit<ChangedRecord, 'type'>>(
    scope,
    'SELECT record_id AS id, digest FROM log_changes WHERE project_id = $1 AND type = $2',
    [scope.projectId, type],
  );
  const before = new Map(logged.map(({ id, digest }) => [id, digest]));
  const now = new Map(logged.map(({ id }) => [id, GONE]));
  for (const one of found) now.set(one.id, hash('sha1', JSON.stringify(one), 'base64url'));
  return [...now].flatMap(([id, digest]) =>
    digest === before.get(id) ? [] : { type, id, digest },
  );
}

/** The records that a write named, and all that follow from them. */
export async function findChangedRecords(scope: ProjectScope, sources: Source[], note: Note) {
  const changes: ChangedRecord[][] = [];
  const idsOf = (type: string) => [...(note.changed.get(type) ?? [])];

  for (const { kind, follows = [], compute } of sources) {
    const { type } = kind;
    for (const [topic, affected] of follows) {
      if (!note.changed.has(topic.type)) continue;
      const ids = (await affected(scope, idsOf(topic.type))).map(({ id }) => id);
      addChanged(note, kind, ids);
    }
    if (!note.changed.has(type)) continue;
    changes.push(
      compute
        ? await findMoved(scope, type, await compute(scope))
        : idsOf(type).map((id) => ({ type, id, digest: null })),
    );
  }
  return changes.flat();
}
