import type { Sheet } from '../sheet';
import { type Box, boxAt, MIDDLE, scaleToFit } from './geometry';
import { brief, Sketch } from './sketch';

const COURSE = 225;

/** A leaf in section, with its bed joints. */
function drawLeaf(sketch: Sketch, leaf: Box, scale: number) {
  sketch.box('member', leaf);
  for (let y = leaf.bottom - COURSE * scale; y > leaf.top + 1; y -= COURSE * scale) {
    sketch.line('hatch', [leaf.left, y], [leaf.right, y]);
  }
}

/** Blocks in stretcher bond, from the base up as far as whole courses fit. */
function drawBond(sketch: Sketch, { left, top, right, bottom }: Box, scale: number) {
  const rise = COURSE * scale;
  for (let course = 1; bottom - course * rise >= top; course++) {
    const y = bottom - course * rise;
    sketch.line('hatch', [left, y], [right, y]);
    for (let x = left + rise * (1 + (course % 2)); x < right; x += 2 * rise)
      sketch.line('hatch', [x, y], [x, y + rise]);
  }
}

export function bearingElevation(sheet: Sheet) {
  const sketch = new Sketch();
  const [length, position, padLength, padDepth, contact, spread, effective] = sheet.read(
    'l',
    'x',
    'l_p',
    'h_p',
    'l_c',
    's',
    'l_efm',
  );
  const height = 1000 * sheet.value('h_c');
  // Of a long wall, only the part that the load spreads into is shown.
  const reach = padLength / 2 + spread + 400;
  const [from, to] = [Math.max(0, position - reach), Math.min(length, position + reach)];
  const scale = scaleToFit([to - from, height + padDepth], [200, 170]);
  const at = (x: number) => MIDDLE + (x - (from + to) / 2) * scale;

  const wall = { left: at(from), right: at(to), top: 0, bottom: (height + padDepth) * scale };
  const pad = boxAt(at(position), 0, padLength * scale, padDepth * scale);
  for (const y of [wall.top, wall.bottom]) sketch.line('outline', [wall.left, y], [wall.right, y]);
  sketch.line(from > 0 ? 'hidden' : 'outline', [wall.left, 0], [wall.left, wall.bottom]);
  sketch.line(to < length ? 'hidden' : 'outline', [wall.right, 0], [wall.right, wall.bottom]);
  sketch.box('member', pad);
  sketch.box('steel', boxAt(at(position), -3, contact * scale, 3));
  sketch.arrow('load', [at(position), -30], [at(position), -5]);
  sketch.label(`${brief(sheet.value('P'))} kN`, [at(position), -30], 'above', 'load');

  const middle = (pad.bottom + wall.bottom) / 2;
  drawBond(sketch, { ...wall, top: middle + 20 }, scale);
  const start = at(Math.max(0, position - padLength / 2 - spread));
  const end = start + effective * scale;
  for (const [edge, limit] of [
    [pad.left, start],
    [pad.right, end],
  ] as const) {
    const meets = pad.bottom + Math.abs(limit - edge) * Math.sqrt(3);
    sketch.line('guide', [edge, pad.bottom], [limit, meets], [limit, middle]);
  }
  sketch.dimension(brief(effective), [start, middle], [end, middle], 'below');
  sketch.measure(brief(height), { ...wall, top: pad.bottom }, 'right');
  if (from === 0) sketch.measure(sheet.text('{x}'), { ...wall, right: at(position) }, 'above');
  return sketch.finish(
    'elevation',
    'Design load and its spread at 60°, mm',
    sheet.text(
      'A design load of {P} kN stands {x} mm from the wall’s end, {h_c} m above its base. It spreads to {l_efm} mm at mid-height.',
    ),
  );
}

