import type { Role } from '@quoin/contract/projects';
import type { RecordKind } from '@quoin/contract/records';
import { runSql, type Connection } from '../db/sql';

/** What a write can say has changed: a kind of record, or anything else that records follow. */
export interface Topic {
  type: string;
}

export interface ProjectScope extends Required<Connection> {
  projectId: string;
  /** Left out where no request is being answered. */
  moveToThread?(): void;
}

/** One snapshot of a project, as one of its members reads it. */
export interface ReaderScope extends ProjectScope {
  role: Role;
  moveToThread(): void;
}

export interface Listed {
  id: string;
  order?: number;
}

export interface Found<Shape = unknown> extends Listed {
  record: Shape;
}

/** Gives the ids of the records that change when these of a topic do. */
type Affected = (scope: ProjectScope, ids: string[]) => Listed[] | Promise<Listed[]>;

interface Stored<Shape> {
  /** Every record of the project, with the `order` in which a first download should bring them. */
  list(scope: ReaderScope): Listed[] | Promise<Listed[]>;
  /** Those of `ids` that `list` would give. The feed reports any other as gone. */
  read(scope: ReaderScope, ids: string[]): Promise<Found<Shape>[]>;
  /** A kind that is followed must come earlier in the features' `records`. */
  follows?: [Topic, Affected][];
  /** Puts it after the lists. */
  isLong?: boolean;
  /** Whether any of these is so long that it must be read on a worker thread. */
  isHeavy?(scope: ProjectScope, ids: string[]): Promise<boolean>;
}

interface Computed<Shape> {
  compute(scope: ProjectScope): Promise<Found<Shape>[]>;
  follows: Topic[];
}

/** Where the feed finds one kind of record. */
export interface Source extends Stored<unknown> {
  kind: RecordKind;
  compute?: Computed<unknown>['compute'];
}

export const sameIds: Affected = (_scope, ids) => ids.map((id) => ({ id }));

/** For a kind that has one record in a project, under the project's id. */
export const theProject = ({ projectId }: ProjectScope) => [{ id: projectId }];

/** About 15,000 records. */
const LONGEST_LIST_IN_PLACE = 1024 * 1024;

/** Finds `id`, and perhaps `order`, with SQL that can use `$projectId` and a topic's `$ids`. */
export function selectIds(sql: string) {
  return async (scope: ProjectScope, ids: string[] = []) => {
    // One text is read several times faster than thousands of rows.
    const [found] = await runSql<{ json: string }>(
      scope,
      `SELECT coalesce(json_agg(listed), '[]')::text AS json FROM (${sql}) listed`,
      { projectId: scope.projectId, ids },
    );
    if (found!.json.length > LONGEST_LIST_IN_PLACE) scope.moveToThread?.();
    return JSON.parse(found!.json) as Listed[];
  };
}

/** Records whose ids a write knows, or can look up. */
export function storedRecords<Shape>(
  kind: RecordKind<Shape>,
  stored: Stored<NoInfer<Shape>>,
): Source {
  return { kind, ...stored };
}

/**
 * Records that are worked out from many others. Whenever a topic that they follow changes, the log
 * works them all out again, and notes those that have moved.
 */
export function computedRecords<Shape>(
  kind: RecordKind<Shape>,
  { compute, follows }: Computed<NoInfer<Shape>>,
): Source {
  const bySnapshot = new WeakMap<ReaderScope, Found[]>();

  async function list(scope: ReaderScope) {
    if (!bySnapshot.has(scope)) bySnapshot.set(scope, await compute(scope));
    return bySnapshot.get(scope)!;
  }

  return {
    kind,
    compute,
    follows: follows.map((topic) => [topic, theProject]),
    list,
    async read(scope, ids) {
      const wanted = new Set(ids);
      return (await list(scope)).filter(({ id }) => wanted.has(id));
    },
  };
}
