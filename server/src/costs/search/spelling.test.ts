import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { suggestQueries } from './spelling';
import { toVocabulary } from './vocabulary';

const WORDS = ['concrete', 'pile', 'pipe', 'piles', 'foundation', 'hardwood', 'кирпичная'];
const vocabulary = toVocabulary(WORDS);

test('a start is completed by itself first, then by the commonest words', () => {
  assert.deepEqual(vocabulary.complete('pi'), ['pile', 'pipe', 'piles']);
  assert.deepEqual(toVocabulary(['piles', 'pile']).complete('pile'), ['pile', 'piles']);
  assert.deepEqual(vocabulary.complete('ile'), []);
});

test('of two words that are equally near, the commoner is tried first', () => {
  assert.deepEqual(suggestQueries('Pibe cap', toVocabulary(['pile', 'pipe', 'cap'])), [
    'pile cap',
    'pipe cap',
  ]);
  assert.deepEqual(suggestQueries('pibe', toVocabulary(['pipe', 'pile'])), ['pipe', 'pile']);
});

test('a long word is found again after any one slip, wherever it falls', () => {
  const slips = [
    (a: string, b: string) => b + a,
    (a: string, b: string) => a + a + b,
    (a: string, b: string) => `${a}q${b}`,
    (_: string, b: string) => `q${b}`,
    (_: string, b: string) => b,
  ];
  const long = fc.constantFrom(...WORDS.filter((word) => word.length > 6));
  fc.assert(
    fc.property(long, fc.nat(), fc.constantFrom(...slips), (word, place, slip) => {
      const at = place % (word.length - 1);
      const typed =
        word.slice(0, at) + slip(word.charAt(at), word.charAt(at + 1)) + word.slice(at + 2);
      fc.pre(!word.startsWith(typed));
      assert.equal(suggestQueries(typed, vocabulary)[0], word);
    }),
    { seed: 5, numRuns: 300 },
  );
});
