import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lookingAt, toSurface, zoomedAt } from '@/lib/viewport';
import { MOST_TILES, tileLayers } from './tileLayers';

const SHEET = { width: 3024, height: 2160 };
const SHARPEST = { width: 6300, height: 4500 };

const between = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);

test('however a sheet is zoomed, a bounded number of tiles covers all that is in view', () => {
  const frames = fc.record({ width: between(300, 2600), height: between(200, 1400) });
  fc.assert(
    fc.property(frames, between(0, 3024), between(0, 2160), between(0, 6), (frame, x, y, scale) => {
      const viewport = {
        ...frame,
        ...lookingAt({ surface: SHEET, frame, maxScale: 5 }, [x, y], scale),
      };
      const layers = tileLayers(SHEET, SHARPEST, viewport, 3);
      assert.ok(layers.flatMap(({ tiles }) => tiles).length <= 1.6 * MOST_TILES);

      const { pixel, tiles } = layers.at(-1)!;
      for (const corner of [
        [0, 0],
        [frame.width, frame.height],
        [0, frame.height],
      ] as [number, number][]) {
        const [across, down] = toSurface(viewport, corner);
        const at = (place: number, most: number) => Math.min(Math.max(place, 0), most) / pixel;
        const spans = (start: number, length: number, place: number) =>
          start - 0.01 <= place && place <= start + length + 0.01;
        assert.ok(
          tiles.some(
            (tile) =>
              spans(tile.left, tile.width, at(across, SHEET.width)) &&
              spans(tile.top, tile.height, at(down, SHEET.height)),
          ),
        );
      }
    }),
    { seed: 20, numRuns: 500 },
  );
});

test('a pinch keeps what is under the fingers there, and ends on the sharpest tiles', () => {
  const stage = { surface: SHEET, frame: { width: 390, height: 700 }, maxScale: 5 };
  const before = lookingAt(stage, [1500, 1000], 0.5);
  const after = zoomedAt(stage, before, [100, 200], 2);
  assert.deepEqual(toSurface(after, [100, 200]), toSurface(before, [100, 200]));
  assert.equal(tileLayers(SHEET, SHARPEST, { ...stage.frame, ...after }, 3).at(-1)!.pixel, 0.48);
});
