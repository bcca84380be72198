import { Router } from 'express';
import { sendFile, type FileReply } from '../http/fileReply';
import type { Route } from '../http/route';
import { textsOf } from './forms';
import type { Visit } from './visit';

/** Serves a route's file under the office, at the route's own path and to the same people. */
export function download(route: Route<FileReply>) {
  return Router().get(route.path, async (request, response) => {
    const { call, query }: Visit = response.locals.visit;
    const file = await call(route, undefined, { params: textsOf(request.params), query });
    await sendFile(response, String(route.reply), file);
  });
}
