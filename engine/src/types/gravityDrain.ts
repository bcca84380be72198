import { quantity } from '../declareInputs';
import { cappedAt99, check, result, serviceCheck, step } from '../declareSteps';
import { defineType } from '../defineType';
import { drainSection } from '../drawing/pipes';

const DRAIN_SIZES = [
  50, 75, 100, 125, 150, 200, 225, 250, 300, 375, 400, 450, 500, 525, 600, 675, 750, 825, 900, 1050,
  1200, 1350, 1500, 1650, 1800, 2100, 2400,
];

/** Up to a depth ratio of 0.82, where discharge reaches full bore. Above it lies a second root. */
const PART_FULL = { between: [0.05, 4.531] } as const;

export const gravityDrain = defineType({
  type: 'gravity-drain',
  version: 1,
  name: 'Gravity drain',
  discipline: 'Services',
  summary: 'Capacity, flow depth and self-cleansing velocity of a circular drain.',
  standard: 'Manning’s equation',
  assumptions: [
    'Steady, uniform flow in a circular pipe at one gradient.',
    'Manning’s n is the same at every depth. Colebrook-White tables give somewhat different capacities.',
    'Capacity means full-bore flow. Any greater flow is taken to fill the pipe.',
  ],
  notChecked: ['Backwater', 'Manhole losses', 'Sediment'],

  inputs: {
    'Flow and pipe': {
      flow: quantity('Design flow', 'Q', 8, 'L/s', { range: [0.1, 10000], step: 0.1 }),
      innerDiameter: quantity('Internal diameter', 'D', 150, 'mm', {
        range: [50, 2400],
        sizes: DRAIN_SIZES,
      }),
      gradient: quantity('Gradient, 1 in', 'G', 100, '', {
        range: [5, 2000],
        step: 5,
        help: '100 is a fall of 1%. A smaller number is steeper.',
      }),
      manningN: quantity('Manning’s n', 'n', 0.012, 's/m^(1/3)', {
        range: [0.008, 0.03],
        step: 0.001,
        help: 'About 0.010 for plastic and 0.013 for clay or concrete.',
      }),
    },
    Limits: {
      maxDepthRatio: quantity('Depth ratio limit', 'r_lim', 0.75, '', {
        range: [0.3, 0.95],
        step: 0.01,
        help: 'Depth of flow over diameter.',
      }),
      minVelocity: quantity('Self-cleansing velocity', 'v_min', 0.75, 'm/s', {
        range: [0.3, 2],
        step: 0.01,
        help: 'To be reached at the design flow.',
      }),
    },
  },
  design: ['innerDiameter', 'gradient'],
  pairs: [['innerDiameter', 'gradient']],
  figures: (sheet) => [drainSection(sheet)],
  member: (sheet) => sheet.text('{D} mm at 1 in {G}'),

  steps: {
    'Full bore': [
      step('Slope', '', 'Geometry')`
        S = 1/G`,
      result('fullBoreVelocity', 'Full-bore velocity', 'm/s', 'Manning')`
        v_f = (D/10³/4)^(2/3)·√S/n`,
      step('Area of the bore', 'm²', 'Geometry')`
        A_f = π·(D/10³)²/4`,
      result('fullBoreCapacity', 'Full-bore capacity', 'L/s', 'Continuity')`
        Q_f = v_f·A_f·10³`,
    ],
    'At the design flow': [
      // Manning gives Q/Qf = (θ − sin θ)^(5/3) / (2π·θ^(2/3)), which this rearranges for θ.
      step('Wetted angle', 'rad', 'Manning, rearranged for the angle', PART_FULL)`
        θ = sin(θ) + (2·π·Q/Q_f)^0.6·θ^0.4   if Q ≤ Q_f   ; In radians, iterated until both sides agree`,
      result('depthRatio', 'Depth ratio', '', 'Manning, normal depth')`
        r = (1 − cos(θ/2))/2   if Q ≤ Q_f
        r = 1                  if Q > Q_f   ; Quoin’s convention: the pipe is surcharged`,
      result('flowDepth', 'Depth of flow', 'mm', 'Geometry')`
        y = r·D`,
      step('Area of flow', 'm²', 'Geometry')`
        A = (D/10³)²·(θ − sin(θ))/8   if Q ≤ Q_f
        A = A_f                       if Q > Q_f   ; The pipe is surcharged`,
      result('velocity', 'Velocity', 'm/s', 'Continuity')`
        v = (Q/10³)/A`,
    ],
  },

  checks: cappedAt99([
    check('capacity', 'Capacity', 'Full-bore flow')`Q/Q_f`,
    serviceCheck('depth', 'Depth of flow', 'The limit entered')`r/r_lim`,
    serviceCheck('selfCleansing', 'Self-cleansing', 'The limit entered')`v_min/v`,
  ]),
});
