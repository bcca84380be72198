import {
  attachmentChangeSchema,
  attachmentSchema,
  imageQuerySchema,
  MAX_PHOTO_BYTES,
  newAttachmentSchema,
} from '../attachments';
import { pageQuerySchema, pageSchema } from '../common';
import { endpoint, idParams } from '../endpoint';

export const getAttachments = endpoint({
  method: 'get',
  path: '/projects/:id/attachments',
  summary: 'List a project’s photos, the latest taken first',
  query: pageQuerySchema,
  reply: pageSchema(attachmentSchema),
});

export const postAttachment = endpoint({
  method: 'post',
  path: '/projects/:id/attachments',
  summary: 'Add a photo, as a JPEG',
  upload: { maxBytes: MAX_PHOTO_BYTES },
  body: newAttachmentSchema,
  status: 201,
  reply: attachmentSchema,
});

export const patchAttachment = endpoint({
  method: 'patch',
  path: '/attachments/:id',
  summary: 'Change a photo’s caption or category, flag it as a defect, pin it or link it',
  body: attachmentChangeSchema,
  reply: attachmentSchema,
});

export const getImage = endpoint({
  method: 'get',
  path: '/attachments/:id/image',
  summary: 'Fetch a photo or its thumbnail',
  query: imageQuerySchema,
  reply: 'image/jpeg',
});

export const deleteAttachment = endpoint({
  method: 'delete',
  path: '/attachments/:id',
  summary: 'Delete a photo that the caller added',
});

export const postAttachmentDeletion = endpoint({
  method: 'post',
  path: '/projects/:id/attachment-deletions',
  summary: 'Delete one of the caller’s photos, even if its upload has yet to arrive',
  body: idParams,
});
