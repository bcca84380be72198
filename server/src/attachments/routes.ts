import * as endpoints from '@quoin/contract/endpoints/attachments';
import { filePath } from '../files/disk';
import { withNewFiles } from '../files/store';
import { route } from '../http/route';
import { member } from '../projects/access';
import {
  addAttachment,
  changePhoto,
  deletePhoto,
  listAttachments,
  readBlobKey,
  withdrawPhoto,
} from './attachments';
import { imageName, preparePhoto } from './images';
import { Attachment } from './models';

export const getAttachments = route(endpoints.getAttachments, {
  access: member('viewer'),
  handle: ({ project, query }) => listAttachments(project.id, query),
});

export const postAttachment = route(endpoints.postAttachment, {
  access: member('editor'),
  async handle({ services, user, project, body, file, store }) {
    const { images, ...size } = await preparePhoto(file.path);
    const origin = { projectId: project.id, uploadedBy: user.id, digest: file.digest };
    const files = { [imageName('full')]: images.full, [imageName('thumb')]: images.thumb };
    return withNewFiles(services, files, (blobKey) =>
      store((transaction) =>
        addAttachment(services, { ...body, ...size, ...origin, blobKey }, transaction),
      ),
    );
  },
});

export const patchAttachment = route(endpoints.patchAttachment, {
  access: member('editor', Attachment),
  handle: ({ services: { db }, project, params, body, store }) =>
    store((transaction) =>
      changePhoto({ db, transaction, projectId: project.id }, params.id, body),
    ),
});

export const getImage = route(endpoints.getImage, {
  access: member('viewer', Attachment),
  handle: async ({ services, params, query }) => ({
    path: filePath(services.settings, await readBlobKey(params.id), imageName(query.size)),
  }),
});

export const deleteAttachment = route(endpoints.deleteAttachment, {
  access: member('editor', Attachment),
  handle: ({ services, user, params, store }) =>
    store((transaction) => deletePhoto(services, params.id, user.id, transaction)),
});

export const postAttachmentDeletion = route(endpoints.postAttachmentDeletion, {
  access: member('editor'),
  handle: ({ services, user, project, body: { id }, store }) =>
    store((transaction) =>
      withdrawPhoto(services, { id, projectId: project.id, userId: user.id }, transaction),
    ),
});
