import { RECOMMENDED_VALUES } from '../clauses/actions';
import { bearingCombination, ec7 } from '../clauses/bearing';
import { quantity } from '../declareInputs';
import { cappedAt99, check, result, step } from '../declareSteps';
import { defineType } from '../defineType';

const LOAD = { range: [0, 20000], step: 1, help: 'Unfactored.' } as const;
const MOMENT = { range: [0, 5000], step: 1, help: 'Unfactored, at the underside.' } as const;

export const padFooting = defineType({
  type: 'pad-footing',
  version: 1,
  name: 'Pad footing',
  discipline: 'Ground',
  summary: 'Drained bearing resistance of a rectangular pad under load and moment.',
  standard: 'EN 1997-1:2004',
  assumptions: [
    'Drained bearing resistance to Annex D.4, in combinations C1 and C2 of Design Approach 1.',
    'One uniform soil, with level ground and base, backfilled to ground level.',
    'Vertical load, plus a moment that moves the resultant along the width.',
    'The variable load and the variable moment are one action.',
    'Concrete weighs 25 kN/m³ and water 9.81 kN/m³.',
    `${RECOMMENDED_VALUES} The resistance factor is 1.`,
  ],
  notChecked: [
    'Horizontal load and sliding',
    'Undrained resistance',
    'Settlement',
    'Reinforcement',
  ],

  inputs: {
    Pad: {
      width: quantity('Width', 'B', 2, 'm', {
        range: [0.3, 10],
        step: 0.05,
        help: 'In the plane of the moment.',
      }),
      length: quantity('Length', 'L', 2, 'm', { range: [0.3, 10], step: 0.05 }),
      depth: quantity('Depth to underside', 'D', 1, 'm', { range: [0.3, 5], step: 0.05 }),
      thickness: quantity('Pad thickness', 't', 0.5, 'm', { range: [0.2, 3], step: 0.05 }),
    },
    Loads: {
      permanentLoad: {
        load: 'permanent',
        ...quantity('Permanent load, without the pad', 'G_k', 600, 'kN', LOAD),
      },
      variableLoad: { load: 'variable', ...quantity('Variable load', 'Q_k', 300, 'kN', LOAD) },
      permanentMoment: quantity('Permanent moment', 'M_G', 0, 'kNm', MOMENT),
      variableMoment: quantity('Variable moment', 'M_Q', 0, 'kNm', MOMENT),
    },
    Ground: {
      frictionAngle: quantity('Friction angle', 'φ′', 32, '°', {
        range: [15, 45],
        step: 0.5,
        help: 'The characteristic effective angle.',
      }),
      cohesion: quantity('Effective cohesion', 'c′', 0, 'kPa', {
        range: [0, 50],
        step: 0.5,
        help: 'Not the undrained shear strength.',
      }),
      soilUnitWeight: quantity('Soil weight', 'γ', 19, 'kN/m³', {
        range: [14, 23],
        step: 0.1,
        help: 'Bulk weight, the same above and below water.',
      }),
      waterDepth: quantity('Water table below ground', 'd_w', 10, 'm', {
        range: [0, 50],
        step: 0.05,
        help: 'At its highest.',
      }),
    },
  },
  design: ['width', 'length', 'depth', 'thickness'],
  pairs: [['width', 'length']],
  member: (sheet) => sheet.text('{B} × {L} m pad, {t} m thick'),
  refuse: [
    {
      when: 't > D',
      fields: ['thickness', 'depth'],
      message: 'Pad thickness must be at most the depth to its underside.',
    },
  ],

  steps: {
    'Ground and water': [
      step('Water pressure at the base', 'kPa', 'Hydrostatic')`
        u = 9.81·max(0, D − d_w)`,
      result('overburden', 'Effective overburden', 'kPa', ec7('D.1'))`
        q′ = γ·D − u`,
      result('netWeight', 'Net weight of pad and backfill', 'kN', ec7('6.5.2.1'))`
        W = B·L·(25·t + γ·(D − t) − u)   ; Quoin’s convention: uplift is factored with the weight`,
      step('Submerged share of the bearing zone', '', 'Quoin’s convention')`
        k = min(max(1 − (d_w − D)/min(B, L), 0), 1)`,
      result('effectiveUnitWeight', 'Effective soil weight', 'kN/m³', 'Quoin’s convention')`
        γ′ = γ − 9.81·k`,
    ],
    ...bearingCombination('C1', 1, { 1: [1.35, 1.5], 2: [1, 1.5], 3: [1.35, 0], 4: [1, 0] }),
    ...bearingCombination('C2', 1.25, { 5: [1, 1.3], 6: [1, 0] }),
    Eccentricity: [
      result('maxEccentricity', 'Largest eccentricity', 'm', ec7('6.5.4'))`
        e_max = max(e_1, e_2, e_3, e_4, e_5, e_6)`,
    ],
  },

  checks: cappedAt99([
    ...['C1', 'C2'].map(
      (C) => check(`bearing${C}`, `Bearing, ${C}`, ec7('(6.1)'))`
        99   if R_d,${C} ≤ 0   ; The load falls outside the pad, so there is no resistance
        V_d,${C}/R_d,${C}`,
    ),
    check('eccentricity', 'Eccentricity', ec7('6.5.4'))`
      e_max/(B/3)   ; Beyond a third of the width, special precautions are needed`,
  ]),
});
