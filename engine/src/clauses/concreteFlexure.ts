/** A simply supported rectangle of b by h, with tension steel A_s at the depth d: a beam or a slab. */

import { choice, YES_OR_NO } from '../declareInputs';
import { check, detailingCheck, result, serviceCheck, step } from '../declareSteps';
import * as concrete from './concrete';

const { ec2 } = concrete;

export const brittlePartitions = choice(
  'Carries brittle partitions',
  'yes',
  YES_OR_NO,
  'Tightens the span/depth limit on spans over 7 m.',
);

export const materialSteps = [
  concrete.designCompressiveStrength,
  concrete.designYieldStrength,
  concrete.steelModulus,
  step('Stress block depth factor', '', ec2('(3.19), (3.20)'))`
    λ = 0.8                     if f_ck ≤ 50
    λ = 0.8 − (f_ck − 50)/400   if f_ck > 50`,
  step('Stress block strength factor', '', ec2('(3.21), (3.22)'))`
    η = 1                     if f_ck ≤ 50
    η = 1 − (f_ck − 50)/200   if f_ck > 50`,
  step('Ultimate concrete strain', '', ec2('Table 3.1'))`
    ε_cu = 0.0035                              if f_ck ≤ 50
    ε_cu = 0.0026 + 0.035·((90 − f_ck)/100)⁴   if f_ck > 50`,
];

export const bendingSteps = [
  step('Most steel that still yields', 'mm²', ec2('6.1(2)'))`
    A_s,bal = λ·η·f_cd·b·d·ε_cu/(f_yd·(ε_cu + f_yd/E_s))`,
  result('x', 'Neutral axis depth', 'mm', ec2('6.1, 3.1.7(3)'))`
    x = A_s·f_yd/(λ·η·f_cd·b)                                if A_s ≤ A_s,bal
    x = 2·d/(1 + √(1 + 4·λ·η·f_cd·b·d/(A_s·E_s·ε_cu)))       if A_s > A_s,bal
      ; The steel does not yield`,
  result('sigmaS', 'Steel stress', 'MPa', ec2('6.1, 3.2.7(2)'))`
    σ_s = min(f_yd, E_s·ε_cu·(d − x)/x)`,
  result('mRd', 'Moment resistance', 'kNm', ec2('6.1'))`
    M_Rd = A_s·σ_s·(d − λ·x/2)/10⁶`,
  step('Relative moment', '', ec2('6.1'))`
    μ = M_Ed·10⁶/(η·f_cd·b·d²)`,
  step('Lever arm for the design moment', 'mm', ec2('6.1'))`
    z_b = 0.5·d·(1 + √(max(0, 1 − 2·μ)))`,
  result('asReq', 'Steel required, if it yields', 'mm²', ec2('6.1'))`
    A_s,req = M_Ed·10⁶/(f_yd·z_b)
      ; For the span/depth limit only: it understates the need in too small a section`,
  concrete.meanTensileStrength(),
  result('asMin', 'Minimum tension steel', 'mm²', ec2('(9.1N)'))`
    A_s,min = max(0.26·f_ctm/f_yk, 0.0013)·b·d`,
];

export const concreteShearSteps = [
  concrete.sizeFactor,
  step('Tension steel ratio', '', ec2('6.2.2(1)'))`
    ρ_l = min(0.02, A_s/(b·d))`,
  concrete.leastShearStrength,
  result('vRdC', 'Shear resistance without links', 'kN', ec2('(6.2), (6.3N)'))`
    V_Rd,c = ${concrete.CONCRETE_SHEAR_STRENGTH}·b·d/10³`,
];

export const spanDepthSteps = [
  step('Required steel ratio', '', ec2('7.4.2(2)'))`
    ρ = A_s,req/(b·d)`,
  step('Reference steel ratio', '', ec2('7.4.2(2)'))`
    ρ_0 = 0.001·√f_ck`,
  step('Basic span/depth ratio', '', ec2('(7.16)'))`
    N = 11 + 1.5·√f_ck·ρ_0/ρ + 3.2·√f_ck·(ρ_0/ρ − 1)^1.5   if ρ < ρ_0
    N = 11 + 1.5·√f_ck·ρ_0/ρ                               if ρ ≥ ρ_0`,
  step('Long-span factor', '', ec2('7.4.2(2)'))`
    F = 1     if L ≤ 7
    F = 1     if brittlePartitions is no
    F = 7/L   if L > 7 and brittlePartitions is yes`,
  result('spanDepthLimit', 'Span/depth limit', '', ec2('(7.16), (7.17)'))`
    N_lim = min(40, N·min(1.5, 500·A_s/(f_yk·A_s,req)))·F
      ; Quoin’s choice: the caps of 1.5 and 40 follow UK practice`,
];

export const bendingCheck = check('bending', 'Bending', ec2('6.1'))`M_Ed/M_Rd`;

export const ductilityCheck = detailingCheck(
  'ductility',
  'Ductility',
  `Quoin’s choice: the limit of ${ec2('5.6.3(2)')}`,
)`
  (x/d)/0.45   if f_ck ≤ 50
  (x/d)/0.35   if f_ck > 50`;

export const steelLimitChecks = [
  detailingCheck('minSteel', 'Minimum steel', ec2('9.2.1.1(1)'))`A_s,min/A_s`,
  detailingCheck('maxSteel', 'Maximum steel', ec2('9.2.1.1(3)'))`A_s/(0.04·b·h)`,
];

export const spanDepthCheck = serviceCheck(
  'spanDepth',
  'Span/depth',
  ec2('7.4.2'),
)`(L·10³/d)/N_lim`;
