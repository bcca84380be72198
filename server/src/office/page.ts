import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import express, { Router, type Request, type Response } from 'express';
import { explain } from '../http/errorHandler';
import { refused, type ApiError } from '../http/errors';
import { KEY_REUSED } from '../http/idempotency';
import { discardUpload, receiveUpload, type UploadedFile } from '../http/upload';
import { sendPage } from '../pages/render';
import type { ProjectVisit } from './audiences';
import { requireFormToken } from './crossSite';
import { textsOf, type Texts } from './forms';
import { numberWriter } from './numbers';
import { pageLinks, queryString } from './paging';
import type { Visit } from './visit';

/** Where a form that was accepted leads, and what that page then says. */
export interface Outcome {
  to: string;
  notice?: string;
}

/** What a template reads, beside what every page is given. */
interface Content {
  /** What the fields hold. Left out, they hold what was typed. */
  values?: Texts;
  /** The project's, unless it is given. */
  currency?: string;
  [name: string]: unknown;
}

export type Audience<Admitted extends Visit> = (visit: Visit) => Admitted | Promise<Admitted>;

interface Page<Admitted extends Visit> {
  path: string;
  audience: Audience<Admitted>;
  view: string;
  /** `typed` is given where the form is being shown again. */
  load(visit: Admitted, typed?: Texts): Content | Promise<Content>;
  /** A refusal, or no outcome, shows the form again with `typed`, whose hidden fields it may set. */
  submit?(visit: Admitted, typed: Texts): Promise<Outcome | undefined>;
  /** In place of `submit`, for a form with a file. */
  upload?: {
    maxBytes: number;
    submit(visit: Admitted, typed: Texts, file: UploadedFile): Promise<Outcome>;
  };
}

// Room for the longest budget, at four fields a line.
const readForm = promisify(express.urlencoded({ limit: '5mb', parameterLimit: 25_000 }));

const ALREADY_STORED =
  'This form was already saved once, with other values. Send it again to save these as well.';

/** Declares a page once. Its guards, its redirect and what a refusal keeps all follow from it. */
export function page<Admitted extends Visit>(declared: Page<Admitted>) {
  const { path, audience, view, load, submit, upload } = declared;

  function admit(request: Request, response: Response) {
    return audience({ ...response.locals.visit, params: textsOf(request.params) });
  }

  async function show(visit: Admitted, typed?: Texts, refusal?: ApiError) {
    const { user, isAdmin, project, home, mayChange, query }: Partial<ProjectVisit> = visit;
    const { session, formToken, locale, response } = visit;
    const content = await load(visit, typed);
    const { notice } = session;
    await session.update({ notice: null });

    const frame = { user, isAdmin, project, home, mayChange, query, notice };
    const guard = { token: formToken, key: typed?.key || randomUUID(), isUnsaved: Boolean(typed) };
    const form = { guard, values: typed, error: refusal?.body };
    const write = numberWriter(locale, content.currency ?? project?.currency);
    const data = { ...frame, ...form, write, pageLinks, queryString, ...content };
    sendPage(response, `office/${view}`, data, refusal?.status);
  }

  async function receive(visit: Admitted, request: Request, response: Response) {
    const file = upload && (await receiveUpload(request, response, upload.maxBytes)).file;
    if (!file) await readForm(request, response);
    const typed = (request.body = textsOf(request.body));
    requireFormToken(visit.formToken, typed.token);
    return file ? upload.submit(visit, typed, file) : submit?.(visit, typed);
  }

  const router = Router().get(path, async (request, response) => {
    await show(await admit(request, response));
  });
  if (!submit && !upload) return router;

  return router.post(path, async (request, response) => {
    const visit = await admit(request, response);
    let outcome: Outcome | undefined;
    let refusal: ApiError | undefined;
    try {
      outcome = await receive(visit, request, response);
    } catch (cause) {
      refusal = explain(cause, visit.services.logger);
    } finally {
      await discardUpload(request);
    }

    if (outcome) {
      if (outcome.notice) await visit.session.update({ notice: outcome.notice });
      response.redirect(303, outcome.to);
    } else if (refusal?.code === KEY_REUSED) {
      await show(visit, { ...textsOf(request.body), key: undefined }, refused(ALREADY_STORED));
    } else {
      await show(visit, textsOf(request.body), refusal);
    }
  });
}
