import { en1990, handedDown, loads } from '../clauses/actions';
import * as timber from '../clauses/timber';
import { quantity } from '../declareInputs';
import { cappedAt99, check, result, step } from '../declareSteps';
import { defineType } from '../defineType';
import { postElevation } from '../drawing/columns';
import { postSection } from '../drawing/sections';

const { ec5, SOLID } = timber;
const property = timber.propertyOf(SOLID, timber.EN_338);

const SIDE = {
  range: [35, 300],
  sizes: [38, 47, 63, 75, 100, 125, 150, 175, 200, 225, 250, 300],
} as const;
const FACTOR = {
  range: [0.1, 2.5],
  step: 0.05,
  help: 'Buckling length over height: 1 between pins, at least 2 with a free top.',
} as const;
const ECCENTRICITY = { range: [0, 300], step: 5 } as const;

/** Bending and buckling about one axis, across the side `D`. */
function aboutAxis(key: 'Y' | 'Z', D: string) {
  const i = key.toLowerCase();
  return [
    result(`sigmaM${key}`, `Bending stress about ${i}`, 'MPa', 'Statics')`
      σ_m,${i} = 6·σ_c·e_${D}/${D}`,
    step('Depth factor', '', ec5('3.2(3)'))`
      ${timber.depthFactor(`k_h,${i}`, D)}`,
    result(`fmd${key}`, `Design bending strength about ${i}`, 'MPa', ec5('2.4.1'))`
      f_md,${i} = k_mod·k_h,${i}·f_mk/γ_M`,
    result(`lambda${key}`, `Relative slenderness about ${i}`, '', ec5('(6.21), (6.22)'))`
      λ_${i} = K_${i}·H·10³·√(12·f_c0k/E_05)/(π·${D})`,
    step('Buckling curve value', '', ec5('(6.27), (6.28)'))`
      k_${i} = 0.5·(1 + 0.2·(λ_${i} − 0.3) + λ_${i}²)`,
    result(`kc${key}`, `Buckling factor about ${i}`, '', ec5('(6.25), (6.26)'))`
      k_c,${i} = min(1, 1/(k_${i} + √(k_${i}² − λ_${i}²)))`,
  ];
}

function interaction(key: 'Y' | 'Z', bending: string) {
  const i = key.toLowerCase();
  return result(`ratio${key}`, `Compression with bending about ${i}`, '', ec5('(6.19) to (6.24)'))`
    r_${i} = (σ_c/f_cd)² + ${bending}   if λ_y ≤ 0.3 and λ_z ≤ 0.3
    r_${i} = σ_c/(k_c,${i}·f_cd) + ${bending}`;
}

export const timberPost = defineType({
  type: 'timber-post',
  version: 1,
  name: 'Timber post',
  discipline: 'Timber',
  summary: 'Compression, bending and buckling of a solid softwood post or stud.',
  standard: timber.EN_1995,
  assumptions: [
    'Solid rectangular softwood, with no load sharing. Its own weight is added.',
    'All load acts at the eccentricities given, over the whole height.',
    'Both 1.35 G + 1.5 Q and 1.35 G alone are tried, each with its own modification factor.',
    'Bending about y is across the depth, and about z across the width.',
  ],
  notChecked: [
    'Wind',
    'Connections',
    'Crushing across the grain of the beam or sole plate',
    'Fire',
  ],

  inputs: {
    Post: {
      strengthClass: timber.strengthClass(SOLID),
      width: quantity('Width', 'b', 100, 'mm', SIDE),
      depth: quantity('Depth', 'h', 100, 'mm', SIDE),
      height: quantity('Height', 'H', 2.4, 'm', { range: [0.2, 8], step: 0.05 }),
    },
    Loads: {
      ...loads('kN', 1000, 10, 8),
      eDepth: quantity('Eccentricity along the depth', 'e_h', 25, 'mm', ECCENTRICITY),
      eWidth: quantity('Eccentricity along the width', 'e_b', 0, 'mm', ECCENTRICITY),
      loadDuration: timber.loadDuration,
    },
    Conditions: {
      factorY: quantity('Length factor, across the depth', 'K_y', 1, '', FACTOR),
      factorZ: quantity('Length factor, across the width', 'K_z', 1, '', FACTOR),
      serviceClass: timber.serviceClass('2'),
    },
  },
  design: ['depth', 'width', 'strengthClass'],
  pairs: [['depth', 'width']],
  figures: (sheet) => [postElevation(sheet), postSection(sheet)],
  member: (sheet) => sheet.text('{b} × {h} {strengthClass}, {H} m high'),
  refuse: [
    {
      when: 'b > 2·h',
      fields: ['width', 'depth'],
      message: 'Width must be at most twice the depth. Swap the two.',
    },
  ],

  properties: 'Material',
  steps: {
    Material: [
      ...(['f_c0k', 'f_mk', 'E_05', 'ρ_mean'] as const).map(property),
      timber.solidPartialFactor,
    ],
    Actions: [
      ...handedDown('at the foot', 'kN', 'G_k + 9.81·ρ_mean·b·h·H/10⁹', 'Q_k'),
      step('Design force with the variable load', 'kN', en1990('(6.10)'))`
        N_Q = 1.35·G_base + 1.5·Q_k`,
      timber.variableModification,
      step('Design force, permanent alone', 'kN', en1990('(6.10)'))`
        N_G = 1.35·G_base`,
      timber.permanentModification,
      ...timber.governingLoad('nEd', 'Governing design force', 'kN', 'N'),
    ],
    Compression: [
      result('sigmaC', 'Compressive stress', 'MPa', ec5('6.1.4'))`
        σ_c = N·10³/(b·h)`,
      result('fcd', 'Design compressive strength', 'MPa', ec5('2.4.1'))`
        f_cd = k_mod·f_c0k/γ_M`,
    ],
    'Across the depth': aboutAxis('Y', 'h'),
    'Across the width': aboutAxis('Z', 'b'),
    'Combined stresses': [
      interaction('Y', 'σ_m,y/f_md,y + 0.7·σ_m,z/f_md,z'),
      interaction('Z', '0.7·σ_m,y/f_md,y + σ_m,z/f_md,z'),
      step('Relative slenderness in bending', '', ec5('(6.30), (6.32)'))`
        λ_m = √(f_mk·h·H·10³·max(1, K_z)/(0.78·b²·E_05))`,
      result('kCrit', 'Lateral buckling factor', '', ec5('(6.34)'))`
        ${timber.LATERAL_BUCKLING}`,
      result('ratioLT', 'Compression with lateral buckling', '', ec5('(6.35)'))`
        r_LT = (σ_m,y/(k_crit·f_md,y))² + σ_c/(k_c,z·f_cd)`,
    ],
  },

  checks: cappedAt99([
    check('bucklingY', 'Buckling across the depth', ec5('6.3.2'))`r_y`,
    check('bucklingZ', 'Buckling across the width', ec5('6.3.2'))`r_z`,
    check('ltb', 'Lateral-torsional buckling', ec5('6.3.3'))`r_LT`,
  ]),
});
