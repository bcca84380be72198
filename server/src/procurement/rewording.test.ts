import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSameUnit, isSameWording } from './rewording';

test('a typo, an accent or a hyphen leaves the wording the same', () => {
  for (const [one, other] of [
    ['Precast lintles', 'Precast lintels'],
    ['Concret in foundtions', 'Concrete in foundations.'],
    ['Substructer', 'SUBSTRUCTURE'],
    ['Damp proof course, 100mm', 'Dampproof course 100 mm'],
    ['Beton arme', 'Béton armé'],
  ]) {
    assert.ok(isSameWording(one, other), one);
  }
});

test('another figure, prefix, mark or word is other work', () => {
  for (const [one, other] of [
    ['Lintels', 'Steel beams'],
    ['Slab 150 mm thick', 'Slab 250 mm thick'],
    ['Cable 1.5 mm', 'Cable 15 mm'],
    ['Depth ≤ 2 m', 'Depth > 2 m'],
    ['Internal doors', 'External doors'],
    ['Reinforced concrete', 'Unreinforced concrete'],
    ['Door type A', 'Door type B'],
    ['Supply doors', 'Supply and fix doors'],
  ]) {
    assert.ok(!isSameWording(one, other), one);
  }
});

test('a unit is the same only in another spelling', () => {
  assert.ok(isSameUnit('m³', 'Cu.m') && isSameUnit('No.', 'nr'));
  assert.ok(!isSameUnit('m2', 'm3') && !isSameUnit('t', 'ton') && !isSameUnit('kg', ''));
});
