import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatUtilisation, governingCheck, governingFirst, passes } from './calcChecks';

test('utilisation is rounded up, but not for arithmetic noise', () => {
  const shown = [0, 0.07, 0.731, 0.9999, 1 + 1e-12, 1.000001, 99].map(formatUtilisation);
  assert.deepEqual(shown, ['0.00', '0.07', '0.74', '1.00', '1.00', '1.01', '99.00']);
});

test('a utilisation reads above 1.00 exactly when it fails', () => {
  const nearOne = fc.double({ min: 1 - 1e-8, max: 1 + 1e-8, noNaN: true });
  const anywhere = fc.integer({ min: 0, max: 3e6 }).map((part) => part / 1e6);
  const property = fc.property(fc.oneof(nearOne, anywhere), (utilisation) => {
    assert.equal(Number(formatUtilisation(utilisation)) <= 1, passes(utilisation));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('the highest utilisation governs, and the first of equals', () => {
  const checks = [0.4, 1.2, 0.9, 1.2].map((utilisation, key) => ({
    key,
    utilisation,
    pass: passes(utilisation),
  }));
  assert.deepEqual(
    governingFirst(checks).map(({ key }) => key),
    [1, 3, 2, 0],
  );
  assert.equal(governingCheck(checks).key, 1);
});

test('detailing is the headline only when it fails', () => {
  const bending = { kind: 'strength', utilisation: 0.4, pass: true };
  const barFit = { kind: 'detailing', utilisation: 0.97, pass: true };
  const crowded = { kind: 'detailing', utilisation: 1.02, pass: false };
  assert.equal(governingCheck([barFit, bending]), bending);
  assert.equal(governingCheck([bending, crowded]), crowded);
});
