import { MAX_PAGE_SIZE, type Page } from '@quoin/contract/common';
import type { Request } from 'express';
import { isAdministrator } from '../http/access';
import type { Circumstances } from '../http/movable';
import type { Route, RouteRequest } from '../http/route';
import type { Services } from '../services';
import { textsOf, type Texts } from './forms';
import type { OfficeSession } from './models';
import { localeOf, numberWriter } from './numbers';

export const OFFICE = '/office';

/** What a signed-in request has in `response.locals`. */
export interface SignedIn {
  services: Services;
  session: OfficeSession;
  formToken: string;
}

/** Who has asked for what, as plain data that can cross to a worker thread. */
export function readArrival(request: Request, { session, formToken }: SignedIn) {
  const { id, email, displayName } = session.user;
  return {
    user: { id, email, displayName },
    sessionHash: session.hash,
    formToken,
    locale: localeOf(request.acceptsLanguages()),
    address: (request.baseUrl + request.path).replace(/\/$/, ''),
    params: textsOf(request.params),
    query: textsOf(request.query),
  };
}

export type Arrival = ReturnType<typeof readArrival>;

/** One request of a signed-in user, who acts through the same routes as the phone does. */
export function startVisit(
  services: Services,
  arrival: Arrival,
  { signal, moveToThread: move, typed }: Circumstances & { typed?: Texts } = {},
) {
  const { user, locale } = arrival;
  let hasWritten = false;

  /** A move starts the visit again, so it is too late for one after a write. */
  function moveToThread() {
    if (!hasWritten) move?.();
  }

  /** `id` is the route's `:id`. The key in a posted form makes sending it twice store it once. */
  async function call<Reply>(route: Route<Reply>, id?: string, sent: RouteRequest = {}) {
    const own = { user, params: { id }, idempotencyKey: typed?.key, signal, moveToThread };
    const reply = await route.perform(services, { ...own, ...sent });
    hasWritten ||= route.method !== 'get';
    return reply;
  }

  async function listAll<Item>(route: Route<Page<Item>>, id?: string) {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
      if (cursor) moveToThread();
      const page = await call(route, id, { query: { limit: MAX_PAGE_SIZE, cursor } });
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
  }

  return {
    ...arrival,
    services,
    signal,
    isAdmin: isAdministrator(services.settings, user),
    /** An audience that has a currency replaces it with one that writes money in that. */
    write: numberWriter(locale),
    call,
    listAll,
    moveToThread,
  };
}

export type Visit = ReturnType<typeof startVisit>;
