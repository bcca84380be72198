import type { DecimalMark } from '@quoin/contract/imports';

import { markShown, parseNumber, roughNumberWith } from '../cells/numbers';
import type { Cell } from '../files/sheet';
import { type Column, columnsFor, type Grid } from '../layout/grid';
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

/** The one mark, if any, under which a row's quantity × rate is its amount. */
function markMultiplying(cells: Cell[]): DecimalMark | undefined {
  const [only, other] = (['.', ','] as const).filter((mark) => {
    const [quantity, rate, amount] = cells.map((cell) => roughNumberWith(mark, cell));
    return quantity && rate && amount && Math.abs((quantity * rate) / amount - 1) < 0.01;
  });
  return other ? undefined : only;
}

/** The one decimal mark of a file, from all its numbers. `numbers` are the columns to be read: quantity, rate and amount first. */
export function findDecimalMark(
  tables: { grid: Grid; numbers: (Column | undefined)[] }[],
): DecimalMark {
  const proof = { '.': 0, ',': 0 };
  let doubt: Error | undefined;
  for (const { grid, numbers: read } of tables) {
    const numbers = read.flatMap((column) => column?.addends ?? column);
    const columns = new Set([
      ...numbers,
      ...columnsFor(grid, 'quantity', 'rate', 'amount').filter(({ meanings }) => !meanings.ref),
    ]);
    for (const row of grid.body) {
      if (proof['.'] + proof[','] > ENOUGH_PROOF) break;
      for (const column of columns) {
        const cell = column && row.cells[column.index];
        if (typeof cell !== 'string') continue;
        const shown = markShown(cell);
        const figures = () => read.map((each) => each && row.cells[each.index]);
        const mark = shown === 'either' ? (markMultiplying(figures()) ?? shown) : shown;
        if (mark === '.' || mark === ',') proof[mark]++;
        else if (mark && numbers.includes(column)) {
          doubt ??= askMark(cell, {
            sheet: grid.sheet.name,
            row: row.number,
            column: column?.label,
          });
        }
      }
    }
  }
  if (doubt && proof['.'] === proof[',']) throw doubt;
  return proof[','] > proof['.'] ? ',' : '.';
}
