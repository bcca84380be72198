/** The text of a tsquery, with a gap wherever the name of a band belongs. */
export type Condition = string;

/** What no item can meet, such as a word that the book lacks. */
export const NEVER: Condition = '()';

/** No word or key holds a control character. */
export const BAND_GAP = '\x01';

export function has(lexeme: string): Condition {
  return `'${BAND_GAP}${lexeme.replace(/['\\]/g, '$&$&')}'`;
}

export function hasStart(lexeme: string): Condition {
  return `${has(lexeme)}:*`;
}

function join(conditions: Condition[], operator: string) {
  const distinct = [...new Set(conditions)];
  return distinct.length === 1 ? distinct.join() : `(${distinct.join(operator)})`;
}

export function allOf(conditions: Condition[]): Condition {
  return conditions.includes(NEVER) ? NEVER : join(conditions, '&');
}

export function anyOf(conditions: Condition[]): Condition {
  const possible = conditions.filter((condition) => condition !== NEVER);
  return possible.length === 0 ? NEVER : join(possible, '|');
}
