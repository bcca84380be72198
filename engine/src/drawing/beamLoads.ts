import { asGiven } from '@quoin/contract/calcDigits';
import type { Layout, Load, Stretch } from '../beams/layout';
import { WIDTH } from './geometry';
import { widthOf } from './labels';
import { brief, Sketch } from './sketch';

const SIDE = 26;

/** Where a position along a beam falls. All of its figures share this, so they line up. */
export const along =
  ({ length }: Layout) =>
  (x: number) =>
    SIDE + (x / length) * (WIDTH - 2 * SIDE);

/** With more rows than this, each is marked by its number alone. */
const MOST_SPELT_OUT = 5;

interface Pair {
  gk: number;
  qk: number;
}

const pair = ({ gk, qk }: Pair) => `${brief(gk)} + ${brief(qk)}`;
const size = ({ gk, qk }: Pair) => gk + qk;
const metres = (length: number) => asGiven(Number(length.toFixed(3)));

/** Line loads that overlap go in lanes, one above another. */
function lanesOf(lines: Load[]) {
  const lanes: Load[][] = [];
  for (const load of lines) {
    const free = lanes.find((lane) =>
      lane.every(({ from, to }) => to < load.from || from > load.to),
    );
    if (free) free.push(load);
    else lanes.push([load]);
  }
  return lanes;
}

function drawLoads(sketch: Sketch, layout: Layout, uniform: Pair) {
  const at = along(layout);
  const isSpeltOut = layout.loads.length <= MOST_SPELT_OUT;
  const whole: Load = { id: '', label: '', isPoint: false, from: 0, to: layout.length, ...uniform };
  const lines = [whole, ...layout.loads.filter(({ isPoint }) => !isPoint)];
  const points = layout.loads.filter(({ isPoint }) => isPoint);
  const share = (load: Load, among: Load[]) => size(load) / Math.max(...among.map(size)) || 0;
  const words = (load: Load) =>
    isSpeltOut
      ? `${pair(load)} ${load.isPoint ? 'kN' : 'kN/m'}`
      : String(layout.loads.indexOf(load) + 1);

  /** The middle of the longest part that no point load crosses. */
  function clearOf({ from, to }: Load) {
    const stops = [
      from,
      ...points.map((load) => load.from).filter((x) => x > from && x < to),
      to,
    ].sort((a, b) => a - b);
    const gaps = stops.slice(1).map((stop, index) => stop - stops[index]!);
    const widest = gaps.indexOf(Math.max(...gaps));
    return at(stops[widest]! + gaps[widest]! / 2);
  }

  let bottom = -4;
  for (const lane of lanesOf(lines)) {
    const tops = lane.map((load) => {
      const top = bottom - 6 - 10 * share(load, lines);
      sketch.lineLoad({ left: at(load.from), right: at(load.to), top, bottom });
      if (isSpeltOut || load !== whole)
        sketch.label(words(load), [clearOf(load), top + 1], 'above', 'load');
      return top;
    });
    bottom = Math.min(...tops) - (isSpeltOut || lane[0] !== whole ? 18 : 3);
  }
  for (const load of points) {
    const tail = [at(load.from), bottom - 6 - 18 * share(load, points)] as const;
    sketch.arrow('load', tail, [tail[0], -5], 8);
    sketch.label(words(load), tail, 'above', 'load');
  }
  if (!isSpeltOut) {
    sketch.label(
      `${pair(whole)} kN/m all along, and by row:`,
      [0, bottom - (points.length ? 54 : 8)],
      'right',
      'load',
    );
  }
}

/** A chain of lengths. One that has no room is left out, since beside its place it would mislead. */
function drawChain(sketch: Sketch, layout: Layout, stops: number[], y: number) {
  const at = along(layout);
  stops.slice(1).forEach((to, index) => {
    const from = stops[index]!;
    const room = at(to) - at(from) + (from === 0 || to === layout.length ? 12 : -7);
    const length = metres(to - from);
    const text = widthOf(`${length} m`) <= at(to) - at(from) - 7 ? `${length} m` : length;
    sketch.dimension(widthOf(text) <= room ? text : '', [at(from), y], [at(to), y], 'above', true);
  });
}

const endsOf = (stretches: Stretch[]) =>
  [...new Set(stretches.flatMap(({ from, to }) => [from, to]))].sort((a, b) => a - b);

function describe({ segments, loads }: Layout, uniform: Pair, reactions: Pair[]) {
  const both = ({ gk, qk }: Pair, unit: string) =>
    `${brief(gk)} ${unit} permanent and ${brief(qk)} ${unit} variable`;
  const lengths = segments.map(
    ({ from, to, isOverhang }) =>
      `${isOverhang ? 'an overhang' : 'a span'} of ${metres(to - from)} m`,
  );
  return [
    `From the left: ${lengths.join(', ')}.`,
    `All along, with its own weight: ${both(uniform, 'kN/m')}.`,
    ...loads.map((load) =>
      load.isPoint
        ? `At ${metres(load.from)} m: ${both(load, 'kN')}.`
        : `From ${metres(load.from)} to ${metres(load.to)} m: ${both(load, 'kN/m')}.`,
    ),
    ...reactions.map((reaction, index) => `Support ${index + 1} carries ${both(reaction, 'kN')}.`),
  ].join(' ');
}

/** The beam on its supports. `uniform` includes its own weight. */
export function loadsFigure(layout: Layout, uniform: Pair, reactions: Pair[]) {
  const { length, supports, segments, loads } = layout;
  const sketch = new Sketch();
  const at = along(layout);
  drawLoads(sketch, layout, uniform);
  sketch.box('member', { left: at(0), right: at(length), top: -3, bottom: 3 });

  const stops = endsOf([...segments, ...loads]);
  const showsPlaces = stops.length > segments.length + 1 && loads.length <= MOST_SPELT_OUT;
  const level = showsPlaces ? 52 : 32;
  supports.forEach((support, index) => {
    const x = at(support);
    const { gk, qk } = reactions[index]!;
    sketch.polygon('hollow', [x, 3], [x + 6, 13], [x - 6, 13]);
    sketch.arrow('reaction', [x, level + 19], [x, level + 5]);
    sketch.label(
      `R${index + 1}, kN\nG ${brief(gk)}\nQ ${brief(qk)}`,
      [x, level + 18],
      'below',
      'support',
    );
  });
  drawChain(sketch, layout, endsOf(segments), level);
  if (showsPlaces) drawChain(sketch, layout, stops, 32);
  return sketch.finish(
    'loads',
    'Unfactored G + Q, with self-weight',
    describe(layout, uniform, reactions),
  );
}
