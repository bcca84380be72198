import { withValues } from '@quoin/contract/calcInputs';
import { inputValuesSchema, revisionSchema, type CalcRevision } from '@quoin/contract/calculations';
import { postRevision } from '@quoin/contract/endpoints/calculations';
import { calculationKind, currentRevisionKind } from '@quoin/contract/records';
import { z } from 'zod';
import { put } from '@/sync/keptKind';
import { compareVersions } from '@/sync/merge';
import type { QueueItem } from '@/sync/queueItem';
import type { WriteKind } from '@/sync/writeKind';
import { queuedEditLink } from './links';
import { withRevision } from './records';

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

  send({ baseVersion, payload: { calculationId, changes, note, proposalId } }, { call }) {
    const body = { inputs: changes, note, baseVersion, proposalId };
    return call(postRevision, { params: { id: calculationId }, body });
  },

  advance(later, accepted, revision) {
    if (later.baseVersion > accepted.baseVersion) return undefined;
    // After a merge the revision also holds a colleague's work, which only the user may overrule.
    const overrulesColleague =
      later.baseVersion < accepted.baseVersion &&
      compareWithRevision(later.payload, revision).some(({ change }) => change === 'clash');
    return overrulesColleague ? undefined : { ...later, baseVersion: revision.number };
  },

  async changes(revision, { projectId, payload: { calculationId: id } }, { records }) {
    const held = await records.get(calculationKind, projectId, id);
    const listed = held ? [put(calculationKind, id, withRevision(held, revision))] : [];
    return [put(currentRevisionKind, id, revision), ...listed];
  },

  describe: ({ title, note }) => ({ title: `Revision of ${title}`, detail: note }),

  route: (item) => queuedEditLink(item.projectId, item.payload.calculationId, item),
};
