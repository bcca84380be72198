import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs, { readdir } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { after, test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { attachmentSchema } from '@quoin/contract/attachments';
import { Attachment } from '@quoin/server/attachments/models';
import { LooseFiles } from '@quoin/server/files/models';
import { runUpkeep } from '@quoin/server/upkeep';
import { send } from '../../dev/apiClient';
import { grain, photoForm } from '../support/photos';
import { spawnServer } from '../support/serverProcess';
import { startTestServer } from '../support/testServer';

const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
after(() => server.close());

const jpeg = await grain(320, 240).jpeg().toBuffer();
const otherJpeg = await grain(240, 320).jpeg().toBuffer();

async function newSite() {
  const team = await server.newProject();
  return { ...team, photos: `/projects/${team.project.id}/attachments` };
}

/** How many files lie in the media folder beyond the two that each living photo has. */
async function strayFiles() {
  const names = await readdir(server.services.settings.mediaDir, { recursive: true });
  const living = await Attachment.count({ where: { deletedAt: null } });
  return names.filter((name) => name.endsWith('.jpg')).length - 2 * living;
}

test('a photo is listed with its caption, author and the time it was taken', async () => {
  const { editor, viewer, photos } = await newSite();
  const fields = { caption: ' Ø16 bars, “B1” <b>$1 ', takenAt: '2026-03-14T10:30:00+01:00' };
  const { status, body } = await editor.send('POST', photos, photoForm(jpeg, fields));

  assert.equal(status, 201);
  assert.deepEqual(attachmentSchema.parse(body), body);
  assert.deepEqual(
    [body.caption, body.takenAt, body.uploadedBy, body.uploaderName, body.uploadState],
    ['Ø16 bars, “B1” <b>$1', '2026-03-14T09:30:00.000Z', editor.user.id, 'Erik Lindqvist', 'done'],
  );
  assert.deepEqual(await viewer.get(photos), { items: [body], nextCursor: null });
});

test('a refused upload names each field at fault', async () => {
  const { editor, photos } = await newSite();
  for (const takenAt of ['yesterday', '2026-03-14T09:30:00', '0000-01-01T00:00:00Z']) {
    const fields = { id: '7', category: 'selfie', caption: 'x'.repeat(501), takenAt };
    const { status, body } = await editor.send('POST', photos, photoForm(jpeg, fields));
    assert.deepEqual([status, Object.keys(body.fields)], [422, Object.keys(fields)]);
  }
});

test('pages run from the latest photo and hold each once, also those taken together', async () => {
  const { editor, photos } = await newSite();
  for (const day of [2, 1, 2, 3, 2]) {
    await editor.post(photos, photoForm(jpeg, { takenAt: `2026-03-0${day}T08:00:00.123456Z` }));
  }
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await editor.get(`${photos}?limit=2&cursor=${cursor}`);
    seen.push(...page.items);
    cursor = page.nextCursor;
  }
  assert.equal(seen.map(({ takenAt }) => takenAt[9]).join(), '3,2,2,2,1');
  assert.equal(new Set(seen.map(({ id }) => id)).size, 5);
});

test('photos are for members alone, and a viewer adds none', async () => {
  const { admin, editor, viewer, outsider, project, photos } = await newSite();
  const { id } = await editor.post(photos, photoForm(jpeg));
  const image = `/attachments/${id}/image?size=thumb`;

  const { headers } = await viewer.send('GET', image);
  assert.equal(headers.get('Content-Type'), 'image/jpeg');
  assert.equal(headers.get('Cache-Control'), 'no-store');
  assert.equal((await viewer.send('GET', `/attachments/${id}/image?size=huge`)).status, 400);
  assert.equal((await viewer.send('POST', photos, photoForm(jpeg))).status, 403);
  assert.equal((await send('GET', server.url + image)).status, 401);

  await admin.delete(`/projects/${project.id}/members/${editor.user.id}`);
  for (const stranger of [outsider, editor]) {
    assert.equal((await stranger.send('GET', image)).status, 404);
    assert.equal((await stranger.send('GET', photos)).status, 404);
    assert.equal((await stranger.send('POST', photos, photoForm(jpeg))).status, 404);
    assert.equal((await stranger.send('DELETE', `/attachments/${id}`)).status, 404);
  }
});

