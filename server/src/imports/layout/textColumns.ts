import { perMeant } from '../cells/per';
import { cellText, oneOf } from '../cells/text';
import type { ColumnPicker } from './columnPicker';
import { highest, isEmpty, isNumeric, unitShare, variety, wordiness } from './contents';
import { type Column, isUnknown } from './grid';
import { LOOSE, WORDED } from './headings';

const LETTERS_IN_A_DESCRIPTION = 6;

export function pickDescription(picker: ColumnPicker): void {
  picker.pick('description', () => {
    const headed = picker.surest('description', (column) => !isNumeric(column));
    if (headed.some(({ meanings }) => meanings.description !== LOOSE))
      return highest(headed, wordiness);
    const wordy = picker
      .free()
      .filter((column) => isUnknown(column) && wordiness(column) >= LETTERS_IN_A_DESCRIPTION);
    // "Item" heads descriptions in some files and refs in others.
    const fewest = wordy.length > 0 ? LETTERS_IN_A_DESCRIPTION : LETTERS_IN_A_DESCRIPTION / 2;
    const named = headed.filter((column) => !column.meanings.code || wordiness(column) > fewest);
    return highest(named.length > 0 ? named : wordy, wordiness);
  });
}

const headsPer = oneOf(
  'per, rate per, price per, priced per, price unit, rate unit, per unit, je, pro',
);

/** The column that says how many units a rate is for, where that is not always one. */
function perColumn(picker: ColumnPicker) {
  const isPer = (text: string) => text === '1' || !/\d/.test(text) || !!perMeant(text);
  return picker.free().find(({ heading, meanings, sample }) => {
    const texts = sample.map(cellText);
    return (
      meanings.per ??
      (headsPer(heading) &&
        texts.every(isPer) &&
        texts.some((text) => text === '1' || perMeant(text)))
    );
  });
}

export function pickUnit(picker: ColumnPicker): void {
  picker.pick('unit', () => {
    const headed = highest(
      picker.surest('unit', (column) => !isNumeric(column)),
      unitShare,
    );
    // Some forms head the rate's "per" column Unit, and leave the units themselves unheaded.
    const unheaded = highest(picker.free().filter(isUnknown), unitShare);
    const toBeat = headed ? unitShare(headed) + (unheaded?.heading ? 0.5 : 0) : 0;
    const isBetter = unheaded && unitShare(unheaded) > Math.max(0.5, toBeat);
    return isBetter ? unheaded : headed;
  });
  picker.pick('per', () => perColumn(picker));
}

/** A bill's ref or a cost item's code; either heading serves where the other is missing. */
export function pickIdentifier(picker: ColumnPicker, field: 'ref' | 'code'): void {
  const other = field === 'ref' ? 'code' : 'ref';
  const isUsed = (column: Column) => !isEmpty(column) || picker.grid.body.length === 0;
  picker.pick(field, () => {
    const own = picker.surest(field, isUsed);
    const columns = own.length > 0 ? own : picker.meaning(other, WORDED).filter(isUsed);
    const start = picker.fields.description?.index ?? 0;
    const unheaded = picker.free().find(({ heading, index }) => !heading && index === start - 1);
    return field === 'ref' ? (columns[0] ?? unheaded) : highest(columns, variety);
  });
}
