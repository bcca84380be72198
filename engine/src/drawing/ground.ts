import type { Sheet } from '../sheet';
import { type Box, boxAt, MIDDLE, type Point, scaleToFit } from './geometry';
import { brief, Sketch } from './sketch';

const PRESSURE_DEPTH = 22;

/** The ground's push on a rigid base, whose load is `offset` of its width to the right of centre. */
function drawPressure(sketch: Sketch, base: Box, offset: number, words: string) {
  const [high, low] = offset < 0 ? [base.left, base.right] : [base.right, base.left];
  const e = Math.abs(offset);
  const far = high + (low - high) * Math.min(1, 3 * (0.5 - e));
  const least = Math.max(0, (1 - 6 * e) / (1 + 6 * e));
  const top = base.bottom + 3;
  sketch.polygon(
    'diagram',
    [high, top],
    [high, top + PRESSURE_DEPTH],
    [far, top + least * PRESSURE_DEPTH],
    [far, top],
  );
  for (const share of [0.1, 0.3, 0.5, 0.7, 0.9]) {
    const [x, depth] = [high + share * (far - high), PRESSURE_DEPTH * (1 - share * (1 - least))];
    if (depth > 7 && Math.abs(far - high) > 30)
      sketch.arrow('load', [x, top + depth], [x, top + 1], 3);
  }
  sketch.label(words, [e > 0 ? high : (high + low) / 2, top + PRESSURE_DEPTH], 'below', 'load');
}

/** A footing of the sheet's width B, buried to its depth D, with the ground at y = 0. */
function buriedFooting(sheet: Sheet, thickness: string) {
  const sketch = new Sketch();
  const [B, D, T] = sheet.read('B', 'D', thickness);
  const scale = scaleToFit([B, D], [150, 110]);
  const base = boxAt(MIDDLE, (D - T) * scale, B * scale, T * scale);
  const soil = { left: base.left - 16, right: base.right + 16, top: 0, bottom: base.bottom };
  sketch.box('soil', soil);
  sketch.line('outline', [soil.left, 0], [soil.right, 0]);
  sketch.box('member', base);
  sketch.measure(sheet.text('{D}'), soil, 'left');
  sketch.measure(sheet.text(`{${thickness}}`), { ...soil, top: base.top }, 'right');
  sketch.measure(sheet.text('{B}'), base, 'below', PRESSURE_DEPTH + 30);
  return { sketch, scale, base, soil };
}

function drawLoad(sketch: Sketch, [x, y]: Point, words: string) {
  sketch.arrow('load', [x, y - 24], [x, y - 2]);
  sketch.label(words, [x, y - 24], 'above', 'load');
}

export function stripSection(sheet: Sheet) {
  const { sketch, scale, base } = buriedFooting(sheet, 'T');
  const [B, b, wallOffset, loadOffset, e, gk, other, qk] = sheet.read(
    'B',
    'b',
    'e_w',
    'e_l',
    'e',
    'g_k',
    'g_o',
    'q_k',
  );
  const offset = wallOffset + loadOffset;
  sketch.box('hollow', boxAt(MIDDLE + wallOffset * scale, -12, b * scale, base.top + 12));
  drawLoad(sketch, [MIDDLE + offset * scale, -12], `${brief(gk + other)} + ${brief(qk)} kN/m`);
  drawPressure(
    sketch,
    base,
    (Math.sign(offset) * e) / B,
    `${brief(sheet.value('p_max'))} kPa gross`,
  );
  return sketch.finish(
    'section',
    'Section in m, under unfactored G + Q',
    sheet.text(
      'A strip {B} m wide and {T} m thick, founded {D} m down, under a wall {b} m wide. The highest gross pressure is {p_max} kPa.',
    ),
  );
}

export function padSection(sheet: Sheet) {
  const { sketch, scale, base, soil } = buriedFooting(sheet, 't');
  const [B, D, G, Q, momentG, momentQ, water] = sheet.read(
    'B',
    'D',
    'G_k',
    'Q_k',
    'M_G',
    'M_Q',
    'd_w',
  );
  const moments = momentG + momentQ > 0 ? `\n${brief(momentG)} + ${brief(momentQ)} kNm` : '';
  sketch.box('hidden', boxAt(MIDDLE, -12, Math.min(0.3, B / 2) * scale, base.top + 12));
  drawLoad(sketch, [MIDDLE, -12], `${brief(G)} + ${brief(Q)} kN${moments}`);

  const [e, peak, effective, design, L] = sheet.read('e', 'p_max', 'B_e,C1', 'V_d,C1', 'L');
  let pressure = 'The load falls outside the pad';
  if (peak > 0) {
    pressure = `${brief(peak)} kPa gross`;
    drawPressure(sketch, base, e / B, pressure);
  } else if (effective > 0) {
    pressure = `${brief(design / (effective * L))} kPa design, C1`;
    drawPressure(sketch, { ...base, left: base.right - effective * scale }, 0, pressure);
  } else {
    sketch.label(pressure, [MIDDLE, base.bottom + 12], 'below', 'warning');
  }
  if (sheet.option('method') === 'strength' && water <= D) {
    sketch.line('guide', [soil.left, water * scale], [soil.right, water * scale]);
    sketch.label('Water', [soil.right, water * scale], 'right', 'load');
  }
  return sketch.finish(
    'section',
    'Section in m, under unfactored G + Q',
    sheet.text(
      `A pad {B} m wide and {t} m thick, founded {D} m down, under {G_k} kN permanent and {Q_k} kN variable load. Pressure: ${pressure}.`,
    ),
  );
}

