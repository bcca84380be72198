import { withValues } from '@quoin/contract/calcInputs';
import {
  inputValuesSchema,
  revisionSchema,
  type CalcRevision,
  type NewRevision,
} from '@quoin/contract/calculations';
import { z } from 'zod';
import { compareVersions } from '@/sync/merge';
import type { QueueItem } from '@/sync/queueItem';
import type { WriteKind } from '@/sync/writeKind';
import { queuedEditLink } from './links';
import { cacheRevision } from './records';

const revisionEditSchema = z.object({
  calculationId: z.string(),
  title: z.string(),
  /** Every input as the form first showed it, earlier queued edits included. */
  base: inputValuesSchema,
  /** Only what the user changed. The server keeps the other inputs as they are. */
  changes: inputValuesSchema,
  note: z.string(),
  proposalId: z.string().optional(),
});
export type RevisionEdit = z.infer<typeof revisionEditSchema>;

export type QueuedEdit = QueueItem<RevisionEdit, CalcRevision>;

/** A revision's inputs as they will be once the waiting edits have all synced. */
export function inputsAfter({ inputs }: CalcRevision, edits: readonly QueuedEdit[]) {
  return edits.reduce((held, { payload }) => withValues(held, payload.changes), inputs);
}

/** Sets an edit beside a revision that it has not seen, input by input. */
export function compareWithRevision({ base, changes }: RevisionEdit, revision: CalcRevision) {
  return compareVersions({
    base: Object.entries(base),
    mine: Object.entries({ ...base, ...changes }),
    theirs: revision.inputs.map(({ key, value }) => [key, value] as const),
  });
}

export const revisionWrite: WriteKind<RevisionEdit, CalcRevision, CalcRevision> = {
  name: 'revision',
  payload: revisionEditSchema,
  current: revisionSchema,
  records: ({ calculationId }) => [calculationId],

  send({ baseVersion, payload: { calculationId, changes, note, proposalId } }, { post }) {
    const body: NewRevision = { inputs: changes, note, baseVersion, proposalId };
    return post(`/calculations/${calculationId}/revisions`, revisionSchema, body);
  },

  advance(later, accepted, revision) {
    if (later.baseVersion > accepted.baseVersion) return undefined;
    // After a merge the revision also holds a colleague's work, which only the user may overrule.
    const overrulesColleague =
      later.baseVersion < accepted.baseVersion &&
      compareWithRevision(later.payload, revision).some(({ change }) => change === 'clash');
    return overrulesColleague ? undefined : { ...later, baseVersion: revision.number };
  },

  accept: (revision, { projectId }, { cache }) => cacheRevision(cache, projectId, revision),

  describe: ({ title, note }) => ({ title: `Revision of ${title}`, detail: note }),

  route: (item) => queuedEditLink(item.projectId, item.payload.calculationId, item),
};
