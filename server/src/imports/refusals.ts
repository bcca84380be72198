import type { ImportOptions, ImportQuestion, RowKey } from '@quoin/contract/imports';

import { ApiError, tooLarge } from '../http/errors';
import { IMPORT_LIMITS } from './limits';

export const NOT_A_SPREADSHEET =
  'This is not a spreadsheet. Send .xlsx, .xls, .ods, or CSV saved as UTF-8.';

export interface Spot {
  sheet?: string | null;
  row?: number;
  column?: string;
}

export function shortened(text: string, most: number): string {
  if (text.length <= most) return text;
  return `${[...text.slice(0, 2 * most)].slice(0, most - 1).join('')}…`;
}

/** Part of a file, short enough for a message. */
export const quoted = (text: string) => `"${shortened(text, 60)}"`;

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

/** The refusal for the first of these rows, with the answer that leaves all of them out. */
export function offerToLeaveOut(first: ApiError, rows: RowKey[], given: ImportOptions['rows']) {
  const these =
    rows.length > 1 ? `the ${rows.length.toLocaleString('en')} rows with errors` : 'that row';
  const message = `${first.message} Mend the file, or leave out ${these}.`;
  const value = JSON.stringify({ ...given, skip: [...(given?.skip ?? []), ...rows] });
  const question: ImportQuestion = {
    option: 'rows',
    prompt: 'Go on without what cannot be read?',
    choices: [{ value, label: `Leave out ${these}` }],
  };
  return new ApiError(first.status, first.code, message, {
    ...first.details,
    fields: { file: message },
    question,
  });
}

export function pastLimit(
  things: 'rows' | 'columns' | 'cells' | 'sheets' | 'characters',
): ApiError {
  const limit = IMPORT_LIMITS[things].toLocaleString('en');
  return tooLarge(
    `The file has more than ${limit} ${things}. Split it, or remove what is not needed.`,
  );
}
