import { RECOMMENDED_VALUES } from '../clauses/actions';
import {
  allowableInputs,
  bearingCombination,
  bearingPressure,
  ec7,
  peakPressure,
  RIGID_BASE,
} from '../clauses/bearing';
import { allShownIf, choice, quantity } from '../declareInputs';
import {
  cappedAt99,
  check,
  onlyIf,
  result,
  serviceCheck,
  step,
  type StepDeclaration,
} from '../declareSteps';
import { defineType } from '../defineType';
import { padPlan, padSection } from '../drawing/ground';

const LOAD = { range: [0, 20000], step: 1, help: 'Unfactored.' } as const;
const MOMENT = { range: [0, 5000], step: 1, help: 'Unfactored, at the underside.' } as const;

const BY_STRENGTH = 'method is strength';
const BY_PRESSURE = 'method is allowable';

function headingsOnlyIf(condition: string, headings: Record<string, StepDeclaration[]>) {
  return Object.fromEntries(
    Object.entries(headings).map(([heading, steps]) => [heading, onlyIf(condition, steps)]),
  );
}

const resistanceSteps = {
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
};

const pressureSteps = [
  step('Weight of pad and backfill', 'kN', 'Geometry')`
    W_p = B·L·(25·t + γ·(D − t))`,
  step('Load on each metre of length', 'kN/m', 'Unfactored')`
    v_Q = (G_k + Q_k + W_p)/L`,
  step('Its eccentricity', 'm', 'Statics')`
    e_Q = (M_G + M_Q)/(v_Q·L)`,
  step('Permanent load on each metre of length', 'kN/m', 'Unfactored')`
    v_G = (G_k + W_p)/L`,
  step('Its eccentricity', 'm', 'Statics')`
    e_G = M_G/(v_G·L)`,
  result('serviceEccentricity', 'Larger eccentricity', 'm', 'Statics')`
    e = max(e_Q, e_G)`,
  ...onlyIf('e < B/2', [
    step('Edge pressure under all load', 'kPa', RIGID_BASE)`
      ${peakPressure('p_Q', 'v_Q', 'e_Q')}`,
    step('Edge pressure under permanent load', 'kPa', RIGID_BASE)`
      ${peakPressure('p_G', 'v_G', 'e_G')}`,
    result('maxPressure', 'Highest gross pressure', 'kPa', RIGID_BASE)`
      p_max = max(p_Q, p_G)`,
    bearingPressure,
  ]),
];

export const padFooting = defineType({
  type: 'pad-footing',
  version: 2,
  name: 'Pad footing',
  discipline: 'Ground',
  summary:
    'Bearing of a rectangular pad under load and moment, on soil strength or an allowable pressure.',
  standard: 'EN 1997-1:2004',
  assumptions: [
    'From soil strength: drained bearing resistance to Annex D.4, in combinations C1 and C2 of Design Approach 1.',
    'From an allowable pressure: the highest pressure under a rigid pad and unfactored loads. The allowable pressure must allow for groundwater.',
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
      method: choice(
        'Bearing from',
        'strength',
        { strength: 'Soil strength', allowable: 'Allowable pressure' },
        'Most site reports give an allowable pressure.',
      ),
      ...allShownIf('method', 'allowable', allowableInputs(100)),
      ...allShownIf('method', 'strength', {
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
        waterDepth: quantity('Water table below ground', 'd_w', 10, 'm', {
          range: [0, 50],
          step: 0.05,
          help: 'At its highest.',
        }),
      }),
      soilUnitWeight: quantity('Soil weight', 'γ', 19, 'kN/m³', {
        range: [14, 23],
        step: 0.1,
        help: 'Bulk weight, the same above and below water.',
      }),
    },
  },
  design: ['width', 'length', 'depth', 'thickness'],
  pairs: [['width', 'length']],
  figures: (sheet) => [padSection(sheet), padPlan(sheet)],
  member: (sheet) => sheet.text('{B} × {L} m pad, {t} m thick'),
  refuse: [
    {
      when: 't > D',
      fields: ['thickness', 'depth'],
      message: 'Pad thickness must be at most the depth to its underside.',
    },
  ],

  steps: {
    ...headingsOnlyIf(BY_STRENGTH, resistanceSteps),
    'Bearing pressure': onlyIf(BY_PRESSURE, pressureSteps),
  },

  checks: cappedAt99([
    ...onlyIf(BY_STRENGTH, [
      ...['C1', 'C2'].map(
        (C) => check(`bearing${C}`, `Bearing, ${C}`, ec7('(6.1)'))`
          99   if R_d,${C} ≤ 0   ; The load falls outside the pad, so there is no resistance
          V_d,${C}/R_d,${C}`,
      ),
      check('eccentricity', 'Eccentricity', ec7('6.5.4'))`
        e_max/(B/3)   ; Beyond a third of the width, special precautions are needed`,
    ]),
    ...onlyIf(BY_PRESSURE, [
      check('bearing', 'Bearing', 'Allowable pressure')`
        99   if e ≥ B/2   ; The load falls outside the pad
        p/p_a`,
      serviceCheck('middleThird', 'Middle third', RIGID_BASE)`e/(B/6)`,
    ]),
  ]),
});
