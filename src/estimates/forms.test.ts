import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { numberLocale } from '@quoin/contract/numberLocale';
import { readLineForm, readMarkupForm, toLineForm, type LineForm } from './forms';

const ENGLISH = numberLocale('en-GB');
const GERMAN = numberLocale('de-DE');
const BLANK = toLineForm({ quantity: '', note: null }, ENGLISH);

const typed = (values: Partial<LineForm>) => readLineForm({ ...BLANK, ...values }, ENGLISH);
const measured = (values: Partial<LineForm>) => typed({ method: 'dimensions', ...values });

test('a decimal comma and a decimal point give the same quantity', () => {
  for (const quantity of ['2,5', '2.5', ' 02.500 ']) {
    assert.deepEqual(typed({ quantity }).value, { quantity: '2.5', note: null });
  }
});

test('a quantity that cannot be saved says why', () => {
  const messages = {
    '': /Enter a number/,
    '0': /greater than 0/,
    '-2': /greater than 0/,
    '1.2345': /at most 3 decimals/,
    '1,250': /1250 or 1\.25/,
  };
  for (const [quantity, message] of Object.entries(messages)) {
    const { value, errors } = typed({ quantity });
    assert.equal(value, undefined);
    assert.match(errors.quantity!, message);
  }
});

test('dimensions multiply exactly, round to three decimals and become the note', () => {
  assert.deepEqual(
    measured({ number: '3', length: '1,15', depth: '0.35', remark: 'Bay 2' }).value,
    {
      quantity: '1.208',
      note: '3 nr × 1.15 long × 0.35 deep · Bay 2',
    },
  );
});

test('dimensions that give no quantity say why', () => {
  assert.match(measured({}).errors.product!, /at least one/);
  assert.match(measured({ length: '0.01', width: '0.01' }).errors.product!, /greater than 0/);
  assert.deepEqual(Object.keys(measured({ length: '-2', width: '-3' }).errors), [
    'length',
    'width',
  ]);
});

test('a note whose figures do not give the quantity stays as it was written', () => {
  for (const note of ['2 nr × 3 long', '5 long bars', 'Wall 5 long', '5 long · ']) {
    const form = toLineForm({ quantity: '5', note }, ENGLISH);
    assert.deepEqual([form.method, form.remark], ['quantity', note]);
  }
});

test('opening a line and confirming it changes nothing, in any locale', () => {
  const figure = fc.integer({ min: 200, max: 99_999 }).map((n) => String(n / 1000));
  const optional = fc.option(figure, { nil: '' });
  const anyForm = fc.record({
    method: fc.constantFrom('quantity', 'dimensions'),
    quantity: figure,
    number: optional,
    length: figure,
    width: optional,
    depth: optional,
    remark: fc.string({ unit: fc.constantFrom('a', ' ', ' · ', ' × ', '2 long', '1 nr') }),
  });
  fc.assert(
    fc.property(anyForm, fc.constantFrom(ENGLISH, GERMAN), (form, locale) => {
      const line = typed(form).value!;
      const reopened = toLineForm(line, locale);
      assert.deepEqual(readLineForm(reopened, locale).value, line);
      if (form.method === 'dimensions') assert.equal(reopened.method, 'dimensions');
    }),
    { seed: 5 },
  );
});

test('a mark-up takes a percentage as people type it, and names each field at fault', () => {
  assert.deepEqual(readMarkupForm({ label: ' Discount ', percent: '-2,50 %' }, ENGLISH).value, {
    label: 'Discount',
    percent: '-2.5',
  });
  assert.deepEqual(readMarkupForm({ label: '', percent: '' }, ENGLISH).errors, {
    label: 'Mark-up name must have 1–120 characters.',
    percent: 'Enter a number.',
  });
});
