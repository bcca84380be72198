/** EN 1995-1-1 7.3.3 leaves its limits and the spread of a point load open. These are the UK's. */

import { choice, national, quantity, YES_OR_NO } from '../declareInputs';
import { result, serviceCheck, step } from '../declareSteps';
import { ec5 } from './timber';

const UK_ANNEX = 'UK annex to EN 1995-1-1, NA.2.7';

export const inputs = {
  floorWidth: quantity('Floor width, across the joists', 'B', 4, 'm', {
    range: [1, 30],
    step: 0.1,
  }),
  deckThickness: quantity('Decking thickness', 't_d', 18, 'mm', {
    range: [12, 60],
    sizes: [15, 18, 22, 25, 28, 32, 38],
  }),
  deckModulus: quantity('Decking modulus, across the joists', 'E_d', 3000, 'MPa', {
    range: [1000, 15000],
    step: 100,
    help: 'About 3000 for flooring chipboard, 4900 for OSB/3 and 8000 for softwood boards.',
  }),
  strutted: choice('Strutting between the joists', 'no', YES_OR_NO),
  damping: national(
    quantity('Damping ratio', 'ζ', 0.02, '', {
      range: [0.005, 0.04],
      step: 0.005,
      help: '0.01 is recommended; 0.02 in the UK.',
    }),
    0.01,
    0.02,
  ),
};

export const steps = [
  step('Mass of the floor', 'kg/m²', ec5('7.3.3(3)'))`
    m = g_k·10⁶/(9.81·s)   ; From the permanent load alone`,
  step('Stiffness along the joists', 'Nm²/m', ec5('7.3.3(4)'))`
    EI_l = E_mean·I/(s·10³)`,
  step('Stiffness across the joists', 'Nm²/m', ec5('7.3.3(5)'))`
    EI_b = E_d·t_d³/12/10³`,
  result('frequency', 'Fundamental frequency', 'Hz', ec5('(7.5)'))`
    f_1 = (π/(2·L²))·√(EI_l/m)`,
  step('Strutting factor', '', UK_ANNEX)`
    k_strut = 0.97   if strutted is yes
    k_strut = 1      if strutted is no`,
  result('kDist', 'Share of a point load on one joist', '', UK_ANNEX)`
    k_dist = max(0.3, k_strut·(0.38 − 0.08·ln(14·EI_b·10⁶/s⁴)))`,
  result('unitDeflection', 'Deflection under 1 kN', 'mm', UK_ANNEX)`
    a = 1000·k_dist·(L·10³)³·1.05/(48·E_mean·I)   ; 1.05 allows for shear`,
  result('unitDeflectionLimit', 'Limit under 1 kN', 'mm', UK_ANNEX)`
    a_lim = 1.8                  if L ≤ 4
    a_lim = 16500/(L·10³)^1.1    if L > 4`,
  result('n40', 'Modes up to 40 Hz', '', ec5('(7.7)'))`
    n_40 = (max(0, (40/f_1)² − 1)·(B/L)⁴·EI_l/EI_b)^0.25`,
  result('velocityResponse', 'Velocity response to a unit impulse', 'm/(Ns²)', ec5('(7.6)'))`
    v = 4·(0.4 + 0.6·n_40)/(m·B·L + 200)`,
  step('Base of the velocity limit', '', UK_ANNEX)`
    b_v = 180 − 60·a_lim   if a_lim ≤ 1
    b_v = 160 − 40·a_lim   if a_lim > 1`,
  result('velocityLimit', 'Limit on velocity response', 'm/(Ns²)', ec5('(7.4)'))`
    v_lim = b_v^(min(f_1, 40)·ζ − 1)   ; Quoin’s choice: a frequency above 40 Hz earns no more`,
];

export const checks = [
  serviceCheck('frequency', 'Floor frequency', ec5('7.3.3(1)'))`
    8/f_1   ; Below 8 Hz, a floor needs a special investigation`,
  serviceCheck('unitDeflection', 'Deflection under 1 kN', ec5('(7.3)'))`a/a_lim`,
  serviceCheck('velocityResponse', 'Velocity response', ec5('(7.4)'))`v/v_lim`,
];
