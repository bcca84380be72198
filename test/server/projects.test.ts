import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer, unique } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

test('only an administrator creates a project, and becomes its approver', async () => {
  const { admin, approver } = await server.newProject();
  const values = { code: unique(), name: '  Dock $1 “Wall” ', currency: 'eur' };

  assert.equal((await approver.send('POST', '/projects', values)).status, 403);
  const project = await admin.post('/projects', values);
  assert.deepEqual(
    [project.name, project.currency, project.myRole],
    ['Dock $1 “Wall”', 'EUR', 'approver'],
  );
  assert.deepEqual(await admin.get(`/projects/${project.id}`), project);
});

test('a refused project names each field at fault', async () => {
  const { admin, project } = await server.newProject();
  const bad = await admin.send('POST', '/projects', { code: 'a\0b', name: '', currency: 'pounds' });
  assert.equal(bad.status, 422);
  assert.deepEqual(Object.keys(bad.body.fields), ['code', 'name', 'currency']);

  const twin = await admin.send('POST', '/projects', {
    ...project,
    code: project.code.toLowerCase(),
  });
  assert.match(twin.body.fields.code, /already has the code/);
});

test('pages hold each of a user’s projects once, and nobody else’s', async () => {
  const teams = await Promise.all(Array.from({ length: 6 }, () => server.newProject()));
  const reader = teams[0].outsider;
  for (const { admin, project } of teams.slice(1)) {
    await admin.put(`/projects/${project.id}/members`, {
      email: reader.user.email,
      role: 'viewer',
    });
  }

  const seen = [];
  let cursor = '';
  do {
    const page = await reader.get(`/projects?limit=2&cursor=${cursor}`);
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor !== null);

  assert.deepEqual(
    seen.sort(),
    teams
      .slice(1)
      .map(({ project }) => project.id)
      .sort(),
  );
  assert.equal((await reader.send('GET', '/projects?cursor=nonsense')).status, 400);
  assert.match((await reader.send('GET', '/projects?limit=1001')).body.message, /1 to 1000/);
});

test('a changed role and a removal hold from the next request', async () => {
  const { project, admin, approver } = await server.newProject();
  const path = `/projects/${project.id}`;
  const renamed = await approver.patch(path, { name: 'Phase 2' });
  assert.ok(renamed.updatedAt > project.updatedAt);

  await admin.put(`${path}/members`, { email: approver.user.email.toUpperCase(), role: 'editor' });
  const tooLow = await approver.send('PATCH', path, { name: 'Phase 3' });
  assert.equal(tooLow.status, 403);
  assert.match(tooLow.body.message, /Your role in this project is editor/);

  await admin.delete(`${path}/members/${approver.user.id}`);
  assert.equal((await approver.send('GET', path)).status, 404);
});

test('two approvers who remove each other at once leave one, who cannot step down', async () => {
  const { project, admin, approver, viewer } = await server.newProject();
  const members = `/projects/${project.id}/members`;
  await Promise.all([
    admin.send('DELETE', `${members}/${approver.user.id}`),
    approver.send('DELETE', `${members}/${admin.user.id}`),
  ]);
  const left = (await viewer.get(members)).items.filter(({ role }) => role === 'approver');
  assert.equal(left.length, 1);

  const last = await server.signIn(left[0].email);
  const stepDown = await last.send('PUT', members, { email: last.user.email, role: 'viewer' });
  assert.equal(stepDown.status, 422);
});

test('an approver names a newcomer, but cannot rename someone who has a name', async () => {
  const { project, approver, editor } = await server.newProject();
  const put = (email) =>
    approver.put(`/projects/${project.id}/members`, { email, role: 'editor', displayName: 'Zoë' });
  assert.equal((await put(`${unique()}@firm.test`)).displayName, 'Zoë');
  assert.equal((await put(editor.user.email)).displayName, editor.user.displayName);
});

test('three letters that are no currency are refused', async () => {
  const { admin } = await server.newProject();
  const { body } = await admin.send('POST', '/projects', {
    code: unique(),
    name: 'Dock',
    currency: 'GPB',
  });
  assert.match(body.fields.currency, /ISO 4217/);
});
