import * as endpoints from '@quoin/contract/endpoints/marks';
import { route } from '../http/route';
import { member } from '../projects/access';
import { addMark, removeMark } from './marks';
import { Mark } from './models';

export const postMark = route(endpoints.postMark, {
  access: member('editor'),
  handle: ({ services: { db }, user, project, body, store }) =>
    store((transaction) => addMark({ db, transaction, projectId: project.id }, body, user.id)),
});

export const deleteMark = route(endpoints.deleteMark, {
  access: member('editor', Mark),
  handle: ({ services: { db }, user, project: { id: projectId, role }, params, store }) =>
    store((transaction) => removeMark({ db, transaction, projectId }, params.id, { id: user.id, role })),
});
