import { tooLarge } from '../../http/errors';
import { IMPORT_LIMITS } from '../limits';
import { quoted, unreadable } from '../refusals';
import { withArchive } from './archive';
import { rowCounter, type Sheet, type SheetsOfFile, textCell } from './sheet';
import {
  readNumberFormats,
  readRelations,
  readSharedStrings,
  readSheetList,
} from './workbookParts';
import { readWorksheet, type Workbook } from './worksheet';

function sheetsToRead<Entry extends { name: string; hidden: boolean }>(
  all: Entry[],
  wanted?: string,
) {
  if (wanted === undefined) return all.filter(({ hidden }) => !hidden);
  const named = all.filter(({ name }) => name.toLowerCase() === textCell(wanted)?.toLowerCase());
  if (named.length > 0) return named;
  const names = all.map(({ name }) => name);
  throw unreadable(
    `The workbook has no sheet ${quoted(wanted)}. Its sheets are ${names.map(quoted).join(', ')}.`,
    {},
    {
      option: 'sheet',
      prompt: 'Which sheet should be read?',
      choices: names.map((name) => ({ value: name, label: name })),
    },
  );
}

export function readWorkbook(path: string, sheetName?: string): Promise<SheetsOfFile> {
  return withArchive(path, async (readPart) => {
    const roots = await readRelations(readPart, '');
    const main = roots.find(({ type }) => type === 'officeDocument')?.part ?? 'xl/workbook.xml';
    const relations = await readRelations(readPart, main);
    const list = await readSheetList(readPart, main);
    if (list.sheets.length > IMPORT_LIMITS.sheets) {
      throw tooLarge(`The workbook has more than ${IMPORT_LIMITS.sheets} sheets.`);
    }
    const all = list.sheets.flatMap((sheet) => {
      const relation = relations.find(({ id, type }) => id === sheet.id && type === 'worksheet');
      return relation ? [{ ...sheet, part: relation.part }] : [];
    });
    if (all.length === 0) throw unreadable('This is not a spreadsheet. Send .xlsx or CSV.');
    const wanted = sheetsToRead(all, sheetName);

    const strings = relations.find(({ type }) => type === 'sharedStrings');
    const styles = relations.find(({ type }) => type === 'styles');
    const book: Workbook = {
      readPart,
      strings: strings ? await readSharedStrings(readPart, strings.part) : [],
      formats: styles ? await readNumberFormats(readPart, styles.part) : [],
      startsIn1904: list.startsIn1904,
      count: rowCounter(),
    };
    const sheets: Sheet[] = [];
    for (const { name, part } of wanted) sheets.push(await readWorksheet(book, name, part));
    return { sheets, names: all.map(({ name }) => name) };
  });
}
