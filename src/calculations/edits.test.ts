import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changedParts, stateOf } from '@quoin/contract/calcParts';
import fc from 'fast-check';
import { readConflict } from './conflict';
import { withDraft } from './drafts';
import { advanced, editBetween, startAfter, without } from './edits';

const FIRST = { span: 6, h: 550, loads: [{ id: 'post', gk: 10 }] };

function revision(number, values = {}, more = {}) {
  const inputs = Object.entries({ ...FIRST, ...values }).map(([key, value]) =>
    Array.isArray(value) ? { key, rows: value } : { key, value },
  );
  return { calculationId: 'beam', number, inputs, links: [], authorName: 'Amara', ...more };
}

/** What a form that is opened on `held`, under `waiting`, hands to the queue. */
function edit(changes, held = revision(1), waiting = [], links?) {
  const { baseVersion, shown } = startAfter(held, waiting);
  const made = { values: { ...shown.values, ...changes }, links: links ?? shown.links };
  return { baseVersion, payload: { calculationId: 'beam', ...editBetween(shown, made) } };
}

const step = (number, authorName, ...changed) => ({ number, authorName, changed });

const conflictOf = (queued, latest, ...since) =>
  readConflict({ ...queued, current: { ...latest, since } }, undefined);

const rowsOf = ({ rows }) => rows.map(({ key, change, setBy }) => [key, change, setBy?.authorName]);

test('a colleague’s value stays under her name when the user’s own revision has followed it', () => {
  const first = edit({ span: 7 });
  const second = edit({ h: 600 }, revision(1), [first]);
  const merged = revision(3, { span: 7, h: 500 }, { authorName: 'Erik' });
  assert.equal(advanced(second, { ...first, baseVersion: 2 }, merged), undefined);

  const conflict = conflictOf(second, merged, step(2, 'Amara', 'h'), step(3, 'Erik', 'span'));
  assert.deepEqual(rowsOf(conflict), [['h', 'clash', 'Amara']]);
});

test('a discarded edit’s change is neither blamed on a colleague nor brought back', () => {
  const second = edit({ loads: [] }, revision(1), [edit({ span: 7 })]);
  const conflict = conflictOf(second, revision(2, { h: 500 }), step(2, 'Amara', 'h'));
  assert.deepEqual(rowsOf(conflict), [
    ['h', 'theirs', 'Amara'],
    ['loads.post', 'mine', undefined],
  ]);
  assert.deepEqual(conflict.merge({}).changes, { loads: [] });
});

test('a row that a discarded edit added does not go with the next edit of its table', () => {
  const [heavier, added] = [
    { id: 'post', gk: 20 },
    { id: 'added', gk: 1 },
  ];
  const first = edit({ loads: [...FIRST.loads, added] });
  const second = edit({ loads: [heavier, added] }, revision(1), [first]);
  assert.deepEqual(without(second.payload, first.payload).changes, { loads: [heavier] });
});

test('an edit behind one that hides a colleague’s value meets a conflict of its own', () => {
  const first = edit({ span: 7 });
  const hers = revision(2, { span: 6.4 });
  const second = edit({ span: 7.1 }, hers, [first]);
  assert.equal(second.baseVersion, 1);

  const keptHers = revision(3, { span: 6.4 });
  assert.equal(advanced(second, { ...first, baseVersion: 2 }, keptHers), undefined);
  const keptMine = revision(3, { span: 7 });
  assert.equal(advanced(second, { ...first, baseVersion: 2 }, keptMine).baseVersion, 3);
});

test('keeping only the colleague’s value leaves nothing to send', () => {
  const conflict = conflictOf(edit({ span: 7 }), revision(2, { span: 6.4 }));
  assert.equal(conflict.merge({}), undefined);
  const { changes, links } = conflict.merge({ span: 'theirs' });
  assert.deepEqual([changes, links], [{}, undefined]);
});

test('where the phone cannot tell who set a value, it does not name one person', () => {
  const queued = { ...edit({ span: 7 }), current: { ...revision(2), since: [step(2, 'Vera')] } };
  const setter = (held) => readConflict(queued, held).rows[0].setBy.authorName;
  assert.equal(setter(revision(3, { span: 5 })), 'Amara');
  assert.equal(setter(revision(4, { span: 5 })), 'Amara, or an earlier author');
});

