import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { tooLarge } from '../../http/errors';
import { IMPORT_LIMITS, MEGABYTE } from '../limits';
import { NOT_A_SPREADSHEET, unreadable } from '../refusals';
import { readCsv } from './csv';
import type { SheetsOfFile } from './sheet';
import { readWorkbook } from './xlsx/workbook';

const OTHER_FILES: [RegExp, string][] = [
  [
    /^\xd0\xcf\x11\xe0/,
    'This is an old .xls workbook, or one with a password. Open it and save it as .xlsx, with no password.',
  ],
  [/^%PDF/, 'This is a PDF. Import the spreadsheet it was made from, as .xlsx or CSV.'],
  [
    /^(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html|table)/i,
    'This is a web page or an XML file. Open it in a spreadsheet program and save it as .xlsx.',
  ],
  [/^(\x89PNG|\xff\xd8\xff|GIF8|\x1f\x8b|Rar!)/, NOT_A_SPREADSHEET],
];

/** Reads the named sheet, or else the visible ones. A file's bytes tell its kind, not its name. */
export async function readSheets(path: string, sheetName?: string): Promise<SheetsOfFile> {
  const { size } = await stat(path);
  if (size > IMPORT_LIMITS.bytes) {
    throw tooLarge(`The file is larger than ${IMPORT_LIMITS.bytes / MEGABYTE} MB.`);
  }
  const opening = (await buffer(createReadStream(path, { end: 255 }))).toString('latin1');
  if (opening.startsWith('PK\x03\x04')) return readWorkbook(path, sheetName);

  const [, advice] = OTHER_FILES.find(([signature]) => signature.test(opening)) ?? [];
  if (advice) throw unreadable(advice);
  return { sheets: [await readCsv(path)], names: [] };
}
