import type { CalcCheck } from './calcTypes';

type Verdict = Pick<CalcCheck, 'kind' | 'utilisation' | 'pass'>;

/** Arithmetic that should give exactly 1 may land a hair above it. */
const ARITHMETIC_NOISE = 1e-9;

/** Decided on the unrounded utilisation. */
export function passes(utilisation: number) {
  return utilisation <= 1 + ARITHMETIC_NOISE;
}

/** Two decimals, rounded up, so that a failing check never reads 1.00. */
export function formatUtilisation(utilisation: number) {
  const hundredths = Math.max(0, Math.ceil((utilisation - ARITHMETIC_NOISE) * 100));
  const shown = passes(utilisation) ? Math.min(hundredths, 100) : Math.max(hundredths, 101);
  return (shown / 100).toFixed(2);
}

/** A detailing rule that is met says nothing of how hard the member works. */
const matters = ({ kind, pass }: Verdict) => Number(kind !== 'detailing' || !pass);

const level = ({ utilisation }: Verdict) => Math.round(utilisation / ARITHMETIC_NOISE);

/** Highest utilisation first, but detailing that passes last. Equal checks keep their order. */
export function governingFirst<Check extends Verdict>(checks: readonly Check[]): Check[] {
  return [...checks].sort((a, b) => matters(b) - matters(a) || level(b) - level(a));
}

/** Undefined for a type that checks nothing, such as a load take-down. */
export function governingCheck<Check extends Verdict>(checks: readonly Check[]): Check | undefined {
  return governingFirst(checks)[0];
}
