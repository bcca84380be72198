import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import {
  acceptanceOf,
  accepting,
  buyingOffice,
  longBill,
  storeBudgetLines,
} from '../support/procurement';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

async function setUp(budget = '100') {
  const team = await server.newProject();
  const { approver, viewer } = team;
  const office = buyingOffice(team);
  const { path } = office;
  await approver.put(`${path}/budget`, { lines: [{ costCode: '010', name: 'Frame', budget }] });
  return {
    ...team,
    office,
    order: (amount: string, more = {}) =>
      approver.send('POST', `${path}/purchase-orders`, {
        costCode: '010',
        supplierName: 'Ash',
        amount,
        ...more,
      }),
    spend: (amount: string, more = {}) =>
      approver.send('POST', `${path}/expenses`, {
        costCode: '010',
        description: 'Invoice',
        amount,
        ...more,
      }),
    async standing() {
      const { commitments, actuals, variance } = (await viewer.get(`${path}/budget`)).totals;
      return [commitments, actuals, variance];
    },
  };
}

test('budget 20, direct cost 11 and an order of 5 leave 4, and still 4 once 3 is invoiced', async () => {
  const { order, spend, standing } = await setUp('20');
  await spend('11');
  const purchaseOrderId = (await order('5')).body.id;
  assert.deepEqual(await standing(), ['5.00', '11.00', '4.00']);
  await spend('3', { purchaseOrderId });
  assert.deepEqual(await standing(), ['5.00', '14.00', '4.00']);
  await spend('2.50', { purchaseOrderId });
  assert.deepEqual(await standing(), ['5.00', '16.50', '3.50']);
});

test('closing an order releases what is not invoiced, and one with expenses cannot be voided', async () => {
  const { order, spend, standing, approver, office } = await setUp();
  const { id } = (await order('60')).body;
  const expense = (await spend('40', { purchaseOrderId: id })).body;
  assert.equal((await approver.send('POST', `/purchase-orders/${id}/void`)).status, 422);

  const closed = await approver.post(`/purchase-orders/${id}/close`);
  assert.deepEqual([closed.invoiced, closed.ending.byName], ['40.00', 'Amara Okafor']);
  assert.deepEqual((await approver.get(`${office.path}/purchase-orders`)).items, [closed]);
  assert.deepEqual(await standing(), ['40.00', '40.00', '60.00']);

  const voided = await approver.post(`/expenses/${expense.id}/void`);
  assert.deepEqual((await approver.get(`${office.path}/expenses`)).items, [voided]);
  assert.equal((await approver.post(`/purchase-orders/${id}/void`)).ending.action, 'voided');
  assert.equal((await spend('1', { purchaseOrderId: id })).status, 422);
  assert.deepEqual(await standing(), ['0.00', '0.00', '100.00']);
});

test('credit notes and a cost code with no budget are ordinary', async () => {
  const { spend, viewer, office } = await setUp();
  await spend('30', { costCode: 'Sundries' });
  await spend('-12.25', { costCode: 'Sundries' });
  const { lines, totals } = await viewer.get(`${office.path}/budget`);
  assert.deepEqual(
    [lines[1].costCode, lines[1].budget, lines[1].variance, totals.variance],
    ['Sundries', '0.00', '-17.75', '82.25'],
  );
});

test('a credit note against an order goes back to the budget once the order is closed', async () => {
  const { order, spend, standing, approver } = await setUp('5000');
  await spend('800');
  const { id } = (await order('1000')).body;
  await spend('-300', { purchaseOrderId: id });
  await approver.post(`/purchase-orders/${id}/close`);
  assert.deepEqual(await standing(), ['0.00', '500.00', '4500.00']);
});

test('a cost code in other letter case is the same code, in the budget’s spelling', async () => {
  const { order, spend, approver, office } = await setUp();
  const setCodes = (...codes: string[]) =>
    approver.send('PUT', `${office.path}/budget`, {
      lines: codes.map((costCode) => ({ costCode, budget: '50' })),
    });
  await setCodes('G10');
  await spend('1', { costCode: 'g10' });
  const { id } = (await order('5', { costCode: 'g10' })).body;
  await spend('2', { costCode: 'g10', purchaseOrderId: id });
  await Promise.all(['mx 1', 'Mx 1', 'mX  1'].map((costCode) => spend('1', { costCode })));
  assert.equal((await approver.get(`${office.path}/budget`)).lines.length, 2);

  assert.match((await setCodes('G10', 'g10')).body.message, /listed twice/);
  const { lines } = (await setCodes('G10', 'MX 1')).body;
  assert.deepEqual(
    lines.map(({ costCode, used }) => [costCode, used]),
    [
      ['G10', '6.00'],
      ['MX 1', '3.00'],
    ],
  );
});

