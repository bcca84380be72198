/** How a comparison of two versions marks each kind of change that a merge finds. */
export const CHANGED_BY = {
  alike: undefined,
  mine: 'mine',
  theirs: 'theirs',
  clash: 'both',
} as const;
