import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readCompletion } from './completion';

const read = (message: unknown) => readCompletion(JSON.stringify({ choices: [{ message }] }));

test('never gives a model’s reasoning', () => {
  for (const message of [
    { content: '<think>Hmm.</think>\n\nIt passes.' },
    { content: 'Hmm.\n</think>It passes.' },
    { content: 'It passes.<think>Or' },
    { content: 'It passes.', reasoning: 'Hmm.', reasoning_content: 'Hmm.' },
    {
      content: [
        { type: 'thinking', text: 'Hmm.' },
        { type: 'text', text: 'It **passes**.' },
      ],
    },
  ]) {
    assert.deepEqual(read(message), { words: 'It passes.', calls: [], isCutShort: false });
  }
});

test('finds a call with no content, and one left in the content', () => {
  const call = { name: 'propose_change', arguments: { key: 'span', value: 7 } };
  const written = JSON.stringify(call);
  for (const message of [
    { tool_calls: [{ function: call }] },
    { content: `<tool_call>\n${written}\n</tool_call>`, tool_calls: [] },
    { content: `\`\`\`json\n${written}\n\`\`\``, tool_calls: null },
    { content: written },
  ]) {
    assert.deepEqual(read(message), { words: '', calls: [call], isCutShort: false });
  }
});

test('gives storable words or nothing, whatever it is sent', () => {
  const anything = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary-ascii' }));
  const property = fc.property(anything, anything, (content, call) => {
    const { words = '' } = read({ content, tool_calls: [{ function: call }] }) ?? {};
    assert.doesNotMatch(words, /\0/);
    assert.equal(readCompletion(JSON.stringify(content)), undefined);
  });
  fc.assert(property, { seed: 13, numRuns: 300 });
});
