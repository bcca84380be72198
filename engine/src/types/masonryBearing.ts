import { en1990, handedDown, load } from '../clauses/actions';
import { ec2, strengthUpTo50 } from '../clauses/concrete';
import * as masonry from '../clauses/masonry';
import { quantity } from '../declareInputs';
import { against, cappedAt99, check, detailingCheck, result, step } from '../declareSteps';
import { defineType } from '../defineType';
import { bearingElevation, padstoneViews } from '../drawing/masonry';

const { ec6 } = masonry;

const CONTACT = { range: [40, 600], step: 5 } as const;
const OTHER_LOAD = 'Unfactored, already on the wall at the level of the bearing.';

export const masonryBearing = defineType({
  type: 'masonry-bearing',
  version: 1,
  name: 'Padstone',
  discipline: 'Masonry',
  summary: 'Bearing of a beam end on a concrete padstone, and on the masonry under it.',
  standard: masonry.EN_1996,
  assumptions: [
    masonry.UNREINFORCED,
    'The beam end is centred on a plain concrete padstone, whose weight is ignored.',
    'Loads combine as 1.35 G + 1.5 Q, to EN 1990 (6.10).',
  ],
  notChecked: [
    'The wall at mid-height, which 6.1.3(5) requires: link the two loads and the effective length to a masonry wall',
    'Overlapping spreads',
    'Horizontal load',
  ],

  inputs: {
    Loads: {
      gk: load('permanent', 'Permanent reaction', 'G_k', 15, 'kN', 1000),
      qk: load('variable', 'Variable reaction', 'Q_k', 10, 'kN', 1000),
      wallGk: load('permanent', 'Other permanent load', 'g_k', 0, 'kN/m', 500, OTHER_LOAD),
      wallQk: load('variable', 'Other variable load', 'q_k', 0, 'kN/m', 500, OTHER_LOAD),
    },
    Padstone: {
      padLength: quantity('Padstone length', 'l_p', 330, 'mm', {
        range: [100, 1500],
        sizes: [100, 140, 215, 330, 440, 550, 660, 780, 890, 1000, 1115, 1340, 1500],
        help: 'Along the wall.',
      }),
      padWidth: quantity('Padstone width', 'b_p', 100, 'mm', { range: [90, 600], step: 5 }),
      padDepth: quantity('Padstone depth', 'h_p', 215, 'mm', {
        range: [50, 600],
        sizes: [65, 100, 140, 215, 290, 365, 440, 515, 590],
      }),
      padFck: { ...strengthUpTo50(30), label: 'Padstone cylinder strength' },
      spreadAngle: quantity('Spread through the padstone', 'θ', 60, '°', {
        range: [45, 60],
        step: 1,
        help: 'From the horizontal. Often taken as 45 in the UK.',
      }),
    },
    'Beam end': {
      contactLength: quantity('Contact along the wall', 'l_c', 100, 'mm', CONTACT),
      contactWidth: quantity('Contact across the wall', 'b_c', 100, 'mm', CONTACT),
      position: quantity('Nearer wall end to the load’s centre', 'x', 600, 'mm', {
        range: [50, 10000],
        step: 25,
      }),
      eccentricity: quantity('Eccentricity across the wall', 'e', 0, 'mm', {
        range: [0, 300],
        step: 1,
      }),
    },
    Wall: {
      ...masonry.sizeInputs,
      height: quantity('Height below the padstone', 'h_c', 2.2, 'm', {
        range: [0.2, 6],
        step: 0.05,
      }),
    },
    Masonry: masonry.materialInputs,
    'National choices': masonry.nationalInputs,
  },
  design: ['padLength', 'padDepth', 'padWidth', 'fb', 'mortar', 'padFck', 'thickness'],
  pairs: [['padLength', 'padDepth']],
  figures: (sheet) => [padstoneViews(sheet), bearingElevation(sheet)],
  member: (sheet) => sheet.text('{l_p} × {b_p} × {h_p} deep, on a {t} mm wall'),
  refuse: [
    masonry.noHollowAircrete,
    {
      when: 'x < l_p/2',
      fields: ['position', 'padLength'],
      message:
        'The padstone must not pass the wall’s end: the load must be half its length from there.',
    },
    {
      when: 'x > l/2',
      fields: ['position', 'length'],
      message: 'Measure from the nearer end, which is at most half the wall’s length away.',
    },
    {
      when: 'b_p > t',
      fields: ['padWidth', 'thickness'],
      message: 'The padstone must be no wider than the wall.',
    },
    {
      when: 'l_c > l_p',
      fields: ['contactLength', 'padLength'],
      message: 'The beam’s contact must be no longer than the padstone.',
    },
    {
      when: 'b_c > b_p',
      fields: ['contactWidth', 'padWidth'],
      message: 'The beam’s contact must be no wider than the padstone.',
    },
  ],

  steps: {
    Actions: [
      step('Design reaction', 'kN', en1990('(6.10)'))`
        P = 1.35·G_k + 1.5·Q_k`,
      result('nEd', 'Design load under the padstone', 'kN', en1990('(6.10)'))`
        N_Ed = P + (1.35·g_k + 1.5·q_k)·l_p/10³`,
      ...handedDown('into the wall', 'kN', 'G_k', 'Q_k'),
    ],
    Masonry: masonry.strengthSteps,
    Bearing: [
      result('a1', 'Wall end to the padstone’s edge', 'mm', ec6('Figure 6.2'))`
        a_1 = x − l_p/2`,
      step('Spread to each side at mid-height', 'mm', ec6('Figure 6.2'))`
        s = h_c·10³/(2·tan(60°))`,
      result('lefm', 'Effective length at mid-height', 'mm', ec6('Figure 6.2'), { isAnswer: true })`
        l_efm = l_p + min(a_1, s) + min(l − l_p − a_1, s)`,
      step('Width centred on the load', 'mm', 'Quoin’s choice')`
        w = max(0, t − 2·e)`,
      result('ab', 'Loaded area', 'mm²', ec6('6.1.3'))`
        A_b = l_p·min(b_p, w)`,
      step('Enhancement before its limits', '', ec6('(6.11)'))`
        β_0 = (1 + 0.3·a_1/(h_c·10³))·(1.5 − 1.1·min(0.45, A_b/(l_efm·t)))   if group is 1`,
      result('beta', 'Enhancement factor', '', ec6('6.1.3'))`
        β = max(1, min(β_0, 1.5, 1.25 + a_1/(2·h_c·10³)))   if group is 1
        β = 1                                               if group is 2`,
      result('nRd', 'Bearing resistance', 'kN', ec6('(6.10)'))`
        N_Rd = β·A_b·f_d/10³`,
    ],
    Padstone: [
      result('depthReq', 'Depth needed to spread the load', 'mm', 'Quoin’s choice', { roundUp: 0 })`
        h_req = tan(θ)·max(l_p − l_c, b_p − b_c)/2`,
      result('padRd', 'Crushing resistance of the padstone', 'kN', ec2('(6.63), 12.3.1'))`
        P_Rd = l_c·min(b_c, w)·0.6·f_ck/1.5/10³`,
    ],
  },

  checks: cappedAt99([
    check('bearing', 'Bearing on the masonry', ec6('(6.9)'))`${against('N_Ed', 'N_Rd')}`,
    // A matter of proportion: it does not move with the load, so it leads only when it fails.
    detailingCheck('spread', 'Padstone depth', 'Quoin’s choice')`h_req/h_p`,
    check('padCrushing', 'Padstone crushing', ec2('6.7'))`${against('P', 'P_Rd')}`,
    detailingCheck('eccentricity', 'Eccentricity', ec6('6.1.3(4)'))`e/(t/4)`,
    detailingCheck('seating', 'Seating', ec6('8.1.6'))`90/min(l_c, b_c)`,
  ]),
});
