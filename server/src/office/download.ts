import { Router, type Response } from 'express';
import { whenCallerLeaves } from '../http/callerLeft';
import { sendFile, type FileReply } from '../http/fileReply';
import { hereOrOnThread } from '../http/moveToThread';
import type { Route } from '../http/route';
import { answerOnThread } from '../threadCall';
import { readArrival, type SignedIn } from './visit';

/** Serves a route's file under the office, at the route's own path and to the same people. */
export function download(route: Route<FileReply>) {
  return Router().get(route.path, async (request, response: Response<unknown, SignedIn>) => {
    const { services } = response.locals;
    const { user, params, query } = readArrival(request, response.locals);
    const asked = { user, params, query };
    const signal = whenCallerLeaves(response);
    const file = await hereOrOnThread(
      (moveToThread) => route.perform(services, { ...asked, signal, moveToThread }),
      async () => (await answerOnThread(services, route, asked, signal)).file!,
    );
    await sendFile(response, String(route.reply), file);
  });
}
