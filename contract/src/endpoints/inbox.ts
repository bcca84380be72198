import { endpoint } from '../endpoint';
import { inboxPageSchema, inboxQuerySchema } from '../inbox';

export const getInbox = endpoint({
  method: 'get',
  path: '/inbox',
  summary: 'List what awaits the user in all their projects, the most pressing first',
  query: inboxQuerySchema,
  reply: inboxPageSchema,
});
