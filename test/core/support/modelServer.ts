import type { InternalAxiosRequestConfig } from 'axios';
import { createHash } from 'node:crypto';

export const PROJECT = 'p1';
export const CALCULATIONS = ['c1', 'c2', 'c3'];
export const FIRST_VALUES = { span: 6, depth: 500, bars: 3 };

const TIME = '2027-01-04T08:00:00.000Z';
const CHECK = {
  key: 'bending',
  label: 'Bending',
  utilisation: 0.5,
  pass: true,
  formula: '',
  substitution: '',
  source: '',
};

export const refusal = (status: number, message = `Refused with ${status}.`, more = {}) => ({
  status,
  data: { code: 'refused', message, ...more },
});

export const valuesOf = (revision) =>
  Object.fromEntries(revision.inputs.map(({ key, value }) => [key, value]));

/**
 * The server's promises to the queue, as a function with no sockets and no time: rotating tokens,
 * idempotency keys and 409 on a stale edit. That makes thousands of histories quick and repeatable.
 */
export function createModelServer() {
  const revisions = Object.fromEntries(CALCULATIONS.map((id) => [id, [] as any[]]));
  const replies = new Map<string, { content: string; reply: unknown }>();
  const grants = new Map<string, { userId: string; challenge: string }>();
  const accessTokens = new Map<string, string>();
  const refreshTokens = new Map<string, { userId: string; parent?: string }>();
  /** The calculation that each write changed. */
  const log: string[] = [];
  let serial = 0;

  function save(calculationId: string, authorId: string, changes: object, note: string) {
    const history = revisions[calculationId];
    const values = { ...(history.length ? valuesOf(history.at(-1)) : FIRST_VALUES), ...changes };
    history.push({
      id: `r${++serial}`,
      calculationId,
      number: history.length + 1,
      typeVersion: 1,
      scope: { name: 'Beam', standard: '', assumptions: [], notChecked: [] },
      inputs: Object.entries(values).map(([key, value]) => {
        return { key, value, label: key, unit: '', group: '' };
      }),
      results: [],
      checks: [CHECK],
      trace: [],
      note,
      authorId,
      authorName: authorId,
      createdAt: TIME,
      syncState: 'synced',
    });
    log.push(calculationId);
    return history.at(-1);
  }

  function issue(userId: string, parent?: string) {
    const [accessToken, refreshToken] = [`access-${++serial}`, `refresh-${serial}`];
    accessTokens.set(`Bearer ${accessToken}`, userId);
    refreshTokens.set(refreshToken, { userId, parent });
    const user = { id: userId, email: `${userId}@example.com`, displayName: userId };
    return { status: 200, data: { accessToken, refreshToken, expiresIn: 900, user } };
  }

  function account(path: string, { code, codeVerifier = '', refreshToken }) {
    if (path === '/auth/token') {
      const grant = grants.get(code);
      grants.delete(code);
      const challenge = createHash('sha256').update(codeVerifier).digest('base64url');
      return grant?.challenge === challenge ? issue(grant.userId) : refusal(401);
    }
    const token = refreshTokens.get(refreshToken);
    if (!token) return refusal(401);
    refreshTokens.delete(token.parent);
    if (path === '/auth/refresh') return issue(token.userId, refreshToken);
    refreshTokens.delete(refreshToken);
    return { status: 204, data: '' };
  }

  function revise(id: string, userId: string, key: string, content: string) {
    const first = replies.get(key);
    if (first) return first.content === content ? first.reply : keyMisused();
    const { inputs, note, baseVersion } = JSON.parse(content);
    const current = revisions[id].at(-1);
    if (baseVersion !== current.number) return refusal(409, 'Changed since.', { current });
    const data = save(id, userId, inputs, note);
    const reply = { status: 201, data, headers: { 'quoin-position': log.length } };
    replies.set(key, { content, reply });
    return reply;
  }

  function keyMisused() {
    server.misusedKeys++;
    return refusal(422, 'The key was used for other content.');
  }

  const page = (items: unknown[]) => ({ status: 200, data: { items, nextCursor: null } });
  const project = (id: string) => {
    const role = { myRole: 'editor', updatedAt: TIME };
    return { id, code: id, name: id, currency: 'GBP', costBookId: null, ...role };
  };
  const calculation = (id: string) => ({
    ...{ id, projectId: PROJECT, title: id, type: 'beam', typeName: 'Beam', status: 'ok' },
    ...{ currentRevision: revisions[id].length, governing: CHECK, updatedAt: TIME },
  });

  function changes({ after = '0' }) {
    const changed = [...new Set(log.slice(Number(after)))].flatMap((id) => [
      { type: 'calculation', id, record: calculation(id), order: CALCULATIONS.indexOf(id) },
      { type: 'currentRevision', id, record: revisions[id].at(-1) },
    ]);
    const end = { more: false, remaining: 0, toCome: [], position: log.length };
    return { status: 200, data: { changes: changed, cursor: String(log.length), ...end } };
  }

  const server = {
    revisions,
    projectIds: [PROJECT],
    misusedKeys: 0,
    save,
    expireAccessTokens: () => accessTokens.clear(),
    endSessions() {
      accessTokens.clear();
      refreshTokens.clear();
    },

    /** The link that the sign-in page returns by once the user has typed their code. */
    signInLink(pageUrl: string, userId: string) {
      const query = new URL(pageUrl).searchParams;
      grants.set(`code-${++serial}`, { userId, challenge: query.get('code_challenge')! });
      return `${query.get('redirect_uri')}?code=code-${serial}&state=${query.get('state')}`;
    },

    answer({ url = '', method, headers, data, params }: InternalAxiosRequestConfig) {
      if (url === '/health') return { status: 200, data: { status: 'ok' } };
      if (url.startsWith('/auth/')) return account(url, JSON.parse(data));
      const userId = accessTokens.get(String(headers.Authorization));
      if (!userId) return refusal(401);
      if (url === '/projects') return page(server.projectIds.map(project));
      const [, area, id, list, number] = url.split('/');
      if (!server.projectIds.includes(PROJECT)) return refusal(404);
      if (area !== 'calculations') {
        return list === 'changes' ? changes(params) : refusal(404);
      }
      if (method === 'post') return revise(id, userId, String(headers['Idempotency-Key']), data);
      if (number) return { status: 200, data: revisions[id][Number(number) - 1] };
      return page(revisions[id].toReversed());
    },
  };
  for (const id of CALCULATIONS) save(id, 'rival', {}, 'First issue');
  return server;
}
