import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_PHOTO_BYTES } from '@quoin/contract/attachments';
import { openIntake } from '@/photos/intake';
import { startTestServer } from '../support/testServer';
import { until } from './support/phone';
import { JPEG, newPhotographer } from './support/photographer';

const server = await startTestServer();
after(() => server.close());

test('a queued photo still uploads after the app’s folder has moved, and its file then goes', async () => {
  const { phone, ...site } = await newPhotographer(server);
  await site.setOffline(true);
  await site.take();
  await site.save();
  assert.equal(phone.disk.paths('documents/').length, 1);

  phone.disk.home = 'file:///home-after-update/';
  await site.restart();
  assert.deepEqual(site.waiting(), []);
  await site.setOffline(false);
  await site.drained();

  const [photo, ...others] = await site.onServer();
  assert.deepEqual([photo.caption, photo.width, others], ['Pad F3', 64, []]);
  assert.deepEqual(phone.disk.paths('documents/'), []);
});

test('a photo taken while Android killed the app is offered on return, for its project', async () => {
  const { phone, project, ...site } = await newPhotographer(server);
  assert.equal(await site.take([], 'another-project'), 'cancelled');
  await new Promise<void>((killed) => {
    phone.camera.pick = async () => (phone.kill(), killed(), []);
    void phone.workspace.part(openIntake).pick(project.id, 'camera');
  });
  const exif = { DateTimeOriginal: '2026:03:14 09:30:00', OffsetTimeOriginal: '+00:00' };
  phone.camera.pending = [{ uri: phone.disk.temporary(JPEG), exif }];

  await site.restart();
  assert.equal(phone.workspace.part(openIntake).store.getState().toOffer, project.id);
  await site.save();
  await site.drained();
  assert.equal((await site.onServer())[0].takenAt, '2026-03-14T09:30:00.000Z');
});

test('photos left without a caption are offered once, all together', async () => {
  const { phone, project, ...site } = await newPhotographer(server);
  await site.take([JPEG, JPEG, JPEG]);
  await phone.start();

  const { store } = phone.workspace.part(openIntake);
  const offers = [];
  store.subscribe(({ toOffer, waiting }) => {
    if (!toOffer) return;
    offers.push([toOffer, waiting.length]);
    phone.workspace.part(openIntake).markOffered();
  });
  await until(store, ({ waiting }) => waiting.filter(({ uri }) => uri).length === 3);
  assert.deepEqual(offers, [[project.id, 3]]);
});

test('a lost reply makes one photo', async () => {
  const { phone, ...site } = await newPhotographer(server);
  server.faults.set({ kind: 'lostReply', method: 'POST', path: 'attachments', times: 1 });
  await site.take();
  await site.save();
  await until(phone.workspace.queue.store, ({ backoff }) => backoff);
  const first = await site.onServer();

  phone.workspace.queue.wake();
  await site.drained();
  assert.equal(first.length, 1);
  assert.deepEqual(await site.onServer(), first);
});

test('killed at any step from the camera to the server, the app still delivers one photo', async () => {
  for (let fatalStep = 1, survived = false; !survived; fatalStep++) {
    const { phone, ...site } = await newPhotographer(server);
    let step = 0;
    survived = await new Promise<boolean>((resolve) => {
      phone.onStep = () => {
        const isTaken = step > 0 || phone.disk.paths('documents/').length > 0;
        if (!isTaken || ++step !== fatalStep) return;
        phone.kill();
        resolve(false);
      };
      void site.take().then(async () => {
        if (step < fatalStep) await site.save();
        if (step < fatalStep) await site.drained();
        resolve(true);
      });
    });

    phone.onStep = () => {};
    await site.restart();
    await site.save();
    await site.drained();
    const outcome = [(await site.onServer()).length, phone.disk.paths('documents/')];
    assert.deepEqual(outcome, [1, []], `killed at step ${fatalStep}`);
    assert.ok(!survived || fatalStep > 10);
  }
});

test('a file that is no image, or too large, says so and holds back no other', async () => {
  const { phone, ...site } = await newPhotographer(server);
  const huge = Buffer.concat([JPEG, Buffer.alloc(MAX_PHOTO_BYTES), JPEG]);
  await site.take([Buffer.from('%PDF-1.7'), JPEG, huge]);
  assert.equal(await site.save(), 2);
  await site.drained();

  assert.match(site.waiting()[0].problem, /not an image/);
  assert.match(site.waiting()[1].problem, /limit of 10 MB/);
  assert.equal((await site.onServer()).length, 1);
  for (const photo of site.waiting()) await phone.workspace.part(openIntake).discard(photo);
  assert.deepEqual([site.waiting(), phone.disk.paths('documents/')], [[], []]);
});

test('the 201st queued photo of a project is refused but kept, and other projects go on', async () => {
  const { phone, ...site } = await newPhotographer(server);
  await site.setOffline(true);
  await site.take(Array(201).fill(JPEG));
  assert.equal(await site.save(), 1);
  assert.match(site.waiting()[0].problem, /already has 200 photos queued/);
  assert.equal(phone.items.length, 200);

  await site.take([JPEG], 'another-project');
  assert.equal(await site.save('another-project'), 0);
  await phone.workspace.queue.discard(phone.items[0].id);
  assert.equal(await site.save(), 0);
});

test('on a full phone a new photo is kept with a message, and what is queued stays', async () => {
  const { phone, ...site } = await newPhotographer(server);
  await site.setOffline(true);
  await site.take();
  await site.save();

  phone.disk.capacityBytes = 2 * JPEG.length;
  await site.take();
  assert.equal(await site.save(), 1);
  assert.match(site.waiting()[0].problem, /storage is full/);

  phone.disk.capacityBytes = Infinity;
  phone.storage.capacityBytes = phone.storage.usedBytes;
  assert.equal(await site.save(), 1);
  assert.match(site.waiting()[0].problem, /storage is full/);
  assert.match((await site.take()).problem, /storage is full/, 'the camera does not open');

  phone.storage.capacityBytes = Infinity;
  await site.save();
  await site.setOffline(false);
  await site.drained();
  assert.equal((await site.onServer()).length, 2);
});

test('half a JPEG, as Android writes on a full disk, never replaces the original', async (t) => {
  const { phone, ...site } = await newPhotographer(server);
  const half = async () => phone.disk.temporary(JPEG.slice(0, 700));
  const shrink = t.mock.method(phone.camera, 'shrink', half);
  await site.take();
  assert.equal(await site.save(), 1);

  shrink.mock.restore();
  await site.restart();
  await site.save();
  await site.drained();
  assert.equal((await site.onServer()).length, 1);
});
