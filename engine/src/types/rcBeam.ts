import {
  handedDown,
  LOAD_COMBINATION,
  loads,
  RECOMMENDED_VALUES,
  simpleSpanActions,
} from '../clauses/actions';
import * as concrete from '../clauses/concrete';
import * as flexure from '../clauses/concreteFlexure';
import { quantity } from '../declareInputs';
import { check, detailingCheck, result, step } from '../declareSteps';
import { defineType } from '../defineType';
import { simpleSpanFigure, simpleSpanForces } from '../drawing/beams';
import { concreteBeamSection } from '../drawing/sections';

const { ec2, BAR_SIZES } = concrete;

export const rcBeam = defineType({
  type: 'rc-beam',
  version: 2,
  name: 'Reinforced concrete beam',
  discipline: 'Concrete',
  summary: 'Bending, shear, detailing and span/depth of a simply supported beam.',
  standard: concrete.EN_1992,
  assumptions: [
    'Simply supported rectangular beam under uniform load, with no axial force.',
    LOAD_COMBINATION,
    'One layer of tension bars, no compression steel, and vertical links of the same grade.',
    'Rectangular stress block. Steel is elastic, then flat at its design strength, with no strain limit.',
    'Shear is taken at the support centreline with no reduction, and all bars are anchored there.',
    'The long-term strength factor also lowers the strut resistance, which is conservative where an annex allows 1 for shear.',
    `${RECOMMENDED_VALUES} Partial factors are 1.5 for concrete and 1.15 for steel.`,
  ],
  notChecked: [
    'Cracking',
    'Fire',
    'Cover for durability',
    'Anchorage',
    'Torsion',
    'Lateral stability',
    'Spacing of link legs across the width',
  ],

  inputs: {
    'Span and loads': {
      span: quantity('Effective span', 'L', 6, 'm', {
        range: [1, 20],
        step: 0.05,
        help: 'Usually between the centres of the supports.',
      }),
      ...loads('kN/m', 500, 15, 10),
    },
    Section: {
      b: quantity('Width', 'b', 300, 'mm', { range: [150, 1500], step: 25 }),
      h: quantity('Overall depth', 'h', 550, 'mm', { range: [200, 2000], step: 25 }),
      cover: quantity('Cover to links', 'c', 30, 'mm', {
        range: [15, 100],
        step: 5,
        help: 'Nominal cover, at the bottom and the sides.',
      }),
    },
    'Main bars': {
      barDia: quantity('Main bar diameter', 'φ', 20, 'mm', { range: [8, 40], sizes: BAR_SIZES }),
      barCount: quantity('Number of main bars', 'n', 4, '', {
        range: [2, 20],
        step: 1,
        whole: true,
        help: 'All in one layer.',
      }),
    },
    Links: {
      linkDia: quantity('Link diameter', 'φ_w', 8, 'mm', { range: [6, 16], sizes: BAR_SIZES }),
      linkLegs: quantity('Link legs', 'n_w', 2, '', {
        range: [2, 8],
        step: 1,
        whole: true,
        help: 'One closed link has two legs.',
      }),
      linkSpacing: quantity('Link spacing', 's', 200, 'mm', { range: [50, 600], step: 25 }),
    },
    Materials: { fck: concrete.fck, fyk: concrete.fyk, alphaCc: concrete.alphaCc },
    Deflection: {
      brittlePartitions: flexure.brittlePartitions,
    },
  },
  design: ['barCount', 'barDia', 'linkSpacing', 'linkDia', 'linkLegs', 'h', 'b', 'fck', 'fyk'],
  pairs: [
    ['barCount', 'barDia'],
    ['h', 'barDia'],
    ['barDia', 'linkSpacing'],
  ],
  figures: (sheet) => [
    concreteBeamSection(sheet),
    simpleSpanFigure(sheet),
    ...simpleSpanForces(sheet),
  ],
  member: (sheet) => sheet.text('{b} × {h}, {n} bars of {φ} mm, {L} m span'),
  refuse: [
    {
      when: 'L < 3·h/10³',
      fields: ['span', 'h'],
      message:
        'Effective span must be at least 3 times the overall depth. A shorter one is a deep beam.',
    },
    {
      when: 'd ≤ h/2',
      fields: ['h', 'cover', 'linkDia', 'barDia'],
      message:
        'Cover, link and half a main bar must together take less than half the overall depth.',
    },
  ],

  steps: {
    Actions: [
      step('Self-weight', 'kN/m', 'Concrete at 25 kN/m³')`
        g_sw = 25·b·h/10⁶`,
      ...simpleSpanActions,
      ...handedDown('on each support', 'kN', '(g_k + g_sw)·L/2', 'q_k·L/2'),
    ],
    Section: [
      result('d', 'Effective depth', 'mm', 'Geometry')`
        d = h − c − φ_w − φ/2`,
      result('asProv', 'Tension steel provided', 'mm²', 'Geometry')`
        A_s = n·π·φ²/4`,
    ],
    Materials: flexure.materialSteps,
    Bending: flexure.bendingSteps,
    Shear: [
      ...flexure.concreteShearSteps,
      step('Area of the link legs', 'mm²', 'Geometry')`
        A_sw = n_w·π·φ_w²/4`,
      concrete.crackedStrengthFactor,
      result('cotTheta', 'Strut inclination', '', ec2('(6.7N)'))`
        cotθ = √(min(max(ν·f_cd·b·s/(A_sw·f_yd) − 1, 1), 6.25))
          ; Quoin’s choice: the angle that gives the greatest resistance`,
      step('Lever arm for shear', 'mm', ec2('6.2.3(1)'))`
        z = 0.9·d`,
      result('vRdS', 'Shear resistance of the links', 'kN', ec2('(6.8)'))`
        V_Rd,s = (A_sw/s)·z·f_yd·cotθ/10³`,
      result('vRdMax', 'Crushing resistance of the struts', 'kN', ec2('(6.9)'))`
        V_Rd,max = b·z·ν·f_cd/(cotθ + 1/cotθ)/10³`,
      result('vRd', 'Shear resistance', 'kN', ec2('6.2.1, 6.2.3'))`
        V_Rd = max(V_Rd,c, min(V_Rd,s, V_Rd,max))`,
    ],
    Deflection: flexure.spanDepthSteps,
  },

  checks: [
    flexure.bendingCheck,
    flexure.ductilityCheck,
    check('shear', 'Shear', ec2('6.2'))`V_Ed/V_Rd`,
    ...flexure.steelLimitChecks,
    detailingCheck(
      'minLinks',
      'Minimum links',
      ec2('(9.4), (9.5N)'),
    )`(0.08·√f_ck/f_yk)/(A_sw/(s·b))`,
    detailingCheck('maxLinkSpacing', 'Link spacing', ec2('(9.6N)'))`s/(0.75·d)`,
    concrete.barFit,
    flexure.spanDepthCheck,
  ],
});
