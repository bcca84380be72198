import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { accepting, buyingOffice, rejecting, storeBudgetLines } from '../support/procurement';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const LINE = { costCode: 'G10', name: 'Frame', budget: '10000' };

/** A budget of 10,000 with an order of 6,000. */
async function setUp() {
  const team = await server.newProject();
  const { approver } = team;
  const office = buyingOffice(team);
  const { path } = office;
  const { costCode } = LINE;
  const save = (more = {}) => approver.put(`${path}/budget`, { lines: [{ ...LINE, ...more }] });
  await save();
  const order = await approver.post(`${path}/purchase-orders`, {
    costCode,
    supplierName: 'Ash',
    amount: '6000',
  });
  const budget = () => approver.get(`${path}/budget`);
  return {
    ...team,
    office,
    path,
    save,
    order,
    budget,
    vary: (amount: string) =>
      approver.send('POST', `/purchase-orders/${order.id}/variations`, {
        description: 'Change',
        amount,
      }),
    decide: (id: string, body: object) => approver.send('POST', `/variations/${id}/decision`, body),
    spend: (amount: string, purchaseOrderId?: string) =>
      approver.post(`${path}/expenses`, {
        costCode,
        description: 'Invoice',
        amount,
        purchaseOrderId,
      }),
    async totals(...names: string[]) {
      const { totals } = await budget();
      return names.map((name) => totals[name]);
    },
  };
}

test('a pending variation of 500 and an open package at 4,200 leave the variance and raise the forecast', async () => {
  const { office, approver, vary, totals, budget, path } = await setUp();
  await vary('500');
  await office.importBill();
  const { packageId } = await office.quote('Birch', { A: '42' });

  const uncoded = await budget();
  const { name, forecast, metByOtherCodes, forecastVariance } = uncoded.lines[1];
  assert.deepEqual(
    [name, forecast, metByOtherCodes, forecastVariance],
    ['No cost code', '4200.00', '3500.00', '-700.00'],
  );
  assert.deepEqual(await totals('variance', 'forecast'), ['4000.00', '10700.00']);
  assert.deepEqual(await approver.put(`${path}/budget`, uncoded), uncoded);

  await approver.patch(`/packages/${packageId}`, { costCode: 'g10' });
  assert.equal((await budget()).lines.length, 1);
  assert.deepEqual(await totals('variance', 'forecast'), ['4000.00', '10700.00']);
});

test('an open package counts at its recommended quotation, though another is lower', async () => {
  const { office, totals } = await setUp();
  await office.importBill();
  await office.quote('Birch', { A: '10', B: '150' });
  await office.quote('Cedar', { A: '10', B: '0' });
  assert.deepEqual(await totals('tendered'), ['7000.00']);
});

test('an accepted variation revises its order, and a decision on an older version is not applied', async () => {
  const { approver, vary, decide, totals, path } = await setUp();
  const { id, status, version } = (await vary('500')).body;
  assert.deepEqual([status, version], ['pending', 1]);
  await decide(id, rejecting(1));
  const late = await decide(id, accepting(1));
  assert.deepEqual([late.status, late.body.current.status], [409, 'rejected']);

  await decide(id, accepting(2));
  const [{ amount, revisedAmount }] = (await approver.get(`${path}/purchase-orders`)).items;
  assert.deepEqual([amount, revisedAmount], ['6000.00', '6500.00']);
  assert.deepEqual(await totals('commitments', 'pendingVariations'), ['6500.00', '0.00']);
  assert.equal((await decide(id, rejecting(3))).status, 422);
  assert.equal((await vary('0.00')).body.fields.amount, 'Amount cannot be 0.');
});

test('two omissions accepted at once cannot take an order below what is invoiced', async () => {
  const { vary, decide, spend, order, totals } = await setUp();
  const omissions = [(await vary('-600')).body, (await vary('-600')).body];
  await spend('5000', order.id);
  const replies = await Promise.all(omissions.map(({ id }) => decide(id, accepting(1))));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 422]);
  assert.deepEqual(await totals('commitments'), ['5400.00']);
  assert.match((await vary('-400.01')).body.message, /4999.99, which is below the 5000.00/);
});

test('no later save resets a manager’s cost to complete, unless it types or removes one', async () => {
  const { approver, path, save, spend, budget, totals } = await setUp();
  const readBeforeTyping = await budget();
  const readAfterTyping = await save({ toComplete: '1000' });
  await spend('300');
  for (const saveAgain of [
    () => save(),
    () => save({ toComplete: '1000' }),
    () => approver.put(`${path}/budget`, readBeforeTyping),
    () => approver.put(`${path}/budget`, readAfterTyping),
    () => save({ costCode: 'g10', budget: '12000' }),
  ]) {
    await saveAgain();
    assert.deepEqual(await totals('toComplete', 'forecast'), ['700.00', '7000.00']);
  }
  await save({ toComplete: '1000', expected: '6200' });
  assert.deepEqual(await totals('toComplete', 'forecast'), ['900.00', '7200.00']);
  await save({ toComplete: null });
  assert.deepEqual(await totals('toComplete', 'forecast'), ['3700.00', '10000.00']);
});

test('merging two spellings of a code keeps the manager’s forecast', async () => {
  const { approver, path, project, save, totals } = await setUp();
  await save({ toComplete: '1000' });
  await storeBudgetLines(server, project.id, ['g10']);
  await approver.post(`${path}/cost-code-merges`, { from: 'G10', into: 'g10' });
  assert.deepEqual(await totals('budget', 'forecast'), ['10010.00', '7010.00']);
});

test('a week keeps the forecast that it ended with', async () => {
  const { viewer, path, project, spend } = await setUp();
  await server.services.db.query(
    'UPDATE forecast_weeks SET week = week - 7 WHERE project_id = $1',
    { bind: [project.id] },
  );
  await spend('4100');
  await spend('100');
  const { changes } = await viewer.get(`${path}/changes`);
  const weeks = changes.filter(({ type }) => type === 'forecastWeek').map(({ record }) => record);
  assert.deepEqual(
    weeks.map(({ week, forecast }) => [new Date(week).getUTCDay(), forecast]),
    [
      [1, '10000.00'],
      [1, '10200.00'],
    ],
  );
});
