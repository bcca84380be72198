import * as wording from '../cells/wording';
import { highest } from '../layout/contents';
import { EMPTY_BOOK, leeway, recentMarks, runWorth } from './books';
import type { Entry } from './entries';
import {
  A_LITTLE,
  adding,
  couldBeChance,
  drifted,
  isAddition,
  isDistinctive,
  isUnnamed,
  LIKELY,
  MARKS_OTHERWISE,
  type Move,
  type Position,
  POSSIBLE,
  running,
  type Surroundings,
  UNLIKELY,
  USUAL,
  type Way,
  withItems,
} from './way';

const SUBTOTALS_COMPARED = 500;

/** Finds an earlier section by its figure, for one party. */
function sectionFinder(
  { books, mark }: Position,
  party: number,
  { stated }: Surroundings,
  marksCompared: number,
) {
  const marks = [books, ...recentMarks(mark, marksCompared)].map(
    (each) => each[party] ?? EMPTY_BOOK,
  );
  const subtotals = stated.slice(-SUBTOTALS_COMPARED).map((figures) => figures[party] ?? 0);
  const runs = marks.slice(1).map((from, at) => (marks[at]?.counted ?? 0) - from.counted);
  return {
    equalTo: (figure: number) =>
      subtotals.findLast((sum) => Math.abs(sum - figure) <= leeway(figure, 0)) ??
      runWorth(marks, figure),
    nearestTo: (figure: number) =>
      highest(
        [...subtotals, ...runs, marks[0]?.counted ?? 0].filter(Boolean),
        (sum) => -Math.abs(sum - figure),
      ) ?? 0,
  };
}

function repeatDoubt({ books, mark, lastRole }: Position, entry: Entry, party: number): number {
  const { line, inSummary, isAfterWork } = entry;
  if (entry.refersBack || line.saysTotal || isUnnamed(entry)) return LIKELY;
  const [worth = 0, book = EMPTY_BOOK, start = EMPTY_BOOK] = [
    line.worths[party],
    books[party],
    mark.books[party],
  ];
  const hasSectionsLeft = book.repeated - start.repeated + worth < running(start) + 1;
  // A summary lists its sections first. What follows its subtotal, or a sum of its own, is added too.
  const isPastSections = inSummary && !entry.startsRun && lastRole !== 'summary';
  const isChance =
    couldBeChance(line.worths) && (!hasSectionsLeft || isPastSections || isAddition(entry));
  if (inSummary) return hasSectionsLeft && !isChance ? A_LITTLE : POSSIBLE;
  if (!isAfterWork || isAddition(entry)) return UNLIKELY;
  if (line.hasUnit || isChance) return POSSIBLE;
  if (lastRole === 'summary' || (!line.ref && isDistinctive(worth))) return LIKELY;
  // With no title and no names, it takes two such lines in a row to make a summary.
  return lastRole === 'item' ? POSSIBLE : USUAL + A_LITTLE;
}

/** A summary's line: an earlier section again, or several times over. */
export const asRepeat: Way = (at, entry, around) => {
  const { line, inSummary, refersBack } = entry;
  const party = line.worths.findIndex(Boolean);
  const worth = line.worths[party];
  if (!worth) return [];
  const doubt = repeatDoubt(at, entry, party);
  const sections = sectionFinder(
    at,
    party,
    around,
    doubt < USUAL ? SUBTOTALS_COMPARED : MARKS_OTHERWISE,
  );
  const listed = (each: number[], gap: number) =>
    adding(
      adding(at.books, 'repeated', each),
      'rounding',
      each.map(() => Math.abs(gap)),
    );

  const saysTimes = (line.form === 'work' && !line.hasUnit) || wording.saysTimes(line.label);
  const moves = entry.factors.flatMap((times): Move[] => {
    const once = sections.equalTo(worth / times);
    // "Total for 3 houses" can only be of the total just before it.
    const isOfLast = Math.abs(worth / times - (at.lastTotal?.[party] ?? 0)) < 1;
    if (
      once === undefined ||
      (line.saysTotal && !inSummary && !isOfLast) ||
      (entry.isFinal && !isOfLast)
    )
      return [];
    const each = line.worths.map((all) => all / times);
    const amounts = each.map((one) => one * (times - 1));
    const books = withItems(listed(each, worth - once * times), amounts, 0, line.saysTotal ? 0 : 1);
    const isLikely =
      (saysTimes && (inSummary || at.lastRole === 'summary')) ||
      refersBack ||
      ((inSummary || !line.hasUnit) && !isAddition(entry));
    return [
      { role: 'item', doubt: isLikely ? A_LITTLE : POSSIBLE, books, amounts, copies: times - 1 },
    ];
  });

  const once = entry.isFinal ? undefined : sections.equalTo(worth);
  if (once !== undefined) {
    const role = line.saysTotal && !inSummary ? 'total' : 'summary';
    const passesOverFactor = saysTimes && moves.length > 0;
    moves.push({
      role,
      doubt: doubt + (passesOverFactor ? USUAL : 0),
      books: listed(line.worths, worth - once),
    });
  } else if (inSummary && refersBack && !line.saysTotal) {
    const books = drifted(at.books, party, worth - sections.nearestTo(worth));
    moves.push({ role: 'summary', doubt: UNLIKELY - A_LITTLE, books, isWrong: true });
  }
  return moves;
};
