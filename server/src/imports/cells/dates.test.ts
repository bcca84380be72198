import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseDate } from './dates';

test('a date that says its own order reads the same either way', () => {
  for (const text of [
    '2026-05-11',
    '2026/5/11',
    '2026-05-11T23:30:00-08:00',
    '20260511',
    '11.05.2026',
    '11 May 2026',
    '11-May-26',
    'May 11, 2026',
    'Monday 11th May 2026',
    '11 de maio de 2026',
    '46153',
  ]) {
    assert.deepEqual(
      [parseDate(text, 'dmy'), parseDate(text, 'mdy')],
      ['2026-05-11', '2026-05-11'],
      text,
    );
  }
});

test('a month alone is its first day', () => {
  for (const text of ['May 2026', '2026-05', '05/2026'])
    assert.equal(parseDate(text, 'dmy'), '2026-05-01');
});

test('a day that does not exist is not a date', () => {
  for (const text of ['2026-02-30', '13/13/2026', '2026', 'soon', '1/2']) {
    assert.equal(parseDate(text, 'dmy'), undefined, text);
  }
});
