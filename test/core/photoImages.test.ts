import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { attachmentKind } from '@quoin/contract/records';
import { deletePhoto } from '@/photos/deletionWrite';
import { mergePhotos } from '@/photos/gallery';
import { openImages } from '@/photos/images';
import { offlineStateOf } from '@/projects/offlineState';
import { removeFromPhone } from '@/projects/projectList';
import { NO_PROJECT } from '@/sync/storedProjects';
import { projectsQuery } from '@/sync/storedQuery';
import { photoForm } from '../support/photos';
import { startTestServer } from '../support/testServer';
import { settle } from './support/fakeClock';
import { until } from './support/phone';
import { JPEG, newPhotographer } from './support/photographer';

const server = await startTestServer();
after(() => server.close());

async function siteWithPhoto() {
  const site = await newPhotographer(server);
  const photo = await site.editor.post(`/projects/${site.project.id}/attachments`, photoForm(JPEG));
  return { ...site, photo };
}

test('an image loads on an expired token, and then shows after a cold start offline', async () => {
  const { phone, photo, editor, ...site } = await siteWithPhoto();
  const thumb = await editor.get(`/attachments/${photo.id}/image?size=thumb`);
  server.faults.set({ kind: 'unauthorised', path: 'image', times: 1 });
  await phone.workspace.part(openImages).uri(photo, 'thumb');

  await site.setOffline(true);
  await site.restart();
  const uri = await phone.workspace.part(openImages).uri(photo, 'thumb');
  assert.ok(thumb.equals(phone.disk.bytesAt(uri)));
  await assert.rejects(phone.workspace.part(openImages).uri(photo, 'full'), {
    kind: 'unreachable',
  });
});

test('a Wi-Fi login page is not kept as an image', async () => {
  const { phone, photo } = await siteWithPhoto();
  server.faults.set({ kind: 'wifiLogin', path: 'image' });
  await assert.rejects(phone.workspace.part(openImages).uri(photo, 'thumb'));
  assert.deepEqual(phone.disk.paths(), []);
});

test('a photo that this phone has sent shows without being downloaded', async () => {
  const { phone, project, ...site } = await newPhotographer(server);
  await site.take();
  await site.save();
  await site.drained();
  await site.setOffline(true);

  const [photo] = await phone.workspace.records.list(attachmentKind, project.id);
  for (const size of ['thumb', 'full'] as const) {
    assert.deepEqual(
      phone.disk.bytesAt(await phone.workspace.part(openImages).uri(photo, size)),
      JPEG,
    );
  }
});

test('a project that leaves the user’s list takes its images with it', async () => {
  const { phone, photo, project, admin, editor } = await siteWithPhoto();
  const { cache } = phone.workspace;
  const images = phone.workspace.part(openImages);
  await images.uri(photo, 'full');
  await cache.load(projectsQuery).then(settle);
  assert.equal(phone.disk.paths().length, 1);

  await admin.delete(`/projects/${project.id}/members/${editor.user.id}`);
  await cache.refresh(NO_PROJECT);
  await cache.load(projectsQuery).then(settle);
  assert.deepEqual(phone.disk.paths(), []);
});

test('signing out removes seen, queued and waiting photos, but not another user’s', async () => {
  const { phone, photo, ...site } = await siteWithPhoto();
  await phone.disk.openFolder('documents', 'photos-bob').write('unsent.jpg', JPEG);
  await phone.workspace.part(openImages).uri(photo, 'thumb');
  await phone.workspace.part(openImages).uri(photo, 'full');
  await site.setOffline(true);
  await site.take();
  await site.save();
  await site.take();

  await phone.core.session.signOut();
  assert.deepEqual(phone.disk.paths(), ['documents/photos-bob/unsent.jpg']);
});

const readiness = ({ phone: { workspace }, project: { id } }) =>
  offlineStateOf(workspace.stored.getState()[id], workspace.files.store.getState()[id], {
    isFetching: false,
  }).is;

test('a project is ready offline only with its thumbnails, which follow the feed', async () => {
  const site = await siteWithPhoto();
  const { phone, project, photo, editor } = site;
  const { feed, files } = phone.workspace;
  server.faults.set({ kind: 'serverError', path: 'image' });
  await feed.catchUp(project.id);
  await until(files.store, () => readiness(site) === 'notReady');

  server.faults.set();
  await feed.catchUp(project.id);
  await until(files.store, () => readiness(site) === 'ready');
  assert.match(phone.disk.paths().join(), /^cache\/thumb[^,]*$/);

  await editor.delete(`/attachments/${photo.id}`);
  await feed.catchUp(project.id);
  await until(files.store, () => readiness(site) === 'ready');
  assert.deepEqual(phone.disk.paths(), []);
});

test('removing a project from the phone takes its records and images, and leaves its queue', async () => {
  const site = await siteWithPhoto();
  const { phone, project } = site;
  await phone.workspace.feed.catchUp(project.id);
  await until(phone.workspace.files.store, () => readiness(site) === 'ready');
  await site.setOffline(true);
  await site.take();
  await site.save();

  await removeFromPhone(phone.workspace, project.id).then(settle);
  assert.doesNotMatch([...phone.storage.values.keys(), ...phone.disk.paths()].join(), /cache/);
  assert.deepEqual([readiness(site), phone.items.length], ['notReady', 1]);
});

test('a photo deleted with no signal is deleted everywhere once there is one', async () => {
  const { phone, photo, project, ...site } = await siteWithPhoto();
  await phone.workspace.feed.catchUp(project.id);
  await site.setOffline(true);
  assert.equal((await deletePhoto(phone.workspace.queue, photo)).status, 'queued');

  await site.restart();
  await site.setOffline(false);
  phone.comeToForeground();
  await site.drained();
  const held = await phone.workspace.records.list(attachmentKind, project.id);
  assert.deepEqual([held, await site.onServer()], [[], []]);
});

test('a photo that never left the phone is discarded with nothing to send', async () => {
  const { phone, editor, ...site } = await newPhotographer(server);
  await site.setOffline(true);
  await site.take();
  await site.save();
  await deletePhoto(phone.workspace.queue, mergePhotos([], phone.items, editor.user)[0]);
  assert.deepEqual([phone.items, phone.disk.paths()], [[], []]);
});

test('a photo discarded offline after a lost reply leaves the server too', async () => {
  const { phone, editor, ...site } = await newPhotographer(server);
  server.faults.set({ kind: 'lostReply', method: 'POST', path: 'attachments' });
  await site.take();
  await site.save();
  await until(phone.workspace.queue.store, ({ backoff }) => backoff);
  assert.equal((await site.onServer()).length, 1);

  await site.setOffline(true);
  await deletePhoto(phone.workspace.queue, mergePhotos([], phone.items, editor.user)[0]);
  await site.setOffline(false);
  await site.drained();
  assert.deepEqual([phone.disk.paths(), await site.onServer()], [[], []]);
});

test('a deletion wins over an upload that reaches the server after it, or with it', async () => {
  const { editor, project, ...site } = await newPhotographer(server);
  const send = (path: string, body: unknown) =>
    editor.send('POST', `/projects/${project.id}/${path}`, body);
  const [late, ...racing] = Array.from({ length: 6 }, () => randomUUID());
  await send('attachment-deletions', { id: late });
  assert.equal((await send('attachments', photoForm(JPEG, { id: late }))).status, 422);

  for (const [index, id] of racing.entries()) {
    await Promise.all([
      send('attachments', photoForm(JPEG, { id })),
      setTimeout(10 * index).then(() => send('attachment-deletions', { id })),
    ]);
  }
  assert.deepEqual(await site.onServer(), []);
});
