import type { CostItem } from '@quoin/contract/costs';
import { startToken } from '../http/confirmation';
import { PREVIEW_ROWS } from '../imports/limits';
import { withoutPlace, type ItemChange } from './itemChange';

/** Sums up what an import does to a book, as its changes go by. */
export function watchEffect() {
  const counts = { added: 0, updated: 0, marked: 0 };
  const grave: { was: CostItem; now: CostItem }[] = [];
  const usual: typeof grave = [];
  const token = startToken();

  return {
    note(changes: ItemChange[]) {
      for (const { was, now } of changes) {
        token.add([now.ordinal, was?.edition, now.status, now.rate]);
        if (!was || was.status === 'undone') {
          counts.added++;
          continue;
        }
        const isMarked = now.status === 'poa' || now.status === 'dropped';
        counts[isMarked ? 'marked' : 'updated']++;
        const shown = isMarked || was.unit !== now.unit ? grave : usual;
        if (shown.length < PREVIEW_ROWS)
          shown.push({ was: withoutPlace(was), now: withoutPlace(now) });
      }
    },

    summary: () => ({
      ...counts,
      firstChanges: [...grave, ...usual].slice(0, PREVIEW_ROWS),
      confirm: token.finish(),
    }),
  };
}
