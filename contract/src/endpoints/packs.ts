import { pageQuerySchema, pageSchema } from '../common';
import { endpoint } from '../endpoint';
import { newPackSchema, packChangeSchema, packProgressSchema, packSchema } from '../packs';

export const getPacks = endpoint({
  method: 'get',
  path: '/projects/:id/packs',
  summary: 'Read a project’s register of issued packs, newest first',
  query: pageQuerySchema,
  reply: pageSchema(packSchema),
});

export const postPack = endpoint({
  method: 'post',
  path: '/projects/:id/packs',
  summary: 'Issue or reissue a pack of calculations',
  body: newPackSchema,
  status: 201,
  reply: packSchema,
});

export const getPack = endpoint({
  method: 'get',
  path: '/packs/:id',
  summary: 'Read a pack’s entry in the register',
  reply: packSchema,
});

export const patchPack = endpoint({
  method: 'patch',
  path: '/packs/:id',
  summary: 'Mark a pack as withdrawn, or bring it back',
  body: packChangeSchema,
  reply: packSchema,
});

export const getPackProgress = endpoint({
  method: 'get',
  path: '/packs/:id/progress',
  summary: 'See how far a pack’s file has got',
  reply: packProgressSchema,
});

export const postPackRetry = endpoint({
  method: 'post',
  path: '/packs/:id/retry',
  summary: 'Try again to make a pack’s file, if that failed',
  reply: packSchema,
});

export const getPackPdf = endpoint({
  method: 'get',
  path: '/packs/:id/report.pdf',
  summary: 'Download a pack, waiting for its file if need be',
  reply: 'application/pdf',
});
