import { createHash, randomBytes } from 'node:crypto';
import { send } from '../../dev/apiClient';

async function readPage(response: Response) {
  const html = await response.text();
  const hidden = html.matchAll(/<input type="hidden" name="(\w+)" value="([^"]*)"/g);
  const carried = Object.fromEntries([...hidden].map(([, name, value]) => [name, value]));
  return {
    status: response.status,
    headers: response.headers,
    html,
    async submit(typed: Record<string, string>) {
      const action = new URL(/action="([^"]+)"/.exec(html)[1], response.url);
      const body = new URLSearchParams({ ...carried, ...typed });
      return readPage(await fetch(action, { method: 'POST', body, redirect: 'manual' }));
    },
  };
}

/** Opens the hosted sign-in page as a browser without scripts would. */
export async function openSignIn(serverUrl: string, query = {}) {
  const verifier = randomBytes(32).toString('base64url');
  const search = new URLSearchParams({
    redirect_uri: 'quoin://auth',
    state: 'state-1',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    ...query,
  });
  const tokenRequest = ({ headers }: { headers: Headers }, codeVerifier = verifier) => ({
    code: new URL(headers.get('Location')).searchParams.get('code'),
    codeVerifier,
  });
  return {
    ...(await readPage(await fetch(`${serverUrl}/auth/sign-in?${search}`))),
    tokenRequest,
    /** Exchanges the code in the final redirect for tokens. */
    redeem: (...redirect: Parameters<typeof tokenRequest>) =>
      send('POST', `${serverUrl}/auth/token`, tokenRequest(...redirect)),
  };
}
