import assert from 'node:assert/strict';
import { test } from 'node:test';
import { revisionWrite } from '@/calculations/revisionWrite';
import { calculationKind, currentRevisionKind } from '@quoin/contract/records';
import { recordsKey } from '@/sync/recordStore';
import { settle } from './support/fakeClock';
import { PROJECT, refusal, valuesOf } from './support/modelServer';
import {
  clear,
  createSite,
  loginPage,
  noSignal,
  only,
  replyLost,
  SAVES,
  silence,
  type Site,
} from './support/site';

const states = ({ phone }: Site) => phone.items.map(({ state }) => state);

test('a write is on the phone before it is on the network', async () => {
  const site = await createSite();
  const queued = () => [...site.phone.storage.values.keys()].filter((key) => /queue/.test(key));
  let storedWhenSent = 0;
  site.network.link = only(SAVES, (_request, deliver) => {
    storedWhenSent = queued().length;
    return deliver();
  });

  const result = await site.edit('Longer', { changes: { span: 7 } });

  assert.equal(storedWhenSent, 1);
  assert.equal(result.status === 'synced' && result.reply.number, 2);
  assert.deepEqual(queued(), []);
});

test('attempts follow the backoff of 5 s, 30 s, 2 min and 10 min, and the fifth fails the item', async () => {
  const site = await createSite();
  site.network.link = only(SAVES, () => refusal(503, 'Down for repair.'));
  assert.equal((await site.edit('Longer')).status, 'queued');

  for (const [index, ms] of [5000, 30_000, 120_000, 600_000].entries()) {
    await site.clock.advance(ms - 1);
    assert.equal(site.network.count(SAVES), index + 1);
    await site.clock.advance(1);
    assert.equal(site.network.count(SAVES), index + 2);
  }
  await site.clock.advance(3_600_000);

  assert.equal(site.network.count(SAVES), 5);
  assert.deepEqual(states(site), ['failed']);
  assert.match(site.phone.items[0].lastError, /^Down for repair. It is not yet known/);
});

for (const [way, sendAgain] of Object.entries({
  'Retry all': ({ phone }: Site) => phone.workspace.queue.retryAll(),
  'saving it unchanged': ({ edit, phone }: Site) =>
    edit('Longer', { baseVersion: 2, replaces: phone.items[0].id }),
})) {
  test(`an item that failed with every reply lost is not doubled by ${way}`, async () => {
    const site = await createSite();
    site.network.link = only(SAVES, replyLost);
    await site.edit('Longer');
    await site.clock.advance(800_000);
    assert.deepEqual(states(site), ['failed']);

    site.network.link = clear;
    await sendAgain(site);
    await settle();

    assert.deepEqual([site.saved(), states(site)], [['Longer'], []]);
  });
}

for (const [name, link] of [
  ['no signal', noSignal],
  ...[200, 302, 401, 403, 409, 502, 511].map((status) => [
    `a login page that answers ${status}`,
    loginPage(status),
  ]),
]) {
  test(`an hour behind ${name} uses no attempt, and the queue recovers unprompted`, async () => {
    const site = await createSite();
    site.network.link = link;
    assert.equal((await site.edit('Longer')).status, 'queued');
    await site.clock.advance(3_600_000);
    await site.restart();
    assert.equal(site.phone.items[0].attempts, 0);
    assert.equal(site.phone.core.connection.isOnline(), false);

    site.network.link = clear;
    await site.clock.advance(15_000);

    assert.deepEqual([site.saved(), states(site)], [['Longer'], []]);
  });
}

test('a login page’s refusal that arrives after the outage has ended fails nothing', async () => {
  const site = await createSite();
  site.network.link = (...args) =>
    new Promise((resolve) => site.clock.after(1000, () => resolve(loginPage(403)(...args))));
  void site.edit('Longer');
  await settle();
  await site.connect(noSignal);
  await site.connect(clear);

  await site.clock.advance(1000);

  assert.deepEqual([site.saved(), states(site)], [['Longer'], []]);
});

test('a proxy that refuses a write while the server is up fails the item', async () => {
  const site = await createSite();
  site.network.link = only(SAVES, loginPage(413));
  assert.equal((await site.edit('Longer')).status, 'failed');
});

