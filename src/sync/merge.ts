export type Side = 'mine' | 'theirs';

/** One key of a three-way merge. A value is undefined where that version lacks the key. */
export interface MergeRow<Value> {
  key: string;
  base: Value | undefined;
  mine: Value | undefined;
  theirs: Value | undefined;
  /** `alike`: both made the same change. `clash`: they made different ones, and the user picks. */
  change: 'none' | Side | 'alike' | 'clash';
}

type Entries<Value> = Iterable<readonly [key: string, value: Value]>;

/** Sets two edits of one base side by side: in their order, then what only mine has. */
export function compareVersions<Value>(
  versions: Record<'base' | Side, Entries<Value>>,
  isEqual: (a: Value, b: Value) => boolean = (a, b) => a === b,
): MergeRow<Value>[] {
  const base = new Map(versions.base);
  const mine = new Map(versions.mine);
  const theirs = new Map(versions.theirs);
  const same = (a: Value | undefined, b: Value | undefined) =>
    a === undefined || b === undefined ? a === b : isEqual(a, b);

  function changeOf(row: Omit<MergeRow<Value>, 'change'>): MergeRow<Value>['change'] {
    if (same(row.mine, row.base)) return same(row.theirs, row.base) ? 'none' : 'theirs';
    if (same(row.theirs, row.base)) return 'mine';
    return same(row.mine, row.theirs) ? 'alike' : 'clash';
  }

  return [...new Set([...theirs.keys(), ...mine.keys()])].map((key) => {
    const row = { key, base: base.get(key), mine: mine.get(key), theirs: theirs.get(key) };
    return { ...row, change: changeOf(row) };
  });
}

/** The merged entries, or undefined until every clash has its pick. */
export function mergeVersions<Value>(
  rows: MergeRow<Value>[],
  picks: Partial<Record<string, Side>>,
) {
  const merged: [key: string, value: Value][] = [];
  for (const row of rows) {
    const changedSide = row.change === 'mine' ? 'mine' : 'theirs';
    const side = row.change === 'clash' ? picks[row.key] : changedSide;
    if (side !== 'mine' && side !== 'theirs') return undefined;
    const value = row[side];
    if (value !== undefined) merged.push([row.key, value]);
  }
  return merged;
}
