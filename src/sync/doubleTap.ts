import type { Clock } from '@/lib/clock';

const DOUBLE_TAP_MS = 1500;

/**
 * Offline, a save is over in milliseconds, so a gloved second tap can land while the form is still
 * sliding away. The same content, during the first save or just after it, shares that save.
 */
export function createDoubleTapGuard(clock: Clock) {
  let last: { content: string; until: number; result: Promise<unknown> } | undefined;

  return {
    once<Result extends { status: string }>(content: string, save: () => Promise<Result>) {
      if (last?.content === content && clock.now() < last.until) {
        return last.result as Promise<Result>;
      }
      const tap = { content, until: Infinity, result: save() };
      last = tap;
      const end = (wasSaved: boolean) => (tap.until = wasSaved ? clock.now() + DOUBLE_TAP_MS : 0);
      tap.result.then(
        ({ status }) => end(status === 'synced' || status === 'queued'),
        () => end(false),
      );
      return tap.result;
    },

    forget() {
      last = undefined;
    },
  };
}
