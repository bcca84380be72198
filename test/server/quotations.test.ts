import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import type { Package } from '@quoin/contract/packages';
import { fileForm } from '../../dev/apiClient';
import { accepting, BILL, buyingOffice, longBill, rejecting } from '../support/procurement';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

async function setUp(bill: string[] | null = BILL) {
  const team = await server.newProject();
  const office = buyingOffice(team);
  if (bill) await office.importBill(bill);
  const decide = ({ id }: { id: string }, body: object, client = team.approver) =>
    client.send('POST', `/quotations/${id}/decision`, body);
  const sendFile = (lines: string[], fields = {}) =>
    team.admin.send(
      'POST',
      `${office.path}/quotation-imports`,
      fileForm('bids.csv', lines.join('\n'), { packageName: 'Paving', ...fields }),
    );
  return { ...team, office, decide, sendFile };
}

const outcomes = ({ quotations }: Package) =>
  quotations.map(({ supplierName, status, reason }) => [supplierName, status, reason]);

test('a supplier who leaves out the dearest line is not ranked cheapest', async () => {
  const { office } = await setUp();
  const ash = await office.quote('Ash', { A: '9', B: null, C: '4' });
  const birch = await office.quote('Birch', { A: '9.00', B: '140', C: '0' });
  await office.quote('Cedar', { A: '11', B: '160', C: '5' });

  const [{ quotations, lines, version }] = await office.packages();
  assert.deepEqual(
    quotations.map((each) => [each.supplierName, each.total, each.levelledTotal, each.missingRefs]),
    [
      ['Birch', '6500.00', '6500.00', []],
      ['Ash', '1100.00', '7500.00', ['B']],
      ['Cedar', '7750.00', '7750.00', []],
    ],
  );
  assert.deepEqual(
    lines.map(({ lowestQuotationIds }) => lowestQuotationIds),
    [[ash.id, birch.id], [birch.id], [ash.id]],
  );
  assert.equal(version, 3);
});

test('accepting rejects the others, and one already rejected keeps its own reason', async () => {
  const { office, decide, editor } = await setUp();
  const ash = await office.quote('Ash', { A: '9' });
  const birch = await office.quote('Birch', { A: '10' });
  const cedar = await office.quote('Cedar', { A: '11' });
  assert.equal((await decide(ash, accepting(3), editor)).status, 403);

  await decide(ash, rejecting(3, 'No insurance'));
  const { body } = await decide(birch, accepting(4));
  assert.deepEqual(outcomes(body), [
    ['Ash', 'rejected', 'No insurance'],
    ['Birch', 'accepted', null],
    ['Cedar', 'rejected', 'Other quotation accepted'],
  ]);

  const stale = await decide(cedar, accepting(4));
  assert.deepEqual([stale.status, stale.body.current], [409, body]);
  assert.equal((await decide(cedar, accepting(5))).status, 422);
  assert.equal((await decide(birch, rejecting(5))).status, 422);
  assert.equal((await office.sendQuotation('Damson', { A: '1' })).status, 422);
});

test('approvers who accept different quotations at the same moment get one winner', async () => {
  const { office, decide, admin, approver } = await setUp();
  const bids = await Promise.all([...'123456'].map((n) => office.quote(`Firm ${n}`, { A: n })));
  const replies = await Promise.all(
    bids.map((bid, index) => decide(bid, accepting(6), index % 2 ? admin : approver)),
  );
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409, 409, 409, 409]);

  const [{ quotations }] = await office.packages();
  assert.deepEqual(
    quotations.filter(({ status }) => status !== 'rejected').map(({ id }) => id),
    [bids[replies.findIndex(({ status }) => status === 200)].id],
  );
});

test('nobody awards over a revised price or a changed row that they have not seen', async () => {
  const { office, decide } = await setUp();
  const first = await office.quote('Ash $1 Ltd', { A: '9', B: '140' });
  const revised = await office.quote('ASH $1  ltd', { A: '12' }, 'substructure');
  assert.deepEqual([revised.id, revised.total], [first.id, '1200.00']);
  assert.match((await decide(first, accepting(1))).body.message, /revised its quotation/);

  await office.importBill(BILL.slice(0, 2));
  assert.equal((await office.packages())[0].version, 2);
  await office.importBill(['A,Excavate trenches,200,m3,10.00,2000.00', BILL[1]]);
  const { status, body } = await decide(first, accepting(2));
  assert.deepEqual([status, body.current.quotations[0].total], [409, '2400.00']);
});

