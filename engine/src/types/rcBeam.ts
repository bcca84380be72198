import {
  handedDown,
  LOAD_COMBINATION,
  loads,
  RECOMMENDED_VALUES,
  simpleSpanActions,
} from '../clauses/actions';
import * as concrete from '../clauses/concrete';
import { choice, quantity, YES_OR_NO } from '../declareInputs';
import { check, detailingCheck, result, serviceCheck, step } from '../declareSteps';
import { defineType } from '../defineType';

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
      brittlePartitions: choice(
        'Carries brittle partitions',
        'yes',
        YES_OR_NO,
        'Tightens the span/depth limit on spans over 7 m.',
      ),
    },
  },
  design: ['barCount', 'barDia', 'linkSpacing', 'linkDia', 'linkLegs', 'h', 'b', 'fck', 'fyk'],
  pairs: [
    ['barCount', 'barDia'],
    ['h', 'barDia'],
    ['barDia', 'linkSpacing'],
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
    Materials: [
      concrete.designCompressiveStrength,
      concrete.designYieldStrength,
      step('Modulus of the steel', 'MPa', ec2('3.2.7(4)'))`
        E_s = 200000`,
      step('Stress block depth factor', '', ec2('(3.19), (3.20)'))`
        λ = 0.8                     if f_ck ≤ 50
        λ = 0.8 − (f_ck − 50)/400   if f_ck > 50`,
      step('Stress block strength factor', '', ec2('(3.21), (3.22)'))`
        η = 1                     if f_ck ≤ 50
        η = 1 − (f_ck − 50)/200   if f_ck > 50`,
      step('Ultimate concrete strain', '', ec2('Table 3.1'))`
        ε_cu = 0.0035                              if f_ck ≤ 50
        ε_cu = 0.0026 + 0.035·((90 − f_ck)/100)⁴   if f_ck > 50`,
    ],
    Bending: [
      step('Most steel that still yields', 'mm²', ec2('6.1(2)'))`
        A_s,bal = λ·η·f_cd·b·d·ε_cu/(f_yd·(ε_cu + f_yd/E_s))`,
      result('x', 'Neutral axis depth', 'mm', ec2('6.1, 3.1.7(3)'))`
        x = A_s·f_yd/(λ·η·f_cd·b)                                if A_s ≤ A_s,bal
        x = 2·d/(1 + √(1 + 4·λ·η·f_cd·b·d/(A_s·E_s·ε_cu)))       if A_s > A_s,bal
          ; The steel does not yield`,
      result('sigmaS', 'Steel stress', 'MPa', ec2('6.1, 3.2.7(2)'))`
        σ_s = min(f_yd, E_s·ε_cu·(d − x)/x)`,
      result('mRd', 'Moment resistance', 'kNm', ec2('6.1'))`
        M_Rd = A_s·σ_s·(d − λ·x/2)/10⁶`,
      step('Relative moment', '', ec2('6.1'))`
        μ = M_Ed·10⁶/(η·f_cd·b·d²)`,
      step('Lever arm for the design moment', 'mm', ec2('6.1'))`
        z_b = 0.5·d·(1 + √(max(0, 1 − 2·μ)))`,
      result('asReq', 'Steel required, if it yields', 'mm²', ec2('6.1'))`
        A_s,req = M_Ed·10⁶/(f_yd·z_b)
          ; For the span/depth limit only: it understates the need in too small a section`,
      concrete.meanTensileStrength(),
      result('asMin', 'Minimum tension steel', 'mm²', ec2('(9.1N)'))`
        A_s,min = max(0.26·f_ctm/f_yk, 0.0013)·b·d`,
    ],
    Shear: [
      concrete.sizeFactor,
      step('Tension steel ratio', '', ec2('6.2.2(1)'))`
        ρ_l = min(0.02, A_s/(b·d))`,
      concrete.leastShearStrength,
      result('vRdC', 'Shear resistance without links', 'kN', ec2('(6.2), (6.3N)'))`
        V_Rd,c = ${concrete.CONCRETE_SHEAR_STRENGTH}·b·d/10³`,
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
    Deflection: [
      step('Required steel ratio', '', ec2('7.4.2(2)'))`
        ρ = A_s,req/(b·d)`,
      step('Reference steel ratio', '', ec2('7.4.2(2)'))`
        ρ_0 = 0.001·√f_ck`,
      step('Basic span/depth ratio', '', ec2('(7.16)'))`
        N = 11 + 1.5·√f_ck·ρ_0/ρ + 3.2·√f_ck·(ρ_0/ρ − 1)^1.5   if ρ < ρ_0
        N = 11 + 1.5·√f_ck·ρ_0/ρ                               if ρ ≥ ρ_0`,
      step('Long-span factor', '', ec2('7.4.2(2)'))`
        F = 1     if L ≤ 7
        F = 1     if brittlePartitions is no
        F = 7/L   if L > 7 and brittlePartitions is yes`,
      result('spanDepthLimit', 'Span/depth limit', '', ec2('(7.16), (7.17)'))`
        N_lim = min(40, N·min(1.5, 500·A_s/(f_yk·A_s,req)))·F
          ; Quoin’s choice: the caps of 1.5 and 40 follow UK practice`,
    ],
  },

  checks: [
    check('bending', 'Bending', ec2('6.1'))`M_Ed/M_Rd`,
    detailingCheck('ductility', 'Ductility', `Quoin’s choice: the limit of ${ec2('5.6.3(2)')}`)`
      (x/d)/0.45   if f_ck ≤ 50
      (x/d)/0.35   if f_ck > 50`,
    check('shear', 'Shear', ec2('6.2'))`V_Ed/V_Rd`,
    detailingCheck('minSteel', 'Minimum steel', ec2('9.2.1.1(1)'))`A_s,min/A_s`,
    detailingCheck('maxSteel', 'Maximum steel', ec2('9.2.1.1(3)'))`A_s/(0.04·b·h)`,
    detailingCheck(
      'minLinks',
      'Minimum links',
      ec2('(9.4), (9.5N)'),
    )`(0.08·√f_ck/f_yk)/(A_sw/(s·b))`,
    detailingCheck('maxLinkSpacing', 'Link spacing', ec2('(9.6N)'))`s/(0.75·d)`,
    detailingCheck('barFit', 'Bar fit', ec2('8.2(2)'))`
      (2·(c + φ_w) + n·φ + (n − 1)·max(φ, 25))/b   ; Assumes 20 mm aggregate`,
    serviceCheck('spanDepth', 'Span/depth', ec2('7.4.2'))`(L·10³/d)/N_lim`,
  ],
});
