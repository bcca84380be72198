import assert from 'node:assert/strict';
import { test } from 'node:test';
import { weekScale } from './weekScale';

test('a forecast stays level through the weeks in which nothing changed', () => {
  const pathOf = weekScale([
    { week: '2026-05-04', budget: '100.00', forecast: '100.00' },
    { week: '2026-05-25', budget: '100.00', forecast: '120.00' },
  ]);
  assert.deepEqual(
    [pathOf('budget'), pathOf('forecast')],
    ['M0 92 H75 V92 H100', 'M0 92 H75 V8 H100'],
  );
});
