import type { Sheet } from '../sheet';
import {
  arc,
  type Box,
  boxAt,
  evenly,
  inset,
  MIDDLE,
  type Point,
  roundedCorners,
  scaleToFit,
} from './geometry';
import { Sketch } from './sketch';

const TITLE = 'Section, mm';
/** Leaves room for notes on the right. */
const LEFT_OF_MIDDLE = 125;

/** A dimensioned outline of the sheet's b by h. */
function outline(sheet: Sheet, room: Point, centre = LEFT_OF_MIDDLE) {
  const sketch = new Sketch();
  const [b, h] = sheet.read('b', 'h');
  const scale = scaleToFit([b, h], room);
  const box = boxAt(centre, 0, b * scale, h * scale);
  sketch.measure(sheet.text('{b}'), box, 'below');
  sketch.measure(sheet.text('{h}'), box, 'left');
  return { sketch, scale, box };
}

export function steelSection(sheet: Sheet) {
  const { sketch, scale, box } = outline(sheet, [110, 84]);
  const [web = 0, flange = 0, radius = 0] = sheet
    .read('t_w', 't_f', 'r')
    .map((size) => size * scale);
  const face = LEFT_OF_MIDDLE + web / 2;
  const quarter: Point[] = [
    [box.right, 0],
    [box.right, flange],
    ...arc([face + radius, flange + radius], radius, -Math.PI / 2, -Math.PI),
  ];
  const half = [...quarter, ...quarter.map(([x, y]): Point => [x, box.bottom - y]).reverse()];
  sketch.polygon(
    'steel',
    ...half,
    ...half.map(([x, y]): Point => [2 * LEFT_OF_MIDDLE - x, y]).reverse(),
  );
  sketch.callout(
    sheet.text('Flange {t_f}'),
    [box.right, flange / 2],
    [box.right + 16, flange / 2 + 6],
  );
  sketch.callout(sheet.text('Web {t_w}'), [face, box.bottom / 2], [box.right + 16, box.bottom / 2]);
  return sketch.finish(
    'section',
    sheet.text('{section} in {grade}, mm'),
    sheet.text(
      'An I-section {h} mm deep and {b} mm wide, with flanges of {t_f} mm and a web of {t_w} mm.',
    ),
  );
}

function drawBars(sketch: Sketch, xs: number[], y: number, diameter: number) {
  for (const x of xs) sketch.circle('steel', [x, y], Math.max(1, diameter / 2));
}

/** A rectangle with a link, and n bars along its bottom or along both faces. */
function linkedSection(sheet: Sheet, faces: (keyof Box)[], legs: number) {
  const { sketch, scale, box } = outline(sheet, [140, 120]);
  const [cover = 0, link = 0, bar = 0] = sheet.read('c', 'φ_w', 'φ').map((size) => size * scale);
  const count = sheet.value('n');
  const half = (box.right - box.left) / 2;
  const hoop = inset(box, Math.min(cover + link / 2, half));
  const cage = inset(box, cover + link + bar / 2);
  sketch.box('member', box);
  sketch.polygon(
    'curve',
    ...roundedCorners(hoop, Math.min((bar + link) / 2, (hoop.right - hoop.left) / 2)),
  );
  for (const x of evenly(hoop.left, hoop.right, legs).slice(1, -1))
    sketch.line('curve', [x, hoop.top], [x, hoop.bottom]);
  for (const face of faces) drawBars(sketch, evenly(cage.left, cage.right, count), cage[face], bar);

  const bars = sheet.text(`${faces.length * count} bars Ø{φ}`);
  const notes = box.right + 14;
  sketch.callout(
    sheet.text('Links Ø{φ_w}\nat {s}'),
    [hoop.right, box.bottom / 2],
    [notes, box.bottom / 2 - 20],
  );
  sketch.callout(
    sheet.text(`${bars}\nCover {c}`),
    [cage.right, cage.bottom],
    [notes, cage.bottom - 4],
  );
  const place = faces.length > 1 ? 'along two faces' : 'at the bottom';
  return sketch.finish(
    'section',
    TITLE,
    sheet.text(
      `Concrete {b} mm wide and {h} mm deep, with ${faces.length * count} bars of {φ} mm ${place}, {φ_w} mm links at {s} mm, and {c} mm cover.`,
    ),
  );
}

export const concreteBeamSection = (sheet: Sheet) =>
  linkedSection(sheet, ['bottom'], sheet.value('n_w'));
export const concreteColumnSection = (sheet: Sheet) => linkedSection(sheet, ['top', 'bottom'], 2);

