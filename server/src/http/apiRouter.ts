import { POSITION_HEADER } from '@quoin/contract/changes';
import express, { Router, type RequestHandler } from 'express';
import type { Services } from '../services';
import { answerOnThread } from '../threadCall';
import { whenCallerLeaves } from './callerLeft';
import { malformed, unauthorised } from './errors';
import { sendFile, type FileReply } from './fileReply';
import { prefersBrief, sendJson } from './longReply';
import { LONGEST_BODY_IN_PLACE } from './movedRequest';
import { hereOrOnThread } from './moveToThread';
import type { Route } from './route';
import { discardUpload, receiveUpload } from './upload';

const readPublicJson = express.json({ limit: '16kb' });
const parseJson = express.json({ limit: '5mb' });
const keepJsonAsBytes = express.raw({ limit: '5mb', type: 'application/json' });

const readJson: RequestHandler = (request, response, next) => {
  const isLong = Number(request.get('Content-Length')) > LONGEST_BODY_IN_PLACE;
  (isLong ? keepJsonAsBytes : parseJson)(request, response, next);
};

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
    const signal = whenCallerLeaves(response);
    const onPosition = (position: number) => response.set(POSITION_HEADER, String(position));
    const sent = {
      user: response.locals.user,
      params: request.params,
      query: request.query,
      body: request.body,
      idempotencyKey: request.get('Idempotency-Key'),
    };

    async function answerHere(moveToThread: () => void) {
      const receive = upload && (() => receiveUpload(request, response, upload.maxBytes));
      const reply = await route
        .perform(services, {
          ...sent,
          signal,
          receive,
          onPosition,
          moveToThread,
        })
        .finally(() => discardUpload(request));

      response.status(route.status);
      if (typeof route.reply === 'string')
        await sendFile(response, route.reply, reply as FileReply);
      else if (route.reply) await sendJson(response, reply);
      else response.end();
    }

    async function answerElsewhere() {
      const moved = { ...sent, prefersBrief: prefersBrief(request) };
      const { status, position, json, file } = await answerOnThread(services, route, moved, signal);
      if (position !== undefined) onPosition(position);

      response.status(status);
      if (file) await sendFile(response, route.reply as string, file);
      else if (json) await sendJson(response, json);
      else response.end();
    }

    if (Buffer.isBuffer(request.body)) return answerElsewhere();
    await hereOrOnThread(answerHere, answerElsewhere);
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
