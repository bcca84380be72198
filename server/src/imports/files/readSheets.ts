import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import type { ImportOptions } from '@quoin/contract/imports';

import { tooLarge } from '../../http/errors';
import { IMPORT_LIMITS, MEGABYTE } from '../limits';
import { NOT_A_SPREADSHEET, unreadable } from '../refusals';
import { readCsv } from './csv';
import type { SheetsOfFile } from './sheet';
import { withArchive } from './xlsx/archive';
import { readWorkbook } from './xlsx/workbook';

const OTHER_FILES: [RegExp, string][] = [
  [/^%PDF/, 'This is a PDF. Import the spreadsheet it was made from, as .xlsx or CSV.'],
  [
    /^(\xef\xbb\xbf)?\s*<(\?xml|!doctype|html|table)/i,
    'This is a web page or an XML file. Open it in a spreadsheet program and save it as .xlsx.',
  ],
  [/^(\x89PNG|\xff\xd8\xff|GIF8|\x1f\x8b|Rar!)/, NOT_A_SPREADSHEET],
];

/** Its library is large, and most files do without it. */
async function readOther(path: string, sheet?: string) {
  return (await import('./otherWorkbook')).readOtherWorkbook(path, sheet);
}

/** Reads the named sheet, or else the visible ones. A file's bytes tell its kind, not its name. */
export async function readSheets(
  path: string,
  { sheet, encoding }: Pick<ImportOptions, 'sheet' | 'encoding'> = {},
): Promise<SheetsOfFile> {
  const { size } = await stat(path);
  if (size > IMPORT_LIMITS.bytes) {
    throw tooLarge(`The file is larger than ${IMPORT_LIMITS.bytes / MEGABYTE} MB.`);
  }
  const opening = (await buffer(createReadStream(path, { end: 255 }))).toString('latin1');
  if (opening.startsWith('\xd0\xcf\x11\xe0')) return readOther(path, sheet);
  if (opening.startsWith('PK\x03\x04')) {
    return withArchive(path, (readPart, has) =>
      has('content.xml') ? readOther(path, sheet) : readWorkbook(readPart, sheet),
    );
  }

  const [, advice] = OTHER_FILES.find(([signature]) => signature.test(opening)) ?? [];
  if (advice) throw unreadable(advice);
  return readCsv(path, encoding);
}
