import type { Term } from './terms';
import { FEW_COMPLETIONS, type Vocabulary } from './vocabulary';
import { isFiller, isNumber, isUnit } from './wordKinds';

/** One way to write a term. An open one need only be the start of a word. */
export interface Form {
  name: string;
  isOpen: boolean;
  /** What was typed, where this is a word that starts with it. */
  completes?: string;
  /** Its words may stand anywhere in the description. */
  isScattered?: boolean;
}

export interface Sought {
  forms: Form[];
  isJoined: boolean;
  /** It is the unit of the number before it. */
  isUnit: boolean;
  /** It belongs after the term before: it is joined to it, its unit or its next dimension. */
  isBound: boolean;
}

const closed = (name: string): Form => ({ name, isOpen: false });
const open = (name: string): Form => ({ name, isOpen: true });

/** A finished number is not the start of another, but C30 is short for C30/37. */
function numberForms({ typed, isJoined }: Term, isLast: boolean) {
  const own = isJoined ? [closed(typed), open(`${typed}/`)] : [closed(typed)];
  return { own, longer: [open(isLast ? typed : `${typed}/`)] };
}

/** An unfinished word is taken for its commonest completions, and only then for any other. */
function wordForms({ typed, completions }: Term, isSize: boolean, vocabulary: Vocabulary) {
  const likely = completions
    .slice(0, FEW_COMPLETIONS)
    .map((name) => ({ ...closed(name), completes: typed }));
  const isFinished = vocabulary.has(typed) && (isSize || !isFiller(typed));
  return {
    own: isFinished ? [closed(typed)] : likely,
    longer: completions.length > FEW_COMPLETIONS ? [open(typed)] : likely,
  };
}

/** A trade name that was typed as several words is also just those words, in any order. */
function rearrange({ typed, others }: Term) {
  const [first, ...rest] = typed.split(' ');
  const names =
    rest.length > 0 ? [typed, ...others].filter((name) => name.startsWith(`${first} `)) : [];
  return {
    reversed: names.map((name) => closed(name.split(' ').reverse().join(' '))),
    scattered: names.map((name) => ({ ...closed(name), isScattered: true })),
    started: names.slice(0, 1).map((name) => ({ ...open(name), isScattered: true })),
  };
}

/** The terms as typed, in any of their forms, with their words apart, and as starts of words. */
export function widen(terms: Term[], vocabulary: Vocabulary) {
  const widths = terms.map((term, at) => {
    const { typed, others, isJoined } = term;
    const next = terms[at + 1];
    const isSize = isNumber(terms[at - 1]?.typed ?? '') && (isUnit(typed) || isNumber(typed));
    const ties = { isJoined, isUnit: isSize && isUnit(typed), isBound: isJoined || isSize };
    const sought = (forms: Form[]): Sought => ({ forms, ...ties });

    const { own, longer } = isNumber(typed)
      ? numberForms(term, !next)
      : wordForms(term, isSize, vocabulary);
    const { reversed, scattered, started } = rearrange(term);
    const isUsed = ({ name }: Form) => vocabulary.has(name);
    const alike = [...own, ...[...others.map(closed), ...reversed].filter(isUsed)];
    const spread = [...alike, ...scattered.filter(isUsed)];
    return {
      exact: sought(own),
      alike: sought(alike),
      spread: sought(spread),
      loose: sought([...spread, ...started, ...(next?.isJoined ? [] : longer)]),
    };
  });
  return {
    exact: widths.map(({ exact }) => exact),
    alike: widths.map(({ alike }) => alike),
    spread: widths.map(({ spread }) => spread),
    loose: widths.map(({ loose }) => loose),
  };
}
