import * as endpoints from '@quoin/contract/endpoints/attachments';
import { route } from '../http/route';
import { member } from '../projects/access';
import { addAttachment, listAttachments, markDeleted, readBlobKey } from './attachments';
import { removeIfLoose, withNewBlob } from './blobs';
import { preparePhoto } from './images';
import { imagePath } from './mediaFiles';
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
    return withNewBlob(services, images, (blobKey) =>
      store((transaction) => addAttachment({ ...body, ...size, ...origin, blobKey }, transaction)),
    );
  },
});

export const getImage = route(endpoints.getImage, {
  access: member('viewer', Attachment),
  handle: async ({ services, params, query }) => ({
    path: imagePath(services.settings.mediaDir, await readBlobKey(params.id), query.size),
  }),
});

export const deleteAttachment = route(endpoints.deleteAttachment, {
  access: member('editor', Attachment),
  async handle({ services, user, params, store }) {
    const blobKey = await store((transaction) => markDeleted(params.id, user.id, transaction));
    await removeIfLoose(services, blobKey);
  },
});
