import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calcType } from '@quoin/engine/library';
import { engineFor } from './trials';

test('the phone tries only the version of a type that the server last named', () => {
  const { type, version } = calcType('steel-beam');
  const tries = (listed?: number, typeVersion?: number) =>
    Boolean(engineFor(type, listed && [{ type, version: listed }], { typeVersion }));

  assert.deepEqual([tries(version), tries(undefined, version)], [true, true]);
  assert.equal(tries(version, version - 1), true);
  assert.deepEqual([tries(version + 1, version), tries(version, version + 1)], [false, false]);
  assert.deepEqual([tries(version - 1), tries()], [false, false]);
});
