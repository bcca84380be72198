/** One party's money so far, under one reading of a file. */
export interface Book {
  counted: number;
  /** What the file's totals say, less what is counted under them. */
  drift: number;
  tax: number;
  /** Options, and rows that are struck out. */
  apart: number;
  /** What summaries have listed a second time. */
  repeated: number;
  /** How far rounding alone could have moved a total. */
  rounding: number;
  /** How many counted rows no total covers yet. */
  uncovered: number;
  rows: number;
}

export const EMPTY_BOOK: Book = {
  counted: 0,
  drift: 0,
  tax: 0,
  apart: 0,
  repeated: 0,
  rounding: 0,
  uncovered: 0,
  rows: 0,
};

/** Every party's book at a place from which a total could count. Readings share their earlier marks. */
export interface Mark {
  books: Book[];
  before?: Mark;
}

const A_CENT = 0.0101;

/** How far a printed figure can be from the sum that it stands for. */
export function leeway(figure: number, rounding: number): number {
  return A_CENT + rounding + (Number.isInteger(figure) ? 0.5 : 0);
}

/** The latest marks, newest first, and then the start of the file. */
export function* recentMarks(last: Mark, most: number): Generator<Book[]> {
  for (let mark = last, count = 0; mark.before && count < most; mark = mark.before, count++) {
    yield mark.books;
  }
  yield last.books.map(() => EMPTY_BOOK);
}

/** What a total may hold besides the rows counted under it, and whether it may leave out their tax. */
export interface Latitude {
  options: boolean;
  repeats: boolean;
  omitsTax: boolean;
}

/** One party's book after a total of the rows since `from`, and by how much the total misses. */
function settle(book: Book, from: Book, figure: number, may: Latitude) {
  const since = (part: keyof Book) => book[part] - from[part];
  const [counted, drift, tax, apart] = [
    since('counted'),
    since('drift'),
    since('tax'),
    since('apart'),
  ];
  const allowed = leeway(figure, since('rounding'));
  const after = (net: number, rounded: number): Book => ({
    ...book,
    drift: from.drift + net - counted,
    rounding: Math.max(book.rounding, from.rounding + rounded),
    uncovered: Math.min(book.uncovered, from.uncovered),
  });

  const taxes = may.omitsTax ? [0, tax] : [tax];
  const holdsOptions = apart !== 0 && (may.options || since('rows') === 0);
  const extras = holdsOptions ? [...taxes, ...taxes.map((each) => each + apart)] : taxes;
  for (const extra of extras) {
    // A total may carry an earlier total's mistake forward, or not.
    const net = figure - extra;
    const gap = Math.min(Math.abs(net - counted), Math.abs(net - counted - drift));
    if (gap <= allowed) return { miss: 0, book: () => after(net, gap) };
  }
  if (may.repeats && Math.abs(figure - counted - since('repeated')) <= allowed) {
    return { miss: 0, book: () => book };
  }
  const miss = since('rows') > 0 ? Math.abs(figure - tax - counted - drift) : Infinity;
  return { miss, book: () => after(figure - tax, 0) };
}

export interface Total {
  books: Book[];
  /** The share of the parties for whom it does not add up. */
  wrong: number;
  /** How many counted rows it covers. */
  rows: number;
}

/** The run of rows that these figures best fit as totals, of those that start at one of the marks. */
export function asTotal(
  books: Book[],
  marks: Iterable<Book[]>,
  figures: number[],
  may: Latitude,
): Total | undefined {
  const settleAll = (mark: Book[]) =>
    books.map((book, party) => {
      const figure = figures[party];
      return figure ? settle(book, mark[party] ?? EMPTY_BOOK, figure, may) : undefined;
    });
  let best: { mark: Book[]; wrong: number; miss: number } | undefined;
  for (const mark of marks) {
    const misses = settleAll(mark).flatMap((each) => each?.miss ?? []);
    const wrong = misses.filter(Boolean).length / misses.length;
    const miss = Math.min(...misses);
    if (miss < Infinity && (!best || (wrong - best.wrong || miss - best.miss) < 0)) {
      best = { mark, wrong, miss };
    }
    if (wrong === 0) break;
  }
  if (!best) return undefined;
  const { mark, wrong } = best;
  const settled = settleAll(mark);
  return {
    books: books.map((book, party) => settled[party]?.book() ?? book),
    wrong,
    rows: Math.max(...books.map(({ rows }, party) => rows - (mark[party]?.rows ?? 0))),
  };
}

/** The sum of the rows between some two marks, if one is this figure. */
export function runWorth(marks: Book[], figure: number): number | undefined {
  const ordered = marks.toSorted((a, b) => a.counted - b.counted);
  const size = Math.abs(figure);
  let low = 0;
  for (const high of ordered) {
    for (let from = ordered[low]; from && from !== high; from = ordered[++low]) {
      const sum = high.counted - from.counted;
      const allowed = leeway(figure, Math.abs(high.rounding - from.rounding));
      const isSameWay = figure > 0 === high.rows > from.rows;
      if (isSameWay && sum > 0 && Math.abs(sum - size) <= allowed) return Math.sign(figure) * sum;
      if (sum < size) break;
    }
  }
  return undefined;
}
