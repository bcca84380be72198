import { toDigits } from '@quoin/contract/calcDigits';
import type { Sheet } from '../sheet';
import type { Work } from '../work';
import { type Layout, layoutOf, nameOf } from './layout';
import {
  type Beam,
  crestIn,
  cutUp,
  loadingOn,
  momentIn,
  respond,
  type Response,
  shearIn,
  superpose,
} from './statics';

/** EN 1990 (6.10). Permanent load takes one factor over the whole beam. */
export const PERMANENT_FACTORS = [1.35, 1] as const;
export const VARIABLE_FACTOR = 1.5;

/** Less than this, in kN or kNm, is the arithmetic's own noise. */
export const NOISE = 1e-7;

export interface Peak {
  value: number;
  x: number;
}

export interface Combination extends Record<'sagging' | 'hogging' | 'moment' | 'shear', Peak> {
  permanentFactor: number;
  /** The segments on which the variable load acts. */
  loaded: number[];
  response: Response;
}

export interface Actions {
  beam: Beam;
  /** Unfactored, for each segment's own loads. */
  permanentOn: Response[];
  /** Likewise, but only for the segments that have variable load. */
  variableOn: Map<number, Response>;
  permanent: Response;
  combinations: Combination[];
}

function raise(peak: Peak, value: number, x: number) {
  if (value <= peak.value + NOISE) return;
  peak.value = value;
  peak.x = x;
}

/** Exact, since the moment in a piece is a parabola. All are magnitudes. */
function peaksOf({ pieces }: Beam, response: Response) {
  const sagging = { value: 0, x: 0 };
  const hogging = { value: 0, x: 0 };
  const shear = { value: 0, x: 0 };
  pieces.forEach(({ from, to }, piece) => {
    const crest = crestIn(response, piece, to - from);
    raise(sagging, momentIn(response, piece, crest), from + crest);
    raise(hogging, -response.moment[piece]!, from);
    raise(shear, response.shear[piece]!, from);
    raise(shear, -shearIn(response, piece, to - from), to);
  });
  return { sagging, hogging, shear, moment: sagging.value >= hogging.value ? sagging : hogging };
}

/** The beam under every pattern of variable load, with each factor on its permanent load. */
export function* actionsOn(layout: Layout, gk: number, qk: number): Work<Actions> {
  const beam = cutUp(layout);
  const permanentOn = beam.segments.map((_, segment) =>
    respond(beam, loadingOn(beam, segment, 'gk', gk)),
  );
  const variableOn = new Map<number, Response>();
  for (const segment of beam.segments.keys()) {
    const loading = loadingOn(beam, segment, 'qk', qk);
    if (loading.line.some(Boolean) || loading.point.some(Boolean)) {
      variableOn.set(segment, respond(beam, loading));
    }
  }

  const combine = (permanentFactor: number, loaded: number[], response: Response): Combination => ({
    permanentFactor,
    loaded,
    response,
    ...peaksOf(beam, response),
  });
  const permanent = permanentOn.reduce((total, each) => superpose(total, each));
  const combinations = PERMANENT_FACTORS.map((factor) =>
    combine(factor, [], superpose(undefined, permanent, factor)),
  );
  for (const [segment, variable] of variableOn) {
    for (const { permanentFactor, loaded, response } of [...combinations]) {
      const withIt = superpose(response, variable, VARIABLE_FACTOR);
      combinations.push(combine(permanentFactor, [...loaded, segment], withIt));
      yield;
    }
  }
  return { beam, permanentOn, variableOn, permanent, combinations };
}

export function actions(sheet: Sheet) {
  const [gk, qk, selfWeight] = sheet.read('g_k', 'q_k', 'g_sw');
  return actionsOn(layoutOf(sheet), gk + selfWeight, qk);
}

/** The first of those that measure the most, so that of equal patterns the simplest is named. */
export function greatest<Item>(items: readonly Item[], measure: (item: Item) => number) {
  let best: Item = items[0]!;
  let most = -Infinity;
  for (const item of items) {
    const value = measure(item);
    if (value - most > 1e-12 * Math.abs(value)) {
      best = item;
      most = value;
    }
  }
  return best;
}

export const signed = (value: number) =>
  toDigits(Math.abs(value) < NOISE ? 0 : value).replace('-', '−');

/** ` on span 1 and span 3`, or nothing for a beam that is one span. */
export function where({ segments }: Beam, loaded: number[]) {
  if (segments.length === 1) return '';
  if (loaded.length === segments.length) return ' throughout';
  const names = loaded.map((segment) => nameOf(segments[segment]!.suffix));
  return ` on ${names.join(', ').replace(/, ([^,]+)$/, ' and $1')}`;
}

/** `1.35 G + 1.5 Q on span 2` */
export function patternOf(beam: Beam, { permanentFactor, loaded }: Combination) {
  const variable = loaded.length > 0 ? `+ ${VARIABLE_FACTOR} Q${where(beam, loaded)}` : 'alone';
  return `${permanentFactor} G ${variable}`;
}

/** The pattern and the place, then the forces from which a checker can reach it by statics. */
export function caseAt(beam: Beam, combination: Combination, x: number) {
  const reactions = combination.response.reactions.map(signed).join(', ');
  const isDirect = beam.loads.some(({ isPoint, from }) => isPoint && beam.supports.includes(from));
  const aside = isDirect ? ', without loads that stand on a support' : '';
  return `${patternOf(beam, combination)}, at ${toDigits(x)} m. Reactions ${reactions} kN${aside}`;
}
