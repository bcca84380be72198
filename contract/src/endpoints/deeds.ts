import { pageSchema } from '../common';
import { deedSchema, deedsQuerySchema, deedsSeenSchema, seenBeforeSchema } from '../deeds';
import { endpoint } from '../endpoint';

export const getDeeds = endpoint({
  method: 'get',
  path: '/projects/:id/deeds',
  summary: 'List who did what in a project, newest first',
  query: deedsQuerySchema,
  reply: pageSchema(deedSchema),
});

export const postDeedsSeen = endpoint({
  method: 'post',
  path: '/projects/:id/deeds-seen',
  summary: 'Say how far the user has read a project’s deeds',
  body: deedsSeenSchema,
  reply: seenBeforeSchema,
});
