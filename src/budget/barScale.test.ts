import assert from 'node:assert/strict';
import { test } from 'node:test';
import { barScale } from './barScale';

test('the longest sum fills the chart, even when it is an overrun', () => {
  const shareOf = barScale({
    budget: '80.00',
    commitments: '60.00',
    actuals: '40.00',
    used: '100.00',
  });
  assert.deepEqual(['100.00', '80.00', '0.01'].map(shareOf), [1, 0.8, 0.01]);
});

test('nothing, or a net credit, draws no bar', () => {
  const shareOf = barScale({
    budget: '0.00',
    commitments: '0.00',
    actuals: '-5.00',
    used: '-5.00',
  });
  assert.deepEqual(['0.00', '-5.00'].map(shareOf), [0, 0]);
});
