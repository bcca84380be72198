import assert from 'node:assert/strict';
import { cpSync, readFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import pg from 'pg';
import sharp from 'sharp';
import { databaseUrl, ensureDatabase } from '../../dev/database';
import { createFakeClock } from '../core/support/fakeClock';
import { heldBy, recordsOn } from '../core/support/heldRecords';
import { createPhone, until } from '../core/support/phone';
import { EACH_ONCE, readOutcome } from '../support/siteWork';
import { startTestServer, unique } from '../support/testServer';
import { filesOf, frozenVersions, migrationDigests, readJson, shownOn } from './release';

type Files = ReturnType<typeof filesOf>;

/** The kinds of record that releases before 2.0.0 stored. */
const FIRST_KINDS = [
  'calculation',
  'currentRevision',
  'estimateSummary',
  'estimate',
  'boqSummary',
  'boqRow',
  'package',
  'budgetLine',
  'budgetTotals',
  'attachment',
];

/** A later release may add fields, so this leaves out those that `old` lacks. */
function withFieldsOf(old, value) {
  if (!old || !value || typeof old !== 'object') return value;
  if (Array.isArray(value)) return value.map((item, index) => withFieldsOf(old[index], item));
  return Object.fromEntries(
    Object.keys(old).map((key) => [key, withFieldsOf(old[key], value[key])]),
  );
}

function assertWhole(value: unknown, old: unknown) {
  assert.deepEqual(withFieldsOf(old, value), old);
}

/** No release before 2.0.0 listed the packages that have no cost code in its budget. */
function withoutUncoded(reply) {
  return reply.lines
    ? { ...reply, lines: reply.lines.filter(({ costCode }) => costCode !== '') }
    : reply;
}

async function upgradeServer(files: Files) {
  const database = `quoin_test_${unique()}`;
  await ensureDatabase(database);
  const client = new pg.Client(databaseUrl(database));
  await client.connect();
  await client.query(readFileSync(files.database, 'utf8')).finally(() => client.end());
  const server = await startTestServer({ database });
  cpSync(files.media, server.services.settings.mediaDir, { recursive: true });
  return server;
}

async function upgradePhone(held: Record<string, Record<string, string>>, serverUrl: string) {
  const phone = createPhone({ serverUrl, clock: createFakeClock() });
  for (const store of ['storage', 'secrets']) {
    for (const entry of Object.entries(held[store])) await phone[store].set(...entry);
  }
  for (const [path, base64] of Object.entries(held.files)) {
    const [place, folder, name] = path.split('/') as ['documents' | 'cache', string, string];
    await phone.disk.openFolder(place, folder).write(name, Buffer.from(base64, 'base64'));
  }
  await phone.start();
  return phone;
}

for (const version of frozenVersions()) {
  const files = filesOf(version);
  const { migrations, replies, shown, marks, types = FIRST_KINDS } = readJson(files.expected);

  test(`the migrations released in ${version} are unchanged, and still come first`, () => {
    assert.deepEqual(migrationDigests().slice(0, migrations.length), migrations);
  });

  test(`what ${version} stored opens whole`, async (t) => {
    const server = await upgradeServer(files);
    t.after(() => server.close());
    server.faults.set({ kind: 'offline' });
    const phone = await upgradePhone(readJson(files.phone), server.url);
    t.after(phone.kill);
    const { user, queue, feed, stored } = phone.workspace;
    const client = await server.signIn(user.email);

    await t.test(
      'with no signal, the phone has its queue, its drafts and its project',
      async () => {
        assertWhole(await shownOn(phone, marks), shown);
        assert.deepEqual(
          phone.items.slice(0, 5).map(({ kind }) => kind),
          ['revision', 'estimate', 'boqDecision', 'quoteDecision', 'attachment'],
        );
      },
    );

    const upgraded = await heldBy(phone, marks.projectId);

    // A send that fails just as the outage ends counts as an attempt, so let the phone settle first.
    await until(phone.core.connection.store, ({ online }) => !online);
    await until(queue.store, ({ sending }) => !sending);
    server.faults.set();

    await t.test('the server gives every record and photo as it was', async () => {
      for (const [path, reply] of Object.entries(replies))
        assertWhole(withoutUncoded(await client.get(path)), withoutUncoded(reply));
      const [photo] = (await client.get(`/projects/${marks.projectId}/attachments`)).items;
      for (const size of ['thumb', 'full']) {
        const image = await client.get(`/attachments/${photo.id}/image?size=${size}`);
        assert.equal((await sharp(image).metadata()).width, photo.width);
      }
    });

    await t.test(
      'every record that the phone had stored could be read with no signal',
      async () => {
        assert.deepEqual(stored.getState()[marks.projectId].feed.unreadableTypes, []);
        const onServer = await recordsOn(client, marks.projectId);
        const wasKept = (key: string) => types.includes(key.split('/')[0]) && key !== 'budgetLine/';
        const keysOf = (records: object) => Object.keys(records).filter(wasKept).sort();
        assert.deepEqual(keysOf(upgraded), keysOf(onServer));
      },
    );

    await t.test('the old queue flushes into the old database, on the old session', async () => {
      phone.changeNetwork();
      await until(queue.store, ({ items }) => !items[0] || items.some((item) => item.lastError));
      assert.deepEqual(phone.items, []);
      assert.deepEqual(await readOutcome(client, marks), EACH_ONCE);
    });

    await t.test('the feed then replaces the old records', async () => {
      await feed.catchUp(marks.projectId);
      assert.deepEqual(
        await heldBy(phone, marks.projectId),
        await recordsOn(client, marks.projectId),
      );
      assert.doesNotMatch([...phone.storage.values.keys()].join(), /\/1\/(data|index)\//);
    });
  });
}

test('writes that 1.1.0 stored, but whose replies were lost, end as saved once', async (t) => {
  const files = filesOf('1.1.0');
  const { marks } = readJson(files.expected);
  // This is its database once its own server has taken the whole of the frozen queue.
  const server = await upgradeServer(filesOf('replies-lost'));
  t.after(() => server.close());

  // Behind them waits a second save of the estimate, as that release would have stored it.
  const held = readJson(files.phone);
  const [key, text] = Object.entries<string>(held.storage).find(([, it]) =>
    /"kind":"estimate"/.test(it),
  );
  const { id, position, payload, ...first } = JSON.parse(text);
  const lines = [{ ...payload.content.lines[0], quantity: '4' }];
  held.storage[key.replace(id, 'second')] = JSON.stringify({
    ...{ ...first, id: 'second', idempotencyKey: randomUUID(), position: position + 10 },
    payload: { ...payload, base: payload.content, content: { ...payload.content, lines } },
  });

  const phone = await upgradePhone(held, server.url);
  t.after(phone.kill);
  const { user, queue, feed } = phone.workspace;
  await until(queue.store, ({ items }) => !items[0] || items.some((item) => item.lastError));
  assert.deepEqual(phone.items, []);

  const client = await server.signIn(user.email);
  assert.deepEqual(await readOutcome(client, marks), { ...EACH_ONCE, estimate: [2] });
  await feed.catchUp(marks.projectId);
  assert.deepEqual(await heldBy(phone, marks.projectId), await recordsOn(client, marks.projectId));
});
