import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { attachmentKind } from '@quoin/contract/records';
import { deletePhoto } from '@/photos/deletePhoto';
import { mergePhotos } from '@/photos/gallery';
import { openImages } from '@/photos/imageCache';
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

test('deleting a photo needs a connection, and then removes it everywhere', async () => {
  const { phone, photo, project, ...site } = await siteWithPhoto();
  const { workspace } = phone;
  await workspace.feed.catchUp(project.id);
  await workspace.part(openImages).uri(photo, 'thumb');
  await site.setOffline(true);
  await assert.rejects(deletePhoto(workspace, photo), { kind: 'unreachable' });
  assert.deepEqual(await workspace.records.list(attachmentKind, project.id), [photo]);

  await site.setOffline(false);
  await deletePhoto(workspace, photo);
  await deletePhoto(workspace, photo);
  const held = await workspace.records.list(attachmentKind, project.id);
  assert.deepEqual([held, await site.onServer(), phone.disk.paths()], [[], [], []]);
});

test('deleting a queued photo also removes what a lost reply left on the server', async () => {
  const { phone, editor, ...site } = await newPhotographer(server);
  server.faults.set({ kind: 'lostReply', method: 'POST', path: 'attachments' });
  await site.take();
  await site.save();
  await until(phone.workspace.queue.store, ({ backoff }) => backoff);
  assert.equal((await site.onServer()).length, 1);

  await deletePhoto(phone.workspace, mergePhotos([], phone.items, editor.user)[0]);
  assert.deepEqual([phone.items, phone.disk.paths(), await site.onServer()], [[], [], []]);
});
