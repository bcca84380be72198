import assert from 'node:assert/strict';
import { test } from 'node:test';

import Big from 'big.js';
import fc from 'fast-check';

import { textCell } from '../files/textCell';
import { markShown, parseNumber } from './numbers';
import { plainNumber } from './text';

const SEEDED = { seed: 20260511, numRuns: 1000 };
const cents = fc.bigInt(-(10n ** 13n), 10n ** 13n).map((count) => Big(String(count)).div(100));

test('numbers are read as people write them', () => {
  for (const [text, mark, value] of [
    ['$1,055.00', '.', '1055'],
    ['12,34,567.00', '.', '1234567'],
    ['R$ 3.002,77', ',', '3002.77'],
    ['1 234,5 €', ',', '1234.5'],
    ["CHF 1'250.–", '.', '1250'],
    ['Rs. 450/-', '.', '450'],
    ['Rs.450', '.', '450'],
    ['$.50', '.', '0.5'],
    ['(£1,200.50)', '.', '-1200.5'],
    ['$ (75.00)', '.', '-75'],
    ['−4,5', ',', '-4.5'],
    ['300-', '.', '-300'],
    ['1.5E+03', '.', '1500'],
    ['2150.000000000000', '.', '2150'],
    ['１２５０．５', '.', '1250.5'],
    ['10%', '.', '0.1'],
    ['-0.00', '.', '0'],
  ]) {
    assert.equal(parseNumber(text, mark), value, text);
  }
});

test('what is not plainly one number is not read as one', () => {
  for (const text of [
    '12.3.4',
    '1,23',
    '1,2345',
    '0,125',
    '10-12',
    '1O0',
    '12 m',
    '(5',
    '--5',
    '1/2',
    '2 3',
    '.',
    '0x10',
  ]) {
    assert.equal(parseNumber(text, '.'), undefined, text);
  }
});

test('only three digits after a lone mark leave the decimal mark in doubt', () => {
  const shown = [
    '1,250',
    '1.250',
    '0,125',
    '1234,567',
    '1,25',
    '1,250,000',
    '1.250,00',
    '1250',
  ].map(markShown);
  assert.deepEqual(shown, ['either', 'either', ',', ',', ',', '.', ',', undefined]);
});

test('any sum reads back exactly from the way each country prints it', () => {
  const styles = [
    ['en-GB', 'GBP', '.'],
    ['en-US', 'USD', '.'],
    ['en-IN', 'INR', '.'],
    ['de-CH', 'CHF', '.'],
    ['de-DE', 'EUR', ','],
    ['fr-FR', 'EUR', ','],
    ['nl-NL', 'EUR', ','],
    ['pt-BR', 'BRL', ','],
    ['sv-SE', 'SEK', ','],
    ['pl-PL', 'PLN', ','],
  ].flatMap(([locale, currency, mark]) =>
    ['standard', 'accounting'].map((currencySign) => ({
      mark,
      printer: new Intl.NumberFormat(locale, { style: 'currency', currency, currencySign }),
    })),
  );
  fc.assert(
    fc.property(cents, fc.constantFrom(...styles), (sum, { mark, printer }) => {
      const text = textCell(printer.format(sum.toFixed(2)));
      assert.equal(parseNumber(text, mark), sum.toFixed(), text);
      assert.equal(markShown(text), mark, text);
    }),
    SEEDED,
  );
});

test("a product worked out in a spreadsheet's floats reads as the exact product", () => {
  const hundredths = fc.integer({ min: 1, max: 999_999 });
  fc.assert(
    fc.property(hundredths, hundredths, (a, b) => {
      assert.equal(plainNumber((a / 100) * (b / 100)), Big(a).times(b).div(10_000).toFixed());
    }),
    SEEDED,
  );
});

test('any text gives a plain decimal or nothing', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(..."0123456789.,-+()e% $'") }),
      fc.constantFrom('.', ','),
      (text, mark) => {
        assert.match(parseNumber(text, mark) ?? '0', /^-?(0|[1-9]\d*)(\.\d*[1-9])?$/);
      },
    ),
    SEEDED,
  );
});
