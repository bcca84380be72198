import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importInTurn } from './turns';

test('a large import waits for another to end, even in failure, and a small one does not', async () => {
  const [large, small] = [{ size: 50_000_000 }, { size: 20_000 }];
  const started: string[] = [];
  let fail = (_error: Error) => {};

  const first = importInTurn(large, () => new Promise((_resolve, reject) => (fail = reject)));
  const second = importInTurn(large, async () => started.push('large'));
  await importInTurn(small, async () => started.push('small'));
  assert.deepEqual(started, ['small']);

  fail(new Error('Unreadable'));
  await Promise.all([assert.rejects(first, /Unreadable/), second]);
  assert.deepEqual(started, ['small', 'large']);
});
