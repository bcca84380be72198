import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { outcomeOf } from '@quoin/engine/calculate';
import { resolveInputs } from '@quoin/engine/evaluate';
import { CALC_TYPES } from '@quoin/engine/library';
import cases from './referenceCases.json';

// Each case's `source` credits the library or published example that its values came from.
for (const type of CALC_TYPES.filter(({ checks }) => checks.length > 0)) {
  describe(`${type.type} agrees with outside references`, () => {
    const own = cases.filter((each) => each.type === type.type);

    test('has exactly the defaults, results and checks of its first case', () => {
      const [{ inputs, expect, checks }] = own;
      const defaults = resolveInputs(type, {});
      const outcome = outcomeOf(type, defaults);
      const keysOf = (list) => list.map(({ key }) => key).sort();
      assert.deepEqual(defaults, inputs);
      assert.deepEqual(
        keysOf(outcome.results.filter(({ key, load }) => !load || key in expect)),
        Object.keys(expect).sort(),
      );
      assert.deepEqual(keysOf(outcome.checks), Object.keys(checks).sort());
    });

    for (const { name, source, inputs, expect, checks, tolerance } of own) {
      test(name ?? source.split(/\. (?:Outside|Own)/)[0], () => {
        const outcome = outcomeOf(type, resolveInputs(type, inputs));
        for (const [key, expected] of Object.entries(expect)) {
          const value = outcome.results.find((result) => result.key === key)?.value;
          assert.ok(
            Math.abs(value - expected) <= tolerance * Math.abs(expected) + 1e-9,
            `${key} is ${value}, not ${expected}. Source: ${source}`,
          );
        }
        for (const [key, pass] of Object.entries(checks)) {
          assert.equal(outcome.checks.find((check) => check.key === key)?.pass, pass, key);
        }
      });
    }
  });
}
