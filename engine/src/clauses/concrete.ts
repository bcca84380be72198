import { national, quantity } from '../declareInputs';
import { clausesOf, detailingCheck, step } from '../declareSteps';

export const EN_1992 = 'EN 1992-1-1:2004';
export const ec2 = clausesOf('EN 1992-1-1');

export const BAR_SIZES = [6, 8, 10, 12, 16, 20, 25, 32, 40, 50];

function cylinderStrength(value: number, max: number) {
  return quantity('Concrete cylinder strength', 'f_ck', value, 'MPa', {
    range: [12, max],
    sizes: [12, 16, 20, 25, 30, 35, 40, 45, 50, 55, 60, 70, 80, 90],
    help: 'The 30 of C30/37, not the cube strength.',
  });
}

export const fck = cylinderStrength(30, 90);
export const strengthUpTo50 = (value: number) => cylinderStrength(value, 50);

export const fyk = quantity('Steel yield strength', 'f_yk', 500, 'MPa', {
  range: [400, 600],
  step: 50,
  help: '500 for B500 bars.',
});

export const alphaCc = national(
  quantity('Long-term strength factor', 'α_cc', 1, '', {
    range: [0.8, 1],
    step: 0.01,
    help: '1 is recommended; 0.85 in the UK and Germany.',
  }),
  1,
  0.85,
);

export const ordinaryMaterials = {
  fck: strengthUpTo50(30),
  fyk,
  alphaCc: { ...alphaCc, value: 0.85 },
};

export const steelModulus = step('Modulus of the steel', 'MPa', ec2('3.2.7(4)'))`
  E_s = 200000`;

export const designCompressiveStrength = step('Design compressive strength', 'MPa', ec2('(3.15)'))`
  f_cd = α_cc·f_ck/1.5`;

export const designYieldStrength = step('Design yield strength', 'MPa', ec2('3.2.7(2)'))`
  f_yd = f_yk/1.15`;

export const meanStrength = step('Mean compressive strength', 'MPa', ec2('Table 3.1'))`
  f_cm = f_ck + 8`;

/** From the cylinder strength that has the symbol `f`. */
export function meanTensileStrength(f = 'f_ck') {
  return step('Mean tensile strength', 'MPa', ec2('Table 3.1'))`
    f_ctm = 0.3·${f}^(2/3)               if ${f} ≤ 50
    f_ctm = 2.12·ln(1 + (${f} + 8)/10)   if ${f} > 50`;
}

export const crackedStrengthFactor = step(
  'Factor for concrete cracked in shear',
  '',
  ec2('(6.6N)'),
)`
  ν = 0.6·(1 − f_ck/250)`;

export const sizeFactor = step('Size factor', '', ec2('6.2.2(1), 6.4.4(1)'))`
  k = min(2, 1 + √(200/d))`;

export const leastShearStrength = step('Least shear strength', 'MPa', ec2('(6.3N)'))`
  v_min = 0.035·k^1.5·√f_ck`;

/** Shear strength without links, which (6.2) and (6.47) share. */
export const CONCRETE_SHEAR_STRENGTH = 'max(0.12·k·(100·ρ_l·f_ck)^(1/3), v_min)';

/** Whether n bars fit in one layer across the width b. */
export const barFit = detailingCheck('barFit', 'Bar fit', ec2('8.2(2)'))`
  (2·(c + φ_w) + n·φ + (n − 1)·max(φ, 25))/b   ; Assumes 20 mm aggregate`;
