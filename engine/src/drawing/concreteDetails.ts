import { roundedUp } from '@quoin/contract/calcDigits';
import type { Sheet } from '../sheet';
import { boxAt, inset, MIDDLE, roundedCorners, scaleToFit } from './geometry';
import { brief, Sketch } from './sketch';

export function punchingPlan(sheet: Sheet) {
  const sketch = new Sketch();
  const [first, second, d] = sheet.read('c_1', 'c_2', 'd');
  const scale = scaleToFit([first + 4 * d, second + 4 * d], [200, 160]);
  const column = boxAt(MIDDLE, 0, first * scale, second * scale);
  const perimeter = inset(column, -2 * d * scale);
  sketch.polygon('diagram', ...roundedCorners(perimeter, 2 * d * scale));
  sketch.box('member', column);
  sketch.measure(sheet.text('{c_1}'), { ...column, bottom: perimeter.bottom }, 'below');
  sketch.measure(sheet.text('{c_2}'), { ...column, left: perimeter.left }, 'left');
  sketch.dimension(
    brief(2 * d),
    [column.right, column.bottom / 2],
    [perimeter.right, column.bottom / 2],
    'above',
  );
  sketch.label(`Perimeter ${brief(sheet.value('u_1'))}`, [MIDDLE, perimeter.top], 'above', 'load');
  return sketch.finish(
    'plan',
    'Column and control perimeter at 2d, mm',
    sheet.text(
      `A column of {c_1} by {c_2} mm. Its control perimeter lies ${brief(2 * d)} mm from its faces, and is {u_1} mm long.`,
    ),
  );
}

export function lapElevation(sheet: Sheet) {
  const sketch = new Sketch();
  const [provided, needed, diameter] = sheet.read('l_prov', 'l_0', 'φ');
  const scale = 220 / Math.max(provided, needed);
  const bar = Math.max(1.5, diameter * scale);
  const lap = { left: 50, right: 50 + provided * scale, top: 0, bottom: 2 * bar + 1.5 };
  sketch.box('steel', { left: 6, right: lap.right, top: 0, bottom: bar });
  sketch.box('steel', { left: lap.left, right: 314, top: lap.bottom - bar, bottom: lap.bottom });
  sketch.measure(sheet.text('{l_prov} provided'), lap, 'above');
  sketch.measure(
    `${roundedUp(needed, 0)} needed`,
    { ...lap, right: lap.left + needed * scale },
    'below',
  );
  sketch.label(sheet.text('Ø{φ}'), [20, 0], 'above');
  return sketch.finish(
    'lap',
    sheet.text('Lap in {force}, mm'),
    sheet.text(
      `Two {φ} mm bars overlap by {l_prov} mm, where ${roundedUp(needed, 0)} mm is needed.`,
    ),
  );
}
