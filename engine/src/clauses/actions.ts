import { quantity } from '../declareInputs';
import { clausesOf, result } from '../declareSteps';

export const en1990 = clausesOf('EN 1990');

export const lineLoads = (defaults: { gk: number; qk: number }) => ({
  gk: quantity('Permanent load, excluding self-weight', 'g_k', defaults.gk, 'kN/m', {
    range: [0, 500],
    step: 0.1,
    help: 'Unfactored. The beam’s own weight is added for you.',
  }),
  qk: quantity('Variable load', 'q_k', defaults.qk, 'kN/m', {
    range: [0, 500],
    step: 0.1,
    help: 'Unfactored.',
  }),
});

export const LOAD_COMBINATION =
  'Loads combine as 1.35 G + 1.5 Q, to EN 1990 (6.10). The member’s own weight is added.';

export const RECOMMENDED_VALUES = 'Recommended values, with no national annex.';

/** For a simply supported span L under g_k, q_k and its own weight g_sw. */
export const simpleSpanActions = [
  result('wEd', 'Design load', 'kN/m', en1990('(6.10)'))`
    w_Ed = 1.35·(g_k + g_sw) + 1.5·q_k`,
  result('mEd', 'Design moment', 'kNm', 'Statics, at midspan')`
    M_Ed = w_Ed·L²/8`,
  result('vEd', 'Design shear', 'kN', 'Statics, at the support')`
    V_Ed = w_Ed·L/2`,
];
