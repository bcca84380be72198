import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { roughNumber } from '@quoin/server/imports/cells/numbers';
import { readSheets } from '@quoin/server/imports/files/readSheets';
import { fileForm } from '../../dev/apiClient';
import { buyingOffice } from '../support/procurement';
import { fileOf } from '../support/tableFiles';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

async function setUp() {
  const team = await server.newProject();
  const office = buyingOffice(team);
  const { path } = office;
  const { approver } = team;
  const save = (roof = '500') =>
    approver.put(`${path}/budget`, {
      lines: [
        { costCode: '010', name: '=Frame', budget: '1000', toComplete: '900' },
        { costCode: 'R', name: 'Roof', budget: roof },
      ],
    });
  await save();
  return {
    approver,
    office,
    path,
    save,
    send: (name: string, content, fields = {}) =>
      approver.send('POST', `${path}/budget-imports`, fileForm(name, content, fields)),
    lines: async () =>
      (await approver.get(`${path}/budget`)).lines.map(
        (line) => `${line.costCode} ${line.budget} ${line.forecast}`,
      ),
  };
}

test('an import stores what it previewed, and keeps other lines and managers’ figures', async () => {
  const { send, save, lines } = await setUp();
  const csv = 'Cost code,Name,Budget\n10,,1200\nd,Drains,40\nD,Gullies,2.50';
  const { confirm, changes, budgetAfter } = (await send('b.csv', csv, { dryRun: 'true' })).body;
  assert.deepEqual(changes, [
    { costCode: '010', name: '=Frame', was: '1000.00', budget: '1200.00' },
    { costCode: 'd', name: 'Drains', was: null, budget: '42.50' },
  ]);
  assert.equal(budgetAfter, '1742.50');

  await save('600');
  const late = await send('b.csv', csv, { confirm });
  assert.equal(late.status, 409);
  await send('b.csv', csv, { confirm: late.body.current.confirm });
  assert.deepEqual(await lines(), ['010 1200.00 900.00', 'R 600.00 600.00', 'd 42.50 42.50']);
  await send('b.csv', csv, { wholeEdition: 'true' });
  assert.deepEqual(await lines(), ['010 1200.00 900.00', 'd 42.50 42.50']);
  assert.match((await send('b.csv', `${csv}\nX,Saving,-5`)).body.message, /row 5.*below 0/);
});

test('each column of the cost report adds up, and importing it changes nothing', async () => {
  const { approver, office, path, send } = await setUp();
  await office.importBill();
  await office.quote('Ash', { A: '7' });
  const { id } = await approver.post(`${path}/purchase-orders`, {
    costCode: 'X',
    supplierName: 'Birch',
    amount: '60',
  });
  await approver.post(`/purchase-orders/${id}/variations`, { description: 'Rock', amount: '5' });

  const bytes = await approver.get(`${path}/cost-report.xlsx`);
  const { sheets, names } = await readSheets(fileOf(bytes), {});
  assert.deepEqual(names, ['Cost report', 'Orders', 'Variations', 'By week']);
  const rows = sheets[0].rows
    .slice(3)
    .map(({ cells }) => Array.from(cells.slice(2), (cell) => roughNumber(cell) ?? 0));
  const totals = rows.pop();
  assert.deepEqual(totals, [1500, 60, 0, 0, 1440, 5, 0, 700, 900, 1665, -165]);
  assert.deepEqual(
    totals.map((_, column) => rows.reduce((sum, row) => sum + row[column], 0)),
    totals,
  );

  const { changes, difference } = (await send('report.xlsx', bytes, { wholeEdition: 'true' })).body;
  assert.deepEqual([changes, difference], [[], '0.00']);
});
