import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import fc from 'fast-check';
import PDFDocument from 'pdfkit';
import { getDocumentProxy } from 'unpdf';
import { BatchedDocument } from './batchedDocument';
import { PageContent } from './pageContent';

/** Where a reader sees each word, and how large. */
async function placesIn(doc) {
  doc.end();
  const page = await (await getDocumentProxy(new Uint8Array(await buffer(doc)))).getPage(1);
  const words = (await page.getTextContent()).items.filter(({ str }) => str.trim());
  return words.flatMap(({ transform }) => transform);
}

test('text stands where PDFKit would have put it', async () => {
  const word = fc.record({
    x: fc.integer({ min: 0, max: 400_000 }).map((each) => each / 1000),
    size: fc.constantFrom(6.29, 9),
    colour: fc.constantFrom('#101828', '#a11212'),
    isScaled: fc.boolean(),
    isRuled: fc.boolean(),
  });
  const words = fc.sample(word, { seed: 21, numRuns: 40 });
  const [plain, batched] = [PDFDocument, BatchedDocument].map((Document) => {
    const doc = new Document({ size: 'A4', autoFirstPage: false }).addPage();
    words.forEach(({ x, size, colour, isScaled, isRuled }, line) => {
      const y = 20 + 19.37 * line;
      if (isRuled) doc.moveTo(0, y).lineTo(x, y).stroke(colour);
      if (isScaled) doc.save().scale(1.2, { origin: [x, y] });
      doc.fontSize(size).fillColor(colour);
      if (doc instanceof BatchedDocument) doc.placeText('Beam', x, y);
      else doc.text('Beam', x, y, { lineBreak: false, baseline: 'alphabetic' });
      if (isScaled) doc.restore();
    });
    return doc;
  });
  batched.finishPage();

  const [wanted, got] = [await placesIn(plain), await placesIn(batched)];
  assert.equal(got.length, 6 * words.length);
  got.forEach((number, at) => assert.ok(Math.abs(number - wanted[at]) < 0.07));
});

test('a setting is repeated only once it may have been lost', () => {
  const content = new PageContent();
  for (const instruction of ['1 w', '1 w', 'q', '2 w', 'Q', '2 w']) content.add(instruction);
  assert.equal(content.finish().toString(), '1 w\nq\n2 w\nQ\n2 w');
});
