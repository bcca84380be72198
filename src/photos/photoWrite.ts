import { attachmentSchema, categorySchema, type Attachment } from '@quoin/contract/attachments';
import { z } from 'zod';
import type { WriteKind } from '@/sync/writeKind';
import { CATEGORY_LABELS } from './categories';
import { photoLink } from './links';
import { unsentFolder, uploadName } from './photoFiles';
import { photosPath, photosQuery } from './records';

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

    const form = new FormData();
    for (const [field, value] of Object.entries(payload)) form.append(field, value);
    await folder.attach(name, form);
    return upload(photosPath(projectId), attachmentSchema, form);
  },

  async accept(photo, { projectId }, { cache }) {
    // With no list yet, one of this photo alone stops its tile from vanishing until the next fetch.
    await cache.update(photosQuery(projectId), (photos = []) => [
      photo,
      ...photos.filter(({ id }) => id !== photo.id),
    ]);
  },

  release: ({ projectId, payload }, { device, userId }) =>
    unsentFolder(device, userId).remove(uploadName({ ...payload, projectId })),

  describe: ({ category, caption }) => ({
    title: `${CATEGORY_LABELS[category]} photo`,
    detail: caption || 'No caption',
  }),

  route: ({ projectId, payload }) => photoLink(projectId, payload.id),
};
