import * as wording from '../cells/wording';
import { isTotalName, saysCarried } from '../cells/words';
import type { Entry } from './entries';
import {
  A_LITTLE,
  adding,
  isAddition,
  isUnnamed,
  LAST_RESORT,
  LIKELY,
  type Move,
  POSSIBLE,
  running,
  UNLIKELY,
  USUAL,
  type Way,
  withItems,
} from './way';

const toCents = (amount: number) => Math.round(amount * 100) / 100;

export function itemDoubt(entry: Entry): number {
  const { line, words, isInTurn, inSummary, refersBack } = entry;
  if (isUnnamed(entry)) return line.form === 'work' ? USUAL : LAST_RESORT;
  const isTax = wording.namesTax(words) && wording.isOnlyTax(words);
  if (!line.saysTotal) return isTax || (inSummary && refersBack) ? UNLIKELY : USUAL;
  // "B, Total demolition of the shed" takes its turn among the items.
  const isNamedSo = !isTotalName(words) && !saysCarried(words) && !wording.saysWhole(words);
  return isInTurn && isNamedSo && !inSummary && !refersBack ? USUAL : LAST_RESORT;
}

export const asItem: Way = ({ books, closing, lastOption, lastRole, lastTotal }, entry) => {
  const { line, words, option } = entry;
  const { worths, percents } = line;
  if (entry.isFinal && books.some(({ rows }) => rows > 0)) return [];
  const startsOption = option?.isMarked && (option !== lastOption || lastRole === 'option');
  let doubt = itemDoubt(entry) + (startsOption ? POSSIBLE : 0);
  let ways = [worths];
  if (percents) {
    const of = (bases: number[]) =>
      worths.map((worth, party) => worth || toCents((percents[party] ?? 0) * (bases[party] ?? 0)));
    ways = [books.map(running), ...(lastTotal ? [lastTotal] : [])].map(of);
    const isOnTop = isAddition(entry) && entry.isAfterWork && !line.ref && !closing;
    if (!worths.some(Boolean) && !isOnTop) doubt += POSSIBLE;
  }
  const item = (amounts: number[], more = 0): Move => ({
    role: 'item',
    doubt: doubt + more,
    books: withItems(books, amounts, line.rounding),
    amounts: amounts === worths ? undefined : amounts,
  });
  const mayDeduct = line.isOneSum ? wording.saysDeduction(words) : words.startsWith('omit ');
  if (!mayDeduct) return ways.map((amounts) => item(amounts));
  // A discount is often printed without its minus.
  const isPlainly =
    (!line.ref && line.isOneSum) || /^(less|deduct|discount)|discount[\d %]*$/.test(words);
  return ways.flatMap((amounts) =>
    amounts.some((amount) => amount > 0)
      ? [
          item(amounts, A_LITTLE),
          item(
            amounts.map((each) => -Math.abs(each)),
            isPlainly ? 0 : USUAL,
          ),
        ]
      : item(amounts),
  );
};

export const asOption: Way = ({ books, lastOption, lastRole }, { line, option }) => {
  if (!option || line.saysTotal) return [];
  const followsSum = lastRole === 'sectionTotal' || lastRole === 'total' || lastRole === 'summary';
  const goesOn = option === lastOption && !followsSum;
  const opening = option.isMarked ? USUAL : POSSIBLE;
  const doubt = goesOn ? (lastRole === 'item' ? UNLIKELY : USUAL) : opening;
  const hasCause = line.lacksAmount || line.isHidden;
  return [{ role: 'option', doubt, books: adding(books, 'apart', line.worths), hasCause }];
};

export const asTax: Way = ({ books, lastRole, lastTotal }, { line, words }) => {
  if (!line.isOneSum || !wording.namesTax(words)) return [];
  const { worths, share } = line;
  const amounts = books.map(
    (book, party) => worths[party] || (line.percents?.[party] ?? 0) * running(book),
  );
  const isShare = books.some((book, party) =>
    [running(book), running(book) + book.tax, lastTotal?.[party] ?? 0].some(
      (base) => share && base && Math.abs(share * base - (amounts[party] ?? 0)) < 1,
    ),
  );
  const isSure = isShare || wording.isOnlyTax(words);
  const isTooLarge = books.some((book, party) => (amounts[party] ?? 0) > running(book) / 2);
  if (line.saysTotal && (!isSure || isTooLarge)) return [];
  const isLikely =
    wording.namesSalesTax(words) &&
    !words.includes('provisional') &&
    (!line.ref || lastRole === 'total');
  const doubt = isSure || isLikely ? LIKELY : POSSIBLE;
  return [{ role: 'tax', doubt, books: adding(books, 'tax', amounts) }];
};

export const asRemark: Way = ({ books, closing, lastTotal }, entry, { entries, index }) => {
  const { line, words, isAfterWork } = entry;
  const isOfTotal =
    isAfterWork &&
    !line.ref &&
    (wording.saysRemark(words) || (!!closing && wording.couldRemark(words)));
  const isStray = isUnnamed(entry) && (!!closing || line.isFarOff);
  if ((isOfTotal && !isAddition(entry)) || isStray) {
    return [{ role: 'remark', doubt: A_LITTLE, books }];
  }
  // "Number of buildings, 3" stands between the total for one and the total for all.
  const product = (line.worths[0] ?? 0) * (lastTotal?.[0] ?? 0);
  const isFactor = product > 0 && Math.abs(product - (entries[index + 1]?.line.worths[0] ?? 0)) < 1;
  if (isFactor) return [{ role: 'remark', doubt: LIKELY, books }];
  return line.worths.some(Boolean) ? [] : [{ role: 'remark', doubt: POSSIBLE, books }];
};
