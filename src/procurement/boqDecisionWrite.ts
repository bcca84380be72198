import { boqRowSchema, type BoqRow } from '@quoin/contract/boq';
import { pageSchema } from '@quoin/contract/common';
import { z } from 'zod';
import { projectLink } from '@/projects/links';
import type { QueueItem } from '@/sync/queueItem';
import type { WriteKind } from '@/sync/writeKind';
import { cacheRows } from './boqRecords';
import { VERBS, verdictSchema } from './verdict';

const MOST_REFS_NAMED = 6;

const rowDecisionSchema = verdictSchema.extend({
  /** Several only in an acceptance. */
  rows: z.array(z.object({ id: z.string(), ref: z.string(), baseVersion: z.int() })).min(1),
});
export type RowDecision = z.infer<typeof rowDecisionSchema>;

/** A conflict holds the one row that was decided, or those of a selection that have moved on. */
type Overtaken = BoqRow | BoqRow[];

export type QueuedRowDecision = QueueItem<RowDecision, Overtaken>;

export function nameRows(rows: { ref: string }[]) {
  return rows.length === 1 ? `row ${rows[0]?.ref}` : `${rows.length} rows`;
}

export function listRefs(rows: { ref: string }[]) {
  const named = rows.slice(0, MOST_REFS_NAMED).map(({ ref }) => ref);
  const rest = rows.length - named.length;
  return named.join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}

export const boqDecisionWrite: WriteKind<RowDecision, BoqRow[], Overtaken> = {
  name: 'boqDecision',
  payload: rowDecisionSchema,
  current: z.union([boqRowSchema, z.array(boqRowSchema)]),
  records: ({ rows }) => rows.map(({ id }) => id),

  async send({ projectId, payload: { decision, reason, rows } }, { post }) {
    const [only] = rows;
    if (only && rows.length === 1) {
      const body = { decision, reason, baseVersion: only.baseVersion };
      return [await post(`/boq-rows/${only.id}/decision`, boqRowSchema, body)];
    }
    const body = { rows: rows.map(({ id, baseVersion }) => ({ id, baseVersion })) };
    const path = `/projects/${projectId}/boq-acceptances`;
    return (await post(path, pageSchema(boqRowSchema), body)).items;
  },

  advance(later, accepted, decided) {
    const bases = new Map(accepted.payload.rows.map(({ id, baseVersion }) => [id, baseVersion]));
    const versions = new Map(decided.map(({ id, version }) => [id, version]));
    // An older base has not seen a colleague's decision, and must meet it as a conflict.
    const rows = later.payload.rows.map((row) =>
      row.baseVersion === bases.get(row.id)
        ? { ...row, baseVersion: versions.get(row.id) ?? row.baseVersion }
        : row,
    );
    return { ...later, payload: { ...later.payload, rows } };
  },

  accept: (rows, { projectId }, { cache }) => cacheRows(cache, projectId, rows),

  describe: ({ decision, reason, rows }) => ({
    title: `${VERBS[decision]} ${nameRows(rows)}`,
    detail: reason ?? (rows.length > 1 ? listRefs(rows) : 'Bill of quantities'),
  }),

  route: ({ projectId }) => projectLink(projectId, 'boq'),
};
