import { basisSchema, type Update } from '@quoin/contract/calculations';
import { postUpdate } from '@quoin/contract/endpoints/calculations';
import { z } from 'zod';
import type { WriteKind } from '@/sync/writeKind';
import { updateLink } from './links';

const payload = z.object({ note: z.string(), basis: basisSchema });

/** Saves the update that a preview showed. The feed brings the revisions that it makes. */
export const updateWrite: WriteKind<z.infer<typeof payload>, Update> = {
  name: 'calculationUpdate',
  payload,
  records: ({ basis }) => Object.keys(basis),
  send: (write, { call }) =>
    call(postUpdate, { params: { id: write.projectId }, body: write.payload }),
  changes: () => [],
  describe: ({ note }) => ({ title: 'Update of linked calculations', detail: note }),
  route: ({ projectId }) => updateLink(projectId),
};
