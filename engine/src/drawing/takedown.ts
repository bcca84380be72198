import type { Sheet } from '../sheet';
import { WIDTH } from './geometry';
import { widthOf } from './labels';
import { brief, Sketch } from './sketch';

const LONGEST_BAR = 200;
const PITCH = 36;

/** What a person typed, on one line that fits. */
function shortened(name: string) {
  const letters = [...name.replace(/\s+/g, ' ').trim()];
  const { length } = letters;
  while (widthOf(letters.join('')) > WIDTH - 24) letters.pop();
  return letters.join('') + (letters.length < length ? '…' : '');
}

export function takedownBars(sheet: Sheet) {
  const sketch = new Sketch();
  const rows = sheet.rows('rows').map(({ label, gk, qk, width }, index) => ({
    name: shortened(String(label)) || `Load ${index + 1}`,
    G: Number(gk) * Number(width),
    Q: Number(qk) * Number(width),
  }));
  const total = { name: 'Total', G: sheet.value('G_k'), Q: sheet.value('Q_k') };
  const scale = LONGEST_BAR / (total.G + total.Q || 1);

  const said = [...rows, total].map(({ name, G, Q }, index) => {
    const bar = {
      left: 3,
      right: 3 + (G + Q) * scale,
      top: index * PITCH,
      bottom: index * PITCH + 11,
    };
    const joint = bar.left + G * scale;
    sketch.box('member', { ...bar, right: joint });
    if (Q > 0) sketch.box('diagram', { ...bar, left: joint });
    sketch.label(name, [0, bar.top - 9], 'right', index < rows.length ? 'note' : 'line');
    sketch.label(`${brief(G)} + ${brief(Q)}`, [bar.right + 2, bar.top + 5.5], 'right');
    return `${name}: ${brief(G)} kN/m permanent and ${brief(Q)} kN/m variable.`;
  });
  return sketch.finish('shares', 'Line load: unfactored G + Q, kN/m', said.join(' '));
}
