import {
  boqRowKind,
  budgetLineKind,
  calculationKind,
  currentRevisionKind,
} from '@quoin/contract/records';
import { QueryObserver } from '@tanstack/react-query';
import axios from 'axios';
import assert from 'node:assert/strict';
import { after, test, type TestContext } from 'node:test';
import { revisionWrite } from '@/calculations/revisionWrite';
import { offlineStateOf } from '@/projects/offlineState';
import { holdsAllOf } from '@/sync/feedState';
import { put } from '@/sync/keptKind';
import { feedKey } from '@/sync/onScreen';
import { projectsQuery } from '@/sync/storedQuery';
import { buyingOffice, longBill, rejecting } from '../support/procurement';
import { startTestServer } from '../support/testServer';
import { createFakeClock } from './support/fakeClock';
import { heldBy, recordsOn } from './support/heldRecords';
import { refusal } from './support/modelServer';
import { createPhone } from './support/phone';
import { clear, createNetwork, noSignal, only } from './support/site';

const server = await startTestServer();
after(() => server.close());

const PAGES = /changes$/;

async function setUp(t: TestContext, { rowCount = 60, maxBytes = 8000 } = {}) {
  const team = await server.newProject();
  const projectId = team.project.id;
  const office = buyingOffice(team);
  const rows = await office.importBill(longBill(rowCount));
  const beam = await team.editor.post(`${office.path}/calculations`, {
    title: 'B1',
    type: 'rc-beam',
  });
  const network = createNetwork((request) =>
    axios.getAdapter('http')({ ...request, params: { ...request.params, maxBytes } }),
  );
  const clock = createFakeClock();
  const phone = createPhone({ serverUrl: server.url, adapter: network.adapter, clock });
  t.after(phone.kill);
  await phone.holdSession(team.approver.tokens);
  await phone.start();
  const stored = () => phone.workspace.stored.getState()[projectId];

  return {
    ...{ team, projectId, office, rows, beam, network, clock, phone, stored },
    catchUp: () => phone.workspace.feed.catchUp(projectId),
    offlineState: (isFetching = false) =>
      offlineStateOf(stored(), { needed: 0, missing: 0 }, { isFetching }),
    revision: () => phone.workspace.records.get(currentRevisionKind, projectId, beam.id),
    revise: (baseVersion: number) =>
      team.editor.post(`/calculations/${beam.id}/revisions`, {
        inputs: { span: 6 + baseVersion / 10 },
        note: 'Theirs',
        baseVersion,
      }),
    edit: () =>
      phone.workspace.queue.submit(revisionWrite, {
        projectId,
        baseVersion: 1,
        payload: {
          calculationId: beam.id,
          title: '',
          base: {},
          changes: { span: 7 },
          note: 'Mine',
        },
      }),
    cutAfter(pages: number) {
      network.link = only(PAGES, (...args) => (pages-- > 0 ? clear : noSignal)(...args));
    },
    /** Whatever is compared has been read from the disk. */
    async assertEqualToServer() {
      await phone.start();
      assert.deepEqual(await heldBy(phone, projectId), await recordsOn(team.approver, projectId));
    },
    watchWrites() {
      const { mock } = t.mock.method(phone.storage, 'set');
      return () => mock.calls.reduce((sum, call) => sum + call.arguments.join('').length, 0);
    },
  };
}

test('a cut download has its lists first, tells its progress, and goes on after a restart', async (t) => {
  const whole = await setUp(t);
  await whole.catchUp();
  const site = await setUp(t);
  site.cutAfter(3);
  await site.catchUp();
  await site.phone.start();

  const isWhole = ({ type }) => holdsAllOf(type, site.stored().feed);
  assert.deepEqual([calculationKind, budgetLineKind, boqRowKind].map(isWhole), [true, true, false]);
  assert.equal(site.offlineState().is, 'notReady');
  const { percent } = site.offlineState(true);
  assert.ok(percent > 0 && percent < 100);

  site.network.link = clear;
  await site.catchUp();
  assert.equal(site.network.count(PAGES), whole.network.count(PAGES) + 1);
  await site.assertEqualToServer();
  assert.equal(site.offlineState().is, 'ready');
});

test('storing writes little more than the records, a look writes nothing, and a change itself', async (t) => {
  const site = await setUp(t, { rowCount: 600, maxBytes: 100_000 });
  const written = site.watchWrites();
  await site.catchUp();
  const first = written();
  const records = Object.values(await recordsOn(site.team.approver, site.projectId));
  assert.ok(first < 1.3 * JSON.stringify(records).length);

  await site.catchUp();
  assert.equal(written(), first);

  for (const row of site.rows.slice(0, 40)) {
    await site.team.admin.post(`/boq-rows/${row.id}/decision`, rejecting(1));
    await site.catchUp();
  }
  assert.ok(written() - first < 40 * 4000);
  assert.ok(site.phone.storage.values.size < 50, 'small batches are merged');
  await site.assertEqualToServer();
});

test('a bill whose new issue has only partly come is not called whole', async (t) => {
  const site = await setUp(t);
  await site.catchUp();
  await site.office.importBill(longBill(60).map((line) => line.replace('12.50', '14.00')));
  site.cutAfter(1);
  await site.catchUp();
  assert.equal(holdsAllOf(boqRowKind.type, site.stored().feed), false);
  assert.equal(site.offlineState().is, 'notReady');
});

