import cookieParser from 'cookie-parser';
import { Router, type ErrorRequestHandler } from 'express';
import { explain } from '../http/errorHandler';
import { notFound } from '../http/errors';
import { sendPage } from '../pages/render';
import type { Services } from '../services';
import { refuseCrossSitePosts } from './crossSite';
import * as account from './pages/account';
import * as bills from './pages/bills';
import * as budget from './pages/budget';
import * as calculationForms from './pages/calculationForms';
import * as calculations from './pages/calculations';
import * as comparison from './pages/comparison';
import * as costBooks from './pages/costBooks';
import * as deeds from './pages/deeds';
import * as documents from './pages/documents';
import * as estimates from './pages/estimates';
import * as firm from './pages/firm';
import * as inbox from './pages/inbox';
import * as members from './pages/members';
import * as packages from './pages/packages';
import * as packs from './pages/packs';
import * as photos from './pages/photos';
import * as projects from './pages/projects';
import * as spending from './pages/spending';
import * as tender from './pages/tender';
import * as typedQuotation from './pages/typedQuotation';
import * as variations from './pages/variations';
import { officeSignIn, requireSession } from './signIn';
import { OFFICE } from './visit';

const PAGES = [
  projects,
  inbox,
  deeds,
  costBooks,
  firm,
  members,
  calculations,
  calculationForms,
  packs,
  photos,
  documents,
  estimates,
  tender,
  bills,
  packages,
  comparison,
  typedQuotation,
  budget,
  spending,
  variations,
  account,
].flatMap((area) => Object.values<Router>(area));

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
    .use(officeSignIn(services))
    .use(OFFICE, requireSession(services), ...PAGES, () => {
      throw notFound('There is no page at this address.');
    })
    .use(OFFICE, showError(services));
}
