import { calculationChangeSchema, type Calculation } from '@quoin/contract/calculations';
import { patchCalculation } from '@quoin/contract/endpoints/calculations';
import { calculationKind } from '@quoin/contract/records';
import { z } from 'zod';
import { put } from '@/sync/keptKind';
import type { WriteKind } from '@/sync/writeKind';
import { calculationLink } from './links';

const payload = z.object({
  calculationId: z.string(),
  title: z.string(),
  change: calculationChangeSchema,
});
export type QueuedChange = z.infer<typeof payload>;

/** Renames, archives or restores a calculation. */
export const changeWrite: WriteKind<QueuedChange, Calculation> = {
  name: 'calculationChange',
  payload,
  records: ({ calculationId }) => [calculationId],

  send: ({ payload: { calculationId: id, change } }, { call }) =>
    call(patchCalculation, { params: { id }, body: change }),

  changes: (calculation) => [put(calculationKind, calculation.id, calculation)],

  describe({ title, change }) {
    if (change.title) return { title: `Rename ${title}`, detail: `To ${change.title}` };
    return { title: `${change.archived ? 'Archive' : 'Restore'} ${title}`, detail: 'Calculation' };
  },

  route: (item) => calculationLink(item.projectId, item.payload.calculationId),
};
