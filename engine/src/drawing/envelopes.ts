import { type Actions, greatest, PERMANENT_FACTORS, VARIABLE_FACTOR } from '../beams/combinations';
import type { Deflections } from '../beams/deflection';
import { type Beam, momentIn, shearIn, stationsIn } from '../beams/statics';
import { along } from './beamLoads';
import type { Point } from './geometry';
import { brief, Sketch } from './sketch';

interface Station {
  x: number;
  segment: number;
  high: number;
  low: number;
}

interface Diagram {
  key: string;
  title: string;
  unit: string;
  /** What a positive value is called, and a negative one. */
  senses: [string, string];
  /** 1 draws positive values downwards. */
  down: 1 | -1;
}

const DEPTH = 54;
const DIVISIONS = 40;

/** Each segment's extreme on each side, the greatest first. Two segments may share one at a support. */
function peaksOf({ segments }: Beam, stations: Station[], least: number) {
  const peaks = segments.flatMap((_, segment) => {
    const own = stations.filter((station) => station.segment === segment);
    const [highest, lowest] = [greatest(own, ({ high }) => high), greatest(own, ({ low }) => -low)];
    return [
      { x: highest.x, value: Math.max(0, highest.high) },
      { x: lowest.x, value: Math.min(0, lowest.low) },
    ];
  });
  const distinct = new Map(
    peaks.map((peak) => [`${brief(peak.value)} ${peak.x.toFixed(3)}`, peak]),
  );
  return [...distinct.values()]
    .filter(({ value }) => Math.abs(value) > least)
    .sort((a, b) => Math.abs(b.value) - Math.abs(a.value));
}

function envelopeFigure(
  { key, title, unit, senses, down }: Diagram,
  beam: Beam,
  stations: Station[],
) {
  const sketch = new Sketch();
  const at = along(beam);
  const range =
    Math.max(0, ...stations.map(({ high }) => high)) -
    Math.min(0, ...stations.map(({ low }) => low));
  const plot = (x: number, value: number): Point => [at(x), (down * DEPTH * value) / range];

  sketch.polygon(
    'diagram',
    ...stations.map(({ x, high }) => plot(x, Math.max(0, high))),
    ...stations.map(({ x, low }) => plot(x, Math.min(0, low))).reverse(),
  );
  sketch.line('outline', plot(0, 0), plot(beam.length, 0));
  for (const x of beam.supports) sketch.circle('hollow', plot(x, 0), 2.2);

  const peaks = peaksOf(beam, stations, range / 50);
  const main = [1, -1].flatMap((sign) => peaks.find(({ value }) => sign * value > 0) ?? []);
  for (const peak of new Set([...main, ...peaks])) {
    const side = down * peak.value > 0 ? 'below' : 'above';
    sketch.label(
      brief(Math.abs(peak.value)),
      plot(peak.x, peak.value),
      side,
      'line',
      !main.includes(peak),
    );
  }
  const said = main.map(
    ({ x, value }) =>
      `${brief(Math.abs(value))} ${unit} ${senses[value > 0 ? 0 : 1]}, at ${brief(x)} m`,
  );
  return sketch.finish(
    key,
    `${title}, ${unit}`,
    `The greatest is ${said.join(', and ')} from the left end.`,
  );
}

/** At each station, the variable load is on wherever it makes matters worse. */
function designEnvelope(
  { beam, permanent, variableOn, combinations }: Actions,
  effectIn: typeof momentIn,
) {
  const crest = greatest(combinations, ({ sagging }) => sagging.value).sagging.x;
  const [heavy, light] = PERMANENT_FACTORS;
  return beam.pieces.flatMap((piece, index) => {
    const runs = stationsIn(beam, piece, effectIn === shearIn ? 8 : DIVISIONS);
    if (crest > piece.from && crest < piece.to) runs.push(crest - piece.from);
    return runs
      .sort((a, b) => a - b)
      .map((run): Station => {
        const own = effectIn(permanent, index, run);
        let high = Math.max(heavy * own, light * own);
        let low = Math.min(heavy * own, light * own);
        variableOn.forEach((variable) => {
          const effect = VARIABLE_FACTOR * effectIn(variable, index, run);
          if (effect > 0) high += effect;
          else low += effect;
        });
        return { x: piece.from + run, segment: piece.segment, high, low };
      });
  });
}

const MOMENT: Diagram = {
  key: 'moment',
  title: 'Design moment envelope',
  unit: 'kNm',
  senses: ['sagging', 'hogging'],
  down: 1,
};
const SHEAR: Diagram = {
  key: 'shear',
  title: 'Design shear envelope',
  unit: 'kN',
  senses: ['positive', 'negative'],
  down: -1,
};

export function forceFigures(actions: Actions) {
  return [
    envelopeFigure(MOMENT, actions.beam, designEnvelope(actions, momentIn)),
    envelopeFigure(SHEAR, actions.beam, designEnvelope(actions, shearIn)),
  ];
}

export function deflectionFigure(title: string, beam: Beam, { envelope }: Deflections) {
  return envelopeFigure(
    { key: 'deflection', title, unit: 'mm', senses: ['down', 'up'], down: 1 },
    beam,
    envelope,
  );
}
