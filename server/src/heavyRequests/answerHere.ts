import { createServices } from '../createServices';
import { connect } from '../db/connect';
import { features } from '../features';
import type { Movable } from '../http/movable';
import { answerMoved } from '../http/movedRequest';
import { createLogger } from '../logger';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { routeName, type MovedRequest, type ThreadCall } from '../threadCall';
import { thisThread } from '../workers/pool';

interface Order extends Omit<ThreadCall, 'sort'> {
  settings: Settings;
}

const handlers: Record<string, Movable<never, unknown>['work']> = {};
for (const { routes = [], movables = [] } of features) {
  for (const { name, work } of movables) handlers[name] = work;
  for (const route of routes) {
    handlers[routeName(route)] = (own, request: MovedRequest) => answerMoved(own, route, request);
  }
}

let services: Services | undefined;

async function openServices(settings: Settings) {
  // One for a transaction, and one for a read beside it.
  const db = await connect({ ...settings, databasePoolSize: 2 });
  return createServices(settings, createLogger(settings.logLevel), db, {
    workers: thisThread,
    callThread: (call) => answerHere({ settings, ...call }),
  });
}

/** Runs on a worker thread. */
export async function answerHere({ settings, name, request }: Order): Promise<unknown> {
  services ??= await openServices(settings);
  return handlers[name]!(services, request as never, {});
}
