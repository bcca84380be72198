import assert from 'node:assert/strict';
import { test } from 'node:test';
import { numberLocale } from './numberLocale';
import { withReadersMarks } from './readersMarks';

const german = numberLocale('de-DE');

test('writes a model’s figures with the reader’s marks', () => {
  assert.equal(
    withReadersMarks('At 7.5m it reads 1.00, and costs £12,500.50 for 1,200 kg.', german),
    'At 7,5m it reads 1,00, and costs £12.500,50 for 1.200 kg.',
  );
});

test('leaves the names of clauses and sections alone', () => {
  const text = 'See EN 1993-1-1 6.2.8, EN 1995-1-1, 7.2, Table 6.1, A1.2 and CHS114.3x6.3.';
  assert.equal(withReadersMarks(text, german), text);
});
