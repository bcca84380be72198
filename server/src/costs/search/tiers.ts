import { allOf, anyOf, has, hasStart, type Condition } from './conditions';
import { widen, type Form, type Sought } from './forms';
import { canBeSubject, lexeme } from './lexemes';
import { neighbours } from './neighbours';
import type { Term } from './terms';
import type { Completions } from './vocabulary';

const firstWord = ({ name }: Form) => name.replace(/ .*/, '');
const lastWord = ({ name }: Form) => name.replace(/.* /, '');
const isOneWord = ({ name }: Form) => !name.includes(' ');
const isBound = ({ isJoined, isUnit }: Sought) => isJoined || isUnit;
const canMatch = (terms: Sought[]) => terms.every(({ forms }) => forms.length > 0);

/** Matches a lexeme that ends in the form's first word. */
function begins(form: Form, toLexeme: (word: string) => string) {
  return (form.isOpen ? hasStart : has)(toLexeme(firstWord(form)));
}

function mentions({ forms }: Sought) {
  const hasPairs = ({ name }: Form) =>
    allOf(neighbours(name.split(' ')).map((pair) => has(lexeme.pair(...pair))));
  return anyOf(forms.map((form) => (isOneWord(form) ? begins(form, lexeme.word) : hasPairs(form))));
}

function follows(first: Sought, second: Sought) {
  return anyOf(
    first.forms
      .map(lastWord)
      .flatMap((end) => second.forms.map((form) => begins(form, (word) => lexeme.pair(end, word)))),
  );
}

function adjoins(first: Sought, second: Sought) {
  const forwards = follows(first, second);
  return isBound(second) ? forwards : anyOf([forwards, follows(second, first)]);
}

/** That a description has every term, with neighbours placed as `link` asks, where it does. */
function hasTerms(terms: Sought[], link: (first: Sought, second: Sought) => Condition | false) {
  const links = neighbours(terms).map((pair) => link(...pair));
  // A link already shows that the words at its two ends are there.
  const unproved = terms.filter(
    ({ forms }, at) => !((links[at - 1] || links[at]) && forms.every(isOneWord)),
  );
  return [...links.filter((condition) => condition !== false), ...unproved.map(mentions)];
}

/** That a description is about one of the terms, where any of them could name a thing. */
function isAbout(terms: Sought[]) {
  const names = terms.flatMap(({ forms }) => forms).filter((form) => canBeSubject(firstWord(form)));
  return names.length > 0 ? [anyOf(names.map((form) => begins(form, lexeme.subject)))] : [];
}

/** That each term is in the description or, unless it is part of a size, in the code or unit. */
function hasAnywhere(terms: Sought[]) {
  return terms.map((term, at) => {
    const before = terms[at - 1];
    const isSize = term.isUnit || terms[at + 1]?.isUnit;
    const labels = isSize ? [] : term.forms.filter(isOneWord);
    return anyOf([
      before && term.isJoined ? follows(before, term) : mentions(term),
      ...labels.map((form) => begins(form, lexeme.label)),
    ]);
  });
}

/** What makes a match, best first. The last tier takes in every match. */
export function toTiers(terms: Term[], completions: Completions): Condition[] {
  const { exact, alike, loose } = widen(terms, completions);
  if (terms.length === 0 || !canMatch(alike)) return [];

  const together = hasTerms(alike, adjoins);
  const apart = hasTerms(alike, (first, second) => isBound(second) && follows(first, second));
  const tiers = [
    ...(canMatch(exact) ? [[...hasTerms(exact, follows), ...isAbout(exact)]] : []),
    [...together, ...isAbout(alike)],
    together,
    [...apart, ...isAbout(alike)],
    apart,
    hasAnywhere(loose),
  ];
  return [...new Set(tiers.map(allOf))];
}
