import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { metresPerPointOf, quantityOf, tracingProblem } from './measurements';
import { crossesItself, enclosedArea, pathLength, type Point } from './points';

const outline = (text: string) =>
  text.split(' ').map((pair) => pair.split(',').map(Number) as Point);

test('an outline is refused if it crosses or touches itself, and not for a repeated corner', () => {
  const problem = (text: string) => tracingProblem({ kind: 'area', points: outline(text) });
  assert.match(problem('0,0 4,4 4,0 0,4')!, /crosses itself/);
  assert.match(problem('0,0 2,2 6,6 6,0 2,2 0,4')!, /crosses itself/);
  assert.match(problem('0,0 4,0 4,4 0,4 0,0 4,0 4,4 0,4')!, /crosses itself/);
  assert.match(problem('0,0 2,2 4,4')!, /not in a line/);
  assert.equal(problem('0,0 2,0 4,0 4,0 4,4 2,1 0,4 0,0'), undefined);
});

test('an inch of paper at an eighth to the foot is eight feet, and nothing without a scale', () => {
  const inch = { kind: 'length' as const, points: outline('0,0 72,0') };
  assert.equal(quantityOf(inch, metresPerPointOf({ ratio: 96 })), '2.438');
  assert.equal(quantityOf(inch, undefined), null);
});

test('a stepped outline measures as its strips do, however it is turned, moved or traced', () => {
  const steps = fc.array(fc.integer({ min: 1, max: 500 }), { minLength: 1, maxLength: 20 });
  const near = (a: number, b: number) => assert.ok(Math.abs(a - b) < 1e-6, `${a}, not ${b}`);
  const property = fc.property(
    steps,
    fc.nat(359),
    fc.nat(3000),
    fc.boolean(),
    (heights, degrees, shift, isBackwards) => {
      const tops = heights.flatMap((y, n): Point[] => [
        [10 * n, y],
        [10 * n + 10, y],
      ]);
      const upright: Point[] = [[0, 0], ...tops, [10 * heights.length, 0]];
      const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
      const moved = upright.map(([x, y]): Point => [x * cos - y * sin + shift, x * sin + y * cos]);
      if (isBackwards) moved.reverse();
      assert.equal(crossesItself(moved), false);
      near(enclosedArea(moved), 10 * heights.reduce((sum, height) => sum + height));
      near(pathLength(moved), pathLength(upright));
    },
  );
  fc.assert(property, { seed: 20, numRuns: 300 });
});
