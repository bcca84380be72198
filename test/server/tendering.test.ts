import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { extractText } from 'unpdf';
import { fileForm } from '../../dev/apiClient';
import { edited } from '../support/estimates';
import { officeBrowser } from '../support/officeBrowser';
import { accepting, BILL, buyingOffice } from '../support/procurement';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const textOf = async (pdf: Buffer) =>
  (await extractText(new Uint8Array(pdf), { mergePages: true })).text.replace(/\s+/g, ' ');

async function setUp() {
  const team = await server.newProject();
  const office = buyingOffice(team);
  return {
    ...team,
    ...office,
    totals: async () => (await team.admin.get(`${office.path}/budget`)).totals,
    async refusal(path: string, method = 'POST', content?: object) {
      const { status, body } = await team.admin.send(method, path, content);
      assert.equal(status, 422);
      return JSON.stringify(body);
    },
  };
}

async function withEstimate() {
  const site = await setUp();
  const [ground, walls] = [randomUUID(), randomUUID()];
  const lines = [
    { description: 'Excavate trenches', quantity: '8.4', unit: 'm³', ownRate: '10.92' },
    { description: 'Concrete', quantity: '6.3', unit: 'm³', ownRate: '160', wastePercent: '5' },
    { description: 'Set out', kind: 'lump', quantity: '1', unit: 'sum', ownRate: '333' },
    {
      description: 'Divert drains',
      kind: 'provisional',
      quantity: '1',
      unit: 'sum',
      ownRate: '750',
    },
    { description: 'Brickwork', quantity: '30', unit: 'm²', ownRate: '97', sectionId: walls },
  ];
  const estimate = await site.editor.post('/estimates', {
    ...{ id: randomUUID(), projectId: site.project.id, name: 'Extension', baseVersion: 0 },
    sections: [
      { id: ground, name: 'Groundworks', costCode: 'G10' },
      { id: walls, name: 'Walls', costCode: 'W20' },
    ],
    lines: lines.map((line) => ({ id: randomUUID(), sectionId: ground, ...line })),
    markups: [{ label: 'Profit', kind: 'markup', percent: '20' }],
  });
  return { ...site, estimate, ground };
}

/** Types rates into an enquiry's empty cells, as its supplier would. */
function fillIn(enquiry: Buffer, rates: number[]) {
  const parts = unzipSync(enquiry);
  const sheet = strFromU8(parts['xl/worksheets/sheet1.xml']).replace(
    /<c (r="E\d+" s="\d+")\/>/g,
    (_, cell) => `<c ${cell}><v>${rates.shift()}</v></c>`,
  );
  assert.deepEqual(rates, []);
  return zipSync({ ...parts, 'xl/worksheets/sheet1.xml': strToU8(sheet) });
}

