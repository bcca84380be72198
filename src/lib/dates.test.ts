import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatAgo, formatDate, formatDateTime, formatDay } from './dates';

test('a calendar date reads the same in every time zone', () => {
  const days = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2060-01-01'),
    noInvalidDate: true,
  });
  for (const zone of [
    'America/Los_Angeles',
    'America/Sao_Paulo',
    'Asia/Shanghai',
    'Pacific/Kiritimati',
  ]) {
    process.env.TZ = zone;
    assert.equal(formatDate('2026-05-11'), '11 May 2026');
    fc.assert(
      fc.property(days, (day) => {
        assert.equal(parseInt(formatDate(day.toISOString().slice(0, 10))), day.getUTCDate());
      }),
      { seed: 1 },
    );
  }
});

test('a time and its day are the phone’s own', () => {
  process.env.TZ = 'America/Los_Angeles';
  const now = Date.parse('2026-05-11T18:00:00Z');
  assert.equal(formatDateTime('2026-05-11T02:05:00Z'), '10 May 2026, 19:05');
  assert.equal(formatDay('2026-05-11T08:00:00Z', now), 'Today');
  assert.equal(formatDay('2026-05-11T02:05:00Z', now), 'Yesterday');
  assert.equal(formatDay('2026-05-08T18:00:00Z', now), 'Fri 8 May 2026');
});

test('an age grows from "just now" to a date, and is never in the future', () => {
  process.env.TZ = 'UTC';
  const now = Date.parse('2026-05-11T01:00:00Z');
  const ages = [-90, 0.5, 59, 60, 180, 20 * 60, 3 * 1440, 7 * 1440].map((minutes) =>
    formatAgo(now - minutes * 60_000, now),
  );
  assert.deepEqual(ages, [
    'just now',
    'just now',
    '59 min ago',
    '1 hour ago',
    '3 hours ago',
    'yesterday',
    '3 days ago',
    '4 May 2026',
  ]);
});