export function padPlan(sheet: Sheet) {
  const sketch = new Sketch();
  const [B, L] = sheet.read('B', 'L');
  const scale = scaleToFit([B, L], [150, 100]);
  const pad = boxAt(MIDDLE, 0, B * scale, L * scale);
  sketch.box('member', pad);
  sketch.line('hidden', [MIDDLE, pad.top], [MIDDLE, pad.bottom]);
  sketch.line('hidden', [pad.left, pad.bottom / 2], [pad.right, pad.bottom / 2]);
  sketch.measure(sheet.text('{B}'), pad, 'below');
  sketch.measure(sheet.text('{L}'), pad, 'left');
  return sketch.finish(
    'plan',
    'Plan, m',
    sheet.text('A pad {B} m wide and {L} m long, loaded at its centre.'),
  );
}

export function retainingSection(sheet: Sheet) {
  const sketch = new Sketch();
  const [B, H, stemHeight, stemThickness, toe, weight, q, Ka] = sheet.read(
    'B',
    'H',
    'h_s',
    't_s',
    'b_t',
    'γ',
    'q',
    'K_a',
  );
  const scale = scaleToFit([B, H], [140, 160]);
  const base = boxAt(132, stemHeight * scale, B * scale, (H - stemHeight) * scale);
  const front = base.left + toe * scale;
  const back = front + stemThickness * scale;
  const plane = base.right + 10;

  sketch.box('soil', { left: back, right: plane + 46, top: 0, bottom: base.bottom });
  sketch.line('outline', [back, 0], [plane + 46, 0]);
  const { left, right, top, bottom } = base;
  sketch.polygon(
    'member',
    [front, 0],
    [back, 0],
    [back, top],
    [right, top],
    [right, bottom],
    [left, bottom],
    [left, top],
    [front, top],
  );
  if (q > 0) {
    sketch.lineLoad({ left: back + 3, right: plane + 46, top: -11, bottom: -1 });
    sketch.label(sheet.text('{q} kPa'), [plane + 48, -6], 'right', 'load');
  }
  const deepest = q + weight * H;
  sketch.polygon(
    'diagram',
    [plane, 0],
    [plane + (40 * q) / deepest, 0],
    [plane + 40, bottom],
    [plane, bottom],
  );
  const thrust = bottom - (sheet.value('M_o') / sheet.value('P')) * scale;
  sketch.arrow('load', [plane + 48, thrust], [plane + 1, thrust]);
  sketch.label(`${brief(sheet.value('P'))}\nkN/m`, [plane + 48, thrust], 'right', 'load');
  sketch.label(`${brief(Ka * deepest)} kPa`, [plane + 44, bottom], 'right', 'load');

  sketch.measure(sheet.text('{h_s}'), { ...base, top: 0, bottom: top }, 'left');
  sketch.measure(sheet.text('{t_b}'), base, 'left');
  sketch.measure(sheet.text('{t_s}'), { left: front, right: back, top: 0, bottom }, 'above', 18);
  if (toe > 0)
    sketch.measure(sheet.text('{b_t}'), { ...base, right: front }, 'below', PRESSURE_DEPTH + 30);
  if (sheet.value('b_h') > 0)
    sketch.measure(sheet.text('{b_h}'), { ...base, left: back }, 'below', PRESSURE_DEPTH + 30);

  const [peak, bare] = sheet.read('p_max', 'p_max,b');
  if (peak > 0)
    drawPressure(
      sketch,
      base,
      -sheet.value(peak === bare ? 'e_b' : 'e_q') / B,
      `${brief(peak)} kPa`,
    );
  else sketch.label('It topples', [132, bottom + 12], 'below', 'warning');
  return sketch.finish(
    'section',
    'Section in m, with earth and bearing pressures',
    sheet.text(
      'A stem {h_s} m high and {t_s} m thick, on a base {t_b} m thick with a {b_t} m toe and a {b_h} m heel. The thrust is {P} kN/m. ' +
        (peak > 0 ? 'The highest bearing pressure is {p_max} kPa.' : 'It topples.'),
    ),
  );
}
