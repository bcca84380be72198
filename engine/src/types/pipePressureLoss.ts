import { quantity } from '../declareInputs';
import { cappedAt99, result, serviceCheck, step } from '../declareSteps';
import { defineType } from '../defineType';
import { pressureGraph } from '../drawing/graphs';
import { pipeSection } from '../drawing/pipes';

const NOMINAL_BORES = [
  6, 8, 10, 15, 20, 25, 32, 40, 50, 65, 80, 100, 125, 150, 200, 250, 300, 350, 400, 450, 500, 600,
  700, 800, 900, 1000, 1100, 1200,
];

const COLEBROOK = '1/(2·log₁₀(k/(3.7·D) + 2.51/(Re·√f)))²';

export const pipePressureLoss = defineType({
  type: 'pipe-pressure-loss',
  version: 1,
  name: 'Pipe pressure loss',
  discipline: 'Services',
  summary: 'Velocity and pressure loss of water in a full pipe with fittings.',
  standard: 'Darcy-Weisbach and Colebrook',
  assumptions: [
    'Steady flow of plain water at one temperature, through a full circular pipe of one bore.',
    'Fittings are one summed loss coefficient.',
    'The water’s properties are those at atmospheric pressure.',
    'Flow is laminar below a Reynolds number of 2000 and turbulent from there, with no blending.',
  ],
  notChecked: ['Static lift', 'Glycol mixtures', 'Surge'],

  inputs: {
    Water: {
      flow: quantity('Flow', 'Q', 2, 'L/s', { range: [0.001, 2000], step: 0.001 }),
      temperature: quantity('Water temperature', 'T', 10, '°C', { range: [1, 95], step: 1 }),
    },
    Pipe: {
      innerDiameter: quantity('Internal diameter', 'D', 50, 'mm', {
        range: [5, 1200],
        sizes: NOMINAL_BORES,
        help: 'The true bore, which in plastic pipe is well below the named size.',
      }),
      length: quantity('Length', 'L', 50, 'm', { range: [0.1, 10000], step: 0.1 }),
      roughness: quantity('Roughness', 'k', 0.045, 'mm', {
        range: [0, 5],
        step: 0.005,
        help: 'About 0.0015 for copper, 0.007 for plastic and 0.045 for new steel.',
      }),
      minorLossCoefficient: quantity('Sum of fitting coefficients', 'ΣK', 5, '', {
        range: [0, 500],
        step: 0.1,
        help: 'Bends, tees, valves, entry and exit together.',
      }),
    },
    Limits: {
      maxVelocity: quantity('Velocity limit', 'v_lim', 2, 'm/s', { range: [0.1, 10], step: 0.05 }),
      maxPressureLoss: quantity('Pressure loss limit', 'Δp_lim', 50, 'kPa', {
        range: [0.1, 2000],
        step: 0.1,
      }),
    },
  },
  design: ['innerDiameter'],
  figures: (sheet) => [pressureGraph(sheet), pipeSection(sheet)],
  member: (sheet) => sheet.text('{D} mm bore, {L} m long'),
  refuse: [
    {
      when: 'k > 0.05·D',
      fields: ['roughness', 'innerDiameter'],
      message: 'Roughness must be at most 5% of the internal diameter.',
    },
  ],

  steps: {
    Water: [
      result('density', 'Density', 'kg/m³', 'Fit, within 0.03% of IAPWS-95')`
        ρ = 1000·(1 − (T + 288.9414)·(T − 3.9863)²/(508929.2·(T + 68.12963)))`,
      step('Reduced temperature', '', 'Definition')`
        x = (T + 273.15)/300`,
      result('viscosity', 'Dynamic viscosity', 'mPa·s', 'Fit, within 0.01% of IAPWS 2008')`
        μ = (280.68/x^1.9 + 511.45/x^7.7 + 61.131/x^19.6 + 0.45903/x^40)/1000`,
    ],
    Flow: [
      result('velocity', 'Velocity', 'm/s', 'Continuity')`
        v = 4·(Q/10³)/(π·(D/10³)²)`,
      result('reynolds', 'Reynolds number', '', 'Definition')`
        Re = ρ·v·(D/10³)/(μ/10³)`,
      result('frictionFactor', 'Friction factor', '', 'Darcy’s factor', { between: [0.001, 0.2] })`
        f = 64/Re          if Re < 2000   ; Poiseuille, for laminar flow
        f = ${COLEBROOK}   if Re > 4000   ; Colebrook, iterated until both sides agree
        f = ${COLEBROOK}   if Re ≥ 2000 and Re ≤ 4000
          ; Colebrook, by Quoin’s convention: the flow is transitional and the loss uncertain`,
    ],
    Losses: [
      result('frictionLoss', 'Friction loss', 'kPa', 'Darcy-Weisbach')`
        Δp_f = f·(L·10³/D)·ρ·v²/2/10³`,
      result('minorLoss', 'Loss in fittings', 'kPa', 'Loss coefficients')`
        Δp_m = ΣK·ρ·v²/2/10³`,
      result('totalLoss', 'Total pressure loss', 'kPa', 'Sum of the losses')`
        Δp = Δp_f + Δp_m`,
      result('headLoss', 'Head loss', 'm', 'Definition')`
        h_L = Δp·10³/(9.81·ρ)`,
    ],
  },

  checks: cappedAt99([
    serviceCheck('velocity', 'Velocity', 'The limit entered')`v/v_lim`,
    serviceCheck('pressureLoss', 'Pressure loss', 'The limit entered')`Δp/Δp_lim`,
  ]),
});
