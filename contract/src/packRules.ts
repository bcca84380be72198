import type { Calculation } from './calculations';
import type { Member } from './loadPath';
import { inDrawingOrder } from './loadPathLayout';
import {
  MOST_IN_A_PACK,
  type IssuedRevision,
  type NewPack,
  type Pack,
  type PackWarning,
  type ReissueChange,
} from './packs';

export const WARNING_WORDS: Record<PackWarning, string> = {
  failing: 'Failing',
  outOfDate: 'Out of date',
  superseded: 'Superseded',
  unchecked: 'Unchecked',
  returned: 'Returned by its checker',
};

const WARNINGS = Object.keys(WARNING_WORDS) as PackWarning[];

export const USUAL_PURPOSES = ['For approval', 'For construction', 'For information', 'For tender'];

type Judged = Pick<Calculation, 'currentRevision' | 'outOfDate' | 'governing' | 'signOff'>;

/** What a reader must be told of revision `number`, whose `governing` and `signOff` are given. */
export function warningsOf(judged: Judged, number = judged.currentRevision) {
  const superseded = number < judged.currentRevision;
  const holds = {
    failing: judged.governing?.pass === false,
    outOfDate: judged.outOfDate && !superseded,
    superseded,
    unchecked: judged.signOff?.state !== 'checked',
    returned: judged.signOff?.state === 'returned',
  };
  return WARNINGS.filter((warning) => holds[warning]);
}

/** A calculation's current revision as a pack's form shows it, and then sends it. */
export function asChosen(calculation: Calculation) {
  const { id: calculationId, title, currentRevision: number } = calculation;
  return { calculationId, title, number, warnings: warningsOf(calculation) };
}

export const describeWarnings = (warnings: readonly PackWarning[]) =>
  warnings.map((warning) => WARNING_WORDS[warning]).join(' · ');

/** Each warning that applies, gravest first, with all that it applies to. */
export function groupWarnings<One extends { warnings: PackWarning[] }>(revisions: readonly One[]) {
  return WARNINGS.map((warning) => ({
    warning,
    label: WARNING_WORDS[warning],
    concerned: revisions.filter(({ warnings }) => warnings.includes(warning)),
  })).filter(({ concerned }) => concerned.length > 0);
}

/** Down each load path as it is drawn, so that a reader meets a load before whatever carries it. */
export const inReadingOrder = <One extends Member>(members: readonly One[]) => [
  ...new Set([...inDrawingOrder(members), ...members]),
];

/** A new pack starts with everything, or with nothing if that would be too much. */
export const chosenAtFirst = <One>(offered: One[]) =>
  offered.length > MOST_IN_A_PACK ? [] : offered;

export const packName = ({ number, issue }: Pick<Pack, 'number' | 'issue'>) =>
  `Pack ${number}, issue ${issue}`;

export const revisedSince = ({ revisions }: Pack) =>
  revisions.filter(({ number, currentRevision }) => currentRevision > number);

type Addressed = Pick<NewPack, 'title' | 'issuedTo'> & { revisions: { calculationId: string }[] };

/** Of packs that still stand, the last with the same title and recipient and a calculation in common. */
export function earlierIssue<One extends Addressed>(standing: readonly One[], next: Addressed) {
  const same = (a: string, b: string) => a.trim().toLowerCase() === b.trim().toLowerCase();
  const ids = new Set(next.revisions.map(({ calculationId }) => calculationId));
  return standing
    .filter(({ title, issuedTo }) => same(title, next.title) && same(issuedTo, next.issuedTo))
    .filter(({ revisions }) => revisions.some(({ calculationId }) => ids.has(calculationId)))
    .at(-1);
}

type Held = Pick<IssuedRevision, 'calculationId' | 'title' | 'number' | 'warnings'>;

function describeChange(was: Held | undefined, is: Held | undefined) {
  if (!was) return `Added, at revision ${is?.number}`;
  if (!is) return `Left out. It was at revision ${was.number}`;
  const [before, now] = [was, is].map(({ warnings }) => describeWarnings(warnings) || 'none');
  const differences = [
    was.number !== is.number && `Revision ${was.number} → ${is.number}`,
    was.title !== is.title && `Renamed from ${was.title}`,
    before !== now && `Warnings: ${before} → ${now}`,
  ];
  return differences.filter(Boolean).join('. ');
}

/** All that a reissue holds differently, in its own order, and then what it leaves out. */
export function reissueChanges(before: readonly Held[], after: readonly Held[]): ReissueChange[] {
  const ids = new Set([...after, ...before].map(({ calculationId }) => calculationId));
  return [...ids].flatMap((calculationId) => {
    const [was, is] = [before, after].map((held) =>
      held.find((one) => one.calculationId === calculationId),
    );
    const summary = describeChange(was, is);
    const numbers = { from: was?.number ?? null, to: is?.number ?? null };
    return summary ? { calculationId, title: (is ?? was)!.title, ...numbers, summary } : [];
  });
}
