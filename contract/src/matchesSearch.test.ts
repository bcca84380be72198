import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesSearch } from './matchesSearch';

test('order, case, accents and spacing do not matter', () => {
  assert.ok(matchesSearch('São João Depot', 'depot JOAO'));
  assert.ok(matchesSearch('UB 305×165×40', 'ub305x165'));
  assert.ok(matchesSearch('IPE300', 'ipe 300'));
  assert.ok(matchesSearch('m²', 'm2'));
});

test('every word must be there, and a blank search matches all', () => {
  assert.ok(!matchesSearch('Mill Lane', 'mill road'));
  assert.ok(!matchesSearch('Mill Lane', '.*'));
  assert.ok(matchesSearch('Mill Lane', '  '));
});
