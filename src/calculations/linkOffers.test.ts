import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inputValues } from '@quoin/contract/calcInputs';
import { outcomeOf } from '@quoin/engine/calculate';
import { calcType } from '@quoin/engine/library';
import { linkOffers } from '@quoin/contract/linkOffers';

function offers(taker: string, key: string, giver: string, values = {}) {
  const fields = calcType(taker).inputs;
  const type = calcType(giver);
  const { results } = outcomeOf(type, { ...inputValues(type.inputs), ...values });
  const field = fields.find((one) => one.key === key);
  return linkOffers(field, { fields, links: [] }, { title: 'Above', results });
}

const joined = (found) =>
  found.map(({ links }) => links.map(({ input, resultKey }) => `${input}=${resultKey}`).join(' '));

test('offers a support’s permanent and variable loads together', () => {
  assert.deepEqual(joined(offers('masonry-wall', 'pointQk', 'steel-beam')), [
    'pointQk=reaction1Q pointGk=reaction1G',
    'pointQk=reaction2Q pointGk=reaction2G',
  ]);
});

test('offers a padstone’s loads with the length that it spreads them over', () => {
  assert.deepEqual(joined(offers('masonry-wall', 'pointGk', 'masonry-bearing')), [
    'pointGk=baseGk pointQk=baseQk spreadLength=lefm',
  ]);
  assert.deepEqual(joined(offers('timber-post', 'gk', 'masonry-bearing')), ['gk=baseGk qk=baseQk']);
});

test('offers a load with no twin alone, and a factored input only factored loads', () => {
  assert.deepEqual(joined(offers('strip-footing', 'otherGk', 'masonry-wall')), ['otherGk=baseGk']);
  assert.deepEqual(joined(offers('steel-column', 'nEd', 'steel-beam')), [
    'nEd=reaction1Max',
    'nEd=reaction2Max',
  ]);
});

test('says why an uplift cannot be taken', () => {
  const backSpan = { span: 2, moreSpans: [{ id: 'long', length: 9 }] };
  assert.match(offers('masonry-bearing', 'gk', 'steel-beam', backSpan)[0].problem, /uplift/);
});
