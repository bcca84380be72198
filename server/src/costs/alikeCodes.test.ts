import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isSameWording, looseCode } from './alikeCodes';

test('a code is the same in another case, or with other padding or separators', () => {
  for (const [one, other] of [
    ['0010', '10'],
    ['lab-30', 'LAB-30'],
    ['LAB 030', 'lab30'],
    ['E10.001', 'e10.001'],
    ['401–07321', '401 07321'],
    ['10.0', '10'],
    ['000', '0'],
  ]) {
    assert.equal(looseCode(one), looseCode(other), `${one} and ${other}`);
  }
});

test('codes whose numbers differ stay apart', () => {
  const codes = [
    '1.01',
    '1.1',
    '11',
    '110',
    '101',
    '1-23',
    '12-3',
    'A1',
    'A10',
    'A1+',
    '100',
    '10',
  ];
  assert.equal(new Set(codes.map(looseCode)).size, codes.length);
});

test('a code survives being read as a number by a spreadsheet', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{1,6}(\.\d{1,4})?$/), (code) => {
      assert.equal(looseCode(String(Number(code))), looseCode(code));
    }),
    { seed: 14 },
  );
});

test('the same words in the same unit are one item, and another size or unit is not', () => {
  const pipe = { description: 'Pipe, copper, 15 mm', unit: 'm' };
  assert.ok(isSameWording(pipe, { description: 'COPPER PIPE 15mm', unit: 'M' }));
  assert.ok(isSameWording(pipe, { ...pipe, unit: '' }));
  assert.ok(!isSameWording(pipe, { ...pipe, description: 'Pipe, copper, 22 mm' }));
  assert.ok(!isSameWording(pipe, { ...pipe, unit: 'nr' }));
});
