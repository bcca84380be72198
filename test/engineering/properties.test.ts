import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { formatUtilisation } from '@quoin/contract/calcChecks';
import { figureSchema, LABEL_SIZE, LETTER_WIDTH } from '@quoin/contract/calcFigure';
import { setFormula } from '@quoin/contract/calcFormula';
import { inputProblems, inputValues, startingValues } from '@quoin/contract/calcInputs';
import { calculationSheet, SUBSCRIPT } from '@quoin/contract/calcTrace';
import { calculate } from '@quoin/engine/calculate';
import { CALC_TYPES, memberOf } from '@quoin/engine/library';
import { FONTS } from '@quoin/server/pdf/fonts';
import { canDraw } from '@quoin/server/pdf/openFont';
import fc from 'fast-check';
import { anyInputs, nearDefaults, runsFor, verdictOn } from './arbitraryInputs';
import { calculator, readBack } from './calculator';

const SYMBOL = new RegExp(`\\p{L}+′?(?:${SUBSCRIPT.source})?`, 'gu');
const BUILT_IN = ['π', 'Σ', 'min', 'max', 'exp', 'ln', 'log', 'sin', 'cos', 'tan', 'atan'];

for (const type of CALC_TYPES) {
  // Every property is tried on the same revisions, since working them out takes most of the time.
  const inputs = fc.oneof({ weight: 3, arbitrary: anyInputs(type) }, nearDefaults(type));
  let revisions;
  function always(runs, holds) {
    revisions ??= fc
      .sample(inputs, { seed: 1992, numRuns: runsFor(type, 300) })
      .map((values) => calculate(type, values));
    for (const revision of revisions.slice(0, runsFor(type, runs))) {
      try {
        holds(revision);
      } catch (cause) {
        throw new Error(`Fails for ${JSON.stringify(inputValues(revision.inputs))}`, { cause });
      }
    }
  }

  describe(type.type, () => {
    test('has defaults that are in range and pass', () => {
      const defaults = inputValues(type.inputs);
      assert.deepEqual(inputProblems(type.inputs, defaults), {});
      assert.equal(verdictOn(type, defaults), true);
    });

    test('has national choices that are in range', () => {
      for (const choices of ['recommended', 'UK']) {
        assert.deepEqual(inputProblems(type.inputs, startingValues(type.inputs, choices)), {});
      }
    });

    test('names its member from its inputs alone', () => {
      always(20, (revision) =>
        assert.match(memberOf(type, inputValues(revision.inputs)), /^(?!.*NaN).*\d/),
      );
    });

    test('names only its own inputs as design inputs and in refusals', () => {
      const keys = type.inputs.map(({ key }) => key);
      const named = [
        ...type.design,
        ...type.pairs.flat(),
        ...type.refusals.flatMap(({ fields }) => fields),
      ];
      assert.deepEqual(
        named.filter((key) => !keys.includes(key)),
        [],
      );
    });

    test('gives finite results, each with a trace, and no negative utilisation', () => {
      always(300, (revision) => {
        const { results, checks, trace } = revision;
        assert.deepEqual(
          trace.map(({ resultKey }) => resultKey),
          results.map(({ key }) => key),
        );
        for (const { key, utilisation, pass } of checks) {
          assert.ok(utilisation >= 0, key);
          assert.equal(pass, utilisation <= 1 + 1e-9, key);
        }
        for (const { display } of results) assert.match(display, /^-?\d+(\.\d+)?$/);
        assert.doesNotMatch(JSON.stringify(revision), /NaN|Infinity|null|undefined/);
      });
    });

    test('prints lines that a calculator reproduces', () => {
      always(100, (revision) => {
        for (const step of calculationSheet(revision).flatMap(({ steps }) => steps)) {
          if (step.numerical) continue;
          const result = revision.results.find(({ key }) => key === step.resultKey);
          const value = result?.value ?? Number(step.display);
          const error = Math.abs(
            calculator(step.substitution) * (step.unit === '°' ? 180 / Math.PI : 1) - value,
          );
          assert.ok(error <= 1e-3 * Math.abs(value) + 1e-12, `${step.substitution} ≠ ${value}`);
        }
        for (const { substitution, utilisation } of revision.checks) {
          assert.equal(formatUtilisation(calculator(substitution)), formatUtilisation(utilisation));
        }
      });
    });

    test('keeps each line’s value when its fractions are stacked', () => {
      always(20, (revision) => {
        const lines = [
          ...calculationSheet(revision).flatMap(({ steps }) => steps),
          ...revision.checks,
        ];
        for (const { substitution } of lines.filter(({ numerical }) => !numerical)) {
          const [flat, set] = [substitution, readBack(setFormula(substitution))].map(calculator);
          assert.ok(Math.abs(set - flat) <= 1e-9 * (1 + Math.abs(flat)), substitution);
        }
      });
    });

    test('defines every symbol before it is used', () => {
      always(100, (revision) => {
        const fields = revision.inputs.flatMap((input) => input.table?.columns ?? input);
        const known = new Set([...BUILT_IN, ...fields.map(({ symbol }) => symbol)]);
        const steps = calculationSheet(revision).flatMap((section) => section.steps);
        for (const { symbol, formula, numerical } of [...steps, ...revision.checks]) {
          known.add(symbol);
          if (numerical) continue;
          for (const used of formula.match(SYMBOL) ?? []) assert.ok(known.has(used), used);
        }
      });
    });

    test('draws figures whose labels neither overlap nor leave the frame', () => {
      always(100, ({ figures }) => {
        assert.ok(figures.length > 0);
        for (const { width, height, labels, shapes, description } of figures.map((each) =>
          figureSchema.parse(each),
        )) {
          const isInside = (x, y) => x >= 0 && x <= width && y >= 0 && y <= height;
          assert.match(description, /\d/);
          for (const [point, x, y] of shapes.flatMap(({ path }) => [
            ...path.matchAll(/[ML](\S+) ([-\d.]+)/g),
          ])) {
            assert.ok(isInside(Number(x), Number(y)), point);
          }
          const boxes = labels.map((label) => ({
            ...label,
            right: label.x + label.text.length * LETTER_WIDTH,
          }));
          for (const [index, { text, x, y, right }] of boxes.entries()) {
            assert.ok(isInside(x, y - LABEL_SIZE) && isInside(right, y + 2), text);
            assert.ok(
              [...text].every((sign) => canDraw(FONTS.mono, sign)),
              text,
            );
            const meets = (other) =>
              Math.abs(other.y - y) < LABEL_SIZE && other.x < right && x < other.right;
            assert.equal(boxes.slice(0, index).find(meets), undefined, text);
          }
        }
      });
    });

    test('uses only signs that Inter has, on screen and in the report', () => {
      const everyCase = JSON.stringify(type);
      const signs = new Set(`${everyCase}${JSON.stringify(calculate(type, {}))}≤≥<>`);
      const missing = [...signs].filter(
        (sign) => !canDraw(FONTS.regular, sign) || !canDraw(FONTS.semibold, sign),
      );
      assert.deepEqual(missing, []);
    });
  });
}
