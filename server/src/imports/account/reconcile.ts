import { saysSummary } from '../cells/words';
import type { StatedTotal } from '../difference';
import { hasMoney, type Line } from '../rows/line';
import { type Book, EMPTY_BOOK, leeway } from './books';
import { handicaps, isStrained } from './chance';
import { entriesOf, type Entry } from './entries';
import { movesFor } from './moves';
import { type Move, type Position, type Surroundings, withItems, WRONG } from './way';
import { saysAddition, sectionName, wordsOf } from '../cells/wording';

const READINGS_KEPT = 40;
const MOST_DOUBT_BEHIND = 1.5 * WRONG;
const LONGEST_OPENING_SUMMARY = 80;

/** How a row was taken. Plain measured work has none. */
export type Verdict = Pick<Move, 'role' | 'amounts' | 'copies' | 'isWrong'> & {
  entry: Entry;
  /** For a total: it adds up, but starts after some rows that no total has covered. */
  startsLate: boolean;
};

export interface Account {
  verdicts: Map<Line, Verdict>;
  /** The lines of a summary that hold no money. */
  summaryText: Set<Line>;
  /** One for each party. */
  stated: (StatedTotal | null)[];
  doubt: number;
}

interface Trail {
  verdict: Verdict;
  before?: Trail;
}

interface Reading extends Position {
  doubt: number;
  /** The rows that it counts, or leaves out, for their amounts alone. */
  strained: Entry[];
  trail?: Trail;
  uncoveredAtTotal?: number;
}

function marked(reading: Reading): Reading {
  const { books, mark } = reading;
  return mark.books === books ? reading : { ...reading, mark: { books, before: mark } };
}

function after(reading: Reading, entry: Entry, { doubt, books, ...verdict }: Move): Reading {
  const { role } = verdict;
  const uncovered = books[0]?.uncovered ?? 0;
  const startsLate = role === 'total' && uncovered > (reading.uncoveredAtTotal ?? 0);
  const next: Reading = {
    books,
    mark: reading.mark,
    doubt: reading.doubt + doubt,
    strained: reading.strained,
    trail: { verdict: { ...verdict, entry, startsLate }, before: reading.trail },
    lastRole: role,
    uncoveredAtTotal: role === 'total' ? uncovered : reading.uncoveredAtTotal,
    lastOption: entry.option,
    lastTotal: role === 'total' ? entry.line.worths : reading.lastTotal,
    totalWords:
      role === 'total' && !entry.line.saysTotal && entry.words ? entry.words : reading.totalWords,
    hasSectionTotals: reading.hasSectionTotals || role === 'sectionTotal',
    closing: entry.isFinal && (role === 'total' || verdict.copies) ? books : reading.closing,
  };
  return role === 'total' || role === 'sectionTotal' ? marked(next) : next;
}

/** Each reading, taken on by one row in every way that it could be. */
function branches(readings: Reading[], entry: Entry, around: Surroundings): Reading[] {
  const forks = readings.map((reading) => ({ reading, moves: movesFor(reading, entry, around) }));
  const behind = handicaps(forks);
  return forks.flatMap(({ reading, moves }, at) =>
    moves.map((move) => {
      const next = after(reading, entry, move);
      next.doubt += behind[at] ?? 0;
      if (isStrained(move, moves)) next.strained = [...reading.strained, entry];
      return next;
    }),
  );
}

/** The least doubtful readings. Of those that have come to the same figures, one is enough. */
function likeliest(readings: Reading[]): Reading[] {
  const seen = new Set<string>();
  const least = Math.min(...readings.map(({ doubt }) => doubt));
  return readings
    .filter(({ doubt }) => doubt <= least + MOST_DOUBT_BEHIND)
    .sort((a, b) => a.doubt - b.doubt)
    .filter(({ books, lastRole }) => {
      const figures = books.map(({ counted, drift, tax }) => [counted, drift, tax].map(Math.round));
      const key = `${lastRole} ${figures.join()}`;
      return !seen.has(key) && seen.add(key);
    })
    .slice(0, READINGS_KEPT);
}

/** With no final total, the lesser ones state one between them if they cover every row. */
function statedTotal(book: Book, closing: Book | undefined): StatedTotal | null {
  const { counted, drift, rounding, uncovered, rows } = closing ?? book;
  const amount = Number((counted + drift).toPrecision(15));
  const isStated = (rows > 0 && uncovered === 0) || Math.abs(drift) > leeway(0, rounding);
  return isStated ? { amount, leeway: leeway(amount, rounding) } : null;
}

