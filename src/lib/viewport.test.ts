import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distance, type Point } from '@quoin/contract/points';
import fc from 'fast-check';
import { keptInFrame, middleOf, showing, toScreen, zoomedAt } from './viewport';

const between = (min: number, max: number) => fc.integer({ min, max });
const sizes = fc.record({ width: between(200, 3000), height: between(200, 3000) });
const stages = fc.record({ surface: sizes, frame: sizes, maxScale: fc.constant(1000) });
const isAt = (one: Point, other: Point) => distance(one, other) < 1e-6;

test('a pinch holds whatever part of the page is under it, at an edge too', () => {
  const share = between(0, 10).map((tenths) => tenths / 10);
  const steps = fc.array(between(100, 150));
  const property = fc.property(stages, share, share, steps, (stage, across, down, percents) => {
    const point: Point = [across * stage.surface.width, down * stage.surface.height];
    let placing = showing(stage, []);
    const focus = toScreen(placing, point);
    for (const percent of percents) {
      placing = zoomedAt(stage, placing, focus, (placing.scale * percent) / 100);
      assert.ok(isAt(toScreen(placing, point), focus));
    }
  });
  fc.assert(property, { seed: 1 });
});

test('a whole page stays centred, and a zoomed one stops with its corner in the middle', () => {
  const property = fc.property(stages, (stage) => {
    const { scale } = showing(stage, []);
    const flung = (zoom: number) => keptInFrame(stage, { scale: scale * zoom, x: 1e6, y: 1e6 });
    assert.ok(isAt(toScreen(flung(1), middleOf(stage.surface)), middleOf(stage.frame)));
    assert.ok(isAt(toScreen(flung(3), [0, 0]), middleOf(stage.frame)));
  });
  fc.assert(property, { seed: 1 });
});
