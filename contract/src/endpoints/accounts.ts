import { z } from 'zod';
import {
  nameChangeSchema,
  refreshRequestSchema,
  tokenRequestSchema,
  tokensSchema,
  userSchema,
} from '../accounts';
import { textField } from '../common';
import { endpoint } from '../endpoint';

export const postToken = endpoint({
  method: 'post',
  path: '/auth/token',
  summary: 'Exchange the code from the sign-in page for tokens',
  body: tokenRequestSchema,
  reply: tokensSchema,
});

export const postRefresh = endpoint({
  method: 'post',
  path: '/auth/refresh',
  summary: 'Exchange a refresh token for new tokens',
  body: refreshRequestSchema,
  reply: tokensSchema,
});

export const postSignOut = endpoint({
  method: 'post',
  path: '/auth/sign-out',
  summary: 'End the session that a refresh token belongs to',
  body: refreshRequestSchema,
});

export const getMe = endpoint({
  method: 'get',
  path: '/me',
  summary: 'Read the signed-in user',
  reply: userSchema,
});

export const patchMe = endpoint({
  method: 'patch',
  path: '/me',
  summary: 'Change the signed-in user’s name',
  body: nameChangeSchema,
  reply: userSchema,
});

export const getWrite = endpoint({
  method: 'get',
  path: '/me/writes/:key',
  summary: 'Say whether the caller’s write with this Idempotency-Key was stored',
  params: z.object({ key: textField('The key', { max: 255 }) }),
  reply: z.object({ stored: z.boolean() }),
});
