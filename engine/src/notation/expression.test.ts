import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compileExpression } from './expression';

const variables = new Map([
  ['a', { slot: 0, unit: '', given: true }],
  ['V_Rd,c', { slot: 1, unit: 'kN', given: false }],
  ['φ′', { slot: 2, unit: '°', given: true }],
]);
const values = [-3, 16, 30];

const valueOf = (text: string) => compileExpression(text, variables).evaluate(values);

test('operators bind as they do on paper', () => {
  const expected = {
    '2 + 3·4': 14,
    '10 − 4 − 3': 3,
    '24/4/2': 3,
    '24/4·2': 12,
    '2·3²': 18,
    '−2²': -4,
    'a²': 9,
    '√V_Rd,c·4': 16,
    'V_Rd,c^0.5·2': 8,
    '8^(1/3)': 2,
    'max(|a|, 1, 2) + min(a, 0)': 0,
    'log₁₀(10³)': 3,
  };
  for (const [text, value] of Object.entries(expected)) assert.equal(valueOf(text), value, text);
});

test('angles in degrees go into trigonometry as they are written', () => {
  assert.ok(Math.abs(valueOf('sin(φ′) + tan(30° + φ′/2)') - 1.5) < 1e-12);
});

test('a substituted line brackets negative numbers and marks degrees', () => {
  const { substitute } = compileExpression('a²·V_Rd,c/tan(φ′)', variables);
  assert.equal(
    substitute(({ slot }) => String(values[slot])),
    '(−3)² × 16 / tan(30°)',
  );
});

test('a formula with a slip in it is refused as it is compiled', () => {
  for (const text of ['b + 1', '2a', 'a - 1', '(a + 1', 'a + 1)', 'a +', 'min a', '10¹²', '']) {
    assert.throws(() => compileExpression(text, variables), /Cannot read/, text);
  }
});
