import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupSkipped } from './skippedRows';

test('skipped rows are cited in runs, under each reason of each sheet', () => {
  const skipped = (sheet: string, reason: string, rows: number[]) =>
    rows.map((row) => ({ sheet, reason, row }));
  assert.deepEqual(
    groupSkipped([
      ...skipped('One', 'No rate.', [3, 7, 8, 9]),
      ...skipped('Two', 'No rate.', [10]),
    ]),
    [
      { sheet: 'One', reason: 'No rate.', count: 4, rows: '3, 7–9' },
      { sheet: 'Two', reason: 'No rate.', count: 1, rows: '10' },
    ],
  );
});