test('a table is merged by row, each with its links, and so is the edit that waits behind', () => {
  const [post, mine, hers] = [FIRST.loads[0], { id: 'mine', gk: 1 }, { id: 'hers', gk: 2 }];
  const linkOf = ({ id, gk }) => ({ input: `loads.${id}.gk`, calculationId: id, value: gk });
  const first = edit({ loads: [post, mine] }, revision(1), [], [linkOf(mine)]);
  const second = edit({ loads: [mine] }, revision(1), [first]);

  const latest = revision(2, { loads: [post, hers] }, { links: [linkOf(hers)] });
  const { changes, links } = conflictOf(first, latest).merge({});
  assert.deepEqual([changes, links], [{ loads: [post, hers, mine] }, [hers, mine].map(linkOf)]);

  const { payload } = advanced(second, { baseVersion: 2 }, revision(3, changes, { links }));
  assert.deepEqual([payload.changes, payload.links], [{ loads: [hers, mine] }, undefined]);
});

test('a restored draft keeps its own revision once an input has moved', () => {
  const opening = (held, typed) => ({ start: startAfter(held, []), form: { typed, links: [] } });
  const draft = { kept: opening(revision(1), { span: '7' }) };
  const baseOn = (held) => withDraft(opening(held, {}), draft).start.baseVersion;
  assert.equal(baseOn(revision(2, { span: 6.4 })), 1);
  assert.equal(baseOn(revision(2)), 2);

  const older = withDraft(opening(revision(1), { span: '6', h: '550' }), {
    changed: { span: '7' },
  });
  assert.deepEqual(older.form.typed, { span: '7', h: '550' });
});

/** One user's queue and a colleague, with no network to slow it. Every value set is a new one. */
function playOut(moves: { move: string; key: string; keepsMine: boolean }[]) {
  const saved = [revision(1)];
  let held = saved[0];
  let queue = [];
  const seen = new Set();

  const valuesNow = () => stateOf(saved.at(-1)).values;
  const save = (changes) => saved.push(revision(saved.length + 1, { ...valuesNow(), ...changes }));
  const stepTo = (one) => ({
    ...one,
    changed: changedParts(stateOf(saved[one.number - 2]), stateOf(one)),
  });

  const plays = {
    rival: (changes) => save(changes),
    look: () => (held = saved.at(-1)),
    edit(changes) {
      const made = edit(changes, held, queue);
      for (const value of [made.payload.base, changes].flatMap(Object.values)) seen.add(value);
      queue.push({ ...made, seen: new Set(seen) });
    },
    discard() {
      const [first, ...rest] = queue;
      queue = rest.map((one) => ({ ...one, payload: without(one.payload, first.payload) }));
    },
    send(_changes, keepsMine) {
      const [first, ...rest] = queue;
      if (!first) return;
      if (first.baseVersion < saved.length) return resolve(first, keepsMine ? 'mine' : 'theirs');
      for (const key in first.payload.changes) assert.ok(first.seen.has(valuesNow()[key]), key);
      save(first.payload.changes);
      held = saved.at(-1);
      queue = rest.map((one) => advanced(one, first, held) ?? one);
    },
  };

  function resolve(first, side) {
    const conflict = conflictOf(first, saved.at(-1), ...saved.slice(first.baseVersion).map(stepTo));
    for (const { theirs } of conflict.rows) seen.add(theirs.value);
    const merged = conflict.merge({ span: side, h: side });
    if (Object.keys(merged.changes).length === 0) return plays.discard();
    const payload = { ...first.payload, ...merged };
    queue[0] = { baseVersion: saved.length, payload, seen: new Set(seen) };
  }

  moves.forEach(({ move, key, keepsMine }, turn) => plays[move]({ [key]: 1000 + turn }, keepsMine));
}

test('in any order of events, no revision overwrites a value that its author had not seen', () => {
  const move = fc.record({
    move: fc.constantFrom('edit', 'edit', 'send', 'send', 'rival', 'look', 'discard'),
    key: fc.constantFrom('span', 'h'),
    keepsMine: fc.boolean(),
  });
  const histories = fc.array(move, { maxLength: 30, size: 'max' });
  fc.assert(fc.property(histories, playOut), { seed: 16, numRuns: 3000 });
});
