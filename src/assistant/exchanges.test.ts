import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { AssistantMessage } from '@quoin/contract/assistant';
import fc from 'fast-check';
import { toExchanges, withReply } from './exchanges';

const asked = (id: string) => ({ id, text: `Question ${id}` });
const question = (id: string) => ({ ...asked(id), replyTo: null }) as AssistantMessage;
const reply = (id: string) => ({ id: `re ${id}`, replyTo: id }) as AssistantMessage;

test('shows a question once when the server has it too, and keeps it open until its reply', () => {
  const held = [question('b'), reply('a'), question('a')];
  const exchanges = toExchanges(held, ['a', 'b', 'c'].map(asked));
  assert.deepEqual(
    exchanges.map(({ text, open }) => [text, Boolean(open)]),
    [
      ['Question a', false],
      ['Question b', true],
      ['Question c', true],
    ],
  );
});

test('puts a late reply beside its own question', () => {
  const held = [reply('b'), question('b'), question('a')];
  const ids = withReply(held, asked('a'), reply('a')).map(({ id }) => id);
  assert.deepEqual(ids, ['re b', 'b', 're a', 'a']);
});

test('holds each message once, however often its reply arrives', () => {
  const property = fc.property(fc.array(fc.constantFrom('a', 'b', 'c', 'd')), (arrivals) => {
    const held = arrivals.reduce<AssistantMessage[]>(
      (list, id) => withReply(list, asked(id), reply(id)),
      [],
    );
    assert.deepEqual(
      held.map(({ id }) => id).reverse(),
      [...new Set(arrivals)].flatMap((id) => [id, `re ${id}`]),
    );
  });
  fc.assert(property, { seed: 13 });
});
