import assert from 'node:assert/strict';
import { after, test, type TestContext } from 'node:test';
import { dueAt } from '@quoin/contract/inboxRules';
import { fillInOverruns } from '@quoin/server/budget/overruns';
import axios from 'axios';
import { variationDecisionWrite } from '@/budget/variationDecisionWrite';
import { changeWrite } from '@/calculations/changeWrite';
import { signOffWrite } from '@/calculations/signOffWrite';
import { updateWrite } from '@/calculations/updateWrite';
import { answerQuery } from '@/inbox/answer';
import { gatherInbox } from '@/inbox/gather';
import { photoChangeWrite } from '@/photos/changeWrite';
import { boqDecisionWrite } from '@/procurement/boqDecisionWrite';
import { quoteDecisionWrite } from '@/procurement/quoteDecisionWrite';
import type { ApiClient } from '../../dev/apiClient';
import { createFakeClock } from '../core/support/fakeClock';
import { createPhone, until } from '../core/support/phone';
import { createNetwork, noSignal, only } from '../core/support/site';
import { leaveAwaiting } from '../support/awaiting';
import { officeBrowser } from '../support/officeBrowser';
import { accepting } from '../support/procurement';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

async function setUp() {
  const team = await server.newProject();
  return { ...team, ...(await leaveAwaiting(team)) };
}

/** Tests that change nothing share it. */
const site = await setUp();

const itemsOf = async (client: ApiClient) => (await client.get('/inbox')).items;
const titlesOf = async (client: ApiClient) => (await itemsOf(client)).map(({ title }) => title);
const lineOf = ({ kind, title, count, amount }) =>
  [kind, title, count, amount].filter(Boolean).join(' ');

test('each user is given what awaits them, the most pressing first', async () => {
  assert.deepEqual((await itemsOf(site.approver)).map(lineOf), [
    'quotationLapsing Ash, for Digging',
    'calculationToCheck Lintel',
    'calculationReturned Slab',
    'calculationOutOfDate Beam',
    'calculationOutOfDate Column',
    'variationToDecide Variation 1: Deeper footings 40.00',
    'packageToDecide Digging 2',
    'billRowsToDecide Bill of quantities 3 7200.00',
    'costCodeOver 200 Ground 40.00',
    'openDefect Pad F3 before the pour',
  ]);
  assert.deepEqual(await titlesOf(site.editor), ['Beam', 'Column', 'Pad F3 before the pour']);
  assert.deepEqual([await titlesOf(site.viewer), await titlesOf(site.outsider)], [[], []]);
  const asked = await site.outsider.get(`/inbox?projectId=${site.project.id}`);
  assert.deepEqual([asked.items, asked.positions], [[], {}]);
});

test('the list comes in pages', async () => {
  const first = await site.approver.get('/inbox?limit=4');
  const rest = await site.approver.get(`/inbox?cursor=${first.nextCursor}`);
  assert.deepEqual([first.items.length, rest.nextCursor], [4, null]);
  assert.deepEqual([...first.items, ...rest.items], await itemsOf(site.approver));
});

test('the assistant tells a viewer of the same things', async () => {
  const chat = { contextType: 'project', contextId: site.project.id, question: 'needs-attention' };
  const [, ...points] = (await site.viewer.post('/assistant/messages', chat)).blocks;
  assert.deepEqual(
    points.map(({ title }) => title),
    await titlesOf(site.approver),
  );
});

test('the office lists it, and what changed, with a page for each record', async () => {
  const { signIn, open } = officeBrowser(server);
  const projects = await signIn(site.approver.user.email);
  assert.match(projects.text, /2 calculations out of date · 1 variation to decide/);
  const inbox = await projects.follow('See all 10');
  assert.match(inbox.text, /3 rows to decide, worth £7,200.00/);

  const address = `/office${site.path}/what-changed`;
  const [changes, again] = [await open(address), await open(address)];
  assert.match(changes.text, /Erik Lindqvist returned revision 1 of Slab Too thin new/);
  assert.match(changes.text, /You changed the budget \d/);
  assert.equal(again.root.querySelector('.badge'), null);

  const links = [inbox, changes].flatMap(({ root }) => root.querySelectorAll('table a'));
  for (const href of new Set(links.map(({ attributes }) => attributes.href))) {
    assert.equal((await open(href)).status, 200, href);
  }
});

test('the overruns of a budget from before an upgrade are worked out at the start', async () => {
  const before = await itemsOf(site.approver);
  await server.services.db.query('UPDATE forecast_overruns SET overruns = NULL');
  await fillInOverruns(server.services);
  assert.deepEqual(await itemsOf(site.approver), before);
});

