import { IMPORT_LIMITS } from '../limits';
import {
  askSheet,
  NOT_A_SPREADSHEET,
  pastLimit,
  quoted,
  quotedList,
  unreadable,
} from '../refusals';
import { textCell } from './textCell';

/** The sheet that is wanted by name, or else the visible ones. */
export function sheetsToRead<Entry extends { name: string; hidden: boolean }>(
  all: Entry[],
  wanted?: string,
): Entry[] {
  if (all.length === 0) throw unreadable(NOT_A_SPREADSHEET);
  if (all.length > IMPORT_LIMITS.sheets) throw pastLimit('sheets');
  if (wanted === undefined) return all.filter(({ hidden }) => !hidden);
  const named = all.filter(({ name }) => name.toLowerCase() === textCell(wanted)?.toLowerCase());
  if (named.length > 0) return named;
  const names = all.map(({ name }) => name);
  throw askSheet(
    `The workbook has no sheet ${quoted(wanted)}. Its sheets are ${quotedList(names)}.`,
    names,
  );
}
