import type { Tokens } from '@quoin/contract/accounts';

interface CallOptions {
  /** The Idempotency-Key. */
  key?: string;
  headers?: Record<string, string>;
}

/** Makes one call. `body` is the parsed JSON, or the bytes of any other reply. */
export async function send(
  method: string,
  url: string,
  content?: unknown,
  { key, headers }: CallOptions = {},
) {
  const isJson = content !== undefined && !(content instanceof FormData);
  const response = await fetch(url, {
    method,
    headers: {
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(key && { 'Idempotency-Key': key }),
      ...headers,
    },
    body: isJson ? JSON.stringify(content) : content,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const gaveJson = response.headers.get('Content-Type')?.startsWith('application/json');
  const body = gaveJson ? JSON.parse(bytes.toString()) : bytes;
  return { status: response.status, headers: response.headers, body };
}

/** Calls the API as one user. `send` gives the whole reply; the rest give the body, or throw. */
export function apiClient(serverUrl: string, tokens: Tokens) {
  const sendAsUser = (method: string, path: string, content?: unknown, options?: CallOptions) =>
    send(method, serverUrl + path, content, {
      ...options,
      headers: { Authorization: `Bearer ${tokens.accessToken}`, ...options?.headers },
    });

  const succeed =
    (method: string) => async (path: string, content?: unknown, options?: CallOptions) => {
      const { status, body } = await sendAsUser(method, path, content, options);
      if (status >= 300) throw new Error(`${method} ${path}: ${status} ${JSON.stringify(body)}`);
      return body;
    };

  return {
    tokens,
    user: tokens.user,
    send: sendAsUser,
    get: succeed('GET'),
    post: succeed('POST'),
    put: succeed('PUT'),
    patch: succeed('PATCH'),
    delete: succeed('DELETE'),
  };
}

export type ApiClient = ReturnType<typeof apiClient>;

export async function readAllPages(client: ApiClient, path: string) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(`${path}?limit=1000&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

export function fileForm(
  name: string,
  content: string | Uint8Array,
  fields: Record<string, string> = {},
) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.set(field, value);
  form.set('file', new Blob([Buffer.from(content)]), name);
  return form;
}
