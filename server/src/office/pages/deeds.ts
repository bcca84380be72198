import { tellDeeds } from '@quoin/contract/deeds';
import { getDeeds, postDeedsSeen } from '../../deeds/routes';
import { members, PROJECT, type ProjectVisit } from '../audiences';
import { page } from '../page';
import { recordAddress } from '../recordAddress';

/** The first page moves the user's mark, so later pages carry its old place in their address. */
async function seenBefore({ call, project, query }: ProjectVisit, number = 0) {
  if (query.seen) return Number(query.seen);
  return (await call(postDeedsSeen, project.id, { body: { number } })).seenBefore;
}

export const deeds = page({
  path: `${PROJECT}/what-changed`,
  audience: members,
  view: 'deeds',
  async load(visit) {
    const { call, project, user, query } = visit;
    const { items, nextCursor } = await call(getDeeds, project.id, { query });
    const seen = await seenBefore(visit, items[0]?.number);
    const lines = tellDeeds(items, { id: user.id, seen }).map((line) => ({
      ...line,
      href: line.record && recordAddress(project.id, line.record),
    }));
    return { list: { items: lines, nextCursor }, query: { ...query, seen: String(seen) } };
  },
});
