import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { idsAbove, idsOutOfDate, levelsOf, sourceIds } from './loadPath';
import { layOutPaths } from './loadPathLayout';

const linkTo = (index: number, latest = 1) => ({ calculationId: `c${index}`, value: 1, latest });

/** Each draws only on those with a lower number, and they come in any order. */
const projects = fc
  .array(fc.array(fc.tuple(fc.nat(), fc.constantFrom(1, 1, 1, 2, null)), { maxLength: 3 }), {
    maxLength: 14,
  })
  .map((all) =>
    all.map((links, index) => ({
      id: `c${index}`,
      links: index ? links.map(([source, latest]) => linkTo(source % index, latest)) : [],
    })),
  )
  .chain((members) => fc.shuffledSubarray(members, { minLength: members.length }));

const forEveryProject = (check) => fc.assert(fc.property(projects, check), { seed: 19 });

test('each is worked after all that it draws on', () => {
  forEveryProject((members) => {
    const order = levelsOf(members).flatMap((level) => level.map(({ id }) => id));
    assert.equal(order.length, members.length);
    for (const member of members) {
      for (const id of sourceIds(member)) assert.ok(order.indexOf(id) < order.indexOf(member.id));
    }
  });
});

test('one is out of date just when a link of its own, or of any above it, has moved', () => {
  forEveryProject((members) => {
    const moved = members.filter(({ links }) => links.some(({ latest }) => latest !== 1));
    for (const { id } of members) {
      const chain = new Set([id, ...idsAbove(members, [id])]);
      assert.equal(
        idsOutOfDate(members).has(id),
        moved.some((one) => chain.has(one.id)),
      );
    }
  });
});

test('following the drawn lines upwards leads to each source, and to nothing else', () => {
  forEveryProject((members) => {
    const paths = layOutPaths(members);
    const drawn = paths.flat().map(({ member }) => member);
    assert.ok(members.every((one) => one.links.length === 0 || drawn.includes(one)));

    for (const path of paths) {
      let above = new Map<number, string>();
      for (const { member, lane, joins, passing, handsDown } of path) {
        assert.deepEqual(joins.map((one) => above.get(one)).sort(), sourceIds(member).sort());
        assert.ok(!passing.includes(lane));
        above = new Map([...above].filter(([one]) => passing.includes(one)));
        if (handsDown) above.set(lane, member.id);
      }
      assert.equal(above.size, 0);
    }
  });
});

test('a circle, which only waiting edits can make, is still listed once', () => {
  const circle = [0, 1].map((index) => ({ id: `c${index}`, links: [linkTo(1 - index)] }));
  assert.deepEqual([levelsOf(circle).flat().length, layOutPaths(circle).flat().length], [2, 2]);
});
