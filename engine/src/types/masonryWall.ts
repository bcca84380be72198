import { en1990, handedDown, load, LOAD_COMBINATION, loads } from '../clauses/actions';
import * as masonry from '../clauses/masonry';
import { choice, national, quantity } from '../declareInputs';
import { against, cappedAt99, check, detailingCheck, result, step } from '../declareSteps';
import { defineType } from '../defineType';
import { wallSection } from '../drawing/masonry';

const { ec6 } = masonry;

function resistanceAt(key: string, level: string) {
  const i = key.toLowerCase();
  return result(`nRd${key}`, `Resistance at ${level}`, 'kN/m', ec6('(6.2)'))`
    N_Rd,${i} = Φ_${i}·t·f_d`;
}

export const masonryWall = defineType({
  type: 'masonry-wall',
  version: 1,
  name: 'Masonry wall',
  discipline: 'Masonry',
  summary: 'Vertical load on a leaf or pier, at its top, middle and base.',
  standard: masonry.EN_1996,
  assumptions: [
    masonry.UNREINFORCED,
    'One metre of a leaf or pier that is held sideways at its top and bottom.',
    'All loads at the top share one eccentricity. The base is pinned, and returns give no help.',
    'A point load is spread over the length given at every level, but never beyond the wall’s own.',
    LOAD_COMBINATION,
    'The loads at the base leave out the outer leaf.',
  ],
  notChecked: [
    'Wind and other lateral load',
    'Local bearing',
    'Chases and ties',
    'The outer leaf',
    'Fire',
  ],

  inputs: {
    Wall: {
      ...masonry.sizeInputs,
      height: quantity('Clear height', 'h', 2.4, 'm', { range: [0.5, 8], step: 0.05 }),
      outerLeaf: quantity('Tied outer leaf', 't_2', 0, 'mm', {
        range: [0, 300],
        step: 5,
        help: '0 for none.',
      }),
      restraint: choice(
        'Restraint at top and bottom',
        'simple',
        { simple: 'Simple', enhanced: 'Enhanced' },
        'Enhanced only between concrete floors.',
      ),
    },
    Loads: {
      ...loads('kN/m', 1000, 12, 5),
      eccentricity: quantity('Eccentricity at the top', 'e', 17, 'mm', {
        range: [0, 300],
        step: 1,
        help: 'About a sixth of the thickness for a floor on one side. Review it when the thickness changes.',
      }),
    },
    'Point load': {
      pointGk: load('permanent', 'Permanent point load', 'G_k', 0, 'kN', 1000),
      pointQk: load('variable', 'Variable point load', 'Q_k', 0, 'kN', 1000),
      spreadLength: quantity('Spread of the point load', 'l_efm', 1000, 'mm', {
        range: [100, 6000],
        step: 25,
        help: 'The padstone’s effective length at mid-height.',
      }),
    },
    Masonry: {
      ...masonry.materialInputs,
      unitWeight: quantity('Weight with finishes', 'γ', 20, 'kN/m³', { range: [4, 25], step: 0.5 }),
      creep: quantity('Final creep coefficient', 'φ', 1.5, '', { range: [0.5, 3], step: 0.1 }),
    },
    'National choices': {
      ...masonry.nationalInputs,
      kE: quantity('Modulus over strength', 'K_E', 1000, '', { range: [500, 1000], step: 50 }),
      creepLimit: national(
        quantity('Slenderness above which creep counts', 'λ_c', 27, '', {
          range: [15, 27],
          step: 1,
          help: '15 is recommended; 27 in the UK.',
        }),
        15,
        27,
      ),
    },
  },
  design: ['fb', 'thickness', 'mortar'],
  pairs: [['fb', 'thickness']],
  figures: (sheet) => [wallSection(sheet)],
  member: (sheet) => sheet.text('{t} mm {unit} wall, {h} m high'),
  refuse: [
    masonry.noHollowAircrete,
    {
      when: 'l < t',
      fields: ['length', 'thickness'],
      message: 'Length must be at least the thickness. Swap the two.',
    },
  ],

  steps: {
    Actions: [
      step('Permanent load at the top', 'kN/m', 'Statics')`
        g = g_k + G_k·10³/min(l_efm, l)`,
      step('Variable load at the top', 'kN/m', 'Statics')`
        q = q_k + Q_k·10³/min(l_efm, l)`,
      step('Self-weight', 'kN/m', 'Geometry')`
        W = γ·t·h/10³`,
      result('nTop', 'Design load at the top', 'kN/m', en1990('(6.10)'))`
        N_top = 1.35·g + 1.5·q`,
      result('nMid', 'Design load at mid-height', 'kN/m', en1990('(6.10)'))`
        N_mid = N_top + 1.35·W/2`,
      result('nBase', 'Design load at the base', 'kN/m', en1990('(6.10)'))`
        N_base = N_top + 1.35·W`,
      ...handedDown('at the base', 'kN/m', 'g + W', 'q'),
    ],
    Masonry: masonry.strengthSteps,
    Slenderness: [
      result('hef', 'Effective height', 'mm', ec6('(5.2)'))`
        h_ef = 0.75·h·10³   if restraint is enhanced and e ≤ t/4
        h_ef = h·10³`,
      result('tef', 'Effective thickness', 'mm', ec6('(5.11)'))`
        t_ef = min(l, t·(1 + min(1, t_2/t)³)^(1/3))`,
      result('slenderness', 'Slenderness', '', ec6('5.5.1.4'))`
        λ = h_ef/t_ef`,
      step('Initial eccentricity', 'mm', ec6('5.5.1.1(4)'))`
        e_init = h_ef/450`,
    ],
    'Top and base': [
      result('phiTop', 'Reduction factor at the top', '', ec6('(6.4), (6.5)'))`
        Φ_top = max(0, 1 − 2·max(e + e_init, 0.05·t)/t)`,
      resistanceAt('Top', 'the top'),
      result('phiBase', 'Reduction factor at the base', '', ec6('(6.4), (6.5)'))`
        Φ_base = max(0, 1 − 2·max(e_init, 0.05·t)/t)`,
      resistanceAt('Base', 'the base'),
    ],
    'Mid-height': [
      step('Eccentricity from load', 'mm', ec6('(6.7)'))`
        e_m = 0.6·e + e_init   ; Quoin’s choice: 0.6 of that at the top`,
      step('Eccentricity from creep', 'mm', ec6('(6.8)'))`
        e_k = 0.002·φ·λ·√(t·e_m)   if λ > λ_c
        e_k = 0                    if λ ≤ λ_c`,
      result('emk', 'Eccentricity at mid-height', 'mm', ec6('(6.6)'))`
        e_mk = max(e_m + e_k, 0.05·t)`,
      step('Slenderness parameter', '', ec6('(G.3)'))`
        u = (λ/√K_E − 0.063)/(0.73 − 1.17·e_mk/t)   if e_mk < t/2`,
      result('phiMid', 'Reduction factor at mid-height', '', ec6('(G.1)'))`
        Φ_mid = (1 − 2·e_mk/t)·exp(−0.5·u²)   if e_mk < t/2
        Φ_mid = 0                           if e_mk ≥ t/2   ; The load falls outside the leaf`,
      resistanceAt('Mid', 'mid-height'),
    ],
  },

  checks: cappedAt99([
    check('top', 'Load at the top', ec6('(6.1)'))`${against('N_top', 'N_Rd,top')}`,
    check('middle', 'Load at mid-height', ec6('(6.1)'))`${against('N_mid', 'N_Rd,mid')}`,
    check('base', 'Load at the base', ec6('(6.1)'))`${against('N_base', 'N_Rd,base')}`,
    detailingCheck('slenderness', 'Slenderness', ec6('5.5.1.4'))`λ/27`,
    detailingCheck('minArea', 'Minimum area', ec6('8.1.3'))`0.04·10⁶/(t·l)`,
  ]),
});
