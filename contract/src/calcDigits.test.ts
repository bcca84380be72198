import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { toDigits, roundedUp } from './calcDigits';

test('a figure has four significant digits, and every digit before the point', () => {
  const figures = [183.684, 0.00834418, 162656.4, 99.999, 1200.2, -0.5, -1e-20].map((value) =>
    toDigits(value),
  );
  assert.deepEqual(figures, ['183.7', '0.008344', '162656', '100', '1200', '-0.5', '0']);
});

test('a figure is a plain decimal within 0.05% of its value', () => {
  const property = fc.property(fc.double({ min: 1e-11, max: 1e20, noNaN: true }), (value) => {
    assert.match(toDigits(value), /^\d+(\.\d*[1-9])?$/);
    assert.ok(Math.abs(Number(toDigits(value)) - value) <= 5e-4 * value);
  });
  fc.assert(property, { seed: 4, numRuns: 1000 });
});

test('rounding up ignores arithmetic noise', () => {
  assert.equal(roundedUp(502.01, 0), '503');
  assert.equal(roundedUp(0.1 + 0.2, 1), '0.3');
});
