import type { Reading } from '../declareSteps';
import type { Analysis } from '../sheet';
import {
  actions,
  type Actions,
  type Combination,
  greatest,
  NOISE,
  patternOf,
  signed,
  VARIABLE_FACTOR,
} from './combinations';
import { nameOf } from './layout';
import { pointLoadAt, sum } from './statics';

/** EN 1990 Table A1.2(A), on permanent load that steadies a support and that lifts it. */
const STEADYING = 0.9;
const LIFTING = 1.1;

export type SupportForces = Record<
  'permanent' | 'variable' | 'greatest' | 'least' | 'uplift',
  NonNullable<Reading>
>;

interface Share {
  from: string;
  force: number;
}

const total = (shares: Share[]) => sum(shares.map(({ force }) => force));
const pressing = (shares: Share[]) => shares.filter(({ force }) => force > 0);
const lifting = (shares: Share[]) => shares.filter(({ force }) => force < 0);

function added(shares: Share[]) {
  const says = () => shares.map(({ from, force }) => `${signed(force)} kN from ${from}`).join(', ');
  return { value: total(shares), says: () => says() || 'No such load presses on it' };
}

function forcesAt(
  { beam, permanentOn, variableOn, combinations }: Actions,
  support: number,
): SupportForces {
  const x = beam.supports[support]!;
  const direct = { gk: pointLoadAt(beam, x, 'gk'), qk: pointLoadAt(beam, x, 'qk') };
  const shares = (responses: Iterable<[number, { reactions: number[] }]>, force: number) =>
    Array.from(responses, ([segment, { reactions }]) => ({
      from: nameOf(beam.segments[segment]!.suffix),
      force: reactions[support]!,
    }))
      .concat({ from: 'load on the support', force })
      .filter((share) => Math.abs(share.force) > NOISE);
  const G = shares(permanentOn.entries(), direct.gk);
  const Q = shares(variableOn, direct.qk);

  const reaction = ({ response, permanentFactor }: Combination) =>
    response.reactions[support]! + permanentFactor * direct.gk;
  const highest = greatest(combinations, reaction);
  const lowest = greatest(combinations, (each) => -reaction(each));

  const steadies = STEADYING * total(pressing(G));
  const lifts = Math.abs(LIFTING * total(lifting(G)) + VARIABLE_FACTOR * total(lifting(Q)));
  const balance = () =>
    `${STEADYING} G holds support ${support + 1} down by ${signed(steadies)} kN, and ` +
    (lifts
      ? `${LIFTING} G + ${VARIABLE_FACTOR} Q lift it by ${signed(lifts)} kN`
      : 'nothing lifts it');

  return {
    permanent: added(G),
    variable: added(pressing(Q)),
    greatest: {
      value: reaction(highest) + VARIABLE_FACTOR * direct.qk,
      says: () =>
        patternOf(beam, highest) + (direct.qk ? `, with ${VARIABLE_FACTOR} Q on the support` : ''),
    },
    least:
      steadies - lifts < reaction(lowest)
        ? { value: steadies - lifts, says: balance }
        : { value: reaction(lowest), says: () => patternOf(beam, lowest) },
    uplift: { value: lifts && Math.min(99, lifts / steadies), says: balance },
  };
}

/** For each support, from the left. Upward is positive. */
export const reactions: Analysis<SupportForces[]> = function* (sheet) {
  const worked = yield* sheet.run(actions);
  return worked.beam.supports.map((_, support) => forcesAt(worked, support));
};
