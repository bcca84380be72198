import { toDigits } from '@quoin/contract/calcDigits';
import { type Actions, greatest, where } from './combinations';
import type { Segment } from './layout';
import { type Beam, momentIn, respond, type Response, stationsIn } from './statics';

/** Downward, in mm, at each station. */
export interface Shapes {
  beam: Beam;
  stations: { x: number; segment: number; piece: number; run: number }[];
  permanent: number[];
  variableOn: { segment: number; shape: number[] }[];
}

/** Integrates the moment twice, adds the shear's part, and tilts each span back onto its supports. */
function shapeOf(beam: Beam, stations: Shapes['stations'], response: Response, shearRatio: number) {
  const { moment, shear, line } = response;
  const drops = [0];
  const slopes = [0];
  const bent = (piece: number, run: number) =>
    drops[piece]! +
    run *
      (slopes[piece]! -
        run * (moment[piece]! / 2 + run * (shear[piece]! / 6 - (run * line[piece]!) / 24)));
  const moved = (piece: number, run: number) =>
    bent(piece, run) + shearRatio * momentIn(response, piece, run);

  const atCuts = [moved(0, 0)];
  beam.pieces.forEach(({ from, to }, piece) => {
    const run = to - from;
    drops.push(bent(piece, run));
    slopes.push(
      slopes[piece]! -
        run * (moment[piece]! + run * (shear[piece]! / 2 - (run * line[piece]!) / 6)),
    );
    atCuts.push(moved(piece, run));
  });

  const chords = beam.segments.map((segment, index) => {
    const { from, to } = segment.isOverhang ? beam.segments[index ? index - 1 : 1]! : segment;
    const start = atCuts[beam.cuts.indexOf(from)]!;
    return { from, start, tilt: (atCuts[beam.cuts.indexOf(to)]! - start) / (to - from) };
  });
  return stations.map(({ x, segment, piece, run }) => {
    const { from, start, tilt } = chords[segment]!;
    return moved(piece, run) - start - tilt * (x - from);
  });
}

/** Under each unfactored load, for stiffnesses in bending (kNm²) and in shear (kN). */
export function deflectedShapes(
  { beam, permanent, variableOn }: Actions,
  bending: number,
  shear = Infinity,
): Shapes {
  const stations = beam.pieces.flatMap((each, piece) =>
    stationsIn(beam, each).map((run) => ({
      x: each.from + run,
      segment: each.segment,
      piece,
      run,
    })),
  );
  const ratio = bending / shear;
  const under = (loaded: Response) =>
    shapeOf(beam, stations, respond(beam, loaded, ratio), ratio).map(
      (value) => (1000 * value) / bending,
    );
  return {
    beam,
    stations,
    permanent: under(permanent),
    variableOn: Array.from(variableOn, ([segment, loaded]) => ({ segment, shape: under(loaded) })),
  };
}

export interface Movement {
  segment: Segment;
  /** In mm, up or down. */
  value: number;
  /** In m: what the span ratio divides to give the limit. */
  gauge: number;
  says: () => string;
}

export interface Deflections {
  /** The most that any pattern moves each station down, and the least. */
  envelope: { x: number; segment: number; high: number; low: number }[];
  bySegment: Movement[];
  governing: Movement;
}

const LEAST_OVERHANG_GAUGE = 2;

/** The worst of every pattern, with the two actions multiplied by these factors. */
export function deflectionsUnder(
  shapes: Shapes,
  onPermanent: number,
  onVariable: number,
): Deflections {
  const { beam, stations, permanent, variableOn } = shapes;
  const envelope = stations.map(({ x, segment }, index) => {
    let high = onPermanent * permanent[index]!;
    let low = high;
    for (const { shape } of variableOn) {
      high += onVariable * Math.max(0, shape[index]!);
      low += onVariable * Math.min(0, shape[index]!);
    }
    return { x, segment, index, high, low };
  });

  const bySegment = beam.segments.map((segment, place): Movement => {
    const own = envelope.filter((station) => station.segment === place);
    const { x, index, high, low } = greatest(own, (station) =>
      Math.max(station.high, -station.low),
    );
    const way = high >= -low ? 1 : -1;
    function says() {
      const loaded = variableOn
        .filter(({ shape }) => way * shape[index]! > 0)
        .map((each) => each.segment);
      const times = (factor: number) => (factor === 1 ? '' : `${toDigits(factor)} `);
      const parts = [
        onPermanent > 0 && `${times(onPermanent)}G`,
        loaded.length > 0 && `${times(onVariable)}Q${where(beam, loaded)}`,
      ].filter(Boolean);
      if (parts.length === 0) return 'There is no variable load';
      return `${parts.join(' + ')}: ${way > 0 ? 'down' : 'up'} at ${toDigits(x)} m`;
    }
    const length = segment.to - segment.from;
    const gauge = segment.isOverhang ? Math.max(2 * length, LEAST_OVERHANG_GAUGE) : length;
    return { segment, value: Math.max(high, -low), gauge, says };
  });
  return {
    envelope,
    bySegment,
    governing: greatest(bySegment, ({ value, gauge }) => value / gauge),
  };
}
