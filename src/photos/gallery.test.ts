import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gridRows, mergePhotos } from './gallery';

const user = { id: 'ann', email: 'ann@example.com', displayName: 'Ann' };
const at = (id: string, day: number, hour: number): any => ({
  id,
  takenAt: new Date(2026, 2, day, hour, 30).toISOString(),
});
const queued = (payload): any => ({ id: `item-${payload.id}`, projectId: 'p1', payload });

test('queued photos take their place by time, and one that both sides hold shows once', () => {
  const stored = [at('late', 3, 9), at('both', 1, 9)];
  const photos = mergePhotos(stored, [at('both', 1, 9), at('mine', 2, 9)].map(queued), user);
  assert.deepEqual(
    photos.map(({ id, upload }) => [id, upload?.id]),
    [
      ['late', undefined],
      ['mine', 'item-mine'],
      ['both', undefined],
    ],
  );
  assert.equal(photos[1].uploaderName, 'Ann');
});

test('a day ends at the phone’s midnight, and no row holds two days', () => {
  const photos = [at('a', 2, 23), at('b', 2, 12), at('c', 2, 0), at('d', 1, 23)];
  const rows = gridRows(photos, 2);
  assert.deepEqual(
    rows.map((row) => (row.kind === 'day' ? row.count : row.photos.map(({ id }) => id).join())),
    [3, 'a,b', 'c', 1, 'd'],
  );
  assert.equal(new Set(rows.map(({ key }) => key)).size, rows.length);
});