test('twin cost codes that are stored already stay until the office merges them', async () => {
  const { spend, approver, office, project } = await setUp();
  await storeBudgetLines(server, project.id, ['G10', 'g10']);
  await spend('4', { costCode: 'g10' });
  const budget = await approver.get(`${office.path}/budget`);
  assert.equal((await approver.put(`${office.path}/budget`, budget)).lines.length, 3);

  const merge = (into: string) =>
    approver.send('POST', `${office.path}/cost-code-merges`, { from: 'g10', into });
  assert.deepEqual([(await merge('010')).status, (await merge('G10')).status], [422, 204]);
  const [, merged, gone] = (await approver.get(`${office.path}/budget`)).lines;
  assert.deepEqual([merged.costCode, merged.variance, gone], ['G10', '16.00', undefined]);
  assert.equal((await approver.get(`${office.path}/corrections`)).items[0].action, 'merged');
});

test('an expense cannot go against another project’s order, or under another cost code', async () => {
  const { order, spend, standing } = await setUp();
  const foreign = (await (await setUp()).order('5')).body;
  const own = (await order('5')).body;

  const refusal = await spend('1', { purchaseOrderId: foreign.id });
  assert.equal(
    refusal.body.fields.purchaseOrderId,
    `This project has no purchase order ${foreign.id}.`,
  );
  const miscoded = await spend('1', { purchaseOrderId: own.id, costCode: '020' });
  assert.match(miscoded.body.fields.costCode, /has the cost code 010/);
  assert.deepEqual(await standing(), ['5.00', '0.00', '95.00']);
});

test('an accepted quotation has one live order at most, and nothing under it is reopened', async () => {
  const { order, approver, office } = await setUp();
  const [row] = await office.importBill();
  const { id, packageId } = await office.quote('Ash', { A: '9' });
  const orderIt = () =>
    approver.send('POST', `/quotations/${id}/purchase-order`, { costCode: '010' });
  assert.equal((await orderIt()).status, 422);
  await approver.post(`/boq-rows/${row.id}/decision`, accepting(1));
  await approver.post(`/quotations/${id}/decision`, accepting(1));

  const replies = await Promise.all([orderIt(), orderIt(), order('900', { quotationId: id })]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 422, 422]);
  const [issued] = (await approver.get(`${office.path}/purchase-orders`)).items;
  assert.deepEqual([issued.supplierName, issued.amount], ['Ash', '900.00']);
  assert.equal((await office.packages())[0].liveOrderId, issued.id);

  const reopenings = [`/packages/${packageId}/reopen`, `/boq-rows/${row.id}/reopen`];
  for (const path of reopenings) assert.equal((await approver.send('POST', path)).status, 422);
  await approver.post(`/purchase-orders/${issued.id}/void`);
  for (const path of reopenings) assert.equal((await approver.send('POST', path)).status, 200);
});

test('the number of queries for a list does not grow with its rows', async () => {
  const { db } = server.services;
  async function countQueries(size: number) {
    const { office, approver, order, spend } = await setUp();
    const rows = await office.importBill(longBill(size));
    await approver.post(`${office.path}/boq-acceptances`, acceptanceOf(rows));
    for (const { ref } of rows) {
      await office.quote('Ash', { [ref]: '1' }, ref);
      await spend('1', {
        costCode: ref,
        purchaseOrderId: (await order('5', { costCode: ref })).body.id,
      });
    }
    let count = 0;
    db.addHook('beforeQuery', 'count', () => void count++);
    for (const list of ['boq-rows', 'bills', 'packages', 'budget', 'purchase-orders', 'expenses']) {
      await approver.get(`${office.path}/${list}`);
    }
    db.removeHook('beforeQuery', 'count');
    return count;
  }
  const few = await countQueries(2);
  assert.ok(few > 0);
  assert.equal(await countQueries(12), few);
});
