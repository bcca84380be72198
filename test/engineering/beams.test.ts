import assert from 'node:assert/strict';
import { test } from 'node:test';
import { criticalMoment } from '@quoin/engine/beams/buckling';
import { actions } from '@quoin/engine/beams/combinations';
import { stabilityOf } from '@quoin/engine/beams/stability';
import { calculate, previewOf } from '@quoin/engine/calculate';
import { heightsOn } from '@quoin/engine/beams/layout';
import { evaluate, resolveInputs } from '@quoin/engine/evaluate';
import { calcType } from '@quoin/engine/library';
import { finish, inSlices } from '@quoin/engine/work';
import fc from 'fast-check';
import { anyInputs } from './arbitraryInputs';
import { LARGEST_BEAM } from './sampleBeams';
import { work } from './work';

const STEEL = calcType('steel-beam');

function assertClose(actual, expected, within, what = '') {
  const room = within * Math.abs(expected) + 1e-6;
  assert.ok(Math.abs(actual - expected) <= room, `${what} is ${actual}, not ${expected}`);
}

const spansOf = ({ span, moreSpans }) => [span, ...moreSpans.map(({ length }) => length)];
const total = (values) => values.reduce((sum, value) => sum + value, 0);
const lengthOf = (beam) => total([beam.leftOverhang, ...spansOf(beam), beam.rightOverhang]);

function mirrored(beam) {
  const [span, ...rest] = spansOf(beam).reverse();
  const length = lengthOf(beam);
  const flipped = (x) => Math.max(0, length - x);
  return {
    ...beam,
    span,
    moreSpans: rest.map((each) => ({ length: each })),
    leftOverhang: beam.rightOverhang,
    rightOverhang: beam.leftOverhang,
    loads: beam.loads.map((row) => ({
      ...row,
      from: flipped(row.kind === 'point' ? row.from : row.to),
      to: flipped(row.from),
    })),
  };
}

for (const key of ['steel-beam', 'timber-beam']) {
  const always = (holds) =>
    fc.assert(fc.property(anyInputs(calcType(key)), holds), { seed: 1857, numRuns: 30 });

  test(`${key}: reactions balance the loads, in force and in moment`, () => {
    always((inputs) => {
      const sheet = finish(evaluate(calcType(key), inputs));
      const length = lengthOf(inputs);
      const whole = { kind: 'line', from: 0, to: length, gk: inputs.gk + sheet.value('g_sw') };
      const loads = [whole, ...inputs.loads].map(({ kind, from, to, gk }) =>
        kind === 'point' ? [gk, from] : [gk * (to - from), (from + to) / 2],
      );
      const reactions = [0, ...spansOf(inputs)].map((_, index, spans) => [
        sheet.value(`R_${index + 1},G`),
        inputs.leftOverhang + total(spans.slice(0, index + 1)),
      ]);
      const force = (forces) => total(forces.map(([value]) => value));
      const centre = (forces) => total(forces.map(([value, x]) => value * x)) / force(forces);
      assertClose(force(reactions), force(loads), 1e-9);
      assert.ok(Math.abs(centre(reactions) - centre(loads)) < 0.0005);
    });
  });

  test(`${key}: a mirrored beam gives mirrored results`, () => {
    always((inputs) => {
      const [one, other] = [inputs, mirrored(inputs)].map((beam) => work(key, beam));
      const supports = spansOf(inputs).length + 1;
      for (const [check, utilisation] of Object.entries(one.utilisations)) {
        assertClose(other.utilisations[check], utilisation, 1e-4, check);
      }
      for (const [result, value] of Object.entries(one.results)) {
        const opposite = result
          .replace(/(?<=reaction|tieForce)\d/, (n) => String(supports + 1 - Number(n)))
          .replace(
            /(?<=eflection\D*)(\d|Left|Right)$/,
            (n) => ({ Left: 'Right', Right: 'Left' })[n] ?? supports - Number(n),
          );
        if (/reaction|eflection|^(mSag|mHog|vEd)$/.test(result))
          assertClose(other.results[opposite], value, 1e-6, result);
      }
    });
  });
}

test('a uniform load entered as a row gives what the textbook formulas give', () => {
  for (const key of ['steel-beam', 'timber-beam']) {
    const byFormula = work(key, { span: 4, gk: 3, qk: 2 }).results;
    const loads = [{ kind: 'line', from: 0, to: 4, gk: 3, qk: 2 }];
    const { wEd: _, ...analysed } = work(key, { span: 4, gk: 0, qk: 0, loads }).results;
    for (const [result, value] of Object.entries(analysed))
      assertClose(value, byFormula[result], 0.005, result);
  }
});

