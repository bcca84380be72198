import { toDigits } from '@quoin/contract/calcDigits';
import { type Figure, type Ink, type PenName } from '@quoin/contract/calcFigure';
import { arc, type Box, evenly, type Point, thinned, WIDTH } from './geometry';
import { type Label, LINE_HEIGHT, placeLabels, type Side, widthOf } from './labels';

type Shape = { pen: PenName } & (
  { points: Point[]; isClosed: boolean } | { centre: Point; radius: number }
);

const MARGIN = 3;
const TICK = 3;
const BASELINE = 10.3;

/** Three digits are enough to read off a drawing. */
export const brief = (value: number) =>
  toDigits(Math.abs(value) < 5e-3 ? 0 : value, 3).replace('-', '−');

const tenths = (value: number) => Math.round(value * 10) / 10;

function pathOf(shape: Shape, drop: number) {
  if ('points' in shape) {
    const points = shape.points.map((point) => `${tenths(point[0])} ${tenths(point[1] + drop)}`);
    return `M${points.join('L')}${shape.isClosed ? 'Z' : ''}`;
  }
  const r = tenths(shape.radius);
  const half = `a${r} ${r} 0 1 0`;
  return `M${tenths(shape.centre[0] - r)} ${tenths(shape.centre[1] + drop)}${half} ${2 * r} 0${half} ${-2 * r} 0Z`;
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
    this.shapes.push({ pen, points, isClosed: false });
    this.occupy(pen, points);
  }

  polygon(pen: PenName, ...corners: Point[]) {
    const points = thinned(corners);
    this.shapes.push({ pen, points, isClosed: true });
    this.occupy(pen, [...points, points[0]!]);
  }

  box(pen: PenName, { left, top, right, bottom }: Box) {
    this.polygon(pen, [left, top], [right, top], [right, bottom], [left, bottom]);
  }

  circle(pen: PenName, centre: Point, radius: number) {
    this.shapes.push({ pen, centre, radius });
    this.occupy(pen, thinned(arc(centre, radius, 0, 2 * Math.PI)));
  }

  arrow(pen: PenName, from: Point, to: Point, head = 6) {
    const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
    const dx = (head * (to[0] - from[0])) / length;
    const dy = (head * (to[1] - from[1])) / length;
    const [x, y] = [to[0] - dx, to[1] - dy];
    this.line(pen, from, [x, y]);
    this.polygon(pen, to, [x + 0.35 * dy, y - 0.35 * dx], [x - 0.35 * dy, y + 0.35 * dx]);
  }

  /** A band of small downward arrows. */
  lineLoad(band: Box) {
    this.box('diagram', band);
    const count = Math.floor((band.right - band.left) / 22) + 2;
    for (const x of evenly(band.left, band.right, count))
      this.arrow('load', [x, band.top], [x, band.bottom - 1], 3);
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
