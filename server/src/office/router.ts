import cookieParser from 'cookie-parser';
import { Router, type ErrorRequestHandler, type RequestHandler } from 'express';
import { z } from 'zod';
import { signInPages } from '../auth/signInPages';
import { explain } from '../http/errorHandler';
import { notFound } from '../http/errors';
import { sendPage } from '../pages/render';
import type { Services } from '../services';
import { refuseCrossSitePosts } from './crossSite';
import * as account from './pages/account';
import * as bills from './pages/bills';
import * as budget from './pages/budget';
import * as costBooks from './pages/costBooks';
import * as members from './pages/members';
import * as packages from './pages/packages';
import * as projects from './pages/projects';
import * as spending from './pages/spending';
import * as typedQuotation from './pages/typedQuotation';
import { openSession, resumeSession } from './sessions';
import { OFFICE, startVisit } from './visit';

const SIGN_IN = `${OFFICE}/sign-in`;

const PAGES = [
  projects,
  costBooks,
  members,
  bills,
  packages,
  typedQuotation,
  budget,
  spending,
  account,
].flatMap((area) => Object.values<Router>(area));

function signIn(services: Services) {
  const ownAddress = z.string().regex(new RegExp(`^${OFFICE}[\\w/-]{0,200}$`));
  return signInPages(services, {
    path: SIGN_IN,
    heading: 'Sign in to the office',
    carried: z.object({ next: ownAddress.catch(OFFICE) }),
    async finish(user, { next }, response) {
      await openSession(services.settings, user.id, response);
      response.redirect(303, next);
    },
  });
}

function requireSession(services: Services): RequestHandler {
  return async (request, response, next) => {
    const resumed = await resumeSession(services.settings, request, response);
    if (resumed) {
      response.locals.visit = startVisit(services, request, response, resumed);
      next();
    } else {
      const query = new URLSearchParams({ next: request.baseUrl + request.path });
      response.redirect(303, `${SIGN_IN}?${query}`);
    }
  };
}

function showError({ logger }: Services): ErrorRequestHandler {
  return (cause, _request, response, _next) => {
    const { status, message } = explain(cause, logger);
    sendPage(response, 'office/error', { status, message }, status);
  };
}

export function officeRouter(services: Services) {
  return Router()
    .get('/', (_request, response) => response.redirect(OFFICE))
    .use(OFFICE, refuseCrossSitePosts(services.settings), cookieParser())
    .use(signIn(services))
    .use(OFFICE, requireSession(services), ...PAGES, () => {
      throw notFound('There is no page at this address.');
    })
    .use(OFFICE, showError(services));
}
