import { hasMoved, type LinkSource, type LiveLink } from './calcLinks';
import type { CalcResult } from './calcTypes';

// A project's calculations, joined by their links. A source stands above what draws on it.

export interface Member {
  id: string;
  links: readonly { calculationId: string }[];
}

export const sourceIds = ({ links }: Pick<Member, 'links'>) => [
  ...new Set(links.map(({ calculationId }) => calculationId)),
];

function reachable(from: Iterable<string>, steps: Map<string, string[]>) {
  const found = new Set([...from].flatMap((id) => steps.get(id) ?? []));
  for (const id of found) for (const next of steps.get(id) ?? []) found.add(next);
  return found;
}

/** By a source's id, the ids of those that draw straight on it. */
export function carrierIds(members: readonly Member[]) {
  const carriers = new Map<string, string[]>();
  for (const member of members) {
    for (const id of sourceIds(member)) carriers.set(id, [...(carriers.get(id) ?? []), member.id]);
  }
  return carriers;
}

/** The ids of all that draw on any of `ids`, directly or through others. */
export function idsUnder(members: readonly Member[], ids: Iterable<string>) {
  return reachable(ids, carrierIds(members));
}

/** The ids of all that any of `ids` draws on, directly or through others. */
export function idsAbove(members: readonly Member[], ids: Iterable<string>) {
  return reachable(ids, new Map(members.map((member) => [member.id, sourceIds(member)])));
}

/** The members in rows, each below all that it draws on. A source that is not among them is ignored. */
export function levelsOf<One extends Member>(members: readonly One[]) {
  const levels: One[][] = [];
  const waiting = new Map(members.map((member) => [member.id, member]));
  while (waiting.size > 0) {
    const rest = [...waiting.values()];
    const free = rest.filter(({ links }) => !links.some((link) => waiting.has(link.calculationId)));
    // A phone's waiting edits can close a circle, which the server has yet to refuse.
    const level = free.length > 0 ? free : rest;
    for (const { id } of level) waiting.delete(id);
    levels.push(level);
  }
  return levels;
}

/** The ids of those whose links have moved, and of all that stand under them. */
export function idsOutOfDate(members: readonly { id: string; links: readonly LiveLink[] }[]) {
  const moved = members.filter(({ links }) => links.some(hasMoved)).map(({ id }) => id);
  return new Set([...moved, ...idsUnder(members, moved)]);
}

/** A source's new title or results. */
export type SourceChange = Pick<LinkSource, 'calculationId' | 'title'> & { results?: CalcResult[] };

/** The same links, told of a change to one of their sources. */
export function following(links: readonly LiveLink[], source: SourceChange): LiveLink[] {
  const { calculationId, title, results } = source;
  return links.map((link) => {
    if (link.calculationId !== calculationId) return link;
    const result = results?.find(({ key }) => key === link.resultKey);
    return { ...link, title, latest: results ? (result?.value ?? null) : link.latest };
  });
}
