import { changesPageSchema, changesQuerySchema } from '../changes';
import { endpoint } from '../endpoint';

export const getChanges = endpoint({
  method: 'get',
  path: '/projects/:id/changes',
  summary: 'Read a project’s records, and then whatever has changed since a cursor',
  query: changesQuerySchema,
  reply: changesPageSchema,
});
