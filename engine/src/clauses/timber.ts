import { choice, named, quantity, YES_OR_NO } from '../declareInputs';
import { clausesOf, result, step, tabulated } from '../declareSteps';
import { en1990 } from './actions';

export const EN_1995 = 'EN 1995-1-1:2004+A1:2008';
export const EN_338 = 'EN 338:2016';
export const ec5 = clausesOf('EN 1995-1-1');

const PROPERTIES = {
  f_mk: ['Characteristic bending strength', 'MPa'],
  f_vk: ['Characteristic shear strength', 'MPa'],
  f_c90k: ['Compressive strength across the grain', 'MPa'],
  E_mean: ['Mean modulus of elasticity', 'MPa'],
  E_05: ['Fifth-percentile modulus', 'MPa'],
  G_mean: ['Mean shear modulus', 'MPa'],
  ρ_mean: ['Mean density', 'kg/m³'],
  f_c0k: ['Compressive strength along the grain', 'MPa'],
} as const;

type Property = keyof typeof PROPERTIES;
type Classes = Record<string, Record<Property, number>>;

/** Values in the order of `PROPERTIES`. */
function row(...values: number[]) {
  const symbols = Object.keys(PROPERTIES);
  return Object.fromEntries(
    values.map((value, index) => [symbols[index], value]),
  ) as Classes[string];
}

export const SOLID: Classes = {
  C14: row(14, 3.0, 2.0, 7000, 4700, 440, 350, 16),
  C16: row(16, 3.2, 2.2, 8000, 5400, 500, 370, 17),
  C18: row(18, 3.4, 2.2, 9000, 6000, 560, 380, 18),
  C20: row(20, 3.6, 2.3, 9500, 6400, 590, 400, 19),
  C22: row(22, 3.8, 2.4, 10000, 6700, 630, 410, 20),
  C24: row(24, 4.0, 2.5, 11000, 7400, 690, 420, 21),
  C27: row(27, 4.0, 2.5, 11500, 7700, 720, 430, 22),
  C30: row(30, 4.0, 2.7, 12000, 8000, 750, 460, 24),
};

/** Only beams use these, so they have no strength along the grain. */
export const GLULAM: Classes = {
  GL24c: row(24, 3.5, 2.5, 11000, 9100, 650, 400),
  GL24h: row(24, 3.5, 2.5, 11500, 9600, 650, 420),
  GL28c: row(28, 3.5, 2.5, 12500, 10400, 650, 420),
  GL28h: row(28, 3.5, 2.5, 12600, 10500, 650, 460),
  GL32c: row(32, 3.5, 2.5, 13500, 11200, 650, 440),
  GL32h: row(32, 3.5, 2.5, 14200, 11800, 650, 490),
};

export const strengthClass = (classes: Classes) =>
  choice('Strength class', 'C24', named(Object.keys(classes)));

export function propertyOf(classes: Classes, source: string) {
  return (symbol: Property) => {
    const [label, unit] = PROPERTIES[symbol];
    return step(label, unit, source)`${tabulated(symbol, 'strengthClass', classes)}`;
  };
}

export const loadDuration = choice(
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
);

export const psi2 = quantity('Quasi-permanent factor', 'ψ_2', 0.3, '', {
  range: [0, 1],
  step: 0.05,
  help: '0.3 for homes and offices; 0.8 for storage.',
});

export const serviceClass = (value: string) =>
  choice(
    'Service class',
    value,
    named(['1', '2', '3']),
    '1 is heated indoors, 2 is covered but unheated, 3 is exposed.',
  );

export const loadSharing = (value: string) =>
  choice(
    'Load sharing',
    value,
    YES_OR_NO,
    'Yes where the decking spreads load between neighbouring members.',
  );

export const variableModification = step(
  'Modification factor with the variable load',
  '',
  ec5('Table 3.1'),
)`
  k_mod,Q = 0.6    if serviceClass is 1 or 2 and loadDuration is permanent
  k_mod,Q = 0.7    if serviceClass is 1 or 2 and loadDuration is long
  k_mod,Q = 0.8    if serviceClass is 1 or 2 and loadDuration is medium
  k_mod,Q = 0.9    if serviceClass is 1 or 2 and loadDuration is short
  k_mod,Q = 1.1    if serviceClass is 1 or 2 and loadDuration is instantaneous
  k_mod,Q = 0.5    if serviceClass is 3 and loadDuration is permanent
  k_mod,Q = 0.55   if serviceClass is 3 and loadDuration is long
  k_mod,Q = 0.65   if serviceClass is 3 and loadDuration is medium
  k_mod,Q = 0.7    if serviceClass is 3 and loadDuration is short
  k_mod,Q = 0.9    if serviceClass is 3 and loadDuration is instantaneous`;

export const permanentModification = step(
  'Modification factor, permanent alone',
  '',
  ec5('Table 3.1'),
)`
  k_mod,G = 0.6   if serviceClass is 1 or 2
  k_mod,G = 0.5   if serviceClass is 3`;

export const systemFactor = step('System strength factor', '', ec5('6.6'))`
  k_sys = 1.1   if loadSharing is yes
  k_sys = 1     if loadSharing is no`;

export const solidPartialFactor = step('Partial factor for solid timber', '', ec5('Table 2.3'))`
  γ_M = 1.3`;

export const bendingStrength = result(
  'bendingStrength',
  'Design bending strength',
  'MPa',
  ec5('2.4.1, 6.6'),
)`
  f_md = k_mod·k_h·k_sys·f_mk/γ_M`;

/** Under the shear V_d, with the modification factor that has the symbol `kmod`. */
export const shearSteps = (kmod: string) => [
  step('Crack factor', '', ec5('6.1.7(2)'))`
    k_cr = 0.67`,
  result('shearStress', 'Shear stress', 'MPa', ec5('6.1.7'))`
    τ_d = 1.5·V_d·10³/(k_cr·b·h)`,
  result('shearStrength', 'Design shear strength', 'MPa', ec5('2.4.1, 6.6'))`
    f_vd = ${kmod}·k_sys·f_vk/γ_M`,
];

export const creepFactor = result('kdef', 'Creep factor', '', ec5('Table 3.2'))`
  k_def = 0.6   if serviceClass is 1
  k_def = 0.8   if serviceClass is 2
  k_def = 2     if serviceClass is 3`;

/** Of the loads F_Q and F_G, the one that is greater for its modification factor. */
export const governingLoad = (key: string, label: string, unit: string, F: string) => [
  result(key, label, unit, en1990('(6.10)'))`
    ${F} = ${F}_Q   if ${F}_Q/k_mod,Q ≥ ${F}_G/k_mod,G
    ${F} = ${F}_G   if ${F}_Q/k_mod,Q < ${F}_G/k_mod,G   ; Permanent load alone governs`,
  result('kmod', 'Governing modification factor', '', ec5('Table 3.1'))`
    k_mod = k_mod,Q   if ${F}_Q/k_mod,Q ≥ ${F}_G/k_mod,G
    k_mod = k_mod,G   if ${F}_Q/k_mod,Q < ${F}_G/k_mod,G`,
];

/** The cases of solid timber's depth factor `k`, for bending across the side `h`. */
export const depthFactor = (k: string, h: string) => `
  ${k} = min((150/${h})^0.2, 1.3)   if ${h} < 150
  ${k} = 1                          if ${h} ≥ 150`;

export const LATERAL_BUCKLING = `
  k_crit = 1                  if λ_m ≤ 0.75
  k_crit = 1.56 − 0.75·λ_m    if λ_m ≤ 1.4
  k_crit = 1/λ_m²             if λ_m > 1.4`;
