import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CALC_TYPES } from '@quoin/engine/library';
import { TYPE_SKETCHES } from './typeSketches';

test('every calculation type has a sketch of its own', () => {
  const types = [...new Set(CALC_TYPES.map(({ type }) => type))];
  assert.deepEqual(Object.keys(TYPE_SKETCHES).sort(), types.sort());
  assert.equal(new Set(Object.values(TYPE_SKETCHES).map(({ body }) => body)).size, types.length);
});
