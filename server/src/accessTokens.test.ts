import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACCESS_TOKEN_SECONDS, createAccessTokens } from './accessTokens';

const ana = { id: 'ana', email: 'ana@firm.test' };

test('a token that has been accepted still expires on time', async (t) => {
  const tokens = await createAccessTokens('a'.repeat(32));
  const token = await tokens.sign(ana);
  assert.deepEqual([await tokens.verify(token), await tokens.verify(token)], [ana, ana]);

  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + ACCESS_TOKEN_SECONDS * 1000 });
  assert.equal(await tokens.verify(token), undefined);
});

test('a token signed with another secret is refused each time', async () => {
  const ours = await createAccessTokens('a'.repeat(32));
  const token = await (await createAccessTokens('b'.repeat(32))).sign(ana);
  assert.deepEqual([await ours.verify(token), await ours.verify(token)], [undefined, undefined]);
});
