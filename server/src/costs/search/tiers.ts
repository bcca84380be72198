import { allOf, anyOf, has, hasStart, NEVER, type Condition } from './conditions';
import { widen, type Form, type Sought } from './forms';
import { lexeme } from './lexemes';
import { neighbours } from './neighbours';
import { toTerms } from './terms';
import type { Vocabulary } from './vocabulary';
import { canBeSubject } from './wordKinds';

const firstWord = ({ name }: Form) => name.replace(/ .*/, '');
const lastWord = ({ name }: Form) => name.replace(/.* /, '');
const isOneWord = ({ name }: Form) => !name.includes(' ');

/** Matches a lexeme that ends in the form's first word. */
function begins(form: Form, toLexeme: (word: string) => string) {
  return (form.isOpen ? hasStart : has)(toLexeme(firstWord(form)));
}

/** The same for lexemes that few items share, where one start is quicker than several words. */
function beginsRare(form: Form, toLexeme: (word: string) => string) {
  return form.completes ? hasStart(toLexeme(form.completes)) : begins(form, toLexeme);
}

function hasForm({ name, isOpen, isScattered }: Form) {
  const words = name.split(' ');
  return allOf(
    words.length === 1 || isScattered
      ? words.map(lexeme.word).map(isOpen ? hasStart : has)
      : neighbours(words).map((pair) => has(lexeme.pair(...pair))),
  );
}

const mentions = ({ forms }: Sought) => anyOf(forms.map(hasForm));

function follows(first: Sought, second: Sought) {
  return anyOf(
    first.forms
      .filter(({ isOpen }) => !isOpen)
      .map(lastWord)
      .flatMap((end) =>
        second.forms.map((form) => beginsRare(form, (word) => lexeme.pair(end, word))),
      ),
  );
}

function adjoins(first: Sought, second: Sought) {
  const forwards = follows(first, second);
  return second.isBound ? forwards : anyOf([forwards, follows(second, first)]);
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

/** That one of the terms has this place in a description, where any of them could. */
function leads(terms: Sought[], place: 'subject' | 'opening') {
  const names = terms.flatMap(({ forms }) => forms).filter((form) => canBeSubject(firstWord(form)));
  return names.length > 0 ? [anyOf(names.map((form) => begins(form, lexeme[place])))] : [];
}

/** That each term is in the description or, unless it is part of a size, in the code or unit. */
function hasAnywhere(terms: Sought[]) {
  return terms.map((term, at) => {
    const before = terms[at - 1];
    const isSize = term.isUnit || terms[at + 1]?.isUnit;
    const labels = isSize ? [] : term.forms.filter(isOneWord);
    return anyOf([
      before && (term.isJoined || term.isUnit) ? follows(before, term) : mentions(term),
      ...labels.map((form) => begins(form, lexeme.label)),
    ]);
  });
}

/** What makes a match, best first. The last tier takes in every match. */
export function toTiers(query: string, vocabulary: Vocabulary): Condition[] {
  const terms = toTerms(query, vocabulary);
  if (terms.length === 0) return [];

  const { exact, alike, spread, loose } = widen(terms, vocabulary);
  const together = hasTerms(alike, adjoins);
  const apart = hasTerms(spread, (first, second) => second.isBound && follows(first, second));
  const tiers = [
    [...hasTerms(exact, follows), ...leads(exact, 'subject')],
    [...together, ...leads(alike, 'subject')],
    [...together, ...leads(alike, 'opening')],
    [...apart, ...leads(alike, 'subject')],
    together,
    apart,
    hasAnywhere(loose),
  ];
  return [...new Set(tiers.map(allOf))].filter((tier) => tier !== NEVER);
}
