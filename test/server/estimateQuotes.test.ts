import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { extensionEstimate } from '../../dev/sample/extensionEstimate';
import { edited } from '../support/estimates';
import { officeBrowser } from '../support/officeBrowser';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
after(() => server.close());

const { admin, approver, editor, viewer, project } = await server.newProject();
await admin.put('/firm', { name: 'Ash & Co', address: '1 Wharf Road\nLeeds' });
const estimate = await editor.post('/estimates', extensionEstimate(project.id));
const path = `/estimates/${estimate.id}`;
await editor.patch(path, { status: 'won' });
await editor.post('/estimates', edited(estimate, { lines: estimate.lines.slice(0, 1) }));

const SECRETS = /Overheads|Profit|waste|Bricklayer|Reclaimed|\b68\.5|\b94\.2|\b4,?200\b/i;

async function pdfText(file: string) {
  const bytes = new Uint8Array(await viewer.get(`${path}/${file}`));
  return (await extractText(bytes, { mergePages: true })).text.replace(/\s+/g, ' ');
}

const xmlOf = (workbook: Buffer) =>
  Object.values(unzipSync(workbook))
    .map((part) => strFromU8(part))
    .join('\n');

test('the client’s files give the firm, the terms and the quote’s total, and nothing of the cost', async () => {
  const quote = await viewer.get(`${path}/quote?version=1`);
  const workbook = await viewer.get(`${path}/quote.xlsx?version=1`);
  const text = await pdfText('quote.pdf?version=1');
  for (const content of [text, xmlOf(workbook)]) {
    for (const words of [
      '1 Wharf Road',
      'Okafor',
      'Q-2701',
      'Kitchen units',
      'ten weeks',
      'bifold',
    ]) {
      assert.ok(content.includes(words), words);
    }
    assert.doesNotMatch(content, SECRETS);
  }
  assert.ok(text.replaceAll(',', '').includes(`Total (GBP) ${quote.total}`));
  assert.match(text, /choice Provisional sum 1 sum 1,500\.00 1,500\.00/);
  assert.equal(
    (await readSheet(workbook)).find((row) => row[1] === 'Total')[5],
    Number(quote.total),
  );
});

test('a quote of section totals names no line but its provisional sums', async () => {
  const text = await pdfText('quote.pdf?version=1&detail=sections');
  assert.match(text, /Walls and roof [\d,.]+ .*Floor tiles/);
  assert.doesNotMatch(text, /bifold/);
});

test('the internal files say that they are, and the workbook’s figures are formulas', async () => {
  assert.match(
    await pdfText('export.pdf?version=1'),
    /Profit \(12% of the price\).*not for the client/,
  );
  const xml = xmlOf(await viewer.get(`${path}/export.xlsx?version=1`));
  assert.match(xml, /not for the client/);
  const { quantity, grossQuantity, rate, lineTotal } = estimate.lines[3];
  for (const result of [quantity, grossQuantity, rate, lineTotal, estimate.total]) {
    assert.ok(xml.includes(`</f><v>${Number(result)}</v>`), result);
  }
});

test('the version that won becomes the budget, once the preview is as things stand', async () => {
  const budget = `/projects/${project.id}/budget`;
  const list = await officeBrowser(server).signIn(
    approver.user.email,
    `/office/projects/${project.id}/estimates`,
  );
  const preview = await (await list.follow(estimate.name)).follow('Make it the budget');
  await admin.put(budget, { lines: [{ costCode: '900', name: 'Fees', budget: '750' }] });

  const fresh = await preview.press('Set the budget');
  assert.match(fresh.text, /changed since the preview.*Fees Leaves the budget/);
  await fresh.press('Set the budget');
  const { lines, totals } = await viewer.get(budget);
  assert.deepEqual(
    lines.map((line) => [line.costCode, line.budget]),
    estimate.sections.map(({ costCode, subtotal }) => [costCode, subtotal]),
  );
  assert.equal(totals.budget, estimate.subtotal);
});
