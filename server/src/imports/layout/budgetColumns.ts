import type { ImportOptions } from '@quoin/contract/imports';

import { anyPhrase, folded } from '../cells/text';
import { ColumnPicker, type Fields } from './columnPicker';
import { hasFigures } from './contents';
import type { Column, Grid } from './grid';
import { pickDescription, pickIdentifier } from './textColumns';

const BUDGET = anyPhrase('budget, budgeted, allowance, orçamento, presupuesto, begroting');
/** A cost report has these beside its budget. */
const PROGRESS = anyPhrase(`remaining, left, balance, variance, spent, used, actual, actuals,
  committed, to date, to complete, forecast, change, changes, per, percent`);

const showsProgress = ({ heading }: Column) =>
  heading.includes('%') || PROGRESS.test(folded(heading));

export const headsBudget = (column: Column) =>
  BUDGET.test(folded(column.heading)) && !showsProgress(column);

function budgetColumn(picker: ColumnPicker) {
  // A rate is the whole sum only where there is no quantity to multiply it by.
  const costs = picker.meaning('quantity').length > 0 ? [] : picker.meaning('rate');
  const likely = [picker.free().filter(headsBudget), [...picker.meaning('amount'), ...costs]]
    .map((columns) => columns.filter((column) => hasFigures(column) && !showsProgress(column)))
    .find((columns) => columns.length > 0);
  if (likely && likely.length > 1) {
    throw picker.question('amount', 'more than one column could be the budget.', likely);
  }
  return likely?.[0];
}

export function budgetColumns(grid: Grid, given: ImportOptions['columns']): Fields {
  const picker = new ColumnPicker(grid, given, ['code', 'amount']);
  picker.obey(['code', 'description', 'amount']);
  pickDescription(picker);
  pickIdentifier(picker, 'code');
  picker.pick('amount', () => budgetColumn(picker));
  picker.pick('description', () => [...picker.surest('category'), ...picker.surest('section')][0]);
  return picker.finish();
}
