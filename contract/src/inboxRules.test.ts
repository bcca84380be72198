import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { INBOX_KINDS, inboxItemSchema } from './inbox';
import {
  awaits,
  dueAt,
  firstFew,
  mostPressingFirst,
  openItems,
  type InboxFacts,
} from './inboxRules';
import { describeCounts, describeNeed } from './inboxWords';
import type { Role } from './projects';
import { isToCheck, type SignOff } from './signOffs';

const PROJECT = { id: 'p', code: 'P-1' };
const TEAM: Record<string, Role> = { ann: 'editor', bo: 'editor', cy: 'approver', di: 'viewer' };

const step = (state: SignOff['state'], checkerId: string | null = null): SignOff => ({
  state,
  byId: 'bo',
  byName: 'Bo',
  at: '2026-05-11T12:00:00Z',
  reason: null,
  checker: checkerId === null ? null : { id: checkerId, name: checkerId },
  withdrawnAt: null,
});

const beam = (own: Partial<InboxFacts['calculations'][number]>) => ({
  ...{ id: 'c', title: 'Beam', currentRevision: 1, authorId: 'ann', signOff: null },
  ...{ outOfDate: false, archived: false, ...own },
});

const offer = (validUntil: string | null, status: 'received' | 'rejected' = 'received') => ({
  ...{ id: `${validUntil}`, supplierName: 'Ash', status, validUntil },
});

const roofing = (...quotations: ReturnType<typeof offer>[]) =>
  ({ id: 'k', name: 'Roofing', status: 'open', quotations }) as const;

const ONE_OF_EACH: InboxFacts = {
  calculations: [
    beam({ signOff: step('asked') }),
    beam({ signOff: step('returned'), outOfDate: true }),
  ],
  packages: [roofing(offer('2026-05-12'), offer(null), offer('2026-05-13', 'rejected'))],
  variations: [{ id: 'v', number: 2, description: 'Gutters', amount: '-50.00', status: 'pending' }],
  undecidedRows: { count: 10_000, amount: '900.00' },
  overruns: [{ costCode: '', name: 'No cost code', amount: '7.00' }],
  photos: [{ id: 'a', caption: '', defect: 'open' }],
};

/** For each item, whom of the team it awaits. */
function awaited(facts: Partial<InboxFacts>, archivedAt: string | null = null) {
  const mayEdit = (id: string) => (TEAM[id] ?? 'viewer') !== 'viewer';
  return openItems(PROJECT, facts)
    .sort(mostPressingFirst)
    .map((item) =>
      Object.entries(TEAM)
        .flatMap(([id, myRole]) =>
          awaits(item, { id, project: { myRole, archivedAt }, mayEdit }) ? id : [],
        )
        .join(' '),
    );
}

test('each kind is one line in plain words, and awaits those who can deal with it', () => {
  const items = openItems(PROJECT, ONE_OF_EACH).sort(mostPressingFirst);
  const write = { decimal: String, money: (amount: string) => `£${amount}`, date: String };
  const whom = awaited(ONE_OF_EACH);
  assert.deepEqual(
    items.map((item) => inboxItemSchema.parse(item).kind),
    INBOX_KINDS,
  );
  assert.deepEqual(
    items.map((item, place) => `${item.title} | ${describeNeed(item, write)} | ${whom[place]}`),
    [
      'Ash, for Roofing | Lapses after 2026-05-12 | cy',
      'Beam | Check asked by Bo | bo cy',
      'Beam | Returned by Bo | ann',
      'Beam | Out of date | ann bo cy',
      'Variation 2: Gutters | £-50.00 to decide | cy',
      'Roofing | 2 quotations to decide | cy',
      'Bill of quantities | 10000 rows to decide, worth £900.00 | cy',
      'No cost code | Forecast £7.00 over budget | cy',
      'Photo with no caption | Open defect | ann bo cy',
    ],
  );
  assert.deepEqual(describeCounts(items, write).slice(5, 7), [
    '1 package to decide',
    '10000 bill rows to decide',
  ]);
});

test('a check awaits the one who was asked, or all who can make it once that one cannot', () => {
  const askedOf = (id: string) => awaited({ calculations: [beam({ signOff: step('asked', id) })] });
  assert.deepEqual(['cy', 'di', 'gone'].flatMap(askedOf), ['cy', 'bo cy', 'bo cy']);
});

test('what is settled or archived awaits nobody', () => {
  const settled: InboxFacts = {
    calculations: [
      beam({}),
      beam({ signOff: step('checked') }),
      beam({ outOfDate: true, archived: true }),
    ],
    packages: [
      roofing(offer('2026-05-12', 'rejected')),
      { ...roofing(offer(null)), status: 'withdrawn' },
    ],
    variations: ONE_OF_EACH.variations.map((one) => ({ ...one, status: 'rejected' })),
    undecidedRows: { count: 0, amount: '0.00' },
    overruns: [],
    photos: [{ id: 'a', caption: '', defect: 'closed' }],
  };
  assert.deepEqual(awaited(settled), []);
  assert.equal(awaited(ONE_OF_EACH, '2026-05-11T12:00:00Z').join(''), '');
});

test('a quotation is about to lapse from a week before its last day to the end of that day', () => {
  const days = ['2026-05-10', '2026-05-11', '2026-05-18', '2026-05-19'];
  const items = openItems(PROJECT, { packages: [roofing(...days.map((day) => offer(day)))] });
  const due = items.filter(dueAt(Date.parse('2026-05-11T23:59:00Z')));
  assert.deepEqual(
    due.map(({ id }) => id),
    ['k', '2026-05-11', '2026-05-18'],
  );
});

test('whatever is open in a calculation awaits somebody, and a check only those who may sign it', () => {
  const person = fc.constantFrom(...Object.keys(TEAM), 'gone');
  const state = fc.constantFrom('asked', 'checked', 'returned');
  const property = fc.property(
    person,
    fc.option(person),
    state,
    fc.boolean(),
    (authorId, checkerId, state, outOfDate) => {
      fc.pre(checkerId !== authorId);
      const calculation = beam({ authorId, outOfDate, signOff: step(state, checkerId) });
      const facts = { calculations: [calculation] };
      const whom = awaited(facts);
      assert(whom.every(Boolean));
      if (openItems(PROJECT, facts)[0]?.kind !== 'calculationToCheck') return;
      assert(whom[0]!.split(' ').every((id) => isToCheck(calculation, id)));
    },
  );
  fc.assert(property, { seed: 1 });
});

test('the first few show as many kinds as they can', () => {
  const few = (kinds: string) =>
    firstFew(
      [...kinds].map((kind) => ({ kind })),
      3,
    )
      .map(({ kind }) => kind)
      .join('');
  assert.deepEqual(['aaabbcd', 'aaab', 'a', ''].map(few), ['abc', 'aab', 'a', '']);
});
