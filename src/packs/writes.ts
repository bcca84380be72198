import { patchPack, postPack } from '@quoin/contract/endpoints/packs';
import { newPackSchema, type Pack } from '@quoin/contract/packs';
import { packKind } from '@quoin/contract/records';
import { z } from 'zod';
import { put } from '@/sync/keptKind';
import type { WriteKind } from '@/sync/writeKind';
import { packLink, packsLink } from './links';

const issue = newPackSchema.extend({ id: z.string() });
export type QueuedPack = z.infer<typeof issue>;

const changes = (pack: Pack) => [put(packKind, pack.id, pack)];

/** Issues the revisions that the form showed, unless they have gained a warning since. */
export const issueWrite: WriteKind<QueuedPack, Pack> = {
  name: 'pack',
  payload: issue,
  records: ({ id }) => [id],
  send: ({ projectId: id, payload }, { call }) => call(postPack, { params: { id }, body: payload }),
  changes,
  describe: ({ title, issuedTo }) => ({ title: `Pack: ${title}`, detail: `To ${issuedTo}` }),
  route: ({ projectId }) => packsLink(projectId),
};

const withdrawal = z.object({ id: z.string(), title: z.string(), withdrawn: z.boolean() });

export const withdrawalWrite: WriteKind<z.infer<typeof withdrawal>, Pack> = {
  name: 'packWithdrawal',
  payload: withdrawal,
  records: ({ id }) => [id],
  send: ({ payload: { id, withdrawn } }, { call }) =>
    call(patchPack, { params: { id }, body: { withdrawn } }),
  changes,
  describe: ({ title, withdrawn }) => ({
    title: `${withdrawn ? 'Withdraw' : 'Restore'} ${title}`,
    detail: 'Pack',
  }),
  route: ({ projectId, payload }) => packLink(projectId, payload.id),
};
