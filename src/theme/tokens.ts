export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { badge: 6, card: 10, sheet: 16, pill: 999 } as const;

export const SIZE = {
  /** The least that a gloved thumb can hit. */
  target: 48,
  mainTarget: 56,
  row: 64,
  /** Content grows no wider on a tablet. */
  content: 720,
} as const;

/** A tall header slides over the body, and under what is fixed at its foot. */
export const LAYER = { header: 1, foot: 2 } as const;

export const DURATION_MS = { quick: 160, sheet: 220 } as const;
