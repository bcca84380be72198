import assert from 'node:assert/strict';
import { test } from 'node:test';
import { intermediateForms, splitSubscripts } from './calcTrace';

const marked = (notation: string) =>
  splitSubscripts(notation)
    .map(({ text, subscript }) => (subscript ? `{${text}}` : text))
    .join('');

test('a subscript takes its own commas, but not a list’s comma or a power', () => {
  assert.equal(marked('max(V_Rd,c, V_Rd,max)'), 'max(V{Rd,c}, V{Rd,max})');
  assert.equal(marked('λ_LT²·N_γ,C1/B′_1'), 'λ{LT}²·N{γ,C1}/B′{1}');
});

test('a form that would only repeat the value is left out', () => {
  const forms = (formula, substitution) => intermediateForms({ formula, substitution, source: '' });
  assert.deepEqual(forms('0.9·d', '0.9 × 502'), ['0.9·d', '0.9 × 502']);
  assert.deepEqual(forms('M_c,Rd', '361.8'), ['M_c,Rd']);
  assert.deepEqual(forms('355', '355'), []);
});