test('a central point load buckles a beam as the factors of ENV 1993-1-1 say', () => {
  const loads = [{ kind: 'point', from: 3, gk: 5000 }];
  for (const [loadLevel, expected] of Object.entries({
    top: 165.0,
    centre: 232.7,
    bottom: 328.2,
  })) {
    assertClose(
      work('steel-beam', { gk: 0, qk: 0, loads, loadLevel }).results.mCr,
      expected,
      0.012,
    );
  }
});

test('the search dismisses no combination that would have buckled sooner', () => {
  const continuous = anyInputs(STEEL).filter(({ moreSpans }) => moreSpans.length > 0);
  const property = fc.property(continuous, (inputs) => {
    const sheet = finish(evaluate(STEEL, inputs));
    const [Iz, It, Iw, W, fy] = sheet.read('I_z', 'I_t', 'I_w', 'W_y', 'f_y');
    const member = {
      lateral: 2.1 * Iz,
      torsion: 0.81 * It,
      warping: 2.1e-4 * Iw,
      ...heightsOn(sheet),
    };
    const stands = finish(stabilityOf(sheet.resultOf(actions), member));
    const utilisationAt = sheet.checkFrom('ltb', 'M_Ed,LT', 'M_cr');
    const every = sheet
      .resultOf(actions)
      .combinations.map((each) =>
        utilisationAt(each.moment.value, finish(criticalMoment(stands, each, (W * fy) / 40))),
      );
    assertClose(sheet.value('M_Ed,LT') / sheet.value('M_b,Rd'), Math.max(...every), 1e-5);
  });
  fc.assert(property, { seed: 1899, numRuns: 20 });
});

test('a load off the beam, or one that runs backwards, is refused at its cell', () => {
  const refusedAt = (sent, field) =>
    assert.throws(
      () => work('steel-beam', sent),
      ({ fields }) => Object.keys(fields).join() === field,
    );
  refusedAt({ loads: [{ id: 'a', kind: 'point', from: 6.001 }] }, 'loads.a.from');
  refusedAt({ loads: [{ id: 'a', kind: 'line', from: 1, to: 7 }] }, 'loads.a.to');
  refusedAt({ loads: [{ id: 'a', kind: 'line', from: 2, to: 2 }] }, 'loads.a.to');
  refusedAt({ loads: [{ id: 'a', kind: 'line', from: 2 }] }, 'loads.a.to');
  refusedAt({ loads: [{ id: 'a', kind: 'line', from: 1, to: 2, gk: 501 }] }, 'loads.a.gk');
  refusedAt({ leftOverhang: 0.05 }, 'leftOverhang');
  assert.doesNotThrow(() =>
    work('steel-beam', { loads: [{ kind: 'point', from: 6.0004, gk: 501 }] }),
  );
});

test('the trace of a numerical step names the method, the pattern and the place', () => {
  const { trace } = calculate(STEEL, resolveInputs(STEEL, { moreSpans: [{ length: 6 }] }));
  const { formula, substitution } = trace.find(({ resultKey }) => resultKey === 'mSag');
  assert.match(formula, /three-moment equation/);
  assert.match(substitution, /^1\.35 G \+ 1\.5 Q on span 1, at 2\.441 m\. Reactions 57\.53, /);
});

test('a tied-down beam passes uplift, and gives the force in the tie', () => {
  const lifted = { span: 2, rightOverhang: 3 };
  const { results, utilisations } = work('steel-beam', { ...lifted, heldDown: 'yes' });
  assert.ok(work('steel-beam', lifted).utilisations.uplift > 1);
  assert.deepEqual([utilisations.uplift, results.tieForce1], [0, -results.reaction1Min]);
  assert.ok(results.reaction1G < 0 && !('tieForce2' in results));
});

test('the largest beam stops for other work, and can be abandoned there', async (context) => {
  let now = 0;
  context.mock.method(Date, 'now', () => (now += 1));
  const preview = () => previewOf(STEEL, resolveInputs(STEEL, LARGEST_BEAM));
  let pauses = 0;
  assert.deepEqual(await inSlices(preview(), async () => (pauses += 1)), finish(preview()));
  assert.ok(pauses > 50);
  await assert.rejects(
    inSlices(preview(), () => Promise.reject(new Error('Left'))),
    /Left/,
  );
});
