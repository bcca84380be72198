/** The text of a tsquery, with a gap wherever the name of a shelf belongs. */
export type Condition = string;

/** No word or key holds a control character. */
const SHELF_GAP = '\0';

export function has(lexeme: string): Condition {
  return `'${SHELF_GAP}${lexeme.replace(/['\\]/g, '$&$&')}'`;
}

export function hasStart(lexeme: string): Condition {
  return `${has(lexeme)}:*`;
}

function join(conditions: Condition[], operator: string) {
  const distinct = [...new Set(conditions)];
  return distinct.length === 1 ? distinct.join() : `(${distinct.join(operator)})`;
}

export function allOf(conditions: Condition[]): Condition {
  return join(conditions, '&');
}

export function anyOf(conditions: Condition[]): Condition {
  return join(conditions, '|');
}

export function onShelf(condition: Condition, shelf: string) {
  return condition.replaceAll(SHELF_GAP, shelf);
}