export function padstoneViews(sheet: Sheet) {
  const sketch = new Sketch();
  const [length, width, depth, thickness, along, across, eccentricity] = sheet.read(
    'l_p',
    'b_p',
    'h_p',
    't',
    'l_c',
    'b_c',
    'e',
  );
  const sectionWidth = Math.max(thickness, 2 * eccentricity + across);
  const scale = scaleToFit([length + sectionWidth, depth], [190, 80]);
  const start = MIDDLE - 12 - ((length + sectionWidth) * scale) / 2;
  const [front, side] = [
    start + (length * scale) / 2,
    start + 56 + (length + sectionWidth / 2) * scale,
  ];
  const seat = side + Math.min(eccentricity, (thickness - width) / 2) * scale;
  const views = [
    { pad: boxAt(front, 0, length * scale, depth * scale), x: front, contact: along },
    {
      pad: boxAt(seat, 0, width * scale, depth * scale),
      x: side + eccentricity * scale,
      contact: across,
    },
  ] as const;

  const wall = boxAt(side, depth * scale, thickness * scale, 14);
  sketch.line(
    'outline',
    [wall.left, wall.bottom],
    [wall.left, wall.top],
    [wall.right, wall.top],
    [wall.right, wall.bottom],
  );
  for (const { pad, x, contact } of views) {
    const plate = boxAt(x, -3, contact * scale, 3);
    sketch.box('member', pad);
    sketch.box('steel', plate);
    sketch.measure(brief(contact), plate, 'above');
  }
  sketch.measure(sheet.text('{h_p}'), views[0].pad, 'left');
  sketch.measure(sheet.text('{l_p}'), views[0].pad, 'below');
  sketch.measure(sheet.text(width < thickness ? '{b_p} on {t}' : '{t}'), wall, 'below');
  return sketch.finish(
    'padstone',
    'Padstone along and across the wall, mm',
    sheet.text(
      'A padstone {l_p} mm long, {b_p} mm wide and {h_p} mm deep, on a {t} mm wall. The beam bears on {l_c} by {b_c} mm, {e} mm off the wall’s centre.',
    ),
  );
}

export function wallSection(sheet: Sheet) {
  const sketch = new Sketch();
  const [thickness, outer, eccentricity] = sheet.read('t', 't_2', 'e');
  const height = 1000 * sheet.value('h');
  const scale = scaleToFit([thickness + outer + eccentricity, height], [56, 170]);
  const centre = 140;
  const leaf = boxAt(centre, 0, thickness * scale, height * scale);
  const outerLeaf = { ...leaf, left: leaf.left - 5 - outer * scale, right: leaf.left - 5 };
  drawLeaf(sketch, leaf, scale);
  if (outer > 0) sketch.box('hidden', outerLeaf);
  sketch.line('outline', [outerLeaf.left - 4, leaf.bottom], [leaf.right + 9, leaf.bottom]);

  const x = centre + eccentricity * scale;
  sketch.arrow('load', [x, -26], [x, -2]);
  sketch.label(sheet.text('{e} mm off centre'), [x, -26], 'above', 'load');
  sketch.measure(sheet.text('{h} m'), outerLeaf, 'left', 14);
  sketch.measure(sheet.text(outer > 0 ? '{t} mm, tied to {t_2}' : '{t} mm'), leaf, 'below');
  const levels = [
    ['top', 'Top', 0],
    ['mid', 'Middle', 0.5],
    ['base', 'Base', 1],
  ] as const;
  for (const [i, name, share] of levels) {
    const [load, resistance] = sheet.read(`N_${i}`, `N_Rd,${i}`);
    const y = share * leaf.bottom;
    sketch.callout(
      `${name} ${brief(load)}\nresists ${brief(resistance)}`,
      [leaf.right, y],
      [206, y + (0.5 - share) * 20],
    );
  }
  return sketch.finish(
    'section',
    'Section, with design loads in kN/m',
    sheet.text(
      'A leaf {t} mm thick and {h} m high, loaded {e} mm off centre. In kN/m, it carries {N_top} against {N_Rd,top} at the top, {N_mid} against {N_Rd,mid} at mid-height, and {N_base} against {N_Rd,base} at the base.',
    ),
  );
}
