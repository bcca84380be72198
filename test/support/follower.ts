import type { Change, ChangesPage } from '@quoin/contract/changes';
import type { ApiClient } from '../../dev/apiClient';

/** The plainest reader of a project's feed. */
export function followerOf(client: Pick<ApiClient, 'get'>, projectId: string, maxBytes?: number) {
  const follower = {
    /** By `type/id`. */
    held: {} as Record<string, Change>,
    cursor: '',

    async readPage(): Promise<ChangesPage> {
      const query = `after=${follower.cursor}${maxBytes ? `&maxBytes=${maxBytes}` : ''}`;
      const page = await client.get(`/projects/${projectId}/changes?${query}`);
      for (const change of page.changes) {
        if (change.record) follower.held[keyOf(change)] = change;
        else delete follower.held[keyOf(change)];
      }
      follower.cursor = page.cursor;
      return page;
    },

    /** Gives every change that it read. */
    async catchUp() {
      const pages = [await follower.readPage()];
      while (pages.at(-1).more) pages.push(await follower.readPage());
      return pages.flatMap(({ changes }) => changes);
    },

    /** In their `order`. */
    records: (type: string) =>
      Object.values(follower.held)
        .filter((change) => change.type === type)
        .sort((a, b) => a.order - b.order)
        .map(({ record }) => record),
  };
  return follower;
}

export const keyOf = ({ type, id }: Change) => `${type}/${id}`;

export async function downloadAfresh(client: Pick<ApiClient, 'get'>, projectId: string) {
  const follower = followerOf(client, projectId);
  await follower.catchUp();
  return follower;
}
