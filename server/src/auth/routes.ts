import * as endpoints from '@quoin/contract/endpoints/accounts';
import { anyone, signedIn } from '../http/access';
import { isStored } from '../http/idempotency';
import { route } from '../http/route';
import { redeemGrant } from './grants';
import { endSession, refreshSession } from './sessions';
import { readUser } from './users';

export const postToken = route(endpoints.postToken, {
  access: anyone,
  handle: ({ services, body }) => redeemGrant(services, body.code, body.codeVerifier),
});

export const postRefresh = route(endpoints.postRefresh, {
  access: anyone,
  handle: ({ services, body }) => refreshSession(services, body.refreshToken),
});

export const postSignOut = route(endpoints.postSignOut, {
  access: anyone,
  handle: ({ body }) => endSession(body.refreshToken),
});

export const getMe = route(endpoints.getMe, {
  access: signedIn,
  handle: ({ user }) => readUser(user.id),
});

export const getWrite = route(endpoints.getWrite, {
  access: signedIn,
  handle: async ({ services, user, params: { key } }) => ({
    stored: await isStored(services.db, { userId: user.id, key }),
  }),
});
