import { attachmentChangeSchema, type Attachment } from '@quoin/contract/attachments';
import { patchAttachment } from '@quoin/contract/endpoints/attachments';
import { attachmentKind } from '@quoin/contract/records';
import { z } from 'zod';
import { put } from '@/sync/keptKind';
import type { WriteKind } from '@/sync/writeKind';
import { photoLink } from './links';

const payload = z.object({ id: z.string(), change: attachmentChangeSchema });
export type QueuedPhotoChange = z.infer<typeof payload>;

export const photoChangeWrite: WriteKind<QueuedPhotoChange, Attachment> = {
  name: 'attachmentChange',
  payload,
  records: ({ id }) => [id],
  send: ({ payload: { id, change } }, { call }) =>
    call(patchAttachment, { params: { id }, body: change }),
  changes: (photo) => [put(attachmentKind, photo.id, photo)],
  describe: ({ change }) => ({ title: change.pin ? 'Pin a photo' : 'Change a photo', detail: '' }),
  route: ({ projectId, payload: { id } }) => photoLink(projectId, id),
};
