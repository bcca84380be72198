import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkChanges, inputChanges } from './calcChanges';

const inputs = (values) => Object.entries(values).map(([key, value]) => ({ key, value }));
const checks = (values) =>
  Object.entries(values).map(([key, utilisation]) => ({
    key,
    utilisation,
    pass: utilisation <= 1,
  }));

test('only inputs that both revisions have, with different values, have changed', () => {
  const changes = inputChanges(
    inputs({ span: 6, gk: 0, h: 500 }),
    inputs({ span: 6, gk: 2, added: 1 }),
  );
  assert.deepEqual(
    changes.map(({ input, from, to }) => [input.key, from, to]),
    [['gk', 0, 2]],
  );
});

test('a changed verdict comes first, and a change too small to read is left out', () => {
  const before = checks({ shear: 0.5, bending: 1.1, fit: 0.701, links: 0.8 });
  const after = checks({ shear: 0.6, bending: 0.4, fit: 0.702, links: 0.9 });
  assert.deepEqual(
    checkChanges(before, after).map(({ to }) => to.key),
    ['bending', 'links', 'shear'],
  );
});
