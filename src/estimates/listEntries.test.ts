import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateNameField } from '@quoin/contract/estimates';
import { nameForNew } from './listEntries';

test('a new estimate takes its project’s name, and a number only where that is taken', () => {
  assert.equal(nameForNew('Elm Road', [{ name: 'Garden wall' }]), 'Elm Road');
  assert.equal(
    nameForNew('Elm Road', [{ name: 'Elm Road' }, { name: 'Elm Road (2)' }]),
    'Elm Road (3)',
  );
});

test('the longest project name still gives a name that can be saved', () => {
  const longest = '梁'.repeat(200);
  const second = nameForNew(longest, [{ name: nameForNew(longest, []) }]);
  assert.match(estimateNameField.parse(second), /梁 \(2\)$/);
});
