import type { ImportOptions } from '@quoin/contract/imports';

import { ColumnPicker, type Fields } from './columnPicker';
import { hasFigures, highest, isNumeric, wordiness } from './contents';
import type { Grid } from './grid';
import { DOUBTFUL, NAMED, WORDED } from './headings';
import { pickDescription, pickIdentifier, pickUnit } from './textColumns';

const END_OF_VALIDITY = /expir|until|\bend\b|valid to/i;

function rateColumn(picker: ColumnPicker) {
  // A total is the rate only where no quantity has gone into it.
  const totals = picker.meaning('quantity', WORDED).length > 0 ? [] : picker.meaning('amount');
  const likely = [picker.meaning('rate', WORDED), [...picker.meaning('rate'), ...totals]]
    .map((columns) => columns.filter(hasFigures))
    .find((columns) => columns.length > 0);
  if (likely?.length === 1) return likely[0];
  if (likely) throw picker.question('rate', 'more than one column could be the rate.', likely);
  if (picker.meaning('rate', DOUBTFUL).some(hasFigures)) {
    throw picker.question(
      'rate',
      'no column is plainly the rate.',
      picker.free().filter(isNumeric),
    );
  }
  return picker.surest('rate')[0];
}

export function costColumns(grid: Grid, given: ImportOptions['columns']): Fields {
  const picker = new ColumnPicker(grid, given, ['description', 'rate', 'code']);
  picker.obey(['code', 'description', 'unit', 'category', 'rate', 'per', 'rateDate']);
  pickDescription(picker);
  pickIdentifier(picker, 'code');
  pickUnit(picker);
  picker.pick('rate', () => rateColumn(picker));
  picker.pick('category', () => {
    const columns = picker.surest('category');
    return (
      columns.find(({ heading }) => /^cat/i.test(heading) && !/code/i.test(heading)) ??
      highest(columns, wordiness)
    );
  });
  picker.pick('rateDate', () => {
    const dates = picker.surest('rateDate', ({ heading }) => !END_OF_VALIDITY.test(heading));
    const ofRate = dates.find(
      ({ heading, meanings }) => meanings.rateDate === NAMED && /rate|price/i.test(heading),
    );
    return ofRate ?? dates[0];
  });
  return picker.finish();
}
