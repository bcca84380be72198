import { z } from 'zod';
import { blankable, idField, textField, timeSchema } from './common';
import { REASON_LENGTH, reasonField } from './decisions';
import { hasRole, type Member } from './projects';

/** One step in the checking of one revision. It keeps the names as they were then. */
export const signOffSchema = z.object({
  state: z.enum(['asked', 'checked', 'returned']),
  byId: z.string(),
  byName: z.string(),
  at: timeSchema,
  /** Why it was returned, or a remark on either other step. */
  reason: z.string().nullable(),
  /** Who was asked. Null is anyone. */
  checker: z.object({ id: z.string(), name: z.string() }).nullable(),
  withdrawnAt: timeSchema.nullable(),
});
export type SignOff = z.infer<typeof signOffSchema>;

export const remarkField = textField('The remark', { ...REASON_LENGTH, min: 0 });

const SEEN_MESSAGE = 'seen must be the number of the revision’s signOffs that were on screen.';

/** With it, a step is stopped by a colleague's return that its sender had not seen. */
const seen = blankable(z.int32(SEEN_MESSAGE).min(0, SEEN_MESSAGE));

export const checkRequestSchema = z.object({
  checkerId: blankable(idField('checkerId')),
  reason: blankable(remarkField),
  seen,
});
export type CheckRequest = z.infer<typeof checkRequestSchema>;

export const checkDecisionSchema = z.discriminatedUnion(
  'decision',
  [
    z.object({ decision: z.literal('accept'), reason: blankable(remarkField), seen }),
    z.object({ decision: z.literal('reject'), reason: reasonField, seen }),
  ],
  'decision must be "accept" or "reject".',
);
export type CheckDecision = z.infer<typeof checkDecisionSchema>;

/** The step that counts: the last that has not been withdrawn. */
export function latestSignOff(signOffs: readonly SignOff[]) {
  return signOffs.filter(({ withdrawnAt }) => !withdrawnAt).at(-1) ?? null;
}

/** `Checked by Priya Raman`. */
export function describeSignOff({ state, byName, checker }: SignOff) {
  if (state === 'asked') return `${byName} asked ${checker?.name ?? 'a colleague'} to check it`;
  return `${state === 'checked' ? 'Checked' : 'Returned'} by ${byName}`;
}

export const SIGN_OFF_WORDS = {
  unchecked: 'Unchecked',
  asked: 'Awaiting check',
  checked: 'Checked',
  returned: 'Returned',
};

interface Signable {
  currentRevision: number;
  authorId: string;
  signOff: SignOff | null;
  outOfDate: boolean;
  archived: boolean;
}

/** Those who may check a revision: any editor or approver but its author. */
export function checkersAmong<One extends Pick<Member, 'userId' | 'role'>>(
  members: readonly One[],
  { authorId }: { authorId: string },
) {
  return members.filter(({ userId, role }) => hasRole(role, 'editor') && userId !== authorId);
}

export const OWN_WORK = 'You saved this revision, so a colleague must check it.';

/** Why nobody can sign revision `number` now, or ask for that. */
export function signOffObstacle(calculation: Signable, number: number) {
  const { currentRevision, signOff, outOfDate, archived } = calculation;
  if (number !== currentRevision) {
    return `Revision ${number} has been overtaken by revision ${currentRevision}, so it cannot be signed.`;
  }
  if (signOff?.state === 'checked') return `${signOff.byName} has already checked this revision.`;
  if (outOfDate) return 'This revision is out of date. It must be updated before it is checked.';
  return archived ? 'This calculation is archived. Restore it before it is checked.' : undefined;
}

/** A check has been asked for, and this editor or approver could make it, whoever was named. */
export function isToCheck(calculation: Signable, userId: string) {
  const { signOff, authorId, currentRevision } = calculation;
  const isOpen = signOff?.state === 'asked' && !signOffObstacle(calculation, currentRevision);
  return isOpen && authorId !== userId;
}

/** This user's own revision, which could be checked and has not been asked about. */
export function isToAskAbout(calculation: Signable, userId: string) {
  const { signOff, authorId, currentRevision } = calculation;
  return authorId === userId && !signOff && !signOffObstacle(calculation, currentRevision);
}
