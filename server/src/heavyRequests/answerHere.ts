import { createServices } from '../createServices';
import { connect } from '../db/connect';
import { features } from '../features';
import { answerMoved } from '../http/movedRequest';
import { createLogger } from '../logger';
import type { Services } from '../services';
import type { Settings } from '../settings';
import type { MovedAnswer, MovedRequest } from '../threadCall';
import { thisThread } from '../workers/pool';

interface Order {
  settings: Settings;
  method: string;
  path: string;
  request: MovedRequest;
}

const routes = features.flatMap((feature) => feature.routes ?? []);
let services: Services | undefined;

async function openServices(settings: Settings) {
  // One for a transaction, and one for a read beside it.
  const db = await connect({ ...settings, databasePoolSize: 2 });
  return createServices(settings, createLogger(settings.logLevel), db, {
    workers: thisThread,
    answerOnThread: ({ method, path }, request) => answerHere({ settings, method, path, request }),
  });
}

/** Runs on a worker thread, which has the whole server's code and connections of its own. */
export async function answerHere({ settings, method, path, request }: Order): Promise<MovedAnswer> {
  services ??= await openServices(settings);
  const route = routes.find((each) => each.method === method && each.path === path)!;
  return answerMoved(services, route, request);
}