test('a row that leaves the bill and comes back finds its quoted rates again', async () => {
  const { office } = await setUp();
  await office.quote('Ash', { A: '9', C: '4' });
  await office.importBill(BILL.slice(0, 2));
  assert.equal((await office.packages())[0].quotations[0].total, '900.00');
  await office.importBill(BILL);
  const [{ quotations, version }] = await office.packages();
  assert.deepEqual([quotations[0].total, version], ['1100.00', 3]);
});

test('a faulty line is named, and nothing is stored', async () => {
  const { office } = await setUp();
  const { status, body } = await office.sendQuotation('Ash', { A: '9', Z9: '1', B: '-5' });
  assert.equal(status, 422);
  assert.deepEqual(Object.keys(body.fields), ['lines.1.boqRef', 'lines.2.rate']);
  assert.match(body.message, /the ref Z9/);
  assert.equal((await office.sendQuotation('Ash', { A: '' })).status, 422);
  assert.deepEqual(await office.packages(), []);
});

test('a decided package must be reopened before anything in it is withdrawn', async () => {
  const { office, decide, admin } = await setUp();
  const ash = await office.quote('Ash', { A: '9' });
  const birch = await office.quote('Birch', { A: '10' });
  await decide(ash, accepting(2));
  assert.equal((await admin.send('POST', `/quotations/${birch.id}/withdraw`)).status, 422);
  assert.equal((await admin.send('POST', `/packages/${ash.packageId}/withdraw`)).status, 422);

  await admin.post(`/packages/${ash.packageId}/reopen`);
  const left = await admin.post(`/quotations/${ash.id}/withdraw`);
  assert.deepEqual(outcomes(left), [['Birch', 'received', null]]);
  assert.equal((await decide(ash, accepting(left.version))).status, 422);

  await admin.post(`/quotations/${birch.id}/withdraw`);
  assert.deepEqual(await office.packages(), []);
  assert.equal((await decide(birch, accepting(left.version))).body.current.status, 'withdrawn');
});

const TABULATION = [
  ",,,,Engineer's Estimate,,Ash Paving,,Birch Roads,",
  'Item,Description,Quantity,Unit,Unit Price,Total,Unit Price,Total,Unit Price,Total',
  'A,Plane the carriageway,200,m2,5.00,1000.00,4.50,900.00,6.00,1200.00',
  'B,Surface course,30,t,100.00,3000.00,110.00,3300.00,90.00,2700.00',
];

test('a tabulation with no bill yet is first imported as the bill, at the engineer’s rates', async () => {
  const { office, sendFile } = await setUp(null);
  const preview = (await sendFile(TABULATION, { dryRun: 'true' })).body;
  assert.deepEqual([preview.createsBill, preview.imported, preview.total], [true, 2, '3900.00']);
  assert.deepEqual([await office.rows(), await office.packages()], [[], []]);

  await sendFile(TABULATION);
  assert.deepEqual(
    (await office.rows()).map(({ amount }) => amount),
    ['1000.00', '3000.00'],
  );
  const [{ quotations }] = await office.packages();
  assert.deepEqual(
    quotations.map(({ supplierName, total }) => [supplierName, total]),
    [
      ['Birch Roads', '3900.00'],
      ['Ash Paving', '4200.00'],
    ],
  );
});

test('a tabulation of other work is not matched to a bill that merely shares its refs', async () => {
  const { office, sendFile } = await setUp();
  assert.match((await sendFile(TABULATION)).body.fields.bill, /not those of a bill/);

  await sendFile(TABULATION, { bill: 'new' });
  const again = (await sendFile(TABULATION)).body;
  assert.deepEqual([again.billName, again.suppliers[0].revises], ['Paving', true]);
  const [{ lines }] = await office.packages();
  assert.deepEqual(
    lines.map(({ boqRef }) => boqRef),
    ['A (2)', 'B (2)'],
  );
});

