import { isTotalName, saysCarried } from '../cells/words';
import { highest } from '../layout/contents';
import { areAlike, isUnder } from '../rows/refs';
import { asTotal, type Book, EMPTY_BOOK, leeway, type Mark, recentMarks, runWorth } from './books';
import type { Entry } from './entries';
import type { OptionGroup } from './options';
import * as wording from '../cells/wording';

export type Role =
  'item' | 'text' | 'total' | 'summary' | 'sectionTotal' | 'tax' | 'option' | 'struck' | 'remark';

/** One way to take a row. */
export interface Move {
  role: Role;
  doubt: number;
  books: Book[];
  /** What an item counts as, where that is not what it shows. */
  amounts?: number[];
  /** For an item that stands for more of an earlier section: how many more. */
  copies?: number;
  /** For a total, or a summary's line, that does not add up. */
  isWrong?: boolean;
}

/** Where one reading of a file has got to. */
export interface Position {
  books: Book[];
  mark: Mark;
  lastRole?: Role;
  lastOption?: OptionGroup;
  /** The figures of the last total. */
  lastTotal?: number[];
  /** Each party's book at the file's final total. */
  closing?: Book[];
}

/** What is the same under every reading. */
export interface Surroundings {
  entries: Entry[];
  index: number;
  /** The figures of the rows so far that call themselves totals. */
  stated: number[][];
}

/**
 * How much doubt each way of taking a row adds to a reading. Words and shape give the small figures,
 * so they decide only where the totals do not: one total that fails outweighs several of them.
 */
const LIKELY = 0;
const A_LITTLE = 0.4;
const USUAL = 1;
const POSSIBLE = 3;
const UNLIKELY = 6;
export const WRONG = 12;
/** Taken only if it saves a later total from being wrong too. */
const LAST_RESORT = WRONG + A_LITTLE;

const MARKS_UNDER_A_TOTAL = 2000;
const MARKS_OTHERWISE = 40;
const SUBTOTALS_COMPARED = 500;
const ROWS_LOOKED_AHEAD = 2000;

type Way = (at: Position, entry: Entry, around: Surroundings) => Move[];

export function withItems(books: Book[], amounts: number[], rounding: number, rows = 1): Book[] {
  return books.map((book, party) => {
    const amount = amounts[party];
    if (!amount) return book;
    return {
      ...book,
      counted: book.counted + amount,
      rounding: book.rounding + rounding,
      uncovered: book.uncovered + rows,
      rows: book.rows + rows,
    };
  });
}

function adding(books: Book[], part: keyof Book, amounts: number[]): Book[] {
  return books.map((book, party) => ({ ...book, [part]: book[part] + (amounts[party] ?? 0) }));
}

const drifted = (books: Book[], party: number, gap: number) =>
  adding(
    books,
    'drift',
    books.map((_, each) => (each === party ? gap : 0)),
  );
const running = ({ counted, drift }: Book) => counted + drift;
const isUnnamed = ({ words, line }: Entry) => !words && !line.ref;
const isAddition = ({ words, line }: Entry) => !line.saysTotal && wording.saysAddition(words);
/** Round sums are often equal by chance, and figures of many digits are not. */
const isDistinctive = (figure: number) => String(figure).replace(/\D|0+$/g, '').length > 5;
const toCents = (amount: number) => Math.round(amount * 100) / 100;

function itemDoubt(entry: Entry): number {
  const { line, words, isInTurn, inSummary, refersBack } = entry;
  if (isUnnamed(entry)) return line.form === 'work' ? USUAL : LAST_RESORT;
  const isTax = wording.namesTax(words) && wording.isOnlyTax(words);
  if (!line.saysTotal) return isTax || (inSummary && refersBack) ? UNLIKELY : USUAL;
  // "B, Total demolition of the shed" takes its turn among the items.
  const isNamedSo = !isTotalName(words) && !saysCarried(words) && !wording.saysWhole(words);
  return isInTurn && isNamedSo && !inSummary && !refersBack ? USUAL : LAST_RESORT;
}

