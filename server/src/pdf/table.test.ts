import assert from 'node:assert/strict';
import { test } from 'node:test';
import { extractText } from 'unpdf';
import { renderPdf } from './renderPdf';
import { drawTable } from './table';

async function pagesOf(rows) {
  const project = { code: 'P1', name: 'Dock', currency: 'GBP' };
  const frame = { title: 'Test', project, header: 'Header', footer: 'Footer' };
  const columns = [{ title: 'Item' }, { title: 'Total', width: 90, align: 'right' }];
  const bytes = await renderPdf(frame, (pages) => drawTable(pages, columns, rows));
  return (await extractText(new Uint8Array(bytes))).text;
}

const numbered = (count) => Array.from({ length: count }, (_, index) => `n${index}`);

test('a long table keeps every row, and repeats its titles and frame on each page', async () => {
  const pages = await pagesOf(numbered(150).map((name) => ({ cells: [name, '1.00'] })));
  assert.ok(pages.length > 2);
  assert.deepEqual(pages.join('\n').match(/n\d+/g), numbered(150));
  for (const [index, page] of pages.entries()) {
    assert.match(page, new RegExp(`^Item Total.*Footer Page ${index + 1} of ${pages.length}`, 's'));
  }
});

test('a heading stays on the page of the row after it', async () => {
  const rows = numbered(90).flatMap((name, index) => [
    { heading: `Group ${name}` },
    { cells: [`Row ${name}${'\nmore'.repeat(index % 4)}`] },
  ]);
  for (const page of await pagesOf(rows)) {
    assert.deepEqual(page.match(/(?<=Group )n\d+/g), page.match(/(?<=Row )n\d+/g));
  }
});

test('a row taller than a page, and a word wider than its column, lose nothing', async () => {
  const text = (await pagesOf([{ cells: [numbered(200).join('\n'), 'W'.repeat(300)] }])).join('\n');
  assert.deepEqual(text.match(/n\d+/g), numbered(200));
  assert.equal(text.match(/W/g).length, 300);
});

test('a sign that the mono font lacks is drawn in the text font', async () => {
  const [page] = await pagesOf([{ cells: ['', { text: '₹1.00', font: 'mono' }] }]);
  assert.match(page, /₹1\.00/);
  assert.doesNotMatch(page, /Unicode/);
});
