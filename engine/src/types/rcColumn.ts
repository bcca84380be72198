import { en1990, handedDown, LOAD_COMBINATION, loads } from '../clauses/actions';
import * as concrete from '../clauses/concrete';
import { type Bending, bendingSteps } from '../clauses/concreteColumn';
import { quantity } from '../declareInputs';
import { against, cappedAt99, check, detailingCheck, result, step } from '../declareSteps';
import { defineType } from '../defineType';
import { columnElevation } from '../drawing/columns';
import { concreteColumnSection } from '../drawing/sections';

const { ec2, BAR_SIZES } = concrete;

const SIDE = { range: [200, 1000], step: 25 } as const;
const MOMENT = {
  range: [0, 1000],
  step: 1,
  help: 'Unfactored: the larger of the two ends.',
} as const;
const FACTOR = { range: [0.5, 1], step: 0.05, help: 'Effective length over height.' } as const;

const ABOUT_Y: Bending = {
  key: 'Y',
  i: 'y',
  name: 'about y',
  depth: 'h',
  breadth: 'b',
  force: 'N_Ed',
  length: 'l_0,y',
  isApplied: true,
};
const ABOUT_Z: Bending = {
  key: 'Z',
  i: 'z',
  name: 'about z',
  depth: 'b',
  breadth: 'h',
  force: 'N_Ed',
  length: 'l_0,z',
  isApplied: false,
};
/** Less axial load can be worse. */
const LIGHT: Bending = { ...ABOUT_Y, key: 'Light', i: 'l', name: 'light load', force: 'G_base' };