const asItem: Way = ({ books, lastOption, lastRole, lastTotal }, entry) => {
  const { line, words, option } = entry;
  const { worths, percents } = line;
  if (entry.isFinal && books.some(({ rows }) => rows > 0)) return [];
  const startsOption = option?.isMarked && (option !== lastOption || lastRole === 'option');
  let doubt = itemDoubt(entry) + (startsOption ? POSSIBLE : 0);
  let ways = [worths];
  if (percents) {
    const of = (bases: number[]) =>
      worths.map((worth, party) => worth || toCents((percents[party] ?? 0) * (bases[party] ?? 0)));
    ways = [books.map(running), ...(lastTotal ? [lastTotal] : [])].map(of);
    if (!worths.some(Boolean) && !(isAddition(entry) && entry.isAfterWork && !line.ref))
      doubt += POSSIBLE;
  }
  const item = (amounts: number[], more = 0): Move => ({
    role: 'item',
    doubt: doubt + more,
    books: withItems(books, amounts, line.rounding),
    amounts: amounts === worths ? undefined : amounts,
  });
  if (!line.isOneSum || !wording.saysDeduction(words)) return ways.map((amounts) => item(amounts));
  // A discount is often printed without its minus.
  const isPlainly = !line.ref || /^(less|deduct|discount)|discount[\d %]*$/.test(words);
  return ways.flatMap((amounts) =>
    amounts.some((amount) => amount > 0)
      ? [
          item(amounts, A_LITTLE),
          item(
            amounts.map((each) => -Math.abs(each)),
            isPlainly ? 0 : USUAL,
          ),
        ]
      : item(amounts),
  );
};

const asOption: Way = ({ books, lastOption, lastRole }, { line, option }) => {
  if (!option || line.saysTotal) return [];
  const goesOn = option === lastOption;
  const opening = option.isMarked ? USUAL : POSSIBLE;
  const doubt =
    goesOn && lastRole !== 'sectionTotal' ? (lastRole === 'item' ? UNLIKELY : USUAL) : opening;
  return [{ role: 'option', doubt, books: adding(books, 'apart', line.worths) }];
};

const asTax: Way = ({ books, lastRole, lastTotal }, { line, words }) => {
  if (!line.isOneSum || !wording.namesTax(words)) return [];
  const { worths, share } = line;
  const amounts = books.map(
    (book, party) => worths[party] || (line.percents?.[party] ?? 0) * running(book),
  );
  const isShare = books.some((book, party) =>
    [running(book), running(book) + book.tax, lastTotal?.[party] ?? 0].some(
      (base) => share && base && Math.abs(share * base - (amounts[party] ?? 0)) < 1,
    ),
  );
  const isSure = isShare || wording.isOnlyTax(words);
  const isTooLarge = books.some((book, party) => (amounts[party] ?? 0) > running(book) / 2);
  if (line.saysTotal && (!isSure || isTooLarge)) return [];
  const isLikely = wording.namesSalesTax(words) && (!line.ref || lastRole === 'total');
  const doubt = isSure || isLikely ? LIKELY : POSSIBLE;
  return [{ role: 'tax', doubt, books: adding(books, 'tax', amounts) }];
};

