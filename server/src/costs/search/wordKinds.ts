function oneOf(words: string) {
  const set = new Set(words.split(' '));
  return (word: string) => set.has(word);
}

export const isNumber = (word: string) => /^\p{Nd}/u.test(word);

/** Words that only link others, in English, Portuguese and Spanish. */
export const isFiller = oneOf(
  'and at by for from in of on or the to with x com con da de do em en para',
);

/** Words that are a unit where they follow a number. */
export const isUnit = oneOf('mm cm m km in ft mm2 m2 m3 kg t lb l n kn mpa psi v kv kva w kw');

/** Whether a word adds meaning, as neither "of" nor the first unit of "600 mm x 300 mm" does. */
export function isTelling(word: string, next?: string) {
  return !isFiller(word) && !(isUnit(word) && next === 'x');
}

const isPreamble = oneOf(
  'provide providing supply supplying furnish furnishing fix fixing lay laying install installing only position',
);

/** Whether a word can say what an item is, as "16 mm" and "supply and fix" cannot. */
export function canBeSubject(word: string) {
  return !isNumber(word) && !/^[a-z]{1,2}\d?$/.test(word) && !isPreamble(word);
}
