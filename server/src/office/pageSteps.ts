import { randomUUID } from 'node:crypto';
import { KEY_REUSED } from '@quoin/contract/common';
import { explain } from '../http/errorHandler';
import { forbidden, refused, type ApiError } from '../http/errors';
import { movable, type Circumstances } from '../http/movable';
import { MoveToThread } from '../http/moveToThread';
import type { UploadedFile } from '../http/upload';
import { renderPage } from '../pages/render';
import type { Services } from '../services';
import type { ProjectVisit } from './audiences';
import { isFormToken } from './crossSite';
import { fieldsOf } from './formBodies';
import type { Texts } from './forms';
import { unsealForm } from './heldForms';
import { pageLinks, queryString } from './paging';
import { startVisit, type Arrival, type Visit } from './visit';

// Showing a page and taking its form each go from plain data to plain data. So either can start
// again on a worker thread, when a route that it calls meets a long record.

/** Where a form that was accepted leads, and what that page then says. */
export interface Outcome {
  to: string;
  notice?: string;
  signsOut?: boolean;
}

/** What a template reads, beside what every page is given. */
interface Content {
  /** What the fields hold. Left out, they hold what was typed. */
  values?: Texts;
  /** Has the browser load the page again after this long. */
  refreshSeconds?: number;
  [name: string]: unknown;
}

export type Audience<Admitted extends Visit> = (visit: Visit) => Admitted | Promise<Admitted>;

export interface Page<Admitted extends Visit> {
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

const toRefusal = ({ status, code, message, details: { fields } }: ApiError) => ({
  status,
  code,
  message,
  fields,
});

export interface ShownAgain {
  typed?: Texts;
  refusal?: ReturnType<typeof toRefusal>;
}

export type Answer = Outcome | ShownAgain;

interface Step {
  /** Of the page. */
  path: string;
  arrival: Arrival;
}

type Showing = Step & ShownAgain & { notice: string | null };
type Taking = Step & { form: Texts | Uint8Array; file?: UploadedFile };

const ALREADY_STORED =
  'This form was already saved once, with other values. Send it again to save these as well.';
const EARLIER_SESSION =
  'This form is from an earlier sign-in, so nothing was done yet. Check it, then send it again.';
const ANOTHER_AUTHOR =
  'That form was not filled in under your account, so nothing was done and its text is not shown.';
const FILE_NOT_KEPT = { file: 'Choose the file again.' };

/** A longer form is shown again on a worker thread. */
const MOST_FIELDS_IN_PLACE = 2000;

export const pagesByPath = new Map<string, Page<Visit>>();

async function show(
  services: Services,
  { path, arrival, typed, refusal, notice }: Showing,
  circumstances: Circumstances,
) {
  if (Object.keys(typed ?? {}).length > MOST_FIELDS_IN_PLACE) circumstances.moveToThread?.();
  const { audience, load, view } = pagesByPath.get(path)!;
  const visit = await audience(startVisit(services, arrival, circumstances));
  const content = await load(visit, typed, refusal?.fields);

  const { user, isAdmin, project, home, mayChange, mayEdit, query }: Partial<ProjectVisit> = visit;
  const { formToken, write } = visit;
  const frame = { user, isAdmin, project, home, mayChange, mayEdit, query, notice };
  const guard = { token: formToken, key: typed?.key || randomUUID(), isUnsaved: Boolean(typed) };
  const form = { guard, values: typed, error: refusal };
  const data = { ...frame, ...form, write, pageLinks, queryString, ...content };
  const html = new TextEncoder().encode(renderPage(`office/${view}`, data));
  return { html, refreshSeconds: content.refreshSeconds };
}

/** A form from another session is only ever shown again, and only to the person who filled it. */
function handBack({ path, arrival }: Step, typed: Texts): ShownAgain {
  if (typed.author !== arrival.user.id) return { refusal: toRefusal(forbidden(ANOTHER_AUTHOR)) };
  const fields = pagesByPath.get(path)!.upload && FILE_NOT_KEPT;
  return { typed, refusal: { ...toRefusal(forbidden(EARLIER_SESSION)), fields } };
}

export function refuse({ logger }: Services, step: Step, typed: Texts, cause: unknown): ShownAgain {
  const refusal = explain(cause, logger);
  // A file can be refused before the form's token has been looked at.
  if (typed.token && !isFormToken(step.arrival.formToken, typed.token))
    return handBack(step, typed);
  return refusal.code === KEY_REUSED
    ? { typed: { ...typed, key: undefined }, refusal: toRefusal(refused(ALREADY_STORED)) }
    : { typed, refusal: toRefusal(refusal) };
}

async function take(
  services: Services,
  step: Taking,
  circumstances: Circumstances,
): Promise<Answer> {
  const { path, arrival, form, file } = step;
  if (form instanceof Uint8Array) circumstances.moveToThread?.();
  const typed = fieldsOf(form);
  if (typed.held) return handBack(step, await unsealForm(services.settings, typed.held));
  if (!isFormToken(arrival.formToken, typed.token)) return handBack(step, typed);

  const { audience, submit, upload } = pagesByPath.get(path)!;
  try {
    const visit = await audience(startVisit(services, arrival, { ...circumstances, typed }));
    const outcome = await (file ? upload?.submit(visit, typed, file) : submit?.(visit, typed));
    return outcome ?? { typed };
  } catch (cause) {
    if (cause instanceof MoveToThread) throw cause;
    return refuse(services, step, typed, cause);
  }
}

export const showPage = movable({ name: 'show page', sort: 'read', work: show });
export const takeForm = movable({ name: 'take form', sort: 'write', work: take });
