import { sameValue } from '@quoin/contract/calcChanges';
import { calcLinkSchema } from '@quoin/contract/calcLinks';
import {
  partsOf,
  sameLinks,
  samePart,
  stateFrom,
  stateOf,
  type CalcState,
} from '@quoin/contract/calcParts';
import {
  currentRevisionSchema,
  inputValuesSchema,
  type CalcRevision,
} from '@quoin/contract/calculations';
import { z } from 'zod';
import { compareVersions, mergeVersions } from '@/sync/merge';
import type { QueueItem, Write } from '@/sync/queueItem';

/** A link's `revision` while its figure is a trial's, of a source whose edit has not synced. */
export const NOT_SYNCED = 0;

export const revisionEditSchema = z.object({
  calculationId: z.string(),
  title: z.string(),
  /** Every input as the form first showed it, earlier queued edits included. */
  base: inputValuesSchema,
  /** Only what the user changed. The server keeps the other inputs as they are. */
  changes: inputValuesSchema,
  note: z.string(),
  proposalId: z.string().optional(),
  baseLinks: z.array(calcLinkSchema).optional(),
  /** All of its links, where the user changed any. */
  links: z.array(calcLinkSchema).optional(),
  /** While the server has yet to hear of the calculation, whichever edit goes first creates it. */
  creates: z.object({ type: z.string(), typeName: z.string() }).optional(),
});
export type RevisionEdit = z.infer<typeof revisionEditSchema>;

/** A conflict that release 1.1.0 stored has no `since`. */
export const rivalSchema = currentRevisionSchema
  .omit({ currentRevision: true })
  .partial({ since: true });

export type QueuedEdit = QueueItem<RevisionEdit, z.infer<typeof rivalSchema>>;

type Content = Pick<RevisionEdit, 'base' | 'changes' | 'baseLinks' | 'links'>;

export const shownTo = ({ base, baseLinks = [] }: Content): CalcState => ({
  values: base,
  links: baseLinks,
});

export const madeBy = ({ base, changes, baseLinks = [], links }: Content): CalcState => ({
  values: { ...base, ...changes },
  links: links ?? baseLinks,
});

export function editBetween(shown: CalcState, made: CalcState): Content {
  const changed = Object.entries(made.values).filter(
    ([key, value]) => !sameValue(shown.values[key], value),
  );
  return {
    base: shown.values,
    changes: Object.fromEntries(changed),
    baseLinks: shown.links.length > 0 ? shown.links : undefined,
    links: sameLinks(shown.links, made.links) ? undefined : made.links,
  };
}

/** Sets an edit beside a state that it has not seen, by input and by row. */
export function compareEdit(edit: Content, other: CalcState) {
  // A revision lacks the inputs that its type has gained since, which the form showed all the same.
  const theirs = { ...other, values: { ...edit.base, ...other.values } };
  const versions = {
    base: partsOf(shownTo(edit)),
    mine: partsOf(madeBy(edit)),
    theirs: partsOf(theirs),
  };
  return { theirs, rows: compareVersions(versions, samePart) };
}

/** The same changes, made on another state. They win over any that they `clash` with. */
export function rebased(edit: Content, onto: CalcState) {
  const { theirs, rows } = compareEdit(edit, onto);
  const clashes = rows.filter(({ change }) => change === 'clash');
  const parts = mergeVersions(rows, Object.fromEntries(clashes.map(({ key }) => [key, 'mine'])));
  return {
    content: editBetween(theirs, stateFrom(parts!, theirs.values)),
    clash: clashes.length > 0,
  };
}

/** What a form starts from, and what its edit is sent as having seen. */
export const startSchema = z.object({
  baseVersion: z.number(),
  shown: z.object({ values: inputValuesSchema, links: z.array(calcLinkSchema) }),
});
export type Start = z.infer<typeof startSchema>;

/**
 * The newest revision under the waiting edits. Those may hide a value that a colleague has set since
 * they were made, so the next edit claims to have seen no more than the first of them.
 */
export function startAfter(
  revision: CalcRevision | undefined,
  edits: readonly Write<RevisionEdit>[],
): Start {
  const [first] = edits;
  const saved = revision ? stateOf(revision) : shownTo(first!.payload);
  return {
    baseVersion: Math.min(revision?.number ?? 0, ...edits.map(({ baseVersion }) => baseVersion)),
    shown: edits.reduce((state, { payload }) => madeBy(rebased(payload, state).content), saved),
  };
}

/** Moves a waiting edit on to the revision that an earlier one has become, where that is safe. */
export function advanced(
  later: Write<RevisionEdit>,
  accepted: Write<RevisionEdit>,
  revision: CalcRevision,
) {
  const { baseVersion, payload } = later;
  if (payload.calculationId !== revision.calculationId || baseVersion > accepted.baseVersion) {
    return undefined;
  }
  const { content, clash } = rebased(payload, stateOf(revision));
  // After a merge the revision also holds a colleague's work, which only the user may overrule.
  if (clash && baseVersion < accepted.baseVersion) return undefined;
  const moved = { ...payload, ...content, creates: undefined };
  return { ...later, baseVersion: revision.number, payload: moved };
}

/** A table goes whole, so a waiting edit would otherwise bring a discarded one's rows back. */
export function without(later: RevisionEdit, discarded: RevisionEdit) {
  // The later edit of a new calculation goes on to create it, with all that its form showed.
  if (later.calculationId !== discarded.calculationId || discarded.creates) return undefined;
  const replay = (edit: Content, onto: CalcState) => madeBy(rebased(edit, onto).content);
  const meanwhile = editBetween(madeBy(discarded), shownTo(later));
  const made = replay(later, replay(meanwhile, shownTo(discarded)));
  // What it changes itself keeps the value that its form showed, and so can still clash.
  const shown = replay(editBetween(madeBy(later), shownTo(later)), made);
  return { ...later, ...editBetween(shown, made) };
}
