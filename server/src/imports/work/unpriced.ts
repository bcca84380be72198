import type { Role } from '../account/way';
import { isOnlyTax, namesTax, wordsOf } from '../cells/wording';
import { isCapitals } from '../cells/text';
import { isPreamble } from '../cells/words';
import type { Line } from '../rows/line';
import { follows, isSubRef } from '../rows/refs';

/** A row with nothing but its words, whose ref puts it between two items. */
function isBlankItem({ ref, description }: Line, before: Line | undefined, next: Line | undefined) {
  if (!before || !description || !follows(ref, before.ref) || isPreamble(description)) return false;
  if (isCapitals(description) && !isCapitals(before.description)) return false;
  return !next || next.saysTotal || (follows(next.ref, ref) && !isSubRef(next.ref));
}

/** No total can say what a row without money is, so its shape must. */
export function unpricedRole(
  line: Line,
  itemAbove: Line | undefined,
  next: Line | undefined,
  inSummary: boolean,
): Role {
  if (line.saysTotal) return 'total';
  if (line.form === 'text')
    return !inSummary && isBlankItem(line, itemAbove, next) ? 'item' : 'text';
  if (line.isStruck) return 'struck';
  const words = line.isOneSum ? wordsOf(line.label) : '';
  if (namesTax(words) && isOnlyTax(words)) return 'tax';
  return inSummary && !line.hasUnit ? 'summary' : 'item';
}
