import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { StagedFile } from '@quoin/server/office/models';
import { runUpkeep } from '@quoin/server/upkeep';
import { officeBrowser } from '../support/officeBrowser';
import { BILL, BILL_HEADER, buyingOffice } from '../support/procurement';
import { ADMIN_EMAIL, startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const browser = officeBrowser(server);
await browser.signIn(ADMIN_EMAIL);

async function newOffice() {
  const team = await server.newProject();
  const api = buyingOffice(team);
  async function preview(kind: 'bills' | 'quotations', lines: string[]) {
    const form = await browser.open(`/office${api.path}/${kind}/import`);
    const file = new File([lines.join('\n')], 'Préstamo.csv');
    return form.press('Preview', { ...(kind === 'quotations' && { Package: 'Ground' }), file });
  }
  return { ...team, ...api, preview };
}

test('a preview stores nothing, and confirming it twice stores it once', async () => {
  const { preview, rows, admin, path } = await newOffice();
  const page = await preview('bills', [BILL_HEADER, ...BILL, ',Total,,,,7200.00']);
  assert.match(
    page.text,
    /£7,200\.00.*It adds up.*Row 5 · A total or subtotal, not an item\..*Excavate trenches/,
  );
  assert.deepEqual(await rows(), []);

  await Promise.all([page.press('Import 3 rows'), page.press('Import 3 rows')]);
  assert.match((await page.press('Import 3 rows')).text, /Préstamo\.csv 3 3 £7,200\.00/);
  assert.equal((await admin.get(`${path}/boq-summary`)).edition, 1);
});

test('the importer’s questions are answered from lists, and each answer is kept', async () => {
  const { preview, rows } = await newOffice();
  const first = await preview('bills', [
    'Ref;Description;Quantity;Unit;Rate 2025;Rate 2026',
    'A;Excavate trenches;2;m3;1,100;1,250',
  ]);
  assert.match(first.text, /Which column holds the rate\?/);
  const second = await first.press('Continue', { 'column.rate': 'Rate 2026' });
  assert.match(second.text, /A point: 1,\d+ is 1\d{3}/);
  await (await second.press('Continue', { decimal: '.' })).press('Import 1 row');
  assert.equal((await rows())[0].rate, '1250');
});

test('a choice changed since the preview is shown before it is imported', async () => {
  const { preview, rows } = await newOffice();
  const page = await preview('bills', [
    'Ref,Description,Quantity,Unit,Rate,Old',
    'A,Dig,2,m3,10,7',
  ]);
  const again = await page.press('Import 1 row', { 'Rate column': 'Old' });
  assert.match(again.text, /Nothing is stored yet.*£14\.00/);
  assert.deepEqual(await rows(), []);
  await again.press('Import 1 row');
  assert.equal((await rows())[0].rate, '7');
});

test('a refused file shows its cause beside its row, and can be read by another column', async () => {
  const { preview } = await newOffice();
  const { root, press } = await preview('bills', [
    'Ref,Description,Quantity,Unit,Rate,Old',
    'A,Dig,2,m3,10,7',
    'B,Lintels,4,nr,#REF!,20',
  ]);
  assert.match(root.querySelector('.banner.danger').text, /row 3, column "Rate"/);
  assert.match(root.querySelector('tr.danger').text, /Lintels.*#REF!/s);
  assert.match((await press('Continue', { 'Rate column': 'Column F' })).text, /Counted £94\.00/);
});

test('a file that is no spreadsheet, or none at all, is refused with the name kept', async () => {
  const { preview } = await newOffice();
  const refused = await preview('quotations', ['%PDF-1.7']);
  assert.match(refused.text, /This is a PDF/);
  const empty = await (await refused.follow('Another file')).press('Preview');
  assert.equal(empty.field('File').problem, 'Choose a file to upload.');
  assert.equal(empty.field('Package').value, 'Ground');
});

test('the user ticks and names the suppliers of a tabulation, which becomes the bill', async () => {
  const { preview, packages, rows } = await newOffice();
  const page = await preview('quotations', [
    "Ref,Description,Quantity,Unit,Engineer's Estimate,Ash Ltd,Birch Ltd,Cedar Ltd",
    'A,Excavate trenches,100,m3,10,9,11,12',
    'B,Concrete in foundations,40,m3,150,140,155,160',
  ]);
  const ticks = page.root.querySelectorAll('[name^="supplier."]');
  assert.deepEqual(
    ticks.map((tick) => tick.hasAttribute('checked')),
    [false, true, true, true],
  );
  const none = Object.fromEntries(ticks.map((tick) => [tick.getAttribute('name'), undefined]));
  const refused = await page.press('Update the preview', { ...none, 'named.1': 'Ash & Sons' });
  assert.match(refused.text, /Tick at least one supplier/);

  const changes = {
    'supplier.1': ticks[1].attributes.value,
    'supplier.2': ticks[2].attributes.value,
  };
  await (await refused.press('Update the preview', changes)).press('Import 2 quotations');
  const [{ quotations }] = await packages();
  assert.deepEqual(
    quotations.map(({ supplierName, total }) => `${supplierName} ${total}`),
    ['Ash & Sons 6500.00', 'Birch Ltd 7300.00'],
  );
  assert.equal((await rows()).length, 2);
});

test('a priced bill names its supplier, and shows what differs or is not in the bill', async () => {
  const { preview, importBill, packages } = await newOffice();
  await importBill();
  const lines = [BILL[0], BILL[1], 'C,Damp-proof course,55,m,4,220', 'Z,Site cabin,1,nr,90,90'];
  const asked = await preview('quotations', [BILL_HEADER, ...lines]);
  const page = await asked.press('Continue', { 'Whose quotation is this?': 'Ash' });
  assert.match(page.text, /the bill lacks.*Site cabin.*differ from the bill.*C quantity 55 50/);

  const refused = await page.press('Import 1 quotation');
  assert.deepEqual([refused.status, await packages()], [422, []]);
  await refused.press('Import 1 quotation', { skipUnmatched: 'true' });
  assert.equal((await packages())[0].quotations[0].total, '7200.00');
});

test('an upload is kept for its sender alone, and is swept once it has lapsed', async () => {
  const { preview, approver } = await newOffice();
  const { url } = await preview('bills', [BILL_HEADER, ...BILL]);
  const colleague = await officeBrowser(server).signIn(approver.tokens.user.email, url.pathname);
  assert.equal(colleague.status, 404);

  await runUpkeep(server.services);
  assert.match((await browser.open(url)).text, /Import 3 rows/);
  await StagedFile.update({ expiresAt: new Date(0) }, { where: {} });
  await runUpkeep(server.services);
  assert.match((await browser.open(url)).text, /no longer kept/);
  assert.deepEqual(await readdir(join(server.services.settings.mediaDir, 'imports')), []);
});

test('a file that does not add up is stored only once rows are ticked, or its difference accepted', async () => {
  const { preview, rows, sendBill } = await newOffice();
  const lines = [...BILL, ',Crane,,,,500', 'X,Option: canopy,1,nr,90,90', ',Total,,,,7200.00'];
  const { status, body } = await sendBill(lines);
  assert.deepEqual([status, body.code, body.difference], [422, 'total_differs', '-500.00']);

  const page = await preview('bills', [BILL_HEADER, ...lines]);
  assert.match(page.text, /own total £7,200\.00.*Counted £7,700\.00.*Row 5, “Crane”, is for just/);
  const unaccepted = await page.press('Import 4 rows');
  assert.match(unaccepted.text, /or accept the difference/);
  assert.deepEqual(await rows(), []);

  const mended = await unaccepted.press('Apply the ticks', { 'leave.5': 'true' });
  assert.match(mended.text, /It adds up.*Crane Row 5 · You chose to leave it out\. £500\.00/);
  const more = await mended.press('Apply the ticks', { 'count.5': 'true', 'count.6': 'true' });
  await more.press('Import 5 rows', { acceptDifference: '-590.00' });
  assert.equal((await rows()).length, 5);
});

test('rows with error cells can be left out from the refusal', async () => {
  const { preview } = await newOffice();
  const refused = await preview('bills', [BILL_HEADER, ...BILL, 'D,Lintels,4,nr,#REF!,']);
  const offered = refused.root.querySelector('[name=rows]').getAttribute('value');
  const page = await refused.press('Continue', { rows: offered });
  assert.match(page.text, /Lintels Row 5 · You chose to leave it out.*Import 3 rows/);
});

test('numbered preliminaries that the bill lacks are an adjustment, not a stray row', async () => {
  const { preview, importBill } = await newOffice();
  await importBill(['A,Excavate trenches,100,m3,12,1200']);
  const page = await preview('quotations', [
    'Ref,Description,Quantity,Unit,Ash,Birch',
    'A,Excavate trenches,100,m3,10,11',
    'B,Preliminaries,1,item,300,50',
  ]);
  assert.match(page.text, /Ash Preliminaries: £300\.00.*Lowest total £1,150\.00/);
  assert.doesNotMatch(page.text, /that the bill lacks/);
});