test('an item in backoff keeps its place, and the foreground wakes it', async () => {
  const site = await createSite();
  site.network.link = only(SAVES, () => refusal(500));
  await site.edit('First');
  site.network.link = clear;
  assert.equal((await site.edit('Second', { of: 'c2' })).status, 'queued');
  assert.deepEqual(site.saved('c2'), []);

  site.phone.comeToForeground();
  await settle();

  assert.deepEqual(site.network.log.filter((line) => SAVES.test(line)).slice(1), [
    'POST /calculations/c1/revisions',
    'POST /calculations/c2/revisions',
  ]);
});

test('a double tap saves once, however quickly the first save ends', async () => {
  for (const link of [clear, noSignal]) {
    const site = await createSite();
    await site.connect(link);
    await Promise.all([site.edit('Longer'), site.edit('Longer')]);
    await site.clock.advance(300);
    await site.edit('Longer');
    await site.connect(clear);
    assert.deepEqual(site.saved(), ['Longer']);
  }
});

test('a form waits only a moment for a slow reply', async () => {
  const site = await createSite();
  site.network.link = only(SAVES, silence);
  const result = site.edit('Longer');
  await site.clock.advance(2500);
  assert.equal((await result).status, 'queued');
});

test('a refusal reaches the form, and holds back later edits of that record alone', async () => {
  const site = await createSite();
  const fields = { 'inputs.span': 'Span must be at most 20 m.' };
  site.network.link = only(SAVES, () => refusal(422, 'Check the span.', { fields }));
  const result = await site.edit('Too long');
  site.network.link = clear;

  const [{ id, idempotencyKey }] = site.phone.items;
  assert.deepEqual(result, { status: 'failed', itemId: id, message: 'Check the span.', fields });
  assert.equal((await site.edit('Deeper')).status, 'queued');
  assert.equal((await site.edit('Other', { of: 'c2' })).status, 'synced');

  await site.connect(noSignal);
  await site.edit('Mended', { replaces: id });
  await site.restart();
  assert.notEqual(site.phone.items[0].idempotencyKey, idempotencyKey);
  await site.connect(clear);
  assert.deepEqual(site.saved(), ['Mended', 'Deeper']);
});

test('discarding an item lets those behind it go', async () => {
  for (const link of [() => refusal(403), () => refusal(503)]) {
    const site = await createSite();
    site.network.link = only(SAVES, link);
    await site.edit('First');
    site.network.link = clear;
    await site.edit('Second');

    await site.phone.workspace.queue.discard(site.phone.items[0].id);
    await settle();
    assert.deepEqual(site.saved(), ['Second']);
    await site.restart();
    assert.deepEqual([site.saved(), states(site)], [['Second'], []]);
  }
});

test('an edit behind a discarded one no longer builds on it, after a restart too', async () => {
  const site = await createSite();
  await site.connect(noSignal);
  await site.edit('First', { changes: { span: 7 } });
  const [first] = site.phone.items;
  const payload = {
    ...first.payload,
    base: { ...first.payload.base, span: 7 },
    changes: { bars: 4 },
  };
  await site.phone.workspace.queue.submit(revisionWrite, { ...first, payload });

  await site.phone.workspace.queue.discard(first.id);
  await site.restart();
  const [{ base, changes }] = site.phone.items.map((item) => item.payload);
  assert.deepEqual([base.span, changes], [6, { bars: 4 }]);
});

test('a conflict keeps the other version for reading with no signal', async () => {
  const site = await createSite();
  site.server.save('c1', 'rival', { depth: 600 }, 'Deeper');
  assert.equal((await site.edit('Longer', { changes: { span: 7 } })).status, 'conflict');

  site.network.link = noSignal;
  await site.restart();

  assert.deepEqual(states(site), ['conflict']);
  assert.equal(valuesOf(site.phone.items[0].current).depth, 600);
});

test('after a merge, a later edit follows unless it would overrule the colleague', async () => {
  const site = await createSite();
  await site.connect(noSignal);
  await site.edit('Longer', { changes: { span: 7 } });
  await site.edit('More bars', { changes: { bars: 4 } });
  await site.edit('Shallower', { changes: { depth: 450 } });
  site.server.save('c1', 'rival', { depth: 600 }, 'Deeper');
  await site.connect(clear);

  const replaces = site.phone.items[0].id;
  await site.edit('Longer', { changes: { span: 7 }, baseVersion: 2, replaces });

  assert.deepEqual(valuesOf(site.server.revisions.c1.at(-1)), { span: 7, depth: 600, bars: 4 });
  assert.deepEqual([site.saved(), states(site)], [['Deeper', 'Longer', 'More bars'], ['conflict']]);
});