test('a page that left the server before a write does not undo that write', async (t) => {
  const site = await setUp(t, { maxBytes: 1e6 });
  let pages = 0;
  site.network.link = only(PAGES, async (request, deliver) => {
    if (pages++ > 0) return noSignal(request, deliver);
    const page = await deliver();
    await site.edit();
    return page;
  });
  await site.catchUp();
  await site.phone.start();
  assert.equal((await site.revision()).note, 'Mine');
});

test('a repeated reply does not undo what the feed has brought since, even in mid-download', async (t) => {
  const site = await setUp(t);
  await site.revise(1);
  site.cutAfter(1);
  await site.catchUp();
  await site.phone.start();

  const { feed, records } = site.phone.workspace;
  await feed.enterReply(site.projectId, [put(calculationKind, site.beam.id, site.beam)], 1);
  const [{ currentRevision }] = await records.list(calculationKind, site.projectId);
  assert.equal(currentRevision, 2);
});

test('after a 410 the old records show until a new download has replaced them', async (t) => {
  const site = await setUp(t);
  await site.catchUp();
  await site.office.importBill(longBill(40));
  let pages = 0;
  const fates = [() => refusal(410), clear];
  site.network.link = only(PAGES, (...args) => (fates[pages++] ?? noSignal)(...args));
  await site.catchUp();
  await site.phone.start();
  const rows = () => site.phone.workspace.records.list(boqRowKind, site.projectId);
  assert.deepEqual([(await rows()).length, site.offlineState().is], [60, 'notReady']);

  site.network.link = clear;
  await site.catchUp();
  assert.equal((await rows()).length, 40);
  await site.assertEqualToServer();
});

test('a project with a record that cannot be read is not ready until it is fetched again', async (t) => {
  const site = await setUp(t);
  await site.catchUp();
  const { storage } = site.phone;
  const key = [...storage.values.keys()].find((name) => name.includes('/currentRevision/'));
  await storage.set(key, (await storage.get(key)).replace('"authorName"', '"author"'));
  await site.phone.start();

  await site.phone.workspace.records.spotCheck(site.projectId);
  assert.deepEqual([site.offlineState().is, await site.revision()], ['notReady', undefined]);
  await site.catchUp();
  assert.deepEqual([site.offlineState().is, (await site.revision()).number], ['ready', 1]);
});

test('a kind that the phone does not know is passed over, and a record that it cannot read is not shown', async (t) => {
  const site = await setUp(t);
  await site.catchUp();
  await site.revise(1);
  site.network.link = only(PAGES, async (_request, deliver) => {
    const reply = await deliver();
    const data = reply.data.replace('"type":"project"', '"type":"crane"');
    return { ...reply, data: data.replace('"authorName"', '"author"') };
  });
  await site.catchUp();
  const [{ currentRevision }] = await site.phone.workspace.records.list(
    calculationKind,
    site.projectId,
  );
  assert.deepEqual([currentRevision, await site.revision()], [2, undefined]);
  assert.equal(site.offlineState().is, 'notReady');
});

test('a full phone shows the project, does not call it ready, and stores it once there is room', async (t) => {
  const site = await setUp(t);
  const { storage } = site.phone;
  storage.capacityBytes = storage.usedBytes + 20_000;
  await site.catchUp();
  const rows = await site.phone.workspace.records.list(boqRowKind, site.projectId);
  assert.deepEqual([rows, site.offlineState().is], [site.rows, 'noRoom']);

  storage.capacityBytes = Infinity;
  const pages = site.network.count(PAGES);
  await site.catchUp();
  assert.deepEqual([site.network.count(PAGES), site.offlineState().is], [pages + 1, 'ready']);
  await site.assertEqualToServer();
});

test('on a full phone the project left alone longest gives way', async (t) => {
  const site = await setUp(t);
  const { team, phone } = site;
  const others = [await server.newProject(), await server.newProject()];
  for (const { project, admin } of others) {
    await admin.put(`/projects/${project.id}/members`, { ...team.approver.user, role: 'viewer' });
  }
  const [idle, busy] = others.map(({ project }) => project.id);
  await buyingOffice(others[0]).importBill(longBill(200));
  for (const id of [busy, idle, busy]) {
    await phone.workspace.feed.catchUp(id);
    await site.clock.advance(1000);
  }

  phone.storage.capacityBytes = phone.storage.usedBytes;
  await site.catchUp();
  const held = phone.workspace.stored.getState();
  assert.deepEqual([held[idle], Boolean(held[busy])], [undefined, true]);
  await site.assertEqualToServer();
});

test('on a full phone the project on screen does not give way to the list of projects', async (t) => {
  const site = await setUp(t);
  const { storage, workspace } = site.phone;
  const screen = { queryKey: feedKey(site.projectId), queryFn: () => null, gcTime: Infinity };
  t.after(new QueryObserver(workspace.cache.client, screen).subscribe(() => {}));
  await site.catchUp();

  storage.capacityBytes = storage.usedBytes;
  await workspace.cache.load(projectsQuery);
  assert.deepEqual(await workspace.records.list(boqRowKind, site.projectId), site.rows);
});

test('after a page times out, a shorter one is asked for', async (t) => {
  const site = await setUp(t);
  const sizes: number[] = [];
  site.network.link = only(PAGES, async (request, deliver) => {
    sizes.push(request.params.maxBytes);
    await site.clock.advance(20_000);
    return noSignal(request, deliver);
  });
  await site.catchUp();
  await site.catchUp();
  assert.deepEqual(sizes, [2_000_000, 500_000]);
});
