import { isUnder } from '../rows/refs';
import type { Entry } from './entries';
import { asItem, asOption, asRemark, asTax, itemDoubt } from './ownMoney';
import { asRepeat } from './repeats';
import { asTotalOfRowsAbove, asTotalOfRowsBelow } from './totals';
import { adding, LAST_RESORT, LIKELY, type Move, type Position, type Surroundings } from './way';

const OTHER_WAYS = [asRepeat, asTax, asItem, asOption, asRemark];

/** Every way in which a reading could take its next row. */
export function movesFor(at: Position, entry: Entry, around: Surroundings): Move[] {
  const { isStruck, worths } = entry.line;
  if (isStruck)
    return [{ role: 'struck', doubt: LIKELY, books: adding(at.books, 'apart', worths) }];
  // A row that is numbered over the next, or calls itself a total, and adds up, leaves nothing to weigh.
  const heads = asTotalOfRowsBelow(at, entry, around);
  const isParent = isUnder(around.entries[around.index + 1]?.line.ref ?? '', entry.line.ref);
  if (heads[0]?.doubt === LIKELY && isParent) return heads;
  const totals = asTotalOfRowsAbove(at, entry, around);
  if (totals[0]?.doubt === LIKELY && itemDoubt(entry) === LAST_RESORT) return totals;
  return [...totals, ...heads, ...OTHER_WAYS.flatMap((way) => way(at, entry, around))];
}
