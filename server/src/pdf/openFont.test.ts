import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { FONT_FILES } from '../paths';
import { FONTS } from './fonts';
import { openFont } from './openFont';

for (const [name, file] of Object.entries(FONT_FILES)) {
  test(`a ${name} word that is put together from pairs is as the shaper would set it`, () => {
    const shaper = openFont(file);
    const set = (font, word: string) => {
      const { glyphs, positions } = font.layout(word);
      return [glyphs.map(({ id }) => id), positions];
    };
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme-ascii' }), (word) => {
        // The mono font alone would raise a backtick to suit a capital.
        fc.pre(!word.includes('`'));
        assert.deepEqual(set(FONTS[name], word), set(shaper, word));
      }),
      { seed: 1, numRuns: 2000, examples: [['office '], ['AVATAR'], ['1/2->3x4'], ['L’T.']] },
    );
  });
}
