import type { Work } from '../work';
import type { Combination } from './combinations';
import type { Stands } from './stability';

const PRECISION = 1e-6;
/** Utilisations this close are equal, and the lower critical moment is reported. */
const TIE = 1e-9;

/** The combination's greatest moment when the beam buckles under it, or `cap` if that is less. */
export function* criticalMoment(
  stands: Stands,
  combination: Combination,
  cap: number,
): Work<number> {
  if (stands(combination, cap)) return cap;
  let [low, high] = [0, cap];
  while (high - low > PRECISION * high) {
    const middle = (low + high) / 2;
    if (stands(combination, middle)) low = middle;
    else high = middle;
    yield;
  }
  return low;
}

export interface Buckled {
  combination: Combination;
  critical: number;
  utilisation: number;
}

interface Search<Found extends Buckled> {
  combinations: Combination[];
  stands: Stands;
  cap: number;
  /** Never less than the combination's utilisation would be at this critical moment. */
  atMost: (combination: Combination, critical: number) => number;
  judge: (combination: Combination, critical: number) => Work<Found>;
}

function isWorse(utilisation: number, critical: number, than: Buckled) {
  const excess = utilisation - than.utilisation;
  return excess > TIE || (excess >= -TIE && critical < than.critical);
}

/**
 * The combination with the highest utilisation. Most are dismissed by one test: the beam stands at
 * the critical moment that they would need in order to beat the worst so far.
 */
export function* worstBuckling<Found extends Buckled>(search: Search<Found>): Work<Found> {
  const { stands, cap, atMost, judge } = search;

  function couldBeat(combination: Combination, worst: Buckled) {
    const beats = (critical: number) => isWorse(atMost(combination, critical), critical, worst);
    if (beats(cap)) return true;
    let [low, high] = [worst.critical / 100, cap];
    while (high > 1.005 * low) {
      const middle = Math.sqrt(low * high);
      if (beats(middle)) low = middle;
      else high = middle;
    }
    return !stands(combination, high);
  }

  const likeliestFirst = search.combinations
    .map((combination) => ({ combination, least: atMost(combination, cap) }))
    .sort((a, b) => b.least - a.least);
  let worst: Found | undefined;
  for (const { combination } of likeliestFirst) {
    yield;
    if (worst && !couldBeat(combination, worst)) continue;
    const found = yield* judge(combination, yield* criticalMoment(stands, combination, cap));
    if (!worst || isWorse(found.utilisation, found.critical, worst)) worst = found;
  }
  return worst!;
}
