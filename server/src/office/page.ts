import { randomUUID } from 'node:crypto';
import { KEY_REUSED } from '@quoin/contract/common';
import { Router, type Request, type Response } from 'express';
import { explain } from '../http/errorHandler';
import { ApiError, forbidden, refused } from '../http/errors';
import { discardUpload, receiveUpload, type UploadedFile } from '../http/upload';
import { sendPage } from '../pages/render';
import type { ProjectVisit } from './audiences';
import { isFormToken } from './crossSite';
import { readForm } from './formBodies';
import { textsOf, type Texts } from './forms';
import { unsealForm } from './heldForms';
import { pageLinks, queryString } from './paging';
import type { Visit } from './visit';

/** Where a form that was accepted leads, and what that page then says. */
export interface Outcome {
  to: string;
  notice?: string;
}

interface ShownAgain {
  typed?: Texts;
  refusal?: ApiError;
}

type Answer = Outcome | ShownAgain;

/** What a template reads, beside what every page is given. */
interface Content {
  /** What the fields hold. Left out, they hold what was typed. */
  values?: Texts;
  [name: string]: unknown;
}

export type Audience<Admitted extends Visit> = (visit: Visit) => Admitted | Promise<Admitted>;

interface Page<Admitted extends Visit> {
  path: string;
  audience: Audience<Admitted>;
  view: string;
  /** A form that is being shown again has `typed`, and a message in `faults` for each bad field. */
  load(visit: Admitted, typed?: Texts, faults?: Texts): Content | Promise<Content>;
  /** A refusal, or no outcome, shows the form again with `typed`, whose hidden fields it may set. */
  submit?(visit: Admitted, typed: Texts): Promise<Outcome | undefined>;
  /** In place of `submit`, for a form with a file. */
  upload?: {
    maxBytes: number;
    submit(visit: Admitted, typed: Texts, file: UploadedFile): Promise<Outcome>;
  };
}

const ALREADY_STORED =
  'This form was already saved once, with other values. Send it again to save these as well.';
const EARLIER_SESSION =
  'This form is from an earlier sign-in, so nothing was done yet. Check it, then send it again.';
const ANOTHER_AUTHOR =
  'That form was not filled in under your account, so nothing was done and its text is not shown.';
const FILE_NOT_KEPT = { file: 'Choose the file again.' };

/** Declares a page once. Its guards, its redirect and what a refusal keeps all follow from it. */
export function page<Admitted extends Visit>(declared: Page<Admitted>) {
  const { path, audience, view, load, submit, upload } = declared;

  function admit(request: Request, response: Response) {
    return audience({ ...response.locals.visit, params: textsOf(request.params) });
  }

  async function show(visit: Admitted, { typed, refusal }: ShownAgain = {}) {
    const { user, isAdmin, project, home, mayChange, mayEdit, query }: Partial<ProjectVisit> =
      visit;
    const { session, formToken, write, response } = visit;
    const content = await load(visit, typed, refusal?.details.fields);
    const { notice } = session;
    await session.update({ notice: null });

    const frame = { user, isAdmin, project, home, mayChange, mayEdit, query, notice };
    const guard = { token: formToken, key: typed?.key || randomUUID(), isUnsaved: Boolean(typed) };
    const form = { guard, values: typed, error: refusal?.body };
    const data = { ...frame, ...form, write, pageLinks, queryString, ...content };
    sendPage(response, `office/${view}`, data, refusal?.status);
  }

  /** A form from another session is only ever shown again, and only to the person who filled it. */
  function handBack(visit: Admitted, typed: Texts): Answer {
    if (typed.author !== visit.user.id) return { refusal: forbidden(ANOTHER_AUTHOR) };
    const details = { fields: upload && FILE_NOT_KEPT };
    return { typed, refusal: new ApiError(403, 'forbidden', EARLIER_SESSION, details) };
  }

  async function receive(visit: Admitted, request: Request, response: Response): Promise<Answer> {
    await readForm(request, response);
    const { held } = textsOf(request.body);
    if (held) return handBack(visit, await unsealForm(visit.services.settings, held));

    const file = upload && (await receiveUpload(request, response, upload.maxBytes)).file;
    const typed = (request.body = textsOf(request.body));
    if (!isFormToken(visit.formToken, typed.token)) return handBack(visit, typed);
    return (await (file ? upload.submit(visit, typed, file) : submit?.(visit, typed))) ?? { typed };
  }

  function refuse(visit: Admitted, typed: Texts, cause: unknown): Answer {
    const refusal = explain(cause, visit.services.logger);
    // A file can be refused before the form's token has been looked at.
    if (typed.token && !isFormToken(visit.formToken, typed.token)) return handBack(visit, typed);
    return refusal.code === KEY_REUSED
      ? { typed: { ...typed, key: undefined }, refusal: refused(ALREADY_STORED) }
      : { typed, refusal };
  }

  const router = Router().get(path, async (request, response) => {
    await show(await admit(request, response));
  });
  if (!submit && !upload) return router;

  return router.post(path, async (request, response) => {
    const visit = await admit(request, response);
    const answer = await receive(visit, request, response)
      .catch((cause: unknown) => refuse(visit, textsOf(request.body), cause))
      .finally(() => discardUpload(request));
    if (!('to' in answer)) return show(visit, answer);

    if (answer.notice) await visit.session.update({ notice: answer.notice });
    response.redirect(303, answer.to);
  });
}
