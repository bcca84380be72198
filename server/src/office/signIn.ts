import type { RequestHandler } from 'express';
import { z } from 'zod';
import { showSignIn, signInPages } from '../auth/signInPages';
import type { Services } from '../services';
import { readSignedOutForm } from './formBodies';
import { sealForm } from './heldForms';
import { openSession, resumeSession } from './sessions';
import { OFFICE, type SignedIn } from './visit';

const SIGN_IN = { path: `${OFFICE}/sign-in`, heading: 'Sign in to the office' };

const ownAddress = z
  .string()
  .regex(new RegExp(`^${OFFICE}[\\w/-]{0,200}(\\?[!-~]{0,4000})?$`))
  .catch(OFFICE);

export function officeSignIn(services: Services) {
  return signInPages(services, {
    ...SIGN_IN,
    carried: z.object({ next: ownAddress, held: z.string().catch('') }),
    readForm: (request, response) => readSignedOutForm(services, request, response),
    async finish(user, { next, held }, response) {
      await openSession(services.settings, user.id, response);
      // On a 307 the browser posts this same body again, which brings the held form to its page.
      response.redirect(held ? 307 : 303, next);
    },
  });
}

/** Resumes the session, or asks for a sign-in that leads back to the same page and form. */
export function requireSession(services: Services): RequestHandler {
  return async (request, response, proceed) => {
    const resumed = await resumeSession(services.settings, request, response);
    if (resumed) {
      Object.assign(response.locals, { services, ...resumed } satisfies SignedIn);
      return proceed();
    }

    const next = request.originalUrl;
    if (request.method !== 'POST') {
      return response.redirect(303, `${SIGN_IN.path}?${new URLSearchParams({ next })}`);
    }
    const typed = await readSignedOutForm(services, request, response);
    if (typed.intent === 'sign-out') return response.redirect(303, SIGN_IN.path);
    const held = typed.held ?? (await sealForm(services.settings, typed));
    showSignIn(SIGN_IN, response, { next, held });
  };
}
