import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { describeValue, inputProblem, inputProblems } from './calcInputs';

const span = { key: 'span', label: 'Span', value: 6, unit: 'm', min: 1, max: 20, group: 'Beam' };
const bars = { ...span, key: 'bars', label: 'Bars', unit: '', min: 2, whole: true };
const bond = {
  key: 'bond',
  label: 'Bond',
  value: 'good',
  unit: '',
  group: 'Bar',
  options: ['good', 'poor'],
  optionLabels: { good: 'Good' },
};

test('a refusal names the input and its limit', () => {
  assert.equal(inputProblem(span, 20.01), 'Span must be at most 20 m.');
  assert.equal(inputProblem(span, 0), 'Span must be at least 1 m.');
  assert.equal(inputProblem(span, '6'), 'Span must be a number from 1 to 20 m.');
  assert.equal(inputProblem(bars, 2.5), 'Bars must be a whole number from 2 to 20.');
  assert.equal(inputProblem(bond, 'Good'), 'Bond must be "good" or "poor".');
});

test('a text input takes words, and no number', () => {
  const mark = { key: 'mark', label: 'Mark', value: 'B1', unit: '', group: 'Beam' };
  assert.equal(inputProblem(mark, 'B2, grid C'), undefined);
  assert.equal(inputProblem(mark, 2), 'Mark can have at most 200 characters.');
});

test('a value is accepted exactly when it is a number within its limits', () => {
  const value = fc.oneof(fc.anything(), fc.integer({ min: -1, max: 22 }), fc.constant(NaN));
  const property = fc.property(value, (sent) => {
    const isValid = typeof sent === 'number' && sent >= 1 && sent <= 20;
    assert.equal(inputProblem(span, sent) === undefined, isValid);
  });
  fc.assert(property, { seed: 2, numRuns: 500 });
});

test('each bad value and each unknown key gets a message of its own', () => {
  const problems = inputProblems([span, bars, bond], { span: null, bars: 4, toString: 1 });
  assert.deepEqual(Object.keys(problems), ['span', 'toString']);
});

test('a value is described with its unit, or in its option’s words', () => {
  const described = [
    describeValue(span),
    describeValue({ ...span, unit: '°' }, 32),
    describeValue(bond),
    describeValue(bond, 'poor'),
  ];
  assert.deepEqual(described, ['6 m', '32°', 'Good', 'poor']);
});
