import type { CalcCheck } from './calculations';

type Verdict = Pick<CalcCheck, 'utilisation' | 'pass'>;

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

/** Highest utilisation first. Equal checks keep their order. */
export function governingFirst<Check extends Verdict>(checks: readonly Check[]): Check[] {
  return [...checks].sort((a, b) => b.utilisation - a.utilisation);
}

/** Every type has at least one check. */
export function governingCheck<Check extends Verdict>(checks: readonly Check[]): Check {
  return checks.reduce((worst, check) => (check.utilisation > worst.utilisation ? check : worst));
}
