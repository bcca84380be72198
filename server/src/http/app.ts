import compression from 'compression';
import express, { type Request, type Response, type Router } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { describeError } from '../logger';
import { assets } from '../pages/assets';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { apiRouter } from './apiRouter';
import { errorHandler } from './errorHandler';
import { notFound } from './errors';
import { describeApi } from './openApi';
import type { Route } from './route';

/** A shorter reply crosses in one round trip as it is, and compressing it would only delay it. */
const SHORTEST_COMPRESSED = 5 * 1024;

/** What a feature serves. */
export interface Served {
  routes?: Route[];
  pages?(services: Services): Router;
}

function securityHeaders({ publicUrl, redirectUris }: Settings) {
  // Browsers hold the redirect that ends the sign-in form to form-action too.
  const redirectSources = redirectUris
    .map((uri) => new URL(uri))
    .map(({ origin, protocol }) => (origin === 'null' ? protocol : origin));
  return helmet({
    contentSecurityPolicy: {
      directives: {
        formAction: ["'self'", ...redirectSources],
        fontSrc: ["'self'"],
        styleSrc: ["'self'"],
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
    referrerPolicy: { policy: 'same-origin' },
  });
}

/** One line a request. Headers, query strings and bodies can hold secrets, so they stay out. */
function requestLog({ logger }: Services) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    autoLogging: { ignore: ({ url }) => url === '/health' },
    serializers: {
      req: ({ method, originalUrl }: Request) => ({ method, path: originalUrl.split('?')[0] }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: describeError,
    },
  });
}

export function createApp(services: Services, features: Served[]) {
  const app = express();
  app.set('trust proxy', services.settings.trustedProxies);
  app.set('etag', false);
  app.use(requestLog(services), securityHeaders(services.settings));
  app.use(compression({ threshold: SHORTEST_COMPRESSED }));
  app.use('/assets', assets());

  // The phone keeps its own copy and clears it on sign-out. No other cache may hold a firm's data.
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.get('/health', async (_request, response) => {
    await services.db.authenticate();
    response.json({ status: 'ok' });
  });

  const routes = features.flatMap((feature) => feature.routes ?? []);
  let description: object | undefined;
  app.get('/openapi.json', (_request, response) => {
    response.json((description ??= describeApi(routes, services.settings.publicUrl)));
  });
  app.use(apiRouter(services, routes));
  for (const { pages } of features) if (pages) app.use(pages(services));

  app.use(() => {
    throw notFound('There is no such address on this server.');
  });
  app.use(errorHandler(services.logger));
  return app;
}
