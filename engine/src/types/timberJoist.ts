import { en1990, RECOMMENDED_VALUES } from '../clauses/actions';
import { choice, named, quantity, YES_OR_NO } from '../declareInputs';
import {
  cappedAt99,
  check,
  clausesOf,
  result,
  serviceCheck,
  step,
  tabulated,
} from '../declareSteps';
import { defineType } from '../defineType';

const ec5 = clausesOf('EN 1995-1-1');
const EN_338 = 'EN 338:2016';

const CLASSES = {
  C14: { f_mk: 14, f_vk: 3.0, E_mean: 7000, G_mean: 440, ρ_mean: 350 },
  C16: { f_mk: 16, f_vk: 3.2, E_mean: 8000, G_mean: 500, ρ_mean: 370 },
  C18: { f_mk: 18, f_vk: 3.4, E_mean: 9000, G_mean: 560, ρ_mean: 380 },
  C20: { f_mk: 20, f_vk: 3.6, E_mean: 9500, G_mean: 590, ρ_mean: 400 },
  C22: { f_mk: 22, f_vk: 3.8, E_mean: 10000, G_mean: 630, ρ_mean: 410 },
  C24: { f_mk: 24, f_vk: 4.0, E_mean: 11000, G_mean: 690, ρ_mean: 420 },
  C27: { f_mk: 27, f_vk: 4.0, E_mean: 11500, G_mean: 720, ρ_mean: 430 },
  C30: { f_mk: 30, f_vk: 4.0, E_mean: 12000, G_mean: 750, ρ_mean: 460 },
};

function classProperty(label: string, symbol: keyof typeof CLASSES.C24, unit: string) {
  return step(label, unit, EN_338)`${tabulated(symbol, 'strengthClass', CLASSES)}`;
}

/** In bending and in shear, under the line load `p`. */
const deflectionUnder = (p: string) =>
  `5·${p}·(L·10³)⁴/(384·E_mean·I) + 1.2·${p}·(L·10³)²/(8·G_mean·b·h)`;

