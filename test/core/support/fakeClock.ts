import { setImmediate } from 'node:timers/promises';

/** Lets every promise that is ready run to its next real wait. */
export const settle = () => setImmediate();

export function createFakeClock(untilQuiet: () => Promise<unknown> = settle) {
  let now = Date.UTC(2027, 0, 4);
  const timers = new Set<{ at: number; task: () => void }>();

  return {
    now: () => now,

    after(ms: number, task: () => void) {
      const timer = { at: now + ms, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    /** Moves time on, running each timer and what follows from it in order. */
    async advance(ms: number) {
      const until = now + ms;
      for (;;) {
        await untilQuiet();
        const [next] = [...timers].sort((a, b) => a.at - b.at);
        if (!next || next.at > until) break;
        timers.delete(next);
        now = Math.max(now, next.at);
        next.task();
      }
      now = until;
    },

    /** As when the user corrects the phone's time: timers are not affected. */
    setBack(ms: number) {
      now -= ms;
      for (const timer of timers) timer.at -= ms;
    },
  };
}
