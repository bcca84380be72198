import * as endpoints from '@quoin/contract/endpoints/marks';
import { readUser } from '../auth/users';
import { Attachment } from '../attachments/models';
import { Document } from '../documents/models';
import { pageOf } from '../documents/pages';
import { readLetterhead } from '../firm/firm';
import { notFound } from '../http/errors';
import { route } from '../http/route';
import { member } from '../projects/access';
import { readProject } from '../projects/projects';
import { readMarkedPage, readMarkedPhotos, readReportedPhotos } from './markedFiles';
import { addMark, removeMark } from './marks';
import { Mark } from './models';
import * as tasks from './tasks';

export const postMark = route(endpoints.postMark, {
  access: member('editor'),
  handle: ({ services: { db }, user, project, body, store }) =>
    store((transaction) => addMark({ db, transaction, projectId: project.id }, body, user.id)),
});

export const deleteMark = route(endpoints.deleteMark, {
  access: member('editor', Mark),
  handle: ({ services: { db }, user, project: { id: projectId, role }, params, store }) =>
    store((transaction) =>
      removeMark({ db, transaction, projectId }, params.id, { id: user.id, role }),
    ),
});

export const getMarkedPage = route(endpoints.getMarkedPage, {
  access: member('viewer', Document),
  async handle({ services, project, params, signal }) {
    const { page, name } = await readMarkedPage(
      services,
      await readProject(project),
      pageOf(params),
    );
    return {
      bytes: await services.workers.run(tasks.markedPage, page, signal),
      name: `${name}, marked.pdf`,
    };
  },
});

export const getMarkedPhoto = route(endpoints.getMarkedPhoto, {
  access: member('viewer', Attachment),
  async handle({ services, project, params, signal }) {
    const [photo] = await readMarkedPhotos(services, params);
    if (!photo) throw notFound('This photo has been deleted.');
    if (photo.marks.length === 0) return { path: photo.path };
    const { currency } = await readProject(project);
    return { bytes: await services.workers.run(tasks.markedPhoto, { photo, currency }, signal) };
  },
});

export const getPhotoReport = route(endpoints.getPhotoReport, {
  access: member('viewer'),
  async handle({ services, user, query, signal, ...call }) {
    const project = await readProject(call.project);
    const report = {
      project,
      firm: await readLetterhead(),
      madeBy: (await readUser(user.id)).displayName,
      madeAt: new Date().toISOString(),
      photos: await readReportedPhotos(services, project.id, query.ids),
    };
    const bytes = await services.workers.run(tasks.photoReport, report, signal);
    return { bytes, name: `${project.code} photo report.pdf` };
  },
});
