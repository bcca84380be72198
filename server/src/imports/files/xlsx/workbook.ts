import { askSheet, NOT_A_SPREADSHEET, quoted, quotedList, unreadable } from '../../refusals';
import { rowCounter } from '../rowCounter';
import type { Sheet, SheetsOfFile } from '../sheet';
import { textCell } from '../textCell';
import { withArchive } from './archive';
import { readContents, type SheetEntry } from './contents';
import { readNumberFormats } from './numberFormats';
import { readSharedStrings } from './strings';
import { readWorksheet, type Workbook } from './worksheet';

const namesOf = (sheets: SheetEntry[]) => sheets.map(({ name }) => name);

function sheetsToRead(all: SheetEntry[], wanted?: string) {
  if (all.length === 0) throw unreadable(NOT_A_SPREADSHEET);
  if (wanted === undefined) return all.filter(({ hidden }) => !hidden);
  const named = all.filter(({ name }) => name.toLowerCase() === textCell(wanted)?.toLowerCase());
  if (named.length > 0) return named;
  const names = namesOf(all);
  throw askSheet(
    `The workbook has no sheet ${quoted(wanted)}. Its sheets are ${quotedList(names)}.`,
    names,
  );
}

export function readWorkbook(path: string, sheetName?: string): Promise<SheetsOfFile> {
  return withArchive(path, async (readPart) => {
    const { sheets: all, stringsPart, stylesPart, startsIn1904 } = await readContents(readPart);
    const wanted = sheetsToRead(all, sheetName);
    const book: Workbook = {
      readPart,
      strings: stringsPart ? await readSharedStrings(readPart, stringsPart) : [],
      formats: stylesPart ? await readNumberFormats(readPart, stylesPart) : [],
      startsIn1904,
      count: rowCounter(),
    };
    const sheets: Sheet[] = [];
    for (const { name, part } of wanted) sheets.push(await readWorksheet(book, name, part));
    return { sheets, names: namesOf(all) };
  });
}
