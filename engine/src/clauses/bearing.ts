import { choice, quantity } from '../declareInputs';
import { clausesOf, result, step, type StepDeclaration } from '../declareSteps';

export const ec7 = clausesOf('EN 1997-1');

export const RIGID_BASE = 'Rigid base, no tension';

/** The cases of the higher edge pressure `p`, under `V` a metre at `e` from the middle of a width B. */
export const peakPressure = (p: string, V: string, e: string) => `
  ${p} = (${V}/B)·(1 + 6·${e}/B)   if ${e} ≤ B/6
  ${p} = 2·${V}/(3·(B/2 − ${e}))   if ${e} > B/6`;

export const allowableInputs = (pressure: number) => ({
  allowableBearing: quantity('Allowable bearing pressure', 'p_a', pressure, 'kPa', {
    range: [25, 1000],
    step: 5,
    help: 'From the site report. It already holds its factor of safety.',
  }),
  basis: choice(
    'That pressure is',
    'gross',
    { gross: 'Gross', net: 'Net' },
    'Net is on top of the weight of the soil that was dug out. Gross is the safe choice.',
  ),
});

/** The highest gross pressure p_max, on the basis of the allowable one. */
export const bearingPressure = result('bearingPressure', 'Bearing pressure', 'kPa', 'Unfactored')`
  p = p_max         if basis is gross
  p = p_max − γ·D   if basis is net`;

type Combination = 'C1' | 'C2';
type LoadFactors = [permanent: number, variable: number];

function designSoil(C: Combination, soilFactor: number) {
  return [
    step('Design friction angle', '°', ec7('Table A.4'))`
      φ_d,${C} = atan(tan(φ′)/${soilFactor})`,
    step('Design cohesion', 'kPa', ec7('Table A.4'))`
      c_d,${C} = c′/${soilFactor}`,
    result(`nq${C}`, `Bearing factor for overburden, ${C}`, '', ec7('D.4'))`
      N_q,${C} = exp(π·tan(φ_d,${C}))·(tan(45° + φ_d,${C}/2))²`,
    step('Bearing factor for cohesion', '', ec7('D.4'))`
      N_c,${C} = (N_q,${C} − 1)/tan(φ_d,${C})`,
    step('Bearing factor for soil weight', '', ec7('D.4'))`
      N_γ,${C} = 2·(N_q,${C} − 1)·tan(φ_d,${C})`,
  ];
}

/** Drained bearing resistance under load case number `i`. */
function loadCase(C: Combination, i: string, [permanent, variable]: LoadFactors) {
  const cohesion = `c_d,${C}·N_c,${C}·s_c,${i}`;
  const overburden = `q′·N_q,${C}·s_q,${i}`;
  const soilWeight = `0.5·γ′·B′_${i}·N_γ,${C}·s_γ,${i}`;
  return [
    step('Vertical load', 'kN', ec7('Table A.3'))`
      V_${i} = ${permanent}·(G_k + W) + ${variable}·Q_k`,
    step('Eccentricity', 'm', 'Statics')`
      e_${i} = (${permanent}·M_G + ${variable}·M_Q)/V_${i}`,
    step('Shorter effective side', 'm', ec7('D.1'))`
      B′_${i} = min(max(0, B − 2·e_${i}), L)`,
    step('Longer effective side', 'm', ec7('D.1'))`
      L′_${i} = max(B − 2·e_${i}, L)`,
    step('Shape factor for overburden', '', ec7('D.4'))`
      s_q,${i} = 1 + (B′_${i}/L′_${i})·sin(φ_d,${C})`,
    step('Shape factor for soil weight', '', ec7('D.4'))`
      s_γ,${i} = 1 − 0.3·B′_${i}/L′_${i}`,
    step('Shape factor for cohesion', '', ec7('D.4'))`
      s_c,${i} = (s_q,${i}·N_q,${C} − 1)/(N_q,${C} − 1)`,
    step('Bearing resistance', 'kN', ec7('D.4, Table A.5'))`
      R_${i} = B′_${i}·L′_${i}·(${cohesion} + ${overburden} + ${soilWeight})`,
    // This way up, a case with no resistance is 0 and not infinite.
    step('Resistance over load', '', ec7('(6.1)'))`
      Γ_${i} = R_${i}/V_${i}`,
  ];
}

function governingCase(C: Combination, numbers: string[]) {
  const ofGoverning = (line: (i: string) => string) =>
    numbers.map((i) => `${line(i)} if Γ_${i} ≤ Γ_${C} ; Load case ${i} governs`).join('\n');
  return [
    step('Least resistance over load', '', ec7('(6.1)'))`
      Γ_${C} = min(${numbers.map((i) => `Γ_${i}`).join(', ')})`,
    result(`designLoad${C}`, `Design load, ${C}`, 'kN', ec7('Table A.3'))`
      ${ofGoverning((i) => `V_d,${C} = V_${i}`)}`,
    result(`effectiveWidth${C}`, `Effective width, ${C}`, 'm', ec7('D.1'))`
      ${ofGoverning((i) => `B_e,${C} = max(0, B − 2·e_${i})`)}`,
    result(`resistance${C}`, `Bearing resistance, ${C}`, 'kN', ec7('D.4'))`
      ${ofGoverning((i) => `R_d,${C} = R_${i}`)}`,
  ];
}

/**
 * One combination of Design Approach 1, by heading. Every load case is worked in full, because
 * with a moment less load means more eccentricity, so the heaviest is not always the worst.
 */
export function bearingCombination(
  C: Combination,
  soilFactor: number,
  cases: Record<number, LoadFactors>,
): Record<string, StepDeclaration[]> {
  const worked = Object.entries(cases).map(([i, factors]) => [
    `${C}, load case ${i}: ${factors[0]} G + ${factors[1]} Q`,
    loadCase(C, i, factors),
  ]);
  return {
    [`${C}, design soil`]: designSoil(C, soilFactor),
    ...Object.fromEntries(worked),
    [`${C}, governing case`]: governingCase(C, Object.keys(cases)),
  };
}
