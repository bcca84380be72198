import assert from 'node:assert/strict';
import { cpSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import pg from 'pg';
import sharp from 'sharp';
import { databaseUrl, ensureDatabase } from '../../dev/database';
import { createFakeClock } from '../core/support/fakeClock';
import { heldBy, recordsOn } from '../core/support/heldRecords';
import { createPhone, until } from '../core/support/phone';
import { EACH_ONCE, readOutcome } from '../support/siteWork';
import { startTestServer, unique } from '../support/testServer';
import { filesOf, frozenVersions, migrationDigests, shownOn } from './release';

type Files = ReturnType<typeof filesOf>;

/** The kinds of record that every release has stored. */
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

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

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

async function upgradePhone(files: Files, serverUrl: string) {
  const held: Record<string, Record<string, string>> = readJson(files.phone);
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
  const { migrations, replies, shown, marks } = readJson(files.expected);

  test(`the migrations released in ${version} are unchanged, and still come first`, () => {
    assert.deepEqual(migrationDigests().slice(0, migrations.length), migrations);
  });

  test(`what ${version} stored opens whole`, async (t) => {
    const server = await upgradeServer(files);
    t.after(() => server.close());
    server.faults.set({ kind: 'offline' });
    const phone = await upgradePhone(files, server.url);
    t.after(phone.kill);
    const { user, queue, feed, stored } = phone.workspace;
    const client = await server.signIn(user.email);

    await t.test('with no signal, the phone has its queue, its draft and its project', async () => {
      assertWhole(await shownOn(phone, marks.projectId), shown);
      assert.deepEqual(
        phone.items.map(({ kind }) => kind),
        ['revision', 'estimate', 'boqDecision', 'quoteDecision', 'attachment'],
      );
    });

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
        const isFirstKind = (key: string) =>
          FIRST_KINDS.includes(key.split('/')[0]) && key !== 'budgetLine/';
        const keysOf = (records: object) => Object.keys(records).filter(isFirstKind).sort();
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
