import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FONTS } from './fonts';

for (const [name, font] of Object.entries(FONTS)) {
  test(`a ${name} word that is put together from pairs is as the shaper would set it`, () => {
    const set = (word: string) => {
      const { glyphs, positions } = font.layout(word);
      return glyphs.map(({ id }, at) => [id, positions[at]]);
    };
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme-ascii' }), (word) => {
        // The mono font alone would raise a backtick to suit a capital.
        fc.pre(!word.includes('`'));
        // A word that is not all ASCII is shaped whole.
        assert.deepEqual(set(word), set(`${word}\u00a0`).slice(0, -1));
      }),
      { seed: 1, numRuns: 2000, examples: [['office '], ['AVATAR'], ['1/2->3x4'], ['L’T.']] },
    );
  });
}

test('letters are kerned, but a figure keeps the room of its decimal point and its space', () => {
  const { widthOf } = FONTS.regular;
  const saved = (word) => [...word].reduce((sum, sign) => sum + widthOf(sign), 0) - widthOf(word);
  assert.ok(saved('AVATAR') > 0.1);
  assert.equal(saved('27.1 kN'), 0);
});
