import { boqRowSchema, type BoqRow } from '@quoin/contract/boq';
import { postBoqAcceptance, postRowDecision } from '@quoin/contract/endpoints/boq';
import { boqRowKind } from '@quoin/contract/records';
import { z } from 'zod';
import { projectLink } from '@/projects/links';
import { put } from '@/sync/keptKind';
import type { QueueItem } from '@/sync/queueItem';
import type { WriteKind } from '@/sync/writeKind';
import { decisionBody, VERBS, verdictSchema } from './verdict';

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

  async send({ projectId, payload }, { call }) {
    const { rows } = payload;
    const [only] = rows;
    if (only && rows.length === 1) {
      const body = decisionBody(payload, only.baseVersion);
      return [await call(postRowDecision, { params: { id: only.id }, body })];
    }
    const body = { rows: rows.map(({ id, baseVersion }) => ({ id, baseVersion })) };
    return (await call(postBoqAcceptance, { params: { id: projectId }, body })).items;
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

  changes: (rows) => rows.map((row) => put(boqRowKind, row.id, row)),

  describe: ({ decision, reason, rows }) => ({
    title: `${VERBS[decision]} ${nameRows(rows)}`,
    detail: reason ?? (rows.length > 1 ? listRefs(rows) : 'Bill of quantities'),
  }),

  route: ({ projectId }) => projectLink(projectId, 'boq'),
};