/** A last sum that doubles the file may be its total, in words that we do not know. The user must say. */
function doubtedTotal(
  { counted, rows, rounding }: Book,
  party: number,
  last?: Verdict,
): StatedTotal | null {
  if (last?.role !== 'item' || rows < 3) return null;
  const { line, words, isAfterWork } = last.entry;
  const amount = line.worths[party] ?? 0;
  const couldBe =
    isAfterWork &&
    !!line.table.fields.quantity &&
    !line.ref &&
    !last.amounts &&
    !saysAddition(words);
  return couldBe && Math.abs(counted / amount - 2) < 0.05
    ? { amount, leeway: leeway(amount, rounding) }
    : null;
}

/** Follows the likeliest readings side by side, row by row, since a later total may decide. */
function search(lines: Line[], parties: number): Account {
  const { entries, summaryText } = entriesOf(lines);
  const books = Array.from({ length: parties }, () => EMPTY_BOOK);
  const start: Reading = { books, mark: { books }, doubt: 0, strained: [] };
  const around: Surroundings = { entries, index: 0, stated: [] };
  let readings = [start];

  // Every reading takes a run of plain work alike, so it is added up once.
  let plain: Line[] = [];
  function addPlainWork() {
    if (plain.length === 0) return;
    const sum = (of: (line: Line) => number) => plain.reduce((all, line) => all + of(line), 0);
    const amounts = books.map((_, party) => sum(({ worths }) => worths[party] ?? 0));
    const rounding = sum((line) => line.rounding);
    readings = readings.map((reading) => ({
      ...reading,
      books: withItems(reading.books, amounts, rounding, plain.length),
      lastRole: 'item',
    }));
    plain = [];
  }

  entries.forEach((entry, index) => {
    const isPlain = entry.isPlain && !entry.line.isStruck;
    if (entry.startsRun || !isPlain) addPlainWork();
    if (entry.startsRun) readings = readings.map(marked);
    if (isPlain) return void plain.push(entry.line);
    around.index = index;
    readings = likeliest(branches(readings, entry, around));
    if (entry.line.saysTotal) around.stated.push(entry.line.worths);
  });
  addPlainWork();

  // A file that ends with a total most likely has every row under one.
  const endsWithTotal = entries.at(-1)?.line.saysTotal;
  const [best = start] = likeliest(
    readings.map((reading) =>
      endsWithTotal && reading.books.every(({ uncovered, rows }) => uncovered > 0 || rows === 0)
        ? { ...reading, doubt: reading.doubt + WRONG - 1 }
        : reading,
    ),
  );
  const verdicts = new Map<Line, Verdict>();
  for (let { trail } = best; trail; trail = trail.before) {
    verdicts.set(trail.verdict.entry.line, trail.verdict);
  }
  const stated = best.books.map(
    (book, party) =>
      statedTotal(book, best.closing?.[party]) ?? doubtedTotal(book, party, best.trail?.verdict),
  );
  return { verdicts, summaryText, stated, doubt: best.doubt };
}

/** How many of the first lines could be a summary, or a total, of what follows them. */
function openingSummary(lines: Line[]): number {
  const opening = lines.slice(0, LONGEST_OPENING_SUMMARY);
  const first = opening.findIndex(hasMoney);
  if (opening[first]?.saysTotal && !/brought|b\/f/i.test(opening[first].label)) return first + 1;
  const isTitled = opening.slice(0, Math.max(first, 0)).some(({ label }) => saysSummary(label));
  const names = new Set<string>();
  for (const [index, line] of opening.entries()) {
    const name = sectionName(wordsOf(line.label));
    const isPast = isTitled && index > first && (line.form === 'text' || line.isMeasured);
    if (isPast || (line.form === 'text' && name && names.has(name))) return index;
    if (line.hasUnit && !isTitled) break;
    if (hasMoney(line)) names.add(name);
  }
  return 0;
}

/**
 * Decides which rows hold money of their own, by finding the reading under which the file's
 * totals add up. Each line has a worth for each of the parties.
 */
export function reconcile(lines: Line[], parties: number): Account {
  const asWritten = search(lines, parties);
  const length = openingSummary(lines);
  if (length === 0) return asWritten;
  const summaryLast = search([...lines.slice(length), ...lines.slice(0, length)], parties);
  return summaryLast.doubt <= asWritten.doubt ? summaryLast : asWritten;
}
