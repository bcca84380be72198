import type { InboxItem } from '@quoin/contract/inbox';
import { firstFew } from '@quoin/contract/inboxRules';
import { describeCounts, describeNeed } from '@quoin/contract/inboxWords';
import type { Project } from '@quoin/contract/projects';
import { readInbox, readOwnProjects } from '../inbox/inbox';
import { numberWriter } from './numbers';
import { recordAddress } from './recordAddress';
import type { Visit } from './visit';

const MOST_IN_SUMMARY = 3;

type Named = Pick<Project, 'id' | 'name' | 'currency'>;

/** Items as a table shows them, each in its own project's currency. */
export function inboxRows({ locale }: Visit, items: InboxItem[], projects: Named[]) {
  return items.map((item) => {
    const project = projects.find(({ id }) => id === item.projectId);
    const filter = item.kind === 'billRowsToDecide' ? '?status=imported' : '';
    return {
      ...item,
      projectName: project?.name,
      need: describeNeed(item, numberWriter(locale, project?.currency)),
      href: recordAddress(item.projectId, item.record) + filter,
    };
  });
}

/** What the list of projects shows above itself, and beside each project. */
export async function summariseInbox(visit: Visit) {
  const { services, user, write } = visit;
  const projects = await readOwnProjects(services, user.id);
  const items = await readInbox(services, user.id, projects);
  return {
    count: items.length,
    rows: inboxRows(visit, firstFew(items, MOST_IN_SUMMARY), projects),
    inProject(id: string) {
      const own = items.filter(({ projectId }) => projectId === id);
      return {
        count: own.length,
        kinds: describeCounts(own, write).map((words) => words.replace(' ', '\u00a0')),
      };
    },
  };
}
