import type { Term } from './terms';
import { FEW_COMPLETIONS, isInBook, type Completions } from './vocabulary';
import { isFiller, isNumber } from './words';

/** A word this short after a number is taken for its unit. */
const LONGEST_UNIT = 3;

/** One way to write a term. An open one need only be the start of a word. */
export interface Form {
  name: string;
  isOpen: boolean;
}

export interface Sought {
  forms: Form[];
  isJoined: boolean;
  /** It is the unit of the number before it. */
  isUnit: boolean;
}

const closed = (name: string): Form => ({ name, isOpen: false });
const open = (name: string): Form => ({ name, isOpen: true });

/** A finished number is not the start of another, but C30 is short for C30/37. */
function numberForms({ typed, isJoined }: Term, isLast: boolean) {
  const own = isJoined ? [closed(typed), open(`${typed}/`)] : [closed(typed)];
  return { own, longer: [open(isLast ? typed : `${typed}/`)] };
}

/** The index is quicker with whole words than with a start, so a few are spelt out. */
function wordForms({ typed }: Term, before: string, completions: Completions) {
  const words = (completions.get(typed) ?? []).map(closed);
  const longer = words.length > FEW_COMPLETIONS ? [open(typed), ...words.slice(0, 2)] : words;
  const isFinished = isInBook(typed, completions) && !isFiller(typed, before);
  return { own: isFinished ? [closed(typed)] : longer, longer };
}

/** Each term at three widths: as typed, in any of its forms, and also as the start of a word. */
export function widen(terms: Term[], completions: Completions) {
  const widths = terms.map((term, at) => {
    const { typed, others, isJoined } = term;
    const before = terms[at - 1]?.typed ?? '';
    const next = terms[at + 1];
    const isUnit = isNumber(before) && !isNumber(typed) && typed.length <= LONGEST_UNIT;
    const sought = (...forms: Form[]): Sought => ({ forms, isJoined, isUnit });

    const { own, longer } = isNumber(typed)
      ? numberForms(term, !next)
      : wordForms(term, before, completions);
    const alike = others.filter((name) => isInBook(name, completions)).map(closed);
    return {
      exact: sought(...own),
      alike: sought(...own, ...alike),
      loose: sought(...own, ...alike, ...(next?.isJoined ? [] : longer)),
    };
  });
  return {
    exact: widths.map(({ exact }) => exact),
    alike: widths.map(({ alike }) => alike),
    loose: widths.map(({ loose }) => loose),
  };
}
