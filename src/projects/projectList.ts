import { projectKind } from '@quoin/contract/records';
import { ignore } from '@/lib/tasks';
import { NO_PROJECT } from '@/sync/storedProjects';
import { projectsQuery } from '@/sync/storedQuery';
import type { Workspace } from '@/sync/workspace';

/** Removes all that the phone has fetched of a project. Its unsent work stays. */
export async function removeFromPhone({ feed, cache }: Workspace, projectId: string) {
  // The disk goes first, or a screen that is still open would read it back.
  await feed.drop(projectId);
  cache.forget(projectId);
}

/** Keeps the list of projects and the stored projects in step with each other. */
export function followProjectList(workspace: Workspace) {
  const { cache, records, stored, files } = workspace;

  cache.onFetched(projectsQuery, (list) => {
    const listed = new Set([NO_PROJECT, ...list.map(({ id }) => id)]);
    for (const [id, held] of Object.entries(stored.getState())) {
      if (held && !listed.has(id)) removeFromPhone(workspace, id).catch(ignore);
    }
    void files.removeProjects((id) => !listed.has(id));
  });

  async function enterInList(id: string) {
    const latest = await records.get(projectKind, id, id);
    await cache.update(projectsQuery, (list) =>
      list?.map((listed) => (listed.id === id && latest) || listed),
    );
  }
  records.onChange(projectKind, (id) => enterInList(id).catch(ignore));
  return {};
}
