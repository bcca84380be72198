import type { LoadKind } from '@quoin/contract/calcTypes';
import { type InputDeclaration, quantity } from '../declareInputs';
import { clausesOf, result } from '../declareSteps';

export const en1990 = clausesOf('EN 1990');

/** A downward load, which may be linked from the member above. */
export function load(
  kind: LoadKind,
  label: string,
  symbol: string,
  value: number,
  unit: string,
  max: number,
  help = 'Unfactored.',
): InputDeclaration {
  return {
    ...quantity(label, symbol, value, unit, { range: [0, max], step: 0.1, help }),
    load: kind,
  };
}

/** The usual pair of inputs `gk` and `qk`, on a member whose own weight is added. */
export function loads(unit: string, max: number, gk: number, qk: number) {
  const [G, Q] = unit === 'kN' ? ['G_k', 'Q_k'] : ['g_k', 'q_k'];
  const help = 'Unfactored. The member’s own weight is added for you.';
  return {
    gk: load('permanent', 'Permanent load, excluding self-weight', G, gk, unit, max, help),
    qk: load('variable', 'Variable load', Q, qk, unit, max),
  };
}

/** The results `baseGk` and `baseQk`: the unfactored loads to link to whatever is below. */
export function handedDown(where: string, unit: string, permanent: string, variable: string) {
  return [
    result('baseGk', `Permanent load ${where}`, unit, 'Statics, unfactored', { load: 'permanent' })`
      G_base = ${permanent}`,
    result('baseQk', `Variable load ${where}`, unit, 'Statics, unfactored', { load: 'variable' })`
      Q_base = ${variable}`,
  ];
}

export const LOAD_COMBINATION =
  'Loads combine as 1.35 G + 1.5 Q, to EN 1990 (6.10). The member’s own weight is added.';

export const RECOMMENDED_VALUES = 'Recommended values, except where an input sets another.';

/** For a simply supported span L under g_k, q_k and its own weight g_sw. */
export const simpleSpanActions = [
  result('wEd', 'Design load', 'kN/m', en1990('(6.10)'))`
    w_Ed = 1.35·(g_k + g_sw) + 1.5·q_k`,
  result('mEd', 'Design moment', 'kNm', 'Statics, at midspan')`
    M_Ed = w_Ed·L²/8`,
  result('vEd', 'Design shear', 'kN', 'Statics, at the support')`
    V_Ed = w_Ed·L/2`,
];
