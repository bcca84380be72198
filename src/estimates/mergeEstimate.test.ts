import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import type { Side } from '@/sync/merge';
import {
  withLine,
  withLineStepped,
  withoutLine,
  withoutSection,
  withSection,
  withSectionStepped,
} from './arranging';
import { inShownOrder, NO_CONTENT, sameContent, type Content } from './content';
import { newLine, NO_ITEM, sameLine, type Line } from './line';
import { compareEstimates, mergeEstimates } from './mergeEstimate';

function estimate(
  lines: Record<string, number | Partial<Line>>,
  values: Partial<Content> = {},
): Content {
  const made = Object.entries(lines).map(([id, given]) =>
    newLine(id, {
      ...{ costItemId: id, edition: 1, unit: 'm', rate: '1', quantity: '1' },
      ...(typeof given === 'number' ? { quantity: String(given) } : given),
    }),
  );
  return { ...NO_CONTENT, name: 'Wall', lines: made, ...values };
}

const section = (id: string, name = id) => ({ id, name, costCode: null });
const BASE = estimate({ a: 1, b: 1, c: 1, d: 1 });
const ONE = estimate({ a: 1 });

const merged = (base: Content, mine: Content, theirs: Content, picks = {}) =>
  mergeEstimates(compareEstimates(base, mine, theirs), picks);
const always = (side: Side) => new Proxy({}, { get: () => side });

test('a merge keeps what only one side changed, added or removed', () => {
  const markups = [{ label: 'Profit', percent: '5' }];
  const mine = estimate({ a: 2, b: 1, d: 1, mine: 1 }, { markups, quote: { client: 'Ms Rowe' } });
  const theirs = estimate(
    { a: 1, b: 3, c: 1, theirs: 1 },
    { name: 'East wall', quote: { terms: 'Net 30' } },
  );
  const quote = { client: 'Ms Rowe', terms: 'Net 30' };
  assert.deepEqual(
    merged(BASE, mine, theirs),
    estimate({ a: 2, b: 3, theirs: 1, mine: 1 }, { name: 'East wall', markups, quote }),
  );
});

test('nothing merges until each line that both sides touched has a pick', () => {
  const picked = (picks: object) =>
    merged(BASE, estimate({ a: 2, b: 2 }), estimate({ a: 3 }), picks);
  assert.equal(picked({ 'a measure': 'mine' }), undefined);
  assert.deepEqual(picked({ 'a measure': 'mine', b: 'theirs' }), estimate({ a: 2 }));
  assert.deepEqual(picked({ 'a measure': 'theirs', b: 'mine' }), estimate({ a: 3, b: 2 }));
});

test('a colleague’s repricing is listed, and goes with my new quantity', () => {
  const price = { edition: 2, rate: '1.5' };
  const comparison = compareEstimates(ONE, estimate({ a: 7 }), estimate({ a: price }));
  assert.deepEqual(
    comparison.lines
      .filter(({ change }) => change !== 'none')
      .map(({ aspect, change }) => [aspect, change]),
    [
      ['price', 'theirs'],
      ['measure', 'mine'],
    ],
  );
  assert.deepEqual(mergeEstimates(comparison, {}), estimate({ a: { ...price, quantity: '7' } }));
});

test('my quantity never takes a colleague’s rate for another unit', () => {
  const steel = (values: Partial<Line>) =>
    estimate({ a: { costItemId: null, unit: 'kg', ownRate: '1.38', ...values } });
  const [mine, theirs] = [steel({ quantity: '500' }), steel({ unit: 't', ownRate: '1380' })];
  assert.equal(merged(steel({}), mine, theirs), undefined);
  assert.deepEqual(merged(steel({}), mine, theirs, { a: 'mine' }), mine);
});

test('a tax that each side added under its own name is not charged twice', () => {
  const taxed = (label: string) => estimate({}, { markups: [{ label, percent: '20' }] });
  assert.equal(merged(BASE, taxed('VAT'), taxed('Tax')), undefined);
  assert.deepEqual(merged(BASE, taxed('VAT'), taxed('Tax'), { markups: 'mine' }), taxed('VAT'));
});

test('a section that a colleague removed stays for the line that I put in it', () => {
  const sections = [section('roof')];
  const mine = estimate({ a: { sectionId: 'roof' } }, { sections });
  assert.deepEqual(merged(estimate({}, { sections }), mine, estimate({})), mine);
});

