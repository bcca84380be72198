import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import fc from 'fast-check';
import { openSync } from 'fontkit';
import { fontRuns } from './fontRuns';
import { FONT } from './typeScale';

const { resolve } = createRequire(import.meta.url);

for (const name of Object.values(FONT)) {
  test(`${name} is used for exactly the characters that its file draws`, () => {
    const face = name === FONT.mono ? 'mono' : 'inter';
    const family = face === 'mono' ? 'jetbrains-mono' : 'inter';
    const font = openSync(
      resolve(`@expo-google-fonts/${family}/${name.split('_')[1]}/${name}.ttf`),
    );
    for (let code = 0x20; code < 0xd800; code += 1) {
      const [run] = fontRuns(String.fromCodePoint(code), face);
      assert.equal(run.face === face, font.hasGlyphForCodePoint(code), code.toString(16));
    }
  });
}

test('a figure borrows from Inter only the sign that mono lacks', () => {
  assert.deepEqual(fontRuns('₹1,250.00', 'mono'), [
    { text: '₹', face: 'inter' },
    { text: '1,250.00', face: 'mono' },
  ]);
});

test('only the script that Inter lacks goes to the system font', () => {
  assert.deepEqual(fontRuns('Балка λ ≤ √2 梁', 'inter'), [
    { text: 'Балка λ ≤ √2 ', face: 'inter' },
    { text: '梁', face: 'system' },
  ]);
});

test('the runs of any text join up to that text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.constantFrom('mono', 'inter'), (text, face) => {
      assert.equal(
        fontRuns(text, face)
          .map((run) => run.text)
          .join(''),
        text,
      );
    }),
    { seed: 1 },
  );
});
