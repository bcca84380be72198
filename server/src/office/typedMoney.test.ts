import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeMoney } from '@quoin/contract/decimalText';
import { numberLocale } from '@quoin/contract/numberLocale';
import fc from 'fast-check';
import { readTypedMoney } from './typedMoney';

const read = (typed: string) => readTypedMoney(typed, numberLocale('en-GB'), 'GBP');

test('a sum that reads one way only is taken, with its sign and its groups', () => {
  const readings = {
    '12,500.00': '12500',
    '12.500,125': '12500.125',
    '£139': '139',
    '-£1,250.50': '-1250.5',
    '139 gbp': '139',
    '1 250': '1250',
    '12,34,567': '1234567',
    '1.250': '1.25',
  };
  for (const [typed, value] of Object.entries(readings)) assert.deepEqual(read(typed), { value });
});

test('another currency, a doubtful mark and uneven groups are refused', () => {
  assert.equal(read('€139').error, 'Enter a sum in GBP, not in €.');
  assert.match(read('£12,500').error, /reads two ways/);
  for (const typed of ['139 USD', '12,50.00', '1,250,5', '1£5', '££5', '5k']) {
    assert.ok(read(typed).error, typed);
  }
});

test('a sum copied from a page is read back exactly', () => {
  const tags = fc.constantFrom('en-GB', 'de-DE', 'fr-FR', 'en-IN', 'de-CH', 'pt-BR', 'da-DK');
  const currencies = fc.constantFrom('GBP', 'EUR', 'USD', 'INR', 'CHF', 'BRL', 'DKK');
  fc.assert(
    fc.property(fc.integer(), tags, currencies, (pence, tag, currency) => {
      const locale = numberLocale(tag);
      const written = writeMoney((pence / 100).toFixed(2), currency, locale);
      assert.equal(Number(readTypedMoney(written, locale, currency).value), pence / 100, written);
    }),
    { seed: 6, numRuns: 500 },
  );
});
