import type { DecimalMark } from '@quoin/contract/imports';

import { markShown, parseNumber } from '../cells/numbers';
import { type Column, columnsFor, type Grid } from '../layout/grid';
import { eachPaced } from '../pacing';
import { quoted, type Spot, unreadable } from '../refusals';

/** After this many, more proof changes nothing: a number that disagrees is refused when read. */
const ENOUGH_PROOF = 500;

function askMark(text: string, spot: Spot) {
  const [point, comma] = [parseNumber(text, '.'), parseNumber(text, ',')];
  return unreadable(
    `${quoted(text)} could be ${point} or ${comma}, and no other number settles it. Choose the decimal mark, "." or ",".`,
    spot,
    {
      option: 'decimal',
      prompt: 'Which is the decimal mark?',
      choices: [
        { value: '.', label: `A point: ${text} is ${point}` },
        { value: ',', label: `A comma: ${text} is ${comma}` },
      ],
    },
  );
}

/** The one decimal mark of a file, from all its numbers. `numbers` are the columns to be read. */
export async function findDecimalMark(
  tables: { grid: Grid; numbers: (Column | undefined)[] }[],
): Promise<DecimalMark> {
  const proof = { '.': 0, ',': 0 };
  let doubt: Error | undefined;
  for (const { grid, numbers } of tables) {
    const columns = new Set([
      ...numbers,
      ...columnsFor(grid, 'quantity', 'rate', 'amount').filter(({ meanings }) => !meanings.ref),
    ]);
    await eachPaced(grid.body, (row) => {
      if (proof['.'] + proof[','] > ENOUGH_PROOF) return;
      for (const column of columns) {
        const cell = column && row.cells[column.index];
        if (typeof cell !== 'string') continue;
        const mark = markShown(cell);
        if (mark === '.' || mark === ',') proof[mark]++;
        else if (mark && numbers.includes(column)) {
          doubt ??= askMark(cell, {
            sheet: grid.sheet.name,
            row: row.number,
            column: column?.label,
          });
        }
      }
    });
  }
  if (doubt && proof['.'] === proof[',']) throw doubt;
  return proof[','] > proof['.'] ? ',' : '.';
}
