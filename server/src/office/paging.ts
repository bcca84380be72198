import type { Texts } from './forms';

const MOST_STEPS_BACK = 30;

/** The address's filters as a route takes them: one that was left blank is no filter. */
export function filtersOf(query: Texts) {
  return Object.fromEntries(
    Object.entries(query).filter((entry): entry is [string, string] => Boolean(entry[1])),
  );
}

export function queryString(query: Texts) {
  return `?${new URLSearchParams(filtersOf(query))}`;
}

/** A cursor only leads forward, so the address keeps those of the pages before in `trail`. */
export function pageLinks(query: Texts, nextCursor?: string | null) {
  const trail = query.trail?.split('.') ?? [];
  const longer = [...trail, query.cursor].filter(Boolean).slice(-MOST_STEPS_BACK);
  return {
    previous:
      query.cursor &&
      queryString({ ...query, cursor: trail.at(-1), trail: trail.slice(0, -1).join('.') }),
    next: nextCursor && queryString({ ...query, cursor: nextCursor, trail: longer.join('.') }),
  };
}
