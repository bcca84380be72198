import { promisify } from 'node:util';
import { emailField } from '@quoin/contract/accounts';
import { idField } from '@quoin/contract/common';
import express, { Router, type ErrorRequestHandler, type Request, type Response } from 'express';
import { z } from 'zod';
import { explain } from '../http/errorHandler';
import { malformed, parse, type ApiError } from '../http/errors';
import { sendPage } from '../pages/render';
import type { Services } from '../services';
import { checkCode, CODE_MINUTES, CodeSpentError, sendCode } from './codes';
import type { User } from './models';

type Carried = Record<string, string>;

interface SignInPlace {
  path: string;
  heading: string;
}

interface SignInFlow<Values extends Carried> extends SignInPlace {
  /** What the first request's query must hold. It travels on in hidden fields. */
  carried: z.ZodType<Values>;
  /** For a flow that carries more than a few kilobytes. */
  readForm?: typeof readSmallForm;
  finish(user: User, carried: Values, response: Response): Promise<void>;
}

const typedSchema = z.object({
  email: z.string().catch(''),
  attempt: idField().optional().catch(undefined),
});
type Typed = z.infer<typeof typedSchema>;

const emailSchema = z.object({ email: emailField });

const CODE_MESSAGE = 'The code has six digits.';
const codeSchema = z.object({
  code: z
    .string(CODE_MESSAGE)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, CODE_MESSAGE),
});

const readSmallBody = promisify(express.urlencoded({ limit: '16kb' }));

async function readSmallForm(request: Request, response: Response): Promise<object> {
  await readSmallBody(request, response);
  return request.body ?? {};
}

export function showSignIn(
  { path, heading }: SignInPlace,
  response: Response,
  carried: Carried,
  typed: Typed = { email: '' },
  error?: ApiError,
) {
  const page = { path, heading, carried, minutes: CODE_MINUTES, error: error?.body, ...typed };
  sendPage(response, typed.attempt ? 'auth/code' : 'auth/email', page, error?.status);
}

/** The two plain forms, address and then mailed code, that every sign-in goes through. */
export function signInPages<Values extends Carried>(services: Services, flow: SignInFlow<Values>) {
  const { path, readForm = readSmallForm } = flow;

  const showBrokenLink: ErrorRequestHandler = (cause, _request, response, _next) => {
    const { body, status } = explain(cause, services.logger);
    sendPage(response, 'auth/broken', { error: body }, status);
  };

  return Router()
    .get(path, (request, response) => {
      const { email } = typedSchema.parse(request.query);
      showSignIn(flow, response, parse(flow.carried, request.query, malformed), { email });
    })
    .post(path, async (request, response) => {
      const form = await readForm(request, response);
      const carried = parse(flow.carried, form, malformed);
      const typed = typedSchema.parse(form);
      try {
        if ('restart' in form) {
          showSignIn(flow, response, carried, { email: typed.email });
        } else if (typed.attempt) {
          const user = await checkCode(services, typed.attempt, parse(codeSchema, form).code);
          await flow.finish(user, carried, response);
        } else {
          const { email } = parse(emailSchema, form);
          const attempt = await sendCode(services, email, request.ip ?? '');
          showSignIn(flow, response, carried, { email, attempt });
        }
      } catch (cause) {
        const attempt = cause instanceof CodeSpentError ? undefined : typed.attempt;
        showSignIn(flow, response, carried, { ...typed, attempt }, explain(cause, services.logger));
      }
    })
    .use(path, showBrokenLink);
}
