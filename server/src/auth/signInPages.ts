import { emailField } from '@quoin/contract/accounts';
import { idField } from '@quoin/contract/common';
import express, { Router, type ErrorRequestHandler, type Response } from 'express';
import { z } from 'zod';
import { explain } from '../http/errorHandler';
import { malformed, parse, type ApiError } from '../http/errors';
import { sendPage } from '../pages/render';
import type { Services } from '../services';
import { checkCode, CODE_MINUTES, CodeSpentError, sendCode } from './codes';
import type { User } from './models';

type Carried = Record<string, string>;

interface SignInFlow<Values extends Carried> {
  path: string;
  heading: string;
  /** What the first request's query must hold. It travels on in hidden fields. */
  carried: z.ZodType<Values>;
  finish(user: User, carried: Values, response: Response): Promise<void>;
}

const typedSchema = z.object({
  email: z.string().catch(''),
  attempt: idField().optional().catch(undefined),
});
const emailSchema = z.object({ email: emailField });

const CODE_MESSAGE = 'The code has six digits.';
const codeSchema = z.object({
  code: z
    .string(CODE_MESSAGE)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, CODE_MESSAGE),
});

/** The two plain forms, address and then mailed code, that every sign-in goes through. */
export function signInPages<Values extends Carried>(services: Services, flow: SignInFlow<Values>) {
  const { path, heading } = flow;

  function show(
    response: Response,
    carried: Carried,
    typed: z.infer<typeof typedSchema>,
    error?: ApiError,
  ) {
    const restart = `${path}?${new URLSearchParams({ ...carried, email: typed.email })}`;
    const page = { path, heading, carried, restart, minutes: CODE_MINUTES, error: error?.body };
    const view = typed.attempt ? 'auth/code' : 'auth/email';
    sendPage(response, view, { ...page, ...typed }, error?.status);
  }

  const showBrokenLink: ErrorRequestHandler = (cause, _request, response, _next) => {
    const { body, status } = explain(cause, services.logger);
    sendPage(response, 'auth/broken', { error: body }, status);
  };

  return Router()
    .get(path, (request, response) => {
      const { email } = typedSchema.parse(request.query);
      show(response, parse(flow.carried, request.query, malformed), { email });
    })
    .post(path, express.urlencoded({ limit: '16kb' }), async (request, response) => {
      const form: unknown = request.body ?? {};
      const carried = parse(flow.carried, form, malformed);
      const typed = typedSchema.parse(form);
      try {
        if (typed.attempt) {
          const user = await checkCode(services, typed.attempt, parse(codeSchema, form).code);
          await flow.finish(user, carried, response);
        } else {
          const { email } = parse(emailSchema, form);
          const attempt = await sendCode(services, email, request.ip ?? '');
          show(response, carried, { email, attempt });
        }
      } catch (cause) {
        const attempt = cause instanceof CodeSpentError ? undefined : typed.attempt;
        show(response, carried, { ...typed, attempt }, explain(cause, services.logger));
      }
    })
    .use(path, showBrokenLink);
}