export const rcColumn = defineType({
  type: 'rc-column',
  version: 1,
  name: 'Reinforced concrete column',
  discipline: 'Concrete',
  summary: 'Axial load, slenderness and bending of a braced rectangular column.',
  standard: concrete.EN_1992,
  assumptions: [
    'Braced rectangular column, with end moments about y, which bend it across its depth.',
    'The bars lie evenly along the two faces of width b, and displace no concrete.',
    LOAD_COMBINATION,
    'The full design moment is also tried with the unfactored permanent axial load alone.',
    'Second-order moments by nominal curvature (5.8.8). Biaxial bending is never waived.',
  ],
  notChecked: [
    'Sway',
    'Shear',
    'Applied moment about z',
    'Laps, closer links at the ends, and ties to inner bars',
    'Fire',
  ],

  inputs: {
    Column: {
      b: quantity('Width', 'b', 300, 'mm', SIDE),
      h: quantity('Depth', 'h', 300, 'mm', { ...SIDE, help: 'In the plane of the moment.' }),
      height: quantity('Clear height', 'H', 3, 'm', { range: [1, 12], step: 0.05 }),
      factorY: quantity('Length factor, across the depth', 'k_y', 1, '', FACTOR),
      factorZ: quantity('Length factor, across the width', 'k_z', 1, '', FACTOR),
    },
    Loads: {
      ...loads('kN', 10000, 400, 200),
      mGk: quantity('Permanent end moment', 'M_G', 15, 'kNm', MOMENT),
      mQk: quantity('Variable end moment', 'M_Q', 10, 'kNm', MOMENT),
      momentRatio: quantity('Smaller end moment over larger', 'r_m', 1, '', {
        range: [-1, 1],
        step: 0.05,
        help: 'Negative in double curvature. 1 is the safe choice.',
      }),
    },
    Bars: {
      barDia: quantity('Main bar diameter', 'φ', 20, 'mm', { range: [12, 40], sizes: BAR_SIZES }),
      barsPerFace: quantity('Bars in each of two faces', 'n', 2, '', {
        range: [2, 4],
        step: 1,
        whole: true,
      }),
      linkDia: quantity('Link diameter', 'φ_w', 8, 'mm', { range: [6, 16], sizes: BAR_SIZES }),
      linkSpacing: quantity('Link spacing', 's', 200, 'mm', { range: [50, 600], step: 25 }),
      cover: quantity('Cover to links', 'c', 30, 'mm', { range: [15, 75], step: 5 }),
    },
    Materials: {
      ...concrete.ordinaryMaterials,
      phiEf: quantity('Effective creep ratio', 'φ_ef', 2, '', { range: [0, 4], step: 0.1 }),
    },
  },
  design: ['barDia', 'barsPerFace', 'h', 'b', 'fck', 'linkSpacing', 'linkDia'],
  pairs: [
    ['barDia', 'barsPerFace'],
    ['h', 'barDia'],
    ['b', 'barDia'],
  ],
  figures: (sheet) => [concreteColumnSection(sheet), columnElevation(sheet)],
  member: (sheet) => sheet.text(`{b} × {h}, ${2 * sheet.value('n')} bars of {φ} mm, {H} m high`),
  refuse: [
    {
      when: 'max(b, h) > 4·min(b, h)',
      fields: ['b', 'h'],
      message: 'One side must be at most 4 times the other. A longer section is a wall.',
    },
    {
      when: 'a > min(b, h)/3',
      fields: ['b', 'h', 'cover', 'linkDia', 'barDia'],
      message:
        'Cover, link and half a main bar must together take at most a third of the smaller side.',
    },
  ],

  steps: {
    Section: [
      step('Concrete area', 'mm²', 'Geometry')`
        A_c = b·h`,
      step('Face to the bars’ centres', 'mm', 'Geometry')`
        a = c + φ_w + φ/2`,
      result('asProv', 'Steel provided', 'mm²', 'Geometry')`
        A_s = 2·n·π·φ²/4`,
      concrete.designCompressiveStrength,
      concrete.designYieldStrength,
      concrete.steelModulus,
      step('Mechanical steel ratio', '', ec2('5.8.3.1'))`
        ω = A_s·f_yd/(A_c·f_cd)`,
      result('nRd', 'Axial resistance', 'kN', ec2('6.1(5)'))`
        N_Rd = (A_c·f_cd + A_s·min(f_yd, 350))/10³   ; At a strain of 0.00175`,
    ],
    Actions: [
      ...handedDown('at the foot', 'kN', 'G_k + 25·A_c·H/10⁶', 'Q_k'),
      step('Design end moment', 'kNm', en1990('(6.10)'))`
        M = 1.35·M_G + 1.5·M_Q`,
      step('End moment ratio', '', ec2('5.8.3.1'))`
        r = r_m   if M > 0
        r = 0     if M ≤ 0`,
      step('Effective length about y', 'm', ec2('5.8.3.2'))`
        l_0,y = k_y·H`,
      step('Effective length about z', 'm', ec2('5.8.3.2'))`
        l_0,z = k_z·H`,
      result('nEd', 'Design axial force', 'kN', en1990('(6.10)'))`
        N_Ed = 1.35·G_base + 1.5·Q_k`,
    ],
    'Bending about y': bendingSteps(ABOUT_Y),
    'Bending about z': bendingSteps(ABOUT_Z),
    'Bending about y, under the lightest axial load': bendingSteps(LIGHT),
    'Biaxial bending': [
      step('Share of the squash load', '', ec2('5.8.9(4)'))`
        ρ = N_Ed·10³/(A_c·f_cd + A_s·f_yd)`,
      step('Exponent', '', ec2('5.8.9(4)'))`
        p = max(1, 1 + 0.5·(ρ − 0.1)/0.6)     if ρ ≤ 0.7
        p = min(2, 1.5 + 0.5·(ρ − 0.7)/0.3)   if ρ > 0.7`,
      step('Moment about z that accompanies', 'kNm', ec2('5.8.9'))`
        M_z = N_Ed·(l_0,z/400 + e_2,z/10³)`,
      result('biaxialRatio', 'Biaxial interaction', '', ec2('(5.39)'))`
        r_yz = 99   if min(M_Rd,y, M_Rd,z) ≤ 0   ; There is no resistance
        r_yz = (M_Ed,y/M_Rd,y)^p + (M_z/M_Rd,z)^p`,
    ],
  },

  checks: cappedAt99([
    check('axial', 'Axial force', ec2('6.1'))`N_Ed/N_Rd`,
    ...[ABOUT_Y, ABOUT_Z, LIGHT].map(
      ({ key, i, name }) =>
        check(
          `bending${key}`,
          `Bending, ${name}`,
          ec2('6.1'),
        )`${against(`M_Ed,${i}`, `M_Rd,${i}`)}`,
    ),
    check('biaxial', 'Biaxial bending', ec2('(5.39)'))`r_yz`,
    detailingCheck(
      'minSteel',
      'Minimum steel',
      ec2('(9.12N)'),
    )`max(0.1·N_Ed·10³/f_yd, 0.002·A_c)/A_s`,
    detailingCheck('maxSteel', 'Maximum steel', ec2('9.5.2(3)'))`A_s/(0.04·A_c)`,
    detailingCheck('linkSize', 'Link size', ec2('9.5.3(1)'))`max(6, φ/4)/φ_w`,
    detailingCheck('maxLinkSpacing', 'Link spacing', ec2('9.5.3(3)'))`s/min(20·φ, b, h, 400)`,
    concrete.barFit,
  ]),
});
