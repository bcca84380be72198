import { QueryObserver } from '@tanstack/react-query';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { calculationsQuery, revisionQuery, storeCalculations } from '@/calculations/records';
import { openDocuments } from '@/services/storage/documents';
import { createCache } from '@/sync/cache';
import { createOfflinePacks } from '@/sync/offlinePacks';
import { openStoredCache } from '@/sync/storedCache';
import { NO_PROJECT, projectsQuery } from '@/sync/storedQuery';
import { settle } from './support/fakeClock';
import { createMemoryStorage } from './support/memoryStorage';
import { PROJECT, refusal } from './support/modelServer';
import { clear, createSite, noSignal, only, silence, type Site } from './support/site';

const list = calculationsQuery(PROJECT);

/** Watches a query as a screen does. */
async function show({ phone }: Site, query) {
  const { cache } = phone.workspace;
  const observer = new QueryObserver(cache.client, cache.options(query));
  const seen: any[] = [];
  observer.subscribe((result) => seen.push(result));
  await settle();
  return { seen, now: () => observer.getCurrentResult() };
}

const textQuery = (projectId: string, name: string, text = '') => {
  return { projectId, name, schema: z.string(), fetch: async () => text };
};

for (const [name, link] of [
  ['hangs', silence],
  ['is down', noSignal],
  ['answers 503', () => refusal(503)],
]) {
  test(`while the network ${name}, a screen shows stored data, start after start`, async () => {
    const site = await createSite();
    const { dataUpdatedAt } = (await show(site, list)).now();
    site.network.link = link;

    for (let start = 0; start < 2; start++) {
      await site.restart();
      const { seen, now } = await show(site, list);
      assert.deepEqual([now().data.length, now().dataUpdatedAt], [3, dataUpdatedAt]);
      assert.ok(seen.every(({ data, error }) => data || !error));
    }
  });
}

test('an open screen catches up when the connection returns', async () => {
  const site = await createSite();
  await site.connect(noSignal);
  const { now } = await show(site, revisionQuery(PROJECT, 'c1', 1));
  assert.equal(now().error.kind, 'unreachable');
  await site.connect(clear);
  assert.equal(now().data.note, 'First issue');
});

test('a cold start reads no query that is not shown, and unchanged data is not rewritten', async (t) => {
  const site = await createSite();
  await show(site, list);
  await show(site, projectsQuery);
  const [reads, writes] = ['get', 'set'].map((name) => t.mock.method(site.phone.storage, name));
  const dataKeys = ({ mock }) =>
    mock.calls.map((call) => call.arguments[0]).filter((key) => key.includes('/data/'));

  await site.restart();
  await show(site, projectsQuery);

  assert.deepEqual(dataKeys(reads), ['quoin/cache/ann/1/data/account//projects']);
  assert.deepEqual([site.network.count(/projects$/), dataKeys(writes)], [2, []]);
});

test('an answer that left the server before a write does not undo that write', async () => {
  const site = await createSite();
  const { now } = await show(site, list);
  site.network.link = only(/^GET/, (_request, deliver) => {
    const reply = deliver();
    return new Promise((resolve) => site.clock.after(3000, () => resolve(reply)));
  });
  void site.phone.workspace.cache.refresh();
  await settle();

  await site.edit('Longer');
  await site.clock.advance(3000);

  assert.deepEqual([now().isFetching, now().data[0].currentRevision], [false, 2]);
});

test('a project that the user is taken off leaves the screen and the disk', async () => {
  const site = await createSite();
  const { now } = await show(site, list);
  site.server.projectIds = [];

  await site.phone.workspace.cache.refresh(PROJECT);
  await settle();

  assert.deepEqual([now().data, now().error.status], [undefined, 404]);
  assert.doesNotMatch([...site.phone.storage.values.keys()].join(), /p1/);
});

test('stored data of another shape or format is dropped, not shown', async () => {
  const site = await createSite();
  await show(site, textQuery(PROJECT, list.name, 'An older shape'));
  await site.phone.storage.set('quoin/cache/ann/0/data/p1/old', '[]');
  await site.restart();

  assert.equal(await site.phone.workspace.cache.peek(list), undefined);
  await settle();
  assert.doesNotMatch([...site.phone.storage.values.keys()].join(), /data/);
});

test('a list far beyond the store’s limit for one value is whole offline', async () => {
  const site = await createSite();
  const bill = textQuery(PROJECT, 'bill', 'Béton C30/37 m³ 🧱 '.repeat(300_000));
  await show(site, bill);
  await site.restart();
  assert.ok((await site.phone.workspace.cache.peek(bill)) === (await bill.fetch()));
});

test('past its budget the cache gives up the project left alone longest', async () => {
  const storedCache = await openStoredCache(
    await openDocuments(createMemoryStorage()),
    'ann',
    9000,
  );
  const places = [
    textQuery(NO_PROJECT, 'projects'),
    textQuery('busy', 'old revision'),
    textQuery('idle', 'list'),
    textQuery('busy', 'list'),
    textQuery('new', 'list'),
  ];
  for (const [time, place] of places.entries()) storedCache.put(place, 'x'.repeat(1000), time);
  storedCache.put(textQuery('new', 'too large'), 'x'.repeat(9000), 9);
  await storedCache.written();

  assert.deepEqual(places.map(storedCache.has), [true, true, false, true, true]);
});

/** The model server has calculations alone, so these packs hold nothing else. */
async function siteWithPacks() {
  const site = await createSite();
  const storage = createMemoryStorage();
  const reopen = async () => openStoredCache(await openDocuments(storage), 'ann', Infinity);
  const storedCache = await reopen();
  const cache = createCache(storedCache, site.phone.workspace.api, site.phone.core.connection);
  const packs = createOfflinePacks([storeCalculations], cache, storedCache, site.clock);
  return { site, reopen, storedCache, cache, packs };
}

test('an open project fetches a colleague’s revision, and is not called ready without it', async () => {
  const { site, storedCache, cache, packs } = await siteWithPacks();
  const isReady = () => Boolean(packs.readiness.getState()[PROJECT]);
  packs.keep(PROJECT);
  await settle();
  assert.equal(isReady(), true);

  site.server.save('c2', 'rival', {}, 'From the office');
  site.network.link = only(/c2/, () => refusal(503));
  await cache.refresh();
  await cache.load(list);
  await settle();
  assert.equal(isReady(), false);

  site.network.link = clear;
  await site.clock.advance(60_000);
  assert.deepEqual([isReady(), storedCache.has(revisionQuery(PROJECT, 'c2', 2))], [true, true]);
});

test('a project is ready offline once all of it is stored, and only while it is', async () => {
  const { site, reopen, storedCache, packs } = await siteWithPacks();
  site.network.link = only(/c3/, () => refusal(503));
  assert.equal(await packs.store(PROJECT), false);
  site.network.link = clear;
  assert.equal(await packs.store(PROJECT), true);

  assert.equal(site.network.count(/c1\/revisions\/1$/), 1);
  assert.ok((await reopen()).readiness.getState()[PROJECT]);
  assert.ok(await (await reopen()).read(revisionQuery(PROJECT, 'c3', 1)));

  await storedCache.makeRoom();
  assert.equal((await reopen()).readiness.getState()[PROJECT], null);
});