test('the list is sent again only once it may have changed, and follows the team and the archive', async (t) => {
  const { admin, approver, editor, project, path } = await setUp();
  // The digest also changes at midnight.
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const { digest } = await editor.get('/inbox');
  const askAgain = () => editor.get(`/inbox?unless=${digest}`);
  assert.deepEqual(await askAgain(), { items: [], nextCursor: null, digest, positions: {} });
  t.mock.timers.reset();

  await admin.put(`${path}/members`, { email: approver.user.email, role: 'viewer' });
  assert.deepEqual([(await askAgain()).items[0].title, await titlesOf(approver)], ['Slab', []]);

  await admin.put(`${path}/budget`, { lines: [] });
  const own = await admin.get(`/inbox?projectId=${project.id}`);
  assert.equal(own.items[1].title, 'Lintel');
  assert(own.items.every(({ kind }) => kind !== 'costCodeOver'));
  await admin.post(`${path}/archive`);
  assert.deepEqual(await titlesOf(editor), []);
});

async function phoneOf(t: TestContext, client: ApiClient) {
  const network = createNetwork(axios.getAdapter('http'));
  const phone = createPhone({
    serverUrl: server.url,
    adapter: network.adapter,
    clock: createFakeClock(),
  });
  t.after(phone.kill);
  await phone.holdSession(client.tokens);
  await phone.start();
  const { workspace } = phone;
  const { items: projects } = await client.get('/projects');
  const query = answerQuery(workspace.cache);
  return {
    ...workspace,
    phone,
    network,
    ask: () => workspace.cache.load(query),
    async shown(now = Date.now()) {
      const items = await gatherInbox(workspace, projects, await workspace.cache.peek(query));
      return JSON.parse(JSON.stringify(items.filter(dueAt(now))));
    },
  };
}

test('a phone shows what the server would, from its records or the last answer, whichever is newer', async (t) => {
  const { approver, editor, project, path, variation, photo } = await setUp();
  const { feed, ask, shown } = await phoneOf(t, approver);
  await feed.catchUp(project.id);
  assert.deepEqual(await shown(), await itemsOf(approver));

  await approver.post(`/variations/${variation.id}/decision`, accepting(1));
  await ask();
  assert.deepEqual(await shown(), await itemsOf(approver));
  assert.equal((await shown(Date.now() + 8 * 86_400_000))[0].title, 'Birch, for Digging');

  await editor.delete(`/attachments/${photo.id}`);
  for (const costCode of 'ABCDEFGHI') {
    await approver.post(`${path}/expenses`, { costCode, description: 'Skip', amount: '5' });
  }
  await feed.catchUp(project.id);
  assert.deepEqual(await shown(), await itemsOf(approver));
});

test('with no signal, a phone’s list is what the server’s becomes once the queue is sent', async (t) => {
  const { approver, project, desk, lintel, slab, rows, ash, tender, variation, photo } =
    await setUp();
  const { phone, network, feed, queue, ask, shown } = await phoneOf(t, approver);
  await feed.catchUp(project.id);
  await ask();
  network.link = noSignal;
  await phone.core.connection.check();

  const add = (kind, payload, baseVersion = 1) =>
    queue.add(kind, { projectId: project.id, baseVersion, payload });
  const { basis } = (await desk.update({ dryRun: true })).body;
  await add(signOffWrite, {
    ...lintel,
    calculationId: lintel.id,
    number: 1,
    action: 'accept',
    reason: '',
    seen: 1,
  });
  await add(changeWrite, { ...slab, calculationId: slab.id, change: { archived: true } });
  await add(updateWrite, { note: 'Follows', basis });
  await add(variationDecisionWrite, { ...variation, decision: 'accept', reason: undefined });
  await add(
    quoteDecisionWrite,
    { ...ash, quotationId: ash.id, decision: 'reject', reason: 'Late' },
    tender.version,
  );
  await add(boqDecisionWrite, { decision: 'accept', rows: [{ ...rows[0], baseVersion: 1 }] });
  await add(photoChangeWrite, { id: photo.id, change: { defect: 'closed' } });
  assert.equal((await shown()).length, 3);
  await add(photoChangeWrite, {
    id: photo.id,
    change: { defect: 'open', caption: 'Honeycombing' },
  });
  const expected = await shown();
  assert.deepEqual(expected.map(lineOf), [
    'packageToDecide Digging 1',
    'billRowsToDecide Bill of quantities 2 6200.00',
    'costCodeOver 200 Ground 40.00',
    'openDefect Honeycombing',
  ]);

  network.link = only(/changes$/, () => ({ status: 500, data: {} }));
  phone.changeNetwork();
  await until(queue.store, ({ items }) => items.every(({ state }) => state !== 'pending'));
  assert.deepEqual(await itemsOf(approver), expected);
  // Only the feed brings an update's revisions and a bill's tallies. The replies settle the rest.
  const isInReplies = ({ kind }) => !/OutOfDate|billRows/.test(kind);
  assert.deepEqual((await shown()).filter(isInReplies), expected.filter(isInReplies));
});
