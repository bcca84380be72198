import {
  attachmentSchema,
  imageQuerySchema,
  MAX_PHOTO_BYTES,
  newAttachmentSchema,
} from '@quoin/contract/attachments';
import { pageQuerySchema, pageSchema } from '@quoin/contract/common';
import { route } from '../http/route';
import { member } from '../projects/access';
import { addAttachment, listAttachments, markDeleted, readBlobKey } from './attachments';
import { removeIfLoose, withNewBlob } from './blobs';
import { preparePhoto } from './images';
import { imagePath } from './mediaFiles';
import { Attachment } from './models';

export const getAttachments = route({
  method: 'get',
  path: '/projects/:id/attachments',
  summary: 'List a project’s photos, the latest taken first',
  access: member('viewer'),
  query: pageQuerySchema,
  reply: pageSchema(attachmentSchema),
  handle: ({ project, query }) => listAttachments(project.id, query),
});

export const postAttachment = route({
  method: 'post',
  path: '/projects/:id/attachments',
  summary: 'Add a photo, as a JPEG',
  access: member('editor'),
  upload: { maxBytes: MAX_PHOTO_BYTES },
  body: newAttachmentSchema,
  status: 201,
  reply: attachmentSchema,
  async handle({ services, user, project, body, file, store }) {
    const { images, ...size } = await preparePhoto(file.path);
    const origin = { projectId: project.id, uploadedBy: user.id, digest: file.digest };
    return withNewBlob(services, images, (blobKey) =>
      store((transaction) => addAttachment({ ...body, ...size, ...origin, blobKey }, transaction)),
    );
  },
});

export const getImage = route({
  method: 'get',
  path: '/attachments/:id/image',
  summary: 'Fetch a photo or its thumbnail',
  access: member('viewer', Attachment),
  query: imageQuerySchema,
  reply: 'image/jpeg',
  handle: async ({ services, params, query }) => ({
    path: imagePath(services.settings.mediaDir, await readBlobKey(params.id), query.size),
  }),
});

export const deleteAttachment = route({
  method: 'delete',
  path: '/attachments/:id',
  summary: 'Delete a photo that the caller added',
  access: member('editor', Attachment),
  async handle({ services, user, params, store }) {
    const blobKey = await store((transaction) => markDeleted(params.id, user.id, transaction));
    await removeIfLoose(services, blobKey);
  },
});
