import axios from 'axios';
import assert from 'node:assert/strict';
import { after, test, type TestContext } from 'node:test';
import { boqRowKind } from '@quoin/contract/records';
import { boqDecisionWrite } from '@/procurement/boqDecisionWrite';
import { quoteDecisionWrite } from '@/procurement/quoteDecisionWrite';
import { BILL, buyingOffice, longBill, rejecting } from '../support/procurement';
import { startTestServer } from '../support/testServer';
import { createFakeClock } from './support/fakeClock';
import { createPhone, until } from './support/phone';

const server = await startTestServer();
after(() => server.close());

const verdict = (reason?: string) => ({ decision: reason ? 'reject' : 'accept', reason });

async function setUp(t: TestContext, bill = BILL) {
  const team = await server.newProject();
  const projectId = team.project.id;
  const office = buyingOffice(team);
  const rows = await office.importBill(bill);
  const downloads: unknown[] = [];
  const phone = createPhone({
    serverUrl: server.url,
    clock: createFakeClock(),
    adapter(request) {
      const { url, params } = request;
      if (url?.endsWith('/changes') && !params.after) downloads.push(url);
      return axios.getAdapter('http')(request);
    },
  });
  t.after(phone.kill);
  await phone.holdSession(team.approver.tokens);
  await phone.start();

  return {
    ...{ team, office, rows, phone, downloads },
    queueBecomes: (...states: string[]) =>
      until(
        phone.workspace.queue.store,
        ({ items, sending }) =>
          !sending && items.map(({ state }) => state).join() === states.join(),
      ),
    async setOffline(isOffline: boolean) {
      server.faults.set(...(isOffline ? [{ kind: 'offline' } as const] : []));
      await phone.core.connection.probe();
    },
    decideRows: (chosen: typeof rows, reason?: string) =>
      phone.workspace.queue.submit(boqDecisionWrite, {
        projectId,
        baseVersion: 0,
        payload: {
          ...verdict(reason),
          rows: chosen.map((row) => ({ ...row, baseVersion: row.version })),
        },
      }),
    decideBid: (bid, baseVersion: number, reason?: string, replaces?: string) =>
      phone.workspace.queue.submit(
        quoteDecisionWrite,
        { projectId, baseVersion, payload: { ...bid, ...verdict(reason), quotationId: bid.id } },
        replaces,
      ),
    /** Refreshes, restarts, and gives the rows that the disk then holds. */
    async storedRows() {
      await phone.workspace.feed.catchUp(projectId);
      await phone.start();
      return phone.workspace.records.list(boqRowKind, projectId);
    },
  };
}

test('a bill is downloaded once, and follows every decision and import', async (t) => {
  const { team, office, rows, downloads, ...site } = await setUp(t, longBill(520));
  assert.deepEqual(await site.storedRows(), rows);

  await team.admin.post(`/boq-rows/${rows[0].id}/decision`, rejecting(1));
  await site.decideRows(rows.slice(10));
  await site.queueBecomes();
  await team.admin.post(`/boq-rows/${rows[519].id}/reopen`);
  assert.deepEqual([await site.storedRows(), downloads.length], [await office.rows(), 1]);

  const revised = await office.importBill(longBill(60));
  assert.deepEqual([await site.storedRows(), downloads.length], [revised, 1]);
});

test('a decision whose long reply was lost, and has since been dropped, ends as saved', async (t) => {
  const { office, rows, phone, ...site } = await setUp(t);
  server.faults.set({ kind: 'lostReply', method: 'POST', path: 'boq', times: 1 });
  assert.equal((await site.decideRows(rows)).status, 'queued');
  await server.services.db.query('UPDATE idempotency_keys SET reply = NULL WHERE key = $1', {
    bind: [phone.items[0].idempotencyKey],
  });

  phone.workspace.queue.wake();
  await until(phone.workspace.queue.store, ({ items }) => items[0]?.state !== 'pending');
  assert.deepEqual(phone.items, []);
  assert.deepEqual(await site.storedRows(), await office.rows('status=accepted'));
});

test('offline decisions on one row or package do not conflict with each other', async (t) => {
  const { office, rows, ...site } = await setUp(t);
  const ash = await office.quote('Ash', { A: '9' });
  const birch = await office.quote('Birch', { A: '10' });
  await site.setOffline(true);
  await site.decideRows([rows[0]], 'Too dear');
  await site.decideRows(rows);
  await site.decideBid(ash, 2, 'No insurance');
  await site.decideBid(birch, 2);

  await site.setOffline(false);
  await site.queueBecomes();
  assert.equal((await office.rows('status=accepted')).length, 3);
  assert.equal((await office.packages())[0].status, 'awarded');
});

test('making one overtaken decision again does not carry a later award past the new price', async (t) => {
  const { office, phone, ...site } = await setUp(t);
  const ash = await office.quote('Ash', { A: '9' });
  const birch = await office.quote('Birch', { A: '10' });
  await office.quote('Birch', { A: '99' });
  await site.setOffline(true);
  await site.decideBid(ash, 2, 'No insurance');
  await site.decideBid(birch, 2);

  await site.setOffline(false);
  await site.queueBecomes('conflict', 'pending');
  await site.decideBid(ash, 3, 'No insurance', phone.items[0].id);
  await site.queueBecomes('conflict');
  assert.equal(phone.items[0].lastError, 'Birch revised its quotation.');
  assert.equal((await office.packages())[0].status, 'open');
});

test('an award does not follow the user’s own choice of alternate to a total never shown', async (t) => {
  const { team, office, phone, ...site } = await setUp(t);
  const ash = await team.admin.post(`${office.path}/quotations`, {
    packageName: 'Footings',
    supplierName: 'Ash',
    lines: [
      { boqRef: 'A', rate: '9' },
      { boqRef: 'C', rate: '4', alternate: 'Membrane' },
    ],
  });
  await site.setOffline(true);
  const payload = { ...ash, decision: 'alternate', name: 'Membrane', isTaken: true };
  await phone.workspace.queue.submit(quoteDecisionWrite, { ...ash, baseVersion: 1, payload });
  await site.decideBid(ash, 1);

  await site.setOffline(false);
  await site.queueBecomes('conflict');
  const [{ status, quotations }] = await office.packages();
  assert.deepEqual([status, quotations[0].total], ['open', '1100.00']);
});
