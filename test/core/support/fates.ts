import type { Clock } from '@/lib/clock';
import { refusal } from './modelServer';
import { clear, loginPage, noSignal, replyLost, type Link } from './site';

/** What can happen to one request. A `late` one times out and reaches the server afterwards. */
export const FATES = ['clear', 'slow', 'dropped', 'replyLost', 'late', 'busy', 'portal'] as const;

/** A network that gives its requests these fates in turn, round and round. */
export function linkOf(names: (typeof FATES)[number][], clock: Clock): Link {
  const pause = (ms: number) => new Promise<void>((resolve) => clock.after(ms, resolve));

  const fates: Record<(typeof FATES)[number], Link> = {
    clear,
    replyLost,
    dropped: noSignal,
    portal: loginPage(),
    busy: () => refusal(503),
    slow: (_request, deliver) =>
      pause(2000)
        .then(deliver)
        .finally(() => pause(2000)),
    late(request, deliver) {
      void pause(40_000).then(deliver);
      return pause(20_000).then(() => noSignal(request, deliver));
    },
  };
  let turn = 0;
  return (...args) => fates[names[turn++ % names.length]](...args);
}
