import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { numberLocale } from '@quoin/contract/numberLocale';
import { changedEntries, readForm, typedInputs } from './inputsForm';

const english = numberLocale('en-GB');
const span = { key: 'span', label: 'Span', unit: 'm', min: 1, max: 20, value: 6, group: '' };
const serviceClass = {
  key: 'class',
  label: 'Class',
  unit: '',
  options: ['1', '2'],
  value: '1',
  group: '',
};
const inputs = [span, serviceClass];

const read = (typed, purpose = 'revise') =>
  readForm(purpose, inputs, { ...typedInputs(inputs, english), note: 'Why', ...typed }, english);

test('numbers are read with either decimal mark, and options stay text', () => {
  assert.deepEqual(read({ span: '6,5', class: '2' }), {
    values: { span: 6.5, class: '2' },
    errors: {},
    isComplete: true,
  });
});

test('a value that cannot be used is told why, and is not passed on', () => {
  assert.equal(read({ span: '25' }).errors.span, 'Span must be at most 20 m.');
  assert.equal(read({ span: ' ' }).errors.span, 'Span must be a number from 1 to 20 m.');
  assert.match(read({ span: '1,250' }).errors.span, /1250 or 1\.25/);
  assert.deepEqual(read({ span: '25' }).values, { class: '1' });
});

test('a missing note or title is a fault of the form, and does not hold back a preview', () => {
  const { errors, isComplete } = read({ note: '  ' }, 'create');
  assert.deepEqual([Object.keys(errors), isComplete], [['title', 'note'], true]);
  assert.match(read({ note: 'x'.repeat(501) }).errors.note, /1–500 characters/);
});

test('a form that is opened and saved untouched changes no value, in any locale', () => {
  const locales = fc
    .constantFrom('en-GB', 'de-DE', 'fr-FR', 'en-IN')
    .map((tag) => numberLocale(tag));
  const spans = fc.oneof(
    fc.double({ min: 1, max: 20, noNaN: true }),
    fc.integer({ min: 1000, max: 20_000 }).map((mm) => mm / 1000),
  );
  const property = fc.property(spans, locales, (value, locale) => {
    const held = [{ ...span, value }];
    const { values } = readForm('revise', held, typedInputs(held, locale), locale);
    assert.deepEqual(values, { span: value });
    assert.deepEqual(changedEntries({ span: value }, values), {});
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});
