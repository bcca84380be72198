import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readSheet } from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { fileForm } from '../../dev/apiClient';
import { accepting, BILL, buyingOffice } from '../support/procurement';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const team = await server.newProject();
const { approver, viewer } = team;
const office = buyingOffice(team);
await office.importBill();
const ash = await office.quote('=Ash', { A: '9' });
const birch = await approver.post(`${office.path}/quotations`, {
  packageName: 'Substructure',
  supplierName: 'Birch',
  lines: [
    { boqRef: 'A', rate: '10' },
    { boqRef: 'B', rate: '140' },
  ],
  adjustments: [{ label: 'Discount', amount: '-100' }],
});
const attach = (name: string, content: string) =>
  approver.send('PUT', `/quotations/${birch.id}/document`, fileForm(name, content));
await attach('draft.pdf', '%PDF-1.7 draft');
await attach('Offer 12.PDF', '%PDF-1.7 final');
await approver.post(`/quotations/${ash.id}/settlements`, {
  lineId: (await office.rows())[1].id,
  isSettled: true,
  allowance: '5000',
  note: 'By our own gang',
  baseVersion: 2,
});
const decision = { ...accepting(3), reason: 'Ash cannot start until May' };
const { award } = await approver.post(`/quotations/${birch.id}/decision`, decision);
const replacing = await attach('later.pdf', '%PDF-1.7 later');

await approver.post(`/packages/${ash.packageId}/reopen`);
await office.importBill(BILL.with(0, 'A,Excavate trenches,700,m3,10.00,7000.00'));
await office.quote('Birch', { A: '77' });

test('an award’s PDF gives what was decided, whatever has happened since', async () => {
  const bytes = await viewer.get(`/awards/${award.id}/report.pdf`);
  const text = (await extractText(new Uint8Array(bytes))).text.join(' ').replace(/\s+/g, ' ');
  for (const part of [
    'Awarded to Birch Sum GBP 6,500.00 Decided by Amara Okafor',
    'Reason Ash cannot start until May',
    '=Ash Recommended 900.00 5,000.00 5,900.00',
    'By our own gang (Amara Okafor',
    'Priced lines 6,600.00 Discount -100.00 Quoted 6,500.00',
    'This award has been reopened',
  ]) {
    assert.ok(text.includes(part), `"${part}" is not in: ${text}`);
  }
});

test('its workbook holds the same comparison, with figures as numbers and names as text', async () => {
  const rows = await readSheet(await viewer.get(`/awards/${award.id}/report.xlsx`), 'Comparison');
  assert.deepEqual(
    rows.map((row) => [row[1], ...row.slice(4)].filter((cell) => cell !== null)),
    [
      ['=Ash', 'Birch'],
      ['Description', 'Rate', 'Amount', 'Rate', 'Amount'],
      ['Excavate trenches', 9, 900, 10, 1000],
      ['Concrete in foundations', 'Not priced', 140, 5600],
      ['Priced lines', 900, 6600],
      ['Adjustments', 0, -100],
      ['Quoted', 900, 6500],
      ['Allowances', 5000, 0],
      ['Levelled', 5900, 6500],
    ],
  );
});

test('a supplier’s document comes back as sent, and is not replaced under an award', async () => {
  assert.equal(replacing.status, 422);
  assert.match((await attach('page.pdf', '<html>')).body.fields.file, /must be a PDF/);
  const { headers, body } = await viewer.send('GET', `/quotations/${birch.id}/document`);
  assert.equal(headers.get('Content-Disposition'), 'attachment; filename="Offer 12.PDF"');
  assert.equal(String(body), '%PDF-1.7 final');
});
