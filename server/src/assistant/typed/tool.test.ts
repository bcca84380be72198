import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeValue } from '@quoin/contract/calcInputs';
import { CALC_TYPES, calcType } from '@quoin/engine/library';
import { readSuggestions, toInputEntry, TOOL_NAME } from './tool';

const read = (sent: unknown, name = TOOL_NAME) => readSuggestions([{ name, arguments: sent }]);

test('reads arguments as an object, as text and nested', () => {
  const change = { key: 'span', value: 7 };
  for (const sent of [
    change,
    JSON.stringify(change),
    { calculation: null, key: 'span', to: 7 },
    { changes: JSON.stringify([change]) },
  ]) {
    assert.deepEqual(read(sent), [{ calculation: '', ...change }]);
  }
});

test('reads nothing from broken arguments or another tool’s', () => {
  for (const sent of [
    '{"key":"span",',
    '',
    null,
    undefined,
    [],
    { key: 'span' },
    { changes: [] },
  ]) {
    assert.equal(read(sent), undefined);
  }
  assert.equal(read({ key: 'span', value: 7 }, 'save_revision'), undefined);
});

test('reads every input’s value back from the way that people see it', () => {
  for (const { inputs } of CALC_TYPES) {
    for (const input of inputs) {
      for (const value of [input.value, String(input.value), describeValue(input)]) {
        assert.deepEqual(toInputEntry(inputs, { key: input.key, value }), [input.key, input.value]);
      }
    }
  }
});

test('forgives case and spacing, but never guesses at a unit or a comma', () => {
  const { inputs } = calcType('steel-beam');
  assert.deepEqual(toInputEntry(inputs, { key: 'Section', value: 'ipe 400' }), [
    'section',
    'IPE400',
  ]);
  for (const value of ['7 ft', '7 mm', '1,250', '6-7', '', '0x10']) {
    assert.deepEqual(toInputEntry(inputs, { key: 'span', value }), ['span', value]);
  }
});
