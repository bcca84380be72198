import { peakPressure, RIGID_BASE } from '../clauses/bearing';
import { quantity } from '../declareInputs';
import { cappedAt99, check, onlyIf, result, serviceCheck, step } from '../declareSteps';
import { defineType } from '../defineType';
import { retainingSection } from '../drawing/ground';

const FACTOR = { range: [1, 5], step: 0.05 } as const;
const LARGER_ECCENTRICITY = 'max(|e_b|, |e_q|)';

/** `i` is b for the bare heel, or q for the heel that carries the surcharge. */
function edgePressures(i: 'b' | 'q', state: string) {
  return [
    step(`Higher edge pressure, ${state}`, 'kPa', RIGID_BASE)`
      ${peakPressure(`p_max,${i}`, `V_${i}`, `|e_${i}|`)}`,
    step(`Lower edge pressure, ${state}`, 'kPa', RIGID_BASE)`
      p_min,${i} = (V_${i}/B)·(1 − 6·|e_${i}|/B)   if |e_${i}| < B/6
      p_min,${i} = 0                               if |e_${i}| ≥ B/6`,
  ];
}

export const retainingWall = defineType({
  type: 'retaining-wall',
  version: 1,
  name: 'Cantilever retaining wall',
  discipline: 'Ground',
  summary: 'Overturning, sliding and bearing of one metre of wall.',
  standard: 'Rankine earth pressure, global factors of safety',
  assumptions: [
    'Unfactored loads with global factors of safety. This is not a Eurocode 7 check.',
    'One metre of cantilever wall with a uniform stem.',
    'Level, drained, cohesionless fill to the top of the stem.',
    'Rankine pressure acts horizontally on the vertical plane through the back of the heel, over stem and base.',
    'Passive resistance, soil over the toe and base adhesion are ignored.',
    'Two states carry the full thrust: the heel bare, and the heel loaded by the surcharge. The surcharge never helps against sliding or overturning.',
  ],
  notChecked: ['Water pressure', 'Sloping fill', 'Overall slip', 'Reinforcement'],

  inputs: {
    Wall: {
      stemHeight: quantity('Stem height above base', 'h_s', 3, 'm', {
        range: [0.5, 10],
        step: 0.05,
      }),
      stemThickness: quantity('Stem thickness', 't_s', 0.3, 'm', {
        range: [0.15, 1.5],
        step: 0.025,
      }),
      baseThickness: quantity('Base thickness', 't_b', 0.4, 'm', {
        range: [0.2, 1.5],
        step: 0.025,
      }),
      toeLength: quantity('Toe, from front of stem', 'b_t', 0.7, 'm', {
        range: [0, 5],
        step: 0.05,
      }),
      heelLength: quantity('Heel, from back of stem', 'b_h', 1.8, 'm', {
        range: [0, 8],
        step: 0.05,
      }),
      concreteUnitWeight: quantity('Concrete weight', 'γ_c', 25, 'kN/m³', {
        range: [22, 26],
        step: 0.1,
      }),
    },
    Fill: {
      soilUnitWeight: quantity('Fill weight', 'γ', 18, 'kN/m³', { range: [14, 23], step: 0.1 }),
      frictionAngle: quantity('Fill friction angle', 'φ′', 32, '°', { range: [20, 45], step: 0.5 }),
      surcharge: quantity('Surcharge', 'q', 10, 'kPa', {
        range: [0, 100],
        step: 0.5,
        help: 'Uniform load on the retained ground, unfactored.',
      }),
    },
    'Ground under the base': {
      baseFrictionAngle: quantity('Base friction angle', 'δ', 28, '°', {
        range: [10, 40],
        step: 0.5,
        help: 'Used as entered, with no further reduction.',
      }),
      allowableBearing: quantity('Allowable gross bearing pressure', 'p_a', 150, 'kPa', {
        range: [25, 1000],
        step: 5,
        help: 'Already holds its factor of safety.',
      }),
    },
    'Factors of safety': {
      requiredFosOverturning: quantity('Required factor, overturning', 'F_o,req', 2, '', FACTOR),
      requiredFosSliding: quantity('Required factor, sliding', 'F_s,req', 1.5, '', FACTOR),
    },
  },
  design: ['heelLength', 'toeLength', 'baseThickness', 'stemThickness'],
  pairs: [['heelLength', 'toeLength']],
  figures: (sheet) => [retainingSection(sheet)],
  member: (sheet) => sheet.text('{h_s} m stem, {t_s} m thick'),

  steps: {
    'Earth pressure': [
      result('ka', 'Active pressure coefficient', '', 'Rankine')`
        K_a = (1 − sin(φ′))/(1 + sin(φ′))`,
      step('Height of stem and base', 'm', 'Geometry')`
        H = h_s + t_b`,
      result('thrust', 'Horizontal thrust', 'kN/m', 'Rankine')`
        P = K_a·(γ·H²/2 + q·H)`,
      result('overturningMoment', 'Overturning moment', 'kNm/m', 'Statics, about the toe')`
        M_o = K_a·(γ·H³/6 + q·H²/2)`,
    ],
    Weights: [
      result('baseWidth', 'Base width', 'm', 'Geometry')`
        B = b_t + t_s + b_h`,
      step('Weight of the base', 'kN/m', 'Geometry')`
        W_b = γ_c·B·t_b`,
      step('Weight of the stem', 'kN/m', 'Geometry')`
        W_s = γ_c·t_s·h_s`,
      step('Weight of fill on the heel', 'kN/m', 'Geometry')`
        W_f = γ·b_h·h_s`,
      result('verticalLoad', 'Vertical load, heel bare', 'kN/m', 'Statics')`
        V_b = W_b + W_s + W_f`,
      result('restoringMoment', 'Restoring moment, heel bare', 'kNm/m', 'Statics, about the toe')`
        M_r,b = W_b·B/2 + W_s·(b_t + t_s/2) + W_f·(B − b_h/2)`,
    ],
    Stability: [
      result('fosOverturning', 'Factor against overturning', '', 'Statics')`
        F_o = M_r,b/M_o   ; Quoin’s convention: the full thrust acts while the heel is bare`,
      result('fosSliding', 'Factor against sliding', '', 'Base friction')`
        F_s = V_b·tan(δ)/P`,
    ],
    Bearing: [
      result('eccentricity', 'Eccentricity, heel bare', 'm', 'Statics')`
        e_b = B/2 − (M_r,b − M_o)/V_b   ; Positive towards the toe`,
      step('Vertical load, heel loaded', 'kN/m', 'Statics')`
        V_q = V_b + q·b_h`,
      step('Restoring moment, heel loaded', 'kNm/m', 'Statics, about the toe')`
        M_r,q = M_r,b + q·b_h·(B − b_h/2)`,
      result('eccentricityLoaded', 'Eccentricity, heel loaded', 'm', 'Statics')`
        e_q = B/2 − (M_r,q − M_o)/V_q`,
      // A wall that has toppled has no bearing pressure, and a pressure of 0 would pass.
      ...onlyIf(`${LARGER_ECCENTRICITY} < B/2`, [
        ...edgePressures('b', 'heel bare'),
        ...edgePressures('q', 'heel loaded'),
        result('maxPressure', 'Highest bearing pressure', 'kPa', RIGID_BASE)`
          p_max = max(p_max,b, p_max,q)`,
        result('minPressure', 'Lowest bearing pressure', 'kPa', RIGID_BASE)`
          p_min = min(p_min,b, p_min,q)`,
      ]),
    ],
  },

  checks: cappedAt99([
    check('overturning', 'Overturning', 'Global factor of safety')`F_o,req/F_o`,
    check('sliding', 'Sliding', 'Global factor of safety')`F_s,req/F_s`,
    check('bearing', 'Bearing', 'Allowable pressure')`
      99   if ${LARGER_ECCENTRICITY} ≥ B/2   ; The load falls outside the base: the wall has toppled
      p_max/p_a`,
    serviceCheck('middleThird', 'Middle third', RIGID_BASE)`${LARGER_ECCENTRICITY}/(B/6)`,
  ]),
});
