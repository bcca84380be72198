import { headingOf } from '@quoin/contract/inboxWords';
import { readOwnProjects } from '../../inbox/inbox';
import { getInbox } from '../../inbox/routes';
import { everyone } from '../audiences';
import { inboxRows } from '../inboxRows';
import { page } from '../page';

export const inbox = page({
  path: '/inbox',
  audience: everyone,
  view: 'inbox',
  async load(visit) {
    const { call, services, user, query } = visit;
    const { items, nextCursor } = await call(getInbox, undefined, { query });
    const projects = await readOwnProjects(services, user.id);
    const rows = inboxRows(visit, items, projects);
    return {
      list: { items: rows.map((row) => ({ ...row, section: headingOf(row.kind) })), nextCursor },
      only: projects.find(({ id }) => id === query.projectId),
    };
  },
});
