import { categorySchema, type Attachment } from '@quoin/contract/attachments';
import { postAttachment } from '@quoin/contract/endpoints/attachments';
import { attachmentKind } from '@quoin/contract/records';
import { z } from 'zod';
import { put } from '@/sync/keptKind';
import type { WriteKind } from '@/sync/writeKind';
import { CATEGORY_LABELS } from './categories';
import { photoLink } from './links';
import { unsentFolder, uploadName } from './photoFiles';

const newPhotoSchema = z.object({
  id: z.string(),
  category: categorySchema,
  caption: z.string(),
  takenAt: z.string(),
});
export type NewPhoto = z.infer<typeof newPhotoSchema>;

export const photoWrite: WriteKind<NewPhoto, Attachment> = {
  name: 'attachment',
  payload: newPhotoSchema,
  records: ({ id }) => [id],

  async send({ projectId, payload }, { device, userId, upload }) {
    const folder = unsentFolder(device, userId);
    const name = uploadName({ ...payload, projectId });
    // A phone would report this as a network error, and the queue would try five times.
    if (!(await folder.facts(name))) throw new Error('This photo is no longer on the phone.');

    const call = { params: { id: projectId }, body: payload };
    return upload(postAttachment, call, (form) => folder.attach(name, form, 'jpg'));
  },

  changes: (photo) => [put(attachmentKind, photo.id, photo)],

  release: ({ projectId, payload }, { device, userId }) =>
    unsentFolder(device, userId).remove(uploadName({ ...payload, projectId })),

  describe: ({ category, caption }) => ({
    title: `${CATEGORY_LABELS[category]} photo`,
    detail: caption || 'No caption',
  }),

  route: ({ projectId, payload }) => photoLink(projectId, payload.id),
};
