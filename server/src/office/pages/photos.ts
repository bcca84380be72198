import { getAttachments, getImage } from '../../attachments/routes';
import { members, PROJECT } from '../audiences';
import { download } from '../download';
import { page } from '../page';

export const image = download(getImage);

export const photos = page({
  path: `${PROJECT}/photos`,
  audience: members,
  view: 'photos',
  load: async ({ call, project, query }) => ({
    list: await call(getAttachments, project.id, { query }),
  }),
});
