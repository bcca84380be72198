import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { valuesOf } from '@quoin/contract/calcChanges';
import { inputProblem } from '@quoin/contract/calcInputs';
import { outcomeOf } from '@quoin/engine/calculate';
import { resolveInputs } from '@quoin/engine/evaluate';
import { CALC_TYPES, calcType } from '@quoin/engine/library';
import { sectionChoices } from '@quoin/engine/sectionChoices';
import * as solver from '@quoin/engine/solve';
import { finish } from '@quoin/engine/work';
import fc from 'fast-check';
import { anyInputs, nearDefaults, runsFor, verdictOn } from './arbitraryInputs';
import { FAILING } from './failingDesigns';

const solve = (...given) => finish(solver.solve(...given));
const passingChanges = (...given) => finish(solver.passingChanges(...given));

function answer(key, sent, vary) {
  const type = calcType(key);
  return solve(type, resolveInputs(type, sent), vary).value;
}

test('offers whole bars, real sizes and round dimensions', () => {
  const overloaded = { gk: 24, qk: 16 };
  assert.equal(answer('rc-beam', overloaded, 'barCount'), 5);
  assert.equal(answer('rc-beam', overloaded, 'barDia'), 25);
  assert.equal(answer('rc-beam', overloaded, 'h'), 625);
  assert.equal(answer('rc-beam', overloaded, 'span'), 5.65);
  assert.equal(answer('cable-voltage-drop', { length: 70 }, 'crossSection'), 10);
});

test('keeps a dimension that already passes, but not a bar size that is not made', () => {
  assert.equal(answer('rc-beam', { h: 553 }, 'h'), 553);
  assert.equal(answer('rc-beam', { barDia: 21 }, 'barDia'), 20);
});

test('takes steel away where more of it fails', () => {
  assert.equal(answer('rc-beam', { barDia: 40 }, 'barDia'), 25);
  assert.equal(answer('rc-beam', { barCount: 12 }, 'barCount'), 5);
});

test('gives the lightest passing section of the same family', () => {
  assert.equal(answer('steel-beam', { section: 'IPE600' }, 'section'), 'IPE360');
  assert.equal(answer('steel-beam', { gk: 12, qk: 11 }, 'section'), 'IPE400');

  const type = calcType('steel-beam');
  const inputs = resolveInputs(type, {
    span: 9,
    gk: 20,
    restraint: 'full',
    section: 'UB127x76x13',
  });
  const massOf = (name) => Number(name.split('x')[2]);
  const passing = type.inputs[0].options.filter(
    (section) => section.startsWith('UB') && verdictOn(type, { ...inputs, section }),
  );
  assert.equal(massOf(solve(type, inputs, 'section').value), Math.min(...passing.map(massOf)));
});

test('says so where no value passes', () => {
  const type = calcType('steel-beam');
  const hopeless = resolveInputs(type, { span: 25, gk: 500 });
  assert.deepEqual(solve(type, hopeless, 'section'), { value: null, results: [], checks: [] });
});

test('skips values that are impossible with the other inputs', () => {
  assert.equal(answer('rc-beam', { span: 1 }, 'span'), 1.65);
  assert.equal(answer('pad-footing', { thickness: 2 }, 'thickness'), 1);
});

test('refuses an impossibility that the varied input cannot mend, and an unknown input', () => {
  assert.throws(() => answer('rc-beam', { span: 1 }, 'fck'), /deep beam/);
  assert.throws(() => answer('rc-beam', {}, 'constructor'), /vary must be one of/);
});

test('makes a padstone both longer and deeper, where neither will do alone', () => {
  const type = calcType('masonry-bearing');
  const inputs = resolveInputs(type, { gk: 35 });
  const { value, together } = solve(type, inputs, 'padLength');
  assert.deepEqual([value, valuesOf(together)], [null, { padLength: 440, padDepth: 365 }]);
  assert.equal(verdictOn(type, { ...inputs, ...valuesOf(together) }), true);
});

test('lists every section with its weight and utilisation, the lightest that passes first', () => {
  const type = calcType('steel-beam');
  const inputs = resolveInputs(type, {});
  const choices = finish(sectionChoices(type, inputs));
  const order = choices.map(({ pass, weight }) => (pass ? 0 : 1000) + weight);
  assert.equal(choices.length, 211);
  assert.deepEqual(
    order,
    order.toSorted((a, b) => a - b),
  );
  assert.equal(choices.find(({ section }) => section === 'IPE360').weight, 57.1);
  for (const { section, pass } of choices)
    assert.equal(verdictOn(type, { ...inputs, section }), pass);
});

for (const type of CALC_TYPES.filter(({ checks }) => checks.length > 0)) {
  describe(type.type, () => {
    const anyInput = fc.noBias(fc.constantFrom(...type.inputs.filter(({ table }) => !table)));

    test('gives only answers that are in range and pass', () => {
      const start = fc.oneof(anyInputs(type), nearDefaults(type));
      let answered = 0;
      const property = fc.property(start, anyInput, (inputs, input) => {
        const { value, ...outcome } = solve(type, inputs, input.key);
        if (value === null) return;
        answered += 1;
        assert.equal(inputProblem(input, value), undefined);
        assert.deepEqual(outcome, outcomeOf(type, { ...inputs, [input.key]: value }));
        assert.ok(outcome.checks.every(({ pass }) => pass));
      });
      fc.assert(property, { seed: 1993, numRuns: runsFor(type, 150) });
      assert.ok(answered >= runsFor(type, 10));
    });

    test('misses no nearer value that a full calculation would pass', () => {
      const failing = nearDefaults(type).filter((inputs) => !verdictOn(type, inputs));
      const property = fc.property(failing, anyInput, (inputs, { key, options }) => {
        const candidates = [...type.candidates.get(key)(inputs[key])];
        const distance = (value) => (options ? 0 : Math.abs(value - inputs[key]));
        const nearest = candidates
          .sort((a, b) => distance(a) - distance(b))
          .find((value) => verdictOn(type, { ...inputs, [key]: value }));
        assert.equal(solve(type, inputs, key).value, nearest ?? null);
      });
      fc.assert(property, { seed: 1997, numRuns: runsFor(type, 20) });
    });

    test('mends a failing design by design inputs alone, the usual remedy first', () => {
      const [sent, remedy] = FAILING[type.type];
      const inputs = resolveInputs(type, sent);
      const changes = passingChanges(type, inputs).flatMap((each) => each.changes);
      assert.equal(changes[0].key, remedy);
      for (const { key, from, to } of changes) {
        assert.ok(type.inputs.find((input) => input.key === key).design, key);
        assert.equal(from, inputs[key]);
        assert.equal(verdictOn(type, { ...inputs, [key]: to }), true);
      }
      assert.deepEqual(passingChanges(type, resolveInputs(type, {})), []);
    });

    test('never counts a span, load, soil value, cover, limit or factor as a design input', () => {
      const facts =
        /span|load|^[gq]k$|^.Ed$|moment|soil|angle|cover|restraint|bond|limit|gamma|alpha|^max|^min|required|flow|current/i;
      assert.deepEqual(
        type.design.filter((key) => facts.test(key)),
        [],
      );
    });
  });
}
