import type { ImportQuestion } from '@quoin/contract/imports';

import { ApiError, tooLarge } from '../http/errors';
import { IMPORT_LIMITS } from './limits';

export const NOT_A_SPREADSHEET = 'This is not a spreadsheet. Send .xlsx, or CSV saved as UTF-8.';

export interface Spot {
  sheet?: string | null;
  row?: number;
  column?: string;
}

/** Part of a file, short enough for a message. */
export function quoted(text: string): string {
  const letters = [...text];
  return `"${letters.length > 60 ? `${letters.slice(0, 59).join('')}…` : text}"`;
}

export const quotedList = (texts: string[]) => texts.map(quoted).join(', ');

export function spotName({ sheet, row, column }: Spot): string {
  return [
    sheet && `sheet ${quoted(sheet)}`,
    row && `row ${row}`,
    column && `column ${quoted(column)}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** The 422 for a file that cannot be read with certainty. */
export function unreadable(cause: string, spot: Spot = {}, question?: ImportQuestion): ApiError {
  const { sheet, row, column } = spot;
  const where = spotName(spot);
  const message = where ? `In ${where}: ${cause}` : cause;
  return new ApiError(422, 'unreadable_file', message, {
    fields: { [question?.option ?? 'file']: message },
    sheet: sheet ?? undefined,
    row,
    column,
    question,
  });
}

export function askSheet(cause: string, names: string[], ...others: ImportQuestion['choices']) {
  const choices = [...names.map((name) => ({ value: name, label: name })), ...others];
  return unreadable(cause, {}, { option: 'sheet', prompt: 'Which sheet should be read?', choices });
}

export function pastLimit(things: 'rows' | 'columns' | 'cells' | 'sheets'): ApiError {
  const limit = IMPORT_LIMITS[things].toLocaleString('en');
  return tooLarge(
    `The file has more than ${limit} ${things}. Split it, or remove what is not needed.`,
  );
}
