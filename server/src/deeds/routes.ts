import * as endpoints from '@quoin/contract/endpoints/deeds';
import { route } from '../http/route';
import { member } from '../projects/access';
import { listDeeds, noteDeedsSeen } from './deeds';

export const getDeeds = route(endpoints.getDeeds, {
  access: member('viewer'),
  handle: ({ services: { db }, project, query }) => listDeeds({ db, projectId: project.id }, query),
});

export const postDeedsSeen = route(endpoints.postDeedsSeen, {
  access: member('viewer'),
  handle: ({ services: { db }, project, user, body, store }) =>
    store((transaction) =>
      noteDeedsSeen({ db, transaction, projectId: project.id }, user.id, body.number),
    ),
});
