import type { Tokens } from '@quoin/contract/accounts';
import { postRefresh, postSignOut } from '@quoin/contract/endpoints/accounts';
import { ignore, singleFlight } from '@/lib/tasks';
import type { Access } from '@/services/http/api';
import { ApiError, isApiError } from '@/services/http/apiError';
import type { Services } from '@/services/services';
import { REFRESH_TOKEN_SECRET } from '@/services/storage/keys';

/** Renewing a little early saves sending a whole photo only to be told 401. */
const USABLE_SHARE_OF_LIFE = 0.9;

export type Credentials = ReturnType<typeof createCredentials>;

/** The tokens of one session. The access token never leaves memory. */
export function createCredentials({ device, http, clock }: Services, onExpired: () => void) {
  let access: Access | undefined;
  let refreshToken: string | null = null;
  let storing = Promise.resolve();
  let closed = false;

  async function adopt(tokens: Tokens) {
    storing = device.secrets.set(REFRESH_TOKEN_SECRET, tokens.refreshToken).then(
      () => {
        refreshToken = tokens.refreshToken;
      },
      () => {
        // The stored token stays good only as long as its successor goes unused.
        refreshToken ??= tokens.refreshToken;
      },
    );
    await storing;
    const renewAt = clock.now() + tokens.expiresIn * 1000 * USABLE_SHARE_OF_LIFE;
    access = { token: tokens.accessToken, renewAt };
  }

  async function readRefreshToken() {
    refreshToken ??= await device.secrets.get(REFRESH_TOKEN_SECRET);
    return refreshToken;
  }

  const refresh = singleFlight(async () => {
    try {
      const held = await readRefreshToken();
      if (closed || held === null) throw new ApiError('unauthorised');
      const tokens = await http.call(postRefresh, { body: { refreshToken: held } });
      if (!closed) await adopt(tokens);
      return access;
    } catch (error) {
      if (isApiError(error, 'unreachable')) throw error;
      // Any other refusal is about the refresh, and must not fail the write that was waiting on it.
      if (!isApiError(error, 'unauthorised')) throw new ApiError('fault');
      if (!closed) onExpired();
      closed = true;
      throw error;
    }
  });

  return {
    adopt,

    async access() {
      const isUsable = access && clock.now() < access.renewAt;
      const granted = isUsable ? access : await refresh();
      if (closed || !granted) throw new ApiError('unauthorised');
      return granted;
    },

    /** A late 401 for a token that has since been replaced starts no second refresh. */
    noteRefused(refused: Access) {
      if (access === refused) access = undefined;
    },

    /** Tells the server if it can be told, without waiting for it. */
    async revoke() {
      const held = await readRefreshToken().catch(ignore);
      if (held) http.call(postSignOut, { body: { refreshToken: held } }).catch(ignore);
    },

    async close() {
      closed = true;
      await storing;
    },
  };
}
