import assert from 'node:assert/strict';
import { test } from 'node:test';
import { numberLocale } from '@quoin/contract/numberLocale';
import { readKnownLength, readRatio } from './scaleForm';
import { takeOffOf } from './takeOff';
import { withoutRepeats } from './tracing';

const page = { documentId: 'plan', page: 1 };
const [from, to] = [
  [0, 0],
  [100, 0],
] as [number, number][];
const wall = {
  kind: 'measurement',
  state: 'pending',
  payload: { ...page, id: 'wall', kind: 'length', points: [from, to] },
};
const scale = (state: string) => ({
  kind: 'scale',
  state,
  baseVersion: 1,
  payload: { ...page, from, to, metres: 7 },
});
const theirs = { id: 'plan:1', metresPerPoint: 0.05, version: 2 };

const shown = (scales, ...items) => takeOffOf({ scales, measurements: [] }, items);

test('a length has no figure until its page has a scale, which may be only queued', () => {
  assert.equal(shown([], wall).measurements[0].quantity, null);
  assert.equal(shown([], scale('pending'), wall).measurements[0].quantity, '7');
  assert.equal(shown([], scale('failed'), wall).measurements[0].quantity, null);
});

test('a queued scale does not pass for having seen a colleague’s, and gives way to it in a conflict', () => {
  assert.equal(shown([theirs], scale('pending')).scales.get('plan:1')?.version, 1);
  assert.equal(shown([theirs], scale('conflict'), wall).measurements[0].quantity, '5');
});

test('a second tap counts nothing twice, but a run may end where it began', () => {
  assert.deepEqual(withoutRepeats('count', [from, to, to, from]), [from, to]);
  assert.deepEqual(withoutRepeats('length', [from, to, to, from]), [from, to, from]);
});

test('a known length is read in metres, millimetres, or feet and inches', () => {
  const locale = numberLocale('en-GB');
  const metres = (length, unit, inches = '') =>
    readKnownLength({ length, unit, inches }, locale).value;
  assert.deepEqual(
    [
      metres('7.2', 'm', '6'),
      metres('7200', 'mm'),
      metres('24', 'ft', '6'),
      metres('0', 'm'),
      metres('-2', 'ft', '30'),
      metres('x', 'm'),
    ],
    [7.2, 7.2, 7.4676, undefined, undefined, undefined],
  );
  assert.deepEqual(
    ['1:50', '96', '0', '2:1'].map((ratio) => readRatio({ ratio }, locale).value),
    [50, 96, undefined, undefined],
  );
});
