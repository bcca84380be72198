import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';

import Papa from 'papaparse';

import { tooLarge } from '../../http/errors';
import { IMPORT_LIMITS } from '../limits';
import { unreadable } from '../refusals';
import { rowLimiter } from './rowLimiter';
import type { Row, SheetsOfFile } from './sheet';
import { textCell } from './textCell';
import { encodingOf, isUnicode, textChunks } from './textFile';

const SEPARATORS = [',', ';', '\t', '|'];
/** Chunks are 64 kB, so a row that spans this many is a quotation mark left open. */
const MAX_CHUNKS_IN_ROW = 16;
/** Empty lines are not rows, but they too take time to read. */
const MAX_LINES = 4 * IMPORT_LIMITS.rows;
const BAD_QUOTES =
  'a quotation mark is not closed, or stands alone inside quoted text. Write " inside a cell as "".';

/** The parser judges by ten lines, so it is spared the titles, which are not split into cells. */
function separatorOf(opening: string): string {
  const table = opening.split('\n', 200).filter((line) => line.split(/[,;\t|](?! )/).length > 2);
  const guess = { delimitersToGuess: SEPARATORS, skipEmptyLines: 'greedy', preview: 1 } as const;
  return Papa.parse(table.join('\n') || opening, guess).meta.delimiter;
}

/** Exports write ="0010" so that a spreadsheet keeps the zeros. */
function fieldCell(field: string) {
  return textCell(field.startsWith('="') && field.endsWith('"') ? field.slice(2, -1) : field);
}

export async function readCsv(path: string, givenEncoding?: string): Promise<SheetsOfFile> {
  const bytes = await readFile(path);
  const encoding = encodingOf(bytes, givenEncoding);
  const source = Readable.from(textChunks(bytes, encoding));
  const rows: Row[] = [];
  const garbledRows: number[] = [];
  const makeRow = rowLimiter();
  let lines = 0;
  let chunksInRow = 0;

  function take({ data, errors }: Papa.ParseResult<string[]>) {
    // A fault past the last whole row may be only where the chunk was cut.
    const fault = errors.find(({ type, row = 0 }) => type === 'Quotes' && row < data.length);
    chunksInRow = data.length > 0 ? 0 : chunksInRow + 1;
    if (fault || chunksInRow > MAX_CHUNKS_IN_ROW) {
      throw unreadable(BAD_QUOTES, { row: lines + (fault?.row ?? 0) + 1 });
    }
    for (const fields of data) {
      if (++lines > MAX_LINES) throw tooLarge('The file has too many empty lines. Remove them.');
      const row = makeRow(lines, fields.map(fieldCell));
      if (!row) continue;
      row.fields = fields.length;
      rows.push(row);
      if (fields.some((field) => field.includes('\ufffd'))) garbledRows.push(lines);
    }
  }

  try {
    await new Promise((complete, error) => {
      Papa.parse<string[]>(source, {
        delimiter: separatorOf,
        newline: '\n',
        chunk: take,
        complete,
        error,
      });
    });
  } finally {
    source.destroy();
  }
  const codePage = isUnicode(encoding) ? undefined : encoding;
  const note =
    codePage &&
    `The text was read as ${codePage}. If a letter or sign looks wrong, choose another encoding`;
  return { sheets: [{ name: null, rows, garbledRows }], names: [], codePage, note };
}
