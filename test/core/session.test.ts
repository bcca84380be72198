import assert from 'node:assert/strict';
import { test } from 'node:test';
import { z } from 'zod';
import { projectsQuery } from '@/sync/storedQuery';
import { settle } from './support/fakeClock';
import { createMemoryStorage } from './support/memoryStorage';
import { refusal } from './support/modelServer';
import {
  clear,
  createSite,
  noSignal,
  only,
  REFRESHES,
  replyLost,
  SAVES,
  type Site,
} from './support/site';

const call = ({ phone }: Site) => projectsQuery.fetch(phone.workspace.api);
const keysOn = ({ phone }: Site) => [
  ...phone.storage.values.keys(),
  ...phone.secrets.values.keys(),
];

async function lockedSite() {
  const site = await createSite();
  await site.phone.workspace.cache.load(projectsQuery);
  await site.phone.core.session.setBiometrics(true);
  await site.connect(noSignal);
  await site.edit('Longer');
  await site.restart();
  return site;
}

/** Opens the sign-in page and leaves it open, as a user does who goes to fetch the mailed code. */
async function openPage({ phone }: Site) {
  let page = '';
  phone.browse = async (url) => ((page = url), null);
  await phone.core.session.signIn();
  return page;
}

test('sign-in finishes although the app was killed while the user read their mail', async () => {
  const site = await createSite({ signedIn: false });
  const link = site.server.signInLink(await openPage(site), 'ann');

  void site.phone.start();
  site.phone.openLink(link);
  site.phone.openLink(link);
  await settle();

  assert.equal(site.phone.session.status, 'signedIn');
  assert.equal(site.network.count(/auth\/token/), 1);
});

test('a link that answers no attempt of this phone’s is ignored, and spoils nothing', async () => {
  const site = await createSite({ signedIn: false });
  const page = await openPage(site);
  for (const link of ['quoin://auth?code=x&state=other', 'quoin://auth', 'quoin://projects', '%']) {
    await site.phone.core.session.followLink(link);
  }
  assert.deepEqual(site.network.log, []);

  await site.phone.core.session.followLink(site.server.signInLink(page, 'ann'));
  assert.equal(site.phone.session.status, 'signedIn');
});

test('signing in with no signal says so', async () => {
  const site = await createSite({ signedIn: false });
  site.network.link = noSignal;
  await site.signIn();
  assert.match(site.phone.session.notice!, /needs a connection/);
  assert.equal(site.phone.session.isSigningIn, false);
});

test('the refresh token is in the secure store alone, and the access token nowhere', async () => {
  const { phone } = await createSite();
  assert.doesNotMatch([...phone.storage.values.values()].join(), /refresh-|access-/);
  assert.match([...phone.secrets.values.values()].join(), /^refresh-\d+$/);
});

test('a fresh install drops the token that the keychain kept', async () => {
  const site = await createSite();
  site.phone.storage = createMemoryStorage();
  await site.restart();
  assert.deepEqual([site.phone.session.status, keysOn(site)], ['signedOut', []]);
});

test('a token is renewed shortly before it expires', async () => {
  const site = await createSite();
  await site.clock.advance(850_000);
  await call(site);
  assert.deepEqual(site.network.log.slice(-2), ['POST /auth/refresh', 'GET /projects']);
});

test('the session outlives lost refresh replies and a secure store that cannot be written', async () => {
  const site = await createSite();
  site.server.expireAccessTokens();
  site.network.link = only(REFRESHES, replyLost);
  await assert.rejects(call(site), { kind: 'unreachable' });

  site.network.link = clear;
  site.phone.secrets.capacityBytes = 0;
  for (let rotation = 0; rotation < 3; rotation++) {
    site.server.expireAccessTokens();
    await call(site);
  }
  await site.restart();

  assert.equal((await call(site)).length, 1);
});

test('a secure store that cannot be read just now signs nobody out', async (t) => {
  const site = await createSite();
  await site.restart();
  t.mock.method(site.phone.secrets, 'get', () => Promise.reject(new Error('Locked')), { times: 1 });
  await assert.rejects(call(site), { kind: 'fault' });
  assert.equal((await call(site)).length, 1);
});

for (const [name, link] of [
  ['a refresh that is refused with 429', only(REFRESHES, () => refusal(429))],
  ['a 401 for a token that was just issued', only(SAVES, () => refusal(401))],
]) {
  test(`${name} neither signs out nor fails the write`, async () => {
    const site = await createSite();
    site.server.expireAccessTokens();
    site.network.link = link;
    assert.equal((await site.edit('Longer')).status, 'queued');
    site.network.link = clear;
    await site.clock.advance(5000);
    assert.deepEqual(site.saved(), ['Longer']);
  });
}

