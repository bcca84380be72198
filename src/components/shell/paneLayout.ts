import { shows, type StackRoute } from '@/lib/routes';

/** A small phone for the list, and a usual one for its detail. */
const NARROWEST_LIST = 320;
const NARROWEST_DETAIL = 400;
const WIDEST_LIST = 400;
const LIST_SHARE = 0.47;

/** The routes that never stand beside a list. */
const WHOLE_WINDOW = [
  'index',
  'settings',
  '+not-found',
  'projects/[projectId]/index',
  'projects/[projectId]/photos/[photoId]',
];

export function listWidthIn(width: number) {
  if (width < NARROWEST_LIST + NARROWEST_DETAIL) return undefined;
  return Math.round(Math.min(width * LIST_SHARE, width - NARROWEST_DETAIL, WIDEST_LIST));
}

/** For each route of a stack, the key of the list that it stands beside, if it does. */
export function listsBeside(routes: readonly StackRoute[], isList: (key: string) => boolean) {
  let list: string | undefined;
  return routes.map(({ key, name }) => {
    if (isList(key)) list = key;
    else if (WHOLE_WINDOW.includes(name)) list = undefined;
    return list === key ? undefined : list;
  });
}

/** The stack once the list at `index` has opened a link, which may be to another view of itself. */
export function openedFrom(
  routes: readonly StackRoute[],
  index: number,
  linked: Omit<StackRoute, 'key'>,
) {
  const [list, detail] = routes.slice(index) as [StackRoute, StackRoute?];
  const below = routes.slice(0, index);
  if (list.name === linked.name) return [...below, { key: list.key, ...linked }];
  const isSame = detail && shows(detail, linked) && shows({ ...detail, ...linked }, detail);
  return [...below, list, isSame ? detail : linked];
}
