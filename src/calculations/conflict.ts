import { changedParts, stateFrom, stateOf, type CalcPart } from '@quoin/contract/calcParts';
import type { CalcRevision, RevisionStep } from '@quoin/contract/calculations';
import { mergeVersions, type MergeRow, type Side } from '@/sync/merge';
import { compareEdit, editBetween, type QueuedEdit } from './edits';

export type Setter = Omit<RevisionStep, 'changed'>;

export interface ConflictRow extends MergeRow<CalcPart> {
  change: Exclude<MergeRow<CalcPart>['change'], 'none'>;
  /** The revision that gave the server's side its value, where that has changed. */
  setBy?: Setter;
}

/** Stands for several revisions, where the phone cannot tell which of them changed what. */
const severalUpTo = (last: Setter): Setter => ({
  ...last,
  authorName: `${last.authorName}, or an earlier author`,
  note: '',
});

/** The newest revision that the phone knows of, and the steps that led to it from the edit's. */
function historyOf({ current, baseVersion }: QueuedEdit, held: CalcRevision | undefined) {
  const latest = current && current.number >= (held?.number ?? 0) ? current : held;
  const isWhole = current?.since?.[0]?.number === baseVersion + 1;
  if (!latest || !current?.since || !isWhole) return { latest };
  if (latest === current) return { latest, steps: current.since };

  const setter = latest.number === current.number + 1 ? latest : severalUpTo(latest);
  const changed = changedParts(stateOf(current), stateOf(latest));
  return { latest, steps: [...current.since, { ...setter, changed }] };
}

/** An edit beside the revisions that came first. Undefined if the phone holds none of them. */
export function readConflict(edit: QueuedEdit, held: CalcRevision | undefined) {
  const { latest, steps } = historyOf(edit, held);
  if (!latest) return undefined;
  const unknown = latest.number === edit.baseVersion + 1 ? latest : severalUpTo(latest);
  const { theirs, rows: compared } = compareEdit(edit.payload, stateOf(latest));

  const all = compared.map((row): MergeRow<CalcPart> & Pick<ConflictRow, 'setBy'> => {
    if (row.change === 'none' || row.change === 'mine') return row;
    const setBy = steps ? steps.filter(({ changed }) => changed.includes(row.key)).at(-1) : unknown;
    // Nobody saved this difference: the edit was made on top of one that has been discarded.
    if (!setBy) return { ...row, change: row.change === 'clash' ? 'mine' : 'none' };
    return { ...row, setBy };
  });

  return {
    latest,
    rows: all.filter((row): row is ConflictRow => row.change !== 'none'),
    /** The edit as it would be made on `latest`, or undefined until every clash has its pick. */
    merge(picks: Partial<Record<string, Side>>) {
      const parts = mergeVersions(all, picks);
      return parts && editBetween(theirs, stateFrom(parts, theirs.values));
    },
  };
}

export type Conflict = NonNullable<ReturnType<typeof readConflict>>;
