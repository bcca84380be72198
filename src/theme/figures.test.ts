import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { figureWidth, LEAST_FIGURE_SIZE, sizeRuns } from './figures';

test('only a number that would break gets smaller', () => {
  assert.deepEqual(sizeRuns('Featherstonehaugh’s £1,234,567,890.12 less £1,000.00', 32, 288), [
    { text: 'Featherstonehaugh’s ' },
    { text: '£1,234,567,890.12', fontSize: 26 },
    { text: ' less £1,000.00' },
  ]);
});

test('a sum fits its room whole, in any locale, and no text is lost', () => {
  const property = fc.property(
    fc.constantFrom('en-GB', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'sv-SE', 'ar-EG'),
    fc.integer({ min: -9_999_999_999, max: 9_999_999_999 }),
    fc.integer({ min: 13, max: 38 }),
    fc.integer({ min: 150, max: 720 }),
    (locale, amount, wanted, room) => {
      fc.pre(Math.abs(amount) >= 1000);
      const sum = amount.toLocaleString(locale, { style: 'currency', currency: 'EUR' });
      const runs = sizeRuns(`Quoted ${sum} in all`, wanted, room);
      const { fontSize = wanted } = runs.find(({ text }) => text.includes(sum))!;
      assert.equal(runs.map(({ text }) => text).join(''), `Quoted ${sum} in all`);
      assert.ok(figureWidth(sum.length, fontSize) <= room);
      assert.ok(fontSize >= LEAST_FIGURE_SIZE && fontSize <= wanted);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 500 });
});
