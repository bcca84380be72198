import { deleteMark, postMark } from '@quoin/contract/endpoints/marks';
import {
  newMarkSchema,
  surfaceSchema,
  type Mark,
  type NewMark,
  type Surface,
} from '@quoin/contract/marks';
import { markKind } from '@quoin/contract/records';
import { z } from 'zod';
import { put, removal } from '@/sync/keptKind';
import type { WriteKind } from '@/sync/writeKind';
import { surfaceLink } from './links';

export const MARK_NAMES = { arrow: 'Arrow', box: 'Box', freehand: 'Pen', text: 'Text' };

const surfaceName = (on: Surface) => ('attachmentId' in on ? 'a photo' : 'a drawing');

/** Adds a mark, or brings back one that was erased. */
export const markWrite: WriteKind<NewMark, Mark> = {
  name: 'mark',
  payload: newMarkSchema,
  records: ({ id }) => [id],
  send: ({ projectId, payload }, { call }) =>
    call(postMark, { params: { id: projectId }, body: payload }),
  changes: (mark) => [put(markKind, mark.id, mark)],
  describe: ({ on, kind, text }) => ({
    title: `Mark on ${surfaceName(on)}`,
    detail: text ?? MARK_NAMES[kind],
  }),
  route: ({ projectId, payload }) => surfaceLink(projectId, payload.on),
};

const erasureSchema = z.object({ id: z.string(), on: surfaceSchema });

export const erasureWrite: WriteKind<z.infer<typeof erasureSchema>, void> = {
  name: 'markDeletion',
  payload: erasureSchema,
  records: ({ id }) => [id],
  send: ({ payload: { id } }, { call }) => call(deleteMark, { params: { id } }),
  changes: (_reply, { payload }) => [removal(markKind, payload.id)],
  describe: ({ on }) => ({ title: 'Erase a mark', detail: `On ${surfaceName(on)}` }),
  route: ({ projectId, payload }) => surfaceLink(projectId, payload.on),
};
