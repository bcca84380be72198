/** The bars of a chart, from the top. Their figures follow in the same order. */
export const SERIES = [
  { key: 'budget', label: 'Budget', ink: 'outline' },
  { key: 'commitments', label: 'Commitments', ink: 'accent' },
  { key: 'actuals', label: 'Actuals', ink: 'text' },
] as const;