export function slabSection(sheet: Sheet) {
  const sketch = new Sketch();
  const [h, d, spacing, bar, across] = sheet.read('h', 'd', 's', 'φ', 'φ_d');
  const count = Math.max(2, Math.round(Math.max(800, 2.5 * h) / spacing));
  const scale = scaleToFit([count * spacing, h], [250, 100]);
  const box = boxAt(MIDDLE + 22, 0, count * spacing * scale, h * scale);
  const xs = evenly(box.left + (spacing * scale) / 2, box.right - (spacing * scale) / 2, count);
  const upper = (d - (bar + across) / 2) * scale;
  sketch.box('member', box);
  sketch.line('curve', [box.left, upper], [box.right, upper]);
  drawBars(sketch, xs, d * scale, bar * scale);
  sketch.measure(sheet.text('{h}'), box, 'left');
  sketch.callout(
    sheet.text('Main Ø{φ} at {s}, cover {c}'),
    [xs[0]!, d * scale],
    [xs[0]! + 10, box.bottom + 14],
  );
  sketch.callout(
    sheet.text('Distribution Ø{φ_d} at {s_d}'),
    [box.left + 8, upper],
    [box.left + 24, -14],
  );
  return sketch.finish(
    'section',
    'Section across the span, mm',
    sheet.text(
      'A slab {h} mm deep. Main bars of {φ} mm at {s} mm have {c} mm cover, under distribution bars of {φ_d} mm at {s_d} mm.',
    ),
  );
}

/** With the cross that marks sawn timber. */
function drawTimber(sketch: Sketch, box: Box) {
  sketch.box('member', box);
  sketch.line('hatch', [box.left, box.top], [box.right, box.bottom]);
  sketch.line('hatch', [box.right, box.top], [box.left, box.bottom]);
}

export function timberBeamSection(sheet: Sheet) {
  const { sketch, box } = outline(sheet, [130, 84]);
  const edges = evenly(box.left, box.right, sheet.value('n') + 1);
  edges.slice(1).forEach((right, ply) => drawTimber(sketch, { ...box, left: edges[ply]!, right }));
  sketch.label(
    sheet.text('{n} of {t} × {h}\n{strengthClass}'),
    [box.right + 6, box.bottom / 2],
    'right',
  );
  return sketch.finish(
    'section',
    TITLE,
    sheet.text('{strengthClass} timber {b} mm wide and {h} mm deep, in plies of {t} mm.'),
  );
}

export function postSection(sheet: Sheet) {
  const [b, h, alongWidth, alongDepth] = sheet.read('b', 'h', 'e_b', 'e_h');
  const room = (side: number, eccentricity: number) => 100 / Math.max(1, (2 * eccentricity) / side);
  const { sketch, scale, box } = outline(sheet, [room(b, alongWidth), room(h, alongDepth)]);
  const load: Point = [LEFT_OF_MIDDLE + alongWidth * scale, box.bottom / 2 - alongDepth * scale];
  drawTimber(sketch, box);
  sketch.circle('load', load, 3);
  sketch.callout(sheet.text('Load: {e_h} up,\n{e_b} across'), load, [
    Math.max(box.right, load[0]) + 14,
    load[1],
  ]);
  return sketch.finish(
    'section',
    TITLE,
    sheet.text(
      '{strengthClass} timber {b} mm wide and {h} mm deep. The load is off centre by {e_h} mm along the depth and {e_b} mm along the width.',
    ),
  );
}

export function joistSection(sheet: Sheet) {
  const sketch = new Sketch();
  const [b, h, spacing, deck] = sheet.read('b', 'h', 's', 't_d');
  const scale = scaleToFit([2 * spacing + b, h], [220, 90]);
  const centres = [-1, 0, 1].map((place) => MIDDLE + 20 + place * spacing * scale) as [
    number,
    number,
    number,
  ];
  const joists = centres.map((x) => boxAt(x, 0, b * scale, h * scale));
  const top = sheet.option('use') === 'floor' ? -deck * scale : -1;
  sketch.box('member', { left: joists[0]!.left - 4, right: joists[2]!.right + 4, top, bottom: 0 });
  for (const joist of joists) drawTimber(sketch, joist);
  sketch.measure(sheet.text('{h}'), joists[0]!, 'left', 14);
  sketch.measure(sheet.text('{b}'), joists[0]!, 'below');
  sketch.measure(
    sheet.text('{s}'),
    { ...joists[1]!, left: centres[1], right: centres[2] },
    'below',
  );
  return sketch.finish(
    'section',
    TITLE,
    sheet.text(
      '{strengthClass} joists {b} mm wide and {h} mm deep, at {s} mm centres under decking.',
    ),
  );
}
