import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newAttachmentSchema } from '@quoin/contract/attachments';
import fc from 'fast-check';
import { shotOfName, uploadName } from './photoFiles';
import { takenAtOf } from './takenAt';

const NOW = Date.UTC(2027, 0, 4, 12);
const DateTimeOriginal = '2026:03:14 09:30:05';

test('a photo keeps the time that its camera gave it, in the zone that it states', () => {
  const exif = { DateTimeOriginal, OffsetTimeOriginal: '+05:30' };
  assert.equal(takenAtOf(exif, NOW), '2026-03-14T04:00:05.000Z');
});

test('a time with no zone is read in the phone’s own', () => {
  const local = new Date(2026, 2, 14, 9, 30, 5).toISOString();
  assert.equal(takenAtOf({ DateTimeOriginal }, NOW), local);
  assert.equal(takenAtOf({ DateTimeOriginal, OffsetTimeOriginal: '   :  ' }, NOW), local);
});

test('a time that is missing, blank, impossible or still to come becomes now', () => {
  const times = [7, '', '0000:00:00 00:00:00', '2026:02:30 10:00:00', '2099:01:01 00:00:00'];
  for (const exif of [undefined, null, {}, ...times.map((time) => ({ DateTimeOriginal: time }))]) {
    assert.equal(takenAtOf(exif, NOW), new Date(NOW).toISOString());
  }
});

test('whatever a camera says, the server takes the time and a file name holds it', () => {
  const anyExif = fc.record({
    DateTimeOriginal: fc.stringMatching(/^[0-2]\d{3}:[01]\d:[0-3]\d [0-2]\d:[0-5]\d:[0-6]\d$/),
    OffsetTimeOriginal: fc.oneof(fc.string(), fc.stringMatching(/^[+-]\d\d:\d\d$/)),
  });
  const holds = fc.property(anyExif, fc.uuid(), fc.uuid(), (exif, projectId, id) => {
    const shot = { projectId, id, takenAt: takenAtOf(exif, NOW) };
    newAttachmentSchema.shape.takenAt.parse(shot.takenAt);
    assert.deepEqual(shotOfName(uploadName(shot)), shot);
  });
  fc.assert(holds, { seed: 12, numRuns: 500 });
});
