import { postToken } from '@quoin/contract/endpoints/accounts';
import { z } from 'zod';
import { ignore } from '@/lib/tasks';
import type { Services } from '@/services/services';
import { SIGN_IN_SECRET } from '@/services/storage/keys';

const ATTEMPT_LIFE_MS = 60 * 60_000;

const attemptSchema = z.object({ state: z.string(), verifier: z.string(), openedAt: z.number() });

export function isLinkTo(address: string, url: string) {
  return url.split(/[?#]/)[0]?.replace(/\/$/, '') === address;
}

/**
 * Sign-in on the server's own page, with PKCE. The attempt is stored, because the user leaves for
 * the mail app and the system may kill this one meanwhile.
 */
export function createSignInFlow({ serverUrl, device, http, clock }: Services) {
  const { secrets, ids, signInBrowser } = device;

  async function storedAttempt() {
    try {
      const attempt = attemptSchema.parse(JSON.parse((await secrets.get(SIGN_IN_SECRET)) ?? ''));
      return clock.now() - attempt.openedAt < ATTEMPT_LIFE_MS ? attempt : undefined;
    } catch {
      return undefined;
    }
  }

  return {
    /** Resolves with the link that the page returned by, if it did. */
    async openPage() {
      // Going on with the same attempt keeps good a page that is still open from the last tap.
      const { state, verifier } = (await storedAttempt()) ?? {
        state: ids.uuid(),
        verifier: ids.uuid() + ids.uuid(),
      };
      await secrets.set(SIGN_IN_SECRET, JSON.stringify({ state, verifier, openedAt: clock.now() }));
      const digest = await ids.sha256Base64(verifier);
      const query = new URLSearchParams({
        redirect_uri: signInBrowser.redirectUri,
        state,
        code_challenge: digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, ''),
      });
      return signInBrowser.open(`${serverUrl}/auth/sign-in?${query}`);
    },

    /** What to exchange for tokens, if the link answers this phone's attempt. It does so once. */
    async claim(url: string) {
      if (!isLinkTo(signInBrowser.redirectUri, url)) return undefined;
      const query = new URL(url).searchParams;
      const code = query.get('code');
      const attempt = await storedAttempt();
      if (!code || !attempt || query.get('state') !== attempt.state) return undefined;
      await secrets.remove(SIGN_IN_SECRET).catch(ignore);
      return { code, codeVerifier: attempt.verifier };
    },

    exchange: (body: { code: string; codeVerifier: string }) => http.call(postToken, { body }),
  };
}