test('a priced bill’s differences are previewed, and a priced row is never dropped unasked', async () => {
  const { office, sendFile } = await setUp();
  const priced = [
    'Ref,Description,Quantity,Unit,Rate',
    'A,Excavate trenches,90,m3,9.00',
    'B,Concrete in foundations,40,m3,140.00',
    'X,Pumping,2,week,300.00',
  ];
  const supplierName = 'Ash';
  const preview = (await sendFile(priced, { supplierName, dryRun: 'true' })).body;
  assert.deepEqual(preview.differing[0].differences, [
    { field: 'quantity', file: '90', bill: '100' },
  ]);
  assert.deepEqual([preview.unmatched[0].ref, preview.suppliers[0].total], ['X', '6500.00']);

  const refusal = await sendFile(priced, { supplierName });
  assert.deepEqual([refusal.status, refusal.body.row, await office.packages()], [422, 4, []]);
  const { body } = await sendFile(priced, { supplierName, skipUnmatched: 'true' });
  assert.deepEqual([body.imported, body.skipped.length], [2, 1]);
});

test('a file of refs and rates is totalled at the bill’s quantities, and a stray minus is refused', async () => {
  const { sendFile } = await setUp();
  const { status, body } = await sendFile(['Ref,Ash,Birch', 'A,9,8', 'B,-140,150']);
  assert.deepEqual([status, body.row, body.column], [422, 3, 'Ash']);
  assert.equal((await sendFile(['Ref,Ash,Birch', 'A,9,1', 'B,140,150'])).body.total, '6100.00');
});

test('a tabulation keeps its adjustments and own amounts, flags a slip, and sets an alternate apart', async () => {
  const { office, sendFile, approver } = await setUp(null);
  const tabulation = [
    'Ref,Description,Unit,Qty,Ash rate,Ash amount,Birch rate,Birch amount',
    'A,Joint seals,m,81300,Not given,618774.53,7.70,626010.00',
    'B,Concrete,m3,50,140.00,7000.00,14.60,7300.00',
    ',Sub-total,,,,625774.53,,633310.00',
    ',Preliminaries,,,,9000.00,,400.00',
    ',Tender total,,,,634774.53,,633710.00',
    ',Alternate 1,,,,,,',
    'C,Footway,m2,200,30,6000,40,8000',
  ];
  const totals = ({ quotations }: Package) =>
    quotations.map(({ supplierName, total }) => `${supplierName} ${total}`);
  await sendFile(tabulation);
  await sendFile(tabulation);
  const [held] = await office.packages();
  assert.deepEqual(totals(held), ['Birch 633710.00', 'Ash 634774.53']);
  assert.deepEqual(
    [held.quotations[0].lines[1].expectedAmount, held.alternateLines.length],
    ['730.00', 1],
  );

  const choice = { name: 'Alternate 1', isTaken: true, baseVersion: 2 };
  const taken = await approver.post(`/packages/${held.id}/alternate-choices`, choice);
  assert.deepEqual(totals(taken), ['Ash 640774.53', 'Birch 641710.00']);
  assert.equal((await office.quote('Cedar', { B: '150', C: '35' }, 'Paving')).total, '14500.00');
});

test('a file’s rate in another unit does not price the bill’s row', async () => {
  const { sendFile } = await setUp();
  const priced = [
    'Ref,Description,Quantity,Unit,Rate',
    'A,Excavate trenches,100,m³,9',
    'B,Lintels,12,nr,28',
  ];
  const { body } = await sendFile(priced, { supplierName: 'Ash', dryRun: 'true' });
  assert.deepEqual([body.total, body.skipped.map(({ amount }) => amount)], ['900.00', ['336.00']]);
  assert.equal((await sendFile(priced, { supplierName: 'Ash' })).status, 422);
});

test('an import stops if it would now replace a quotation that its preview did not', async () => {
  const { office, sendFile } = await setUp();
  const rates = ['Ref,Ash,Birch', 'A,9,8'];
  const { confirm } = (await sendFile(rates, { dryRun: 'true' })).body;
  await office.quote('Ash', { A: '7' }, 'Paving');
  const { status, body } = await sendFile(rates, { confirm });
  assert.equal(status, 409);
  assert.equal((await sendFile(rates, { confirm: body.current.confirm })).status, 200);
});

test('a file cannot bring a quotation of more than 20,000 lines', async () => {
  const { office, sendFile } = await setUp(null);
  const priced = ['Ref,Description,Quantity,Unit,Rate,Amount', ...longBill(20_001)];
  const { status, body } = await sendFile(priced, { supplierName: 'Ash' });
  assert.equal(status, 422);
  assert.match(body.message, /at most 20000/);
  assert.deepEqual(await office.rows(), []);
});
