import * as wording from '../cells/wording';
import type { Book, Mark } from './books';
import type { Entry } from './entries';
import type { OptionGroup } from './options';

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
  /** Though it is not the likeliest, the row itself shows why a total would take it so. */
  hasCause?: boolean;
}

/** Where one reading of a file has got to. */
export interface Position {
  books: Book[];
  mark: Mark;
  lastRole?: Role;
  lastOption?: OptionGroup;
  /** The figures of the last total. */
  lastTotal?: number[];
  /** The words of the last total that does not call itself one. */
  totalWords?: string;
  /** Some heading so far has carried its section's total. */
  hasSectionTotals?: boolean;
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
export const LIKELY = 0;
export const A_LITTLE = 0.4;
export const USUAL = 1;
export const POSSIBLE = 3;
export const UNLIKELY = 6;
export const WRONG = 12;
/** Taken only if it saves a later total from being wrong too. */
export const LAST_RESORT = WRONG + A_LITTLE;

/** How many marks back a row is compared with, unless its words give cause to look further. */
export const MARKS_OTHERWISE = 40;

export type Way = (at: Position, entry: Entry, around: Surroundings) => Move[];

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

export function adding(books: Book[], part: keyof Book, amounts: number[]): Book[] {
  return books.map((book, party) => ({ ...book, [part]: book[part] + (amounts[party] ?? 0) }));
}

export const drifted = (books: Book[], party: number, gap: number) =>
  adding(
    books,
    'drift',
    books.map((_, each) => (each === party ? gap : 0)),
  );
export const running = ({ counted, drift }: Book) => counted + drift;
export const isUnnamed = ({ words, line }: Entry) => !words && !line.ref;
export const isAddition = ({ words, line }: Entry) =>
  !line.saysTotal && wording.saysAddition(words);

const digitsOf = (figure: number) => String(figure).replace(/\D|0+$/g, '').length;
/** Figures of many digits are not equal by chance. */
export const isDistinctive = (figure: number) => digitsOf(figure) > 5;
/** A round sum often is, though not for several parties at once. */
export function couldBeChance(figures: number[]): boolean {
  const [figure, other] = figures.filter(Boolean);
  return !!figure && !other && figure % 5 === 0 && digitsOf(figure) <= 3;
}
