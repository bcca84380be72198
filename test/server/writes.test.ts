import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { after, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { runUpkeep } from '@quoin/server/upkeep';
import pg from 'pg';
import { fileForm } from '../../dev/apiClient';
import { furnishProject } from '../support/calls/furnish';
import { accepting, BILL_HEADER, buyingOffice, longBill } from '../support/procurement';
import { startUpload } from '../support/slowUpload';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { db } = server.services;
const rival = new pg.Client(server.env.DATABASE_URL);
await rival.connect();
after(() => rival.end().then(server.close));

async function setUp(bill?: string[]) {
  const team = await server.newProject();
  const office = buyingOffice(team);
  const setRole = ({ user }, role: string) =>
    team.admin.put(`${office.path}/members`, { email: user.email, role });
  const decide = (row, key?: string) =>
    team.approver.send('POST', `/boq-rows/${row.id}/decision`, accepting(row.version), { key });
  return { ...team, office, setRole, decide, rows: await office.importBill(bill) };
}

/** Holds a project's rows, as a long import does, from before `begin` until after `meanwhile`. */
async function whileRowsAreLocked<Result>(
  projectId: string,
  begin: () => Promise<Result>,
  meanwhile,
) {
  await rival.query('BEGIN');
  await rival.query('SELECT FROM boq_rows WHERE project_id = $1 FOR UPDATE', [projectId]);
  const begun = begin();
  const blocked = 'SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))';
  while ((await rival.query(blocked)).rowCount === 0) await setTimeout(20);
  await meanwhile().finally(() => rival.query('ROLLBACK'));
  return begun;
}

test('writes that wait for a lock leave connections for everyone else', async () => {
  const [{ project, office, admin, rows, decide }, other] = await Promise.all([
    setUp(longBill(30)),
    setUp(),
  ]);
  const replies = await whileRowsAreLocked(
    project.id,
    () => Promise.all(rows.map((row) => decide(row))),
    async () => {
      await setTimeout(300);
      assert.equal((await other.office.rows()).length, 3);
      assert.equal((await other.decide(other.rows[0])).status, 200);
      assert.equal((await admin.patch(office.path, { name: 'Still open' })).name, 'Still open');
    },
  );
  assert.deepEqual(
    replies.map(({ status }) => status),
    Array(30).fill(200),
  );
});

test('a page of the feed needs no second connection, for which ten at once would wait for ever', async (t) => {
  const { project, viewer } = await furnishProject(server);
  const strays: string[] = [];
  let isInSnapshot = false;
  t.after(() => (db.options.logging = false));
  db.options.logging = (sql: string) => {
    if (/REPEATABLE READ|COMMIT/.test(sql)) isInSnapshot = !sql.includes('COMMIT');
    else if (isInSnapshot && sql.startsWith('Executing (default)')) strays.push(sql);
  };
  for (let page; page?.more !== false;) {
    page = await viewer.get(
      `/projects/${project.id}/changes${page ? `?after=${page.cursor}` : ''}`,
    );
  }
  assert.deepEqual(strays, []);
});

test('an upload does not land if its sender is removed while it is under way', async () => {
  const { office, admin, approver, rows } = await setUp();
  const form = fileForm('bill.csv', [BILL_HEADER, ...longBill(200)].join('\n'));
  const finish = await startUpload(`${server.url}${office.path}/boq-imports`, approver, form);
  const isOurUpload = (name: string) => name.match(`^quoin-\\w+-${process.pid}-`);
  while (!(await readdir(tmpdir())).some(isOurUpload)) await setTimeout(20);
  await admin.delete(`${office.path}/members/${approver.user.id}`);

  assert.equal(await finish(), 404);
  assert.deepEqual(await office.rows(), rows);
});

test('a write does not land if its sender is demoted while it waits', async () => {
  const { project, office, approver, rows, decide, setRole } = await setUp();
  const { status } = await whileRowsAreLocked(
    project.id,
    () => decide(rows[0]),
    () => setRole(approver, 'editor'),
  );
  assert.equal(status, 403);
  assert.deepEqual(await office.rows(), rows);
});

test('someone who has been demoted gets the first reply to a repeat, and can do no more', async () => {
  const { approver, rows, decide, setRole } = await setUp();
  const first = await decide(rows[0], 'in-time');
  await setRole(approver, 'viewer');

  const repeat = await decide(rows[0], 'in-time');
  assert.deepEqual([repeat.status, repeat.body], [200, first.body]);
  assert.equal((await decide(rows[1], 'in-time')).status, 403);
  assert.equal((await decide(rows[1], 'too-late')).status, 403);
});

test('a long reply is dropped after a week, but its write still never runs twice', async () => {
  const { rows, decide } = await setUp();
  const [short] = [await decide(rows[0], 'short'), await decide(rows[1], 'long')];
  await db.query(`UPDATE idempotency_keys SET created_at = now() - interval '8 days';
    UPDATE idempotency_keys SET reply = reply || repeat(' ', 70000) WHERE key = 'long'`);
  await runUpkeep(server.services);

  assert.deepEqual((await decide(rows[0], 'short')).body, short.body);
  const { status, body } = await decide(rows[1], 'long');
  assert.deepEqual([status, body.code], [410, 'already_saved']);
});
