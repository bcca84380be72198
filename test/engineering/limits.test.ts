import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startingValues } from '@quoin/contract/calcInputs';
import { STEEL_SECTIONS } from '@quoin/engine/clauses/steelSections';
import { calcType } from '@quoin/engine/library';
import fc from 'fast-check';
import { anyInputs } from './arbitraryInputs';
import { work } from './work';

test('inputs that are impossible together are refused at each field, but the limit is allowed', () => {
  const cases = [
    ['rc-beam', { span: 1.64 }, { span: 1.65 }, ['span', 'h']],
    ['rc-beam', { h: 200, cover: 82 }, { h: 200, cover: 81 }, ['h', 'cover', 'linkDia', 'barDia']],
    [
      'concrete-early-strength',
      { requiredStrength: 31 },
      { requiredStrength: 30 },
      ['requiredStrength', 'fck'],
    ],
    ['pad-footing', { thickness: 1.01 }, { thickness: 1 }, ['thickness', 'depth']],
    [
      'pipe-pressure-loss',
      { roughness: 2.51 },
      { innerDiameter: 5.6, roughness: 0.28 },
      ['roughness', 'innerDiameter'],
    ],
  ];
  for (const [type, impossible, allowed, named] of cases) {
    assert.throws(
      () => work(type, impossible),
      ({ fields }) => Object.keys(fields).join() === named.join(),
    );
    assert.doesNotThrow(() => work(type, allowed));
  }
});

test('every listed section can be used as a beam and as a column', () => {
  const sections = Object.keys(STEEL_SECTIONS);
  assert.equal(sections.length, 211);
  for (const section of sections) {
    assert.ok(work('steel-beam', { section }).results.sectionClass <= 3, section);
    assert.ok(work('steel-column', { section, fyRule: 'EN10025' }).results.nbRdZ > 0, section);
  }
});

test('a beam with h/b of exactly 2 takes the better curve', () => {
  assert.equal(work('steel-beam', { section: 'IPE270' }).shown.α_LT, '0.34');
  assert.equal(work('steel-beam', { section: 'IPE330' }).shown.α_LT, '0.49');
});

test('load on the top flange lowers the critical moment, and on the bottom raises it', () => {
  const [top, centre, bottom] = ['top', 'centre', 'bottom'].map(
    (loadLevel) => work('steel-beam', { loadLevel }).results.mCr,
  );
  assert.ok(top < centre && centre < bottom);
});

test('a fully restrained beam has no buckling results', () => {
  const { results } = work('steel-beam', { restraint: 'full', gammaM1: 1.1 });
  assert.deepEqual(
    ['mCr', 'lambdaLT', 'chiLT'].filter((key) => key in results),
    [],
  );
  assert.equal(results.mbRd, results.mcRd);
});

test('the product standard lowers the yield strength above 16, 40 and 63 mm', () => {
  const strengths = ['IPE500', 'IPE550', 'UC356x406x509', 'UC356x406x551'].map(
    (section) => work('steel-column', { section, fyRule: 'EN10025' }).results.fy,
  );
  assert.deepEqual(strengths, [355, 345, 335, 325]);
});

test('bond stops improving at C60, and a required lap is shown rounded up', () => {
  assert.equal(
    work('rebar-lap', { fck: 90 }).results.fbd,
    work('rebar-lap', { fck: 60 }).results.fbd,
  );
  for (const barDia of [10, 12, 16, 20, 25, 32]) {
    const { results, shown } = work('rebar-lap', { barDia });
    assert.equal(Number(shown.l_0), Math.ceil(results.l0));
  }
});

test('a large bar may be lapped only at low stress or in a thick member', () => {
  assert.equal(work('rebar-lap', { barDia: 40 }).utilisations.largeBar, 1.25);
  assert.equal(work('rebar-lap', { barDia: 40, leastDimension: 1000 }).utilisations.largeBar, 0);
});

test('concrete passes both checks from the earliest age that is shown', () => {
  const cold = { meanTemp: 4, requiredStrength: 22 };
  const age = Number(work('concrete-early-strength', cold).shown.t_min);
  assert.ok(work('concrete-early-strength', { ...cold, age }).utilisations.strength <= 1);
  assert.ok(work('concrete-early-strength', { ...cold, age: age - 0.1 }).utilisations.strength > 1);
});

test('a pad whose load falls outside it has no resistance, and the first such case is reported', () => {
  const { results, utilisations } = work('pad-footing', { permanentMoment: 5000 });
  assert.deepEqual([results.effectiveWidthC1, results.resistanceC1], [0, 0]);
  assert.deepEqual([utilisations.bearingC1, utilisations.bearingC2], [99, 99]);
  assert.equal(results.designLoadC1, 1.35 * (600 + results.netWeight) + 1.5 * 300);
});

test('a wall that has toppled reports no pressures and fails in bearing', () => {
  const { results, utilisations } = work('retaining-wall', { toeLength: 0, heelLength: 0 });
  assert.deepEqual(
    ['maxPressure', 'minPressure'].filter((key) => key in results),
    [],
  );
  assert.equal(utilisations.bearing, 99);
});

test('a flooded drain is a failing result that says it is surcharged', () => {
  const { results, utilisations, trace } = work('gravity-drain', { flow: 10000 });
  assert.deepEqual([results.depthRatio, results.flowDepth, utilisations.capacity], [1, 150, 99]);
  assert.match(trace, /surcharged/);
  assert.doesNotMatch(work('gravity-drain', {}).trace, /surcharged/);
});

test('only flow between Reynolds numbers of 2000 and 4000 is called transitional', () => {
  const said = [0.1, 0.15, 0.21].map((flow) =>
    /transitional/.test(work('pipe-pressure-loss', { flow }).trace),
  );
  assert.deepEqual(said, [false, true, false]);
});

