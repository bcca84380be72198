import { onlineManager, QueryObserver } from '@tanstack/react-query';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { historyQuery, revisionQuery } from '@/calculations/records';
import { settle } from './support/fakeClock';
import { PROJECT, refusal } from './support/modelServer';
import { clear, createSite, noSignal, only, silence, type Site } from './support/site';

const list = historyQuery(PROJECT, 'c1');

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
      assert.deepEqual([now().data.items.length, now().dataUpdatedAt], [1, dataUpdatedAt]);
      assert.ok(seen.every(({ data, error }) => data || !error));
    }
  });
}

test('an open screen catches up when the connection returns', async (t) => {
  const site = await createSite();
  const { client } = site.phone.workspace.cache;
  client.mount();
  t.after(() => client.unmount());
  site.phone.core.connection.store.subscribe(({ online }) => onlineManager.setOnline(online));
  await site.connect(noSignal);
  const { now } = await show(site, revisionQuery(PROJECT, 'c1', 1));
  assert.equal(now().error.kind, 'unreachable');
  await site.connect(clear);
  assert.equal(now().data.note, 'First issue');
});

test('an answer that left the server before a write does not undo that write', async () => {
  const site = await createSite();
  const { now } = await show(site, list);
  site.network.link = only(/^GET/, (_request, deliver) => {
    const reply = deliver();
    return new Promise((resolve) => site.clock.after(3000, () => resolve(reply)));
  });
  void site.phone.workspace.cache.refresh(PROJECT);
  await settle();

  await site.phone.workspace.cache.update(list, (page) => ({ ...page, nextCursor: 'later' }));
  await site.clock.advance(3000);

  assert.deepEqual([now().isFetching, now().data.nextCursor], [false, 'later']);
});

test('a project that the user is taken off leaves the screen and the disk', async () => {
  const site = await createSite();
  const { now } = await show(site, list);
  site.server.projectIds = [];

  await site.phone.workspace.refresh(PROJECT);
  await settle();

  assert.deepEqual([now().data, now().error.status], [undefined, 404]);
  assert.doesNotMatch([...site.phone.storage.values.keys()].join(), /p1/);
});

test('stored data of another shape is not shown', async () => {
  const site = await createSite();
  await show(site, textQuery(PROJECT, list.name, 'An older shape'));
  await site.restart();

  assert.equal(await site.phone.workspace.cache.peek(list), undefined);
});

test('a list far beyond the store’s limit for one value is whole offline', async () => {
  const site = await createSite();
  const bill = textQuery(PROJECT, 'bill', 'Béton C30/37 m³ 🧱 '.repeat(300_000));
  await show(site, bill);
  await site.restart();
  assert.ok((await site.phone.workspace.cache.peek(bill)) === (await bill.fetch()));
});
