import type { Layout, Stretch } from './layout';

/** A length with no support, point load or change of line load inside it. */
export interface Piece extends Stretch {
  segment: number;
}

export interface Beam extends Layout {
  /** Where the pieces meet, and both ends. */
  cuts: number[];
  pieces: Piece[];
}

/** Downward, in kN/m on each piece and in kN at each cut. It leaves out loads on supports. */
export interface Loading {
  line: number[];
  point: number[];
}

/** Moment (sagging positive) and shear at the start of each piece, and each upward reaction. */
export interface Response extends Loading {
  moment: number[];
  shear: number[];
  reactions: number[];
}

export function cutUp(layout: Layout): Beam {
  const { segments, loads } = layout;
  const ends = [...segments, ...loads].flatMap(({ from, to }) => [from, to]);
  const cuts = [...new Set(ends)].sort((a, b) => a - b);
  const pieces = cuts.slice(1).map((to, index) => ({
    from: cuts[index]!,
    to,
    segment: segments.findIndex((segment) => to <= segment.to),
  }));
  return { ...layout, cuts, pieces };
}

export const sum = (values: readonly number[]) => values.reduce((total, each) => total + each, 0);

export function pointLoadAt({ loads }: Layout, x: number, action: 'gk' | 'qk') {
  return sum(loads.map((load) => (load.isPoint && load.from === x ? load[action] : 0)));
}

/** One action's loads on one segment: its rows, and `uniform` all along. */
export function loadingOn(
  beam: Beam,
  segment: number,
  action: 'gk' | 'qk',
  uniform: number,
): Loading {
  const { from, to } = beam.segments[segment]!;
  const over = (piece: Piece) =>
    sum(
      beam.loads.map((load) => (load.from <= piece.from && load.to >= piece.to ? load[action] : 0)),
    );
  const isOwn = (x: number) => x >= from && x <= to && !beam.supports.includes(x);
  return {
    line: beam.pieces.map((piece) => (piece.segment === segment ? uniform + over(piece) : 0)),
    point: beam.cuts.map((x) => (isOwn(x) ? pointLoadAt(beam, x, action) : 0)),
  };
}

/** Two forces here stand exactly for a uniform load, in moments and in end rotations alike. */
const GAUSS_PAIR = [0.5 - Math.sqrt(1 / 12), 0.5 + Math.sqrt(1 / 12)];

/** Of a segment's loads: their moments about its ends, and its end rotations × EI if it stood alone. */
function freeEffects({ cuts, pieces }: Beam, { line, point }: Loading, { from, to }: Stretch) {
  const length = to - from;
  const effects = { length, aboutLeft: 0, aboutRight: 0, turnLeft: 0, turnRight: 0 };
  function add(force: number, x: number) {
    if (force === 0 || x < from || x > to) return;
    const a = x - from;
    const b = to - x;
    effects.aboutLeft += force * a;
    effects.aboutRight += force * b;
    effects.turnLeft += (force * a * b * (length + b)) / (6 * length);
    effects.turnRight += (force * a * b * (length + a)) / (6 * length);
  }
  cuts.forEach((x, index) => add(point[index]!, x));
  pieces.forEach((piece, index) => {
    const run = piece.to - piece.from;
    for (const share of GAUSS_PAIR) add((line[index]! * run) / 2, piece.from + share * run);
  });
  return effects;
}

type FreeEffects = ReturnType<typeof freeEffects>;

/** The moment at each support, from those at the outer two: the three-moment equations, in one sweep. */
function supportMoments(spans: FreeEffects[], first: number, last: number, shearRatio: number) {
  const rows = [{ carry: 0, rest: first }];
  for (let index = 1; index < spans.length; index++) {
    const { length: a, turnRight } = spans[index - 1]!;
    const { length: b, turnLeft } = spans[index]!;
    const { carry, rest } = rows[index - 1]!;
    const before = a / 6 - shearRatio / a;
    const pivot = (a + b) / 3 + shearRatio / a + shearRatio / b - before * carry;
    rows.push({
      carry: (b / 6 - shearRatio / b) / pivot,
      rest: (-turnRight - turnLeft - before * rest) / pivot,
    });
  }
  return rows.reduceRight(
    (moments, { carry, rest }) => [rest - carry * moments[0]!, ...moments],
    [last],
  );
}

/** Elastic, on rigid pins. `shearRatio` is bending over shear stiffness, in m². */
export function respond(beam: Beam, loading: Loading, shearRatio = 0): Response {
  const { segments, pieces, supports } = beam;
  const { line, point } = loading;
  const free = segments.map((segment) => freeEffects(beam, loading, segment));
  const atSupports = supportMoments(
    free.filter((_, index) => !segments[index]!.isOverhang),
    segments[0]!.isOverhang ? -free[0]!.aboutRight : 0,
    segments.at(-1)!.isOverhang ? -free.at(-1)!.aboutLeft : 0,
    shearRatio,
  );

  const response: Response = { line, point, moment: [], shear: [], reactions: [] };
  let moment = 0;
  let shear = 0;
  pieces.forEach(({ from, to, segment }, index) => {
    const support = supports.indexOf(from);
    if (support >= 0) {
      const { length, aboutLeft, aboutRight } = free[segment]!;
      moment = atSupports[support]!;
      const next = atSupports[support + 1];
      const after = (aboutRight + (next === undefined ? aboutLeft : next - moment)) / length;
      response.reactions.push(after - shear);
      shear = after;
    }
    shear -= point[index]!;
    response.moment.push(moment);
    response.shear.push(shear);
    moment = momentIn(response, index, to - from);
    shear = shearIn(response, index, to - from);
  });
  if (response.reactions.length < supports.length) response.reactions.push(-shear);
  return response;
}

/** At `run` metres into a piece. */
export function momentIn({ moment, shear, line }: Response, piece: number, run: number) {
  return moment[piece]! + run * (shear[piece]! - (line[piece]! * run) / 2);
}

export function shearIn({ shear, line }: Response, piece: number, run: number) {
  return shear[piece]! - line[piece]! * run;
}

/** How far into a piece its moment is highest: where shear is zero, or else the nearer end. */
export function crestIn({ shear, line }: Response, piece: number, length: number) {
  return shear[piece]! <= 0 ? 0 : Math.min(length, shear[piece]! / line[piece]!);
}

/** `base`, if any, plus `factor` times `added`. */
export function superpose(base: Response | undefined, added: Response, factor = 1): Response {
  const mix = (part: keyof Response) =>
    added[part].map((value, index) => factor * value + (base ? base[part][index]! : 0));
  return {
    line: mix('line'),
    point: mix('point'),
    moment: mix('moment'),
    shear: mix('shear'),
    reactions: mix('reactions'),
  };
}

/** How far into a piece its stations lie: both ends, and its share of its segment's `divisions`. */
export function stationsIn({ segments }: Beam, piece: Piece, divisions = 100) {
  const { from, to } = segments[piece.segment]!;
  const stride = (to - from) / divisions;
  const runs = [0];
  for (let n = Math.floor((piece.from - from) / stride) + 1; from + n * stride < piece.to; n++) {
    runs.push(from + n * stride - piece.from);
  }
  return [...runs, piece.to - piece.from];
}
