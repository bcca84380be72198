import { rowLimiter } from '../rowLimiter';
import type { Sheet, SheetsOfFile } from '../sheet';
import { sheetsToRead } from '../sheetChoice';
import type { ReadPart } from './archive';
import { readContents } from './contents';
import { readSharedStrings } from './strings';
import { readStyles } from './styles';
import { readWorksheet, type Workbook } from './worksheet';

export async function readWorkbook(readPart: ReadPart, sheetName?: string): Promise<SheetsOfFile> {
  const { sheets: all, stringsPart, stylesPart, startsIn1904 } = await readContents(readPart);
  const wanted = sheetsToRead(all, sheetName);
  const book: Workbook = {
    readPart,
    strings: stringsPart ? await readSharedStrings(readPart, stringsPart) : [],
    styles: stylesPart ? await readStyles(readPart, stylesPart) : [],
    startsIn1904,
    makeRow: rowLimiter(),
  };
  const sheets: Sheet[] = [];
  for (const { name, part } of wanted) sheets.push(await readWorksheet(book, name, part));
  return { sheets, names: all.map(({ name }) => name) };
}
