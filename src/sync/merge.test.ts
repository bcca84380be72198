import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareVersions, mergeVersions } from './merge';

const { entries, fromEntries } = Object;
const compare = (base, mine, theirs, isEqual?) =>
  compareVersions({ base: entries(base), mine: entries(mine), theirs: entries(theirs) }, isEqual);
const allTo = (side) => ({ a: side, b: side, c: side });

test('a merge keeps what only one side changed, added or removed', () => {
  const rows = compare(
    { span: 6, depth: 500, bars: 3, links: 8 },
    { span: 7, depth: 500, bars: 3, cover: 30 },
    { span: 6, depth: 600, links: 8, grade: 35 },
  );
  assert.deepEqual(mergeVersions(rows, {}), entries({ span: 7, depth: 600, grade: 35, cover: 30 }));
});

test('a line that one side changed and the other removed waits for the user’s pick', () => {
  const rows = compare({ line: 1 }, { line: 2 }, {});
  assert.equal(mergeVersions(rows, {}), undefined);
  assert.deepEqual(mergeVersions(rows, { line: 'mine' }), [['line', 2]]);
  assert.deepEqual(mergeVersions(rows, { line: 'theirs' }), []);
});

test('the same change on both sides is no clash, by the caller’s idea of the same', () => {
  const [row] = compare({ a: '1' }, { a: '2.5' }, { a: '2.500' }, (x, y) => +x === +y);
  assert.equal(row.change, 'alike');
});

test('a merge loses no change of the side that is picked, and treats both sides alike', () => {
  const version = fc.dictionary(fc.constantFrom('a', 'b', 'c'), fc.nat(2));
  const property = fc.property(version, version, version, (base, mine, theirs) => {
    const merged = fromEntries(mergeVersions(compare(base, mine, theirs), allTo('mine')));
    const mirrored = fromEntries(mergeVersions(compare(base, theirs, mine), allTo('theirs')));
    assert.deepEqual(merged, mirrored);
    for (const key of 'abc') {
      assert.equal(merged[key], mine[key] === base[key] ? theirs[key] : mine[key]);
    }
  });
  fc.assert(property, { seed: 3, numRuns: 1000 });
});
