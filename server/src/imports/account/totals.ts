import { isCapitals } from '../cells/text';
import * as wording from '../cells/wording';
import { areAlike, isUnder } from '../rows/refs';
import { asTotal, leeway, recentMarks } from './books';
import type { Entry } from './entries';
import {
  A_LITTLE,
  couldBeChance,
  drifted,
  isAddition,
  isDistinctive,
  isUnnamed,
  LIKELY,
  MARKS_OTHERWISE,
  type Move,
  POSSIBLE,
  type Surroundings,
  UNLIKELY,
  USUAL,
  type Way,
  WRONG,
} from './way';

const MARKS_UNDER_A_TOTAL = 2000;
const ROWS_LOOKED_AHEAD = 2000;

export const asTotalOfRowsAbove: Way = (
  { books, mark, lastRole, lastTotal, totalWords },
  entry,
  { entries, index },
) => {
  const { line, words, isFinal } = entry;
  const claims = line.saysTotal || (isUnnamed(entry) && line.form === 'sum');
  if ((line.hasUnit && !claims) || !line.worths.some(Boolean)) return [];
  const marks = recentMarks(mark, isFinal ? 0 : claims ? MARKS_UNDER_A_TOTAL : MARKS_OTHERWISE);
  const hidesTax = wording.saysWithTax(words) && books.every(({ tax }) => tax === 0);
  const figures = line.worths.map((worth) => (hidesTax ? worth / (1 + (line.share ?? 0)) : worth));
  const may = {
    options: entry.mayHoldOptions,
    repeats: false,
    omitsTax: !wording.saysWithTax(words),
  };
  const total = asTotal(books, marks, figures, may);

  const moves: Move[] = [];
  if (total && (claims || total.wrong < 0.5)) {
    const isNamed = entry.refersBack && !entry.inSummary;
    const couldClose = !line.ref && (isNamed || !(entry.refersBack || isAddition(entry)));
    const holdsAdditions =
      lastRole === 'tax' || (!!lastTotal && lastRole === 'item' && total.rows === books[0]?.rows);
    const isNoChance =
      isNamed ||
      holdsAdditions ||
      words === totalWords ||
      !line.description ||
      line.worths.some(isDistinctive);
    const isLikely = claims || (couldClose && isNoChance);
    const doubt = isLikely ? LIKELY : couldClose ? USUAL + A_LITTLE : POSSIBLE;
    const isWrong = total.wrong > 0;
    moves.push({ role: 'total', doubt: doubt + WRONG * total.wrong, books: total.books, isWrong });
  }
  // A subtotal within a summary may be of any sections. That proves little, so a later total must follow.
  if (claims && total?.wrong !== 0 && !isFinal && index < entries.length - 1) {
    const ofRepeats = asTotal(books, recentMarks(mark, MARKS_OTHERWISE), figures, {
      ...may,
      repeats: true,
    });
    if (ofRepeats?.wrong === 0) moves.push({ role: 'total', doubt: UNLIKELY, books });
  }
  // Nothing can be checked of a total with tax that no row shows, or with some of the options.
  const isCovered = books.every(({ uncovered }) => uncovered === 0);
  const hasOptions = wording.mentionsOption(words) && books.some(({ apart }) => apart !== 0);
  if (line.saysTotal && isCovered && (hidesTax || hasOptions)) {
    moves.push({ role: 'total', doubt: A_LITTLE, books });
  }
  return moves;
};

/** The run of rows under a heading that comes nearest to its figure, and the gap beyond rounding. */
function rowsHeaded(party: number, worth: number, { entries, index }: Surroundings) {
  // Sums among the rows may be lump sums, or the totals of lesser headings.
  let [leaves, measured, rounding] = [0, 0, 0];
  const ref = entries[index]?.line.ref ?? '';
  let nearest = { count: 0, gap: worth };
  for (let count = 1; count < ROWS_LOOKED_AHEAD; count++) {
    const [under, next] = [entries[index + count]?.line, entries[index + count + 1]];
    if (!under || under.saysTotal || measured > 2 * worth || (count > 50 && measured === 0)) break;
    const own = under.worths[party] ?? 0;
    if (under.form === 'work') measured += own;
    if (under.form === 'work' || !isUnder(next?.line.ref ?? '', under.ref)) leaves += own;
    rounding += under.rounding;
    const leavesHeading = isUnder(under.ref, ref) && !isUnder(next?.line.ref ?? '', ref);
    if (next?.line.form === 'work' && !next.startsRun && !leavesHeading) continue;
    for (const gap of [worth - leaves, worth - measured]) {
      if (Math.abs(gap) <= leeway(worth, rounding)) return { count, gap: 0 };
      if (Math.abs(gap) < Math.abs(nearest.gap)) nearest = { count, gap };
    }
  }
  return nearest;
}

/** Whether more than its amount suggests that a row heads the `count` rows under it. */
function looksLikeHeading(
  { line, words }: Entry,
  party: number,
  count: number,
  around: Surroundings,
) {
  if (line.ref || line.saysTotal || isCapitals(line.label) || wording.citesPart(words)) return true;
  const index = around.index + count + 1;
  const next = around.entries[index]?.line;
  const worth = next?.form === 'sum' && !next.saysTotal && next.worths[party];
  return !!worth && rowsHeaded(party, worth, { ...around, index }).gap === 0;
}

export const asTotalOfRowsBelow: Way = ({ books, hasSectionTotals }, entry, around) => {
  const { line } = entry;
  const next = around.entries[around.index + 1]?.line;
  const party = line.worths.findIndex(Boolean);
  if (!next || line.form !== 'sum' || party < 0) return [];
  const { count, gap } = rowsHeaded(party, line.worths[party] ?? 0, around);
  const isTitle = !line.description && line.label !== '' && !line.saysTotal && next.form === 'work';
  const looksSo = isTitle || isUnder(next.ref, line.ref);
  if (gap !== 0) {
    return looksSo
      ? [
          {
            role: 'sectionTotal',
            doubt: A_LITTLE,
            books: drifted(books, party, gap),
            isWrong: true,
          },
        ]
      : [];
  }
  const standsOut = !areAlike(line.ref, next.ref) && (next.form === 'work' || next.ref !== '');
  const isNoChance = () =>
    hasSectionTotals ||
    !couldBeChance(line.worths) ||
    looksLikeHeading(entry, party, count, around);
  const isLikely =
    looksSo || (standsOut && (count > 1 || (!!next.ref && !isAddition(entry))) && isNoChance());
  const doubt = (isLikely ? LIKELY : POSSIBLE) + (line.saysTotal ? USUAL : 0);
  return [{ role: 'sectionTotal', doubt, books }];
};
