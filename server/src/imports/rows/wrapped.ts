import { isPreamble, namesPart } from '../cells/words';
import type { Line } from './line';
import { isSubRef, isUnder, subMark } from './refs';

/** Each line that has a ref, with the lines under it that have none. */
function byRef(lines: Line[]): Line[][] {
  const runs: Line[][] = [[]];
  for (const line of lines) {
    if (line.ref) runs.push([line]);
    else runs.at(-1)?.push(line);
  }
  return runs;
}

const isWork = ({ form, saysTotal }: Line) => form === 'work' && !saysTotal;

/** How many items stand under a ref that has only words beside it. */
function itemsUnderWords(run: Line[]): number {
  return run[0]?.ref && run[0].form === 'text' ? run.filter(isWork).length : 0;
}

function joined(run: Line[], nextRef = ''): Line[] {
  const parts = run.slice(0, run.findIndex(isWork) + 1);
  const [first, last] = [parts[0], parts.at(-1)];
  if (!first || !last || last.row.number - first.row.number >= parts.length) return run;

  const words = first.description;
  const isHeading = !words.includes(' ') || namesPart(words) || isPreamble(words);
  const hasSubItems = subMark(last.description) || isSubRef(nextRef) || isUnder(nextRef, first.ref);
  if (isHeading || hasSubItems) return run;

  const description = parts
    .map((part) => part.description)
    .join(' ')
    .trim();
  return [{ ...last, ref: first.ref, description, label: description }, ...run.slice(parts.length)];
}

/** Makes one line of an item typed over several rows: ref on the first, figures on the last. */
export function joinWrapped(lines: Line[]): Line[] {
  if (!lines.some(({ ref, form }) => ref && form === 'text')) return lines;
  const runs = byRef(lines);
  const counts = runs.map(itemsUnderWords);
  // Where such refs mostly have several items under them, they number sections.
  const wraps =
    counts.filter((count) => count === 1).length > counts.filter((count) => count > 1).length;
  if (!wraps) return lines;
  return runs.flatMap((run, at) => (counts[at] === 1 ? joined(run, runs[at + 1]?.[0]?.ref) : run));
}
