import assert from 'node:assert/strict';
import { test } from 'node:test';
import { afterFailure, sendable } from './queueRules';

const item = (id: string, records: string[], more = {}) => {
  return { id, records, kind: 'boqDecision', state: 'pending', attempts: 0, ...more };
};

test('a held-back acceptance of many rows holds back later writes of any kind to them', () => {
  const items = [
    item('stuck', ['1'], { state: 'conflict' }),
    item('bulk', ['1', '2']),
    item('behind the bulk', ['2']),
    item('other row', ['3']),
    item('other kind', ['1'], { kind: 'estimate' }),
  ];
  const ids = [...sendable(items)].map(({ id }) => id);
  assert.deepEqual(ids, ['other row']);
});

test('an error of the kind’s own fails the item at once, with its message', () => {
  const { state, lastError } = afterFailure(item('photo', []), {}, new Error('The file is gone.'));
  assert.deepEqual([state, lastError], ['failed', 'The file is gone.']);
});