test('a form opened before the last edit synced does not conflict with that edit', async () => {
  const site = await createSite();
  await site.edit('First', { baseVersion: 1 });
  await site.edit('Second', { baseVersion: 1 });
  assert.equal((await site.edit('Third', { baseVersion: 1 })).status, 'synced');
});

test('edits keep their order when the phone’s clock is set back between them', async () => {
  const site = await createSite();
  await site.connect(noSignal);
  await site.edit('First');
  site.clock.setBack(86_400_000);
  await site.edit('Second');
  site.network.link = clear;
  await site.restart();
  assert.deepEqual(site.saved(), ['First', 'Second']);
});

test('the reply is in the cache before the item leaves, and still there offline', async () => {
  const site = await createSite();
  const { cache, queue, feed, records } = site.phone.workspace;
  const list = recordsKey(records.groupOf(calculationKind, PROJECT));
  await feed.catchUp(PROJECT);
  await records.list(calculationKind, PROJECT);
  const seen = new Set<string>();
  queue.store.subscribe(({ items }) => {
    const { currentRevision } = cache.client.getQueryData(list).get('c1').record;
    seen.add(`revision ${currentRevision}, ${items.length} queued`);
  });

  await site.edit('Longer');
  assert.deepEqual([...seen], ['revision 1, 1 queued', 'revision 2, 0 queued']);

  site.network.link = noSignal;
  await site.restart();
  const revision = await site.phone.workspace.records.get(currentRevisionKind, PROJECT, 'c1');
  assert.equal(revision?.note, 'Longer');
});

test('a queue item and a draft are long enough for iOS to keep each in its own file', async () => {
  const site = await createSite();
  await site.connect(noSignal);
  await site.edit('Longer');
  await site.phone.workspace.drafts.write('note', 'Short');
  const kept = [...site.phone.storage.values].filter(([key]) => /queue|draft/.test(key));
  assert.deepEqual(
    kept.map(([, value]) => value.length > 1024),
    [true, true],
  );
});

test('an unreadable item is counted and kept, and takes no other with it', async () => {
  const site = await createSite();
  await site.connect(noSignal);
  await site.edit('Longer');
  await site.phone.storage.set('quoin/queue/ann/torn', '{"format":1,"id":');
  await site.phone.storage.set('quoin/queue/ann/newer', '{"format":2}');

  site.network.link = clear;
  await site.restart();

  assert.deepEqual(site.saved(), ['Longer']);
  assert.equal(site.phone.workspace.queue.store.getState().unreadable, 2);
  assert.equal(await site.phone.storage.get('quoin/queue/ann/newer'), '{"format":2}');
});

test('an edit that was reported as not stored never turns up later', async (t) => {
  const site = await createSite();
  const { set } = site.phone.storage;
  const keepButRefuse = t.mock.method(site.phone.storage, 'set', async (key, value) => {
    await set(key, value);
    throw new Error('Failed to write manifest file.');
  });
  assert.equal((await site.edit('Longer')).status, 'notStored');

  keepButRefuse.mock.restore();
  await site.edit('Longer');
  await site.restart();

  assert.deepEqual([site.saved(), states(site)], [['Longer'], []]);
});

test('a store that refuses every write still lets the queue empty', async () => {
  const site = await createSite();
  await site.connect(noSignal);
  await site.edit('First');
  await site.edit('Second');
  site.phone.storage.capacityBytes = 0;

  await site.connect(clear);
  await site.restart();

  assert.deepEqual([site.saved(), states(site)], [['First', 'Second'], []]);
});

test('a restart with the store still full neither doubles the second edit nor fails it', async () => {
  const site = await createSite();
  await site.connect(noSignal);
  await site.edit('First');
  await site.edit('Second');
  site.phone.storage.capacityBytes = 0;
  await site.connect((request, deliver) =>
    request.data?.includes('Second') ? replyLost(request, deliver) : deliver(),
  );

  site.network.link = clear;
  await site.restart();

  assert.deepEqual([site.saved(), states(site)], [['First', 'Second'], []]);
});
