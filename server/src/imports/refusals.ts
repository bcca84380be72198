import type { ImportQuestion } from '@quoin/contract/imports';

import { ApiError } from '../http/errors';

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
