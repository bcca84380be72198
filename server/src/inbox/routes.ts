import * as endpoints from '@quoin/contract/endpoints/inbox';
import { signedIn } from '../http/access';
import { route } from '../http/route';
import { listInbox } from './inbox';

export const getInbox = route(endpoints.getInbox, {
  access: signedIn,
  handle: ({ services, user, query }) => listInbox(services, user.id, query),
});
