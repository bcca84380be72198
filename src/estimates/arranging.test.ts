import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  withLine,
  withLinesMoved,
  withLineStepped,
  withoutSection,
  withSectionCopied,
  withSectionStepped,
  type Arrangement,
} from './arranging';
import { newLine } from './line';
import { listRows } from './lineRows';

const line = (id: string, sectionId: string | null) => newLine(id, { sectionId });
const START: Arrangement = {
  sections: ['A', 'B', 'C'].map((id) => ({ id, name: id, costCode: null })),
  lines: [line('c', 'C'), line('a', 'A'), line('b', 'A')],
};
const shown = (...given: Parameters<typeof listRows>) =>
  listRows(...given)
    .map(({ id }) => id)
    .join('');

test('a line steps through every place, over headings too, and stops at each end', () => {
  let arrangement = START;
  const walk = (step: 1 | -1, count: number) =>
    Array.from({ length: count }, () =>
      shown((arrangement = withLineStepped(arrangement, 'a', step))),
    );
  assert.deepEqual(walk(1, 5), ['AbaBCc', 'AbBaCc', 'AbBCac', 'AbBCca', 'AbBCca']);
  assert.deepEqual(walk(-1, 6), ['AbBCac', 'AbBaCc', 'AbaBCc', 'AabBCc', 'aAbBCc', 'aAbBCc']);
});

test('a section moves, goes and is copied with its lines', () => {
  assert.equal(shown(withSectionStepped(START, 'A', 1)), 'BAabCc');
  assert.equal(shown(withSectionStepped(START, 'A', -1)), 'AabBCc');
  assert.equal(shown(withoutSection(START, 'A')), 'BCc');
  const ids = ['D', 'x', 'y'];
  const source = { section: START.sections[0]!, lines: START.lines.slice(1) };
  assert.equal(shown(withSectionCopied(START, source, () => ids.shift()!)), 'AabBCcDxy');
});

test('lines that change section go to its end, and a section that has gone holds none', () => {
  assert.equal(shown(withLine(START, line('c', 'A'))), 'AabcBC');
  assert.equal(shown(withLinesMoved(START, 'C', 'A')), 'AabcBC');
  assert.equal(withLine(START, line('d', 'gone')).lines.at(-1)?.sectionId, null);
});

test('a search finds a line inside a folded section', () => {
  assert.equal(shown(START, ['A']), 'ABCc');
  assert.equal(
    shown(START, ['A'], ({ id }) => id === 'b'),
    'Ab',
  );
});
