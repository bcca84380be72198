import { Readable } from 'node:stream';

import Papa from 'papaparse';

import { tooLarge } from '../../http/errors';
import { headerScore } from '../layout/headings';
import { IMPORT_LIMITS } from '../limits';
import { NOT_A_SPREADSHEET, unreadable } from '../refusals';
import { rowCounter } from './rowCounter';
import type { Row, Sheet } from './sheet';
import { textCell } from './textCell';
import { encodingOf, textChunks } from './textFile';

const SEPARATORS = [',', ';', '\t', '|'];
/** Chunks are 64 kB, so a row that spans this many is a quotation mark left open. */
const MAX_CHUNKS_IN_ROW = 16;
/** Empty lines are not rows, but they too take time to read. */
const MAX_LINES = 4 * IMPORT_LIMITS.rows;
const BAD_QUOTES =
  'a quotation mark is not closed, or stands alone inside quoted text. Write " inside a cell as "".';

/** The separator that makes a header of some row. Counting alone is misled by decimal commas. */
function separatorOf(opening: string): string {
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(opening, { delimiter, preview: 60 });
    return Math.max(0, ...data.map((fields) => headerScore(fields.map(textCell))));
  });
  const best = Math.max(...scores);
  const guess = { delimitersToGuess: SEPARATORS, skipEmptyLines: 'greedy', preview: 60 } as const;
  return (
    (best > 1 && SEPARATORS[scores.indexOf(best)]) || Papa.parse(opening, guess).meta.delimiter
  );
}

/** Exports write ="0010" so that a spreadsheet keeps the zeros. */
function fieldCell(field: string) {
  return textCell(field.startsWith('="') && field.endsWith('"') ? field.slice(2, -1) : field);
}

export async function readCsv(path: string): Promise<Sheet> {
  const encoding = await encodingOf(path);
  if (!encoding) throw unreadable(NOT_A_SPREADSHEET);
  const source = Readable.from(textChunks(path, encoding));
  const rows: Row[] = [];
  const garbledRows: number[] = [];
  const count = rowCounter();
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
      const cells = fields.map(fieldCell);
      cells.length = cells.findLastIndex((cell) => cell !== undefined) + 1;
      if (cells.length === 0) continue;
      count(cells.length);
      rows.push({ number: lines, cells, fields: fields.length });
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
  const codePage = /^(ascii|utf)/i.test(encoding) ? undefined : encoding;
  return { name: null, rows, garbledRows, codePage };
}
