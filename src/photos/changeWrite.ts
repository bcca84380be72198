import {
  attachmentChangeSchema,
  attachmentSchema,
  type Attachment,
} from '@quoin/contract/attachments';
import { patchAttachment } from '@quoin/contract/endpoints/attachments';
import { attachmentKind } from '@quoin/contract/records';
import { z } from 'zod';
import { put } from '@/sync/keptKind';
import type { WriteKind } from '@/sync/writeKind';
import { photoLink } from './links';

const payload = z.object({ id: z.string(), change: attachmentChangeSchema });
export type QueuedPhotoChange = z.infer<typeof payload>;

function titleOf({ pin, defect, link, unlink }: QueuedPhotoChange['change']) {
  if (pin !== undefined) return pin ? 'Pin a photo' : 'Unpin a photo';
  if (link || unlink) return link ? 'Link a photo' : 'Unlink a photo';
  if (defect) return defect === 'open' ? 'Flag a defect' : 'Close a defect';
  return 'Change a photo';
}

export const photoChangeWrite: WriteKind<QueuedPhotoChange, Attachment, Attachment> = {
  name: 'attachmentChange',
  payload,
  current: attachmentSchema,
  records: ({ id }) => [id],
  send: ({ payload: { id, change } }, { call }) =>
    call(patchAttachment, { params: { id }, body: change }),
  changes: (photo) => [put(attachmentKind, photo.id, photo)],
  describe: ({ change }) => ({ title: titleOf(change), detail: change.caption ?? '' }),
  route: ({ projectId, payload: { id } }) => photoLink(projectId, id),
};
