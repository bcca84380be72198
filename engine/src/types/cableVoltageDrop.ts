import { choice, quantity } from '../declareInputs';
import { cappedAt99, clausesOf, result, serviceCheck, step } from '../declareSteps';
import { defineType } from '../defineType';
import { voltageGraph } from '../drawing/graphs';

const iec = clausesOf('IEC 60364-5-52');

const CONDUCTOR_SIZES = [
  1, 1.5, 2.5, 4, 6, 10, 16, 25, 35, 50, 70, 95, 120, 150, 185, 240, 300, 400, 500, 630,
];

export const cableVoltageDrop = defineType({
  type: 'cable-voltage-drop',
  version: 1,
  name: 'Cable voltage drop',
  discipline: 'Services',
  summary: 'Steady voltage drop in a single-phase or three-phase low-voltage cable.',
  standard: 'IEC 60364-5-52:2009 Annex G',
  assumptions: [
    'A pass does not mean that the cable is big enough: only voltage drop is checked.',
    'One low-voltage AC cable with a steady load at its end, at a lagging power factor.',
    'Single-phase line to neutral, or balanced three-phase.',
    'The resistivity allows for a warm conductor. A fully loaded 90 °C cable drops up to about 10% more.',
    'Annex G is informative. Its limit runs from the origin of the installation.',
  ],
  notChecked: ['Current rating', 'Fault protection', 'Motor starting'],

  inputs: {
    Load: {
      phases: choice('Circuit', 'single', { single: 'Single-phase', three: 'Three-phase' }),
      phaseVoltage: quantity('Line-to-neutral voltage', 'U_0', 230, 'V', {
        range: [100, 400],
        step: 5,
        help: '230 on a 400 V system.',
      }),
      current: quantity('Design current', 'I_B', 32, 'A', { range: [0.1, 1000], step: 0.1 }),
      powerFactor: quantity('Power factor', 'cosφ', 0.8, '', {
        range: [0.3, 1],
        step: 0.01,
        help: 'Use 0.8 if it is not known.',
      }),
    },
    Cable: {
      material: choice('Conductor', 'copper', { copper: 'Copper', aluminium: 'Aluminium' }),
      crossSection: quantity('Conductor area', 'S', 6, 'mm²', {
        range: [1, 630],
        sizes: CONDUCTOR_SIZES,
      }),
      length: quantity('Route length', 'L', 25, 'm', {
        range: [1, 2000],
        step: 1,
        help: 'One way. The return is counted for you.',
      }),
    },
    Installation: {
      supply: choice(
        'Low-voltage supply',
        'public',
        { public: 'Public', private: 'Private' },
        'Private means the site’s own transformer or generator.',
      ),
      usage: choice('Use', 'other', { lighting: 'Lighting', other: 'Other' }),
      upstreamDrop: quantity('Drop from the origin to this cable', 'Δu_0', 0, '%', {
        range: [0, 8],
        step: 0.05,
      }),
    },
  },
  design: ['crossSection', 'material'],
  figures: (sheet) => [voltageGraph(sheet)],
  member: (sheet) => sheet.text('{S} mm² {material}, {L} m long'),

  steps: {
    Conductor: [
      step('Resistivity in service', 'Ω·mm²/m', iec('Annex G'))`
        ρ_1 = 0.0225   if material is copper
        ρ_1 = 0.036    if material is aluminium`,
      result('resistance', 'Resistance of one conductor', 'Ω', iec('Annex G'))`
        R = ρ_1·L/S`,
      result('reactance', 'Reactance of one conductor', 'Ω', iec('Annex G'))`
        X = 0.08·L/10³   ; At 0.08 mΩ/m`,
    ],
    'Voltage drop': [
      step('Circuit factor', '', iec('Annex G'))`
        b = 2   if phases is single
        b = 1   if phases is three`,
      step('Reactive factor', '', 'Trigonometry')`
        sinφ = √(1 − (cosφ)²)`,
      result('voltageDrop', 'Drop, line to neutral', 'V', iec('Annex G'))`
        u = b·(R·cosφ + X·sinφ)·I_B`,
      result('circuitVoltageDrop', 'Drop in the circuit voltage', 'V', 'Balanced system')`
        u_c = u      if phases is single   ; Line to neutral
        u_c = √3·u   if phases is three    ; Line to line`,
      result('dropPercent', 'Drop in this cable', '%', iec('Annex G'))`
        Δu = 100·u/U_0`,
      result('totalDropPercent', 'Drop from the origin', '%', iec('525'))`
        Δu_tot = Δu + Δu_0`,
    ],
    Limit: [
      step('Tabulated limit', '%', iec('Table G.52.1'))`
        Δu_tab = 3   if supply is public and usage is lighting
        Δu_tab = 5   if supply is public and usage is other
        Δu_tab = 6   if supply is private and usage is lighting
        Δu_tab = 8   if supply is private and usage is other`,
      result('limitPercent', 'Limit, with the long-run allowance', '%', iec('Table G.52.1'))`
        Δu_lim = Δu_tab + min(0.5, 0.005·max(0, L − 100))
          ; Quoin’s convention: this cable’s length stands for the main wiring’s`,
    ],
  },

  checks: cappedAt99([serviceCheck('voltageDrop', 'Voltage drop', iec('525'))`Δu_tot/Δu_lim`]),
});