export const timberJoist = defineType({
  type: 'timber-joist',
  version: 1,
  name: 'Timber joist',
  discipline: 'Timber',
  summary: 'Bending, shear and final deflection of a solid softwood joist.',
  standard: 'EN 1995-1-1:2004+A1:2008',
  assumptions: [
    'Simply supported solid softwood joist under uniform load. Its own weight is added.',
    'The top edge is held by decking, and there are no notches.',
    'Both 1.35 G + 1.5 Q and 1.35 G alone are tried, each with its own modification factor.',
    'Deflection uses unfactored loads and mean moduli, and includes shear and creep.',
    `${RECOMMENDED_VALUES} Strength classes are those of ${EN_338}.`,
  ],
  notChecked: [
    'Vibration is not checked, and it often governs long floor spans',
    'Point loads',
    'Bearing',
    'Fire',
  ],

  inputs: {
    Joist: {
      strengthClass: choice('Strength class', 'C24', named(Object.keys(CLASSES))),
      width: quantity('Width', 'b', 47, 'mm', {
        range: [35, 150],
        sizes: [35, 38, 44, 47, 50, 63, 75, 100, 125, 150],
      }),
      depth: quantity('Depth', 'h', 200, 'mm', {
        range: [35, 300],
        step: 25,
        help: 'The finished size: a planed 200 mm joist is about 195 mm.',
      }),
      span: quantity('Span', 'L', 3.8, 'm', {
        range: [0.5, 8],
        step: 0.05,
        help: 'Between the centres of the bearings.',
      }),
      spacing: quantity('Joist centres', 's', 400, 'mm', { range: [200, 1200], step: 25 }),
    },
    Loads: {
      permanentLoad: quantity('Permanent load, without the joist', 'G_k', 0.6, 'kN/m²', {
        range: [0, 10],
        step: 0.05,
      }),
      variableLoad: quantity('Variable load', 'Q_k', 1.5, 'kN/m²', { range: [0, 25], step: 0.05 }),
      loadDuration: choice(
        'Duration of the variable load',
        'medium',
        {
          permanent: 'Permanent',
          long: 'Long-term',
          medium: 'Medium-term',
          short: 'Short-term',
          instantaneous: 'Instantaneous',
        },
        'Imposed floor load is medium-term; storage is long-term.',
      ),
      psi2: quantity('Quasi-permanent factor', 'ψ_2', 0.3, '', {
        range: [0, 1],
        step: 0.05,
        help: '0.3 for homes and offices; 0.8 for storage.',
      }),
    },
    Conditions: {
      serviceClass: choice(
        'Service class',
        '1',
        named(['1', '2', '3']),
        '1 is heated indoors, 2 is covered but unheated, 3 is exposed.',
      ),
      loadSharing: choice(
        'Load sharing',
        'yes',
        YES_OR_NO,
        'Yes where the decking spreads load between neighbouring joists.',
      ),
      deflectionRatio: quantity('Deflection limit, span over', 'n', 250, '', {
        range: [100, 500],
        step: 10,
      }),
    },
  },
  design: ['depth', 'width', 'strengthClass', 'spacing'],
  pairs: [['depth', 'width']],
  member: (sheet) => sheet.text('{b} × {h} {strengthClass} at {s} mm, {L} m span'),

  steps: {
    Actions: [
      classProperty('Mean density', 'ρ_mean', 'kg/m³'),
      step('Permanent line load', 'kN/m', 'Statics, with self-weight')`
        g_k = G_k·s/10³ + 9.81·ρ_mean·b·h/10⁹`,
      step('Variable line load', 'kN/m', 'Statics')`
        q_k = Q_k·s/10³`,
      step('Design load with the variable load', 'kN/m', en1990('(6.10)'))`
        w_Q = 1.35·g_k + 1.5·q_k`,
      step('Modification factor with the variable load', '', ec5('Table 3.1'))`
        k_mod,Q = 0.6    if serviceClass is 1 or 2 and loadDuration is permanent
        k_mod,Q = 0.7    if serviceClass is 1 or 2 and loadDuration is long
        k_mod,Q = 0.8    if serviceClass is 1 or 2 and loadDuration is medium
        k_mod,Q = 0.9    if serviceClass is 1 or 2 and loadDuration is short
        k_mod,Q = 1.1    if serviceClass is 1 or 2 and loadDuration is instantaneous
        k_mod,Q = 0.5    if serviceClass is 3 and loadDuration is permanent
        k_mod,Q = 0.55   if serviceClass is 3 and loadDuration is long
        k_mod,Q = 0.65   if serviceClass is 3 and loadDuration is medium
        k_mod,Q = 0.7    if serviceClass is 3 and loadDuration is short
        k_mod,Q = 0.9    if serviceClass is 3 and loadDuration is instantaneous`,
      step('Design load, permanent alone', 'kN/m', en1990('(6.10)'))`
        w_G = 1.35·g_k`,
      step('Modification factor, permanent alone', '', ec5('Table 3.1'))`
        k_mod,G = 0.6   if serviceClass is 1 or 2
        k_mod,G = 0.5   if serviceClass is 3`,
      result('designLoad', 'Governing design load', 'kN/m', en1990('(6.10)'))`
        w = w_Q   if w_Q/k_mod,Q ≥ w_G/k_mod,G
        w = w_G   if w_Q/k_mod,Q < w_G/k_mod,G   ; Permanent load alone governs`,
      result('kmod', 'Governing modification factor', '', ec5('Table 3.1'))`
        k_mod = k_mod,Q   if w_Q/k_mod,Q ≥ w_G/k_mod,G
        k_mod = k_mod,G   if w_Q/k_mod,Q < w_G/k_mod,G`,
      result('designMoment', 'Design moment', 'kNm', 'Statics, at midspan')`
        M_d = w·L²/8`,
      result('designShear', 'Design shear', 'kN', 'Statics, at the support')`
        V_d = w·L/2`,
    ],
    Bending: [
      result('bendingStress', 'Bending stress', 'MPa', ec5('6.1.6'))`
        σ_md = 6·M_d·10⁶/(b·h²)`,
      result('kh', 'Depth factor', '', ec5('3.2(3)'))`
        k_h = min((150/h)^0.2, 1.3)   if h < 150
        k_h = 1                       if h ≥ 150`,
      step('System strength factor', '', ec5('6.6'))`
        k_sys = 1.1   if loadSharing is yes
        k_sys = 1     if loadSharing is no`,
      step('Partial factor for solid timber', '', ec5('Table 2.3'))`
        γ_M = 1.3`,
      classProperty('Characteristic bending strength', 'f_mk', 'MPa'),
      result('bendingStrength', 'Design bending strength', 'MPa', ec5('2.4.1, 6.6'))`
        f_md = k_mod·k_h·k_sys·f_mk/γ_M`,
    ],
    Shear: [
      step('Crack factor', '', ec5('6.1.7(2)'))`
        k_cr = 0.67`,
      result('shearStress', 'Shear stress', 'MPa', ec5('6.1.7'))`
        τ_d = 1.5·V_d·10³/(k_cr·b·h)`,
      classProperty('Characteristic shear strength', 'f_vk', 'MPa'),
      result('shearStrength', 'Design shear strength', 'MPa', ec5('2.4.1, 6.6'))`
        f_vd = k_mod·k_sys·f_vk/γ_M`,
    ],
    Deflection: [
      classProperty('Mean modulus of elasticity', 'E_mean', 'MPa'),
      classProperty('Mean shear modulus', 'G_mean', 'MPa'),
      step('Second moment of area', 'mm⁴', 'Geometry')`
        I = b·h³/12`,
      step('Deflection under permanent load', 'mm', ec5('2.2.3'))`
        u_G = ${deflectionUnder('g_k')}`,
      step('Deflection under variable load', 'mm', ec5('2.2.3'))`
        u_Q = ${deflectionUnder('q_k')}`,
      result('instantDeflection', 'Instantaneous deflection', 'mm', ec5('2.2.3'))`
        u_inst = u_G + u_Q`,
      result('kdef', 'Creep factor', '', ec5('Table 3.2'))`
        k_def = 0.6   if serviceClass is 1
        k_def = 0.8   if serviceClass is 2
        k_def = 2     if serviceClass is 3`,
      result('finalDeflection', 'Final deflection', 'mm', ec5('2.2.3'))`
        u_fin = u_G·(1 + k_def) + u_Q·(1 + ψ_2·k_def)`,
      result('deflectionLimit', 'Deflection limit', 'mm', ec5('7.2'))`
        u_lim = L·10³/n`,
    ],
  },

  checks: cappedAt99([
    check('bending', 'Bending', ec5('6.1.6'))`σ_md/f_md`,
    check('shear', 'Shear', ec5('6.1.7'))`τ_d/f_vd`,
    serviceCheck('deflection', 'Deflection', ec5('7.2'))`u_fin/u_lim`,
  ]),
});
