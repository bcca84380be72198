import type { ImportOptions, RowKey } from '@quoin/contract/imports';

import type { Place } from './types';

export const rowKey = ({ sheet, row }: Place): RowKey => (sheet === null ? row : `${sheet}!${row}`);

/** The rows that the user has chosen to count, or to leave out. */
export class RowChoices {
  private readonly chosen = new Map<string, 'keep' | 'skip'>();

  constructor(readonly given: ImportOptions['rows'] = {}) {
    for (const choice of ['keep', 'skip'] as const) {
      for (const key of given[choice] ?? []) this.chosen.set(String(key), choice);
    }
  }

  /** A bare number means that row in every sheet of items, and not in a summary beside them. */
  of(place: Place, isInSummarySheet = false) {
    if (this.chosen.size === 0) return undefined;
    const bare = isInSummarySheet ? undefined : this.chosen.get(String(place.row));
    return this.chosen.get(String(rowKey(place))) ?? bare;
  }
}
