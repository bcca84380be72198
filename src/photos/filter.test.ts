import assert from 'node:assert/strict';
import { test } from 'node:test';
import { passes } from './filter';

test('a photo must pass every part of a filter, and a day ends at the phone’s midnight', () => {
  const takenAt = new Date(2026, 2, 2, 23, 59).toISOString();
  const links = [{ type: 'estimate', id: 'e1' }];
  const photo: any = {
    caption: 'Crack in the façade',
    category: 'progress',
    defect: 'open',
    uploadedBy: 'ann',
    takenAt,
    links,
  };
  const right: any = {
    search: 'facade crack',
    category: 'progress',
    defect: 'open',
    author: 'ann',
    from: '2026-03-02',
    to: '2026-03-02',
    linkedTo: 'e1',
  };
  const wrong = {
    search: 'roof',
    category: 'document',
    defect: 'closed',
    author: 'bo',
    from: '2026-03-03',
    to: '2026-03-01',
    linkedTo: 'e2',
  };
  assert.ok(passes(photo, right));
  for (const [part, value] of Object.entries(wrong))
    assert.ok(!passes(photo, { ...right, [part]: value }), part);
});