const asTotalOfRowsAbove: Way = ({ books, mark, lastRole }, entry, { entries, index }) => {
  const { line, words, isFinal } = entry;
  const claims = line.saysTotal || (isUnnamed(entry) && line.form === 'sum');
  if ((line.hasUnit && !claims) || !line.worths.some(Boolean)) return [];
  const marks = recentMarks(mark, isFinal ? 0 : claims ? MARKS_UNDER_A_TOTAL : MARKS_OTHERWISE);
  const hidesTax = wording.saysWithTax(words) && books.every(({ tax }) => tax === 0);
  const figures = line.worths.map((worth) => (hidesTax ? worth / (1 + (line.share ?? 0)) : worth));
  const may = {
    options: entry.mayHoldOptions,
    repeats: false,
    omitsTax: !wording.saysWithTax(words),
  };
  const total = asTotal(books, marks, figures, may);

  const moves: Move[] = [];
  if (total && (claims || total.wrong < 0.5)) {
    const isStriking = (total.rows > 1 && lastRole !== 'total') || line.worths.some(isDistinctive);
    const closesWork =
      !line.ref && isStriking && !(entry.inSummary && entry.refersBack) && !isAddition(entry);
    const doubt =
      claims || (entry.refersBack && !entry.inSummary && !line.ref) || closesWork
        ? LIKELY
        : POSSIBLE;
    const isWrong = total.wrong > 0;
    moves.push({ role: 'total', doubt: doubt + WRONG * total.wrong, books: total.books, isWrong });
  }
  // A subtotal within a summary may be of any sections. That proves little, so a later total must follow.
  if (claims && total?.wrong !== 0 && !isFinal && index < entries.length - 1) {
    const ofRepeats = asTotal(books, recentMarks(mark, MARKS_OTHERWISE), figures, {
      ...may,
      repeats: true,
    });
    if (ofRepeats?.wrong === 0) moves.push({ role: 'total', doubt: UNLIKELY, books });
  }
  // Nothing can be checked of a total with tax that no row shows, or with some of the options.
  const isCovered = books.every(({ uncovered }) => uncovered === 0);
  const hasOptions = wording.mentionsOption(words) && books.some(({ apart }) => apart !== 0);
  if (line.saysTotal && isCovered && (hidesTax || hasOptions)) {
    moves.push({ role: 'total', doubt: A_LITTLE, books });
  }
  return moves;
};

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
      highest([...subtotals, ...runs].filter(Boolean), (sum) => -Math.abs(sum - figure)) ?? 0,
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
  if (inSummary) return hasSectionsLeft ? A_LITTLE : POSSIBLE;
  if (!isAfterWork || isAddition(entry)) return UNLIKELY;
  if (line.hasUnit) return POSSIBLE;
  if (lastRole === 'summary' || (!line.ref && isDistinctive(worth))) return LIKELY;
  // With no title and no names, it takes two such lines in a row to make a summary.
  return lastRole === 'item' ? POSSIBLE : USUAL + A_LITTLE;
}

/** A summary's line: an earlier section again, or several times over. */
const asRepeat: Way = (at, entry, around) => {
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
    const isLikely = refersBack || ((inSummary || !line.hasUnit) && !isAddition(entry));
    return [
      { role: 'item', doubt: isLikely ? A_LITTLE : POSSIBLE, books, amounts, copies: times - 1 },
    ];
  });

  const once = entry.isFinal ? undefined : sections.equalTo(worth);
  if (once !== undefined) {
    const role = line.saysTotal && !inSummary ? 'total' : 'summary';
    moves.push({ role, doubt, books: listed(line.worths, worth - once) });
  } else if (inSummary && refersBack && !line.saysTotal) {
    const books = drifted(at.books, party, worth - sections.nearestTo(worth));
    moves.push({ role: 'summary', doubt: UNLIKELY - A_LITTLE, books, isWrong: true });
  }
  return moves;
};

