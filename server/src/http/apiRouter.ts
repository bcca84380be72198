import { POSITION_HEADER } from '@quoin/contract/changes';
import express, { Router, type RequestHandler } from 'express';
import type { Services } from '../services';
import { whenCallerLeaves } from './callerLeft';
import { malformed, unauthorised } from './errors';
import { sendFile, type FileReply } from './fileReply';
import { sendJson } from './longReply';
import type { Route } from './route';
import { discardUpload, receiveUpload } from './upload';

const readPublicJson = express.json({ limit: '16kb' });
const readJson = express.json({ limit: '5mb' });

function authenticate({ accessTokens }: Services): RequestHandler {
  return async (request, response, next) => {
    const [, token] = /^Bearer +(\S+)$/i.exec(request.get('Authorization') ?? '') ?? [];
    response.locals.user = token && (await accessTokens.verify(token));
    if (!response.locals.user) throw unauthorised();
    next();
  };
}

function answer(services: Services, route: Route): RequestHandler {
  const { upload } = route;
  return async (request, response) => {
    const isUnread = request.body === undefined && Number(request.get('Content-Length')) > 0;
    if (route.body && !upload && (isUnread || Array.isArray(request.body))) {
      throw malformed('The body must be a JSON object, sent as application/json.');
    }
    const reply = await route
      .perform(services, {
        user: response.locals.user,
        params: request.params,
        query: request.query,
        body: request.body,
        idempotencyKey: request.get('Idempotency-Key'),
        signal: whenCallerLeaves(response),
        receive: upload && (() => receiveUpload(request, response, upload.maxBytes)),
        onPosition: (position) => response.set(POSITION_HEADER, String(position)),
      })
      .finally(() => discardUpload(request));

    response.status(route.status);
    if (typeof route.reply === 'string') await sendFile(response, route.reply, reply as FileReply);
    else if (route.reply) await sendJson(response, reply);
    else response.end();
  };
}

/** Serves routes as JSON over HTTP, with bearer tokens. */
export function apiRouter(services: Services, routes: Route[]) {
  const router = Router();
  for (const route of routes) {
    const prepare =
      route.access.needs === 'nothing' ? [readPublicJson] : [authenticate(services), readJson];
    router[route.method](route.path, prepare, answer(services, route));
  }
  return router;
}
