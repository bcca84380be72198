import { Router, type Request, type Response } from 'express';
import { whenCallerLeaves } from '../http/callerLeft';
import { discardUpload, receiveUpload } from '../http/upload';
import { fieldsOf, readForm } from './formBodies';
import { textsOf } from './forms';
import { pagesByPath, refuse, showPage, takeForm, type Page, type ShownAgain } from './pageSteps';
import { clearCookie } from './sessions';
import { readArrival, startVisit, type Arrival, type SignedIn, type Visit } from './visit';

export type { Audience, Outcome } from './pageSteps';

type OfficeResponse = Response<unknown, SignedIn>;

/** Declares a page once. Its guards, its redirect and what a refusal keeps all follow from it. */
export function page<Admitted extends Visit>(declared: Page<Admitted>) {
  const { path, audience, submit, upload } = declared;
  if (pagesByPath.has(path)) throw new Error(`Two pages have the path ${path}.`);
  pagesByPath.set(path, declared);

  async function show(arrival: Arrival, response: OfficeResponse, again: ShownAgain = {}) {
    const { services, session } = response.locals;
    const step = { path, arrival, notice: session.notice, ...again };
    const { html, refreshSeconds } = await showPage.run(services, step, whenCallerLeaves(response));
    await session.update({ notice: null });
    if (refreshSeconds) response.set('Refresh', String(refreshSeconds));
    response.status(again.refusal?.status ?? 200);
    response.type('html').send(html);
  }

  async function receive(request: Request, response: Response) {
    const form = await readForm(request, response);
    if (!upload || 'held' in form) return { form };
    const { file } = await receiveUpload(request, response, upload.maxBytes);
    return { form: textsOf(request.body), file };
  }

  const router = Router().get(path, (request, response: OfficeResponse) =>
    show(readArrival(request, response.locals), response),
  );
  if (!submit && !upload) return router;

  return router.post(path, async (request, response: OfficeResponse) => {
    const { services, session } = response.locals;
    const arrival = readArrival(request, response.locals);
    // Nothing is read from someone who may not open the page.
    await audience(startVisit(services, arrival));
    const answer = await receive(request, response)
      .then((sent) =>
        takeForm.run(services, { path, arrival, ...sent }, whenCallerLeaves(response)),
      )
      .catch((cause: unknown) => refuse(services, { path, arrival }, fieldsOf(request.body), cause))
      .finally(() => discardUpload(request));
    if (!('to' in answer)) return show(arrival, response, answer);

    if (answer.signsOut) clearCookie(services.settings, response);
    if (answer.notice) await session.update({ notice: answer.notice });
    response.redirect(303, answer.to);
  });
}
