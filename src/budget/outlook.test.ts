import { worstFirst } from '@quoin/contract/forecast';
import { budgetTotalsKind } from '@quoin/contract/records';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outlookOf } from './outlook';

test('only a forecast that is not over reads "Within budget"', () => {
  const said = (variance: string, forecastVariance: string) =>
    outlookOf({ variance, forecast: '1.00', forecastVariance }).label;
  assert.deepEqual(
    [said('4000.00', '0.00'), said('4000.00', '-0.01'), said('-1.00', '0.00')],
    ['Within budget', 'Forecast over budget', 'Over budget'],
  );
});

test('totals that release 1.1.0 stored open, and claim no forecast', () => {
  const stored = {
    budget: '10.00',
    commitments: '6.00',
    actuals: '0.00',
    committedActuals: '0.00',
    directActuals: '0.00',
    excessActuals: '0.00',
    uncommittedActuals: '0.00',
    used: '6.00',
    variance: '4.00',
  };
  assert.deepEqual(budgetTotalsKind.schema.parse(stored), stored);
  assert.equal(outlookOf(stored).label, 'No forecast on this phone yet');
});

test('the largest overrun comes first, and then the fullest line', () => {
  const lines = [
    ['10', '0'],
    ['105', '-5'],
    ['99', '0'],
    ['20', '-50'],
  ].map(([expected, forecastVariance]) => ({
    budget: '100',
    forecast: '',
    expected,
    forecastVariance,
  }));
  assert.deepEqual(
    worstFirst(lines).map(({ expected }) => expected),
    ['20', '105', '99', '10'],
  );
});
