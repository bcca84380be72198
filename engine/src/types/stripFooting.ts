import { en1990, handedDown, load, loads } from '../clauses/actions';
import { allowableInputs, bearingPressure, peakPressure, RIGID_BASE } from '../clauses/bearing';
import { ec2, meanTensileStrength, strengthUpTo50 } from '../clauses/concrete';
import { national, quantity } from '../declareInputs';
import { cappedAt99, check, detailingCheck, result, serviceCheck, step } from '../declareSteps';
import { defineType } from '../defineType';
import { stripSection } from '../drawing/ground';

export const stripFooting = defineType({
  type: 'strip-footing',
  version: 1,
  name: 'Strip footing',
  discipline: 'Ground',
  summary: 'A plain concrete strip or trench fill under a wall, on an allowable pressure.',
  standard: 'Allowable pressure, and EN 1992-1-1:2004 §12',
  assumptions: [
    'One metre of a rigid, plain concrete strip. The soil takes no tension.',
    'Bearing is checked under unfactored loads, and the concrete under 1.35 G + 1.5 Q.',
    'Concrete weighs 25 kN/m³, and buried masonry the same as the soil. Both are added.',
  ],
  notChecked: [
    'Settlement',
    'Sliding',
    'Groundwater and slopes',
    'Sulfates',
    'Depth for frost, clay and trees',
  ],

  inputs: {
    Footing: {
      width: quantity('Width', 'B', 0.6, 'm', { range: [0.3, 3], step: 0.05 }),
      thickness: quantity('Thickness', 'T', 0.3, 'm', { range: [0.1, 3], step: 0.025 }),
      depth: quantity('Depth to underside', 'D', 1, 'm', { range: [0.3, 4], step: 0.05 }),
      fck: strengthUpTo50(16),
    },
    Loads: {
      ...loads('kN/m', 1000, 25, 8),
      otherGk: load(
        'permanent',
        'Outer leaf and other permanent load',
        'g_o',
        6,
        'kN/m',
        200,
        'Unfactored. A masonry wall’s load at its base leaves out the outer leaf.',
      ),
    },
    Wall: {
      wallWidth: quantity('Overall wall width', 'b', 0.3, 'm', { range: [0.09, 1], step: 0.005 }),
      wallOffset: quantity('Wall’s centre from the footing’s', 'e_w', 0, 'm', {
        range: [0, 1],
        step: 0.005,
      }),
      loadOffset: quantity('Load from the wall’s centre', 'e_l', 0, 'm', {
        range: [-0.5, 0.5],
        step: 0.005,
        help: 'Of all three loads together. Positive is the way that the wall is offset.',
      }),
    },
    Ground: {
      ...allowableInputs(100),
      soilUnitWeight: quantity('Soil weight', 'γ', 19, 'kN/m³', { range: [14, 23], step: 0.1 }),
    },
    'National choices': {
      alphaCt: national(
        quantity('Tensile factor for plain concrete', 'α_ct', 0.6, '', {
          range: [0.6, 1],
          step: 0.05,
          help: '0.8 is recommended; 0.6 in the UK.',
        }),
        0.8,
        0.6,
      ),
    },
  },
  design: ['width', 'thickness', 'fck'],
  pairs: [['width', 'thickness']],
  figures: (sheet) => [stripSection(sheet)],
  member: (sheet) => sheet.text('{B} m wide, {T} m thick'),
  refuse: [
    {
      when: 'T > D',
      fields: ['thickness', 'depth'],
      message: 'Thickness must be at most the depth to the underside.',
    },
    {
      when: 'e_w + b/2 > B/2',
      fields: ['width', 'wallWidth', 'wallOffset'],
      message: 'The wall must stand wholly on the footing.',
    },
    {
      when: '|e_l| > b/2',
      fields: ['loadOffset', 'wallWidth'],
      message: 'The load must lie within the wall.',
    },
  ],

  steps: {
    Actions: [
      result('weight', 'Weight of footing and backfill', 'kN/m', 'Geometry')`
        W = B·(25·T + γ·(D − T))`,
      ...handedDown('on the ground', 'kN/m', 'g_k + g_o + W', 'q_k'),
    ],
    Bearing: [
      step('Load on the ground', 'kN/m', 'Unfactored')`
        V = G_base + Q_base`,
      result('eccentricity', 'Eccentricity', 'm', 'Statics')`
        e = (g_k + g_o + q_k)·|e_w + e_l|/V`,
      result('maxPressure', 'Highest gross pressure', 'kPa', RIGID_BASE)`
        ${peakPressure('p_max', 'V', 'e')}`,
      bearingPressure,
    ],
    Concrete: [
      step('Design load on the ground', 'kN/m', en1990('(6.10)'))`
        V_d = 1.35·G_base + 1.5·Q_base`,
      step('Its eccentricity', 'm', 'Statics')`
        e_d = (1.35·(g_k + g_o) + 1.5·q_k)·|e_w + e_l|/V_d`,
      result('designPressure', 'Design ground pressure', 'kPa', RIGID_BASE)`
        ${peakPressure('σ_gd', 'V_d', 'e_d')}`,
      result('projection', 'Longer projection', 'm', 'Geometry')`
        a = (B − b)/2 + e_w`,
      meanTensileStrength(),
      result('fctd', 'Design tensile strength', 'MPa', ec2('(12.1)'))`
        f_ctd = α_ct·0.7·f_ctm/1.5`,
      result('thicknessReq', 'Thickness needed', 'm', ec2('(12.13)'))`
        T_req = a·√(3·σ_gd/(f_ctd·10³))/0.85`,
    ],
  },

  checks: cappedAt99([
    check('bearing', 'Bearing', 'Allowable pressure')`p/p_a`,
    check('projection', 'Bending of the projection', ec2('(12.13)'))`T_req/T`,
    serviceCheck('middleThird', 'Middle third', RIGID_BASE)`e/(B/6)`,
    detailingCheck('minThickness', 'Minimum thickness', 'Approved Document A, 2E2')`max(a, 0.15)/T`,
  ]),
});
