import { MAX_PAGE_SIZE, type Page } from '@quoin/contract/common';
import type { Request, Response } from 'express';
import { isAdministrator } from '../http/access';
import { whenCallerLeaves } from '../http/callerLeft';
import type { Route, RouteRequest } from '../http/route';
import type { Services } from '../services';
import { textsOf, type Texts } from './forms';
import type { OfficeSession } from './models';
import { localeOf, numberWriter } from './numbers';

export const OFFICE = '/office';

/** One request of a signed-in user, who acts through the same routes as the phone does. */
export function startVisit(
  services: Services,
  request: Request,
  response: Response,
  { session, formToken }: { session: OfficeSession; formToken: string },
) {
  const { user } = session;
  const signal = whenCallerLeaves(response);
  const locale = localeOf(request.acceptsLanguages());

  /** `id` is the route's `:id`. The key in a posted form makes sending it twice store it once. */
  function call<Reply>(route: Route<Reply>, id?: string, sent: RouteRequest = {}) {
    const idempotencyKey = (request.body as Texts | undefined)?.key;
    return route.perform(services, { user, params: { id }, idempotencyKey, signal, ...sent });
  }

  async function listAll<Item>(route: Route<Page<Item>>, id?: string) {
    const items: Item[] = [];
    let cursor: string | undefined;
    do {
      const page = await call(route, id, { query: { limit: MAX_PAGE_SIZE, cursor } });
      items.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return items;
  }

  return {
    services,
    response,
    signal,
    session,
    formToken,
    user,
    isAdmin: isAdministrator(services.settings, user),
    locale,
    /** An audience that has a currency replaces it with one that writes money in that. */
    write: numberWriter(locale),
    address: (request.baseUrl + request.path).replace(/\/$/, ''),
    query: textsOf(request.query),
    call,
    listAll,
  };
}

export type Visit = ReturnType<typeof startVisit> & { params: Texts };
