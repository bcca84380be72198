import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { outcomeOf } from '@quoin/engine/calculate';
import { resolveInputs } from '@quoin/engine/evaluate';
import { CALC_TYPES } from '@quoin/engine/library';
import beamCases from './beamCases.json';
import memberCases from './referenceCases.json';
import supportCases from './supportCases.json';
import vibrationCases from './vibrationCases.json';

const cases = [...beamCases, ...memberCases, ...supportCases, ...vibrationCases];

// Each case's `source` credits the library or published example that its values came from.
for (const type of CALC_TYPES.filter(({ checks }) => checks.length > 0)) {
  describe(`${type.type} agrees with outside references`, () => {
    const own = cases.filter((each) => each.type === type.type);

    test('has the defaults of its first case, and no check that the cases leave out', () => {
      const defaults = resolveInputs(type, {});
      assert.deepEqual(defaults, { ...defaults, ...own[0].inputs });
      for (const { key } of outcomeOf(type, defaults).checks) {
        assert.ok(
          own.some(({ checks }) => key in checks),
          key,
        );
      }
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
