import { compareVersions, mergeVersions, type Side } from '@/sync/merge';
import { sameLine, sameMarkups, type Choices, type Content, type Line } from './content';

export type Comparison = ReturnType<typeof compareEstimates>;

/**
 * Compares line by line. The mark-ups count as one value: each builds on those before it, and
 * keeping both sides' could charge one tax twice under two names.
 */
export function compareEstimates(base: Choices, mine: Content, theirs: Content) {
  function compare<Value>(
    entriesOf: (version: Choices) => [string, Value][],
    isEqual?: (a: Value, b: Value) => boolean,
  ) {
    const versions = { base: entriesOf(base), mine: entriesOf(mine), theirs: entriesOf(theirs) };
    return compareVersions(versions, isEqual);
  }
  return {
    name: compare(({ name }) => [['name', name]]),
    markups: compare(({ markups }) => [['markups', markups]], sameMarkups),
    // A line of the base lacks its item's words, but is only ever compared, never kept.
    lines: compare(({ lines }) => lines.map((line) => [line.id, line as Line]), sameLine),
    reprice: mine.reprice,
  };
}

/** Undefined until each clash has its pick. */
export function mergeEstimates(
  comparison: Comparison,
  picks: Partial<Record<string, Side>>,
): Content | undefined {
  const name = mergeVersions(comparison.name, picks)?.[0];
  const markups = mergeVersions(comparison.markups, picks)?.[0];
  const lines = mergeVersions(comparison.lines, picks)?.map(([, line]) => line);
  if (!name || !markups || !lines) return undefined;
  return { name: name[1], markups: markups[1], lines, reprice: comparison.reprice };
}
