import {
  refreshRequestSchema,
  tokenRequestSchema,
  tokensSchema,
  userSchema,
} from '@quoin/contract/accounts';
import { anyone, signedIn } from '../http/access';
import { route } from '../http/route';
import { redeemGrant } from './grants';
import { endSession, refreshSession } from './sessions';
import { readUser } from './users';

export const postToken = route({
  method: 'post',
  path: '/auth/token',
  summary: 'Exchange the code from the sign-in page for tokens',
  access: anyone,
  body: tokenRequestSchema,
  reply: tokensSchema,
  handle: ({ services, body }) => redeemGrant(services, body.code, body.codeVerifier),
});

export const postRefresh = route({
  method: 'post',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for new tokens',
  access: anyone,
  body: refreshRequestSchema,
  reply: tokensSchema,
  handle: ({ services, body }) => refreshSession(services, body.refreshToken),
});

export const postSignOut = route({
  method: 'post',
  path: '/auth/sign-out',
  summary: 'End the session that a refresh token belongs to',
  access: anyone,
  body: refreshRequestSchema,
  handle: ({ body }) => endSession(body.refreshToken),
});

export const getMe = route({
  method: 'get',
  path: '/me',
  summary: 'Read the signed-in user',
  access: signedIn,
  reply: userSchema,
  handle: ({ user }) => readUser(user.id),
});
