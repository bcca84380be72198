import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { toKey, toTypedWords, toWords } from './words';

const READINGS = {
  'Rebar 16mm': 'rebar 16 mm',
  'Ø16 B500B': '16 b 500 b',
  'Béton ARMÉ, 25 m²': 'beton arme 25 m2',
  'Concrete C30/37, M20': 'concrete c 30/37 m 20',
  '100×50x6mm': '100 x 50 x 6 mm',
  '12,50 or 12.5 or 10,0 or 100': '12.5 or 12.5 or 10 or 100',
  '1,200 and 0,125 and 1.200': '1200 and 0.125 and 1.200',
  '1½ inches': '1 1/2 in',
  'mix 1 : 2 : 4 or 1:2:4': 'mix 1/2/4 or 1/2/4',
  'G.I. pipe in R.C.C.': 'gi pipe in rcc',
  'Straße, rør, Łódź': 'strasse ror lodz',
  'plaster\u00adboard ＤＮ１００': 'plasterboard dn 100',
  'Бетон тяжёлый': 'бетон тяжелыи',
  'ΣΚΥΡΌΔΕΜΑ τοίχος': 'σκυροδεμα τοιχοσ',
  'सीमेंट कंक्रीट': 'सीमेंट कंक्रीट',
  '철근 콘크리트': '철근 콘크리트',
  'C30混凝土、パイプ': 'c 30 混 凝 土 パ イ プ',
};

for (const [text, words] of Object.entries(READINGS)) {
  test(`“${text}” reads as “${words}”`, () => assert.deepEqual(toWords(text), words.split(' ')));
}

test('any text gives words and a key that the index can hold, alike in rows and queries', () => {
  const anyText = fc.string({
    unit: fc.oneof(fc.string({ unit: 'binary' }), fc.string()),
    size: 'medium',
  });
  fc.assert(
    fc.property(anyText, (text) => {
      const words = toWords(text);
      assert.deepEqual(
        toTypedWords(text).map((word) => word.text),
        words,
      );
      for (const word of words) assert.match(word, /^[^\s\p{Cc}\p{Surrogate}]{1,40}$/u);
      assert.match(toKey(text), /^[^\p{Cc}\p{Surrogate}]{0,400}$/u);
    }),
    { seed: 5, numRuns: 300 },
  );
});
