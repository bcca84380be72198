import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { uploadSize } from '@/services/device/camera';
import { fitted, keptInFrame, MAX_SCALE, UNZOOMED, scaledAround } from './geometry';

const side = fc.integer({ min: 1, max: 20_000 });
const offset = fc.integer({ min: -400, max: 400 });

test('a photo shrinks to a long edge of 2048 px, keeps its shape and is never enlarged', () => {
  assert.deepEqual(uploadSize({ width: 3024, height: 4032 }), { width: 1536, height: 2048 });
  assert.equal(uploadSize({ width: 2048, height: 100 }), undefined);

  const holds = fc.property(side, side, (width, height) => {
    const size = uploadSize({ width, height }) ?? { width, height };
    const ratio = Math.min(1, 2048 / Math.max(width, height));
    assert.equal(Math.max(size.width, size.height), Math.min(2048, Math.max(width, height)));
    assert.ok(size.width >= 1 && Math.abs(size.width - width * ratio) < 1);
    assert.ok(size.height >= 1 && Math.abs(size.height - height * ratio) < 1);
  });
  fc.assert(holds, { seed: 12 });
});

test('zooming keeps what is under the fingers there, within the limits of scale', () => {
  const zooms = fc.record({ scale: fc.integer({ min: 1, max: MAX_SCALE }), x: offset, y: offset });
  const holds = fc.property(zooms, offset, offset, fc.nat(20), (before, x, y, wanted) => {
    const after = scaledAround(before, { x, y }, wanted);
    assert.ok(after.scale >= 1 && after.scale <= MAX_SCALE);
    assert.ok(Math.abs((x - after.x) / after.scale - (x - before.x) / before.scale) < 1e-6);
    assert.ok(Math.abs((y - after.y) / after.scale - (y - before.y) / before.scale) < 1e-6);
  });
  fc.assert(holds, { seed: 12 });
});

test('an enlarged photo moves as far as its own edges, and stays centred where it still fits', () => {
  const frame = { width: 400, height: 700 };
  const shown = fitted({ width: 1600, height: 1200 }, frame);
  assert.deepEqual(shown, { width: 400, height: 300 });

  const draggedAt = (scale: number) => keptInFrame({ scale, x: 9000, y: 9000 }, shown, frame);
  assert.deepEqual(draggedAt(1), UNZOOMED);
  assert.deepEqual(draggedAt(2), { scale: 2, x: 200, y: 0 });
  assert.deepEqual(draggedAt(4), { scale: 4, x: 600, y: 250 });
});
