import { toDigits } from '@quoin/contract/calcDigits';
import { found, foundBy, onlyIf, result, step } from '../declareSteps';
import { findRoot } from '../findRoot';
import type { Sheet } from '../sheet';
import { ec2 } from './concrete';

/** One way in which a column is bent. All but the first three are symbols or formulas. */
export interface Bending {
  key: string;
  /** The subscript of its steps. */
  i: string;
  name: string;
  depth: string;
  breadth: string;
  force: string;
  length: string;
  /** Whether the end moments act this way. The bars then lie in two layers, and otherwise in n. */
  isApplied: boolean;
}

/** The design moment by nominal curvature, 5.8.8. */
function designMoment({ key, i, name, depth: D, force: N, length, isApplied }: Bending) {
  const imperfection = `${N}·${length}/400`;
  const barSpread = isApplied ? '' : '·√((n + 1)/(3·(n − 1)))';
  return [
    result(`lambda${key}`, `Slenderness, ${name}`, '', ec2('(5.14)'))`
      λ_${i} = ${length}·10³·√12/${D}`,
    step('Relative axial force', '', ec2('5.8.3.1'))`
      ν_${i} = ${N}·10³/(A_c·f_cd)`,
    step('Larger end moment, with imperfection', 'kNm', ec2('5.2(7)'))`
      M_02,${i} = ${isApplied ? 'M + ' : ''}${imperfection}`,
    step('Smaller end moment, with imperfection', 'kNm', ec2('5.2(7)'))`
      M_01,${i} = ${isApplied ? 'r·M + ' : ''}${imperfection}`,
    result(`lambdaLim${key}`, `Slenderness limit, ${name}`, '', ec2('(5.13N)'))`
      λ_lim,${i} = 20·√(1 + 2·ω)·(1.7 − M_01,${i}/M_02,${i})/((1 + 0.2·φ_ef)·√ν_${i})`,
    ...onlyIf(`λ_${i} > λ_lim,${i}`, [
      step('Axial load factor', '', ec2('(5.36)'))`
        K_r,${i} = min(max((1 + ω − ν_${i})/(0.6 + ω), 0), 1)`,
      step('Creep factor', '', ec2('(5.37)'))`
        K_φ,${i} = max(1, 1 + φ_ef·(0.35 + f_ck/200 − λ_${i}/150))`,
      step('Effective depth', 'mm', ec2('(5.35)'))`
        d_${i} = ${D}/2 + (${D}/2 − a)${barSpread}`,
      step('Curvature distribution factor', '', ec2('5.8.8.2(4)'))`
        c_${i} = ${isApplied ? '10 − 2·max(0, r)   ; Quoin’s choice: down to 8 under constant moment' : '10'}`,
    ]),
    result(`e2${key}`, `Second-order deflection, ${name}`, 'mm', ec2('(5.33), (5.34)'))`
      e_2,${i} = 0   if λ_${i} ≤ λ_lim,${i}
      e_2,${i} = K_r,${i}·K_φ,${i}·f_yd·(${length}·10³)²/(0.45·d_${i}·E_s·c_${i})   if λ_${i} > λ_lim,${i}`,
    step('Equivalent first-order moment', 'kNm', ec2('(5.32)'))`
      M_0e,${i} = max(0.6·M_02,${i} + 0.4·M_01,${i}, 0.4·M_02,${i})`,
    result(`mEd${key}`, `Design moment, ${name}`, 'kNm', ec2('(5.31), 6.1(4)'))`
      M_Ed,${i} = max(M_02,${i}, M_0e,${i} + ${N}·e_2,${i}/10³, ${N}·max(${D}/30, 20)/10³)`,
  ];
}

function neutralAxis({ i, depth, force }: Bending) {
  function* balance(sheet: Sheet) {
    const [D, N, squash] = sheet.read(depth, force, 'N_Rd');
    const carriedAt = sheet.stepFrom(`N_c,${i}`, `x_${i}`);
    // The root may lie anywhere over six orders of magnitude, so the search is in its logarithm.
    const power = findRoot((p) => (carriedAt(D * 10 ** p) - N) / squash, [-3, 3]);
    return {
      value: D * 10 ** power,
      says: () => `The concrete and bars below carry ${toDigits(N)} kN`,
    };
  }
  return foundBy(
    'Iterated until the section’s forces balance the load',
    balance,
    (depthFound) => depthFound,
  );
}

/** The moment of resistance under the axial force, by strain compatibility. */
function resistance(bending: Bending) {
  const { key, i, name, depth: D, breadth: B, force: N, isApplied } = bending;
  const counts = isApplied ? [2] : [2, 3, 4];
  const layers = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
  /** One case for each number of layers, with `term` summed over them. */
  const overLayers = (line: (sum: string, count: number) => string, term: (j: number) => string) =>
    counts
      .map(
        (count) =>
          line(layers(count).map(term).join(' + '), count) + (isApplied ? '' : ` if n ≤ ${count}`),
      )
      .join('\n');
  const layerSteps = (j: number) => [
    step(`Depth of bar layer ${j}`, 'mm', 'Geometry')`
      y_${j},${i} = ${j === 1 ? 'a' : isApplied ? `${D} − a` : `a + ${j - 1}·(${D} − 2·a)/(n − 1)`}`,
    step(`Stress in layer ${j}`, 'MPa', ec2('3.2.7(2)'))`
      σ_${j},${i} = min(max(E_s·κ_${i}·(x_${i} − y_${j},${i})/10³, −f_yd), f_yd)`,
  ];

  return [
    ...onlyIf(`${N} < 0.999·N_Rd`, [
      {
        key: `x${key}`,
        ...found(`Neutral axis depth, ${name}`, `x_${i}`, 'mm', ec2('6.1'), neutralAxis(bending)),
      },
      step('Depth of the stress block', 'mm', ec2('3.1.7(3)'))`
        s_${i} = min(0.8·x_${i}, ${D})`,
      step('Curvature at failure', '1/m', ec2('Figure 6.1'))`
        κ_${i} = 3.5/max(x_${i}, 2·x_${i} − ${D})`,
      ...layers(counts.at(-1)!).flatMap((j) => onlyIf(`n ≥ ${j}`, layerSteps(j))),
      step('Force carried', 'kN', 'Quoin’s choice: bars displace no concrete')`
        ${overLayers(
          (sum, count) => `N_c,${i} = (f_cd·${B}·s_${i} + (A_s/${count})·(${sum}))/10³`,
          (j) => `σ_${j},${i}`,
        )}`,
      step('Moment of the bars', 'kNm', 'Statics, about the centre')`
        ${overLayers(
          (sum, count) => `M_s,${i} = (A_s/${count}/10⁶)·(${sum})`,
          (j) => `σ_${j},${i}·(${D}/2 − y_${j},${i})`,
        )}`,
    ]),
    result(`mRd${key}`, `Moment resistance, ${name}`, 'kNm', ec2('6.1'))`
      M_Rd,${i} = 0   if ${N} ≥ 0.999·N_Rd   ; The axial force takes the whole section
      M_Rd,${i} = f_cd·${B}·s_${i}·(${D} − s_${i})/2/10⁶ + M_s,${i}`,
  ];
}

export const bendingSteps = (bending: Bending) => [
  ...designMoment(bending),
  ...resistance(bending),
];
