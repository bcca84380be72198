import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PALETTES, type Tone } from './palettes';

// Relative luminance and contrast as WCAG 2 defines them.
function luminance(colour: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(colour.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function assertContrast(ink: string, grounds: string[], least: number) {
  for (const ground of grounds) {
    const pair = [luminance(ink) + 0.05, luminance(ground) + 0.05];
    const ratio = Math.max(...pair) / Math.min(...pair);
    assert.ok(ratio >= least, `${ink} on ${ground} is ${ratio.toFixed(2)}:1`);
  }
}

for (const [scheme, palette] of Object.entries(PALETTES)) {
  const surfaces = [palette.page, palette.bar, palette.inset, palette.card, palette.field];
  const washes = Object.values(palette.wash);
  const tones = Object.keys(palette.wash) as Tone[];

  test(`${scheme}: main and second text reach 7:1 on every surface and wash`, () => {
    assertContrast(palette.text, [...surfaces, ...washes], 7);
    assertContrast(palette.neutral, [...surfaces, ...washes], 7);
  });

  test(`${scheme}: each tone reaches 7:1 as text, and as a fill under a label`, () => {
    for (const tone of tones) {
      assertContrast(palette[tone], [...surfaces, palette.wash[tone], palette.onFill], 7);
    }
  });

  test(`${scheme}: a control’s outline reaches 3:1 on every surface and wash`, () => {
    assertContrast(palette.outline, [...surfaces, ...washes], 3);
  });
}
