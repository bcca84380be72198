import { roundedUp } from '@quoin/contract/calcDigits';
import type { Sheet } from '../sheet';
import { evenly, type Point } from './geometry';
import { brief, Sketch } from './sketch';

interface Graph {
  /** In its own units, from left to right. */
  curve: Point[];
  /** The point on it that was asked about. */
  marked: Point;
  limit: number;
  limitName: string;
  units: [across: string, up: string];
}

const [LEFT, RIGHT, HEIGHT] = [18, 300, 100];

/** A curve against the limit that it must reach, or stay under. */
function graph({ curve, marked, limit, limitName, units: [across, up] }: Graph) {
  const sketch = new Sketch();
  const end = curve[curve.length - 1]![0];
  const top = 1.1 * Math.max(limit, ...curve.map(([, y]) => y));
  const plot = ([x, y]: Point): Point => [LEFT + ((RIGHT - LEFT) * x) / end, (-HEIGHT * y) / top];

  sketch.polygon('diagram', plot([0, 0]), ...curve.map(plot), plot([end, 0]));
  sketch.line('outline', plot([0, top]), plot([0, 0]), plot([end, 0]));
  sketch.line('limit', plot([0, limit]), plot([end, limit]));
  sketch.line('hidden', plot([marked[0], 0]), plot(marked));
  sketch.circle('load', plot(marked), 2.5);
  sketch.label(`${brief(marked[1])} ${up}`, [plot(marked)[0], plot(marked)[1] - 3], 'above');
  const awayFromMark = marked[0] > end / 2 ? 0.25 : 0.75;
  sketch.label(
    `${limitName} ${brief(limit)} ${up}`,
    plot([awayFromMark * end, limit]),
    'above',
    'warning',
  );
  sketch.label(`${brief(marked[0])} ${across}`, plot([marked[0], 0]), 'below');
  for (const x of [0, end])
    if (x !== marked[0]) sketch.label(brief(x), plot([x, 0]), 'below', 'note', true);
  return sketch;
}

export function strengthGraph(sheet: Sheet) {
  const [age, strength, needed, earliest] = sheet.read('t', 'f_ck,t', 'f_req', 't_min');
  const strengthAt = sheet.stepFrom('f_ck,t', 't');
  const end = 28 * Math.ceil(Math.max(age, earliest) / 28);
  const curve = evenly(0.02, 1, 60).map((root): Point => [
    end * root ** 2,
    strengthAt(end * root ** 2),
  ]);
  return graph({
    curve,
    marked: [age, strength],
    limit: needed,
    limitName: 'Needs',
    units: [age === 1 ? 'day' : 'days', 'MPa'],
  }).finish(
    'strength',
    sheet.text('Characteristic strength with age, at {T} °C'),
    sheet.text(
      `The strength rises to {f_ck,t} MPa at {t} days. It needs {f_req} MPa, and can be struck from ${roundedUp(earliest, 1)} days.`,
    ),
  );
}

export function pressureGraph(sheet: Sheet) {
  const [length, friction, total, limit] = sheet.read('L', 'Δp_f', 'Δp', 'Δp_lim');
  const curve: Point[] = [
    [0, total - friction],
    [length, total],
  ];
  return graph({
    curve,
    marked: [length, total],
    limit,
    limitName: 'Limit',
    units: ['m', 'kPa'],
  }).finish(
    'loss',
    'Pressure lost along the pipe, fittings first',
    sheet.text(
      'Fittings lose {Δp_m} kPa, and friction over {L} m brings that to {Δp} kPa. The limit is {Δp_lim} kPa.',
    ),
  );
}

export function voltageGraph(sheet: Sheet) {
  const [length, upstream, total, limit] = sheet.read('L', 'Δu_0', 'Δu_tot', 'Δu_lim');
  const curve: Point[] = [
    [0, upstream],
    [length, total],
  ];
  return graph({
    curve,
    marked: [length, total],
    limit,
    limitName: 'Limit',
    units: ['m', '%'],
  }).finish(
    'drop',
    'Voltage drop along the cable',
    sheet.text(
      'The drop from the origin grows from {Δu_0}% to {Δu_tot}% over {L} m. The limit is {Δu_lim}%.',
    ),
  );
}
