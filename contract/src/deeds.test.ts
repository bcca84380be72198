import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { tellDeeds, type Deed } from './deeds';

const NOON = Date.parse('2026-05-11T12:00:00Z');

/** Takes them oldest first, a minute apart unless told otherwise. */
function logOf(deeds: (Partial<Deed> & { minute?: number })[]) {
  return deeds
    .map(({ minute, ...own }, place): Deed => ({
      number: place + 1,
      at: new Date(NOON + (minute ?? place) * 60_000).toISOString(),
      byId: 'ann',
      byName: 'Ann',
      text: 'marked up a photo',
      remark: null,
      record: { type: 'attachment', id: 'p1' },
      ...own,
    }))
    .reverse();
}

const linesOf = (deeds: Deed[], seen = 0) =>
  tellDeeds(deeds, { id: 'bo', seen }).map(({ who, times, isNew }) => [who, times, isNew]);

test('a run of one deed is one line, cut where the reader last looked', () => {
  assert.deepEqual(linesOf(logOf([{}, {}, {}, {}, {}]), 2), [
    ['Ann', 3, true],
    ['Ann', 2, false],
  ]);
});

test('another record, another remark or a long pause starts a new line', () => {
  const others = [
    { record: { type: 'attachment', id: 'p2' } },
    { remark: 'Crack' },
    { minute: 31 },
  ];
  for (const other of others) assert.equal(linesOf(logOf([{}, other])).length, 2);
});

test('the reader’s own deeds are never new, and the server’s own have its name', () => {
  assert.deepEqual(linesOf(logOf([{ byId: 'bo' }, { byId: null, byName: null }])), [
    ['Quoin', 1, true],
    ['You', 1, false],
  ]);
});

test('the lines account for every deed, and for every new one', () => {
  const deed = fc.record({ byId: fc.constantFrom('ann', 'bo'), text: fc.constantFrom('a', 'b') });
  const property = fc.property(fc.array(deed), fc.nat(12), (done, seen) => {
    const deeds = logOf(done);
    const each = tellDeeds(deeds, { id: 'bo', seen }).flatMap((line) =>
      Array(line.times).fill([line.text, line.isNew]),
    );
    assert.deepEqual(
      each,
      deeds.map(({ text, byId, number }) => [text, byId !== 'bo' && number > seen]),
    );
  });
  fc.assert(property, { seed: 1 });
});
