import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { officeBrowser } from '../support/officeBrowser';
import { accepting, BILL, BILL_HEADER, buyingOffice } from '../support/procurement';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const REMEASURED = BILL.with(0, 'A,Excavate trenches,200,m3,10.00,2000.00');

async function setUp() {
  const team = await server.newProject();
  const office = buyingOffice(team);
  const browser = officeBrowser(server);
  await browser.signIn(team.approver.user.email);
  const open = (path: string) => browser.open(`/office/projects/${team.project.id}/${path}`);
  const pack = async () => (await office.packages())[0];
  return {
    ...team,
    office,
    open,
    pack,
    rows: await office.importBill(),
    preview: async (bill: string[], name = 'bill.csv') =>
      (await open('bills/import')).press('Preview', {
        file: new File([[BILL_HEADER, ...bill].join('\n')], name),
      }),
    accept: async ({ id }: { id: string }) =>
      team.admin.post(`/quotations/${id}/decision`, accepting((await pack()).version)),
  };
}

test('Replace gives a fresh preview if a colleague has decided a row meanwhile', async () => {
  const { preview, admin, rows, office, open } = await setUp();
  const seen = await preview(REMEASURED);
  assert.match(seen.text, /0 decisions will be undone/);
  await admin.post(`/boq-rows/${rows[0].id}/decision`, accepting(1));

  const fresh = await seen.press('Replace the bill');
  assert.match(fresh.text, /nothing was imported.+1 decision will be undone/);
  assert.equal((await office.rows())[0].status, 'accepted');
  await fresh.press('Replace the bill');
  assert.match((await open('corrections')).text, /Row A, accepted by .+ cleared/);
});

test('a bill under a new name offers to replace the old one, and asks about reworded rows', async () => {
  const { preview, office, pack } = await setUp();
  await office.quote('Ash', { A: '9', B: '140', C: '4' });
  const reworded = ['A,Dig trenches,100,m3,10.00,1000.00', 'B,Hardcore,40,m3,30.00,1200.00'];
  const extra = ['D,Fencing,5,m,2.00,10.00', 'E,Gates,1,nr,2.00,2.00'];
  await office.importBill([...BILL, ...extra]);

  const beside = await preview([...reworded, BILL[2], ...extra], 'Rev B.csv');
  const asking = await beside.press('Replace bill.csv instead');
  const answered = await asking.press('Update the preview', { 'keepRates.0': 'A' });
  await answered.press('Replace the bill');
  const [{ total, missingRefs }] = (await pack()).quotations;
  assert.deepEqual([(await office.rows()).length, total, missingRefs], [5, '1100.00', ['B']]);
});

test('an award that is made again after its order was closed can be ordered again', async () => {
  const { office, accept, admin, open } = await setUp();
  const ash = await office.quote('Ash', { A: '9' });
  const comparison = () => open(`quotations/packages/${ash.packageId}`);
  await accept(ash);
  const stale = await comparison();
  const { id } = await admin.post(`/quotations/${ash.id}/purchase-order`, { costCode: '1' });
  await admin.post(`/purchase-orders/${id}/close`);
  await admin.post(`/packages/${ash.packageId}/reopen`);
  await office.importBill(REMEASURED);
  await accept(ash);

  assert.match((await comparison()).text, /Order £1,800.00 from Ash.+Issue order/);
  const stopped = await stale.press('Issue order', { 'Cost code': '1' });
  assert.match(stopped.text, /nothing was ordered/);
  assert.match((await stopped.press('Issue order')).text, /Order 2 is issued to Ash: £1,800.00/);
});

test('a typed quotation takes sums as written, and a revision loses none of its parts', async () => {
  const { open, pack } = await setUp();
  const saved = await (
    await open('quotations/type')
  ).press('Save quotation', {
    Package: 'Footings',
    Supplier: 'Ash',
    'Rate for A': 'Included',
    'Rate for B': '£139',
    'Amount for B': '5,560.10',
    'Rate for C': 'excl',
    'Adjustment 2': 'Preliminaries',
    'Sum 2 (GBP)': '12,500.00',
    validUntil: '2099-01-31',
    qualifications: 'No pumping.\r\nNo night work.',
  });
  const [first] = (await pack()).quotations;
  assert.deepEqual([first.total, first.excludedRefs], ['18060.10', ['C']]);
  assert.match(saved.text, /Preliminaries: £12,500.00/);

  await (await saved.follow('Revise Ash')).press('Save quotation');
  assert.deepEqual({ ...(await pack()).quotations[0], receivedAt: first.receivedAt }, first);
});

test('Enter saves a typed quotation, unless a new search has been typed', async () => {
  const { open, office } = await setUp();
  const form = await open('quotations/type');
  const enter = form.root.querySelector('main form button').text;
  const found = await form.press(enter, { Package: 'Footings', Supplier: 'Ash', q: 'concrete' });
  assert.doesNotMatch(found.text, /Excavate/);
  await found.press(enter, { 'Rate for B': '140' });
  assert.equal((await office.packages()).length, 1);
});

test('a gap is settled from the comparison, and not over a price that came meanwhile', async () => {
  const { office, open, pack } = await setUp();
  const { packageId } = await office.quote('Ash', { A: '9' });
  await office.quote('Birch', { A: '10', B: '150' });
  const gaps = await open(`quotations/packages/${packageId}?view=gaps`);
  assert.match(gaps.text, /Recommended: Birch.+1 line not priced \(B\), worth £6,000.00/);
  assert.doesNotMatch(gaps.text, /Excavate/);

  const form = await gaps.follow('Settle line B from Ash');
  await office.quote('Birch', { A: '10', B: '145' });
  const again = await form.press('Settle line', { allowance: '£5,000.00', Note: 'Our own gang' });
  assert.match(again.text, /Birch revised its quotation/);
  assert.match((await again.press('Settle line')).text, /Recommended: Ash/);
  assert.equal((await pack()).quotations[0].levelledTotal, '5900.00');
});
