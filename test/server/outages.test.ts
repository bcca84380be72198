import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import axios, { type AxiosAdapter } from 'axios';
import pg from 'pg';
import { createFakeClock } from '../core/support/fakeClock';
import { createPhone } from '../core/support/phone';
import { furnishProject } from '../support/calls/furnish';
import { finishJobs } from '../support/jobs';
import { spawnServer } from '../support/serverProcess';
import { openSignIn } from '../support/signInForms';
import { EACH_ONCE, planSiteWork, readOutcome } from '../support/siteWork';
import { startTestServer } from '../support/testServer';

const KIND_NAMES = Object.keys(EACH_ONCE);

// The server in this process only sets data up and reads it back. Phones call the copies.
const server = await startTestServer();
const spawnCopy = (parameters = {}) => {
  const address = new URL(server.env.DATABASE_URL);
  for (const entry of Object.entries({ application_name: 'copy', ...parameters })) {
    address.searchParams.set(...entry);
  }
  return spawnServer({ ...server.env, DATABASE_URL: address.href });
};
const [site, ...copies] = await Promise.all([furnishProject(server), spawnCopy(), spawnCopy()]);
const saboteur = new pg.Client(server.env.DATABASE_URL);
await saboteur.connect();

after(async () => {
  await Promise.all([saboteur.end(), ...copies.map((copy) => copy.stop('SIGKILL'))]);
  await server.close();
});

const COPIES_CONNECTIONS = `pg_stat_activity
  WHERE datname = current_database() AND application_name = 'copy'`;

/** Lets `count` writes do all their work, and calls `strike` before any of them can commit. */
async function inMidTransaction(count: number, begin: () => unknown, strike: () => unknown) {
  // A write ends by dating its project. The first waits there, and the rest behind it at the log.
  await saboteur.query('BEGIN; LOCK projects IN SHARE MODE');
  begin();
  const waiting = `SELECT FROM ${COPIES_CONNECTIONS} AND wait_event_type = 'Lock'`;
  while ((await server.services.db.query(waiting))[0].length < count) await setTimeout(20);
  await strike();
  await saboteur.query('ROLLBACK');
}

const network = { hasSignal: true, beforeReply: async () => {} };

/** A phone behind a load balancer, which sends it to its own copy for as long as that lives. */
async function newPhone(number: number) {
  const clock = createFakeClock();
  let openRequests = 0;
  const adapter: AxiosAdapter = async (request) => {
    if (!network.hasSignal) throw new Error('Network Error');
    const copy = copies[number % copies.length];
    openRequests += 1;
    try {
      const reply = await axios.getAdapter('http')({ ...request, baseURL: copy.url });
      if (request.headers.has('Idempotency-Key')) await network.beforeReply();
      if (!copies.includes(copy)) throw new Error('Connection reset');
      return reply;
    } finally {
      openRequests -= 1;
    }
  };
  const phone = createPhone({ serverUrl: server.url, adapter, clock });
  await phone.holdSession((await server.addMember(site.project.id, 'approver', 'Ade')).tokens);
  await phone.start();

  return {
    phone,
    ...(await planSiteWork(site, phone)),
    /** Only time passes, and it stands still during a request, so a slow machine times none out. */
    async leaveAlone() {
      while (phone.items.some(({ state }) => state === 'pending')) {
        await (openRequests > 0 ? setTimeout(10) : clock.advance(1000));
      }
    },
  };
}

/** Five phones, each with five writes queued and a different kind in front, come back into signal. */
async function syncThrough(outage: (reconnect: () => void) => Promise<void>) {
  const crew = await Promise.all(KIND_NAMES.map((_, number) => newPhone(number)));
  network.hasSignal = false;
  for (const [first, { phone, writes }] of crew.entries()) {
    await phone.core.connection.probe();
    for (const kind of [...KIND_NAMES.slice(first), ...KIND_NAMES.slice(0, first)]) {
      await writes[kind]();
    }
    assert.equal(phone.items.length, KIND_NAMES.length);
  }

  await outage(() => {
    network.hasSignal = true;
    for (const { phone } of crew) phone.changeNetwork();
  });

  await Promise.all(crew.map(({ leaveAlone }) => leaveAlone()));
  for (const { phone, marks } of crew) {
    assert.deepEqual(phone.items, []);
    assert.deepEqual(await readOutcome(site.viewer, marks), EACH_ONCE);
    await phone.core.stop();
  }
}

const killCopy = () => copies.pop().stop('SIGKILL');

test('writes go on while the mail server is down, and an invitation follows once', async () => {
  const email = 'newcomer@firm.test';
  const askForCode = async () => (await (await openSignIn(copies[1].url)).submit({ email })).status;
  server.mail.setDown(true);
  await syncThrough(async (reconnect) => {
    reconnect();
    const office = copies[0].as(site.approver);
    await office.put(`/projects/${site.project.id}/members`, { email, role: 'viewer' });
    assert.equal(await askForCode(), 503);
  });

  server.mail.setDown(false);
  await finishJobs(server);
  assert.equal(server.mail.mails.filter(({ to }) => to === email).length, 1);
  assert.equal(await askForCode(), 200);
});

test('writes whose database connections are cut in mid-transaction each happen once', () =>
  syncThrough((reconnect) =>
    inMidTransaction(KIND_NAMES.length, reconnect, () =>
      saboteur.query(`SELECT pg_terminate_backend(pid) FROM ${COPIES_CONNECTIONS}`),
    ),
  ));

test('writes whose copy is killed in mid-transaction each happen once', () =>
  syncThrough((reconnect) => inMidTransaction(KIND_NAMES.length, reconnect, killCopy)));

test('writes whose copy is killed between storing and answering each happen once', async () => {
  copies.push(await spawnCopy());
  await syncThrough(async (reconnect) => {
    const heldReplies: (() => void)[] = [];
    network.beforeReply = () => new Promise((release) => heldReplies.push(release));
    reconnect();
    while (heldReplies.length < KIND_NAMES.length) await setTimeout(20);
    await killCopy();
    network.beforeReply = async () => {};
    for (const release of heldReplies) release();
  });
});

test('a copy that falls silent loses its locks, and cannot finish its write later', async (t) => {
  const timeout = 'idle_in_transaction_session_timeout';
  const usual = await server.services.db.query(`SHOW ${timeout}`, { plain: true });
  assert.deepEqual(usual, { [timeout]: '1min' });

  const [silent, { id }] = await Promise.all([
    spawnCopy({ [timeout]: 3000 }),
    site.add.calculation(),
  ]);
  t.after(() => silent.stop('SIGKILL'));
  const path = `/calculations/${id}/revisions`;
  const save = (copy: typeof silent, note: string) =>
    copy.as(site.editor).send('POST', path, { ...site.bodies.revision(1), note });

  let abandoned: ReturnType<typeof save>;
  await inMidTransaction(1, () => (abandoned = save(silent, 'Abandoned')), silent.freeze);
  assert.equal((await save(copies[0], 'Carried on')).status, 201);

  silent.thaw();
  assert.equal((await abandoned).status, 500);
  const { items } = await silent.as(site.editor).get(path);
  assert.deepEqual(
    items.map(({ note }) => note),
    ['Carried on', 'First issue.'],
  );
});
