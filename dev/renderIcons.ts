// Draws every icon and splash from assets/mark.svg: npx tsx dev/renderIcons.ts
import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { PALETTES } from '../src/theme/palettes';
import { fromRoot } from './paths';

const { light, dark } = PALETTES;
const mark = await readFile(fromRoot('assets/mark.svg'), 'utf8');

/** `share` is how much of the width the mark takes. */
function draw(size: number, share: number, ink: string, ground = '') {
  const margin = ((size * (1 - share)) / 2).toFixed(1);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">${ground}
<g color="${ink}" transform="translate(${margin} ${margin}) scale(${share})">${mark}</g></svg>\n`;
}

const tile = (corner: string) =>
  `<rect width="100%" height="100%" rx="${corner}" fill="${light.accent}"/>`;
const png = (svg: string) => sharp(Buffer.from(svg));
const asset = (name: string) => fromRoot(`assets/${name}.png`);
const webIcon = draw(64, 0.75, 'white', tile('22%'));

await Promise.all([
  // Apple refuses an icon with an alpha channel, and Android may crop its own to the middle 61%.
  png(draw(1024, 0.7, 'white', tile('0')))
    .removeAlpha()
    .toFile(asset('icon')),
  png(draw(1024, 0.5, 'white')).toFile(asset('adaptive-icon')),
  png(draw(512, 0.8, light.accent)).toFile(asset('splash-light')),
  png(draw(512, 0.8, dark.accent)).toFile(asset('splash-dark')),
  png(webIcon).toFile(asset('favicon')),
  writeFile(fromRoot('server/public/mark.svg'), webIcon),
]);
