import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileName } from './fileTypes';

test('a file name keeps its words, and the end of a long title', () => {
  assert.equal(fileName('Poutre B1/B2: béton – rev 3', 'pdf'), 'Poutre B1 B2 béton – rev 3.pdf');
  assert.equal(fileName('../..', 'xlsx'), 'Quoin.xlsx');
  assert.match(
    fileName(`${'Transfer beam '.repeat(14)}rev 12`, 'pdf'),
    /^Transfer.*….*rev 12\.pdf$/,
  );
});

test('any title gives one visible file that a file system takes', () => {
  const unit = fc.constantFrom(...'a🧱é./\\ \n\0%?');
  const property = fc.property(fc.string({ unit, maxLength: 300, size: 'max' }), (title) => {
    const name = fileName(title, 'xlsx');
    assert.match(name, /^[^./\\][^/\\\n\0%?]*\.xlsx$/);
    assert.ok(Buffer.byteLength(name) <= 255 && name.isWellFormed());
  });
  fc.assert(property, { seed: 3 });
});
