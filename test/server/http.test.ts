import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { features } from '@quoin/server/features';
import { send } from '../../dev/apiClient';
import { startTestServer, unique } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());
const { project, admin, approver } = await server.newProject();

const newProject = () => ({ code: unique(), name: 'Weir', currency: 'GBP' });

test('the same key sent many times at once stores once, and all get the first reply', async () => {
  const [key, values] = [randomUUID(), newProject()];
  const replies = await Promise.all(
    Array.from({ length: 25 }, () => admin.send('POST', '/projects', values, { key })),
  );
  for (const { status, body } of replies) assert.deepEqual([status, body], [201, replies[0].body]);
});

test('a key is tied to its parsed content, not to how that was written', async () => {
  const [key, { code, name, currency }] = [randomUUID(), newProject()];
  const first = await admin.post('/projects', { code, name, currency }, { key });
  assert.deepEqual(await admin.post('/projects', { currency, name, code }, { key }), first);
  assert.equal((await admin.send('POST', '/projects', newProject(), { key })).status, 422);
});

test('a refused write leaves its key unused', async () => {
  const key = randomUUID();
  assert.equal((await admin.send('POST', '/projects', project, { key })).status, 422);
  assert.equal((await admin.send('POST', '/projects', newProject(), { key })).status, 201);
});

test('each user has their own keys, and a repeat does not undo later work', async () => {
  const [key, path] = [randomUUID(), `/projects/${project.id}`];
  await admin.patch(path, { name: 'First' }, { key });
  await approver.patch(path, { name: 'Second' }, { key });
  assert.equal((await admin.patch(path, { name: 'First' }, { key })).name, 'First');
  assert.equal((await admin.get(path)).name, 'Second');
});

test('a body that cannot be read is refused in the one error shape', async () => {
  const post = async (body, type = 'application/json') => {
    const headers = { 'Content-Type': type, Authorization: `Bearer ${admin.tokens.accessToken}` };
    const response = await fetch(`${server.url}/projects`, { method: 'POST', headers, body });
    return [response.status, (await response.json()).code];
  };
  assert.deepEqual(await post('{"code":'), [400, 'malformed']);
  assert.deepEqual(await post('[]'), [400, 'malformed']);
  assert.deepEqual(await post('code=1', 'text/plain'), [400, 'malformed']);
  assert.deepEqual(await post(JSON.stringify({ name: 'x'.repeat(6e6) })), [413, 'too_large']);
});

test('a mistyped id is named, and an unknown address is a 404', async () => {
  const mistyped = await admin.send('GET', `/projects/${project.id.slice(1)}`);
  assert.equal(mistyped.status, 404);
  assert.match(mistyped.body.fields.id, /UUID of 36 characters/);
  assert.equal((await admin.send('GET', '/projects/%E0')).status, 400);
  assert.equal((await admin.send('GET', '/nowhere')).body.code, 'not_found');
});

test('a call with no token, or an altered one, gets 401', async () => {
  const headers = { Authorization: `Bearer ${admin.tokens.accessToken.slice(0, -4)}AAAA` };
  assert.equal((await send('GET', `${server.url}/me`)).status, 401);
  assert.equal((await send('GET', `${server.url}/me`, undefined, { headers })).status, 401);
});

test('the OpenAPI description holds every route, with its real limits', async () => {
  const { paths } = (await send('GET', `${server.url}/openapi.json`)).body;
  const operations = Object.values(paths).flatMap((methods) => Object.values(methods));
  assert.equal(operations.length, features.flatMap(({ routes = [] }) => routes).length);

  const { requestBody, responses } = paths['/calculations/{id}/revisions'].post;
  const { schema } = requestBody.content['application/json'];
  assert.deepEqual(schema.required, ['inputs', 'note', 'baseVersion']);
  assert.equal(schema.properties.note.maxLength, 500);
  assert.ok(responses[201].content['application/json'].schema.properties.checks);
});
