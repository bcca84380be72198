import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { writeDecimal, writeMoney } from './decimalText';
import { numberLocale } from './numberLocale';

const english = numberLocale('en-GB');

test('money keeps the server’s digits, whatever the currency’s custom', () => {
  assert.equal(writeMoney('4500.00', 'JPY', numberLocale('en-US')), '¥4,500.00');
  assert.equal(writeMoney('4.5', 'JPY', numberLocale('en-US')), '¥4.5');
  assert.equal(writeMoney('1.2345', 'KWD', english), 'KWD\u00a01.2345');
  assert.equal(writeMoney('-9007199254740993.01', 'GBP', english), '-£9,007,199,254,740,993.01');
  assert.equal(writeMoney('-0.00', 'GBP', english), '£0.00');
});

test('India groups by lakh and crore', () => {
  assert.equal(writeMoney('123456789.50', 'INR', numberLocale('en-IN')), '₹12,34,56,789.50');
});

test('marks set on the phone win over the language’s', () => {
  const own = numberLocale('en-GB', { decimalSeparator: ',', digitGroupingSeparator: '.' });
  assert.equal(writeDecimal('1234567.5', own), '1.234.567,5');
});

test('a very small or very large number has no exponent', () => {
  assert.equal(writeDecimal(-1.5e-7, english), '-0.00000015');
  assert.equal(writeDecimal(1.2e21, english), '1,200,000,000,000,000,000,000');
});

test('any amount reads as a full Intl would write it with the same decimals', () => {
  const tags = fc.constantFrom(
    'en-GB',
    'en-IN',
    'de-DE',
    'de-CH',
    'fr-FR',
    'pt-BR',
    'nl-NL',
    'sv-SE',
    'ja-JP',
  );
  const currencies = fc.constantFrom('GBP', 'EUR', 'USD', 'INR', 'JPY', 'KWD');
  const amounts = fc.stringMatching(/^-?[1-9]\d{0,17}(\.\d{1,4})?$/);
  fc.assert(
    fc.property(amounts, currencies, tags, (amount, currency, tag) => {
      const places = amount.split('.')[1]?.length ?? 0;
      const full = new Intl.NumberFormat(tag, {
        style: 'currency',
        currency,
        minimumFractionDigits: places,
        maximumFractionDigits: places,
      });
      assert.equal(writeMoney(amount, currency, numberLocale(tag)), full.format(amount));
    }),
    { seed: 1, numRuns: 500 },
  );
});
