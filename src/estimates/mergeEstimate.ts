import type { QuoteDetails } from '@quoin/contract/quotes';
import { compareVersions, mergeVersions, type MergeRow, type Side } from '@/sync/merge';
import { inShownOrder, type Content } from './content';
import { isAlike, LINE_ASPECTS, sameLine, withAspect, type Aspect, type Line } from './line';

type Versions<Value> = Record<'base' | Side, Value>;
type Picks = Partial<Record<string, Side>>;

/** With no aspect, the row is about the whole line. */
export type LineRow = MergeRow<Line> & { aspect?: Aspect };

export type Comparison = ReturnType<typeof compareEstimates>;

const byId = <Entry extends { id: string }>(list: Entry[]) =>
  list.map((entry) => [entry.id, entry] as const);

function compare<Whole, Value>(
  { base, mine, theirs }: Versions<Whole>,
  entriesOf: (version: Whole) => (readonly [string, Value])[],
  isEqual: (a: Value, b: Value) => boolean = isAlike,
) {
  const entries = { base: entriesOf(base), mine: entriesOf(mine), theirs: entriesOf(theirs) };
  return compareVersions(entries, isEqual);
}

/** One side's quantity can go with the other's rate, but never with a rate for another unit. */
function byAspect(row: MergeRow<Line>): LineRow[] {
  const { base, mine, theirs } = row;
  if (row.change === 'none' || !base || !mine || !theirs) return [row];
  if (mine.unit !== theirs.unit || mine.kind !== theirs.kind) return [row];
  return LINE_ASPECTS.flatMap((aspect) =>
    compare(
      { base, mine, theirs },
      (line) => [[`${line.id} ${aspect}`, line]],
      (a, b) => sameLine(a, withAspect(a, aspect, b)),
    ).map((part) => ({ ...part, aspect })),
  );
}

/** Adding, removing or moving to another section is no change of order, so those are left out. */
function compareOrders(versions: Versions<Content>, lines: MergeRow<Line>[]) {
  const stayed = new Set(
    lines
      .filter(({ base, mine, theirs }) =>
        [mine, theirs].every((line) => base && line?.sectionId === base.sectionId),
      )
      .map(({ key }) => key),
  );
  const isInAll = (id: string) =>
    Object.values(versions).every(({ sections }) => sections.some((other) => other.id === id));
  const { sections: baseSections } = versions.base;

  return {
    sectionOrder: compare(versions, ({ sections }) => [
      ['section order', sections.map(({ id }) => id).filter(isInAll)],
    ]),
    lineOrder: compare(versions, (content) => {
      const ids = inShownOrder({ ...content, sections: baseSections }).map(({ id }) => id);
      return [['line order', ids.filter((id) => stayed.has(id))]];
    }),
  };
}

/**
 * The mark-ups count as one value: each builds on those before it, and keeping both sides' could
 * charge one tax twice under two names.
 */
export function compareEstimates(base: Content, mine: Content, theirs: Content) {
  const versions = { base, mine, theirs };
  const lines = compare(versions, (content) => byId(content.lines), sameLine);
  const rows = {
    name: compare(versions, ({ name }) => [['name', name]]),
    sections: compare(versions, ({ sections }) => byId(sections)),
    lines: lines.flatMap(byAspect),
    markups: compare(versions, ({ markups }) => [['markups', markups]]),
    quote: compare(versions, ({ quote }) => Object.entries(quote).filter(([, text]) => text)),
  } satisfies Record<Exclude<keyof Content, 'reprice'>, unknown>;
  return { versions, ...rows, ...compareOrders(versions, lines) };
}

/** As `first` has them. What only `second` has goes in above the entry that follows it there. */
function inOrderOf<Entry extends { id: string }>(
  entries: Map<string, Entry>,
  [first, second]: Entry[][],
) {
  const ids = first!.map(({ id }) => id);
  const placed = new Set(ids);
  let next: string | undefined;
  for (const { id } of [...second!].reverse()) {
    if (!placed.has(id)) ids.splice(next ? ids.indexOf(next) : ids.length, 0, id);
    next = id;
  }
  return ids.flatMap((id) => entries.get(id) ?? []);
}

function mergeLines(rows: LineRow[], picks: Picks) {
  const kept = new Map(mergeVersions(rows, picks));
  const lines = new Map<string, Line>();
  for (const { key, aspect } of rows) {
    const line = kept.get(key);
    const soFar = line && lines.get(line.id);
    if (line) lines.set(line.id, soFar && aspect ? withAspect(soFar, aspect, line) : line);
  }
  return lines;
}

/** Undefined until each clash has its pick. A section stays as long as a kept line is in it. */
export function mergeEstimates(
  { versions, ...rows }: Comparison,
  picks: Picks,
): Content | undefined {
  const all: MergeRow<unknown>[] = Object.values(rows).flat();
  if (all.some(({ key, change }) => change === 'clash' && !picks[key])) return undefined;

  const kept = <Value>(part: MergeRow<Value>[]) => new Map(mergeVersions(part, picks));
  function leadingFirst([order]: MergeRow<string[]>[]) {
    const side = order!.change === 'clash' ? picks[order!.key] : order!.change;
    return side === 'mine' ? [versions.mine, versions.theirs] : [versions.theirs, versions.mine];
  }

  const lines = mergeLines(rows.lines, picks);
  const used = new Set([...lines.values()].map(({ sectionId }) => sectionId));
  const needed = [...versions.mine.sections, ...versions.theirs.sections].filter(({ id }) =>
    used.has(id),
  );
  const sections = inOrderOf(
    new Map([...byId(needed), ...kept(rows.sections)]),
    leadingFirst(rows.sectionOrder).map((content) => content.sections),
  );

  function linesIn(section: string | null) {
    const endsUpThere = ({ id, sectionId }: Line) =>
      sectionId === section && lines.get(id)?.sectionId === section;
    return inOrderOf(
      lines,
      leadingFirst(rows.lineOrder).map((content) => content.lines.filter(endsUpThere)),
    );
  }

  return {
    name: kept(rows.name).get('name')!,
    sections,
    lines: [...used].flatMap(linesIn),
    markups: kept(rows.markups).get('markups')!,
    quote: Object.fromEntries(kept(rows.quote)) as QuoteDetails,
  };
}
