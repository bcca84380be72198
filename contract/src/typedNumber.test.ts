import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { writeDecimal, writeForTyping } from './decimalText';
import { numberLocale } from './numberLocale';
import { readTypedNumber } from './typedNumber';

const english = numberLocale('en-GB');
const german = numberLocale('de-DE');
const locales = fc.constantFrom(
  english,
  german,
  ...['fr-FR', 'en-IN', 'de-CH', 'ar-EG'].map((tag) => numberLocale(tag)),
);
const SEEDED = { seed: 1, numRuns: 1000 };

test('a decimal point and a decimal comma mean the same', () => {
  const readings = {
    '2.5': '2.5',
    '2,5': '2.5',
    ' 007.50 ': '7.5',
    ',5': '0.5',
    '5.': '5',
    '+3': '3',
    '−1,25': '-1.25',
    '-0.0': '0',
    '0,125': '0.125',
    '0.125': '0.125',
    '1,2505': '1.2505',
    '١٢٫٥': '12.5',
    '۱۹': '19',
  };
  for (const [typed, value] of Object.entries(readings)) {
    for (const locale of [english, german])
      assert.deepEqual(readTypedNumber(typed, locale), { value });
  }
});

test('the other mark before three digits is queried, with both readings', () => {
  assert.equal(readTypedNumber('1,250', english).error, 'This reads two ways. Type 1250 or 1.25.');
  assert.equal(
    readTypedNumber('-1.250', german).error,
    'This reads two ways. Type -1250 or -1,25.',
  );
  assert.equal(readTypedNumber('1.250', english).value, '1.25');
  assert.equal(readTypedNumber('1,250', german).value, '1.25');
});

test('digit grouping is refused by name', () => {
  for (const typed of ['1,250.5', '1.250,5', '1 250', '1’250', '12,34,567']) {
    assert.match(readTypedNumber(typed, english).error, /digit grouping/, typed);
  }
});

test('what only starts like a number is refused', () => {
  for (const typed of [
    '',
    ' ',
    '-',
    '.',
    '1e3',
    '0x10',
    '12 m',
    '1..2',
    '--1',
    '1/2',
    'Infinity',
    '2²',
  ]) {
    assert.match(readTypedNumber(typed, english).error, /^Enter a number/, typed);
  }
});

test('whatever is accepted is a plain decimal of the value typed', () => {
  const typing = fc.string({ unit: fc.constantFrom(...'0123456789.,- '), maxLength: 8 });
  fc.assert(
    fc.property(typing, locales, (typed, locale) => {
      const { value } = readTypedNumber(typed, locale);
      fc.pre(value !== undefined);
      assert.match(value, /^-?(0|[1-9]\d*)(\.\d*[1-9])?$/);
      assert.ok(Number(value) === Number(typed.replace(',', '.')));
    }),
    SEEDED,
  );
});

test('a field reads back exactly the number that it was filled with', () => {
  fc.assert(
    fc.property(fc.double({ noNaN: true, noDefaultInfinity: true }), locales, (number, locale) => {
      assert.ok(Number(readTypedNumber(writeForTyping(number, locale), locale).value) === number);
    }),
    SEEDED,
  );
});

test('a grouped number copied from the screen is never read as a smaller one', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 2_000_000 }), locales, (number, locale) => {
      assert.equal(readTypedNumber(writeDecimal(number, locale), locale).value, undefined);
    }),
    SEEDED,
  );
});
