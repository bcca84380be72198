import type { CalcRevision } from '@quoin/contract/calculations';
import {
  deleteSignOff,
  postCheckDecision,
  postCheckRequest,
} from '@quoin/contract/endpoints/calculations';
import { calculationKind, currentRevisionKind } from '@quoin/contract/records';
import { latestSignOff } from '@quoin/contract/signOffs';
import { z } from 'zod';
import { put } from '@/sync/keptKind';
import type { WriteKind } from '@/sync/writeKind';
import { signOffLink } from './links';

const payload = z.object({
  calculationId: z.string(),
  title: z.string(),
  number: z.number(),
  action: z.enum(['ask', 'accept', 'reject', 'withdraw']),
  reason: z.string(),
  checkerId: z.string().optional(),
  /** How many of the revision's sign-offs were on screen. */
  seen: z.number(),
});
export type QueuedSignOff = z.infer<typeof payload>;

export const SIGN_OFF_ACTIONS = {
  ask: 'Request',
  accept: 'Sign-off',
  reject: 'Return',
  withdraw: 'Withdrawal',
};

/** One step in the checking of a revision. It never moves on to a later one. */
export const signOffWrite: WriteKind<QueuedSignOff, CalcRevision> = {
  name: 'signOff',
  payload,
  records: ({ calculationId }) => [calculationId],

  send({ payload: { calculationId: id, number, action, reason, checkerId, seen } }, { call }) {
    const params = { id, number };
    if (action === 'withdraw') return call(deleteSignOff, { params });
    return action === 'ask'
      ? call(postCheckRequest, { params, body: { checkerId, reason, seen } })
      : call(postCheckDecision, { params, body: { decision: action, reason, seen } });
  },

  async changes(revision, { projectId }, { records }) {
    const { calculationId: id, number, signOffs } = revision;
    const held = await records.get(calculationKind, projectId, id);
    if (held?.currentRevision !== number) return [];
    return [
      put(currentRevisionKind, id, revision),
      put(calculationKind, id, { ...held, signOff: latestSignOff(signOffs) }),
    ];
  },

  describe: ({ action, title, number, reason }) => ({
    title: `Check of ${title}`,
    detail: [`${SIGN_OFF_ACTIONS[action]}, revision ${number}`, reason].filter(Boolean).join(': '),
  }),

  route: (item) => signOffLink(item.projectId, item.payload.calculationId),
};
