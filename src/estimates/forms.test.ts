import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { MarkupKind } from '@quoin/contract/markups';
import { numberLocale } from '@quoin/contract/numberLocale';
import { readMarkupForm, readQuoteForm, toQuoteForm } from './forms';
import { usualPlace } from './markups';

const ENGLISH = numberLocale('en-GB');
const NOW = new Date(2027, 0, 8, 23, 30).getTime();

const markup = (percent: string, kind?: MarkupKind) =>
  readMarkupForm({ label: 'Extra', percent, kind }, ENGLISH);

test('a discount lowers the price whichever sign is typed', () => {
  for (const percent of ['5', '-5', '5,0 %'])
    assert.equal(markup(percent, 'discount').value?.percent, '-5');
});

test('a mark-up that cannot be saved says why', () => {
  assert.match(markup('-5', 'markup').errors.percent!, /Only a discount/);
  assert.match(markup('100', 'margin').errors.percent!, /less than 100%/);
  assert.match(markup('101', 'discount').errors.percent!, /more than 100%/);
  assert.match(markup('', 'tax').errors.percent!, /Enter a number/);
  assert.deepEqual(markup('5').errors, { kind: 'Choose its kind.' });
});

test('a new mark-up goes in above a discount and tax', () => {
  const markups = (['markup', 'discount', 'tax'] as const).map((kind) => ({
    label: kind,
    percent: '5',
    kind,
  }));
  assert.deepEqual(
    (['margin', 'discount', 'tax'] as const).map((kind) => usualPlace(markups, kind)),
    [1, 2, 3],
  );
});

test('a quote’s date stays until it has passed, and starts 30 days on', () => {
  const reopened = (validUntil?: string, client?: string) =>
    readQuoteForm(toQuoteForm({ validUntil, client }, NOW), NOW, ENGLISH).value?.validUntil;
  assert.equal(reopened('2027-03-31'), '2027-03-31');
  assert.equal(reopened('2027-01-08'), '2027-01-08');
  assert.equal(reopened('2027-01-07'), '2027-02-07');
  assert.equal(reopened(), '2027-02-07');
  assert.equal(reopened(undefined, 'Ms Rowe'), undefined);
});