test('a section goes from estimate to enquiry, award and order, and no supplier sees another’s rates or ours', async () => {
  const { approver, path, estimate, ground, rows } = await withEstimate();
  const request = { estimateId: estimate.id, sectionIds: [ground] };
  const bill = await approver.post(`${path}/bill-from-estimate`, request);
  assert.deepEqual(
    [bill.name, bill.total, bill.provisionalTotal],
    ['Groundworks', '1483.13', '750.00'],
  );
  assert.deepEqual(
    (await rows()).map(({ ref, quantity, rate, amount, flag }) => [
      ref,
      quantity,
      rate,
      amount,
      flag,
    ]),
    [
      ['1.01', '8.4', '10.92', '91.73', null],
      ['1.02', '6.3', '168', '1058.40', null],
      ['1.03', '1', '333', '333.00', null],
    ],
  );

  const enquiry = `/bills/${bill.billId}/enquiry`;
  const printed = await textOf(
    await approver.get(`${enquiry}.pdf?returnBy=2027-03-31&notes=No+parking`),
  );
  assert.match(printed, /31 Mar 2027.*No parking.*1\.02 Concrete 6\.3 m³/);
  const workbook = await approver.get(`${enquiry}.xlsx`);
  const cells = Object.values(unzipSync(workbook)).map((part) => strFromU8(part));
  assert.doesNotMatch([printed, ...cells].join(' '), /[ >](10\.92|168|333)\b/);

  const fields = { packageName: 'Groundworks', supplierName: 'Ash' };
  const priced = fileForm('back.xlsx', fillIn(workbook, [12, 150, 200]), fields);
  const { packageId } = await approver.post(`${path}/quotation-imports`, priced);
  const rival = [{ boqRef: '1.02', rate: '177.77' }];
  await approver.post(`${path}/quotations`, { ...fields, supplierName: 'Birch', lines: rival });
  const { costCode, quotations, version } = await approver.get(`/packages/${packageId}`);
  assert.deepEqual([costCode, quotations[0].total], ['G10', '1245.80']);

  const ash = `/quotations/${quotations[0].id}`;
  await approver.post(`${ash}/decision`, accepting(version));
  const order = await approver.post(`${ash}/purchase-order`, {
    costCode,
    description: 'Start in May',
  });
  const vary = (description: string) =>
    approver.post(`/purchase-orders/${order.id}/variations`, { description, amount: '100' });
  await approver.post(`/variations/${(await vary('Deeper')).id}/decision`, accepting(1));
  await vary('Undecided');
  const text = await textOf(await approver.get(`/purchase-orders/${order.id}/order.pdf`));
  assert.match(
    text,
    /Start in May.*150\.00 945\.00.*lines 1,245\.80 Variation 1: Deeper 100\.00 Total before tax \(GBP\) 1,345\.80/,
  );
  assert.doesNotMatch(text, /Birch|177\.77|168\.00|Undecided/);
});

test('a row of the tender that nobody prices is a gap, at the estimate’s amount', async () => {
  const { approver, editor, path, estimate, ground, quote, packages, totals } =
    await withEstimate();
  const request = { estimateId: estimate.id, sectionIds: [ground] };
  await approver.post(`${path}/bill-from-estimate`, request);
  await quote('Ash', { '1.01': '10', '1.03': '300' }, 'groundworks');
  assert.equal((await packages())[0].recommendedQuotationId, null);
  assert.equal((await totals()).tendered, '1442.40');

  const pump = {
    id: randomUUID(),
    sectionId: ground,
    description: 'Pump',
    kind: 'lump',
    ownRate: '90',
  };
  await editor.post('/estimates', edited(estimate, { lines: [...estimate.lines, pump] }));
  await approver.post(`${path}/bill-from-estimate`, request);
  const [{ lineCount, version }] = await packages();
  assert.deepEqual([lineCount, version, (await totals()).tendered], [4, 2, '1532.40']);
});

test('the office makes a bill of the version shown, and shows a new issue before it replaces one', async () => {
  const { approver, editor, path, estimate, ground, rows } = await withEstimate();
  const browser = officeBrowser(server);
  await browser.signIn(approver.user.email);
  const open = () => browser.open(`/office${path}/estimates/${estimate.id}/tender`);
  const ticked = { [`section.${ground}`]: 'on' };

  const form = await open();
  const lines = estimate.lines.with(0, { ...estimate.lines[0], quantity: '20' });
  await editor.post('/estimates', edited(estimate, { lines }));
  assert.match((await form.press('Make the bill')).text, /Choose at least one section/);
  assert.match((await form.press('Make the bill', ticked)).text, /3 rows, £1,483\.13/);

  const asked = await (await open()).press('Make the bill', ticked);
  assert.match(asked.text, /This replaces Groundworks: 0 rows added, 1 changed/);
  assert.equal(asked.field('Name of the bill (optional)').value, '');
  assert.equal((await rows())[0].quantity, '8.4');
  await asked.press('Replace the bill', ticked);
  assert.equal((await rows())[0].quantity, '20');
});

