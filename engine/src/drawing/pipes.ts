import type { Sheet } from '../sheet';
import { arc, boxAt, MIDDLE } from './geometry';
import { brief, Sketch } from './sketch';

/** The sheet's bore D, filled to `ratio` of its depth. */
function bore(sheet: Sheet, radius: number, ratio: number) {
  const sketch = new Sketch();
  const half = Math.acos(1 - 2 * ratio);
  const box = boxAt(MIDDLE, -radius, 2 * radius, 2 * radius);
  sketch.circle('member', [MIDDLE, 0], radius + 4);
  sketch.circle('hollow', [MIDDLE, 0], radius);
  sketch.polygon('diagram', ...arc([MIDDLE, 0], radius, Math.PI / 2 - half, Math.PI / 2 + half));
  sketch.measure(sheet.text('{D}'), box, 'left', 14);
  sketch.label(
    sheet.text(`{Q} L/s at ${brief(sheet.value('v'))} m/s`),
    [MIDDLE, radius + 6],
    'below',
    'load',
  );
  return { sketch, box };
}

export function pipeSection(sheet: Sheet) {
  const words = sheet.text('A bore of {D} mm runs full, with {Q} L/s at {v} m/s.');
  return bore(sheet, 40, 1).sketch.finish('section', 'Bore, mm', words);
}

export function drainSection(sheet: Sheet) {
  const radius = 60;
  const [ratio, limit, depth] = sheet.read('r', 'r_lim', 'y');
  const { sketch, box } = bore(sheet, radius, ratio);
  const level = radius * (1 - 2 * limit);
  const chord = Math.sqrt(radius ** 2 - level ** 2);
  sketch.line('limit', [MIDDLE - chord, level], [MIDDLE + chord, level]);
  sketch.label('Limit', [MIDDLE, level], limit > 0.8 ? 'below' : 'above', 'warning');
  sketch.measure(brief(depth), { ...box, top: radius * (1 - 2 * ratio) }, 'right', 14);
  return sketch.finish(
    'section',
    sheet.text('Depth of flow at 1 in {G}, mm'),
    sheet.text(
      'A bore of {D} mm runs {y} mm deep, with {Q} L/s at {v} m/s. The limit is {r_lim} of the bore.',
    ),
  );
}
