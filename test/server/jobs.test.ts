import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { features } from '@quoin/server/features';
import { refused } from '@quoin/server/http/errors';
import type { Job } from '@quoin/server/services';
import { runUpkeep } from '@quoin/server/upkeep';
import { finishJobs } from '../support/jobs';
import { spawnServer } from '../support/serverProcess';
import { startTestServer, unique } from '../support/testServer';

const heard: string[] = [];
const trial: Job<{ fault?: string }> = {
  name: 'trial',
  atOnce: 1,
  seconds: 30,
  attempts: 2,
  retrySeconds: 0,
  async run(_services, { fault }) {
    heard.push('run');
    if (fault) throw fault === 'refusal' ? refused('That is no drawing.') : new Error('A secret');
  },
  giveUp: async (_services, _data, reason) => void heard.push(reason),
};
features.push({ jobs: [trial] });

const server = await startTestServer();
const { db, jobs } = server.services;
const [{ project, approver }, copy] = await Promise.all([
  server.newProject(),
  spawnServer(server.env),
]);
after(async () => {
  await copy.stop('SIGKILL');
  await server.close();
  features.pop();
});

const invite = (client, email: string) =>
  client.put(`/projects/${project.id}/members`, { email, role: 'viewer' });
const countTo = (email: string) => server.mail.mails.filter(({ to }) => to === email).length;

async function outcomeOf(write: (transaction) => Promise<void>) {
  await Promise.allSettled([db.transaction(write)]);
  await finishJobs(server);
  return heard.splice(0);
}

test('a job runs if its write is stored, and not otherwise', async () => {
  assert.deepEqual(await outcomeOf((transaction) => jobs.add(trial, {}, transaction)), ['run']);
  const failing = async (transaction) => {
    await jobs.add(trial, {}, transaction);
    throw new Error('Undone');
  };
  assert.deepEqual(await outcomeOf(failing), []);
});

test('a refusal ends a job at once, and any other fault after its last attempt', async () => {
  const withFault = (fault: string) => (transaction) => jobs.add(trial, { fault }, transaction);
  assert.deepEqual(await outcomeOf(withFault('refusal')), ['run', 'That is no drawing.']);
  assert.deepEqual(await outcomeOf(withFault('bug')), [
    'run',
    'run',
    'The server could not finish this. Try again, or tell your administrator.',
  ]);
});

test('two copies and a slow mail server deliver 60 invitations 60 times', async () => {
  const emails = Array.from({ length: 60 }, () => `${unique()}@firm.test`);
  // Until every write has been answered, the mail server owns up to nothing.
  const written = Promise.all(
    emails.map((email, n) => invite(n % 2 ? approver : copy.as(approver), email)),
  );
  server.mail.delayReceipts(() => written);
  await written;
  await finishJobs(server);
  assert.deepEqual(emails.map(countTo), Array(60).fill(1));
});

test('mail that release 1.1 left unsent is sent once', async () => {
  const mail = { to: 'waiting@firm.test', subject: 'You are invited', text: 'Welcome' };
  await db.query('INSERT INTO outgoing_mail VALUES (gen_random_uuid(), $1, now(), now())', {
    bind: [mail],
  });
  await Promise.all([runUpkeep(server.services), runUpkeep(server.services)]);
  await finishJobs(server);
  assert.equal(countTo(mail.to), 1);
});

test('a job whose copy is killed is taken by another', async (t) => {
  // This process fails its own attempts, so the one that reaches the mail server is the copy's.
  const ours = t.mock.method(server.services.mailer, 'sendPatiently', () =>
    Promise.reject(new Error('Down')),
  );
  server.mail.delayReceipts(() => new Promise(() => {}));
  await invite(copy.as(approver), 'orphan@firm.test');
  const finished = finishJobs(server);
  while (countTo('orphan@firm.test') === 0) await setTimeout(20);
  await copy.stop('SIGKILL');

  ours.mock.restore();
  server.mail.delayReceipts();
  await db.query(`UPDATE job_attempts SET heard_at = heard_at - interval '20 seconds'`);
  await finished;
  assert.equal(countTo('orphan@firm.test'), 2);
});
