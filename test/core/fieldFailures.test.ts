import axios from 'axios';
import assert from 'node:assert/strict';
import { after, test, type TestContext } from 'node:test';
import { calculationKind } from '@quoin/contract/records';
import { revisionWrite } from '@/calculations/revisionWrite';
import { STORAGE_FULL_MESSAGE } from '@/services/storage/unsentWork';
import { projectsQuery } from '@/sync/storedQuery';
import type { ApiClient } from '../../dev/apiClient';
import { openSignIn } from '../support/signInForms';
import { startTestServer } from '../support/testServer';
import { createFakeClock } from './support/fakeClock';
import { createPhone, until } from './support/phone';
import {
  clear,
  createNetwork,
  noSignal,
  only,
  REFRESHES,
  SAVES,
  replyLost,
  type Link,
} from './support/site';

// The ways in which field apps lose work, each with the real core against the real server.
const server = await startTestServer();
after(() => server.close());

async function setUp(t: TestContext) {
  const team = await server.newProject();
  const projectId = team.project.id;
  const { id: calculationId, title } = await team.editor.post(
    `/projects/${projectId}/calculations`,
    { title: 'Beam B1', type: 'rc-beam' },
  );
  const network = createNetwork(axios.getAdapter('http'));
  const clock = createFakeClock();
  const phone = createPhone({ serverUrl: server.url, adapter: network.adapter, clock });
  t.after(() => {
    phone.kill();
    server.faults.set();
  });

  async function signIn({ user: { email } }: ApiClient) {
    phone.browse = async (url) => {
      const page = await openSignIn(server.url, Object.fromEntries(new URL(url).searchParams));
      const codePage = await page.submit({ email });
      const { headers } = await codePage.submit({ code: server.mail.latestCode(email) });
      return headers.get('Location');
    };
    await phone.core.session.signIn();
    assert.equal(phone.session.status, 'signedIn');
  }

  await phone.start();
  await signIn(team.editor);
  return {
    ...{ team, projectId, calculationId, network, clock, phone, signIn },
    edit: (note: string) =>
      phone.workspace.queue.submit(revisionWrite, {
        projectId,
        baseVersion: 1,
        payload: { calculationId, title, base: {}, changes: {}, note },
      }),
    calculations: () => phone.workspace.records.list(calculationKind, projectId),
    drained: () => until(phone.workspace.queue.store, ({ items }) => items.length === 0),
    signedOut: () => until(phone.core.session.store, ({ status }) => status === 'signedOut'),
    async saved() {
      const { items } = await team.approver.get(`/calculations/${calculationId}/revisions`);
      return items
        .map(({ note }) => note)
        .reverse()
        .slice(1);
    },
  };
}

const check = (title: string, run: (site: Awaited<ReturnType<typeof setUp>>) => Promise<void>) =>
  test(title, { timeout: 60_000 }, async (t) => run(await setUp(t)));

check('a reply that is lost after the save makes one revision, and no conflict', async (site) => {
  server.faults.set({ kind: 'lostReply', method: 'POST', times: 1 });
  assert.equal((await site.edit('Longer')).status, 'queued');
  assert.deepEqual(await site.saved(), ['Longer']);

  await site.clock.advance(5000);
  await site.drained();

  assert.deepEqual([await site.saved(), site.network.count(SAVES)], [['Longer'], 2]);
});

check('when the call and the refresh both get 401, the item waits for sign-in', async (site) => {
  server.faults.set({ kind: 'unauthorised', times: 2 });
  assert.equal((await site.edit('Longer')).status, 'queued');
  await site.signedOut();
  assert.equal(site.phone.session.notice, 'Session expired, sign in again');
  assert.deepEqual(await site.saved(), []);

  await site.signIn(site.team.editor);
  await site.drained();

  assert.deepEqual([await site.saved(), site.network.count(SAVES)], [['Longer'], 2]);
});

check('a refresh that times out or gets 503 signs nobody out', async ({ phone, network }) => {
  await phone.start();
  const call = () => projectsQuery.fetch(phone.workspace.api);

  server.faults.set(
    { kind: 'delay', path: 'refresh', ms: 300, times: 1 },
    { kind: 'serverError', path: 'refresh' },
  );
  network.link = only(REFRESHES, (request, deliver) => {
    request.timeout = 50;
    return deliver();
  });
  await assert.rejects(call(), { kind: 'unreachable' });
  network.link = clear;
  await assert.rejects(call(), { kind: 'fault' });
  server.faults.set();

  assert.equal(phone.session.status, 'signedIn');
  assert.equal((await call()).length, 1);
});

check('five calls that meet an expired token share one refresh', async ({ phone, network }) => {
  network.link = (request, deliver) => {
    if (network.count(REFRESHES) === 0) request.headers.Authorization = 'Bearer expired';
    return deliver();
  };

  const calls = Array.from({ length: 5 }, () => projectsQuery.fetch(phone.workspace.api));

  assert.equal((await Promise.all(calls)).flat().length, 5);
  assert.deepEqual([network.count(REFRESHES), network.count(/projects/)], [1, 10]);
});

