import assert from 'node:assert/strict';
import { test } from 'node:test';

import { importOptionsSchema, NO_COLUMN } from './imports';

test('form fields arrive as text, and one left empty is not given', () => {
  const options = importOptionsSchema.parse({
    sheet: '',
    columns:
      '{"rate": "Net price", "unit": null, "suppliers": ["E", {"column": "F", "name": "Acme"}]}',
    decimal: ',',
    dryRun: 'false',
  });
  assert.deepEqual(JSON.parse(JSON.stringify(options)), {
    columns: {
      rate: 'Net price',
      unit: NO_COLUMN,
      suppliers: [{ column: 'E' }, { column: 'F', name: 'Acme' }],
    },
    decimal: ',',
    dryRun: false,
  });
});

test('a bad option gets a message that names it', () => {
  for (const [name, value] of [
    ['columns', '{rate'],
    ['columns', '{"price": "Rate"}'],
    ['decimal', ';'],
    ['dryRun', 'perhaps'],
  ]) {
    assert.match(
      importOptionsSchema.safeParse({ [name]: value }).error.issues[0].message,
      new RegExp(`^${name} must`),
    );
  }
});
