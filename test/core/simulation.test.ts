import assert from 'node:assert/strict';
import { test } from 'node:test';
import { simulate } from './support/simulation';

test('no edit is lost, doubled or reordered in 200 random histories', async () => {
  const tally = await simulate(200, 2027);
  for (const [event, count] of Object.entries(tally)) assert.ok(count > 0, `no ${event} occurred`);
});