test('biometrics are offered once, and enabled only by a prompt that succeeds', async () => {
  const site = await createSite();
  const { phone } = site;
  assert.equal(phone.session.offerBiometrics, true);
  phone.biometricResult = 'failed';
  assert.equal(await phone.core.session.setBiometrics(true), false);
  await site.restart();
  assert.deepEqual([phone.session.status, phone.session.offerBiometrics], ['signedIn', false]);
});

test('a locked app holds no data and sends nothing, and unlocks with no signal', async () => {
  const site = await lockedSite();
  const { phone } = site;
  await site.connect(clear);
  assert.deepEqual(
    [phone.session.status, phone.workspace, site.saved()],
    ['locked', undefined, []],
  );

  await site.connect(noSignal);
  await phone.core.session.unlock();

  assert.equal((await phone.workspace.cache.peek(projectsQuery))?.length, 1);
  assert.equal(phone.items.length, 1);
});

test('three failed prompts lead to Sign-in, from where dry hands can still unlock', async () => {
  const { phone } = await lockedSite();
  const statuses: string[] = [];
  for (const result of ['failed', 'interrupted', 'failed', 'failed', 'success'] as const) {
    phone.biometricResult = result;
    await phone.core.session.unlock();
    statuses.push(phone.session.status);
  }
  assert.deepEqual(statuses, ['locked', 'locked', 'locked', 'signedOut', 'signedIn']);
});

for (const result of ['lockedOut', 'unavailable'] as const) {
  test(`a prompt that ends ${result} leads to Sign-in at once`, async () => {
    const { phone } = await lockedSite();
    phone.biometricResult = result;
    await phone.core.session.unlock();
    assert.deepEqual([phone.session.status, phone.session.canUnlock], ['signedOut', true]);
  });
}

test('unlocking an expired session says so, and signing in keeps biometrics on', async () => {
  const site = await lockedSite();
  site.server.endSessions();
  await site.connect(clear);
  await site.phone.core.session.unlock();
  await settle();
  assert.equal(site.phone.session.notice, 'Session expired, sign in again');

  await site.signIn();
  assert.deepEqual([site.phone.session.biometricsEnabled, site.saved()], [true, ['Longer']]);
});

async function siteWithWork() {
  const site = await createSite();
  await site.phone.workspace.cache.load(projectsQuery);
  await site.phone.workspace.drafts.write('estimate/1', 'Half typed');
  site.phone.downloads.push({ name: 'Report.pdf' });
  site.network.link = only(SAVES, () => refusal(503));
  await site.edit('Longer');
  return site;
}

test('signing out leaves nothing behind, even of a form that saves as it closes', async () => {
  const site = await siteWithWork();
  const { drafts } = site.phone.workspace;
  assert.equal(await drafts.read('estimate/1', z.string()), 'Half typed');

  await site.phone.core.session.signOut();
  await assert.rejects(drafts.write('estimate/1', 'Typed on'));
  assert.equal((await site.edit('Late')).status, 'notStored');
  await site.clock.advance(60_000);

  assert.deepEqual([keysOn(site), site.phone.downloads, site.phone.items], [[], [], []]);
  assert.equal(site.network.log.at(-1), 'POST /auth/sign-out');
});

test('a sign-out that is killed at any step either never began or is finished', async () => {
  const outcomes = new Set<string>();
  for (let fatal = 1; fatal <= 8; fatal++) {
    const site = await siteWithWork();
    let step = 0;
    site.phone.onStep = () => void (++step === fatal && site.phone.kill());
    void site.phone.core.session.signOut();
    await settle();
    site.phone.onStep = () => {};
    await site.restart();

    const { status } = site.phone.session;
    outcomes.add(status);
    if (status === 'signedIn') assert.equal(site.phone.items.length, 1);
    else assert.deepEqual(keysOn(site), []);
  }
  assert.equal(outcomes.size, 2);
});

test('the notice that signing in needs a connection goes when the connection comes', async () => {
  const site = await createSite({ signedIn: false });
  await site.connect(noSignal);
  await site.signIn();
  assert.match(site.phone.session.notice, /needs a connection/);
  await site.connect(clear);
  assert.equal(site.phone.session.notice, undefined);
});
