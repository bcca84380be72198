import type { Href } from 'expo-router';

export interface StackRoute {
  key: string;
  name: string;
  params?: object;
}

/** The route that a link names, as the stack would hold it. */
export function routeOf(link: Href, routeNames: readonly string[]) {
  const { pathname, params = {} } = typeof link === 'string' ? { pathname: link } : link;
  const name = routeNames.find((one) => `/${one.replace(/\/?index$/, '')}` === pathname);
  const given = Object.entries(params).flatMap(([key, value]) =>
    value === undefined ? [] : [[key, String(value)] as const],
  );
  return name === undefined ? undefined : { name, params: Object.fromEntries(given) };
}

/** The route may hold more than the link says, such as a page number. */
export function shows(route: StackRoute | undefined, linked: Omit<StackRoute, 'key'>) {
  const held = new Map(Object.entries(route?.params ?? {}));
  return (
    route?.name === linked.name &&
    Object.entries(linked.params ?? {}).every(([key, value]) => held.get(key) === value)
  );
}

/** The route may leave out what the link says, as a project that opened at its first tab does. */
export function agreesWith(route: StackRoute, linked: Omit<StackRoute, 'key'>) {
  return shows({ ...route, params: { ...linked.params, ...route.params } }, linked);
}
