import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { BOOK, startEstimating } from '../support/estimates';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const FORMULA = '=SUM(A1:A9) <b> & "kerb"';
const { create, line, viewer } = await startEstimating(await server.newProject({ code: 'CS-1' }), [
  ...BOOK,
  ['K1', FORMULA, 'm', '0.1255', 'Roads', '2026-05-11'],
]);

const estimate = await create(
  [line('F10', '2.25', '1.5 × 1.5'), line('0010', '1200'), line('K1', '10', '@north')],
  { name: 'Wall: east/west', markups: [{ label: '+Overheads', percent: '8.875' }] },
);

async function pdfPages(id: string) {
  const bytes = await viewer.get(`/estimates/${id}/export.pdf`);
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

const sheetOf = async (id: string) => readSheet(await viewer.get(`/estimates/${id}/export.xlsx`));

test('the workbook holds figures as numbers, and any text as text', async () => {
  const rows = await sheetOf(estimate.id);
  const day = new Date('2026-05-11');
  assert.deepEqual(rows.slice(4, 7), [
    ['F10', 'Facing brick wall, half brick thick', 2.25, 'm2', 64.22, 144.5, day, '1.5 × 1.5'],
    ['0010', 'Wall tie, stainless steel', 1200, 'nr', 1, 1200, day, null],
    ['K1', FORMULA, 10, 'm', 0.1255, 1.26, day, '@north'],
  ]);
  assert.deepEqual(
    rows.slice(-3).map((row) => row.filter((cell) => cell !== null)),
    [
      ['Subtotal', 1345.76],
      ['+Overheads', 0.08875, 119.44],
      ['Total', 1465.2],
    ],
  );
});

test('the workbook prints one page wide, and a row is as tall as its longest text', async () => {
  const note = 'Measured between gridlines A and F, less the openings to the plant room';
  const { id } = await create([line('F10', '1'), line('F10', '2', note)]);
  const parts = unzipSync(await viewer.get(`/estimates/${id}/export.xlsx`));
  const sheet = strFromU8(parts['xl/worksheets/sheet1.xml']);

  assert.match(sheet, /<pageSetUpPr fitToPage="1"\/>.*<pageSetup [^>]*fitToHeight="0"/);
  assert.match(strFromU8(parts['xl/workbook.xml']), /Print_Titles[^>]*>'Estimate'!\$4:\$4</);
  assert.match(sheet, /<row r="5">.*<row r="6" ht="39"/);
});

test('a figure too long for a spreadsheet keeps its digits as text', async () => {
  const { id, total } = await create([line('F10', '999999999999.999')]);
  assert.equal(total, '64219999999999.94');
  assert.equal((await sheetOf(id)).at(-1)![5], total);
  assert.match((await pdfPages(id))[0], /999,999,999,999\.999 m2 64\.22/);
});

test('the PDF gives each line, the mark-ups and the total, under a safe file name', async () => {
  const [page] = await pdfPages(estimate.id);
  for (const expected of [
    'F10 · 1.5 × 1.5 2.25 m2 64.22 11 May 2026 144.50',
    FORMULA,
    '+Overheads (8.875%) 119.44',
    'Total (GBP) 1,465.20',
  ]) {
    assert.ok(page.includes(expected), expected);
  }
  const { headers } = await viewer.send('GET', `/estimates/${estimate.id}/export.pdf`);
  assert.match(headers.get('Content-Disposition')!, /"CS-1 v1 Wall east west\.pdf"/);
});

test('a long estimate loses no line between pages, and each page has the headings', async () => {
  const notes = Array.from({ length: 90 }, (_, n) => `Plot ${n}.`);
  const pages = await pdfPages((await create(notes.map((note) => line('E10', '1', note)))).id);
  assert.ok(pages.length > 2);
  assert.deepEqual(pages.join(' ').match(/Plot \d+\./g), notes);
  for (const page of pages) assert.match(page, /Quantity Unit Rate \(GBP\)/);
});

test('a rate dated 11 May reads 11 May wherever the server is', async () => {
  for (const zone of ['Asia/Shanghai', 'America/Los_Angeles']) {
    process.env.TZ = zone;
    const { id } = await create([line('F10')]);
    assert.equal((await viewer.get(`/estimates/${id}`)).lines[0].rateDate, '2026-05-11');
    assert.match((await pdfPages(id))[0], /11 May 2026/);
    assert.deepEqual((await sheetOf(id))[4][6], new Date('2026-05-11'));
  }
});
