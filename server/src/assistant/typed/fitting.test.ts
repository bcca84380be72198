import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { estimateTokens, fitSections } from './fitting';

test('keeps whole lines, each on one line, and says how many it left out', () => {
  const lines = ['Ash\n£1,000.00', 'Birch £2,000.00', 'Cedar £3,000.00'];
  assert.equal(
    fitSections([{ heading: 'Bids', lines, share: 1 }], 40),
    '\n## Bids\n- Ash £1,000.00\n(2 more not shown)\n',
  );
});

test('never takes more room than it is given', () => {
  const words = fc.string({ unit: 'grapheme', maxLength: 60 });
  const section = fc.record({
    heading: words,
    lines: fc.array(words, { maxLength: 200, size: 'max' }),
    share: fc.constantFrom(0.1, 0.5, 1),
  });
  const property = fc.property(fc.array(section), fc.nat(2000), (sections, tokens) => {
    assert.ok(estimateTokens(fitSections(sections, tokens)) <= tokens);
  });
  fc.assert(property, { seed: 13, numRuns: 40 });
});
