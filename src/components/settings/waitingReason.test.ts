import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitingReason } from './waitingReason';

const pending = { state: 'pending', attempts: 2, lastError: 'The server had a problem.' } as const;
const retryAt = new Date(2026, 4, 11, 14, 5).getTime();

test('a failed item shows the server’s message, online or not', () => {
  const failed = { ...pending, state: 'failed' } as const;
  assert.equal(waitingReason(failed, { online: false, isHeldBack: true }), failed.lastError);
});

test('an item behind a failed one does not promise to go on reconnecting', () => {
  assert.match(waitingReason(pending, { online: false, isHeldBack: true }), /earlier change/);
});

test('the time of the next attempt is given only while online', () => {
  assert.match(
    waitingReason(pending, { online: true, isHeldBack: false, retryAt }),
    /2 of 5.*14:05/,
  );
  assert.match(
    waitingReason(pending, { online: false, isHeldBack: false, retryAt }),
    /back online/,
  );
});
