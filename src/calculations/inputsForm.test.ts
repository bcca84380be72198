import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inputValues } from '@quoin/contract/calcInputs';
import { numberLocale } from '@quoin/contract/numberLocale';
import { CALC_TYPES, calcType } from '@quoin/engine/library';
import fc from 'fast-check';
import { readForm, typedValues } from '@quoin/contract/calcForm';

const english = numberLocale('en-GB');
const beam = calcType('timber-beam').inputs;
const ROW = { id: 'a', label: '', kind: 'point', from: 1, to: 0, gk: 5, qk: 0 };
const LINK = { input: 'loads.a.gk', value: 2.5, unit: 'kN', title: 'Trimmer', label: 'Reaction' };

function read(typed, { purpose = 'revise', links = [] } = {}) {
  const opening = typedValues({ ...inputValues(beam), loads: [ROW] }, english);
  return readForm(purpose, beam, { typed: { ...opening, note: 'Why', ...typed }, links }, english);
}

test('numbers are read with either decimal mark, and options stay text', () => {
  const { state, errors } = read({ span: '6,5', serviceClass: '2', 'loads.a.from': '1,5' });
  const { span, serviceClass, loads } = state.values;
  assert.deepEqual([span, serviceClass, loads, errors], [6.5, '2', [{ ...ROW, from: 1.5 }], {}]);
});

test('a value that cannot be used is told why, and holds back the preview', () => {
  assert.equal(read({ span: '25' }).problem, 'Span must be at most 20 m.');
  assert.equal(read({ span: ' ' }).errors.span, 'Span must be a number from 0.5 to 20 m.');
  assert.match(read({ span: '1,250' }).errors.span, /1250 or 1\.25/);
});

test('a missing note or title is a fault of the form, and does not hold back a preview', () => {
  const { errors, problem } = read({ note: '  ' }, { purpose: 'create' });
  assert.deepEqual([Object.keys(errors), problem], [['title', 'note'], undefined]);
  assert.match(read({ note: 'x'.repeat(501) }).errors.note, /1–500 characters/);
});

test('a cell is judged by its row’s kind, and not at all where that does not use it', () => {
  const cells = { 'loads.a.to': '', 'loads.a.gk': '900' };
  assert.deepEqual(read(cells).errors, {});
  assert.deepEqual(
    Object.keys(read({ ...cells, 'loads.a.kind': 'line' }).errors),
    Object.keys(cells),
  );
});

test('a linked cell takes its links’ sum, and its links go with its row', () => {
  const links = [LINK, { ...LINK, calculationId: 'other' }];
  const { state, problem } = read({ 'loads.a.gk': '' }, { links });
  assert.deepEqual([state.values.loads[0].gk, problem], [5, undefined]);
  assert.match(read({ 'loads.a.kind': 'line' }, { links }).problem, /is in kN\/m, but/);
  assert.deepEqual(read({ loads: '' }, { links }).state.links, []);
});

test('a form that is opened and saved untouched changes no value, in any locale', () => {
  const locales = fc
    .constantFrom('en-GB', 'de-DE', 'fr-FR', 'en-IN')
    .map((tag) => numberLocale(tag));
  const spans = fc.oneof(
    fc.double({ min: 1, max: 8, noNaN: true }),
    fc.integer({ min: 1000, max: 8000 }).map((mm) => mm / 1000),
  );
  const property = fc.property(
    fc.constantFrom(...CALC_TYPES),
    spans,
    locales,
    (type, value, locale) => {
      const held = type.inputs.map((input) => (input.key === 'span' ? { ...input, value } : input));
      const form = { typed: typedValues(inputValues(held), locale), links: [] };
      const { state, problem } = readForm('revise', type.inputs, form, locale);
      assert.deepEqual([state.values, problem], [inputValues(held), undefined]);
    },
  );
  fc.assert(property, { seed: 4, numRuns: 500 });
});