test('a package comes back with what left with it, and each quotation on the bill as it is now', async () => {
  const { admin, importBill, quote, totals, refusal } = await setUp();
  await importBill();
  const ash = await quote('Ash', { A: '9', B: '100' });
  const birch = await quote('Birch', { A: '11', B: '100' });
  const pack = `/packages/${ash.packageId}`;
  const suppliersAfter = async (path: string) =>
    (await admin.post(path)).quotations.map(
      ({ supplierName, total }: typeof ash) => `${supplierName} ${total}`,
    );

  await admin.post(`/quotations/${ash.id}/withdraw`);
  await admin.post(`${pack}/withdraw`);
  await importBill(BILL.with(1, 'B,Concrete in foundations,96,t,60.00,5760.00'));
  const namesake = await quote('Cedar', { A: '1' });
  assert.match(await refusal(`${pack}/restore`), /Another package is now named Substructure/);
  await admin.post(`/quotations/${namesake.id}/withdraw`);

  assert.deepEqual(await suppliersAfter(`${pack}/restore`), ['Birch 1100.00']);
  await admin.patch(`/quotations/${birch.id}`, { supplierName: 'ASH' });
  assert.match(await refusal(`/quotations/${ash.id}/restore`), /ASH has quoted again/);
  await admin.patch(`/quotations/${birch.id}`, { supplierName: 'Beech' });
  assert.deepEqual(await suppliersAfter(`/quotations/${ash.id}/restore`), [
    'Ash 900.00',
    'Beech 1100.00',
  ]);
  assert.equal((await totals()).tendered, '6660.00');
  assert.match(
    await refusal(`/quotations/${birch.id}`, 'PATCH', { supplierName: 'ash' }),
    /already has/,
  );

  await admin.patch(pack, { name: 'Footings' });
  assert.deepEqual(await suppliersAfter(`/packages/${namesake.packageId}/restore`), [
    'Cedar 100.00',
  ]);
});

test('a bill comes back as its last issue, beside a bill that has taken a ref', async () => {
  const { admin, importBill, quote, rows, refusal } = await setUp();
  await importBill();
  const [{ billId }] = await importBill(BILL.slice(0, 2));
  const pack = `/packages/${(await quote('Ash', { A: '9' })).packageId}`;
  await admin.post(`${pack}/withdraw`);
  await admin.post(`/bills/${billId}/withdraw`);
  assert.match(await refusal(`${pack}/restore`), /bill\.csv, which is withdrawn/);

  const [other] = await importBill(['A,Fencing,2,m,5,10']);
  assert.match(await refusal(`/bills/${billId}/restore`), /Another bill is now named/);
  await admin.patch(`/bills/${other.billId}`, { name: 'Fencing' });
  assert.equal((await admin.post(`/bills/${billId}/restore`)).withdrawal, null);
  assert.deepEqual(
    (await rows()).map(({ ref, amount }) => `${ref} ${amount}`),
    ['A (2) 1000.00', 'B 6000.00', 'A 10.00'],
  );
  assert.equal((await admin.post(`${pack}/restore`)).quotations[0].total, '900.00');
});

test('an order and an expense come back, but never so that an award is ordered twice', async () => {
  const { admin, path, importBill, quote, totals, refusal } = await setUp();
  await importBill();
  const { id, packageId } = await quote('Ash', { A: '9' });
  await admin.post(`/quotations/${id}/decision`, accepting(1));
  const issue = () => admin.post(`/quotations/${id}/purchase-order`, { costCode: 'G' });
  const { id: purchaseOrderId } = await issue();
  const first = `/purchase-orders/${purchaseOrderId}`;
  const invoice = { costCode: 'G', description: 'Invoice', amount: '400', purchaseOrderId };
  const expense = `/expenses/${(await admin.post(`${path}/expenses`, invoice)).id}`;
  await admin.post(`${expense}/void`);
  await admin.post(`${first}/void`);
  assert.match(await refusal(`${expense}/restore`), /order 1 is void/);

  const second = `/purchase-orders/${(await issue()).id}`;
  assert.match(await refusal(`${first}/reopen`), /is on purchase order 2/);
  await admin.post(`${second}/void`);
  assert.equal((await admin.post(`${first}/reopen`)).ending, null);
  await admin.post(`${expense}/restore`);
  const { commitments, actuals, expected } = await totals();
  assert.deepEqual([commitments, actuals, expected], ['900.00', '400.00', '900.00']);
  assert.match(await refusal(`/packages/${packageId}/reopen`), /is on purchase order 1/);

  await admin.post(`${first}/close`);
  await admin.post(`/packages/${packageId}/reopen`);
  assert.match(await refusal(`${first}/reopen`), /no longer stands/);
});
