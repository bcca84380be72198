import { RECOMMENDED_VALUES } from '../clauses/actions';
import * as concrete from '../clauses/concrete';
import { choice, quantity } from '../declareInputs';
import { check, detailingCheck, result, step } from '../declareSteps';
import { defineType } from '../defineType';
import { lapElevation } from '../drawing/concreteDetails';

const { ec2, BAR_SIZES } = concrete;

const NEEDED = { roundUp: 0 };
const ANSWER = { ...NEEDED, isAnswer: true };

export const rebarLap = defineType({
  type: 'rebar-lap',
  version: 1,
  name: 'Bar lap and anchorage',
  discipline: 'Concrete',
  summary: 'The lap and anchorage lengths of straight ribbed bars.',
  standard: concrete.EN_1992,
  assumptions: [
    'Single, straight, ribbed bars of equal size.',
    'No credit for hooks, links, welded bars or transverse pressure: α₁ = α₃ = α₄ = α₅ = 1.',
    'The two lapped bars are no further apart than 4 diameters and 50 mm.',
    `${RECOMMENDED_VALUES} The long-term factor on tensile strength is 1.`,
    'Required lengths are shown rounded up to the millimetre.',
  ],
  notChecked: [
    'Staggering of laps (8.7.2)',
    'Transverse steel (8.7.4)',
    'Bundles and mesh',
    'The other rules for large bars (8.8)',
  ],

  inputs: {
    'Bar and concrete': {
      barDia: quantity('Bar diameter', 'φ', 16, 'mm', { range: [6, 50], sizes: BAR_SIZES }),
      fck: concrete.fck,
      fyk: concrete.fyk,
    },
    'Force and bond': {
      stressRatio: quantity('Stress ratio', 'r_σ', 1, '', {
        range: [0.1, 1],
        step: 0.01,
        help: 'Design stress over design yield strength. Use 1 if it is not known.',
      }),
      force: choice('Bar is in', 'tension', { tension: 'Tension', compression: 'Compression' }),
      bond: choice(
        'Bond condition',
        'good',
        { good: 'Good', poor: 'Poor' },
        'Top bars in a pour deeper than 250 mm are usually in poor bond (Figure 8.2).',
      ),
    },
    Position: {
      cover: quantity('Least cover to this bar', 'c', 30, 'mm', {
        range: [10, 150],
        step: 5,
        help: 'To the face or the side, whichever is less.',
      }),
      clearSpacing: quantity('Clear gap to the next bar or lap', 'a', 100, 'mm', {
        range: [20, 500],
        step: 5,
      }),
      percentLapped: quantity('Bars lapped at one section', 'ρ_1', 100, '%', {
        range: [1, 100],
        step: 1,
      }),
      leastDimension: quantity('Least dimension of the member', 'h_min', 300, 'mm', {
        range: [100, 5000],
        step: 25,
        help: 'Matters only for bars over 32 mm.',
      }),
    },
    Lap: {
      lapProvided: quantity('Lap provided', 'l_prov', 800, 'mm', { range: [50, 10000], step: 25 }),
    },
  },
  // A weaker steel shortens the lap only by carrying less, so its grade is no remedy.
  design: ['lapProvided', 'fck', 'barDia'],
  figures: (sheet) => [lapElevation(sheet)],
  member: (sheet) => sheet.text('{φ} mm bars, {l_prov} mm lap'),

  steps: {
    Bond: [
      step('Strength that counts for bond', 'MPa', ec2('8.4.2(2)'))`
        f_ck,b = min(f_ck, 60)`,
      concrete.meanTensileStrength('f_ck,b'),
      result('fctd', 'Design tensile strength', 'MPa', ec2('(3.16), 8.4.2(2)'))`
        f_ctd = 0.7·f_ctm/1.5`,
      step('Bond condition factor', '', ec2('8.4.2(2)'))`
        η_1 = 1     if bond is good
        η_1 = 0.7   if bond is poor`,
      step('Bar size factor', '', ec2('8.4.2(2)'))`
        η_2 = min(1, (132 − φ)/100)`,
      result('fbd', 'Design bond strength', 'MPa', ec2('(8.2)'))`
        f_bd = 2.25·η_1·η_2·f_ctd`,
    ],
    Anchorage: [
      concrete.designYieldStrength,
      result('sigmaSd', 'Design stress in the bar', 'MPa', ec2('8.4.3(2)'))`
        σ_sd = r_σ·f_yd`,
      result('lbRqd', 'Basic anchorage length', 'mm', ec2('(8.3)'), NEEDED)`
        l_b,rqd = φ·σ_sd/(4·f_bd)`,
      step('Cover dimension', 'mm', ec2('Figure 8.3'))`
        c_d = min(c, a/2)   if force is tension`,
      result('alpha2', 'Cover factor', '', ec2('Table 8.2'))`
        α_2 = min(max(1 − 0.15·(c_d − φ)/φ, 0.7), 1)   if force is tension
        α_2 = 1                                        if force is compression`,
      result('lbMin', 'Minimum anchorage length', 'mm', ec2('(8.6), (8.7)'), NEEDED)`
        l_b,min = max(0.3·l_b,rqd, 10·φ, 100)   if force is tension
        l_b,min = max(0.6·l_b,rqd, 10·φ, 100)   if force is compression`,
      result('lbd', 'Design anchorage length', 'mm', ec2('(8.4)'), ANSWER)`
        l_bd = max(α_2·l_b,rqd, l_b,min)`,
    ],
    Lap: [
      result('alpha6', 'Factor for the share of bars lapped', '', ec2('8.7.3(1)'))`
        α_6 = min(max(√(ρ_1/25), 1), 1.5)`,
      result('l0Min', 'Minimum lap length', 'mm', ec2('(8.11)'), NEEDED)`
        l_0,min = max(0.3·α_6·l_b,rqd, 15·φ, 200)`,
      result('l0', 'Design lap length', 'mm', ec2('(8.10)'), ANSWER)`
        l_0 = max(α_2·α_6·l_b,rqd, l_0,min)`,
    ],
  },

  checks: [
    check('lap', 'Lap length', ec2('8.7.3'))`l_0/l_prov`,
    detailingCheck('largeBar', 'Lapping a large bar', ec2('8.8(4)'))`
      r_σ/0.8   if φ > 32 and h_min < 1000
      0         if φ ≤ 32
      0         if h_min ≥ 1000`,
  ],
});