check('another user sees and sends nothing of the first, who finds it all again', async (site) => {
  const { phone, team } = site;
  await phone.workspace.feed.catchUp(site.projectId);
  await phone.workspace.drafts.write('note', 'Half typed');
  server.faults.set({ kind: 'unauthorised', times: 2 });
  await site.edit('Longer');
  await site.signedOut();

  await site.signIn(team.approver);
  assert.deepEqual([phone.items, phone.workspace.drafts.names('')], [[], []]);
  assert.deepEqual(await site.calculations(), []);
  await phone.core.session.signOut();
  assert.equal(site.network.count(SAVES), 1);

  await site.signIn(team.editor);
  assert.equal((await site.calculations()).length, 1);
  assert.deepEqual(phone.workspace.drafts.names(''), ['note']);
  await site.drained();
  const revision = await team.approver.get(`/calculations/${site.calculationId}/revisions/2`);
  assert.equal(revision.authorId, team.editor.user.id);
});

check(
  'killed while sending each of two edits, the app delivers both once, in order',
  async (site) => {
    const { phone, network } = site;
    network.link = noSignal;
    await site.edit('First');
    await site.edit('Second');

    for (const note of ['First', 'Second']) {
      await new Promise((killed) => {
        network.link = async (request, deliver) => {
          const reply = await deliver();
          if (request.data?.includes(`"${note}"`)) killed(phone.kill());
          return reply;
        };
        void phone.start();
      });
    }
    network.link = clear;
    await phone.start();
    await site.drained();

    assert.deepEqual(await site.saved(), ['First', 'Second']);
  },
);

check('a Wi-Fi login page’s 200 is no success and no data', async (site) => {
  const { feed } = site.phone.workspace;
  server.faults.set({ kind: 'wifiLogin' });

  const [result] = await Promise.all([site.edit('Longer'), feed.catchUp(site.projectId)]);

  assert.deepEqual([result.status, site.phone.items[0].attempts], ['queued', 0]);
  assert.equal(feed.store.getState()[site.projectId].error.kind, 'unreachable');
  assert.deepEqual(await site.calculations(), []);
  server.faults.set();
  site.phone.changeNetwork();
  await site.drained();
  assert.deepEqual(await site.saved(), ['Longer']);
});

check(
  'in a full store the cache gives way, then an edit is refused, and the queue survives',
  async (site) => {
    const { phone, network } = site;
    await phone.workspace.feed.catchUp(site.projectId);
    network.link = noSignal;
    phone.storage.capacityBytes = phone.storage.usedBytes;

    const stored: string[] = [];
    const nextNote = () => `Edit ${stored.length}`.padEnd(500, '.');
    while ((await site.edit(nextNote())).status === 'queued') stored.push(nextNote());

    assert.ok(stored.length >= 2);
    const refused = { status: 'notStored', message: STORAGE_FULL_MESSAGE };
    assert.deepEqual(await site.edit(nextNote()), refused);
    network.link = clear;
    await phone.start();
    await site.drained();
    assert.deepEqual(await site.saved(), stored);
  },
);

check('a colleague’s revision comes back whole with the conflict', async (site) => {
  const theirs = await site.team.approver.post(`/calculations/${site.calculationId}/revisions`, {
    inputs: {},
    note: 'From the office',
    baseVersion: 1,
  });
  assert.equal((await site.edit('Longer')).status, 'conflict');
  const { since, ...current } = site.phone.items[0].current;
  assert.deepEqual([current, since.length], [theirs, 1]);
});

/** Uses up an edit's five attempts, and then lets the phone reach the server again. */
async function failFiveTimes(site: Awaited<ReturnType<typeof setUp>>, fate: Link) {
  const { queue, feed } = site.phone.workspace;
  site.network.link = only(SAVES, fate);
  await site.edit('Longer');
  for (let attempt = 1; attempt < 5; attempt++) {
    await until(queue.store, ({ backoff }) => backoff);
    await site.clock.advance(queue.store.getState().backoff.until - site.clock.now());
  }
  await until(queue.store, ({ items }) => items[0].state === 'failed');
  assert.match(site.phone.items[0].lastError, /not yet known/);
  site.network.link = clear;
  await feed.catchUp(site.projectId);
}

check(
  'after five lost replies an edit is not yet known, and the next contact finds it saved',
  async (site) => {
    await failFiveTimes(site, replyLost);
    await site.drained();
    assert.deepEqual(await site.saved(), ['Longer']);
  },
);

check(
  'an edit that never arrived is then known not to be saved, and waits for the user',
  async (site) => {
    await failFiveTimes(site, noSignal);
    await until(site.phone.workspace.queue.store, ({ items }) => !items[0].isOutcomeUnknown);
    assert.match(site.phone.items[0].lastError, /was not saved/);
    assert.deepEqual([site.phone.items[0].state, await site.saved()], ['failed', []]);
  },
);
