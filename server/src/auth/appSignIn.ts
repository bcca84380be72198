import { Router } from 'express';
import helmet from 'helmet';
import { z } from 'zod';
import type { Services } from '../services';
import { issueGrant } from './grants';
import { signInPages } from './signInPages';

const PATH = '/auth/sign-in';
const STATE_MESSAGE = 'state must have 1–512 characters.';
const CHALLENGE_MESSAGE = 'code_challenge must be an S256 challenge of 43 characters.';

/** The page that the app opens in the system browser, and that returns to it with a grant. */
export function appSignIn(services: Services) {
  const pages = signInPages(services, {
    path: PATH,
    heading: 'Sign in to Quoin',
    carried: z.object({
      redirect_uri: z.enum(
        services.settings.redirectUris,
        'redirect_uri is not an address that this server returns to.',
      ),
      state: z.string(STATE_MESSAGE).min(1, STATE_MESSAGE).max(512, STATE_MESSAGE),
      code_challenge: z.string(CHALLENGE_MESSAGE).regex(/^[\w-]{43}$/, CHALLENGE_MESSAGE),
    }),
    async finish(user, carried, response) {
      const target = new URL(carried.redirect_uri);
      target.searchParams.set('code', await issueGrant(user.id, carried.code_challenge));
      target.searchParams.set('state', carried.state);
      response.redirect(303, target.href);
    },
  });

  // A client that opens this page in a pop-up has to hear back from it.
  const keepOpener = helmet.crossOriginOpenerPolicy({ policy: 'unsafe-none' });
  return Router().use(PATH, keepOpener).use(pages);
}
