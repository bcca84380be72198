import type { Sheet } from '../sheet';
import { boxAt, evenly, type Point, scaleToFit } from './geometry';
import { brief, Sketch } from './sketch';

const HEIGHT = 130;

/** A member standing on y = 0, with its load on top. Sizes are in the figure's units. */
function drawStrut(
  sketch: Sketch,
  x: number,
  [width, height]: Point,
  length: string,
  load: string,
  offset = 0,
) {
  const box = boxAt(x, -height, width, height);
  sketch.box('member', box);
  sketch.line('outline', [box.left - 8, 0], [box.right + 8, 0]);
  sketch.measure(length, box, 'left', 16);
  if (offset > width / 2) sketch.line('outline', [x, box.top], [x + offset, box.top]);
  sketch.arrow('load', [x + offset, box.top - 24], [x + offset, box.top - 2]);
  sketch.label(load, [x + offset, box.top - 24], 'above', 'load');
  return box;
}

export function bucklingLengths(sheet: Sheet) {
  const sketch = new Sketch();
  const axes = [
    { name: 'Major', i: 'y', x: 92, side: sheet.value('h') / 1000 },
    { name: 'Minor', i: 'z', x: 244, side: sheet.value('b') / 1000 },
  ];
  const scale = scaleToFit(
    [Math.max(...axes.map(({ side }) => side)), Math.max(...sheet.read('L_cr,y', 'L_cr,z'))],
    [40, HEIGHT],
  );
  for (const { name, i, x, side } of axes) {
    const height = sheet.value(`L_cr,${i}`) * scale;
    drawStrut(
      sketch,
      x,
      [side * scale, height],
      sheet.text(`{L_cr,${i}} m`),
      sheet.text('{N_Ed} kN'),
    );
    const bow = (side * scale) / 2 + height / 9;
    sketch.line(
      'guide',
      ...evenly(0, 1, 17).map((share): Point => [
        x + bow * Math.sin(Math.PI * share),
        -height * share,
      ]),
    );
    sketch.label(`${name} axis\nresists ${brief(sheet.value(`N_b,Rd,${i}`))} kN`, [x, 3], 'below');
  }
  return sketch.finish(
    'elevation',
    'Buckling lengths and design force',
    sheet.text(
      'A column under {N_Ed} kN. It buckles over {L_cr,y} m about its major axis, resisting {N_b,Rd,y} kN, and over {L_cr,z} m about its minor axis, resisting {N_b,Rd,z} kN.',
    ),
  );
}

/** A column of the sheet's depth h and height H, with its unfactored loads at top and foot. */
function loadedColumn(sheet: Sheet, x: number, eccentricity = 0) {
  const sketch = new Sketch();
  const [h, H, G, Q, atFoot] = sheet.read('h', 'H', 'G_k', 'Q_k', 'G_base');
  const scale = scaleToFit([Math.max(h, 2 * eccentricity), 1000 * H], [70, HEIGHT]);
  const box = drawStrut(
    sketch,
    x,
    [h * scale, 1000 * H * scale],
    sheet.text('{H} m'),
    `${brief(G)} + ${brief(Q)} kN`,
    eccentricity * scale,
  );
  sketch.arrow('reaction', [x, 22], [x, 2]);
  sketch.label(`${brief(atFoot)} + ${brief(Q)} kN`, [x, 22], 'below', 'support');
  const words = sheet.text('{H} m high, under {G_k} kN permanent and {Q_k} kN variable load.');
  return { sketch, box, words };
}

export function postElevation(sheet: Sheet) {
  const { sketch, words } = loadedColumn(sheet, 160, sheet.value('e_h'));
  return sketch.finish('elevation', 'Elevation: unfactored G + Q', `A post ${words}`);
}

export function columnElevation(sheet: Sheet) {
  const { sketch, box, words } = loadedColumn(sheet, 110);
  const [moment, ratio] = sheet.read('M', 'r');
  if (moment > 0) {
    const [axis, reach] = [236, 34];
    sketch.polygon(
      'diagram',
      [axis, box.top],
      [axis + reach, box.top],
      [axis + ratio * reach, 0],
      [axis, 0],
    );
    sketch.line('outline', [axis, box.top], [axis, 0]);
    sketch.label(`${brief(moment)} kNm`, [axis + reach / 2, box.top], 'above');
    sketch.label(`${brief(ratio * moment)} kNm`, [axis + (ratio * reach) / 2, 0], 'below');
  }
  return sketch.finish(
    'elevation',
    'Unfactored G + Q, and design end moments',
    `A column ${words} Its design end moments are ${brief(moment)} and ${brief(ratio * moment)} kNm.`,
  );
}