test('a repeat by id or by key makes one photo, even at the same moment', async () => {
  const { editor, photos } = await newSite();
  const id = randomUUID();
  for (const upload of [
    () => editor.post(photos, photoForm(jpeg, { id })),
    () => editor.post(photos, photoForm(otherJpeg), { key: 'once' }),
  ]) {
    const [first, ...repeats] = await Promise.all([upload(), upload(), upload()]);
    assert.deepEqual([...repeats, await upload()], [first, first, first]);
    await editor.get(`/attachments/${first.id}/image`);
  }
  assert.equal((await editor.get(photos)).items.length, 2);
  assert.equal(await strayFiles(), 0);
});

test('an id in use neither overwrites its photo nor tells anything of it', async () => {
  const { admin, approver, photos } = await newSite();
  const elsewhere = await newSite();
  const photo = await admin.post(photos, photoForm(jpeg, { caption: 'Tender sum' }));
  const image = await admin.get(`/attachments/${photo.id}/image`);

  for (const [user, path, file] of [
    [approver, photos, jpeg],
    [elsewhere.editor, elsewhere.photos, jpeg],
    [admin, elsewhere.photos, jpeg],
    [admin, photos, otherJpeg],
  ] as const) {
    const { status, body } = await user.send('POST', path, photoForm(file, { id: photo.id }));
    const message = 'This id cannot be used. Give the photo a new one.';
    assert.deepEqual([status, body], [422, { code: 'invalid', message, fields: { id: message } }]);
  }
  assert.deepEqual((await admin.get(photos)).items, [photo]);
  assert.deepEqual(await admin.get(`/attachments/${photo.id}/image`), image);
  assert.equal(await strayFiles(), 0);
});

test('only the uploader deletes a photo; it loses its files and never comes back', async () => {
  const { editor, approver, photos } = await newSite();
  const form = photoForm(jpeg, { id: randomUUID() });
  const path = `/attachments/${(await editor.post(photos, form, { key: 'add' })).id}`;

  assert.equal((await approver.send('DELETE', path)).status, 403);
  const remove = async (key?: string) =>
    (await editor.send('DELETE', path, undefined, { key })).status;
  assert.deepEqual([await remove('drop'), await remove('drop'), await remove()], [204, 204, 404]);

  assert.equal((await editor.send('POST', photos, form, { key: 'add' })).status, 201);
  assert.match((await editor.send('POST', photos, form)).body.message, /has been deleted/);
  assert.deepEqual((await editor.get(photos)).items, []);
  assert.equal((await editor.send('GET', `${path}/image`)).status, 404);
  assert.equal(await strayFiles(), 0);
});

test('a full disk is reported, leaves nothing half stored, and the retry succeeds', async (t) => {
  const { editor, photos } = await newSite();
  const { writeFile } = fs;
  t.mock.method(fs, 'writeFile').mock.mockImplementationOnce(async (path) => {
    await writeFile(path, 'half');
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  }, 1);
  syncBuiltinESMExports();

  const { status, body } = await editor.send('POST', photos, photoForm(jpeg), { key: 'full' });
  assert.equal(status, 507);
  assert.match(body.message, /disk is full/);
  assert.deepEqual([(await editor.get(photos)).items, await strayFiles()], [[], 0]);
  await editor.post(photos, photoForm(jpeg), { key: 'full' });
});

test('a crash between files and record leaves no record, and its files are swept', async () => {
  const { editor, photos } = await newSite();
  const kept = await editor.post(photos, photoForm(jpeg));
  const doomed = await spawnServer(server.env);

  await server.services.db.transaction(async (transaction) => {
    await server.services.db.query('LOCK attachments IN SHARE MODE', { transaction });
    const upload = assert.rejects(doomed.as(editor).post(photos, photoForm(otherJpeg)));
    while ((await strayFiles()) < 2) await setImmediate();
    await doomed.stop('SIGKILL');
    await upload;
  });
  assert.deepEqual((await editor.get(photos)).items, [kept]);

  await runUpkeep(server.services);
  assert.equal(await strayFiles(), 2, 'files this new may belong to an upload under way');
  await LooseFiles.update({ looseSince: new Date(0) }, { where: {} });
  await runUpkeep(server.services);
  assert.equal(await strayFiles(), 0);
  await editor.get(`/attachments/${kept.id}/image`);
});

test('a time may leave out its seconds', async () => {
  const { editor, photos } = await newSite();
  const photo = await editor.post(photos, photoForm(jpeg, { takenAt: '2026-05-11T09:30+08:00' }));
  assert.equal(photo.takenAt, '2026-05-11T01:30:00.000Z');
});
