import { highest } from '../layout/contents';
import { type Book, EMPTY_BOOK, leeway } from './books';
import type { Entry } from './entries';
import { couldBeChance, type Move } from './way';

// A slip in a total is mostly a round sum, and so are many rows. That some row would close such a
// gap, if it were taken against its words, shows nothing. The gap stays, and the user is asked.

/** A reading so far, with the ways in which it could take the next row. */
interface Fork {
  reading: { books: Book[]; doubt: number; strained: Entry[] };
  moves: Move[];
}

const likeliestOf = (moves: Move[]) => highest(moves, ({ doubt }) => -doubt);

/** Whether a move counts other money than the row's words and shape suggest. */
export function isStrained(move: Move, moves: Move[]): boolean {
  const plain = likeliestOf(moves) ?? move;
  return (
    move.doubt > plain.doubt &&
    !plain.isWrong &&
    !move.hasCause &&
    move.books.some(({ counted }, party) => counted !== plain.books[party]?.counted)
  );
}

/** Whether the row is a total that misses by a round sum, by itself or with earlier mistakes. */
function findsSlip({ reading, moves }: Fork): boolean {
  const move = likeliestOf(moves);
  if (!move?.isWrong) return false;
  const missesSince = (before: Book[]) =>
    move.books.map(({ drift, rounding }, party) => {
      const gap = drift - (before[party] ?? EMPTY_BOOK).drift;
      return (
        [0, Math.round(gap)].find((sum) => Math.abs(gap - sum) <= leeway(gap, rounding)) ?? gap
      );
    });
  return [reading.books, []].map(missesSince).some(couldBeChance);
}

/** For each fork, the doubt that keeps it from passing a plainer reading by a chance fit. */
export function handicaps(forks: Fork[]): number[] {
  const slips = forks.filter(findsSlip);
  const cost = ({ moves }: Fork) => likeliestOf(moves)?.doubt ?? 0;
  return forks.map((fork) => {
    const { doubt, strained } = fork.reading;
    const plainer = slips.find(
      ({ reading }) =>
        reading.doubt < doubt && strained.some((row) => !reading.strained.includes(row)),
    );
    return plainer ? Math.max(0, cost(plainer) - cost(fork)) : 0;
  });
}
