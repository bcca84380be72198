import type { InboxPage } from '@quoin/contract/inbox';
import { awaits, mostPressingFirst } from '@quoin/contract/inboxRules';
import type { Project } from '@quoin/contract/projects';
import type { Workspace } from '@/sync/workspace';
import { withNewerRecords } from './newerRecords';
import { withQueuedWork } from './queuedWork';

async function gatherIn(workspace: Workspace, project: Project, answer: InboxPage | undefined) {
  const { stored, feed, user } = workspace;
  const answered = answer?.items.filter(({ projectId }) => projectId === project.id) ?? [];
  const position = answer?.positions[project.id] ?? -Infinity;

  // A project that has been followed in this run may hold replies that are ahead of its feed.
  const held = stored.getState()[project.id];
  const mayBeAhead = held && (held.feed.position > position || project.id in feed.store.getState());
  const open = mayBeAhead
    ? await withNewerRecords(workspace, project, answered, position)
    : answered;

  // The server passes a colleague's item on only when they can no longer act on it.
  const mayEdit = (id: string) => !answered.some(({ assigneeId }) => assigneeId === id);
  const items = await withQueuedWork(workspace, project, open);
  return items.filter((item) => awaits(item, { id: user.id, project, mayEdit }));
}

/**
 * What awaits the user, from the server's last answer, the records that have come since, and the
 * queue. It asks the server for nothing, and reads no records that the answer already covers.
 */
export async function gatherInbox(
  workspace: Workspace,
  projects: Project[],
  answer: InboxPage | undefined,
) {
  const lists = await Promise.all(projects.map((project) => gatherIn(workspace, project, answer)));
  return lists.flat().sort(mostPressingFirst);
}