test('a change to any field that a person decides is seen and merged', () => {
  const own = (values: Partial<Line> = {}) => estimate({ a: { costItemId: null, ...values } });
  const changes: Omit<Line, 'id' | 'code' | 'rateDate'> = {
    costItemId: 'brick',
    edition: 2,
    description: 'Door',
    unit: 'nr',
    rate: '2',
    ownRate: '0',
    kind: 'lump',
    buildUp: [{ ...NO_ITEM, kind: 'labour', quantity: '2' }],
    quantity: '2',
    dimensions: [{ count: '1' }],
    wastePercent: '5',
    note: 'North',
    sectionId: 'roof',
  };
  for (const [field, value] of Object.entries(changes)) {
    const mine = own({ [field]: value });
    assert.ok(!sameContent(own(), mine), field);
    assert.deepEqual(merged(own(), mine, { ...own(), name: 'Theirs' })?.lines, mine.lines, field);
  }
});

const anyId = fc.constantFrom(...'abcdef');
const anySection = fc.constantFrom(...'XYZ');
const anyStep = fc.constantFrom<1 | -1>(1, -1);
const anyFigure = fc.constantFrom(...'123');
type Edit = (content: Content) => Partial<Content>;
const anyEdit: fc.Arbitrary<Edit> = fc.oneof(
  fc
    .tuple(
      anyId,
      fc.record(
        { quantity: anyFigure, ownRate: anyFigure, sectionId: anySection },
        { requiredKeys: [] },
      ),
    )
    .map(
      ([id, values]): Edit =>
        (all) =>
          withLine(all, newLine(id, { ...all.lines.find((line) => line.id === id), ...values })),
    ),
  anyId.map(
    (id): Edit =>
      (all) =>
        withoutLine(all, id),
  ),
  fc.tuple(anyId, anyStep).map(
    (move): Edit =>
      (all) =>
        withLineStepped(all, ...move),
  ),
  fc.tuple(anySection, anyFigure).map(
    (words): Edit =>
      (all) =>
        withSection(all, section(...words)),
  ),
  anySection.map(
    (id): Edit =>
      (all) =>
        withoutSection(all, id),
  ),
  fc.tuple(anySection, anyStep).map(
    (move): Edit =>
      (all) =>
        withSectionStepped(all, ...move),
  ),
);
const anyEdits = fc.array(anyEdit, { maxLength: 6 });
const after = (start: Content, edits: Edit[]) =>
  edits.reduce((all, edit) => ({ ...all, ...edit(all) }), start);
const SECTIONED = estimate(
  { a: { sectionId: 'X' }, b: { sectionId: 'X' }, c: { sectionId: 'Y' }, d: { sectionId: 'Y' } },
  { sections: [section('X'), section('Y')] },
);

test('work that only one side did comes through whole, in its order', () => {
  fc.assert(
    fc.property(anyEdits, (edits) => {
      const changed = after(SECTIONED, edits);
      for (const result of [
        merged(SECTIONED, changed, SECTIONED)!,
        merged(SECTIONED, SECTIONED, changed)!,
      ]) {
        assert.deepEqual(
          [result.sections, inShownOrder(result)],
          [changed.sections, inShownOrder(changed)],
        );
      }
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('any merge has each line once, in a section that exists, and keeps what one side alone changed', () => {
  fc.assert(
    fc.property(
      anyEdits,
      anyEdits,
      fc.constantFrom<Side>('mine', 'theirs'),
      (myEdits, theirEdits, side) => {
        const sides = [after(SECTIONED, myEdits), after(SECTIONED, theirEdits)] as const;
        const result = merged(SECTIONED, ...sides, always(side))!;
        assert.equal(new Set(result.lines.map(({ id }) => id)).size, result.lines.length);
        for (const { sectionId } of result.lines)
          assert.ok(!sectionId || result.sections.some(({ id }) => id === sectionId));

        for (const id of 'abcdef') {
          const [was, mine, theirs, now] = [SECTIONED, ...sides, result].map(({ lines }) =>
            lines.find((line) => line.id === id),
          );
          const isAsItWas = (line?: Line) => (line && was ? sameLine(line, was) : line === was);
          if (isAsItWas(theirs)) assert.deepEqual(now, mine);
          else if (isAsItWas(mine)) assert.deepEqual(now, theirs);
        }
      },
    ),
    { seed: 4, numRuns: 500 },
  );
});
