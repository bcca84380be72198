// Renders the PNGs in assets/ from mark.svg: npx tsx dev/renderIcons.ts
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { PALETTES } from '../src/theme/palettes';

const ASSETS = path.join(import.meta.dirname, '../assets');
const { light, dark } = PALETTES;

/** `share` is how much of the width the mark takes. Android crops an adaptive icon to 61%. */
const PICTURES = [
  { name: 'icon', size: 1024, share: 0.7, ink: '#ffffff', ground: light.accent },
  { name: 'adaptive-icon', size: 1024, share: 0.5, ink: '#ffffff' },
  { name: 'splash-light', size: 512, share: 0.8, ink: light.accent },
  { name: 'splash-dark', size: 512, share: 0.8, ink: dark.accent },
  { name: 'favicon', size: 64, share: 0.85, ink: '#ffffff', ground: light.accent },
];

const mark = await readFile(path.join(ASSETS, 'mark.svg'), 'utf8');

for (const { name, size, share, ink, ground } of PICTURES) {
  const margin = (size * (1 - share)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <g color="${ink}" transform="translate(${margin} ${margin}) scale(${share})">${mark}</g>
  </svg>`;
  await sharp(Buffer.from(svg))
    .flatten(ground ? { background: ground } : false)
    .toFile(path.join(ASSETS, `${name}.png`));
}
