import { toDigits } from '@quoin/contract/calcDigits';
import { type Figure, type Ink, type PenName } from '@quoin/contract/calcFigure';
import { arc, type Box, evenly, type Point, thinned, WIDTH } from './geometry';
import { type Label, LINE_HEIGHT, placeLabels, type Side, widthOf } from './labels';

interface Shape {
  pen: PenName;
  points: Point[];
  /** Path data that goes on from the last point, and is relative to it. */
  rest: string;
}

const MARGIN = 3;
const TICK = 3;
const BASELINE = 10.3;

/** Three digits are enough to read off a drawing. */
export const brief = (value: number) =>
  toDigits(Math.abs(value) < 5e-3 ? 0 : value, 3).replace('-', '−');

const tenths = (value: number) => Math.round(value * 10) / 10;

function pathOf({ points, rest }: Shape, drop: number) {
  let path = '';
  for (const point of points)
    path += `${path ? 'L' : 'M'}${tenths(point[0])} ${tenths(point[1] + drop)}`;
  return path + rest;
}

/** A figure as it is drawn. It is `WIDTH` wide, and as high as what is put on it. */
export class Sketch {
  private readonly shapes: Shape[] = [];
  private readonly labels: Label[] = [];
  private readonly strokes: [Point, Point][] = [];
  private top = Infinity;
  private bottom = -Infinity;

  private occupy(pen: PenName, points: readonly Point[]) {
    points.forEach((point, index) => {
      this.top = Math.min(this.top, point[1]);
      this.bottom = Math.max(this.bottom, point[1]);
      if (index > 0 && pen !== 'soil') this.strokes.push([points[index - 1]!, point]);
    });
  }

  line(pen: PenName, ...through: Point[]) {
    const points = thinned(through);
    this.shapes.push({ pen, points, rest: '' });
    this.occupy(pen, points);
  }

  polygon(pen: PenName, ...corners: Point[]) {
    const points = thinned(corners);
    this.shapes.push({ pen, points, rest: 'Z' });
    this.occupy(pen, [...points, points[0]!]);
  }

  box(pen: PenName, { left, top, right, bottom }: Box) {
    this.polygon(pen, [left, top], [right, top], [right, bottom], [left, bottom]);
  }

  circle(pen: PenName, centre: Point, radius: number) {
    const r = tenths(radius);
    const rest = `a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
    this.shapes.push({ pen, points: [[centre[0] - r, centre[1]]], rest });
    this.occupy(pen, arc(centre, radius, 0, 2 * Math.PI));
  }

  arrow(pen: PenName, from: Point, to: Point, head = 6) {
    const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
    const dx = (head * (to[0] - from[0])) / length;
    const dy = (head * (to[1] - from[1])) / length;
    const [x, y] = [to[0] - dx, to[1] - dy];
    this.line(pen, from, [x, y]);
    this.polygon(pen, to, [x + 0.35 * dy, y - 0.35 * dx], [x - 0.35 * dy, y + 0.35 * dx]);
  }

  /** A band of small downward arrows. They lie inside it, so labels need avoid only the band. */
  lineLoad(band: Box) {
    const { left, top, right, bottom } = band;
    this.box('diagram', band);
    for (const x of evenly(left, right, Math.floor((right - left) / 22) + 2)) {
      const rest = `v${tenths(bottom - top - 4)}h1l-1 3l-1 -3h1Z`;
      this.shapes.push({ pen: 'load', points: [[x, top]], rest });
    }
    this.strokes.push([
      [left, (top + bottom) / 2],
      [right, (top + bottom) / 2],
    ]);
  }

  label(text: string, at: Point, side: Side, ink: Ink = 'line', optional = false) {
    if (text) this.labels.push({ text, at, side, ink, optional });
  }

  dimension(text: string, from: Point, to: Point, side: Side, optional = false) {
    this.line('thin', from, to);
    for (const [x, y] of [from, to]) this.line('thin', [x - TICK, y + TICK], [x + TICK, y - TICK]);
    this.label(text, [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2], side, 'note', optional);
  }

  /** Dimensions one side of a box, at `gap` from it. */
  measure(text: string, { left, top, right, bottom }: Box, side: Side, gap = 10) {
    const way = side === 'above' || side === 'left' ? -1 : 1;
    const endsAt = (away: number): [Point, Point] => {
      const x = (way < 0 ? left : right) + way * away;
      const y = (way < 0 ? top : bottom) + way * away;
      return side === 'above' || side === 'below'
        ? [
            [left, y],
            [right, y],
          ]
        : [
            [x, top],
            [x, bottom],
          ];
    };
    const [near, far] = [endsAt(gap - 7), endsAt(gap + TICK)];
    this.line('thin', near[0], far[0]);
    this.line('thin', near[1], far[1]);
    this.dimension(text, ...endsAt(gap), side);
  }

  /** A note at the end of a line that leads from `at`. */
  callout(text: string, at: Point, end: Point) {
    this.line('thin', at, end);
    this.label(text, end, end[0] < at[0] ? 'left' : 'right');
  }

  finish(key: string, title: string, description: string): Figure {
    const placed = placeLabels(this.labels, this.strokes);
    for (const { box, at, isFar } of placed) {
      const [x, y] = [
        Math.max(box.left - 1, Math.min(at[0], box.right + 1)),
        Math.max(box.top, Math.min(at[1], box.bottom)),
      ];
      if (isFar) this.line('hatch', at, [x, y]);
      this.occupy('soil', [
        [x, box.top],
        [x, box.bottom],
      ]);
    }

    const drop = MARGIN - this.top;
    const shapes: Figure['shapes'] = [];
    for (const shape of this.shapes) {
      const last = shapes[shapes.length - 1];
      if (last?.pen === shape.pen) last.path += pathOf(shape, drop);
      else shapes.push({ pen: shape.pen, path: pathOf(shape, drop) });
    }
    const labels = placed.flatMap(({ text, side, ink, box }) =>
      text.split('\n').map((line, index) => {
        const spare = box.right - box.left - widthOf(line);
        const x = box.left + spare * { left: 1, right: 0, above: 0.5, below: 0.5 }[side];
        return {
          text: line,
          x: tenths(x),
          y: tenths(box.top + drop + BASELINE + index * LINE_HEIGHT),
          ink,
        };
      }),
    );
    return {
      key,
      title,
      description,
      width: WIDTH,
      height: Math.ceil(this.bottom + drop + MARGIN),
      shapes,
      labels,
    };
  }
}