/** The run of rows under a heading that comes nearest to its figure, and the gap beyond rounding. */
function rowsHeaded(party: number, worth: number, { entries, index }: Surroundings) {
  // Sums among the rows may be lump sums, or the totals of lesser headings.
  let [leaves, measured, rounding] = [0, 0, 0];
  const ref = entries[index]?.line.ref ?? '';
  let nearest = { count: 0, gap: worth };
  for (let count = 1; count < ROWS_LOOKED_AHEAD; count++) {
    const [under, next] = [entries[index + count]?.line, entries[index + count + 1]];
    if (!under || under.saysTotal || measured > 2 * worth || (count > 50 && measured === 0)) break;
    const own = under.worths[party] ?? 0;
    if (under.form === 'work') measured += own;
    if (under.form === 'work' || !isUnder(next?.line.ref ?? '', under.ref)) leaves += own;
    rounding += under.rounding;
    const leavesHeading = isUnder(under.ref, ref) && !isUnder(next?.line.ref ?? '', ref);
    if (next?.line.form === 'work' && !next.startsRun && !leavesHeading) continue;
    for (const gap of [worth - leaves, worth - measured]) {
      if (Math.abs(gap) <= leeway(worth, rounding)) return { count, gap: 0 };
      if (Math.abs(gap) < Math.abs(nearest.gap)) nearest = { count, gap };
    }
  }
  return nearest;
}

const asTotalOfRowsBelow: Way = ({ books }, entry, around) => {
  const { line } = entry;
  const next = around.entries[around.index + 1]?.line;
  const party = line.worths.findIndex(Boolean);
  if (!next || line.form !== 'sum' || party < 0) return [];
  const { count, gap } = rowsHeaded(party, line.worths[party] ?? 0, around);
  const isTitle = !line.description && line.label !== '' && !line.saysTotal && next.form === 'work';
  const looksSo = isTitle || isUnder(next.ref, line.ref);
  if (gap !== 0) {
    return looksSo
      ? [
          {
            role: 'sectionTotal',
            doubt: A_LITTLE,
            books: drifted(books, party, gap),
            isWrong: true,
          },
        ]
      : [];
  }
  const standsOut = !areAlike(line.ref, next.ref) && (next.form === 'work' || next.ref !== '');
  const isLikely = looksSo || (standsOut && (count > 1 || (!!next.ref && !isAddition(entry))));
  const doubt = (isLikely ? LIKELY : POSSIBLE) + (line.saysTotal ? USUAL : 0);
  return [{ role: 'sectionTotal', doubt, books }];
};

const asRemark: Way = ({ books, closing, lastTotal }, entry, { entries, index }) => {
  const { line, words, isAfterWork } = entry;
  const isOfTotal = !!lastTotal && isAfterWork && !line.ref && wording.saysRemark(words);
  const isStray = isUnnamed(entry) && (!!closing || line.isFarOff);
  if ((isOfTotal && !isAddition(entry)) || isStray || /^say\b/.test(words)) {
    return [{ role: 'remark', doubt: A_LITTLE, books }];
  }
  // "Number of buildings, 3" stands between the total for one and the total for all.
  const product = (line.worths[0] ?? 0) * (lastTotal?.[0] ?? 0);
  const isFactor = product > 0 && Math.abs(product - (entries[index + 1]?.line.worths[0] ?? 0)) < 1;
  if (isFactor) return [{ role: 'remark', doubt: LIKELY, books }];
  return line.worths.some(Boolean) ? [] : [{ role: 'remark', doubt: POSSIBLE, books }];
};

const OTHER_WAYS = [asRepeat, asTax, asItem, asOption, asRemark];

/** Every way in which a reading could take its next row. */
export function movesFor(at: Position, entry: Entry, around: Surroundings): Move[] {
  const { isStruck, worths } = entry.line;
  if (isStruck)
    return [{ role: 'struck', doubt: LIKELY, books: adding(at.books, 'apart', worths) }];
  const totals = asTotalOfRowsAbove(at, entry, around);
  // A row that calls itself a total, or is numbered over the next, and adds up, leaves nothing to weigh.
  if (totals[0]?.doubt === LIKELY && itemDoubt(entry) === LAST_RESORT) return totals;
  const heads = asTotalOfRowsBelow(at, entry, around);
  const isParent = isUnder(around.entries[around.index + 1]?.line.ref ?? '', entry.line.ref);
  if (heads[0]?.doubt === LIKELY && isParent) return heads;
  return [...totals, ...heads, ...OTHER_WAYS.flatMap((way) => way(at, entry, around))];
}