test('the friction factor satisfies Colebrook’s equation', () => {
  const property = fc.property(anyInputs(calcType('pipe-pressure-loss')), (inputs) => {
    const { reynolds, frictionFactor: f } = work('pipe-pressure-loss', inputs).results;
    fc.pre(reynolds >= 2000);
    const rough = inputs.roughness / (3.7 * inputs.innerDiameter);
    assert.ok(Math.abs(f - (-2 * Math.log10(rough + 2.51 / (reynolds * f ** 0.5))) ** -2) < 1e-10);
  });
  fc.assert(property, { seed: 1939, numRuns: 300 });
});

test('the depth in a drain carries the design flow, by Manning’s equation', () => {
  const property = fc.property(anyInputs(calcType('gravity-drain')), (inputs) => {
    const { depthRatio } = work('gravity-drain', inputs).results;
    fc.pre(depthRatio < 1);
    function flowAt(ratio) {
      const bore = inputs.innerDiameter / 1000;
      const angle = 2 * Math.acos(1 - 2 * ratio);
      const area = (bore ** 2 * (angle - Math.sin(angle))) / 8;
      const radius = area / ((bore * angle) / 2);
      return (1000 * area * radius ** (2 / 3)) / inputs.gradient ** 0.5 / inputs.manningN;
    }
    assert.ok(depthRatio <= 0.82);
    assert.ok(flowAt(depthRatio - 1e-8) < inputs.flow && inputs.flow < flowAt(depthRatio + 1e-8));
  });
  const trickle = { flow: 0.1, innerDiameter: 2400, gradient: 5, manningN: 0.008 };
  fc.assert(property, { seed: 1889, numRuns: 300, examples: [[trickle]] });
});

test('no resistance of zero passes, even under no load', () => {
  const resistances = {
    'masonry-bearing': { bearing: 'nRd', padCrushing: 'padRd' },
    'masonry-wall': { top: 'nRdTop', middle: 'nRdMid', base: 'nRdBase' },
    'rc-column': { bendingY: 'mRdY', bendingZ: 'mRdZ', bendingLight: 'mRdLight', biaxial: 'mRdY' },
    'pad-footing': { bearingC1: 'resistanceC1', bearingC2: 'resistanceC2' },
  };
  for (const [key, byCheck] of Object.entries(resistances)) {
    let zeros = 0;
    const property = fc.property(anyInputs(calcType(key)), (inputs) => {
      const { results, utilisations } = work(key, inputs);
      for (const [check, resistance] of Object.entries(byCheck)) {
        if (!(results[resistance] <= 0)) continue;
        zeros += 1;
        assert.equal(utilisations[check], 99);
      }
    });
    fc.assert(property, { seed: 1996, numRuns: 100 });
    assert.ok(zeros >= 10, key);
  }
  assert.equal(work('masonry-wall', { gk: 0, qk: 0, eccentricity: 50 }).utilisations.top, 99);
});

test('a column’s neutral axis balances its axial force', () => {
  const property = fc.property(anyInputs(calcType('rc-column')), (inputs) => {
    const { results, shown } = work('rc-column', inputs);
    for (const [axis, force] of Object.entries({ y: 'nEd', z: 'nEd', l: 'baseGk' })) {
      const carried = shown[`N_c,${axis}`];
      if (carried) assert.ok(Math.abs(carried / results[force] - 1) < 1e-3);
    }
  });
  fc.assert(property, { seed: 1992, numRuns: 200 });
});

test('a pad on an allowable pressure is judged by its highest unfactored pressure', () => {
  // 900 kN, with 2 × 2 × (25 × 0.5 + 19 × 0.5) = 88 kN of pad and fill, on 4 m².
  const pad = { method: 'allowable', allowableBearing: 250 };
  const pressure = (sent) => work('pad-footing', { ...pad, ...sent }).shown.p;
  assert.deepEqual(work('pad-footing', pad).utilisations, { bearing: 0.988, middleThird: 0 });
  assert.equal(pressure({ basis: 'net' }), '228');
  assert.equal(pressure({ variableMoment: 100 }), '322');
  assert.equal(pressure({ variableMoment: 494 }), '658.7');
  assert.equal(work('pad-footing', { ...pad, permanentMoment: 700 }).utilisations.bearing, 99);
});

test('a joist that only vibrates too much fails as a floor and passes as a roof', () => {
  const joist = { span: 4.3, permanentLoad: 0.25, variableLoad: 1 };
  const failing = (use) =>
    Object.entries(work('timber-joist', { ...joist, use }).utilisations).flatMap(([key, value]) =>
      value > 1 ? key : [],
    );
  assert.deepEqual(failing('floor'), ['unitDeflection']);
  assert.deepEqual(failing('roof'), []);
});

test('joists hand down a line load, and a concrete beam a point load', () => {
  const { shown: joists } = work('timber-joist', {});
  const { shown: beam } = work('rc-beam', {});
  assert.deepEqual(
    [joists.G_base, joists.Q_base, beam.G_base, beam.Q_base],
    ['1.324', '2.85', '57.38', '30'],
  );
});

test('a project’s national choices give a type its starting values', () => {
  const start = (key, choices) => startingValues(calcType(key).inputs, choices);
  assert.deepEqual(start('steel-beam', 'UK'), { fyRule: 'EN10025', eta: 1 });
  assert.deepEqual(start('rc-beam', 'UK'), { alphaCc: 0.85 });
  assert.deepEqual(start('masonry-wall', 'recommended'), { kRule: 'EN', creepLimit: 15 });
});
