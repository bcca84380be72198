import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import type { ApiClient } from '../../dev/apiClient';
import { changesAProject, sampleRequest } from '../support/calls/call';
import { furnishProject } from '../support/calls/furnish';
import { CALLS } from '../support/calls/table';
import { downloadAfresh } from '../support/follower';
import { finishJobs } from '../support/jobs';
import { officeBrowser } from '../support/officeBrowser';
import { startTestServer, unique } from '../support/testServer';

const APP_DOWNLOAD_URL = 'https://firm.test/get-quoin';
const mails = [];
const server = await startTestServer({
  env: { APP_DOWNLOAD_URL },
  onMail: (mail) => mails.push(mail),
});
after(() => server.close());

const open = ({ user }: ApiClient, address = '') =>
  officeBrowser(server).signIn(user.email, `/office${address}`);

async function newTeam() {
  const team = await server.newProject();
  const path = `/projects/${team.project.id}`;
  const roleOf = async (client: ApiClient) => (await client.send('GET', path)).body.myRole;
  return { ...team, path, roleOf };
}

test('inviting a member with another role asks first, and only about that member', async () => {
  const { approver, admin, editor, path, roleOf } = await newTeam();
  const members = await open(approver, `${path}/members`);
  const asked = await members.press('Send invitation', { email: admin.user.email, role: 'viewer' });
  assert.match(asked.text, /Admin is already an approver here\. Make them a viewer instead\?/);
  const other = await asked.press('Change their role', { email: editor.user.email });
  assert.match(other.text, /Erik Lindqvist is already an editor here/);
  assert.deepEqual([await roleOf(admin), await roleOf(editor)], ['approver', 'editor']);

  const done = await asked.press('Change their role');
  assert.match(done.text, /Amara Okafor changed the role of Admin from approver to viewer\./);
  assert.equal(await roleOf(admin), 'viewer');
});

test('a form does not undo what a colleague did to a member while it was open', async () => {
  const { approver, admin, viewer, path, roleOf } = await newTeam();
  const form = await open(approver, `${path}/members/${viewer.user.id}`);
  await admin.put(`${path}/members`, { email: viewer.user.email, role: 'approver' });
  assert.match((await form.press('Save role', { role: 'editor' })).text, /already an approver/);
  assert.equal(await roleOf(viewer), 'approver');

  await admin.delete(`${path}/members/${viewer.user.id}`);
  assert.match((await form.press('Save role', { role: 'editor' })).text, /not a member/);
  assert.equal(await roleOf(viewer), undefined);
});

test('an administrator replaces a project’s only approver, and its members can see that', async () => {
  const { project, approver, admin, editor, viewer, path, roleOf } = await newTeam();
  await approver.delete(`${path}/members/${admin.user.id}`);
  const all = await (await open(admin)).follow('All the firm’s projects');
  const form = await all.follow(`Appoint for ${project.code}`);
  const { email } = editor.user;
  assert.equal(
    (await form.press('Appoint approver', { email, replaces: viewer.user.id })).status,
    422,
  );
  await form.press('Appoint approver', { email, replaces: approver.user.id });

  assert.deepEqual(await Promise.all([editor, approver, admin].map(roleOf)), [
    'approver',
    undefined,
    undefined,
  ]);
  assert.match(
    (await open(viewer, `${path}/members`)).text,
    /Admin stepped in as administrator, and made Erik Lindqvist an approver in place of Amara Okafor/,
  );
  assert.equal(
    (await admin.send('POST', `/projects/${randomUUID()}/approvers`, { email })).status,
    404,
  );
});

test('a name is corrected by its owner, or by whoever approves all their projects', async () => {
  const [{ approver, editor, path }, other] = [await newTeam(), await newTeam()];
  const nameNow = async () => (await editor.get('/me')).displayName;
  const members = await open(approver, `${path}/members`);
  const rename = async (Name: string) =>
    (await members.follow('Rename Erik Lindqvist')).press('Save name', { Name });
  assert.match((await rename('Erik Lund')).text, /changed the name of Erik Lindqvist to Erik Lund/);

  await other.approver.put(`${other.path}/members`, { email: editor.user.email, role: 'viewer' });
  assert.match((await rename('Eric')).field('Name').problem, /a project that you do not approve/);
  assert.equal(await nameNow(), 'Erik Lund');

  const own = await (await open(editor, '/account')).follow('Change name');
  await own.press('Save name', { Name: 'Eric Lund' });
  assert.equal(await nameNow(), 'Eric Lund');
});

test('an invitation says where the project and the app are', async () => {
  const { approver, path } = await newTeam();
  const email = `${unique()}@firm.test`;
  await approver.put(`${path}/members`, { email, role: 'viewer' });
  await finishJobs(server);
  const { text } = mails.find((mail) => mail.text.includes(email));
  assert.deepEqual(text.match(/http\S+/g), [`${server.url}/office${path}`, APP_DOWNLOAD_URL]);
});

test('a write refused by an archived project goes through under its key after a restore', async () => {
  const { project, approver, editor, path } = await newTeam();
  const follower = await downloadAfresh(editor, project.id);
  const create = (key: string) =>
    editor.send('POST', `${path}/calculations`, { title: 'Beam', type: 'rc-beam' }, { key });
  const inTime = await create('in time');

  const settings = await open(approver, `${path}/settings`);
  const archived = await (await settings.follow('Archive project')).press('Archive project');
  assert.match((await archived.follow('Projects')).text, /All your projects are archived/);
  assert.ok((await follower.catchUp())[0].record.archivedAt);
  assert.deepEqual((await create('in time')).body, inTime.body);
  assert.equal((await create('late')).status, 422);

  await (await archived.follow(`Restore ${project.name}`)).press('Restore project');
  assert.equal((await follower.catchUp())[0].record.archivedAt, null);
  assert.equal((await create('late')).status, 201);
});

test('an archived project takes no write but to its members and its own state', async () => {
  const site = await furnishProject(server);
  const requests = [];
  for (const [name, call] of Object.entries(CALLS)) {
    if (!changesAProject(call) || /^\w+ \/projects\/:id\/(members|archive|restore)/.test(name))
      continue;
    requests.push(await sampleRequest(name, call, site, site.approver));
  }
  await site.approver.post(`/projects/${site.project.id}/archive`);
  for (const request of requests) {
    const { status, body } = await site.approver.send(...request);
    assert.deepEqual([status, body.code], [422, 'project_archived'], request[1]);
  }
  await site.approver.delete(`/projects/${site.project.id}/members/${site.viewer.user.id}`);
});
